import { renderPhoto } from "@dish/app/components/photos/device";
import type { KeptPhoto } from "@dish/app/components/photos/kept-photos";
import { photoFileUri } from "@dish/app/components/photos/photo-files";
import { uploadPhoto } from "@dish/app/components/photos/upload";
import type { ChosenPlace } from "@dish/app/components/places/chosen-place";
import { updateDraft } from "@dish/app/provider/outbox/drafts";
import { refetchScreens } from "@dish/app/provider/query/client";
import { ApiError, hasCode } from "@dish/app/utils/api/api-error";
import { attemptFor } from "@dish/app/utils/api/attempt";
import { request } from "@dish/app/utils/api/call";
import { createReview, editReview } from "@dish/domain/reviews/endpoints";
import { atom, getDefaultStore } from "jotai";
import { changeDraft, eraseDraft, type ReviewDraft, reviewDrafts } from "./drafts";
import { toRequestBody } from "./values";

/** How far each draft that is being sent has got, from 0 to 1. */
export const progressAtom = atom<Record<string, number | undefined>>({});

const store = getDefaultStore();

function setProgress(key: string, fraction: number | undefined) {
  store.set(progressAtom, ({ [key]: _earlier, ...others }) =>
    fraction === undefined ? others : { ...others, [key]: fraction },
  );
}

async function upload(key: string, { name, crop }: KeptPhoto): Promise<string> {
  const kept = await photoFileUri(name);
  if (!kept) throw new ApiError("photo_damaged", 400);
  const uri = crop ? (await renderPhoto(kept, crop)).uri : kept;
  return (await uploadPhoto(uri, (fraction) => setProgress(key, fraction))).id;
}

/**
 * Each step is written down before the next, so a retry repeats the same request under the same key.
 * False if the draft was discarded, or its author signed out, while the photo was on its way.
 */
async function deliver({ key, values: { photo }, mediaId }: ReviewDraft): Promise<boolean> {
  const uploaded = mediaId ?? (photo ? await upload(key, photo) : undefined);
  setProgress(key, 1);
  const draft = updateDraft<ReviewDraft>(key, ({ values, attempt, mediaId = uploaded }) => ({
    mediaId,
    attempt: attemptFor(toRequestBody(values, mediaId), attempt),
  }));
  if (!draft) return false;
  await request(
    draft.editedId ? editReview : createReview,
    { params: { id: draft.editedId }, body: toRequestBody(draft.values, draft.mediaId) },
    { idempotencyKey: draft.attempt?.idempotencyKey },
  );
  return true;
}

/** An upload expires after a day, and a draft can wait for longer. */
async function deliverWithFreshPhoto(draft: ReviewDraft): Promise<boolean> {
  try {
    return await deliver(draft);
  } catch (error) {
    if (!hasCode(error, "media_expired") || !draft.values.photo) throw error;
    const again = changeDraft(draft.key, { mediaId: undefined });
    return again ? deliver(again) : false;
  }
}

function afterFailure(error: unknown): Partial<ReviewDraft> {
  if (!(error instanceof ApiError)) return { stage: "refused", failure: "internal" };
  const mayPass =
    error.isTemporary || hasCode(error, "unauthenticated", "update_required", "suspended");
  return { stage: mayPass ? "queued" : "refused", failure: error.code };
}

/** Says whether it was sent. If not, the draft stays and says why. */
export async function sendReview(key: string): Promise<boolean> {
  if (key in store.get(progressAtom)) return false;
  const draft = changeDraft(key, { stage: "queued", failure: undefined });
  if (!draft) return false;
  setProgress(key, 0);
  try {
    if (!(await deliverWithFreshPhoto(draft))) return false;
    eraseDraft(key);
    refetchScreens();
    return true;
  } catch (error) {
    changeDraft(key, afterFailure(error));
    return false;
  } finally {
    setProgress(key, undefined);
  }
}

let queueRun: Promise<number> = Promise.resolve(0);

/** Sends what is queued, oldest first and one at a time. Gives the number sent. */
export function sendQueuedReviews(): Promise<number> {
  queueRun = queueRun.then(async () => {
    let sent = 0;
    for (const { key } of reviewDrafts()) {
      const isQueued = reviewDrafts().some(
        (draft) => draft.key === key && draft.stage === "queued",
      );
      if (isQueued && (await sendReview(key))) sent++;
    }
    return sent;
  });
  return queueRun;
}

/** Gives a place to every dish of a meal that was written without one, and sends them. */
export function placeMeal(meal: string, place: ChosenPlace): void {
  for (const { key, values, ...draft } of reviewDrafts()) {
    if (draft.meal !== meal || draft.stage !== "needs_place") continue;
    changeDraft(key, { values: { ...values, place }, stage: "queued" });
  }
  void sendQueuedReviews();
}
