import { dishes } from "@dish/api/db/schema/catalogue";
import type { Context, ViewerContext } from "@dish/api/services/core/context";
import { type DishRecord, requireDish } from "@dish/api/services/dishes/identity";
import { lockCatalogue, refreshDishTotals } from "@dish/api/services/dishes/totals";
import { endMeetsOfDishes } from "@dish/api/services/meets/follow-place";
import { requirePlace } from "@dish/api/services/places/identity";
import type { DishDetail } from "@dish/domain/dishes/dish";
import { eq } from "drizzle-orm";
import { refuseIfClosed } from "./close-place";
import { logCuration } from "./log";

async function setRetiredAt(
  context: Context,
  id: string,
  retiredAt: Date | null,
): Promise<DishRecord> {
  await lockCatalogue(context);
  const dish = await requireDish(context, id);
  await context.db.update(dishes).set({ retiredAt }).where(eq(dishes.id, dish.id));
  await refreshDishTotals(context, [dish.id]);
  return dish;
}

export async function retireDish(context: Context, id: string): Promise<void> {
  const dish = await setRetiredAt(context, id, context.now);
  await endMeetsOfDishes(context, [dish.id]);
}

export async function restoreDish(context: ViewerContext, id: string): Promise<DishDetail> {
  const dish = await setRetiredAt(context, id, null);
  refuseIfClosed(await requirePlace(context, dish.placeId));
  return logCuration(context, id, "restore");
}
