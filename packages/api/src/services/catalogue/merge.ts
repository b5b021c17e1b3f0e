import { dishAliases, dishes, mergedDishes, savedDishes } from "@dish/api/db/schema/catalogue";
import { meets } from "@dish/api/db/schema/meets";
import { fieldProblem } from "@dish/api/problem";
import type { Context, ViewerContext } from "@dish/api/services/core/context";
import { type DishRecord, keepAsAlias, requireDish } from "@dish/api/services/dishes/identity";
import { lockCatalogue, refreshDishTotals } from "@dish/api/services/dishes/totals";
import { passOnReports } from "@dish/api/services/queue/reports";
import type { DishDetail } from "@dish/domain/dishes/dish";
import { and, eq, inArray, notInArray } from "drizzle-orm";
import { adoptReviews } from "./adopt-reviews";
import { logCuration } from "./log";

async function moveReferences(context: Context, from: DishRecord, dishId: string): Promise<void> {
  const { db } = context;
  for (const table of [meets, dishAliases, mergedDishes]) {
    await db.update(table).set({ dishId }).where(eq(table.dishId, from.id));
  }
  const savers = db
    .select({ userId: savedDishes.userId })
    .from(savedDishes)
    .where(eq(savedDishes.dishId, dishId));
  await db
    .update(savedDishes)
    .set({ dishId })
    .where(and(eq(savedDishes.dishId, from.id), notInArray(savedDishes.userId, savers)));
  await keepAsAlias(context, from, dishId);
  await passOnReports(context, "dish", from.id, dishId);
  await db.insert(mergedDishes).values({ formerId: from.id, dishId });
}

/** Hold `lockCatalogue`. */
export async function absorbDish(
  context: Context,
  from: DishRecord,
  into: DishRecord,
): Promise<void> {
  const { db } = context;
  // A review, meet or save that is being written for either now waits, and then finds the merge.
  await db
    .select()
    .from(dishes)
    .where(inArray(dishes.id, [from.id, into.id]))
    .for("update");

  await adoptReviews(context, into, from);
  await moveReferences(context, from, into.id);
  await refreshDishTotals(context, [from.id]);
  await db.delete(dishes).where(eq(dishes.id, from.id));
  const { createdBy, createdAt } = from.seq < into.seq ? from : into;
  await db
    .update(dishes)
    .set({
      createdBy,
      createdAt,
      highlighted: from.highlighted || into.highlighted,
      retiredAt: from.retiredAt && into.retiredAt,
    })
    .where(eq(dishes.id, into.id));
  await refreshDishTotals(context, [into.id]);
}

export async function mergeDish(
  context: ViewerContext,
  id: string,
  intoId: string,
): Promise<DishDetail> {
  await lockCatalogue(context);
  const from = await requireDish(context, id);
  const into = await requireDish(context, intoId);
  if (from.id === into.id) throw fieldProblem("intoId", "These are already one dish.");
  if (from.placeId !== into.placeId) {
    throw fieldProblem("intoId", "Only dishes of one place can be merged.");
  }
  await absorbDish(context, from, into);
  const reason = `${from.name} → ${into.name}`;
  return logCuration(context, into.id, "merge", reason);
}
