import type { Dish } from "@dish/domain/dishes/dish";
import { tellingWordsOf } from "@dish/domain/dishes/search-words";
import { boxAround } from "@dish/domain/geo/box";
import { and, desc, eq, gte, ne, sql } from "drizzle-orm";
import { oncePerDatabase } from "../../db/prepared";
import { dishes } from "../../db/schema/catalogue";
import { listings } from "../../db/schema/discovery";
import type { ViewerContext } from "../context";
import { presentCard, selectCards, withDishes } from "./cards";
import { isListed, meanRating, standing } from "./ranking";
import { readDish } from "./read";
import { searchByWords } from "./search/by-words";
import { exactTerms } from "./search/terms";

const MOST_RELATED = 6;
const GOOD_FROM = 3.5;
const NEARBY_METRES = 3000;

const given = sql.placeholder;
const otherDishHere = and(eq(dishes.placeId, given("placeId")), ne(dishes.id, given("id")));

const goodCards = oncePerDatabase((db) =>
  selectCards(db, given("viewerId"))
    .where(and(otherDishHere, isListed, gte(meanRating, GOOD_FROM)))
    .orderBy(desc(standing))
    .limit(MOST_RELATED)
    .prepare("good_cards"),
);

async function goodHere(context: ViewerContext, { id, placeId }: Dish): Promise<Dish[]> {
  const rows = await goodCards(context.db).execute({ id, placeId, viewerId: context.viewer.id });
  return rows.map((row) => presentCard(context, row));
}

/** The same dish is one whose name holds every telling word of this one's. */
async function sameNearby(context: ViewerContext, dish: Dish): Promise<Dish[]> {
  const typed = await exactTerms(context.db, tellingWordsOf(dish.name), "A");
  if (typed.length === 0) return [];
  const matches = await searchByWords(context.db, {
    typed,
    box: boxAround(dish, NEARBY_METRES),
    also: ne(listings.placeId, dish.placeId),
    limit: MOST_RELATED,
  });
  return withDishes(context, matches);
}

export async function relatedDishes(
  context: ViewerContext,
  id: string,
): Promise<{ here: Dish[]; elsewhere: Dish[] }> {
  const dish = await readDish(context, id);
  const [here, elsewhere] = await Promise.all([goodHere(context, dish), sameNearby(context, dish)]);
  return { here, elsewhere };
}
