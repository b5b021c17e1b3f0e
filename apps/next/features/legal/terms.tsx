"use client";

import { useServerInfo } from "@dish/app/utils/api/use-server-info";
import { InlineLink, Operator, Part, Points } from "@dish/next/components/legal-parts";
import { SitePage } from "@dish/next/components/site-frame";
import { Trans, useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";

function GoverningLaw() {
  const { t } = useLingui();
  const operator = useServerInfo().data?.operator;
  if (!operator) return null;
  const law = operator.governingLaw;
  return (
    <p>
      {law
        ? t`The law that governs these terms: ${law}.`
        : t`The operator has named no governing law.`}
    </p>
  );
}

export function TermsPage(): ReactNode {
  const { t } = useLingui();
  return (
    <SitePage title={t`Terms of use`}>
      <p>{t`These terms are between you and the operator of this service. You accept them when you create an account.`}</p>
      <Operator />
      <Part title={t`Your account`}>
        <p>{t`You must be 18 or older. Give your true date of birth: it cannot be changed later. An account is for one person.`}</p>
        <p>
          <Trans>
            You can <InlineLink href="/close-account">close your account</InlineLink> at any time.
            It closes at once, and your coins and remaining Premium are lost.
          </Trans>
        </p>
      </Part>
      <Part title={t`What you post`}>
        <p>{t`Your photos and words stay yours. You allow the operator to store them, resize them and show them in this service until they are deleted. You may not post:`}</p>
        <Points>
          <li>{t`a review of a dish that you did not eat, or of your own place;`}</li>
          <li>{t`a photo that is not yours, or anything that shows or names someone else without their consent;`}</li>
          <li>{t`insults, harassment, hate or sexual content;`}</li>
          <li>{t`advertising, links or contact details;`}</li>
          <li>{t`anything illegal.`}</li>
        </Points>
      </Part>
      <Part title={t`Moderation`}>
        <p>{t`A person checks every review, photo, bio, meet description and owner’s reply before others see it. Automatic filters only draw their attention. You can report a review, a person or a meet, and block anyone.`}</p>
        <p>{t`Moderators can reject or remove content, reset a name, cancel a meet or suspend an account. You are told the reason, and can appeal free of charge by writing to the operator.`}</p>
      </Part>
      <Part title={t`Child safety`}>
        <p>{t`Any content or conduct that sexualises, exploits or endangers a child is forbidden. Use Report in the app, or write to the contact above, if you see any or believe that a member is under 18. Moderators can remove the content and suspend the account.`}</p>
      </Part>
      <Part title={t`Meets`}>
        <p>{t`Meets are organised by members. The service books no table, pays no bill and does not verify identities. Meet in public, tell someone where you are going, and leave whenever you wish.`}</p>
      </Part>
      <Part title={t`Coins and Premium`}>
        <p>{t`Coins are optional. They are bought through your app store or earned with achievements, never expire, and cannot be transferred or exchanged for money. Each price is shown before you spend.`}</p>
        <p>{t`Premium is redeemed with coins for a fixed period and does not renew by itself. A paid invitation is refunded in coins if its meet is cancelled.`}</p>
      </Part>
      <Part title={t`Places and directions`}>
        <p>
          <Trans>
            Places come from members, from the operator and from{" "}
            <InlineLink href="https://www.openstreetmap.org/copyright">
              © OpenStreetMap contributors
            </InlineLink>
            . They may be out of date. Reviews are opinions: ask the restaurant about ingredients
            and allergens.
          </Trans>
        </p>
      </Part>
      <Part title={t`Governing law`}>
        <GoverningLaw />
        <p>{t`If you are a consumer, these terms take away none of the rights that the law of your own country guarantees.`}</p>
      </Part>
    </SitePage>
  );
}
