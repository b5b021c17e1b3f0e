import { dishes } from "@dish/api/db/schema/catalogue";
import { listings } from "@dish/api/db/schema/discovery";
import { reviews } from "@dish/api/db/schema/reviews";
import type { Context } from "@dish/api/services/core/context";
import { takeLock } from "@dish/api/services/core/transaction";
import { reviewIsApproved } from "@dish/api/services/core/visibility";
import { eq, inArray, sql } from "drizzle-orm";
import { agreedTags, usualPriceOfDish } from "./diners-say";
import { refreshListings } from "./indexing/listing";
import { refreshTrends } from "./indexing/trends";

/** Few enough that their cells and words fit among the parameters of one statement. */
const DISHES_AT_ONCE = 25;

/**
 * Map cells and search words are shared between dishes, so whatever changes the catalogue takes
 * turns. Take this before any row lock.
 */
export async function lockCatalogue(context: Context): Promise<void> {
  await takeLock(context, "catalogue");
}

async function recountReviews({ db }: Context, dishIds: string[]): Promise<void> {
  const votes = [1, 2, 3, 4, 5].map(
    (stars) => sql`count(*) filter (where ${reviews.rating} = ${stars})`,
  );
  // Someone who has eaten it since it was retired shows that it is served again.
  const retiredOn = sql`(${dishes.retiredAt} at time zone 'UTC')::date`;
  const servedAgain = sql`bool_or(${reviews.eatenOn} > ${retiredOn}
    and (greatest(${reviews.createdAt}, ${reviews.revisitedAt}) > ${dishes.retiredAt}
      or ${reviews.editedOn} > ${retiredOn}))`;
  await db.execute(sql`
    update ${dishes} set usual_price = ${usualPriceOfDish},
      (rating_sum, review_count, spread, tags, retired_at) = (
      select coalesce(sum(${reviews.rating}), 0), count(*), array[${sql.join(votes, sql`, `)}],
        ${agreedTags},
        case when ${servedAgain} then null else ${dishes.retiredAt} end
      from ${reviews} where ${reviews.dishId} = ${dishes.id} and ${reviewIsApproved}
    ) where ${inArray(dishes.id, dishIds)}`);
}

/**
 * Brings dishes' means, counts, ranks, map cells, search words and Trending in line with their rows.
 * Call it under `lockCatalogue`, after a dish or one of its approved reviews has changed.
 */
export async function refreshDishTotals(context: Context, dishIds: string[]): Promise<void> {
  for (let start = 0; start < dishIds.length; start += DISHES_AT_ONCE) {
    const batch = dishIds.slice(start, start + DISHES_AT_ONCE);
    await recountReviews(context, batch);
    await refreshListings(context, batch);
    await refreshTrends(context, batch);
  }
}

/** For places that have moved or changed name. */
export async function refreshPlaceListings(context: Context, placeIds: string[]): Promise<void> {
  if (placeIds.length === 0) return;
  await lockCatalogue(context);
  const affected = await context.db
    .select({ id: dishes.id })
    .from(dishes)
    .innerJoin(listings, eq(listings.dishId, dishes.id))
    .where(sql`${dishes.placeId} = any(${sql.param(placeIds)}::uuid[])`)
    .orderBy(dishes.placeId);
  await refreshDishTotals(
    context,
    affected.map(({ id }) => id),
  );
}
