import { queryClient } from "@dish/app/provider/query/client";
import type { Dish } from "@dish/domain/dishes/dish";
import { router } from "expo-router";

// In the query cache, so that it is wiped with the rest on a block or a sign-out.
const keyOf = (id: string) => ["tapped-dish", id];

/** Hands the dish's page what a pin or a row knew, so that it has something to show at once. */
export function openDish(dish: Dish): void {
  queryClient.setQueryData(keyOf(dish.id), dish);
  router.push(`/dish/${dish.id}`);
}

export function tappedDish(id: string): Dish | undefined {
  return queryClient.getQueryData(keyOf(id));
}
