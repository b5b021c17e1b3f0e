import { ApiError, hasCode } from "@dish/app/utils/api/api-error";
import { SECOND_MS } from "@dish/domain/time/durations";
import { MutationCache, QueryCache, QueryClient } from "@tanstack/react-query";

const RETRIES = 2;

export const queryClient: QueryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 30 * SECOND_MS,
      retry: (failures, error) =>
        failures < RETRIES && error instanceof ApiError && error.isTemporary,
    },
    // A write is never queued silently: it fails at once, and the person decides to retry.
    mutations: { networkMode: "always" },
  },
  queryCache: new QueryCache({
    onError: (error, query) => {
      // What was removed or hidden must not stay on screen from the cache.
      if (hasCode(error, "not_found", "forbidden")) query.setState({ data: undefined });
    },
  }),
  mutationCache: new MutationCache({ onSuccess: () => refetchScreens() }),
});

/** Refetches what is on screen, and marks everything else as stale. */
export function refetchScreens(): void {
  void queryClient.invalidateQueries();
}

/** Drops every answer, the offline copies too, so that nothing of a blocked person is left. */
export function wipeCache(): void {
  void queryClient.resetQueries({ predicate: (query) => !query.isStatic() });
}
