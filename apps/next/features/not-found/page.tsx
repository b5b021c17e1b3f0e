"use client";

import { LinkButton } from "@dish/next/components/link-button";
import { SitePage } from "@dish/next/components/site-frame";
import { Trans, useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";

export function NotFoundPage(): ReactNode {
  const { t } = useLingui();
  return (
    <SitePage title={t`Page not found`}>
      <p>
        <Trans>This address may be incomplete or out of date.</Trans>
      </p>
      <LinkButton href="/" className="self-start">
        <Trans>Go to the home page</Trans>
      </LinkButton>
    </SitePage>
  );
}
