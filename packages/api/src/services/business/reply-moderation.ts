import { replies } from "@dish/api/db/schema/business";
import { dishes } from "@dish/api/db/schema/catalogue";
import { places } from "@dish/api/db/schema/places";
import { reviews } from "@dish/api/db/schema/reviews";
import { users } from "@dish/api/db/schema/users";
import { orNotFound, Problem } from "@dish/api/problem";
import type { Context } from "@dish/api/services/core/context";
import { notify } from "@dish/api/services/core/notify";
import { reviewIsApproved } from "@dish/api/services/core/visibility";
import { lockCatalogue } from "@dish/api/services/dishes/totals";
import { authorOnCard, dishOnCard, placeOnCard } from "@dish/api/services/queue/cards";
import type {
  ContentHandler,
  ReportHandler,
  ResultSubject,
} from "@dish/api/services/queue/handlers";
import { getReview } from "@dish/api/services/reviews/own";
import type { ContentCard } from "@dish/domain/moderation/endpoints";
import { and, eq, inArray, isNotNull, type SQL } from "drizzle-orm";

function selectWithReview({ db }: Context, where: SQL | undefined) {
  return db
    .select({
      reply: replies,
      author: authorOnCard,
      review: { text: reviews.text, rating: reviews.rating },
      dish: dishOnCard,
      place: placeOnCard,
    })
    .from(replies)
    .innerJoin(users, eq(users.id, replies.authorId))
    .innerJoin(reviews, and(eq(reviews.id, replies.reviewId), reviewIsApproved))
    .innerJoin(dishes, eq(dishes.id, reviews.dishId))
    .innerJoin(places, eq(places.id, reviews.placeId))
    .where(where);
}

type ReplyRow = Awaited<ReturnType<typeof selectWithReview>>[number];

function cardOf({ review, dish, place }: ReplyRow, text: string | null): ContentCard {
  return {
    text,
    photoUrl: null,
    rating: review.rating,
    earlierText: review.text ?? undefined,
    dish: { ...dish, isNew: false },
    place,
  };
}

function subjectOf({ dish, place }: ReplyRow): ResultSubject {
  return { subject: dish.name, dishId: dish.id, placeId: place.id };
}

async function settle(context: Context, id: string, rejectionReason: string | null) {
  const [found] = await selectWithReview(context, eq(replies.id, id));
  if (!found) throw new Problem("superseded", "The review that this answers is gone.");
  const status = rejectionReason === null ? "approved" : "rejected";
  await context.db.update(replies).set({ status, rejectionReason }).where(eq(replies.id, id));
  return { reply: found.reply, about: subjectOf(found) };
}

export const replyContent: ContentHandler = {
  // An edit or a removal of the review must not come between reading it and writing to it.
  lockFirst: lockCatalogue,

  async cards(context, ids) {
    const rows = await selectWithReview(context, inArray(replies.id, ids));
    return new Map(rows.map((row) => [row.reply.id, cardOf(row, row.reply.text)]));
  },

  async approve(context, { targetId }) {
    const { reply, about } = await settle(context, targetId, null);
    await context.db
      .update(replies)
      .set({ publishedText: reply.text })
      .where(eq(replies.id, targetId));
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

/** The published version goes. Unless a replacement waits, it is left for its author to mend. */
export async function takeDownReply(context: Context, where: SQL, reason: string): Promise<void> {
  await lockCatalogue(context);
  const [found] = await selectWithReview(context, and(where, isNotNull(replies.publishedText)));
  if (!found) return;
  const { id, reviewId, authorId, status } = found.reply;
  const toMend =
    status === "approved" && ({ status: "rejected", rejectionReason: reason } as const);
  await context.db
    .update(replies)
    .set({ publishedText: null, ...toMend })
    .where(eq(replies.id, id));
  await context.db.update(reviews).set({ ownerReply: null }).where(eq(reviews.id, reviewId));
  await notify(context, {
    userId: authorId,
    event: {
      type: "moderation.result",
      kind: "reply",
      targetId: id,
      status: "rejected",
      reason,
      ...subjectOf(found),
    },
  });
}

export const replyReports: ReportHandler<"reply"> = {
  async requireVisible(context, reviewId) {
    const review = await getReview(context, reviewId);
    return orNotFound(review.ownerReply ? review : undefined, "reply");
  },
  async cards(context, reviewIds) {
    const published = and(inArray(replies.reviewId, reviewIds), isNotNull(replies.publishedText));
    return new Map(
      (await selectWithReview(context, published)).map((row) => [
        row.reply.reviewId,
        { ...cardOf(row, row.reply.publishedText), author: row.author },
      ]),
    );
  },
  act: (context, reviewId, _action, reason) =>
    takeDownReply(context, eq(replies.reviewId, reviewId), reason),
};
