"use client";

import { Operator, Part } from "@dish/next/components/legal-parts";
import { SitePage } from "@dish/next/components/site-frame";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";

export function ContactPage(): ReactNode {
  const { t } = useLingui();
  return (
    <SitePage title={t`Contact`}>
      <Operator />
      <Part title={t`Reporting illegal content`}>
        <p>{t`Members can use Report in the app, and are told the outcome. Anyone can also write to the operator: say where the content is and why you believe in good faith that it is illegal, and give your name and email address for the receipt and the decision.`}</p>
      </Part>
      <Part title={t`Appealing a decision`}>
        <p>{t`An appeal is free. Write with the account id that Settings shows, the reason that you were given, and why you disagree.`}</p>
      </Part>
      <Part title={t`In an emergency`}>
        <p>{t`If someone is in danger, call the emergency services first: 112 in Europe.`}</p>
      </Part>
    </SitePage>
  );
}
