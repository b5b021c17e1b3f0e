import { type ApiQuery, useApiQuery } from "@dish/app/utils/api/use-api-query";
import { getMeet } from "@dish/domain/meets/endpoints";
import { useLocalSearchParams } from "expo-router";

/**
 * Kept on the device, so that the table word is at hand in a cellar with no signal. Always stale,
 * because events reach only those seated or invited.
 */
export function useMeetOfRoute(): ApiQuery<typeof getMeet> {
  const { id } = useLocalSearchParams<{ id: string }>();
  return useApiQuery(getMeet, { params: { id } }, { keepOffline: true, staleTime: 0 });
}
