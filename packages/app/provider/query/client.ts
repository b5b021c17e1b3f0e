import { ApiError, hasCode } from "@dish/app/utils/api/api-error";
import { changedTopics } from "@dish/app/utils/api/call";
import type { ReadMeta } from "@dish/app/utils/api/read-options";
import { shareTopic, type Topic } from "@dish/domain/http/topics";
import { SECOND_MS } from "@dish/domain/time/durations";
import { type Query, QueryCache, QueryClient } from "@tanstack/react-query";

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
});

/** Refetches what shows these topics on screen. Covered screens do so when they are seen again. */
export async function refetchTopics(topics: readonly Topic[]): Promise<void> {
  const predicate = ({ meta }: Query) => shareTopic((meta as ReadMeta)?.shows ?? [], topics);
  // An answer that is on its way may be older than the change.
  await queryClient.cancelQueries({ predicate });
  await queryClient.invalidateQueries({ predicate });
}

changedTopics.listen((topics) => void refetchTopics(topics));

/** Refetches what is on screen, and marks everything else as stale. */
export function refetchScreens(): void {
  void queryClient.invalidateQueries();
}

/** Drops every answer, the offline copies too, so that nothing of a blocked person is left. */
export function wipeCache(): void {
  void queryClient.resetQueries({ predicate: (query) => !query.isStatic() });
}
