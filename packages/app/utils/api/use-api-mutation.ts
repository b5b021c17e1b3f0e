import type { Endpoint, EndpointInput, EndpointResponse } from "@dish/domain/http/endpoint";
import { type UseMutationResult, useMutation } from "@tanstack/react-query";
import { useRef } from "react";
import type { ApiError, FailureCode } from "./api-error";
import { type Attempt, attemptFor } from "./attempt";
import { request } from "./call";
import { showFailure } from "./show-failure";

type Variables<E extends Endpoint> = keyof EndpointInput<E> extends never
  ? // biome-ignore lint/suspicious/noConfusingVoidType: lets `mutate()` take no argument
    void
  : EndpointInput<E>;

interface WriteOptions<E extends Endpoint> {
  onSuccess?: (answer: EndpointResponse<E>, input: Variables<E>) => void;
  onError?: (error: ApiError, input: Variables<E>) => void;
  /** Failures that the screen shows itself. Any other is toasted. */
  handles?: readonly FailureCode[];
}

export type ApiMutation<E extends Endpoint> = UseMutationResult<
  EndpointResponse<E>,
  ApiError,
  Variables<E>
>;

export function useApiMutation<E extends Endpoint>(
  endpoint: E,
  { onSuccess, onError, handles = [] }: WriteOptions<E> = {},
): ApiMutation<E> {
  const unanswered = useRef<Attempt>(undefined);

  return useMutation({
    mutationFn: async (input: Variables<E>) => {
      unanswered.current = attemptFor(input, unanswered.current);
      const { idempotencyKey } = unanswered.current;
      const answer = await request(endpoint, input ?? undefined, { idempotencyKey });
      unanswered.current = undefined;
      return answer;
    },
    onSuccess,
    onError: (error, input) => {
      if (!handles.includes(error.code)) showFailure(error);
      onError?.(error, input);
    },
  });
}
