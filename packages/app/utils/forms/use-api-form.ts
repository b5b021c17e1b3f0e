import type { ApiError, FailureCode } from "@dish/app/utils/api/api-error";
import { attemptFor } from "@dish/app/utils/api/attempt";
import { request } from "@dish/app/utils/api/call";
import { showFailure } from "@dish/app/utils/api/show-failure";
import { useSingleMutation } from "@dish/app/utils/api/use-single-mutation";
import type { Endpoint, EndpointInput, EndpointResponse } from "@dish/domain/http/endpoint";
import { useRef, useState } from "react";
import type { DefaultValues, FieldValues, UseFormReturn } from "react-hook-form";
import type { z } from "zod";
import { showFieldFailures } from "./field-failures";
import { type KeptDraft, useFormDraft } from "./use-form-draft";
import { useSchemaForm } from "./use-schema-form";

interface ApiFormOptions<E extends Endpoint, Values extends FieldValues, Output> {
  endpoint: E;
  schema: z.ZodType<Output, Values>;
  defaultValues: DefaultValues<NoInfer<Values>>;
  toInput: (values: NoInfer<Output>) => EndpointInput<NoInfer<E>>;
  /** Keeps what is typed, as JSON, until the server accepts it. One key for each thing edited. */
  draftKey?: string;
  /** What the person chose on the way here. A draft that differs is offered, not opened. */
  chosen?: Partial<NoInfer<Values>>;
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
  /** For a `DraftNote`. */
  draft: KeptDraft | undefined;
}

export function useApiForm<E extends Endpoint, Values extends FieldValues, Output>(
  options: ApiFormOptions<E, Values, Output>,
): ApiForm<Values, Output> {
  const { endpoint, schema, defaultValues, toInput, chosen = {}, handles = [] } = options;
  const form = useSchemaForm(schema, { defaultValues });
  const editsSaved = endpoint.method !== "post";
  const draft = useFormDraft(form, { key: options.draftKey, editsSaved, chosen });
  const unanswered = useRef(draft.attempt);
  const [needsRetry, setNeedsRetry] = useState(Boolean(draft.attempt));

  function setAttempt(attempt: typeof unanswered.current) {
    unanswered.current = attempt;
    draft.save(attempt);
  }

  const { mutate, isPending, error } = useSingleMutation<EndpointResponse<E>, ApiError, Output>({
    mutationFn: (values) => {
      const input = toInput(values);
      // The key stays even if the fields have changed, so that the server refuses a second copy.
      const attempt = unanswered.current ?? attemptFor(input, undefined);
      setAttempt(attempt);
      return request(endpoint, input, { idempotencyKey: attempt.idempotencyKey });
    },
    onSuccess: (answer) => {
      unanswered.current = undefined;
      draft.remove();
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

  function discard() {
    unanswered.current = undefined;
    setNeedsRetry(false);
    draft.kept?.discard();
  }

  const submit = () => void form.handleSubmit((values) => mutate(values))();
  const kept = draft.kept && { ...draft.kept, discard };
  return { form, submit, isSending: isPending, needsRetry, error, draft: kept };
}
