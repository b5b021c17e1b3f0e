import { getServerInfo } from "@dish/domain/server/endpoints";
import { HOUR_MS } from "@dish/domain/time/durations";
import { type ApiQuery, useApiQuery } from "./use-api-query";

export function useServerInfo(): ApiQuery<typeof getServerInfo> {
  return useApiQuery(getServerInfo, {}, { staleTime: HOUR_MS, keepOffline: true });
}
