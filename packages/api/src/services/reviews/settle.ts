import { onlyRow } from "@dish/api/db/rows";
import { reviews, reviewVersions } from "@dish/api/db/schema/reviews";
import type { Context } from "@dish/api/services/core/context";
import { refileBoosts } from "@dish/api/services/core/ledger";
import { passOnReports } from "@dish/api/services/queue/reports";
import { desc, eq, sql } from "drizzle-orm";
import { opinionOf } from "./opinion";
import { passOnReply } from "./pass-on-reply";
import { settlePhotoAccess } from "./photo-access";
import { type ReviewRecord, type VersionRecord, versionIsApproved } from "./versions";

/** A review keeps its first date, so that neither a correction nor a visit can push a dish up Trending. */
function datesAfter(review: ReviewRecord, leading: VersionRecord) {
  if (review.status !== "approved") return { createdAt: leading.createdAt, revisitedAt: null };
  const isFresh = leading.createdAt > (review.revisitedAt ?? review.createdAt);
  // Lists go by `seq`, and a further visit is news.
  return { revisitedAt: leading.createdAt, ...(isFresh && { seq: sql`default` }) };
}

/**
 * Copies a review's leading version to its row, and answers false if it has none left. If the review
 * is or was published, hold `lockCatalogue` and refresh its dish's totals.
 */
export async function settleReview(context: Context, id: string): Promise<boolean> {
  const { db } = context;
  const [found] = await db
    .select({ review: reviews, leading: reviewVersions })
    .from(reviewVersions)
    .innerJoin(reviews, eq(reviews.id, reviewVersions.reviewId))
    .where(eq(reviews.id, id))
    .orderBy(
      desc(versionIsApproved),
      desc(eq(reviewVersions.status, "pending")),
      desc(reviewVersions.eatenOn),
      desc(reviewVersions.seq),
    )
    .limit(1);
  if (!found) return false;
  const { review, leading } = found;
  const { status, rejectionReason, mediaId, editedOn } = leading;
  if (status === "approved" && review.status === status && review.leadingVersionId === leading.id) {
    return true;
  }
  await db
    .update(reviews)
    .set({
      ...opinionOf(leading),
      ...datesAfter(review, leading),
      ...(status !== "approved" && { boostedUntil: null, neighbourhood: null }),
      leadingVersionId: leading.id,
      status,
      rejectionReason,
      mediaId,
      editedOn,
    })
    .where(eq(reviews.id, id));
  await settlePhotoAccess(context, review.mediaId, mediaId);
  return true;
}

/**
 * Makes one of two reviews that turn out to be of one dish by one person. The visits, open
 * reports, the owner's reply and a boost, which was paid for, pass to the kept one.
 * Hold `lockCatalogue`, and refresh both dishes' totals.
 */
export async function foldReview(
  context: Context,
  { id }: Pick<ReviewRecord, "id">,
  keptId: string,
): Promise<void> {
  const { db } = context;
  // A visit that is being added to it now waits, and then finds the kept one.
  const dropped = onlyRow(await db.select().from(reviews).where(eq(reviews.id, id)).for("update"));
  await db.update(reviewVersions).set({ reviewId: keptId }).where(eq(reviewVersions.reviewId, id));
  await passOnReply(context, dropped, keptId);
  await db.delete(reviews).where(eq(reviews.id, id));
  await passOnReports(context, "review", id, keptId);
  await settleReview(context, keptId);
  await settlePhotoAccess(context, dropped.mediaId);
  if (!dropped.boostedUntil) return;
  const until = dropped.boostedUntil.toISOString();
  await db
    .update(reviews)
    .set({ boostedUntil: sql`greatest(${reviews.boostedUntil}, ${until})` })
    .where(eq(reviews.id, keptId));
  await refileBoosts(context, dropped, keptId);
}
