import { reviews } from "@dish/api/db/schema/reviews";
import type { Context } from "@dish/api/services/core/context";
import { reviewIsApproved } from "@dish/api/services/core/visibility";
import type { DishRecord } from "@dish/api/services/dishes/identity";
import { foldReview } from "@dish/api/services/reviews/settle";
import { and, desc, eq, inArray, isNull, not, or } from "drizzle-orm";

/**
 * Gives `dish` the reviews of `former`, which is itself before a rename or another dish before a
 * merge. Someone who has reviewed both keeps one review, which holds the visits of both.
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
  const bestFirst = await db
    .select({ id: reviews.id, authorId: reviews.authorId })
    .from(reviews)
    .where(concerned)
    .orderBy(desc(reviewIsApproved), desc(reviews.seq));
  const keptByAuthor = new Map<string, string>();
  for (const review of bestFirst) {
    const keptId = keptByAuthor.get(review.authorId);
    if (keptId) await foldReview(context, review, keptId);
    else keptByAuthor.set(review.authorId, review.id);
  }
  const { id: dishId, placeId, name: dishName, nameKey, cuisine } = dish;
  await db.update(reviews).set({ dishId, placeId, dishName, nameKey, cuisine }).where(concerned);
}
