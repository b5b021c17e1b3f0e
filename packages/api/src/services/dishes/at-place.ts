import type { Db } from "@dish/api/db/database";
import { offsetOf, offsetPageOf, PAGE_LIMIT } from "@dish/api/db/paging";
import { prepared } from "@dish/api/db/prepared";
import { dishes } from "@dish/api/db/schema/catalogue";
import { listings } from "@dish/api/db/schema/discovery";
import type { ViewerContext } from "@dish/api/services/core/context";
import { getPlace } from "@dish/api/services/places/read";
import type { Dish } from "@dish/domain/dishes/dish";
import type { List } from "@dish/domain/http/fields";
import { likeness } from "@dish/domain/search/likeness";
import { nameKey } from "@dish/domain/text/name-key";
import { and, desc, eq, sql } from "drizzle-orm";
import { withDishes } from "./cards";
import { allNameKeys } from "./identity";
import { standing } from "./ranking";

const MOST_SUGGESTIONS = 6;

const rankedAtPlace = prepared("ranked_at_place", (db) =>
  db
    .select({ dishId: sql<string>`dish_id`, standing: sql<number>`standing` })
    // A limit that PostgreSQL cannot read makes it take the index in order, however long the menu.
    .from(sql`(
      select dish_id, standing from ${listings} where place_id = ${sql.placeholder("placeId")}
      order by standing desc
      limit (select ${sql.placeholder("limit")}::int) offset ${sql.placeholder("offset")}
    ) ranked`),
);

export function bestAtPlace(
  db: Db,
  placeId: string,
  limit: number,
  offset = 0,
): Promise<{ dishId: string; standing: number }[]> {
  return rankedAtPlace(db, { placeId, limit, offset });
}

export async function listPlaceDishes(
  context: ViewerContext,
  placeId: string,
  cursor: string | undefined,
): Promise<List<Dish>> {
  const rows = await bestAtPlace(context.db, placeId, PAGE_LIMIT, offsetOf(cursor));
  if (rows.length === 0) {
    const place = await getPlace(context, placeId);
    if (place.id !== placeId) return listPlaceDishes(context, place.id, cursor);
  }
  const { items, nextCursor } = offsetPageOf(rows, cursor);
  return { items: await withDishes(context, items), nextCursor };
}

/** Retired dishes are among them, since a review under their name would go to them. */
export async function suggestDishes(
  context: ViewerContext,
  placeId: string,
  typed = "",
): Promise<List<Dish & { exact: boolean }>> {
  const key = nameKey(typed);
  if (!key) {
    const { items } = await listPlaceDishes(context, placeId, undefined);
    return { items: items.slice(0, MOST_SUGGESTIONS).map((dish) => ({ ...dish, exact: false })) };
  }
  const menu = await context.db
    .select({ dishId: dishes.id, keys: sql<string[]>`${allNameKeys}` })
    .from(dishes)
    .where(and(eq(dishes.placeId, placeId), sql`${dishes.reviewCount} > 0`))
    .orderBy(desc(standing));
  if (menu.length === 0) await getPlace(context, placeId);
  const closest = menu
    .map(({ dishId, keys }) => ({
      dishId,
      exact: keys.includes(key),
      score: Math.max(...keys.map((listed) => likeness(key, listed))),
    }))
    .filter(({ exact, score }) => exact || score > 0)
    .sort((one, other) => Number(other.exact) - Number(one.exact) || other.score - one.score)
    .slice(0, MOST_SUGGESTIONS);
  return { items: await withDishes(context, closest, ({ exact }) => ({ exact })) };
}
