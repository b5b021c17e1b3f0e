import { replies, subscriptions } from "@dish/api/db/schema/business";
import { queueEntries } from "@dish/api/db/schema/moderation";
import { reviews } from "@dish/api/db/schema/reviews";
import type { Context } from "@dish/api/services/core/context";
import { inTransaction } from "@dish/api/services/core/transaction";
import { lockUser } from "@dish/api/services/core/users";
import { reviewIsApproved } from "@dish/api/services/core/visibility";
import { allowances } from "@dish/domain/business/plans";
import { and, eq, lte, not, notExists } from "drizzle-orm";
import { trimHighlights } from "./highlights";

const OWNERS_PER_PASS = 25;

async function lapseSubscriptions(outer: Context): Promise<boolean> {
  const isDue = and(not(subscriptions.lapsed), lte(subscriptions.renewsAt, outer.now));
  const due = await outer.db.select().from(subscriptions).where(isDue).limit(OWNERS_PER_PASS);
  for (const { ownerId } of due) {
    await inTransaction(outer, async (context) => {
      await lockUser(context, ownerId);
      const [lapsed] = await context.db
        .update(subscriptions)
        .set({ lapsed: true })
        .where(and(eq(subscriptions.ownerId, ownerId), isDue))
        .returning();
      if (lapsed) await trimHighlights(context, ownerId, allowances.free.highlights);
    });
  }
  return due.length === OWNERS_PER_PASS;
}

async function withdrawRepliesToRemovedReviews({ db }: Context): Promise<void> {
  const stillAnswers = db
    .select({ id: replies.id })
    .from(replies)
    .innerJoin(reviews, eq(reviews.id, replies.reviewId))
    .where(and(eq(replies.id, queueEntries.targetId), reviewIsApproved));
  await db
    .update(queueEntries)
    .set({ state: "superseded" })
    .where(
      and(
        eq(queueEntries.kind, "reply"),
        eq(queueEntries.state, "waiting"),
        notExists(stillAnswers),
      ),
    );
}

export const businessSweeps = [lapseSubscriptions, withdrawRepliesToRemovedReviews];
