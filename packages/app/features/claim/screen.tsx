import { idSchema } from "@dish/domain/http/fields";
import { Button } from "@dish/ui/src/elements/button";
import { useLingui } from "@lingui/react/macro";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { Page } from "../../components/page";
import { useOrigin } from "../location/use-origin";
import { ClaimButton, ClaimFields } from "./claim-form";
import { OwnClaims } from "./own-claims";
import { useClaimForm } from "./use-claim-form";

export function ClaimScreen(): ReactNode {
  const { t } = useLingui();
  const claim = useClaimForm(idSchema.safeParse(useLocalSearchParams().placeId).data);
  const { position } = useOrigin();
  const manage = (
    <Button variant="link" size="sm" onPress={() => router.navigate("/business")}>
      {t`Open business mode`}
    </Button>
  );
  return (
    <Page title={t`Claim a place`} backTo="/profile" footer={<ClaimButton claim={claim} />}>
      <OwnClaims manage={manage} />
      <ClaimFields claim={claim} near={position} />
    </Page>
  );
}
