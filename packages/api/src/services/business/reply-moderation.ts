import { replies } from "@dish/api/db/schema/business";
import { dishes } from "@dish/api/db/schema/catalogue";
import { places } from "@dish/api/db/schema/places";
import { reviews } from "@dish/api/db/schema/reviews";
import { Problem } from "@dish/api/problem";
import type { Context } from "@dish/api/services/core/context";
import { reviewIsApproved } from "@dish/api/services/core/visibility";
import { lockCatalogue } from "@dish/api/services/dishes/totals";
import { dishOnCard, placeOnCard } from "@dish/api/services/queue/cards";
import type { ContentHandler } from "@dish/api/services/queue/handlers";
import { and, eq, inArray } from "drizzle-orm";

function selectWithReview({ db }: Context, ids: string[]) {
  return db
    .select({
      reply: replies,
      review: { text: reviews.text, rating: reviews.rating },
      dish: dishOnCard,
      place: placeOnCard,
    })
    .from(replies)
    .innerJoin(reviews, and(eq(reviews.id, replies.reviewId), reviewIsApproved))
    .innerJoin(dishes, eq(dishes.id, reviews.dishId))
    .innerJoin(places, eq(places.id, reviews.placeId))
    .where(inArray(replies.id, ids));
}

async function settle(context: Context, id: string, rejectionReason: string | null) {
  const [found] = await selectWithReview(context, [id]);
  if (!found) throw new Problem("superseded", "The review that this answers is gone.");
  const status = rejectionReason === null ? "approved" : "rejected";
  await context.db.update(replies).set({ status, rejectionReason }).where(eq(replies.id, id));
  return { reply: found.reply, about: { subject: found.dish.name, dishId: found.dish.id } };
}

export const replyContent: ContentHandler = {
  // An edit or a removal of the review must not come between reading it and writing to it.
  lockFirst: lockCatalogue,

  async cards(context, ids) {
    return new Map(
      (await selectWithReview(context, ids)).map(({ reply, review, dish, place }) => [
        reply.id,
        {
          text: reply.text,
          photoUrl: null,
          rating: review.rating,
          earlierText: review.text ?? undefined,
          dish: { ...dish, isNew: false },
          place,
        },
      ]),
    );
  },

  async approve(context, { targetId }) {
    const { reply, about } = await settle(context, targetId, null);
    await context.db
      .update(reviews)
      .set({ ownerReply: reply.text })
      .where(eq(reviews.id, reply.reviewId));
    return about;
  },

  async reject(context, { targetId }, reason) {
    return (await settle(context, targetId, reason)).about;
  },
};
