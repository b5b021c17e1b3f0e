import { prepared } from "@dish/api/db/prepared";
import { dishes, savedDishes } from "@dish/api/db/schema/catalogue";
import { places } from "@dish/api/db/schema/places";
import { orNotFound } from "@dish/api/problem";
import type { ViewerContext } from "@dish/api/services/core/context";
import { placeKnownTo } from "@dish/api/services/core/visibility";
import { openingAt } from "@dish/api/services/places/opening";
import { timeZoneAt } from "@dish/api/services/places/time-zone";
import type { DishDetail } from "@dish/domain/dishes/dish";
import { photoAtSize } from "@dish/domain/media/photos";
import { and, eq, sql } from "drizzle-orm";
import { withDishes } from "./cards";
import { currentDishId } from "./identity";

const viewerId = sql.placeholder("viewerId");

const detailsById = prepared("dish_details", (db) =>
  db
    .select({
      dishId: dishes.id,
      spread: dishes.spread,
      savedBy: savedDishes.userId,
      openingHours: places.openingHours,
      closedAt: places.closedAt,
    })
    .from(dishes)
    .innerJoin(places, eq(places.id, dishes.placeId))
    .leftJoin(savedDishes, and(eq(savedDishes.dishId, dishes.id), eq(savedDishes.userId, viewerId)))
    .where(and(eq(dishes.id, currentDishId(sql.placeholder("id"))), placeKnownTo(viewerId))),
);

export async function getDish(context: ViewerContext, id: string): Promise<DishDetail> {
  const rows = await detailsById(context.db, { id, viewerId: context.viewer.id });
  const [found] = await withDishes(context, rows, (details, { card, placeAddress }) => ({
    placeAddress,
    timeZone: timeZoneAt(card),
    opening: details.closedAt ? null : openingAt({ ...card, ...details }, context.now),
    spread: details.spread,
    saved: details.savedBy !== null,
  }));
  const dish = orNotFound(found, "dish");
  return { ...dish, photoUrl: dish.photoUrl && photoAtSize(dish.photoUrl, "medium") };
}
