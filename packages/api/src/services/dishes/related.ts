import type { Dish } from "@dish/domain/dishes/dish";
import { tellingWordsOf } from "@dish/domain/dishes/search-words";
import { boxAround } from "@dish/domain/geo/box";
import { and, desc, eq, gte, ne } from "drizzle-orm";
import { dishes } from "../../db/schema/catalogue";
import type { ViewerContext } from "../context";
import { presentCard, selectCards, withDishes } from "./cards";
import { isListed, meanRating, standing } from "./ranking";
import { readDish } from "./read";
import { findBest } from "./search/find";
import { exactTerms } from "./search/terms";

const MOST_RELATED = 6;
const GOOD_FROM = 3.5;
const NEARBY_METRES = 3000;

async function goodHere(context: ViewerContext, dish: Dish): Promise<Dish[]> {
  const others = and(eq(dishes.placeId, dish.placeId), ne(dishes.id, dish.id));
  const rows = await selectCards(context.db, context.viewer.id)
    .where(and(others, isListed, gte(meanRating, GOOD_FROM)))
    .orderBy(desc(standing))
    .limit(MOST_RELATED);
  return rows.map((row) => presentCard(context, row));
}

/** The same dish is one whose name holds every telling word of this one's. */
async function sameNearby(context: ViewerContext, dish: Dish): Promise<Dish[]> {
  const terms = await exactTerms(context.db, tellingWordsOf(dish.name));
  if (terms.length === 0) return [];
  const nearby = boxAround(dish, NEARBY_METRES);
  const matches = await findBest(context.db, { terms }, nearby, 2 * MOST_RELATED);
  const elsewhere = matches.filter(({ placeId, byName }) => byName && placeId !== dish.placeId);
  return withDishes(context, elsewhere.slice(0, MOST_RELATED));
}

export async function relatedDishes(
  context: ViewerContext,
  id: string,
): Promise<{ here: Dish[]; elsewhere: Dish[] }> {
  const dish = await readDish(context, id);
  const [here, elsewhere] = await Promise.all([goodHere(context, dish), sameNearby(context, dish)]);
  return { here, elsewhere };
}
