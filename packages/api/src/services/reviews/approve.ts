import { onlyRow } from "@dish/api/db/rows";
import { replies } from "@dish/api/db/schema/business";
import { places } from "@dish/api/db/schema/places";
import { reviews, reviewVersions } from "@dish/api/db/schema/reviews";
import { Problem } from "@dish/api/problem";
import type { Context } from "@dish/api/services/core/context";
import { findOrCreateDish } from "@dish/api/services/dishes/identity";
import { refreshDishTotals } from "@dish/api/services/dishes/totals";
import { dayAt } from "@dish/api/services/places/local-day";
import type { ResultSubject } from "@dish/api/services/queue/handlers";
import { and, eq, isNotNull, isNull } from "drizzle-orm";
import { settlePhotoAccess } from "./photo-access";
import { foldReview, settleReview } from "./settle";
import {
  type ReviewRecord,
  type VersionOfReview,
  versionIsApproved,
  versionsWhere,
} from "./versions";

export async function requireVersion(context: Context, id: string): Promise<VersionOfReview> {
  const [found] = await versionsWhere(context, eq(reviewVersions.id, id));
  if (!found) throw new Problem("superseded", "This version was replaced or withdrawn.");
  return found;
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

/** A correction takes over its visit's date and its place in the diary. */
async function replaceVersion(
  { db }: Context,
  { version: former }: VersionOfReview,
  { version, review }: VersionOfReview,
): Promise<void> {
  const { lat, lng } = places;
  const place = onlyRow(
    await db.select({ lat, lng }).from(places).where(eq(places.id, review.placeId)),
  );
  await db.delete(reviewVersions).where(eq(reviewVersions.id, former.id));
  await db
    .update(reviewVersions)
    .set({
      seq: former.seq,
      createdAt: former.createdAt,
      editedOn: dayAt(place, version.createdAt),
    })
    .where(eq(reviewVersions.id, version.id));
}

/** After a correction that names another dish. Where it can, the whole review moves, with its id. */
async function moveVisit(context: Context, from: ReviewRecord, to: ReviewRecord): Promise<void> {
  const hasOtherVisits = await settleReview(context, from.id);
  if (!hasOtherVisits && to.status !== "approved" && to.placeId === from.placeId) {
    const { dishId, dishName, nameKey, cuisine } = to;
    await context.db
      .update(reviews)
      .set({ dishId, dishName, nameKey, cuisine })
      .where(eq(reviews.id, from.id));
    await foldReview(context, to, from.id);
  } else if (hasOtherVisits) await settleReview(context, to.id);
  else {
    // A reply is signed by its place.
    if (to.placeId !== from.placeId)
      await context.db.delete(replies).where(eq(replies.reviewId, from.id));
    await foldReview(context, from, to.id);
  }
  if (from.dishId) await refreshDishTotals(context, [from.dishId]);
}

/** Call it under `lockCatalogue`. */
export async function approveVersion(context: Context, id: string): Promise<ResultSubject> {
  const { db } = context;
  const waiting = await requireVersion(context, id);
  const { version, review } = waiting;
  await db
    .update(places)
    .set({ proposedBy: null })
    .where(and(eq(places.id, review.placeId), isNotNull(places.proposedBy)));
  const dishId = review.dishId ?? (await listDishOf(context, review));

  const [former] = await versionsWhere(
    context,
    and(eq(reviewVersions.visitId, version.visitId), versionIsApproved),
  );
  if (former) await replaceVersion(context, former, waiting);
  await db.update(reviewVersions).set({ status: "approved" }).where(eq(reviewVersions.id, id));
  if (former && former.review.id !== review.id) {
    await moveVisit(context, former.review, { ...review, dishId });
  } else await settleReview(context, review.id);

  if (former) await settlePhotoAccess(context, former.version.mediaId);
  await refreshDishTotals(context, [dishId]);
  return { subject: review.dishName, dishId };
}

export async function rejectVersion(
  context: Context,
  { version, review }: VersionOfReview,
  reason: string,
): Promise<void> {
  await context.db
    .update(reviewVersions)
    .set({ status: "rejected", rejectionReason: reason })
    .where(eq(reviewVersions.id, version.id));
  await settleReview(context, review.id);
  await settlePhotoAccess(context, version.mediaId);
}
