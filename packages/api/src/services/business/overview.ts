import { dishes } from "@dish/api/db/schema/catalogue";
import { places } from "@dish/api/db/schema/places";
import type { ViewerContext } from "@dish/api/services/core/context";
import type { Business } from "@dish/domain/business/endpoints";
import { and, count, eq } from "drizzle-orm";
import { planOf } from "./subscription";

export async function getBusiness(context: ViewerContext): Promise<Business> {
  const { db, viewer } = context;
  const owned = await db
    .select({
      id: places.id,
      name: places.name,
      address: places.address,
      highlightCount: count(dishes.id),
    })
    .from(places)
    .leftJoin(dishes, and(eq(dishes.placeId, places.id), eq(dishes.highlighted, true)))
    .where(eq(places.ownerId, viewer.id))
    .groupBy(places.id)
    .orderBy(places.nameKey, places.id);
  return { places: owned, ...(await planOf(context, viewer.id)) };
}
