import { beforeCursor, PAGE_LIMIT, pageOf } from "@dish/api/db/paging";
import { onlyRow } from "@dish/api/db/rows";
import { claims } from "@dish/api/db/schema/business";
import { places } from "@dish/api/db/schema/places";
import { fieldProblem, orNotFound } from "@dish/api/problem";
import type { Context, ViewerContext } from "@dish/api/services/core/context";
import { lockOwnAccount } from "@dish/api/services/core/users";
import { attachMedia } from "@dish/api/services/media/attach";
import { requireOpenPlace } from "@dish/api/services/places/identity";
import { enqueue } from "@dish/api/services/queue/enqueue";
import type { Claim, ClaimSubmission } from "@dish/domain/business/claims";
import type { List } from "@dish/domain/http/fields";
import { and, desc, eq, type SQL } from "drizzle-orm";
import { removeClaims } from "./release";

export function selectClaims({ db }: Context, claimantId: string, where?: SQL) {
  return db
    .select({
      seq: claims.seq,
      claim: claims,
      placeName: places.name,
      placeAddress: places.address,
    })
    .from(claims)
    .innerJoin(places, eq(places.id, claims.placeId))
    .where(and(eq(claims.claimantId, claimantId), where))
    .orderBy(desc(claims.seq));
}

export function presentClaim({
  claim,
  placeName,
  placeAddress,
}: Awaited<ReturnType<typeof selectClaims>>[number]): Claim {
  const { id, placeId, note, status, rejectionReason } = claim;
  return {
    id,
    placeId,
    placeName,
    placeAddress,
    note,
    status,
    rejectionReason,
    createdAt: claim.createdAt.toISOString(),
  };
}

export async function listOwnClaims(
  context: ViewerContext,
  cursor: string | undefined,
): Promise<List<Claim>> {
  const rows = await selectClaims(
    context,
    context.viewer.id,
    beforeCursor(claims.seq, cursor),
  ).limit(PAGE_LIMIT);
  return pageOf(rows, presentClaim);
}

export async function createClaim(
  context: ViewerContext,
  { placeId: sentId, mediaId, note }: ClaimSubmission,
): Promise<Claim> {
  const { db, now, viewer } = context;
  await lockOwnAccount(context);
  const place = await requireOpenPlace(context, sentId);
  const placeId = place.id;
  if (place.proposedBy) throw fieldProblem("placeId", "No such place.", "not_found");
  if (place.ownerId)
    throw fieldProblem("placeId", "This place already has an owner.", "already_claimed");

  await attachMedia(context, mediaId);
  await removeClaims(context, viewer.id, eq(claims.placeId, placeId));
  const { id } = onlyRow(
    await db
      .insert(claims)
      .values({
        claimantId: viewer.id,
        placeId,
        proofId: mediaId,
        note: note || null,
        status: "pending",
        createdAt: now,
      })
      .returning({ id: claims.id }),
  );
  // The note is for moderators alone and may well hold a phone number, so it is not flagged.
  await enqueue(context, { kind: "claim", targetId: id, mediaId });
  return presentClaim(onlyRow(await selectClaims(context, viewer.id, eq(claims.id, id))));
}

export async function deleteClaim(context: ViewerContext, id: string): Promise<void> {
  await lockOwnAccount(context);
  const [removed] = await removeClaims(context, context.viewer.id, eq(claims.id, id));
  orNotFound(removed, "claim");
}
