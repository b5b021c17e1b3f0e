import type { Endpoint } from "@dish/domain/http/endpoint";
import { keepPreviousData, type QueryKey } from "@tanstack/react-query";

export interface ReadOptions {
  enabled?: boolean;
  /** Keeps the answer on the device, to show with no network. */
  keepOffline?: boolean;
  /** Shows the last answer while the one for a new input loads. */
  keepPrevious?: boolean;
  /** `static` is never refetched, not even after a write. */
  staleTime?: number | "static";
  refetchInterval?: number;
}

/** Starts with the endpoint's path, so `queryKeyOf(endpoint)` matches all of its inputs. */
export function queryKeyOf(endpoint: Endpoint, ...rest: unknown[]): QueryKey {
  return [endpoint.path, ...rest];
}

export function toQueryOptions({ keepOffline, keepPrevious, ...rest }: ReadOptions = {}) {
  return {
    ...rest,
    ...(keepPrevious && { placeholderData: keepPreviousData }),
    // The offline cache evicts these by size instead of by age.
    ...(keepOffline && { meta: { keepOffline }, gcTime: Number.POSITIVE_INFINITY }),
  };
}
