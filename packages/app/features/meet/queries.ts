import { getMeet } from "@dish/domain/meets/endpoints";
import { SECOND_MS } from "@dish/domain/time/durations";
import { useLocalSearchParams } from "expo-router";
import { type ApiQuery, useApiQuery } from "../../utils/api/use-api-query";

/** Events reach only those seated or invited, so a passer-by's seats are kept fresh by asking. */
const ASK_AGAIN_MS = 20 * SECOND_MS;

/** Kept on the device, so that the table word is at hand in a cellar with no signal. */
export function useMeetOfRoute(): ApiQuery<typeof getMeet> {
  const { id } = useLocalSearchParams<{ id: string }>();
  return useApiQuery(
    getMeet,
    { params: { id } },
    { keepOffline: true, staleTime: 0, refetchInterval: ASK_AGAIN_MS },
  );
}
