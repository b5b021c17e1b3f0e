import {
  blocks,
  carriedBlocks,
  friendLinks,
  friendships,
  interests,
  photoUnlocks,
} from "@dish/api/db/schema/people";
import { users } from "@dish/api/db/schema/users";
import type { Context, ViewerContext } from "@dish/api/services/core/context";
import { and, eq, inArray, not, or, type SQLWrapper } from "drizzle-orm";
import { friendIdsOf } from "./ties";

/** Only the ties that the person made. Who is interested in them, or blocked them, is others' data. */
export async function exportTies({ db, viewer: { id } }: ViewerContext) {
  const people = (ids: SQLWrapper) =>
    db
      .select({ id: users.id, displayName: users.displayName })
      .from(users)
      .where(inArray(users.id, ids))
      .orderBy(users.id);
  return {
    friends: await people(friendIdsOf(id)),
    interestedIn: await people(
      db.select({ id: interests.toId }).from(interests).where(eq(interests.fromId, id)),
    ),
    unlockedPhotosOf: await people(
      db
        .select({ id: photoUnlocks.targetId })
        .from(photoUnlocks)
        .where(eq(photoUnlocks.viewerId, id)),
    ),
    blocked: await db
      .select({ id: blocks.blockedId, displayName: blocks.blockedName })
      .from(blocks)
      .where(and(eq(blocks.blockerId, id), not(blocks.inherited)))
      .orderBy(blocks.blockedId),
  };
}

export async function eraseTies({ db }: Context, id: string): Promise<void> {
  await db.delete(blocks).where(or(eq(blocks.blockerId, id), eq(blocks.blockedId, id)));
  await db.delete(carriedBlocks).where(eq(carriedBlocks.blockerId, id));
  await db.delete(friendships).where(or(eq(friendships.userA, id), eq(friendships.userB, id)));
  await db.delete(friendLinks).where(eq(friendLinks.ownerId, id));
  await db.delete(interests).where(or(eq(interests.fromId, id), eq(interests.toId, id)));
  await db
    .delete(photoUnlocks)
    .where(or(eq(photoUnlocks.viewerId, id), eq(photoUnlocks.targetId, id)));
}
