import { isDeepStrictEqual } from "node:util";
import type { Db } from "@dish/api/db/database";
import { dishes } from "@dish/api/db/schema/catalogue";
import { listings } from "@dish/api/db/schema/discovery";
import { places } from "@dish/api/db/schema/places";
import type { Context } from "@dish/api/services/core/context";
import { dietsOfDish } from "@dish/api/services/dishes/diners-say";
import { allNameKeys } from "@dish/api/services/dishes/identity";
import { isListed, standing } from "@dish/api/services/dishes/ranking";
import { listingTokens } from "@dish/api/services/dishes/search/listing-tokens";
import { placedSpotFields } from "@dish/api/services/dishes/spots";
import { and, eq, inArray, type SQL } from "drizzle-orm";
import { refreshCells } from "./cells";
import { tokenFields, updateSearch } from "./vocabulary";

const written = {
  ...placedSpotFields,
  cuisine: listings.cuisine,
  ...tokenFields,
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
        nameKey: dishes.nameKey,
        lat: places.lat,
        lng: places.lng,
        standing,
        diets: dietsOfDish,
        usualPrice: dishes.usualPrice,
      },
      names: allNameKeys,
      placeName: places.name,
    })
    .from(dishes)
    .innerJoin(places, eq(places.id, dishes.placeId))
    .where(and(which, isListed));
}

async function addListings({ db }: Context, dishIds: string[]) {
  const listable = await selectListable(db, inArray(dishes.id, dishIds));
  const rows = listable.map(({ listing, names, placeName }) => ({
    ...listing,
    tokens: listingTokens(listing.cuisine, names, placeName),
  }));
  return rows.length > 0 ? db.insert(listings).values(rows).returning(written) : [];
}

/** Puts dishes on the map and in the search as they now are, or takes them off. */
export async function refreshListings(context: Context, dishIds: string[]): Promise<void> {
  const before = await context.db
    .delete(listings)
    .where(inArray(listings.dishId, dishIds))
    .returning(written);
  const after = await addListings(context, dishIds);
  await updateSearch(context.db, dishIds, { before, after });

  const spots = [...before, ...after].map(({ tokens, foodTokens, ...spot }) => spot);
  const changed = spots.filter(
    (spot) => !spots.some((other) => other !== spot && isDeepStrictEqual(other, spot)),
  );
  await refreshCells(context, changed);
}
