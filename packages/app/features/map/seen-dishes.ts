import { useRememberedDishes } from "@dish/app/components/dishes/seen";
import { useDishMatcher } from "@dish/app/components/search/use-dish-matcher";
import { usePagedQuery } from "@dish/app/utils/api/use-paged-query";
import { clusterByCell } from "@dish/domain/dishes/clusters";
import type { Dish, Pin } from "@dish/domain/dishes/dish";
import { listSavedDishes } from "@dish/domain/dishes/endpoints";
import { layOutPins, levelAtZoom } from "@dish/domain/dishes/pin-layout";
import { confidentMean, RATED_WELL } from "@dish/domain/dishes/ranking";
import { type Box, boxHolds } from "@dish/domain/geo/box";
import type { Filters } from "./filters";

function scoreOf({ avgRating, reviewCount }: Dish): number {
  return confidentMean({ ratingSum: avgRating * reviewCount, reviewCount });
}

/** Hours are not kept, so Open now drops nothing: none is known to be closed. */
function passes(dish: Dish, { cuisine, diet, maxPrice, by }: Filters): boolean {
  return (
    (!cuisine || dish.cuisine === cuisine) &&
    (!diet || dish.tags.includes(diet)) &&
    (!maxPrice || (dish.usualPrice !== null && dish.usualPrice.amount <= maxPrice)) &&
    (by !== "me" || dish.ownRating !== null) &&
    (by !== "friends" || dish.friendRatings.some(({ rating }) => rating >= RATED_WELL))
  );
}

/** The remembered dishes of a view, best first, or null while the server is answering. */
export function useSeenDishes(box: Box, filters: Filters, isNeeded: boolean): Dish[] | null {
  const { q, saved } = filters;
  const seen = useRememberedDishes();
  const savedDishes = usePagedQuery(listSavedDishes, {}, { keepOffline: true, enabled: !!saved });
  const matchesText = useDishMatcher(q);
  if (!isNeeded) return null;
  return (saved ? savedDishes.items : seen)
    .filter((dish) => !dish.retired && boxHolds(box, dish) && passes(dish, filters))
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
