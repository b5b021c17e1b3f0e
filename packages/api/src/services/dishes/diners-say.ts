import { dishes } from "@dish/api/db/schema/catalogue";
import { reviews } from "@dish/api/db/schema/reviews";
import { reviewIsApproved } from "@dish/api/services/core/visibility";
import type { Diet } from "@dish/domain/places/details";
import { reviewTags } from "@dish/domain/reviews/tags";
import { type SQL, sql } from "drizzle-orm";

/** Few enough that the usual price follows a rise. */
const LATEST_PRICES = 15;

/** On `dishes`. A median, so that one bill for a whole table does not move it. */
export const usualPriceOfDish: SQL = sql`(
  select percentile_disc(0.5) within group (order by price) from (
    select ${reviews.price} from ${reviews}
    where ${reviews.dishId} = ${dishes.id} and ${reviewIsApproved} and ${reviews.price} > 0
    order by ${reviews.eatenOn} desc, ${reviews.seq} desc limit ${LATEST_PRICES}
  ) latest
)`;

/**
 * An aggregate over a dish's reviews: the tags given by half of those who gave any, and by a tenth
 * of all, so that one slip does not speak for forty diners.
 */
export const agreedTags: SQL = sql`array_remove(array[${sql.join(
  reviewTags.map((tag) => {
    const saying = tag === "vegetarian" ? [tag, "vegan"] : [tag];
    return sql`case when count(*) filter (where ${reviews.tags} && ${sql.param(saying)}::text[])
      >= greatest(1, count(*) filter (where ${reviews.tags} <> '{}') / 2.0, count(*) / 10.0)
      then ${tag}::text end`;
  }),
  sql`, `,
)}], null)`;

export const dietsOfDish: SQL<Diet[]> = sql`array_remove(${dishes.tags}, 'spicy')`;
