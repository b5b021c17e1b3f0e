import { dishes } from "@dish/api/db/schema/catalogue";
import { places } from "@dish/api/db/schema/places";
import { reviews } from "@dish/api/db/schema/reviews";
import type { Context } from "@dish/api/services/core/context";
import type { UserRow } from "@dish/api/services/core/users";
import { and, eq, isNull } from "drizzle-orm";
import { countReview } from "./challenges/settle";
import { followCorrection } from "./challenges/steps";
import { enrolDiscoverer } from "./discoverers";
import { neighbourhoodOfReview, publishedBy } from "./review-facts";

/**
 * Call it on approving a review, under its author's lock and before granting achievements. Only a
 * first approval finds no neighbourhood, so an edit or a further visit counts toward nothing.
 */
export async function creditReview(
  context: Context,
  author: UserRow,
  dishId: string,
): Promise<void> {
  await followCorrection(context, author.id, dishId);
  const [review] = await context.db
    .update(reviews)
    .set({ neighbourhood: neighbourhoodOfReview, cuisine: dishes.cuisine })
    .from(dishes)
    .innerJoin(places, eq(places.id, dishes.placeId))
    .where(
      and(
        publishedBy(author.id),
        eq(reviews.dishId, dishId),
        eq(dishes.id, dishId),
        isNull(reviews.neighbourhood),
      ),
    )
    .returning({
      id: reviews.id,
      writtenAt: reviews.createdAt,
      listedBy: dishes.createdBy,
      reviewCount: dishes.reviewCount,
      lat: places.lat,
      lng: places.lng,
    });
  if (!review || author.closedAt) return;
  const returnsToMap = review.reviewCount === 1 && review.listedBy !== author.id;
  if (returnsToMap)
    await context.db.update(dishes).set({ createdBy: author.id }).where(eq(dishes.id, dishId));
  if (review.reviewCount === 1) await enrolDiscoverer(context, author.id);
  await countReview(context, author, review);
}
