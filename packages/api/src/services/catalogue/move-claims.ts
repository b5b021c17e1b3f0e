import { claims } from "@dish/api/db/schema/business";
import { places } from "@dish/api/db/schema/places";
import { reviews } from "@dish/api/db/schema/reviews";
import type { Context } from "@dish/api/services/core/context";
import { discardMedia } from "@dish/api/services/media/attach";
import type { PlaceRecord } from "@dish/api/services/places/identity";
import { withdrawFromQueue } from "@dish/api/services/queue/enqueue";
import { removeReviews } from "@dish/api/services/reviews/remove";
import { and, eq, inArray } from "drizzle-orm";

const STRENGTH = { approved: 2, pending: 1, rejected: 0 };

/**
 * For a merge, once the reviews have moved. Someone who claimed both places keeps their stronger
 * claim. Gives the people whose standing claim has moved.
 */
export async function moveClaims(
  context: Context,
  from: PlaceRecord,
  into: PlaceRecord,
): Promise<string[]> {
  const { db } = context;
  const all = await db
    .select()
    .from(claims)
    .where(inArray(claims.placeId, [from.id, into.id]));
  const strongestFirst = all.toSorted(
    (one, other) => STRENGTH[other.status] - STRENGTH[one.status],
  );
  const spare = strongestFirst.filter(
    (claim) => strongestFirst.find(({ claimantId }) => claimantId === claim.claimantId) !== claim,
  );
  const spareIds = spare.map(({ id }) => id);
  await db.delete(claims).where(inArray(claims.id, spareIds));
  await discardMedia(context, ...spare.map(({ proofId }) => proofId));
  await withdrawFromQueue(context, "claim", ...spareIds);
  await db.update(claims).set({ placeId: into.id }).where(eq(claims.placeId, from.id));

  const ownerId = into.ownerId ?? from.ownerId;
  if (ownerId) {
    await db
      .update(places)
      .set({ ownerId: null, beingChecked: null })
      .where(eq(places.id, from.id));
    await withdrawFromQueue(context, "place_details", from.id);
    await db.update(places).set({ ownerId }).where(eq(places.id, into.id));
    // As when a claim is approved: nobody rates their own place.
    await removeReviews(context, and(eq(reviews.authorId, ownerId), eq(reviews.placeId, into.id)));
  }
  return all
    .filter(({ placeId, status }) => placeId === from.id && status !== "rejected")
    .map(({ claimantId }) => claimantId);
}
