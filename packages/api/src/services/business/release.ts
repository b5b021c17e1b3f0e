import { claims, replies, subscriptions } from "@dish/api/db/schema/business";
import { dishes } from "@dish/api/db/schema/catalogue";
import { places } from "@dish/api/db/schema/places";
import { reviews } from "@dish/api/db/schema/reviews";
import type { Context } from "@dish/api/services/core/context";
import { nudge } from "@dish/api/services/core/notify";
import { lockUser } from "@dish/api/services/core/users";
import { discardMedia } from "@dish/api/services/media/attach";
import { dropOwnersDetails } from "@dish/api/services/places/disown";
import { withdrawFromQueue } from "@dish/api/services/queue/enqueue";
import { and, eq, inArray, type SQL } from "drizzle-orm";

/** Takes them off their reviews too. */
export async function removeReplies(context: Context, where: SQL): Promise<void> {
  const { db } = context;
  const answered = db.select({ id: replies.reviewId }).from(replies).where(where);
  await db.update(reviews).set({ ownerReply: null }).where(inArray(reviews.id, answered));
  const removed = await db
    .delete(replies)
    .where(where)
    .returning({ id: replies.id, status: replies.status });
  const waiting = removed.filter(({ status }) => status === "pending").map(({ id }) => id);
  await withdrawFromQueue(context, "reply", ...waiting);
}

/** The next owner starts afresh, and is not taken to have written the last one's words. */
export async function vacate(context: Context, placeId: string): Promise<void> {
  const { db } = context;
  await db.update(places).set({ ownerId: null }).where(eq(places.id, placeId));
  await dropOwnersDetails(context, placeId);
  await db
    .update(dishes)
    .set({ highlighted: false })
    .where(and(eq(dishes.placeId, placeId), eq(dishes.highlighted, true)));
  const atPlace = db.select({ id: reviews.id }).from(reviews).where(eq(reviews.placeId, placeId));
  await removeReplies(context, inArray(replies.reviewId, atPlace));
}

/** Removes a person's claims with all that hangs on them, and gives their ids. Hold `lockUser`. */
export async function removeClaims(
  context: Context,
  claimantId: string,
  where?: SQL,
): Promise<string[]> {
  const removed = await context.db
    .delete(claims)
    .where(and(eq(claims.claimantId, claimantId), where))
    .returning();
  await discardMedia(context, ...removed.map(({ proofId }) => proofId));
  const ids = removed.map(({ id }) => id);
  await withdrawFromQueue(context, "claim", ...ids);
  for (const { placeId, status } of removed) {
    if (status === "approved") await vacate(context, placeId);
  }
  return ids;
}

/** For an account that is closing. */
export async function releasePlaces(context: Context, userId: string): Promise<void> {
  await removeClaims(context, userId);
  await context.db.delete(subscriptions).where(eq(subscriptions.ownerId, userId));
}

/** Gives the place's name, or nothing if it has no owner. */
export async function unseatOwner(context: Context, placeId: string): Promise<string | undefined> {
  const [place] = await context.db
    .select({ name: places.name, ownerId: places.ownerId })
    .from(places)
    .where(eq(places.id, placeId));
  if (!place?.ownerId) return undefined;
  await lockUser(context, place.ownerId);
  await removeClaims(context, place.ownerId, eq(claims.placeId, placeId));
  await nudge(context, [place.ownerId]);
  return place.name;
}
