import { onlyRow } from "@dish/api/db/rows";
import { reviews } from "@dish/api/db/schema/reviews";
import type { Context } from "@dish/api/services/core/context";
import { refileBoosts } from "@dish/api/services/core/ledger";
import { reviewIsApproved } from "@dish/api/services/core/visibility";
import type { DishRecord } from "@dish/api/services/dishes/identity";
import { type ReviewRecord, removeReviews } from "@dish/api/services/reviews/remove";
import { and, desc, eq, inArray, isNull, not, or, sql } from "drizzle-orm";

const lastWrittenOn = sql`coalesce(${reviews.editedOn}, (${reviews.createdAt} at time zone 'UTC')::date)`;

/** A boost was paid for, so it passes to the review that its author keeps. */
async function passOnBoost(context: Context, dropped: ReviewRecord, dishId: string): Promise<void> {
  if (!dropped.boostedUntil) return;
  const until = dropped.boostedUntil.toISOString();
  const kept = await context.db
    .update(reviews)
    .set({ boostedUntil: sql`greatest(${reviews.boostedUntil}, ${until})` })
    .where(
      and(eq(reviews.authorId, dropped.authorId), eq(reviews.dishId, dishId), reviewIsApproved),
    )
    .returning({ id: reviews.id });
  await refileBoosts(context, dropped, onlyRow(kept).id);
}

/**
 * Gives `dish` the reviews of `former`, which is itself before a rename or another dish before a
 * merge. Each author keeps their newest approved review, and their newest unpublished one.
 */
export async function adoptReviews(
  context: Context,
  dish: DishRecord,
  former: DishRecord,
): Promise<void> {
  const { db } = context;
  const concerned = or(
    inArray(reviews.dishId, [dish.id, former.id]),
    and(
      isNull(reviews.dishId),
      not(reviewIsApproved),
      eq(reviews.placeId, dish.placeId),
      inArray(reviews.nameKey, [dish.nameKey, former.nameKey]),
    ),
  );
  const newest = db
    .selectDistinctOn([reviews.authorId, reviewIsApproved], { id: reviews.id })
    .from(reviews)
    .where(concerned)
    .orderBy(
      reviews.authorId,
      reviewIsApproved,
      desc(lastWrittenOn),
      desc(reviews.createdAt),
      desc(reviews.seq),
    );
  const dropped = await removeReviews(context, and(concerned, not(inArray(reviews.id, newest))));
  await db
    .update(reviews)
    .set({ dishId: dish.id, dishName: dish.name, nameKey: dish.nameKey, cuisine: dish.cuisine })
    .where(concerned);
  for (const review of dropped) await passOnBoost(context, review, dish.id);
}
