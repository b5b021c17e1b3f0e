import type { Endpoint, EndpointInput, EndpointResponse } from "@dish/domain/http/endpoint";
import type { List } from "@dish/domain/http/fields";
import {
  type InfiniteData,
  type UseInfiniteQueryResult,
  useInfiniteQuery,
} from "@tanstack/react-query";
import { useMemo } from "react";
import type { z } from "zod";
import type { ApiError } from "./api-error";
import { type RequestParts, request } from "./call";
import { queryKeyOf, type ReadOptions, useReadOptions } from "./read-options";

type ListEndpoint = Endpoint & { response: z.ZodType<List<unknown>> };
type Page<E extends ListEndpoint> = z.output<E["response"]>;

/** A query that holds only the cursor may be left out. */
type PagedInput<E extends ListEndpoint> = Omit<EndpointInput<E>, "query"> &
  Partial<EndpointInput<E>>;

export type PagedQuery<E extends ListEndpoint> = UseInfiniteQueryResult<
  InfiniteData<EndpointResponse<E>>,
  ApiError
> & {
  /** Of all the pages so far. */
  items: Page<E>["items"];
  /** For a list's `onEndReached`. */
  loadMore: () => void;
};

export function usePagedQuery<E extends ListEndpoint>(
  endpoint: E,
  input?: PagedInput<E>,
  options?: ReadOptions,
): PagedQuery<E> {
  const parts = (input ?? {}) as RequestParts;
  const result = useInfiniteQuery({
    queryKey: queryKeyOf(endpoint, parts, "pages"),
    queryFn: ({ signal, pageParam: cursor }): Promise<List<unknown>> =>
      request<ListEndpoint>(endpoint, { ...parts, query: { ...parts.query, cursor } }, { signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    ...useReadOptions(endpoint, options),
  });
  const pages = result.data?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);

  function loadMore() {
    if (result.hasNextPage && !result.isFetchingNextPage) void result.fetchNextPage();
  }

  return { ...result, items, loadMore } as PagedQuery<E>;
}
