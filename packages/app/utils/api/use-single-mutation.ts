import {
  type UseMutationOptions,
  type UseMutationResult,
  useMutation,
} from "@tanstack/react-query";
import { useCallback, useRef } from "react";

/** `useMutation`, whose `mutate` ignores a repeat of what is still on its way. */
export function useSingleMutation<Answer, Failure, Input>(
  options: Omit<UseMutationOptions<Answer, Failure, Input>, "onSettled">,
): UseMutationResult<Answer, Failure, Input> {
  const sending = useRef(new Set<string>()).current;
  const mutation = useMutation<Answer, Failure, Input>({
    ...options,
    onSettled: (_answer, _failure, input) => sending.delete(JSON.stringify(input)),
  });

  // As stable as the library's own, since effects depend on it.
  const send = mutation.mutate;
  const mutate: typeof send = useCallback(
    (...press) => {
      const sent = JSON.stringify(press[0]);
      if (sending.has(sent)) return;
      sending.add(sent);
      send(...press);
    },
    [send, sending],
  );
  return { ...mutation, mutate };
}
