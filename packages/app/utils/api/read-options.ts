import type { Endpoint } from "@dish/domain/http/endpoint";
import type { Topic } from "@dish/domain/http/topics";
import { IsCovered } from "@dish/ui/src/elements/covered";
import { keepPreviousData, type QueryKey } from "@tanstack/react-query";
import { useContext } from "react";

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

export type ReadMeta = { keepOffline?: boolean; shows: readonly Topic[] } | undefined;

export function toQueryOptions(
  { keepOffline, keepPrevious, ...rest }: ReadOptions = {},
  shows: readonly Topic[] = [],
) {
  return {
    ...rest,
    meta: { keepOffline, shows } satisfies ReadMeta,
    ...(keepPrevious && { placeholderData: keepPreviousData }),
    // The offline cache evicts these by size instead of by age.
    ...(keepOffline && { gcTime: Number.POSITIVE_INFINITY }),
  };
}

/** A screen that another has covered asks for nothing until it is seen again. */
export function useReadOptions(endpoint: Endpoint, options: ReadOptions = {}) {
  const isCovered = useContext(IsCovered);
  const enabled = !isCovered && (options.enabled ?? true);
  return toQueryOptions({ ...options, enabled }, endpoint.method === "get" ? endpoint.shows : []);
}
