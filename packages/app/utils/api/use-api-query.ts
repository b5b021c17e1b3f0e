import type { Endpoint, EndpointResponse } from "@dish/domain/http/endpoint";
import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import type { ApiError } from "./api-error";
import { type InputThen, request } from "./call";
import { queryKeyOf, type ReadOptions, useReadOptions } from "./read-options";

export type ApiQuery<E extends Endpoint> = UseQueryResult<EndpointResponse<E>, ApiError>;

export function useApiQuery<E extends Endpoint>(
  endpoint: E,
  ...[input, options]: InputThen<E, ReadOptions>
): ApiQuery<E> {
  return useQuery<unknown, ApiError, EndpointResponse<E>>({
    queryKey: queryKeyOf(endpoint, input ?? {}),
    queryFn: ({ signal }) => request(endpoint, input, { signal }),
    ...useReadOptions(endpoint, options),
  });
}
