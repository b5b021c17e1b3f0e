import { fixedLimit } from "@dish/api/db/prepared";
import { reviews } from "@dish/api/db/schema/reviews";
import { and, gte, lte, type SQL, type SQLWrapper, sql } from "drizzle-orm";

/**
 * A dish's newest reviews, or their ids. The planner expects a handful on any dish, and would join and
 * sort them all. Asked for a range of dishes in the index's own order, it walks the index and stops.
 */
export function latestReviewsOf(
  dishId: SQLWrapper,
  where: SQL | undefined,
  most: number,
  columns: SQLWrapper = reviews.id,
): SQL {
  return sql`(
    select ${columns} from ${reviews}
    where ${and(gte(reviews.dishId, dishId), lte(reviews.dishId, dishId), where)}
    order by ${reviews.dishId} desc, ${reviews.seq} desc ${fixedLimit(most)}
  )`;
}
