"use client";

import { ClaimButton, ClaimsPanel } from "@dish/app/features/claim/claims-panel";
import { useClaims } from "@dish/app/features/claim/use-claims";
import { claimWords } from "@dish/app/features/claim/words";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { LinkButton } from "../../components/link-button";
import { MemberPage } from "../../components/member-page";

function Claims() {
  const { t } = useLingui();
  const claims = useClaims();
  const manage = (
    <LinkButton href="/app/business" variant="link" size="sm">
      {t(claimWords.manage)}
    </LinkButton>
  );
  return (
    <>
      <ClaimsPanel claims={claims} manage={manage} />
      <ClaimButton claims={claims} />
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
