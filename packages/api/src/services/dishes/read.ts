import { oncePerDatabase } from "@dish/api/db/prepared";
import { dishes, savedDishes } from "@dish/api/db/schema/catalogue";
import { orNotFound } from "@dish/api/problem";
import type { ViewerContext } from "@dish/api/services/core/context";
import { timeZoneAt } from "@dish/api/services/places/time-zone";
import type { DishDetail } from "@dish/domain/dishes/dish";
import { and, eq, sql } from "drizzle-orm";
import { presentCard, selectCards } from "./cards";
import { currentDishId } from "./identity";

const viewerId = sql.placeholder("viewerId");
const dishId = currentDishId(sql.placeholder("id"));

const cardById = oncePerDatabase((db) =>
  selectCards(db, viewerId).where(eq(dishes.id, dishId)).prepare("dish_card"),
);

const savedById = oncePerDatabase((db) =>
  db
    .select({ seq: savedDishes.seq })
    .from(savedDishes)
    .where(and(eq(savedDishes.dishId, dishId), eq(savedDishes.userId, viewerId)))
    .prepare("dish_saved"),
);

export async function getDish(context: ViewerContext, id: string): Promise<DishDetail> {
  const values = { id, viewerId: context.viewer.id };
  const [[found], saved] = await Promise.all([
    cardById(context.db).execute(values),
    savedById(context.db).execute(values),
  ]);
  const row = orNotFound(found, "dish");
  return {
    ...presentCard(context, row, "medium"),
    placeAddress: row.placeAddress,
    timeZone: timeZoneAt(row.card),
    spread: row.spread,
    saved: saved.length > 0,
  };
}
