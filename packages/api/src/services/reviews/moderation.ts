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
import { isPublic, type VersionOfReview, versionIsUnpublished, versionsWhere } from "./versions";
import { withdrawPlaces } from "./withdraw-places";

export const reviewContent: ContentHandler = {
  lockFirst: lockCatalogue,
  raises: ["reviews", "photos", "discoveries", "cuisines", "neighbourhoods"],
  cards: (context, ids) => reviewCards(context, "version", ids),
  approve: (context, { targetId }) => approveVersion(context, targetId),
  async reject(context, { targetId }, reason) {
    const waiting = await requireVersion(context, targetId);
    await rejectVersion(context, waiting, reason);
    return { subject: waiting.review.dishName };
  },
};

/**
 * An approved visit becomes a rejected one, so that its author sees why and can mend it. Hold
 * `lockCatalogue`.
 */
export async function takeDownVisit(
  context: Context,
  visit: VersionOfReview,
  reason: string,
): Promise<void> {
  const { review, version } = visit;
  const author = await lockUser(context, review.authorId);
  if (author.closedAt) {
    await removeReviews(context, eq(reviews.id, review.id));
    return withdrawPlaces(context, author.id, [review.placeId]);
  }
  const [correction] = await versionsWhere(
    context,
    and(eq(reviewVersions.visitId, version.visitId), versionIsUnpublished),
  );
  if (correction) await removeVersion(context, correction);
  await rejectVersion(context, visit, reason);
  if (review.dishId) await refreshDishTotals(context, [review.dishId]);
  await withdrawPlaces(context, author.id, [review.placeId]);
  await notify(context, {
    userId: review.authorId,
    event: {
      type: "moderation.result",
      kind: "review",
      targetId: isPublic(visit) ? review.id : version.visitId,
      status: "rejected",
      reason,
      subject: review.dishName,
    },
  });
}

export const reviewReports: ReportHandler<"review"> = {
  requireVisible: getReview,
  cards: (context, ids) => reviewCards(context, "review", ids),
  async act(context, targetId, _action, reason) {
    await lockCatalogue(context);
    const [shown] = await versionsWhere(
      context,
      and(
        eq(reviews.id, targetId),
        reviewIsApproved,
        eq(reviews.leadingVersionId, reviewVersions.id),
      ),
    );
    if (shown) await takeDownVisit(context, shown, reason);
  },
};
