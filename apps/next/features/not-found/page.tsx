"use client";

import { Trans, useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { LinkButton } from "../../components/link-button";
import { SitePage } from "../../components/site-frame";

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
