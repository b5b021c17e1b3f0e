import { reviewRemovals } from "@dish/api/db/schema/moderation-carried";
import { reviews } from "@dish/api/db/schema/reviews";
import type { Context } from "@dish/api/services/core/context";
import { inTransaction } from "@dish/api/services/core/transaction";
import { lockUser } from "@dish/api/services/core/users";
import { reviewIsApproved } from "@dish/api/services/core/visibility";
import { lockCatalogue } from "@dish/api/services/dishes/totals";
import { removeReviews } from "@dish/api/services/reviews/remove";
import { withdrawPlaces } from "@dish/api/services/reviews/withdraw-places";
import { and, eq, inArray, sql } from "drizzle-orm";

/** Each one recounts a dish under the catalogue's lock, which every approval waits for. */
const REVIEWS_PER_PASS = 25;

export async function startRemovingReviews({ db }: Context, authorId: string): Promise<void> {
  await db.insert(reviewRemovals).values({ authorId }).onConflictDoNothing();
}

export async function stopRemovingReviews({ db }: Context, authorId: string): Promise<void> {
  await db.delete(reviewRemovals).where(eq(reviewRemovals.authorId, authorId));
}

async function removeSome(context: Context, authorId: string): Promise<void> {
  await lockCatalogue(context);
  const author = await lockUser(context, authorId);
  if (!author.closedAt && !author.suspensionReason) return stopRemovingReviews(context, authorId);
  const some = await context.db
    .select({ id: reviews.id, placeId: reviews.placeId })
    .from(reviews)
    .where(and(eq(reviews.authorId, authorId), reviewIsApproved))
    .limit(REVIEWS_PER_PASS);
  await removeReviews(
    context,
    inArray(
      reviews.id,
      some.map(({ id }) => id),
    ),
  );
  const placeIds = some.map(({ placeId }) => placeId);
  if (author.suspensionReason) await withdrawPlaces(context, authorId, placeIds);
  if (some.length < REVIEWS_PER_PASS) await stopRemovingReviews(context, authorId);
}

/** One pass, outside a transaction. A request takes the first, and the sweep takes the rest. */
export async function continueRemovingReviews(
  context: Context,
  authorId?: string,
): Promise<boolean> {
  const [due] = await context.db
    .select()
    .from(reviewRemovals)
    .where(authorId ? eq(reviewRemovals.authorId, authorId) : undefined)
    .orderBy(sql`random()`)
    .limit(1);
  if (due) await inTransaction(context, (transaction) => removeSome(transaction, due.authorId));
  return due !== undefined;
}
