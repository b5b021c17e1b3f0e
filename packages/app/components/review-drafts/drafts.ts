import { deletePhotoFile } from "@dish/app/components/photos/photo-files";
import { accountAtom } from "@dish/app/provider/kv/atoms";
import {
  type Draft,
  draftsAtom,
  readDraft,
  removeDraft,
  updateDraft,
} from "@dish/app/provider/outbox/drafts";
import type { FailureCode } from "@dish/app/utils/api/api-error";
import { randomKey } from "@dish/app/utils/random-key";
import type { Href } from "expo-router";
import { atom, getDefaultStore, useAtomValue } from "jotai";
import { isStarted, type ReviewValues } from "./values";

const KEY_PREFIX = "review:";

export interface ReviewDraft extends Draft<ReviewValues> {
  /** The screen that it was started on. Opening that screen again takes it up. */
  origin: string;
  /** Shared by the dishes of one meal, so that a place chosen later goes to all of them. */
  meal: string;
  /** The visit that it corrects. */
  editedId?: string;
  /** Of the visit that it adds, so that after a lost answer it can still be corrected or taken back. */
  visitId?: string;
  /** Only a `queued` one is sent without being asked. A `withdrawn` one is shown nowhere. */
  stage: "writing" | "needs_place" | "needs_dish" | "queued" | "refused" | "withdrawn";
  /** Set once the photo is uploaded, so that a retry is the same request. */
  mediaId?: string;
  failure?: FailureCode;
}

export function newDraft(
  start: Pick<ReviewDraft, "origin" | "values" | "editedId"> & { meal?: string },
): ReviewDraft {
  return { key: KEY_PREFIX + randomKey(), meal: randomKey(), stage: "writing", ...start };
}

const storedAtom = atom((get) =>
  Object.values(get(draftsAtom)).filter((draft): draft is ReviewDraft =>
    draft.key.startsWith(KEY_PREFIX),
  ),
);

const reviewDraftsAtom = atom((get) =>
  get(storedAtom).filter(({ stage, values }) => stage !== "withdrawn" && isStarted(values)),
);

/** Whether anything waits only for the server to answer. */
export const hasQueueAtom = atom((get) =>
  get(storedAtom).some(({ stage }) => stage === "queued" || stage === "withdrawn"),
);

export function withdrawnDrafts(): ReviewDraft[] {
  return getDefaultStore()
    .get(storedAtom)
    .filter(({ stage }) => stage === "withdrawn");
}

/** The draft that a photo is being picked for, in case the system kills the app meanwhile. */
export const pickingForAtom = accountAtom<string | null>("picking-for", null);

/** The reviews that are only on this device, oldest first. */
export function useReviewDrafts(): ReviewDraft[] {
  return useAtomValue(reviewDraftsAtom);
}

export function reviewDrafts(): ReviewDraft[] {
  return getDefaultStore().get(reviewDraftsAtom);
}

export function changeDraft(key: string, change: Partial<ReviewDraft>): ReviewDraft | undefined {
  return updateDraft<ReviewDraft>(key, () => change);
}

/** Its photo goes with it. */
export function eraseDraft(key: string): void {
  const photo = readDraft<ReviewDraft>(key)?.values.photo;
  removeDraft(key);
  if (photo) void deletePhotoFile(photo.name);
}

/** Takes a draft out of the queue, so that it is not sent while it is being changed. */
export function reopenDraft(key: string): ReviewDraft | undefined {
  return changeDraft(key, { stage: "writing", failure: undefined });
}

export function pathOfDraft({ key, editedId }: ReviewDraft): Href {
  const draft = encodeURIComponent(key);
  return editedId ? `/review/${editedId}/edit?draft=${draft}` : `/review/new?draft=${draft}`;
}
