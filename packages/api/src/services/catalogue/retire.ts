import { dishes } from "@dish/api/db/schema/catalogue";
import type { Context, ViewerContext } from "@dish/api/services/core/context";
import { requireDish } from "@dish/api/services/dishes/identity";
import { lockCatalogue, refreshDishTotals } from "@dish/api/services/dishes/totals";
import type { DishDetail } from "@dish/domain/dishes/dish";
import { eq } from "drizzle-orm";
import { logCuration } from "./log";

async function setRetiredAt(context: Context, id: string, retiredAt: Date | null): Promise<void> {
  await lockCatalogue(context);
  const dish = await requireDish(context, id);
  await context.db.update(dishes).set({ retiredAt }).where(eq(dishes.id, dish.id));
  await refreshDishTotals(context, [dish.id]);
}

export function retireDish(context: Context, id: string): Promise<void> {
  return setRetiredAt(context, id, context.now);
}

export async function restoreDish(context: ViewerContext, id: string): Promise<DishDetail> {
  await setRetiredAt(context, id, null);
  return logCuration(context, id, "restore");
}
