import { type Draft, readDraft, removeDraft, saveDraft } from "@dish/app/provider/outbox/drafts";
import type { ApiError, FailureCode } from "@dish/app/utils/api/api-error";
import { attemptFor } from "@dish/app/utils/api/attempt";
import { request } from "@dish/app/utils/api/call";
import { showFailure } from "@dish/app/utils/api/show-failure";
import type { Endpoint, EndpointInput, EndpointResponse } from "@dish/domain/http/endpoint";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";
import type { DefaultValues, FieldValues, UseFormReturn } from "react-hook-form";
import type { z } from "zod";
import { showFieldFailures } from "./field-failures";
import { useSchemaForm } from "./use-schema-form";

interface ApiFormOptions<E extends Endpoint, Values extends FieldValues, Output> {
  endpoint: E;
  schema: z.ZodType<Output, Values>;
  defaultValues: DefaultValues<NoInfer<Values>>;
  toInput: (values: NoInfer<Output>) => EndpointInput<NoInfer<E>>;
  /** Keeps what is typed, as JSON, until the server accepts it. One key for each thing edited. */
  draftKey?: string;
  onSuccess?: (answer: EndpointResponse<E>) => void;
  onError?: (error: ApiError) => void;
  /** Failures that the screen shows itself. Any other goes by its field, or is toasted. */
  handles?: readonly FailureCode[];
}

export interface ApiForm<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  submit: () => void;
  isSending: boolean;
  /** The last try got no answer, so the submit button should say Retry. */
  needsRetry: boolean;
  error: ApiError | null;
}

export function useApiForm<E extends Endpoint, Values extends FieldValues, Output>(
  options: ApiFormOptions<E, Values, Output>,
): ApiForm<Values, Output> {
  const { endpoint, schema, defaultValues, toInput, draftKey, handles = [] } = options;
  const [draft] = useState(() => (draftKey ? readDraft<Draft<Values>>(draftKey) : undefined));
  const form = useSchemaForm(schema, { defaultValues });
  const unanswered = useRef(draft?.attempt);
  const [needsRetry, setNeedsRetry] = useState(Boolean(draft?.attempt));

  useEffect(() => {
    if (!draftKey) return;
    if (draft) form.reset(draft.values, { keepDefaultValues: true });
    return form.subscribe({
      formState: { values: true },
      callback: ({ name, values }) => name && saveDraft({ key: draftKey, values }),
    });
  }, [form, draft, draftKey]);

  function setAttempt(attempt: typeof unanswered.current) {
    unanswered.current = attempt;
    if (draftKey) saveDraft({ key: draftKey, values: form.getValues(), attempt });
  }

  const { mutate, isPending, error } = useMutation<EndpointResponse<E>, ApiError, Output>({
    mutationFn: (values) => {
      const input = toInput(values);
      const attempt = attemptFor(input, unanswered.current);
      setAttempt(attempt);
      return request(endpoint, input, { idempotencyKey: attempt.idempotencyKey });
    },
    onSuccess: (answer) => {
      unanswered.current = undefined;
      if (draftKey) removeDraft(draftKey);
      setNeedsRetry(false);
      options.onSuccess?.(answer);
    },
    onError: (failure) => {
      if (!failure.isTemporary) setAttempt(undefined);
      setNeedsRetry(failure.isTemporary);
      const isShown = handles.includes(failure.code) || showFieldFailures(form, failure);
      if (!isShown) showFailure(failure);
      options.onError?.(failure);
    },
  });

  const submit = () => void form.handleSubmit((values) => mutate(values))();
  return { form, submit, isSending: isPending, needsRetry, error };
}
