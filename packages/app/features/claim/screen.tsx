import { ClaimButton, ClaimsPanel } from "@dish/app/components/claims/claims-panel";
import { useClaims } from "@dish/app/components/claims/use-claims";
import { claimWords } from "@dish/app/components/claims/words";
import { useOrigin } from "@dish/app/components/location/use-origin";
import { Page } from "@dish/app/components/page/page";
import { idSchema } from "@dish/domain/http/fields";
import { Button } from "@dish/ui/src/elements/button";
import { Text } from "@dish/ui/src/elements/text";
import { useLingui } from "@lingui/react/macro";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

export function ClaimScreen(): ReactNode {
  const { t } = useLingui();
  const claims = useClaims(idSchema.safeParse(useLocalSearchParams().placeId).data);
  const { position } = useOrigin();
  const manage = (placeId: string) => (
    <Button
      variant="link"
      size="sm"
      onPress={() => router.dismissTo(`/business?placeId=${placeId}`)}
    >
      {t(claimWords.manage)}
    </Button>
  );
  return (
    <Page
      // Or the form would open scrolled as far down as the list was.
      key={String(claims.isWriting)}
      title={t(claimWords.title)}
      backTo="/profile"
      onBack={claims.backToList}
      footer={<ClaimButton claims={claims} />}
    >
      {claims.isWriting && (
        <Text className="text-muted-foreground">{t(claimWords.invitation)}</Text>
      )}
      <ClaimsPanel claims={claims} manage={manage} near={position} />
    </Page>
  );
}
