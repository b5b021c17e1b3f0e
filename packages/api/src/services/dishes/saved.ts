import { beforeCursor, PAGE_LIMIT, pageOf } from "@dish/api/db/paging";
import { savedDishes } from "@dish/api/db/schema/catalogue";
import type { ViewerContext } from "@dish/api/services/core/context";
import type { Dish } from "@dish/domain/dishes/dish";
import type { List } from "@dish/domain/http/fields";
import { and, desc, eq } from "drizzle-orm";
import { withDishes } from "./cards";
import { currentDishId, requireDish } from "./identity";

export async function listSavedDishes(
  context: ViewerContext,
  cursor: string | undefined,
): Promise<List<Dish>> {
  const rows = await context.db
    .select()
    .from(savedDishes)
    .where(and(eq(savedDishes.userId, context.viewer.id), beforeCursor(savedDishes.seq, cursor)))
    .orderBy(desc(savedDishes.seq))
    .limit(PAGE_LIMIT);
  const { items, nextCursor } = pageOf(rows, (row) => row);
  return { items: await withDishes(context, items), nextCursor };
}

export async function saveDish(context: ViewerContext, id: string): Promise<void> {
  const dish = await requireDish(context, id);
  await context.db
    .insert(savedDishes)
    .values({ userId: context.viewer.id, dishId: dish.id })
    .onConflictDoNothing();
}

export async function unsaveDish({ db, viewer }: ViewerContext, id: string): Promise<void> {
  await db
    .delete(savedDishes)
    .where(and(eq(savedDishes.userId, viewer.id), eq(savedDishes.dishId, currentDishId(id))));
}
