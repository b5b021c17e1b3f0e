import { type Draft, readDraft, removeDraft, saveDraft } from "@dish/app/provider/outbox/drafts";
import type { Attempt } from "@dish/app/utils/api/attempt";
import { useEffect, useState } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";

/** What a form shows of a draft from an earlier visit. */
export interface KeptDraft {
  /** Set while the draft is only offered, and is not in the fields. */
  restore?: () => void;
  discard: () => void;
}

interface FormDraftOptions<Values> {
  key: string | undefined;
  /** The form opens on something saved, which abandoned changes must not pass for. */
  editsSaved: boolean;
  chosen: Partial<Values>;
}

interface FormDraft {
  kept: KeptDraft | undefined;
  /** The send from an earlier visit that got no answer. */
  attempt: Attempt | undefined;
  save: (attempt: Attempt | undefined) => void;
  remove: () => void;
}

const isSame = (one: unknown, other: unknown) => JSON.stringify(one) === JSON.stringify(other);

/** Keeps what is typed on the device, and brings it back only where it overrides nothing. */
export function useFormDraft<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  { key, editsSaved, chosen }: FormDraftOptions<Values>,
): FormDraft {
  const [found] = useState(() => {
    const draft = key ? readDraft<Draft<Values>>(key) : undefined;
    if (!draft) return undefined;
    const mayHaveCreated = draft.attempt !== undefined && !editsSaved;
    if (isSame(draft.values, form.getValues()) && !mayHaveCreated) return undefined;
    const fits = Object.entries(chosen).every(
      ([name, value]) => value === undefined || isSame(draft.values[name], value),
    );
    return { ...draft, opens: fits && (draft.attempt !== undefined || !editsSaved) };
  });
  const [state, setState] = useState(found && (found.opens ? "resumed" : "offered"));

  useEffect(() => {
    if (!key) return;
    if (found?.opens)
      form.reset({ ...form.getValues(), ...found.values }, { keepDefaultValues: true });
    return form.subscribe({
      formState: { values: true },
      callback: ({ name, values }) => name && saveDraft({ key, values }),
    });
  }, [form, found, key]);

  function restore() {
    form.reset({ ...form.getValues(), ...found?.values }, { keepDefaultValues: true });
    if (key) saveDraft({ key, values: form.getValues() });
    setState("resumed");
  }

  function remove() {
    if (key) removeDraft(key);
    setState(undefined);
  }

  function discard() {
    if (state === "resumed") form.reset();
    remove();
  }

  return {
    kept: state ? { discard, restore: state === "offered" ? restore : undefined } : undefined,
    attempt: found?.opens ? found.attempt : undefined,
    save: (attempt) => key && saveDraft({ key, values: form.getValues(), attempt }),
    remove,
  };
}
