import type { Db } from "@dish/api/db/database";
import { reviews } from "@dish/api/db/schema/reviews";
import { and, desc, gte, lte, type SQL, type SQLWrapper } from "drizzle-orm";

/**
 * The ids of a dish's newest reviews. The planner expects a handful on any dish, and would join and
 * sort them all. Asked for a range of dishes in the index's own order, it walks the index and stops.
 */
export function latestReviewsOf(db: Db, dishId: SQLWrapper, where: SQL | undefined, most: number) {
  return db
    .select({ id: reviews.id })
    .from(reviews)
    .where(and(gte(reviews.dishId, dishId), lte(reviews.dishId, dishId), where))
    .orderBy(desc(reviews.dishId), desc(reviews.seq))
    .limit(most);
}
