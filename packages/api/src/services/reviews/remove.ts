import { places } from "@dish/api/db/schema/places";
import { reviews } from "@dish/api/db/schema/reviews";
import { orNotFound } from "@dish/api/problem";
import type { Context, ViewerContext } from "@dish/api/services/core/context";
import { lockOwnAccount } from "@dish/api/services/core/users";
import { reviewIsApproved } from "@dish/api/services/core/visibility";
import { lockCatalogue, refreshDishTotals } from "@dish/api/services/dishes/totals";
import { withdrawFromQueue } from "@dish/api/services/queue/enqueue";
import { and, eq, inArray, isNotNull, not, notExists, type SQL } from "drizzle-orm";
import { settlePhotoAccess } from "./photo-access";

export type ReviewRecord = typeof reviews.$inferSelect;

async function withdrawUnpublished(context: Context, removed: ReviewRecord[]): Promise<void> {
  if (removed.length === 0) return;
  const { db } = context;
  await withdrawFromQueue(context, "review", ...removed.map(({ id }) => id));
  const placeIds = removed.map(({ placeId }) => placeId);
  const stillReviewed = db.select().from(reviews).where(eq(reviews.placeId, places.id));
  await db
    .delete(places)
    .where(
      and(inArray(places.id, placeIds), isNotNull(places.proposedBy), notExists(stillReviewed)),
    );
}

/** Follows the deletion of reviews' rows: their photos, queue entries, proposed places and totals. */
export async function tidyUpAfter(context: Context, removed: ReviewRecord[]): Promise<void> {
  await settlePhotoAccess(context, ...removed.map(({ mediaId }) => mediaId));
  await withdrawUnpublished(
    context,
    removed.filter(({ status }) => status !== "approved"),
  );
  const dishIds = removed.flatMap(({ status, dishId }) => (status === "approved" && dishId) || []);
  if (dishIds.length === 0) return;
  await lockCatalogue(context);
  await refreshDishTotals(context, [...new Set(dishIds)]);
}

/** Removes the reviews that match, with all that hangs on them. */
export async function removeReviews(
  context: Context,
  where: SQL | undefined,
): Promise<ReviewRecord[]> {
  if (!where) throw new Error("Removing reviews needs a condition.");
  const removed = await context.db.delete(reviews).where(where).returning();
  await tidyUpAfter(context, removed);
  return removed;
}

/** The pending or rejected edit of an approved review. */
export function editOf({ authorId, dishId }: ReviewRecord): SQL | undefined {
  return and(
    eq(reviews.authorId, authorId),
    eq(reviews.dishId, dishId ?? ""),
    not(reviewIsApproved),
  );
}

export async function ownReview({ db, viewer }: ViewerContext, id: string): Promise<ReviewRecord> {
  const [review] = await db
    .select()
    .from(reviews)
    .where(and(eq(reviews.id, id), eq(reviews.authorId, viewer.id)));
  return orNotFound(review, "review");
}

export async function deleteReview(context: ViewerContext, id: string): Promise<void> {
  await lockCatalogue(context);
  await lockOwnAccount(context);
  const review = await ownReview(context, id);
  if (review.status === "approved") await removeReviews(context, editOf(review));
  await removeReviews(context, eq(reviews.id, id));
}
