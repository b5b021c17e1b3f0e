import { call } from "@dish/app/utils/api/call";
import { suggestDishes } from "@dish/domain/dishes/endpoints";
import type { EndpointResponse } from "@dish/domain/http/endpoint";
import { SECOND_MS } from "@dish/domain/time/durations";
import { onlineManager } from "@tanstack/react-query";

export type SuggestedDish = EndpointResponse<typeof suggestDishes>["items"][number];

/** On a poor connection the review matters more than the check, which a moderator makes again. */
const CHECK_PATIENCE_MS = 2 * SECOND_MS;

/** The dishes of a place that a name may mean. None, if the server does not say in time. */
export async function listedDishesLike(id: string, name: string): Promise<SuggestedDish[]> {
  if (!onlineManager.isOnline()) return [];
  const input = { params: { id }, query: { name } };
  return call(suggestDishes, input, { timeoutMs: CHECK_PATIENCE_MS }).then(
    ({ items }) => items,
    () => [],
  );
}

/** Close to a listed dish, without being one. */
export function isNearMatch(matches: SuggestedDish[]): boolean {
  return matches.length > 0 && !matches.some(({ exact }) => exact);
}
