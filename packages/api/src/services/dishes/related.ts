import { withinBox } from "@dish/api/db/geo";
import { highestFirst, listings, ofName } from "@dish/api/db/schema/discovery";
import type { ViewerContext } from "@dish/api/services/core/context";
import type { Dish } from "@dish/domain/dishes/dish";
import { boxAround } from "@dish/domain/geo/box";
import { tellingAmong, tokensOf } from "@dish/domain/search/tokens";
import { nameKey } from "@dish/domain/text/name-key";
import { and, ne, sql } from "drizzle-orm";
import { bestAtPlace } from "./at-place";
import { withDishes } from "./cards";
import { getDish } from "./read";
import { scanListings } from "./search/scans";
import { exactTerms } from "./search/terms";
import { walkPostings } from "./search/walk";

const MOST_RELATED = 6;
const GOOD_FROM = 3.5;
const NEARBY_METRES = 3000;

/** The prior is as good as `GOOD_FROM`, so the good dishes of a place are its first. */
async function goodHere(context: ViewerContext, { id, placeId }: Dish): Promise<Dish[]> {
  const best = await bestAtPlace(context.db, placeId, MOST_RELATED + 1);
  const others = best.filter(({ dishId }) => dishId !== id).slice(0, MOST_RELATED);
  return (await withDishes(context, others)).filter(({ avgRating }) => avgRating >= GOOD_FROM);
}

/** The best of the very same name, which an index yields at once, then those that hold its tokens. */
async function sameNearby(context: ViewerContext, dish: Dish): Promise<Dish[]> {
  const { db } = context;
  const [key, box] = [nameKey(dish.name), boxAround(dish, NEARBY_METRES)];
  const elsewhere = ne(listings.placeId, dish.placeId);
  const namesakes = await scanListings(db, {
    where: sql`${ofName(key)} and ${withinBox(listings, box)} and ${elsewhere}`,
    order: highestFirst(listings.standing),
    limit: MOST_RELATED,
  });
  const limit = MOST_RELATED - namesakes.length;
  const terms = limit > 0 ? await exactTerms(db, tellingAmong(tokensOf(dish.name)), "name") : [];
  const also = and(elsewhere, ne(listings.nameKey, key));
  const variants = await walkPostings(db, { terms, around: { box }, also, limit });
  return withDishes(context, [...namesakes, ...variants]);
}

export async function getRelatedDishes(
  context: ViewerContext,
  id: string,
): Promise<{ here: Dish[]; elsewhere: Dish[] }> {
  const dish = await getDish(context, id);
  const [here, elsewhere] = await Promise.all([goodHere(context, dish), sameNearby(context, dish)]);
  return { here, elsewhere };
}
