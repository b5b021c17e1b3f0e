"use client";

import { CloseAccount } from "@dish/app/components/account/close-account";
import { Points } from "@dish/next/components/legal-parts";
import { MemberPage } from "@dish/next/components/member-page";
import { Card } from "@dish/ui/src/elements/card";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";

export function CloseAccountPage(): ReactNode {
  const { t } = useLingui();
  const intro = (
    <>
      <p>{t`You can close your account here, or in the app’s Settings. It takes effect at once.`}</p>
      <Points>
        <li>{t`Your profile, friends and achievements are erased, and the meets you host are cancelled.`}</li>
        <li>{t`Your coins and any remaining Premium are lost.`}</li>
        <li>{t`Your published reviews stay, signed “Former member”, unless you choose to delete them too.`}</li>
      </Points>
    </>
  );
  return (
    <MemberPage title={t`Close your account`} intro={intro}>
      <Card className="py-1">
        <CloseAccount />
      </Card>
    </MemberPage>
  );
}
