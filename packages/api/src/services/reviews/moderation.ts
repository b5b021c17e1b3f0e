import { reviews, reviewVersions } from "@dish/api/db/schema/reviews";
import type { Context } from "@dish/api/services/core/context";
import { notify } from "@dish/api/services/core/notify";
import { lockUser } from "@dish/api/services/core/users";
import { reviewIsApproved } from "@dish/api/services/core/visibility";
import { lockCatalogue, refreshDishTotals } from "@dish/api/services/dishes/totals";
import type { ContentHandler, ReportHandler } from "@dish/api/services/queue/handlers";
import { and, eq } from "drizzle-orm";
import { approveVersion, rejectVersion, requireVersion } from "./approve";
import { reviewCards } from "./cards";
import { getReview } from "./own";
import { removeReviews, removeVersion } from "./remove";
import { type ReviewRecord, versionIsUnpublished, versionsWhere } from "./versions";

export const reviewContent: ContentHandler = {
  lockFirst: lockCatalogue,
  raises: ["reviews", "photos", "discoveries", "cuisines"],
  cards: (context, ids) => reviewCards(context, "version", ids),
  approve: (context, { targetId }) => approveVersion(context, targetId),
  async reject(context, { targetId }, reason) {
    const waiting = await requireVersion(context, targetId);
    await rejectVersion(context, waiting, reason);
    return { subject: waiting.review.dishName };
  },
};

/**
 * The public visit becomes a rejected one, so that its author sees why and can mend it. Answers the
 * review, unless there is nobody to tell.
 */
export async function takeDownReview(
  context: Context,
  reviewId: string,
  reason: string,
): Promise<ReviewRecord | undefined> {
  await lockCatalogue(context);
  const [shown] = await versionsWhere(
    context,
    and(
      eq(reviews.id, reviewId),
      reviewIsApproved,
      eq(reviews.leadingVersionId, reviewVersions.id),
    ),
  );
  if (!shown?.review.dishId) return undefined;
  const { review, version } = shown;
  const author = await lockUser(context, review.authorId);
  if (author.closedAt) {
    await removeReviews(context, eq(reviews.id, reviewId));
    return undefined;
  }
  const [correction] = await versionsWhere(
    context,
    and(eq(reviewVersions.visitId, version.visitId), versionIsUnpublished),
  );
  if (correction) await removeVersion(context, correction);
  await rejectVersion(context, shown, reason);
  await refreshDishTotals(context, [shown.review.dishId]);
  return review;
}

export const reviewReports: ReportHandler<"review"> = {
  requireVisible: getReview,
  cards: (context, ids) => reviewCards(context, "review", ids),
  async act(context, targetId, _action, reason) {
    const review = await takeDownReview(context, targetId, reason);
    if (!review) return;
    await notify(context, {
      userId: review.authorId,
      event: {
        type: "moderation.result",
        kind: "review",
        targetId,
        status: "rejected",
        reason,
        subject: review.dishName,
      },
    });
  },
};
