"use client";

import { InlineLink, Operator, Part, Points } from "@dish/next/components/legal-parts";
import { SitePage } from "@dish/next/components/site-frame";
import { Trans, useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";

export function OfferPrivacyPage(): ReactNode {
  const { t } = useLingui();
  return (
    <SitePage title={t`Subscription privacy policy`}>
      <p>
        <Trans>
          This page is for restaurant owners, and adds to the{" "}
          <InlineLink href="/privacy">privacy policy</InlineLink>.
        </Trans>
      </p>
      <Operator />
      <Part title={t`What is kept`}>
        <Points>
          <li>{t`Your claims and their outcome. Only moderators see the picture of your proof, and it is deleted once the claim is decided.`}</li>
          <li>{t`Your offer, its state and the end of the paid period.`}</li>
          <li>{t`A coded form of each receipt, so that none is used twice. Your payment details stay with your app store.`}</li>
        </Points>
      </Part>
      <Part title={t`Who sees what`}>
        <p>{t`Replies appear under the name of your place. Members are never told who owns it. Your statistics are counts and means of published reviews, and tell you nothing more about their authors.`}</p>
      </Part>
      <Part title={t`When you close your account`}>
        <p>{t`Your places are released, and your claims, replies, highlights and subscription are erased.`}</p>
      </Part>
    </SitePage>
  );
}
