import { onlyRow } from "@dish/api/db/rows";
import { reports } from "@dish/api/db/schema/moderation";
import { places } from "@dish/api/db/schema/places";
import { reviews } from "@dish/api/db/schema/reviews";
import { Problem } from "@dish/api/problem";
import type { Context } from "@dish/api/services/core/context";
import { refileBoosts } from "@dish/api/services/core/ledger";
import { reviewIsApproved } from "@dish/api/services/core/visibility";
import { findOrCreateDish } from "@dish/api/services/dishes/identity";
import { refreshDishTotals } from "@dish/api/services/dishes/totals";
import type { ResultSubject } from "@dish/api/services/queue/handlers";
import { utcDay } from "@dish/domain/time/days";
import { and, eq, isNotNull, isNull } from "drizzle-orm";
import { opinionOf } from "./opinion";
import { settlePhotoAccess } from "./photo-access";
import type { ReviewRecord } from "./remove";

/** The review keeps its first date, so editing it cannot push a dish up Trending. */
async function copyOver(context: Context, live: ReviewRecord, edit: ReviewRecord): Promise<void> {
  const { db } = context;
  const { id, mediaId } = edit;
  await db.delete(reviews).where(eq(reviews.id, id));
  await db
    .update(reviews)
    .set({ ...opinionOf(edit), id, mediaId, editedOn: utcDay(edit.createdAt) })
    .where(eq(reviews.id, live.id));
  await db
    .update(reports)
    .set({ targetId: id })
    .where(
      and(
        eq(reports.targetType, "review"),
        eq(reports.targetId, live.id),
        eq(reports.state, "open"),
      ),
    );
  await refileBoosts(context, live, id);
  await settlePhotoAccess(context, live.mediaId);
}

/** Finds or lists the dish that a review names, and gives it every review that waits under that name. */
async function listDishOf(context: Context, review: ReviewRecord): Promise<string> {
  const { authorId: createdBy, placeId, dishName: name, nameKey, cuisine } = review;
  const dishId = await findOrCreateDish(context, { placeId, name, cuisine, createdBy });
  await context.db
    .update(reviews)
    .set({ dishId })
    .where(and(eq(reviews.placeId, placeId), eq(reviews.nameKey, nameKey), isNull(reviews.dishId)));
  return dishId;
}

/** Call it under `lockCatalogue`. */
export async function approveReview(context: Context, id: string): Promise<ResultSubject> {
  const { db } = context;
  const [review] = await db.select().from(reviews).where(eq(reviews.id, id));
  if (!review) throw new Problem("superseded", "This version was replaced or withdrawn.");
  const { authorId, placeId, dishName } = review;
  await db
    .update(places)
    .set({ proposedBy: null })
    .where(and(eq(places.id, placeId), isNotNull(places.proposedBy)));
  const dishId = review.dishId ?? (await listDishOf(context, review));

  const [live] = await db
    .select()
    .from(reviews)
    .where(and(eq(reviews.authorId, authorId), eq(reviews.dishId, dishId), reviewIsApproved));
  if (live) await copyOver(context, live, review);
  else await db.update(reviews).set({ status: "approved" }).where(eq(reviews.id, id));

  await settlePhotoAccess(context, review.mediaId);
  await refreshDishTotals(context, [dishId]);
  return { subject: dishName, dishId };
}

export async function rejectReview(
  context: Context,
  id: string,
  reason: string,
): Promise<ReviewRecord> {
  const review = onlyRow(
    await context.db
      .update(reviews)
      .set({ status: "rejected", rejectionReason: reason, boostedUntil: null, ownerReply: null })
      .where(eq(reviews.id, id))
      .returning(),
  );
  await settlePhotoAccess(context, review.mediaId);
  return review;
}
