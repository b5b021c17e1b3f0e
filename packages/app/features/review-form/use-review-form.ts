import { deletePhotoFile } from "@dish/app/components/photos/photo-files";
import type { ReviewDraft } from "@dish/app/components/review-drafts/drafts";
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
import { useLingui } from "@lingui/react/macro";
import { useEffect, useRef } from "react";
import { type DishSuggestions, useDishSuggestions } from "./use-dish-suggestions";

interface ReviewFormState {
  form: ReviewFormHandle;
  suggestions: DishSuggestions;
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
  if (draft && !isStarted(draft.values)) removeDraft(key);
}

export function useReviewForm(
  draft: ReviewDraft,
  onSubmitted: (draft: ReviewDraft) => void,
): ReviewFormState {
  const { t } = useLingui();
  const schema = reviewSchemas[useOnline() ? "online" : "offline"];
  const form = useSchemaForm(schema, { defaultValues: draft.values });
  const suggestions = useDishSuggestions(form);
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

  async function isUndecided() {
    if (!(await suggestions.hasNearMatch())) return false;
    const message = t`Choose a listed dish below, or add yours as a new one.`;
    form.setError("dishName", { message }, { shouldFocus: true });
    return true;
  }

  async function send(values: ReviewValues) {
    if (await isUndecided()) return haptics.warning();
    if (isHandedOver.current) return;
    isHandedOver.current = true;
    onSubmitted(saveValues(draft, values, values.place ? "queued" : "needs_place"));
    if (values.place && (await sendReview(draft.key))) haptics.success();
  }

  async function refuse() {
    haptics.warning();
    if (!form.getFieldState("dishName").invalid) await isUndecided();
  }

  return {
    form,
    suggestions,
    save: () => saveValues(draft, form.getValues()),
    submit: () => void form.handleSubmit(send, refuse)(),
  };
}
