import { listedIdOf } from "@dish/app/components/places/chosen-place";
import type { ReviewFormHandle } from "@dish/app/components/review-drafts/values";
import { call } from "@dish/app/utils/api/call";
import { useApiQuery } from "@dish/app/utils/api/use-api-query";
import { useDebounced } from "@dish/app/utils/use-debounced";
import { suggestDishes } from "@dish/domain/dishes/endpoints";
import type { EndpointResponse } from "@dish/domain/http/endpoint";
import { SECOND_MS } from "@dish/domain/time/durations";
import { onlineManager } from "@tanstack/react-query";
import { useWatch } from "react-hook-form";

export type SuggestedDish = EndpointResponse<typeof suggestDishes>["items"][number];

const MOST_SUGGESTIONS = 4;
const NAME_LIMIT = 60;
/** On a poor connection the review matters more than the check. */
const CHECK_PATIENCE_MS = 2 * SECOND_MS;

export interface DishSuggestions {
  /** Empty once the person has chosen. */
  dishes: SuggestedDish[];
  /** Whether the name as it now stands is close to a listed one, without being that one. */
  hasNearMatch: () => Promise<boolean>;
}

export function useDishSuggestions({ control }: ReviewFormHandle): DishSuggestions {
  const [place, dishId, dishName, isNewDish] = useWatch({
    control,
    name: ["place", "dishId", "dishName", "isNewDish"],
  });
  const id = listedIdOf(place) ?? "";
  const isOpen = Boolean(id) && !dishId && !isNewDish;
  const name = [...dishName.trim()].slice(0, NAME_LIMIT).join("");
  const settledName = useDebounced(name);
  const query = useApiQuery(
    suggestDishes,
    { params: { id }, query: { name: settledName || undefined } },
    { enabled: isOpen, keepPrevious: true, keepOffline: !settledName },
  );
  const listed = isOpen ? (query.data?.items ?? []).filter((dish) => dish.placeId === id) : [];

  async function currentMatches(): Promise<SuggestedDish[]> {
    if (name === settledName && query.isSuccess && !query.isPlaceholderData) return listed;
    if (!onlineManager.isOnline()) return [];
    const asked = call(
      suggestDishes,
      { params: { id }, query: { name } },
      { timeoutMs: CHECK_PATIENCE_MS },
    );
    return asked.then(
      ({ items }) => items,
      () => [],
    );
  }

  return {
    dishes: listed.slice(0, MOST_SUGGESTIONS),
    async hasNearMatch() {
      const matches = isOpen ? await currentMatches() : [];
      return matches.length > 0 && !matches.some(({ exact }) => exact);
    },
  };
}
