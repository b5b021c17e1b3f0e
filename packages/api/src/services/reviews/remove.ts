import { reviews, reviewVersions } from "@dish/api/db/schema/reviews";
import { orNotFound, Problem } from "@dish/api/problem";
import type { Context, ViewerContext } from "@dish/api/services/core/context";
import { lockOwnAccount } from "@dish/api/services/core/users";
import { reviewIsApproved } from "@dish/api/services/core/visibility";
import { lockCatalogue, refreshDishTotals } from "@dish/api/services/dishes/totals";
import { withdrawFromQueue } from "@dish/api/services/queue/enqueue";
import { and, eq, inArray, not, notExists, type SQL } from "drizzle-orm";
import { settlePhotoAccess } from "./photo-access";
import { settleReview } from "./settle";
import {
  findVisit,
  isPublic,
  type ReviewRecord,
  type VersionOfReview,
  type VisitRecord,
} from "./versions";
import { dropUnusedProposals } from "./withdraw-places";

/** Answers their photos, to settle once the reviews' own rows are right. */
async function deleteVersions(
  context: Context,
  where: SQL | undefined,
): Promise<(string | null)[]> {
  const { id, status, mediaId } = reviewVersions;
  const deleted = await context.db
    .delete(reviewVersions)
    .where(where)
    .returning({ id, status, mediaId });
  const waiting = deleted.filter((version) => version.status === "pending");
  await withdrawFromQueue(context, "review", ...waiting.map((version) => version.id));
  return deleted.map((version) => version.mediaId);
}

/** Removes the reviews that match, with their visits, photos, queue entries and proposed places. */
export async function removeReviews(
  context: Context,
  where: SQL | undefined,
): Promise<ReviewRecord[]> {
  if (!where) throw new Error("Removing reviews needs a condition.");
  const { db } = context;
  const matching = db.select({ id: reviews.id }).from(reviews).where(where);
  const photos = await deleteVersions(context, inArray(reviewVersions.reviewId, matching));
  const removed = await db.delete(reviews).where(where).returning();
  await settlePhotoAccess(
    context,
    ...new Set([...photos, ...removed.map(({ mediaId }) => mediaId)]),
  );
  await dropUnusedProposals(
    context,
    removed.flatMap(({ status, placeId }) => (status === "approved" ? [] : placeId)),
  );
  const dishIds = removed.flatMap(({ status, dishId }) => (status === "approved" && dishId) || []);
  if (dishIds.length > 0) {
    await lockCatalogue(context);
    await refreshDishTotals(context, [...new Set(dishIds)]);
  }
  return removed;
}

/** Hold `lockCatalogue` if it may be the public one. A review goes with its last version. */
export async function removeVersion(context: Context, target: VersionOfReview): Promise<void> {
  const { version, review } = target;
  const photos = await deleteVersions(context, eq(reviewVersions.id, version.id));
  if (!(await settleReview(context, review.id))) {
    await removeReviews(context, eq(reviews.id, review.id));
  } else if (isPublic(target) && review.dishId) {
    await refreshDishTotals(context, [review.dishId]);
  }
  await settlePhotoAccess(context, ...photos);
}

/** Removes all of someone's visits and corrections but their public reviews. */
export async function forgetDiary(context: Context, authorId: string): Promise<void> {
  await removeReviews(context, and(eq(reviews.authorId, authorId), not(reviewIsApproved)));
  const leads = context.db
    .select()
    .from(reviews)
    .where(
      and(eq(reviews.id, reviewVersions.reviewId), eq(reviews.leadingVersionId, reviewVersions.id)),
    );
  const photos = await deleteVersions(
    context,
    and(eq(reviewVersions.authorId, authorId), notExists(leads)),
  );
  await settlePhotoAccess(context, ...photos);
}

async function lockVisit(context: ViewerContext, id: string): Promise<VisitRecord> {
  await lockCatalogue(context);
  await lockOwnAccount(context);
  return orNotFound(await findVisit(context, id), "review");
}

async function removeVisit(context: Context, visit: VisitRecord): Promise<void> {
  if (visit.unpublished) await removeVersion(context, visit.unpublished);
  if (visit.approved) await removeVersion(context, visit.approved);
}

export async function deleteReview(context: ViewerContext, id: string): Promise<void> {
  const visit = await lockVisit(context, id);
  const { named } = visit;
  if (named.version.status !== "approved") return removeVersion(context, named);
  await removeVisit(context, visit);
  if (named.review.id === id) await removeReviews(context, eq(reviews.id, id));
}

export async function deleteVisit(context: ViewerContext, id: string): Promise<void> {
  await removeVisit(context, await lockVisit(context, id));
}

export async function withdrawCorrection(context: ViewerContext, id: string): Promise<void> {
  const { approved, unpublished } = await lockVisit(context, id);
  if (!approved || !unpublished) {
    throw new Problem("already_decided", "This visit has no correction that waits.");
  }
  await removeVersion(context, unpublished);
}
