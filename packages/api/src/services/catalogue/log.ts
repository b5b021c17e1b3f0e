import type { ViewerContext } from "@dish/api/services/core/context";
import { getDish } from "@dish/api/services/dishes/read";
import { dishAtPlace, logDecision } from "@dish/api/services/queue/log";
import type { DishDetail } from "@dish/domain/dishes/dish";

/** Logs what a moderator did to a dish, and gives the dish as it now is. */
export async function logCuration(
  context: ViewerContext,
  dishId: string,
  action: "merge" | "rename" | "restore",
  reason?: string,
): Promise<DishDetail> {
  const dish = await getDish(context, dishId);
  const subject = dishAtPlace(dish.name, dish.placeName);
  await logDecision(context, { action, targetType: "dish", targetId: dish.id, subject, reason });
  return dish;
}
