import { randomUUID } from "node:crypto";
import { reviews, reviewVersions } from "@dish/api/db/schema/reviews";
import { fieldProblem, orNotFound } from "@dish/api/problem";
import type { ViewerContext } from "@dish/api/services/core/context";
import { lockOwnAccount } from "@dish/api/services/core/users";
import { attachMedia } from "@dish/api/services/media/attach";
import { dayAt } from "@dish/api/services/places/local-day";
import type { Review } from "@dish/domain/reviews/review";
import type { DishChoice, ReviewEdit, ReviewSubmission } from "@dish/domain/reviews/submission";
import { eq } from "drizzle-orm";
import { opinionOf } from "./opinion";
import { readVersion } from "./own";
import { requireKeepablePhoto, settlePhotoAccess } from "./photo-access";
import { followCorrectedPlace } from "./proposed-place";
import { queueVersions } from "./queue-versions";
import { removeVersion } from "./remove";
import { settleReview } from "./settle";
import { findOwnReview, type ReviewSubject, resolveSubject } from "./subject";
import { findVisit, type ReviewRecord, type VersionOfReview, type VisitRecord } from "./versions";
import { dropUnusedProposals } from "./withdraw-places";

type NewVersion = Omit<typeof reviewVersions.$inferInsert, "id" | "reviewId">;

/** Whether the review holds nothing but this version, and so can take another name with it. */
async function isWholeReview({ db }: ViewerContext, { review }: VersionOfReview): Promise<boolean> {
  const versions = await db.$count(reviewVersions, eq(reviewVersions.reviewId, review.id));
  return versions === 1 && !review.ownerReply;
}

/** Saves it under the viewer's review of the subject, in place of `waiting`. Answers its id. */
async function file(
  context: ViewerContext,
  subject: ReviewSubject,
  version: NewVersion,
  waiting: VersionOfReview | undefined,
): Promise<string> {
  const { db } = context;
  let reviewId = (await findOwnReview(context, version.authorId, subject))?.id;
  if (waiting && (reviewId ?? waiting.review.id) === waiting.review.id) {
    const isWhole = await isWholeReview(context, waiting);
    if (isWhole) await db.update(reviews).set(subject).where(eq(reviews.id, waiting.review.id));
    if (isWhole || reviewId) {
      await db.update(reviewVersions).set(version).where(eq(reviewVersions.id, waiting.version.id));
      await settleReview(context, waiting.review.id);
      return waiting.version.id;
    }
  }
  const id = randomUUID();
  if (!reviewId) {
    reviewId = id;
    await db.insert(reviews).values({ ...version, ...subject, id, leadingVersionId: id });
  }
  // Under a passing name, since a visit has one unpublished version and that one's photo must stay.
  await db
    .insert(reviewVersions)
    .values({ ...version, id, reviewId, ...(waiting && { visitId: id }) });
  if (waiting) {
    await removeVersion(context, waiting);
    await db
      .update(reviewVersions)
      .set({ visitId: version.visitId })
      .where(eq(reviewVersions.id, id));
  }
  if (reviewId !== id) await settleReview(context, reviewId);
  return id;
}

async function saveVersion(
  context: ViewerContext,
  visitId: string,
  sent: ReviewEdit & { mediaId: string },
  waiting?: VersionOfReview,
): Promise<Review> {
  const { now, viewer } = context;
  const { position, ...subject } = await resolveSubject(context, sent);
  const today = dayAt(position, now);
  const { mediaId, eatenOn = today } = sent;
  if (eatenOn > today) {
    throw fieldProblem("eatenOn", "The day of the meal cannot be in the future.");
  }
  const version = {
    ...opinionOf(sent),
    text: sent.text || null,
    authorId: viewer.id,
    status: "pending",
    rejectionReason: null,
    createdAt: now,
    visitId,
    mediaId,
    eatenOn,
  } as const;
  const id = await file(context, subject, version, waiting);
  if (waiting) {
    await settlePhotoAccess(context, waiting.version.mediaId, mediaId);
    if (sent.place) await followCorrectedPlace(context, waiting.review.placeId, subject.placeId);
    await dropUnusedProposals(context, [waiting.review.placeId]);
  }
  await queueVersions(context, eq(reviewVersions.id, id));
  return readVersion(context, id);
}

function dishAfterEdit(earlier: ReviewRecord, edit: DishChoice): DishChoice {
  const changesDish = edit.dishId ?? edit.dishName ?? edit.cuisine ?? edit.placeId ?? edit.place;
  if (earlier.dishId && !changesDish) return { dishId: earlier.dishId };
  return {
    dishId: edit.dishId,
    dishName: edit.dishName ?? earlier.dishName,
    cuisine: edit.cuisine ?? earlier.cuisine,
    ...(edit.place ? { place: edit.place } : { placeId: edit.placeId ?? earlier.placeId }),
  };
}

/** What is not given stays as it was last sent, even if that still waits. */
async function correctVisit(
  context: ViewerContext,
  { named, unpublished }: VisitRecord,
  edit: ReviewEdit,
): Promise<Review> {
  const { version, review } = unpublished ?? named;
  const { eatenOn = version.eatenOn, price = version.price, tags = version.tags } = edit;
  const upload = edit.mediaId === version.mediaId ? undefined : edit.mediaId;
  if (upload) await attachMedia(context, upload);
  // A rejected correction's photo is removed in time, and the approved one is then the one shown.
  const kept = version.mediaId ?? named.version.mediaId;
  const mediaId = upload ?? (await requireKeepablePhoto(context, kept));
  const sent = {
    ...opinionOf(edit),
    eatenOn,
    price,
    tags,
    mediaId,
    ...dishAfterEdit(review, edit),
  };
  return saveVersion(context, version.visitId, sent, unpublished);
}

export async function createReview(
  context: ViewerContext,
  { visitId, ...submission }: ReviewSubmission,
): Promise<Review> {
  await lockOwnAccount(context);
  if (visitId) {
    const sentBefore = await findVisit(context, visitId);
    if (sentBefore) return correctVisit(context, sentBefore, submission);
    if (await context.db.$count(reviewVersions, eq(reviewVersions.visitId, visitId))) {
      throw fieldProblem("visitId", "This id is taken. Choose a random one.");
    }
  }
  await attachMedia(context, submission.mediaId);
  return saveVersion(context, visitId ?? randomUUID(), submission);
}

export async function editReview(
  context: ViewerContext,
  id: string,
  edit: ReviewEdit,
): Promise<Review> {
  await lockOwnAccount(context);
  return correctVisit(context, orNotFound(await findVisit(context, id), "review"), edit);
}
