import { places } from "@dish/api/db/schema/places";
import { orNotFound, Problem } from "@dish/api/problem";
import type { ViewerContext } from "@dish/api/services/core/context";
import { placeKnownTo } from "@dish/api/services/core/visibility";
import { type DishRecord, requireDish } from "@dish/api/services/dishes/identity";
import { and, eq } from "drizzle-orm";

/** Before a write, hold `lockOwnAccount`, which giving a place up takes too. */
export async function requireOwnPlace(
  { db, viewer }: ViewerContext,
  placeId: string,
): Promise<void> {
  const [place] = await db
    .select({ ownerId: places.ownerId })
    .from(places)
    .where(and(eq(places.id, placeId), placeKnownTo(viewer.id)));
  if (orNotFound(place, "place").ownerId !== viewer.id) {
    throw new Problem("forbidden", "Only this place's owner can do that.");
  }
}

export async function ownDish(context: ViewerContext, dishId: string): Promise<DishRecord> {
  const dish = await requireDish(context, dishId);
  await requireOwnPlace(context, dish.placeId);
  return dish;
}
