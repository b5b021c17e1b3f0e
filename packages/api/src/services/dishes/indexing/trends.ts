import { dishes } from "@dish/api/db/schema/catalogue";
import { listings, trends } from "@dish/api/db/schema/discovery";
import { reviews } from "@dish/api/db/schema/reviews";
import type { Context } from "@dish/api/services/core/context";
import { reviewIsApproved } from "@dish/api/services/core/visibility";
import { meanRating } from "@dish/api/services/dishes/ranking";
import { inArray, type SQL, type SQLWrapper, sql } from "drizzle-orm";

export const TRENDING_WINDOW: SQL = sql`interval '168 hours'`;

/** The rows of `trends`, in the order of its columns, as they are at `now` for these dishes. */
export function trendsAt(now: Date | SQLWrapper, whichDishes: SQL): SQL {
  return sql`
    select ${listings.dishId}, ${listings.lat}, ${listings.lng}, recent.stars, recent.review_count,
      recent.stars * 1e9::float8 + round(${meanRating} * 1e8) as weight,
      recent.newest_at, recent.oldest_at + ${TRENDING_WINDOW} as stale_at
    from ${listings}
    join ${dishes} on ${dishes.id} = ${listings.dishId}
    cross join lateral (
      select sum(${reviews.rating})::int as stars, count(*)::int as review_count,
        max(${reviews.createdAt}) as newest_at, min(${reviews.createdAt}) as oldest_at
      from ${reviews}
      where ${reviews.dishId} = ${listings.dishId} and ${reviewIsApproved}
        and ${reviews.createdAt} > ${now}::timestamptz - ${TRENDING_WINDOW}
    ) recent
    where ${whichDishes} and recent.review_count > 0`;
}

export async function refreshTrends({ db, now }: Context, dishIds: string[]): Promise<void> {
  await db.delete(trends).where(inArray(trends.dishId, dishIds));
  await db.insert(trends).select(trendsAt(now, inArray(listings.dishId, dishIds)));
}
