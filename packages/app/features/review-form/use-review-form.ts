import { deletePhotoFile } from "@dish/app/components/photos/photo-files";
import type { ReviewDraft } from "@dish/app/components/review-drafts/drafts";
import { isNearMatch } from "@dish/app/components/review-drafts/listed-dishes";
import { sendReview } from "@dish/app/components/review-drafts/send";
import {
  isStarted,
  type ReviewFormHandle,
  type ReviewValues,
  reviewSchemas,
} from "@dish/app/components/review-drafts/values";
import { useOnline } from "@dish/app/provider/network/use-online";
import { readDraft, removeDraft, saveDraft } from "@dish/app/provider/outbox/drafts";
import { useSchemaForm } from "@dish/app/utils/forms/use-schema-form";
import { haptics } from "@dish/app/utils/haptics";
import type { Cuisine } from "@dish/domain/dishes/cuisines";
import type { Place } from "@dish/domain/places/place";
import { deviceDay } from "@dish/domain/time/days";
import { useLingui } from "@lingui/react/macro";
import { useEffect, useRef, useState } from "react";
import { useWatch } from "react-hook-form";
import { chooseDish, type DishSuggestions, useDishSuggestions } from "./use-dish-suggestions";
import { todayAt, usePlaceDetails } from "./use-place-details";

interface ReviewFormState {
  form: ReviewFormHandle;
  suggestions: DishSuggestions;
  place: Place | undefined;
  /** At the place. */
  today: string;
  isChecking: boolean;
  /** Writes the draft down even if nothing has changed yet. */
  save: () => void;
  submit: () => void;
}

function saveValues(
  draft: ReviewDraft,
  values: ReviewValues,
  stage: ReviewDraft["stage"] = "writing",
): ReviewDraft {
  const earlier = readDraft<ReviewDraft>(draft.key) ?? draft;
  const hasSamePhoto = JSON.stringify(earlier.values.photo) === JSON.stringify(values.photo);
  const saved = { ...earlier, values, stage, mediaId: hasSamePhoto ? earlier.mediaId : undefined };
  saveDraft(saved);
  const replaced = earlier.values.photo?.name;
  if (replaced && replaced !== values.photo?.name) void deletePhotoFile(replaced);
  return saved;
}

function dropIfEmpty(key: string) {
  const draft = readDraft<ReviewDraft>(key);
  if (draft?.stage === "writing" && !isStarted(draft.values)) removeDraft(key);
}

export function useReviewForm(
  draft: ReviewDraft,
  onSubmitted: (draft: ReviewDraft) => void,
): ReviewFormState {
  const { t } = useLingui();
  const schema = reviewSchemas[useOnline() ? "online" : "offline"];
  const form = useSchemaForm(schema, { defaultValues: draft.values });
  const suggestions = useDishSuggestions(form);
  const place = usePlaceDetails(useWatch({ control: form.control, name: "place" }));
  const today = todayAt(place);
  const [isChecking, setChecking] = useState(false);
  // From then on the draft is the outbox's, and a late blur or second tap must not write to it.
  const isHandedOver = useRef(false);

  useEffect(() => {
    const unsubscribe = form.subscribe({
      formState: { values: true },
      callback: ({ name, values }) => name && !isHandedOver.current && saveValues(draft, values),
    });
    return () => {
      unsubscribe();
      dropIfEmpty(draft.key);
    };
  }, [form, draft]);

  // The place's cuisine is a guess, which follows the place until the person makes their own.
  const guessed = useRef<Cuisine | null>(null);
  const cuisineOfPlace = place?.cuisine ?? null;
  useEffect(() => {
    const { dishId, cuisine } = form.getValues();
    if (dishId || cuisine !== guessed.current || cuisine === cuisineOfPlace) return;
    guessed.current = cuisineOfPlace;
    form.setValue("cuisine", cuisineOfPlace, { shouldValidate: Boolean(cuisineOfPlace) });
  }, [form, cuisineOfPlace]);

  // The device may be a day ahead of the place.
  useEffect(() => {
    const day = form.getValues("eatenOn");
    if (day > today && day === deviceDay(new Date())) form.setValue("eatenOn", today);
  }, [form, today]);

  async function send(values: ReviewValues) {
    if (isHandedOver.current) return;
    isHandedOver.current = true;
    onSubmitted(saveValues(draft, values, values.place ? "queued" : "needs_place"));
    if (values.place && (await sendReview(draft.key))) haptics.success();
  }

  async function submit() {
    setChecking(true);
    const matches = await suggestions.currentMatches();
    setChecking(false);
    const listed = matches.find(({ exact }) => exact);
    if (listed) chooseDish(form, listed);
    const objections = [
      form.getValues("eatenOn") > today && (["eatenOn", t`This day has not come yet.`] as const),
      isNearMatch(matches) &&
        (["dishName", t`Choose a listed dish below, or add yours as a new one.`] as const),
    ].filter((objection) => objection !== false);
    const refuse = async () => haptics.warning();
    await form.handleSubmit(objections.length > 0 ? refuse : send, refuse)();
    for (const [field, message] of objections)
      form.setError(field, { message }, { shouldFocus: true });
  }

  return {
    form,
    suggestions,
    place,
    today,
    isChecking,
    save: () => saveValues(draft, form.getValues()),
    submit: () => void submit(),
  };
}
