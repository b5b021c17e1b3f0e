import { beforeCursor, PAGE_LIMIT, pageOf } from "@dish/api/db/paging";
import { notifications } from "@dish/api/db/schema/notifications";
import { blocks, friendships, interests, photoUnlocks } from "@dish/api/db/schema/people";
import { fieldProblem } from "@dish/api/problem";
import type { Context, ViewerContext } from "@dish/api/services/core/context";
import { nudge } from "@dish/api/services/core/notify";
import { separateInMeets } from "@dish/api/services/meets/separate";
import { barFromFriendLink } from "@dish/api/services/people/friend-links";
import { lockPair } from "@dish/api/services/people/lock-pair";
import { eitherWay } from "@dish/api/services/people/ties";
import type { List } from "@dish/domain/http/fields";
import { and, desc, eq, not } from "drizzle-orm";

async function endTies({ db }: Context, one: string, other: string): Promise<void> {
  await db.delete(interests).where(eitherWay([interests.fromId, interests.toId], one, other));
  await db.delete(friendships).where(eitherWay([friendships.userA, friendships.userB], one, other));
  await db
    .delete(photoUnlocks)
    .where(eitherWay([photoUnlocks.viewerId, photoUnlocks.targetId], one, other));
  await db
    .delete(notifications)
    .where(eitherWay([notifications.userId, notifications.aboutUserId], one, other));
}

/** Works on someone hidden too: blocking first must not stop the other from blocking back. */
export async function blockPerson(
  context: ViewerContext,
  blockedId: string,
): Promise<{ blockerId: string; blockedId: string }> {
  const blockerId = context.viewer.id;
  if (blockedId === blockerId) throw fieldProblem("blockedId", "You cannot block yourself.");
  const { other } = await lockPair(context, blockedId);
  const theirBlock = and(eq(blocks.blockerId, blockedId), eq(blocks.blockedId, blockerId));
  const blockedName = (await context.db.$count(blocks, theirBlock)) > 0 ? "" : other.displayName;
  const [isNew] = await context.db
    .insert(blocks)
    .values({ blockerId, blockedId, blockedName, createdAt: context.now })
    .onConflictDoNothing()
    .returning();
  if (isNew) {
    await endTies(context, blockerId, blockedId);
    await barFromFriendLink(context, blockedId);
    await separateInMeets(context, blockerId, blockedId);
    await nudge(context, [blockerId]);
  }
  return { blockerId, blockedId };
}

export async function unblockPerson(context: ViewerContext, blockedId: string): Promise<void> {
  const blockerId = context.viewer.id;
  const [lifted] = await context.db
    .delete(blocks)
    .where(and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId)))
    .returning();
  if (lifted) await nudge(context, [blockerId]);
}

export async function listBlockedPeople(
  { db, viewer }: ViewerContext,
  cursor: string | undefined,
): Promise<List<{ id: string; displayName: string }>> {
  const rows = await db
    .select({ seq: blocks.seq, id: blocks.blockedId, displayName: blocks.blockedName })
    .from(blocks)
    .where(
      and(eq(blocks.blockerId, viewer.id), not(blocks.inherited), beforeCursor(blocks.seq, cursor)),
    )
    .orderBy(desc(blocks.seq))
    .limit(PAGE_LIMIT);
  return pageOf(rows, ({ id, displayName }) => ({ id, displayName }));
}
