import { idSchema } from "@dish/domain/http/fields";
import { Button } from "@dish/ui/src/elements/button";
import { Text } from "@dish/ui/src/elements/text";
import { useLingui } from "@lingui/react/macro";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { Page } from "../../components/page";
import { useOrigin } from "../location/use-origin";
import { ClaimButton, ClaimFields } from "./claim-form";
import { OwnClaims } from "./own-claims";
import { useClaimForm } from "./use-claim-form";
import { claimWords } from "./words";

export function ClaimScreen(): ReactNode {
  const { t } = useLingui();
  const claim = useClaimForm(idSchema.safeParse(useLocalSearchParams().placeId).data);
  const { position } = useOrigin();
  const manage = (
    <Button variant="link" size="sm" onPress={() => router.navigate("/business")}>
      {t(claimWords.manage)}
    </Button>
  );
  return (
    <Page title={t(claimWords.title)} backTo="/profile" footer={<ClaimButton claim={claim} />}>
      <OwnClaims
        manage={manage}
        empty={<Text className="text-muted-foreground">{t(claimWords.invitation)}</Text>}
      />
      <ClaimFields claim={claim} near={position} />
    </Page>
  );
}
