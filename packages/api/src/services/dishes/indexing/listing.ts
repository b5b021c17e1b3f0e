import { FINEST_LEVEL } from "@dish/domain/dishes/clusters";
import { cellAt, cellKey } from "@dish/domain/geo/mercator";
import { and, eq, type SQL, sql } from "drizzle-orm";
import type { Db } from "../../../db/database";
import { dishes } from "../../../db/schema/catalogue";
import { listings } from "../../../db/schema/discovery";
import { places } from "../../../db/schema/places";
import type { Context } from "../../context";
import { allNameKeys } from "../identity";
import { isListed, standing } from "../ranking";
import { listingWords } from "../search/lexemes";
import { refreshCells } from "./cells";
import { updateVocabulary } from "./vocabulary";

const written = {
  lat: listings.lat,
  lng: listings.lng,
  cuisine: listings.cuisine,
  words: sql<string[]>`tsvector_to_array(ts_filter(${listings.words}, '{a,b,d}'))`,
  foodWords: sql<string[]>`tsvector_to_array(ts_filter(${listings.words}, '{a,b}'))`,
};

/** What the listings of these dishes are made from. */
export function selectListable(db: Db, which: SQL) {
  return db
    .select({
      seq: dishes.seq,
      listing: {
        dishId: dishes.id,
        placeId: dishes.placeId,
        cuisine: dishes.cuisine,
        lat: places.lat,
        lng: places.lng,
        standing,
      },
      names: allNameKeys,
      placeName: places.name,
    })
    .from(dishes)
    .innerJoin(places, eq(places.id, dishes.placeId))
    .where(and(which, isListed));
}

async function addListing({ db }: Context, dishId: string) {
  const [dish] = await selectListable(db, eq(dishes.id, dishId));
  if (!dish) return [];
  const words = listingWords(dish.listing, dish.names, dish.placeName);
  return db
    .insert(listings)
    .values({ ...dish.listing, words })
    .returning(written);
}

/** Puts a dish on the map and in the search as it now is, or takes it off. */
export async function refreshListing(context: Context, dishId: string): Promise<void> {
  const [before] = await context.db
    .delete(listings)
    .where(eq(listings.dishId, dishId))
    .returning(written);
  const [after] = await addListing(context, dishId);
  await updateVocabulary(context, before, after);

  const touched = [before, after].flatMap((listing) =>
    listing ? { leaf: cellAt(listing, FINEST_LEVEL), cuisine: listing.cuisine } : [],
  );
  const distinct = new Map(touched.map((each) => [cellKey(each.leaf) + each.cuisine, each]));
  for (const { leaf, cuisine } of distinct.values()) await refreshCells(context, leaf, cuisine);
}
