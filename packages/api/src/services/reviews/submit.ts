import { onlyRow } from "@dish/api/db/rows";
import { reviews } from "@dish/api/db/schema/reviews";
import { fieldProblem } from "@dish/api/problem";
import type { ViewerContext } from "@dish/api/services/core/context";
import { lockOwnAccount } from "@dish/api/services/core/users";
import { reviewIsApproved } from "@dish/api/services/core/visibility";
import { attachMedia } from "@dish/api/services/media/attach";
import { dayAt } from "@dish/api/services/places/local-day";
import { enqueue } from "@dish/api/services/queue/enqueue";
import type { Review } from "@dish/domain/reviews/review";
import type { DishChoice, ReviewEdit, ReviewSubmission } from "@dish/domain/reviews/submission";
import { latestDayOnEarth } from "@dish/domain/time/days";
import { and, eq, not, or } from "drizzle-orm";
import { opinionOf } from "./opinion";
import { requireKeepablePhoto } from "./photo-access";
import { getReview } from "./read";
import { ownReview, type ReviewRecord, tidyUpAfter } from "./remove";
import { resolveSubject } from "./subject";

/** Saves a pending version, in place of any unpublished one of the same dish, and of `earlier`. */
async function saveVersion(
  context: ViewerContext,
  version: ReviewEdit,
  earlier?: ReviewRecord,
): Promise<Review> {
  const { db, now, viewer } = context;
  const { mediaId: uploadId, text, eatenOn, place } = version;
  if (eatenOn && eatenOn > latestDayOnEarth(now)) {
    throw fieldProblem("eatenOn", "The day of the meal cannot be in the future.");
  }
  const { position, ...subject } = await resolveSubject(context, version);
  const mediaId =
    uploadId ?? (await requireKeepablePhoto(context, earlier?.mediaId ?? null, subject.dishId));
  const sameDish = and(eq(reviews.placeId, subject.placeId), eq(reviews.nameKey, subject.nameKey));
  const replaced = await db
    .delete(reviews)
    .where(
      and(
        eq(reviews.authorId, viewer.id),
        not(reviewIsApproved),
        or(
          sameDish,
          subject.dishId ? eq(reviews.dishId, subject.dishId) : undefined,
          earlier && eq(reviews.id, earlier.id),
        ),
      ),
    )
    .returning();
  const { id } = onlyRow(
    await db
      .insert(reviews)
      .values({
        ...subject,
        authorId: viewer.id,
        mediaId,
        ...opinionOf(version),
        text: text || null,
        eatenOn: eatenOn ?? dayAt(position, now),
        status: "pending",
        createdAt: now,
      })
      .returning({ id: reviews.id }),
  );
  // Only now, since the new version may have taken over their photo or their proposed place.
  await tidyUpAfter(context, replaced);

  const written = [subject.dishName, place?.name, place?.address, text].join("\n");
  await enqueue(context, { kind: "review", targetId: id, text: written, mediaId });
  return getReview(context, id);
}

export async function createReview(
  context: ViewerContext,
  submission: ReviewSubmission,
): Promise<Review> {
  await lockOwnAccount(context);
  await attachMedia(context, submission.mediaId);
  return saveVersion(context, submission);
}

function dishAfterEdit(earlier: ReviewRecord, edit: DishChoice): DishChoice {
  const changesDish = edit.dishId ?? edit.dishName ?? edit.cuisine ?? edit.placeId ?? edit.place;
  if (earlier.dishId && (earlier.status === "approved" || !changesDish))
    return { dishId: earlier.dishId };
  return {
    dishId: edit.dishId,
    dishName: edit.dishName ?? earlier.dishName,
    cuisine: edit.cuisine ?? earlier.cuisine,
    ...(edit.place ? { place: edit.place } : { placeId: edit.placeId ?? earlier.placeId }),
  };
}

export async function editReview(
  context: ViewerContext,
  id: string,
  edit: ReviewEdit,
): Promise<Review> {
  await lockOwnAccount(context);
  const earlier = await ownReview(context, id);
  if (edit.mediaId) await attachMedia(context, edit.mediaId);
  const { mediaId, eatenOn = earlier.eatenOn } = edit;
  return saveVersion(
    context,
    { ...opinionOf(edit), eatenOn, mediaId, ...dishAfterEdit(earlier, edit) },
    earlier,
  );
}
