import { dishes } from "@dish/api/db/schema/catalogue";
import { media } from "@dish/api/db/schema/media";
import { places } from "@dish/api/db/schema/places";
import { reviews } from "@dish/api/db/schema/reviews";
import { users } from "@dish/api/db/schema/users";
import type { Context } from "@dish/api/services/core/context";
import { notify } from "@dish/api/services/core/notify";
import { photoUrlOf } from "@dish/api/services/core/photo-addresses";
import { lockUser } from "@dish/api/services/core/users";
import { reviewIsApproved } from "@dish/api/services/core/visibility";
import { lockCatalogue, refreshDishTotals } from "@dish/api/services/dishes/totals";
import { authorOnCard, dishOnCard, placeOnCard } from "@dish/api/services/queue/cards";
import type {
  ContentHandler,
  ReportedTarget,
  ReportHandler,
} from "@dish/api/services/queue/handlers";
import { and, eq, inArray, ne } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { approveReview, rejectReview } from "./approve";
import { getReview } from "./read";
import { editOf, removeReviews } from "./remove";

const live = alias(reviews, "live");

async function reviewCards(context: Context, ids: string[]): Promise<Map<string, ReportedTarget>> {
  const rows = await context.db
    .select({
      review: reviews,
      author: authorOnCard,
      photo: { key: media.key, access: media.access },
      dish: dishOnCard,
      place: placeOnCard,
      earlierText: live.text,
    })
    .from(reviews)
    .innerJoin(users, eq(users.id, reviews.authorId))
    .innerJoin(places, eq(places.id, reviews.placeId))
    .leftJoin(media, eq(media.id, reviews.mediaId))
    .leftJoin(dishes, eq(dishes.id, reviews.dishId))
    .leftJoin(
      live,
      and(
        eq(live.authorId, reviews.authorId),
        eq(live.dishId, reviews.dishId),
        eq(live.status, "approved"),
        ne(live.id, reviews.id),
      ),
    )
    .where(inArray(reviews.id, ids));
  return new Map(
    rows.map(({ review, author, photo, dish, place, earlierText }) => [
      review.id,
      {
        author,
        text: review.text,
        photoUrl: photoUrlOf(context, photo, "medium"),
        rating: review.rating,
        eatenOn: review.eatenOn,
        dish: { id: null, name: review.dishName, cuisine: review.cuisine, ...dish, isNew: !dish },
        place,
        earlierText: earlierText ?? undefined,
      },
    ]),
  );
}

export const reviewContent: ContentHandler = {
  lockFirst: lockCatalogue,
  raises: ["reviews", "photos", "discoveries", "cuisines"],
  cards: reviewCards,
  approve: (context, { targetId }) => approveReview(context, targetId),
  async reject(context, { targetId }, reason) {
    return { subject: (await rejectReview(context, targetId, reason)).dishName };
  },
};

export const reviewReports: ReportHandler<"review"> = {
  requireVisible: getReview,
  cards: reviewCards,
  /** A removed review becomes a rejected one, so that its author sees why and can mend it. */
  async act(context, targetId, _action, reason) {
    await lockCatalogue(context);
    const [review] = await context.db
      .select()
      .from(reviews)
      .where(and(eq(reviews.id, targetId), reviewIsApproved));
    if (!review?.dishId) return;
    const author = await lockUser(context, review.authorId);
    if (author.closedAt) {
      await removeReviews(context, eq(reviews.id, targetId));
      return;
    }
    await removeReviews(context, editOf(review));
    await rejectReview(context, targetId, reason);
    await refreshDishTotals(context, [review.dishId]);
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
