import { metresBetween, type Position } from "@dish/domain/geo/position";
import type { Dish } from "./dish";

const ROUND_AMOUNTS = [0, 1, 2, 3, 4, 5, 6, 7].flatMap((power) =>
  [1, 1.5, 2, 3, 5, 7].map((digits) => digits * 10 ** power),
);

/**
 * Three round limits about the median of these dishes, in the money of the nearest one. They come
 * from real prices, so no currency needs a table, and a city with no price offers no filter.
 */
export function priceStepsAround(
  origin: Position,
  dishes: Pick<Dish, "lat" | "lng" | "usualPrice">[],
): { currency?: string; steps: number[] } {
  const prices = dishes
    .flatMap((dish) =>
      dish.usualPrice ? { ...dish.usualPrice, away: metresBetween(origin, dish) } : [],
    )
    .sort((one, other) => one.away - other.away);
  const currency = prices[0]?.currency;
  const amounts = prices.flatMap((price) => (price.currency === currency ? price.amount : []));
  const median = amounts.sort((one, other) => one - other)[Math.floor(amounts.length / 2)];
  if (median === undefined) return { steps: [] };
  const first = Math.max(0, ROUND_AMOUNTS.findIndex((amount) => amount >= median) - 1);
  return { currency, steps: ROUND_AMOUNTS.slice(first, first + 3) };
}
