import { DraftNote } from "@dish/app/components/forms/draft-note";
import { FormTextField } from "@dish/app/components/forms/form-text-field";
import { QueryView } from "@dish/app/components/page/query-view";
import { ShowMore } from "@dish/app/components/page/show-more";
import { CLAIM_NOTE_LIMIT } from "@dish/domain/business/claims";
import type { Position } from "@dish/domain/geo/position";
import { Button } from "@dish/ui/src/elements/button";
import { Section } from "@dish/ui/src/elements/section";
import { Text } from "@dish/ui/src/elements/text";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { ClaimCard } from "./claim-card";
import { PlaceField } from "./place-field";
import { ProofField } from "./proof-field";
import type { Claims } from "./use-claims";

interface ClaimsPanelProps {
  claims: Claims;
  /** Leads from an approved claim to business mode. */
  manage: (placeId: string) => ReactNode;
  near?: Position;
}

/** The website shows this too, so nothing here may import the router. */
export function ClaimsPanel({
  claims: { sent, draft, isWriting },
  manage,
  near,
}: ClaimsPanelProps): ReactNode {
  const { t } = useLingui();
  const { control } = draft.form;
  if (isWriting) {
    return (
      <>
        <DraftNote draft={draft.draft} />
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
  return (
    <QueryView query={sent}>
      {() => (
        <Section title={t`Your claims`}>
          {sent.items.map((claim) => (
            <ClaimCard key={claim.id} claim={claim} manage={manage(claim.placeId)} />
          ))}
          <ShowMore query={sent} />
        </Section>
      )}
    </QueryView>
  );
}

export function ClaimButton({
  claims: { draft, isWriting, write },
}: {
  claims: Claims;
}): ReactNode {
  const { t } = useLingui();
  if (!isWriting) return <Button onPress={write}>{t`New claim`}</Button>;
  return (
    <Button loading={draft.isSending} onPress={draft.submit}>
      {draft.needsRetry ? t`Retry` : t`Send claim`}
    </Button>
  );
}
