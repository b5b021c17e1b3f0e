import { and, desc, eq, inArray, isNull, not, or } from "drizzle-orm";
import { reviews } from "../../../db/schema/reviews";
import type { Context } from "../../context";
import { removeReviews } from "../../reviews/remove";
import { reviewIsApproved } from "../../visibility";
import type { DishRecord } from "../identity";

/**
 * Gives `dish` the reviews of `former`, which is itself before a rename or another dish before a
 * merge. Each author keeps their newest approved review, and their newest unpublished one.
 */
export async function adoptReviews(
  context: Context,
  dish: DishRecord,
  former: DishRecord,
): Promise<void> {
  const { db } = context;
  const concerned = or(
    inArray(reviews.dishId, [dish.id, former.id]),
    and(
      isNull(reviews.dishId),
      not(reviewIsApproved),
      eq(reviews.placeId, dish.placeId),
      inArray(reviews.nameKey, [dish.nameKey, former.nameKey]),
    ),
  );
  const newest = db
    .selectDistinctOn([reviews.authorId, reviewIsApproved], { id: reviews.id })
    .from(reviews)
    .where(concerned)
    .orderBy(reviews.authorId, reviewIsApproved, desc(reviews.createdAt), desc(reviews.seq));
  await removeReviews(context, and(concerned, not(inArray(reviews.id, newest))));
  await db
    .update(reviews)
    .set({ dishId: dish.id, dishName: dish.name, nameKey: dish.nameKey, cuisine: dish.cuisine })
    .where(concerned);
}
