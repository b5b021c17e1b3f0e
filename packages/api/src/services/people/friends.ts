import { onlyRow } from "@dish/api/db/rows";
import { friendships } from "@dish/api/db/schema/people";
import { Problem } from "@dish/api/problem";
import type { ViewerContext } from "@dish/api/services/core/context";
import { notify, nudge } from "@dish/api/services/core/notify";
import { readPerson } from "@dish/api/services/core/person";
import type { Friendship } from "@dish/domain/people/friends";
import type { Person } from "@dish/domain/people/person";
import { ownerOfFriendLink } from "./friend-links";
import { lockVisiblePair } from "./lock-pair";
import { eitherWay } from "./ties";

function friendshipOf(one: string, other: string) {
  return eitherWay([friendships.userA, friendships.userB], one, other);
}

export async function previewFriendLink(
  context: ViewerContext,
  token: string,
): Promise<{ owner: Person; friend: boolean }> {
  const ownerId = await ownerOfFriendLink(context, token);
  const [owner, ties] = await Promise.all([
    readPerson(context, ownerId),
    context.db.$count(friendships, friendshipOf(context.viewer.id, ownerId)),
  ]);
  return { owner, friend: ties > 0 };
}

export async function acceptFriendLink(context: ViewerContext, token: string): Promise<Friendship> {
  const { db, now, viewer } = context;
  const ownerId = await ownerOfFriendLink(context, token);
  if (ownerId === viewer.id) throw new Problem("own_link", "This is your own friend link.");
  const { self } = await lockVisiblePair(context, ownerId);
  const [userA, userB] = viewer.id < ownerId ? [viewer.id, ownerId] : [ownerId, viewer.id];
  const [isNew] = await db
    .insert(friendships)
    .values({ userA, userB, createdAt: now })
    .onConflictDoNothing()
    .returning();
  if (isNew) {
    await notify(context, {
      userId: ownerId,
      aboutUserId: self.id,
      event: { type: "friend.added", userId: self.id, displayName: self.displayName },
    });
  }
  const { createdAt } =
    isNew ?? onlyRow(await db.select().from(friendships).where(friendshipOf(userA, userB)));
  return { userA, userB, createdAt: createdAt.toISOString() };
}

export async function removeFriend(context: ViewerContext, friendId: string): Promise<void> {
  const [ended] = await context.db
    .delete(friendships)
    .where(friendshipOf(context.viewer.id, friendId))
    .returning();
  if (ended) await nudge(context, [friendId]);
}
