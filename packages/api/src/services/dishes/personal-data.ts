import { dishes, savedDishes } from "@dish/api/db/schema/catalogue";
import type { Context, ViewerContext } from "@dish/api/services/core/context";
import { eq } from "drizzle-orm";

export function exportSavedDishes({
  db,
  viewer,
}: ViewerContext): Promise<{ dishId: string; name: string }[]> {
  return db
    .select({ dishId: dishes.id, name: dishes.name })
    .from(savedDishes)
    .innerJoin(dishes, eq(dishes.id, savedDishes.dishId))
    .where(eq(savedDishes.userId, viewer.id))
    .orderBy(savedDishes.seq);
}

export async function eraseFromDishes({ db }: Context, id: string): Promise<void> {
  await db.delete(savedDishes).where(eq(savedDishes.userId, id));
}
