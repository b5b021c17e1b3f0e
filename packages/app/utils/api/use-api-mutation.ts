import type { Endpoint, EndpointInput, EndpointResponse } from "@dish/domain/http/endpoint";
import type { UseMutationResult } from "@tanstack/react-query";
import type { ApiError, FailureCode } from "./api-error";
import { request } from "./call";
import { showFailure } from "./show-failure";
import { useSingleMutation } from "./use-single-mutation";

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
  return useSingleMutation({
    mutationFn: (input: Variables<E>) => request(endpoint, input ?? undefined),
    onSuccess,
    onError: (error, input) => {
      if (!handles.includes(error.code)) showFailure(error);
      onError?.(error, input);
    },
  });
}
