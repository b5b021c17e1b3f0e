import type { DishDetail } from "@dish/domain/dishes/dish";
import type { ViewerContext } from "../../context";
import { dishAtPlace, logDecision } from "../../moderation/log";
import { readDish } from "../read";

/** Logs what a moderator did to a dish, and gives the dish as it now is. */
export async function logCuration(
  context: ViewerContext,
  dishId: string,
  action: "merge" | "rename" | "restore",
  reason?: string,
): Promise<DishDetail> {
  const dish = await readDish(context, dishId);
  const subject = dishAtPlace(dish.name, dish.placeName);
  await logDecision(context, { action, targetType: "dish", targetId: dish.id, subject, reason });
  return dish;
}
