import type { KeptPhoto } from "@dish/app/components/photos/kept-photos";
import { photoFileUri } from "@dish/app/components/photos/photo-files";
import { framed, uploadPhoto } from "@dish/app/components/photos/upload";
import { type ChosenPlace, listedIdOf } from "@dish/app/components/places/chosen-place";
import { readDraft, saveDraft, updateDraft } from "@dish/app/provider/outbox/drafts";
import { ApiError, hasCode } from "@dish/app/utils/api/api-error";
import { attemptFor } from "@dish/app/utils/api/attempt";
import { request } from "@dish/app/utils/api/call";
import { randomKey } from "@dish/app/utils/random-key";
import { createReview, editReview } from "@dish/domain/reviews/endpoints";
import { atom, getDefaultStore } from "jotai";
import { changeDraft, eraseDraft, type ReviewDraft, reviewDrafts } from "./drafts";
import { isNearMatch, listedDishesLike } from "./listed-dishes";
import { blankValues, toRequestBody } from "./values";
import { withdrawDiscarded } from "./withdraw";

/** How far each draft that is being sent has got, from 0 to 1. */
export const progressAtom = atom<Record<string, number | undefined>>({});

const store = getDefaultStore();

function setProgress(key: string, fraction: number | undefined) {
  store.set(progressAtom, ({ [key]: _earlier, ...others }) =>
    fraction === undefined ? others : { ...others, [key]: fraction },
  );
}

async function upload(key: string, photo: KeptPhoto): Promise<string> {
  const uri = await photoFileUri(photo.name);
  if (!uri) throw new ApiError("photo_damaged", 400);
  const shown = await framed({ ...photo, uri }, photo.crop);
  return (await uploadPhoto(shown, (fraction) => setProgress(key, fraction))).id;
}

function bodyOf({ values, mediaId, visitId }: ReviewDraft) {
  return { ...toRequestBody(values, mediaId), visitId };
}

/** A random UUID, which browsers do not make for a plain-HTTP page. */
function newVisitId(): string {
  return randomKey().replace(/(.{8})(.{4}).(.{3}).(.{3})/, "$1-$2-4$3-8$4-");
}

/**
 * Each step is written down before the next, so a retry repeats the same request under the same key.
 * False if the draft was discarded, or its author signed out, while the photo was on its way.
 */
async function deliver({ key, values: { photo }, mediaId }: ReviewDraft): Promise<boolean> {
  const uploaded = mediaId ?? (photo ? await upload(key, photo) : undefined);
  setProgress(key, 1);
  const draft = updateDraft<ReviewDraft>(key, (stored) => {
    const ready = { ...stored, mediaId: stored.mediaId ?? uploaded };
    if (!ready.attempt && !ready.editedId) ready.visitId = newVisitId();
    return { ...ready, attempt: attemptFor(bodyOf(ready), ready.attempt) };
  });
  if (!draft) return false;
  await request(
    draft.editedId ? editReview : createReview,
    { params: { id: draft.editedId }, body: bodyOf(draft) },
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
    await withdrawDiscarded();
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

/** Whether a dish that was named with no place to look in must first be told from a listed one. */
async function resemblesListed({ values }: ReviewDraft, place: ChosenPlace): Promise<boolean> {
  const placeId = listedIdOf(place);
  return placeId ? isNearMatch(await listedDishesLike(placeId, values.dishName)) : false;
}

/** Gives a place to every dish of a meal that was written without one, and sends them. */
export async function placeMeal(meal: string, place: ChosenPlace): Promise<void> {
  const dishes = reviewDrafts().filter(
    (draft) => draft.meal === meal && draft.stage === "needs_place",
  );
  await Promise.all(
    dishes.map(async (draft) => {
      const stage = (await resemblesListed(draft, place)) ? "needs_dish" : "queued";
      updateDraft<ReviewDraft>(draft.key, (now) =>
        now.stage === "needs_place" ? { values: { ...now.values, place }, stage } : {},
      );
    }),
  );
  await sendQueuedReviews();
}

/** If its answer was lost it may have arrived, and is then taken back from the server too. */
export function discardDraft(key: string): void {
  const draft = readDraft<ReviewDraft>(key);
  eraseDraft(key);
  if (!draft?.attempt) return;
  saveDraft({ ...draft, values: blankValues(), stage: "withdrawn" });
  void sendQueuedReviews();
}
