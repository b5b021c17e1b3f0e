import type { KeptPhoto } from "@dish/app/components/photos/kept-photos";
import { saveDraft } from "@dish/app/provider/outbox/drafts";
import { metresBetween } from "@dish/domain/geo/position";
import { newDraft, type ReviewDraft } from "./drafts";
import { blankValues, dayOfPhoto, type ReviewValues } from "./values";

const ORIGIN = "photos";
const SAME_MEAL_METRES = 100;

/** For photos that were picked together with the one in the form. */
export function draftForEach(photos: KeptPhoto[]): void {
  for (const photo of photos) {
    const values = blankValues({ photo, eatenOn: dayOfPhoto(photo) });
    saveDraft(newDraft({ origin: ORIGIN, values }));
  }
}

export function waitingPhotos(drafts: ReviewDraft[]): ReviewDraft[] {
  return drafts.filter(({ origin, stage }) => origin === ORIGIN && stage === "writing");
}

function isSameMeal(one: ReviewValues, other: ReviewValues): boolean {
  const [here, there] = [one, other].map(({ photo }) => photo?.taken?.position);
  if (!here || !there || one.eatenOn !== other.eatenOn) return false;
  return metresBetween(here, there) < SAME_MEAL_METRES;
}

/** A photo from the same table as the last one takes its place and cuisine. */
export function following(last: ReviewDraft, next: ReviewDraft): ReviewDraft {
  if (next.values.place || !isSameMeal(last.values, next.values)) return next;
  const { place, cuisine } = last.values;
  const draft = { ...next, meal: last.meal, values: { ...next.values, place, cuisine } };
  saveDraft(draft);
  return draft;
}
