import { CLAIM_NOTE_LIMIT } from "@dish/domain/business/claims";
import type { Position } from "@dish/domain/geo/position";
import { Button } from "@dish/ui/src/elements/button";
import { Text } from "@dish/ui/src/elements/text";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { FormTextField } from "../../components/form-text-field";
import { PlaceField } from "./place-field";
import { ProofField } from "./proof-field";
import type { ClaimForm } from "./use-claim-form";

/** The website shows these too, so nothing here may import the router. */
export function ClaimFields({ claim, near }: { claim: ClaimForm; near?: Position }): ReactNode {
  const { t } = useLingui();
  const { control } = claim.form;
  return (
    <>
      <PlaceField control={control} near={near} />
      <ProofField control={control} />
      <FormTextField
        control={control}
        name="note"
        label={t`Note for the moderator (optional)`}
        limit={CLAIM_NOTE_LIMIT}
        multiline
      />
      <Text variant="muted">
        {t`Owners cannot rate their own place: once your claim is approved, any reviews that you wrote there are deleted.`}
      </Text>
    </>
  );
}

export function ClaimButton({ claim }: { claim: ClaimForm }): ReactNode {
  const { t } = useLingui();
  return (
    <Button loading={claim.isSending} onPress={claim.submit}>
      {claim.needsRetry ? t`Retry` : t`Send claim`}
    </Button>
  );
}
