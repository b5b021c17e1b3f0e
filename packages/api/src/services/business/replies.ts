import { onlyRow } from "@dish/api/db/rows";
import { replies } from "@dish/api/db/schema/business";
import { reviews } from "@dish/api/db/schema/reviews";
import { orNotFound } from "@dish/api/problem";
import type { Context, ViewerContext } from "@dish/api/services/core/context";
import { lockOwnAccount } from "@dish/api/services/core/users";
import { reviewIsApproved, reviewPublishedTo } from "@dish/api/services/core/visibility";
import { enqueue, withdrawFromQueue } from "@dish/api/services/queue/enqueue";
import { reviewsPage } from "@dish/api/services/reviews/read";
import type { AnsweredReview, Reply } from "@dish/domain/business/endpoints";
import type { List } from "@dish/domain/http/fields";
import { and, eq, inArray, type SQL, sql } from "drizzle-orm";
import { requireOwnPlace } from "./ownership";
import { removeReplies } from "./release";

export const replyFields = {
  id: replies.id,
  text: replies.text,
  status: replies.status,
  rejectionReason: replies.rejectionReason,
};

export async function listBusinessReviews(
  context: ViewerContext,
  placeId: string,
  cursor: string | undefined,
): Promise<List<AnsweredReview>> {
  await requireOwnPlace(context, placeId);
  const page = await reviewsPage(
    context,
    and(eq(reviews.placeId, placeId), reviewPublishedTo(context.viewer.id)),
    cursor,
  );
  const sent = await context.db
    .select({ reviewId: replies.reviewId, reply: replyFields })
    .from(replies)
    .where(
      inArray(
        replies.reviewId,
        page.items.map(({ id }) => id),
      ),
    );
  const byReview = new Map(sent.map(({ reviewId, reply }) => [reviewId, reply]));
  return {
    ...page,
    items: page.items.map((review) => ({ ...review, reply: byReview.get(review.id) ?? null })),
  };
}

async function requireAnswerable(
  context: ViewerContext,
  reviewId: string,
): Promise<{ ownerReply: string | null }> {
  const { db, viewer } = context;
  await lockOwnAccount(context);
  const [found] = await db
    .select({ placeId: reviews.placeId, ownerReply: reviews.ownerReply })
    .from(reviews)
    .where(and(eq(reviews.id, reviewId), reviewPublishedTo(viewer.id)));
  const review = orNotFound(found, "review");
  await requireOwnPlace(context, review.placeId);
  return review;
}

export async function putReply(
  context: ViewerContext,
  reviewId: string,
  text: string,
): Promise<Reply> {
  const { ownerReply } = await requireAnswerable(context, reviewId);
  // Going back to the published words shows nobody anything new, and drops the edit.
  const isPublished = text === ownerReply;
  const version = {
    text,
    status: isPublished ? "approved" : "pending",
    rejectionReason: null,
    createdAt: context.now,
  } as const;
  const reply = onlyRow(
    await context.db
      .insert(replies)
      .values({ reviewId, authorId: context.viewer.id, ...version })
      .onConflictDoUpdate({ target: replies.reviewId, set: version })
      .returning(replyFields),
  );
  if (isPublished) await withdrawFromQueue(context, "reply", reply.id);
  else await enqueue(context, { kind: "reply", targetId: reply.id, text });
  return reply;
}

export async function deleteReply(context: ViewerContext, reviewId: string): Promise<void> {
  await requireAnswerable(context, reviewId);
  await removeReplies(context, eq(replies.reviewId, reviewId));
}

async function showOnReviews(
  { db }: Context,
  authorId: string,
  ownerReply: SQL | null,
): Promise<void> {
  await db
    .update(reviews)
    .set({ ownerReply })
    .from(replies)
    .where(and(eq(replies.reviewId, reviews.id), eq(replies.authorId, authorId), reviewIsApproved));
}

/** For as long as their author is suspended. */
export function hideReplies(context: Context, authorId: string): Promise<void> {
  return showOnReviews(context, authorId, null);
}

export function showReplies(context: Context, authorId: string): Promise<void> {
  return showOnReviews(context, authorId, sql`${replies.publishedText}`);
}
