import { offsetOf, offsetPageOf, PAGE_LIMIT } from "@dish/api/db/paging";
import { dishes } from "@dish/api/db/schema/catalogue";
import type { ViewerContext } from "@dish/api/services/core/context";
import { getPlace } from "@dish/api/services/places/read";
import type { Dish } from "@dish/domain/dishes/dish";
import { likeness } from "@dish/domain/dishes/likeness";
import type { List } from "@dish/domain/http/fields";
import { nameKey } from "@dish/domain/text/name-key";
import { and, desc, eq, sql } from "drizzle-orm";
import { presentCard, selectCards, withDishes } from "./cards";
import { allNameKeys } from "./identity";
import { isListed, standing } from "./ranking";

const MOST_SUGGESTIONS = 6;

export async function listPlaceDishes(
  context: ViewerContext,
  placeId: string,
  cursor: string | undefined,
): Promise<List<Dish>> {
  const rows = await selectCards(context.db, context.viewer.id)
    .where(and(eq(dishes.placeId, placeId), isListed))
    .orderBy(desc(standing))
    .limit(PAGE_LIMIT)
    .offset(offsetOf(cursor));
  if (rows.length === 0) await getPlace(context, placeId);
  return offsetPageOf(
    rows.map((row) => presentCard(context, row)),
    cursor,
  );
}

/** Retired dishes are among them, since a review under their name would go to them. */
export async function suggestDishes(
  context: ViewerContext,
  placeId: string,
  typed = "",
): Promise<List<Dish & { exact: boolean }>> {
  const key = nameKey(typed);
  const menu = await context.db
    .select({ dishId: dishes.id, keys: sql<string[]>`${allNameKeys}` })
    .from(dishes)
    .where(and(eq(dishes.placeId, placeId), key ? sql`${dishes.reviewCount} > 0` : isListed))
    .orderBy(desc(standing));
  if (menu.length === 0) await getPlace(context, placeId);
  const closest = menu
    .map(({ dishId, keys }) => ({
      dishId,
      exact: keys.includes(key),
      score: key ? Math.max(...keys.map((listed) => likeness(key, listed))) : 1,
    }))
    .filter(({ exact, score }) => exact || score > 0)
    .sort((one, other) => Number(other.exact) - Number(one.exact) || other.score - one.score)
    .slice(0, MOST_SUGGESTIONS);
  return { items: await withDishes(context, closest, ({ exact }) => ({ exact })) };
}
