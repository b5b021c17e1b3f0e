import { useDishMatcher } from "@dish/app/components/search/use-dish-matcher";
import { queryClient } from "@dish/app/provider/query/client";
import { toQueryOptions } from "@dish/app/utils/api/read-options";
import { usePagedQuery } from "@dish/app/utils/api/use-paged-query";
import { clusterByCell } from "@dish/domain/dishes/clusters";
import type { Dish, Pin } from "@dish/domain/dishes/dish";
import { listSavedDishes } from "@dish/domain/dishes/endpoints";
import { layOutPins, levelAtZoom } from "@dish/domain/dishes/pin-layout";
import { confidentMean } from "@dish/domain/dishes/ranking";
import { type Box, boxHolds } from "@dish/domain/geo/box";
import { skipToken, useQuery } from "@tanstack/react-query";
import type { Filters } from "./filters";

const MAX_SEEN_DISHES = 300;

// One entry of the query cache, so that it is wiped with the rest on a block or a sign-out, while
// panning cannot push the dishes that were opened out of the offline copy.
const SEEN = ["seen-dishes"];

export function rememberDishes(dishes: Dish[]): void {
  const fresh = new Set(dishes.map(({ id }) => id));
  queryClient.setQueryData<Dish[]>(SEEN, (seen = []) =>
    [...dishes, ...seen.filter(({ id }) => !fresh.has(id))].slice(0, MAX_SEEN_DISHES),
  );
}

/** A whole answer names every dish in its view, so the others remembered there have left the map. */
export function forgetDishesIn(box: Box): void {
  queryClient.setQueryData<Dish[]>(SEEN, (seen) => seen?.filter((dish) => !boxHolds(box, dish)));
}

function scoreOf({ avgRating, reviewCount }: Dish): number {
  return confidentMean({ ratingSum: avgRating * reviewCount, reviewCount });
}

/** The remembered dishes of a view, best first, or null while the server is answering. */
export function useSeenDishes(box: Box, filters: Filters, isNeeded: boolean): Dish[] | null {
  const { q, cuisine, saved } = filters;
  const { data: seen = [] } = useQuery<Dish[]>({
    queryKey: SEEN,
    queryFn: skipToken,
    ...toQueryOptions({ keepOffline: true }),
  });
  const savedDishes = usePagedQuery(listSavedDishes, {}, { keepOffline: true, enabled: !!saved });
  const matchesText = useDishMatcher(q);
  if (!isNeeded) return null;
  return (saved ? savedDishes.items : seen)
    .filter((dish) => boxHolds(box, dish) && (!cuisine || dish.cuisine === cuisine))
    .filter(matchesText)
    .sort((one, other) => scoreOf(other) - scoreOf(one) || one.id.localeCompare(other.id));
}

/** Lays dishes out as the server would have. They come best first. */
export function pinsOf(dishes: Dish[], zoom: number): Pin[] {
  const spots = dishes.map((dish, index) => ({ ...dish, dishId: dish.id, standing: -index }));
  const clusters = layOutPins([...clusterByCell(spots, levelAtZoom(zoom)).values()], zoom);
  return clusters.flatMap(({ dishId, dishCount, placeCount, west, south, east, north }) => {
    const dish = dishes.find(({ id }) => id === dishId);
    const bounds = { west, south, east, north };
    return dish
      ? [{ ...dish, bounds, more: dishCount - 1, onePlace: placeCount === 1, meetComing: false }]
      : [];
  });
}
