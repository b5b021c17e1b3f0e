import { onlyRow } from "@dish/api/db/rows";
import { claims } from "@dish/api/db/schema/business";
import { media } from "@dish/api/db/schema/media";
import { places } from "@dish/api/db/schema/places";
import { reviews } from "@dish/api/db/schema/reviews";
import { Problem } from "@dish/api/problem";
import type { Context } from "@dish/api/services/core/context";
import { photoUrlOf } from "@dish/api/services/core/photo-addresses";
import { lockCatalogue } from "@dish/api/services/dishes/totals";
import { discardMedia } from "@dish/api/services/media/attach";
import { placeOnCard } from "@dish/api/services/queue/cards";
import type { ContentHandler } from "@dish/api/services/queue/handlers";
import { removeReviews } from "@dish/api/services/reviews/remove";
import { and, eq, inArray, isNull } from "drizzle-orm";
import { vacate } from "./release";

function selectWithPlace({ db }: Context, ids: string[]) {
  return db
    .select({ claim: claims, place: placeOnCard, proof: { key: media.key, access: media.access } })
    .from(claims)
    .innerJoin(places, eq(places.id, claims.placeId))
    .leftJoin(media, eq(media.id, claims.proofId))
    .where(inArray(claims.id, ids));
}

async function settle(
  context: Context,
  { id, proofId }: typeof claims.$inferSelect,
  rejectionReason: string | null,
): Promise<void> {
  const status = rejectionReason === null ? "approved" : "rejected";
  await context.db
    .update(claims)
    .set({ status, rejectionReason, proofId: null, note: null })
    .where(eq(claims.id, id));
  await discardMedia(context, proofId);
}

export const claimContent: ContentHandler = {
  lockFirst: lockCatalogue,

  async cards(context, ids) {
    return new Map(
      (await selectWithPlace(context, ids)).map(({ claim, place, proof }) => [
        claim.id,
        {
          text: claim.note,
          photoUrl: photoUrlOf(context, proof, "large"),
          place,
        },
      ]),
    );
  },

  async approve(context, { targetId, authorId }) {
    const { claim, place } = onlyRow(await selectWithPlace(context, [targetId]));
    const [taken] = await context.db
      .update(places)
      .set({ ownerId: authorId })
      .where(and(eq(places.id, place.id), isNull(places.ownerId)))
      .returning({ id: places.id });
    if (!taken) throw new Problem("already_claimed", "This place already has an owner.");
    await settle(context, claim, null);
    // Or an owner could rate their own dishes by doing so before claiming them.
    await removeReviews(
      context,
      and(eq(reviews.authorId, authorId), eq(reviews.placeId, place.id)),
    );
    return { subject: place.name, placeId: place.id };
  },

  async reject(context, { targetId }, reason) {
    const [found] = await selectWithPlace(context, [targetId]);
    if (!found) throw new Problem("superseded", "This claim was withdrawn.");
    const { claim, place } = found;
    if (claim.status === "approved") await vacate(context, place.id);
    await settle(context, claim, reason);
    return { subject: place.name };
  },
};
