import { replies } from "@dish/api/db/schema/business";
import { reviews } from "@dish/api/db/schema/reviews";
import type { Context } from "@dish/api/services/core/context";
import { withdrawFromQueue } from "@dish/api/services/queue/enqueue";
import { passOnReports } from "@dish/api/services/queue/reports";
import { desc, eq, inArray, isNotNull } from "drizzle-orm";
import type { ReviewRecord } from "./versions";

/** A review has one reply: a published one before one that waits, and of two alike the kept review's. */
export async function passOnReply(
  context: Context,
  dropped: ReviewRecord,
  keptId: string,
): Promise<void> {
  const { db } = context;
  const [best, other] = await db
    .select({ id: replies.id, reviewId: replies.reviewId })
    .from(replies)
    .where(inArray(replies.reviewId, [dropped.id, keptId]))
    .orderBy(
      desc(isNotNull(replies.publishedText)),
      desc(eq(replies.status, "pending")),
      desc(eq(replies.reviewId, keptId)),
    );
  if (other) {
    await db.delete(replies).where(eq(replies.id, other.id));
    await withdrawFromQueue(context, "reply", other.id);
  }
  if (best?.reviewId !== dropped.id) return;
  await db.update(replies).set({ reviewId: keptId }).where(eq(replies.id, best.id));
  await db.update(reviews).set({ ownerReply: dropped.ownerReply }).where(eq(reviews.id, keptId));
  await passOnReports(context, "reply", dropped.id, keptId);
}
