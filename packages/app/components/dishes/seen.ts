import { queryClient } from "@dish/app/provider/query/client";
import { queryKeyOf, toQueryOptions } from "@dish/app/utils/api/read-options";
import type { Dish, Pin } from "@dish/domain/dishes/dish";
import { getSurroundings, listDishes, listPins, listTrending } from "@dish/domain/dishes/endpoints";
import { type Box, boxHolds } from "@dish/domain/geo/box";
import type { List } from "@dish/domain/http/fields";
import { skipToken, useQuery } from "@tanstack/react-query";

const MAX_SEEN_DISHES = 300;
const NONE: Dish[] = [];

// One entry of the query cache, so that it is wiped with the rest on a block or a sign-out, while
// panning cannot push the dishes that were opened out of the offline copy.
const SEEN = ["seen-dishes"];

export function useRememberedDishes(): Dish[] {
  const options = toQueryOptions({ keepOffline: true });
  return useQuery<Dish[]>({ queryKey: SEEN, queryFn: skipToken, ...options }).data ?? NONE;
}

export function rememberDishes(dishes: Dish[]): void {
  const fresh = new Set(dishes.map(({ id }) => id));
  queryClient.setQueryData<Dish[]>(SEEN, (seen = []) =>
    [...dishes, ...seen.filter(({ id }) => !fresh.has(id))].slice(0, MAX_SEEN_DISHES),
  );
}

/** These pins stand for every dish of the box, so one that none of them can hide has left the map. */
export function forgetDishesNotUnder(pins: Pin[], box: Box): void {
  const mayHide = (dish: Dish) =>
    pins.some(({ more, bounds }) => more > 0 && boxHolds(bounds, dish));
  queryClient.setQueryData<Dish[]>(SEEN, (seen) =>
    seen?.filter((dish) => !boxHolds(box, dish) || mayHide(dish)),
  );
}

/** For a dish that turned out to be retired, merged or gone: its pin leaves at once, and for good. */
export function forgetDish(id: string): void {
  const others = <Item extends Dish>(dishes: Item[]) => dishes.filter((dish) => dish.id !== id);
  const queryKey = queryKeyOf(listPins);
  queryClient.setQueryData<Dish[]>(SEEN, (seen) => seen && others(seen));
  queryClient.setQueriesData<List<Pin>>(
    { queryKey },
    (pins) => pins && { items: others(pins.items) },
  );
  for (const endpoint of [listPins, listDishes, listTrending, getSurroundings]) {
    void queryClient.invalidateQueries({ queryKey: queryKeyOf(endpoint) });
  }
}
