import { removeDraft } from "@dish/app/provider/outbox/drafts";
import { hasCode } from "@dish/app/utils/api/api-error";
import { call } from "@dish/app/utils/api/call";
import { deleteVisit, getVisit, withdrawCorrection } from "@dish/domain/reviews/endpoints";
import type { ReviewEdit } from "@dish/domain/reviews/submission";
import { type ReviewDraft, withdrawnDrafts } from "./drafts";

/** Only if the one that waits is this draft's, and not one that was sent before it. */
async function takeBackCorrection(id: string, sent: ReviewEdit): Promise<void> {
  const { correction } = await call(getVisit, { params: { id } });
  const isThisOne =
    correction?.rating === sent.rating && (correction.text ?? "") === (sent.text ?? "");
  if (isThisOne) await call(withdrawCorrection, { params: { id } });
}

async function takeBack({ editedId, visitId, attempt }: ReviewDraft): Promise<void> {
  if (editedId && attempt) await takeBackCorrection(editedId, JSON.parse(attempt.request));
  else if (visitId) await call(deleteVisit, { params: { id: visitId } });
}

/** Takes back from the server what may have arrived of discarded drafts. A failure waits for the next run. */
export async function withdrawDiscarded(): Promise<void> {
  for (const draft of withdrawnDrafts()) {
    const isGone = await takeBack(draft).then(
      () => true,
      (error) => hasCode(error, "not_found", "already_decided"),
    );
    if (isGone) removeDraft(draft.key);
  }
}
