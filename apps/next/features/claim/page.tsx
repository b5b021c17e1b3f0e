"use client";

import { ClaimButton, ClaimFields } from "@dish/app/features/claim/claim-form";
import { OwnClaims } from "@dish/app/features/claim/own-claims";
import { useClaimForm } from "@dish/app/features/claim/use-claim-form";
import { claimWords } from "@dish/app/features/claim/words";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { LinkButton } from "../../components/link-button";
import { MemberPage } from "../../components/member-page";

function Claims() {
  const { t } = useLingui();
  const claim = useClaimForm();
  const manage = (
    <LinkButton href="/app/business" variant="link" size="sm">
      {t(claimWords.manage)}
    </LinkButton>
  );
  return (
    <>
      <OwnClaims manage={manage} />
      <ClaimFields claim={claim} />
      <ClaimButton claim={claim} />
    </>
  );
}

export function ClaimPage(): ReactNode {
  const { t } = useLingui();
  return (
    <MemberPage title={t(claimWords.title)} intro={<p>{t(claimWords.invitation)}</p>}>
      <Claims />
    </MemberPage>
  );
}
