"use client";

import { CloseAccount, STILL_OPEN } from "@dish/app/components/account/close-account";
import { useCurrentSession } from "@dish/app/provider/session/hooks";
import { onSessionEnd } from "@dish/app/provider/session/session";
import { Points } from "@dish/next/components/legal-parts";
import { MemberPage } from "@dish/next/components/member-page";
import { Banner } from "@dish/ui/src/elements/banner";
import { Card } from "@dish/ui/src/elements/card";
import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useEffect, useState } from "react";

export function CloseAccountPage(): ReactNode {
  const { t } = useLingui();
  const session = useCurrentSession();
  const [outcome, setOutcome] = useState<"expired" | "no_account">();
  useEffect(
    () => onSessionEnd(({ reason }) => setOutcome(reason === "expired" ? reason : undefined)),
    [],
  );
  const intro = (
    <>
      {!session && outcome === "expired" && <Banner tone="warning" message={t(STILL_OPEN)} />}
      {!session && outcome === "no_account" && (
        <Banner
          message={t`There is no account for this sign-in, so there is nothing to close. If you have one, it uses another sign-in.`}
        />
      )}
      <p>{t`You can close your account here, or in the app’s Settings. It takes effect at once.`}</p>
      <Points>
        <li>{t`Your profile, friends and achievements are erased, and the meets you host are cancelled.`}</li>
        <li>{t`Your coins and any remaining Premium are lost.`}</li>
        <li>{t`Your published reviews stay, signed “Former member”, unless you choose to delete them too.`}</li>
      </Points>
    </>
  );
  return (
    <MemberPage
      title={t`Close your account`}
      intro={intro}
      onNoAccount={() => setOutcome("no_account")}
    >
      <Card className="py-1">
        <CloseAccount />
      </Card>
    </MemberPage>
  );
}
