"use client";

import { SuspensionReason } from "@dish/app/components/account/suspension-reason";
import { ClaimButton, ClaimsPanel } from "@dish/app/components/claims/claims-panel";
import { useClaims } from "@dish/app/components/claims/use-claims";
import { claimWords } from "@dish/app/components/claims/words";
import { useCurrentSession } from "@dish/app/provider/session/hooks";
import { LinkButton } from "@dish/next/components/link-button";
import { MemberPage } from "@dish/next/components/member-page";
import { Button } from "@dish/ui/src/elements/button";
import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useEffect } from "react";

function Claims() {
  const { t } = useLingui();
  const claims = useClaims();
  const { isWriting } = claims;
  useEffect(() => {
    // The list is shorter than the form, so sending would leave only the footer in view.
    if (!isWriting) window.scrollTo(0, 0);
  }, [isWriting]);
  const manage = (placeId: string) => (
    <LinkButton href={`/app/business?placeId=${placeId}`} variant="link" size="sm">
      {t(claimWords.manage)}
    </LinkButton>
  );
  // "New claim" comes first, so that the form opens where the reader and the keyboard already are.
  return (
    <>
      {!isWriting && <ClaimButton claims={claims} />}
      <ClaimsPanel claims={claims} manage={manage} />
      {isWriting && <ClaimButton claims={claims} />}
      {claims.backToList && (
        <Button variant="outline" onPress={claims.backToList}>{t`Back to your claims`}</Button>
      )}
      <p className="text-muted-foreground text-sm">{t`The decision appears on this page and in the app. No email is sent.`}</p>
    </>
  );
}

export function ClaimPage(): ReactNode {
  const { t } = useLingui();
  const suspension = useCurrentSession()?.account.suspensionReason;
  return (
    <MemberPage title={t(claimWords.title)} intro={<p>{t(claimWords.invitation)}</p>}>
      {suspension ? (
        <>
          <p className="font-semibold">{t`Your account is suspended, so it cannot claim a place.`}</p>
          <SuspensionReason reason={suspension} />
        </>
      ) : (
        <Claims />
      )}
    </MemberPage>
  );
}
