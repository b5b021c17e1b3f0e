import { onlyRow } from "@dish/api/db/rows";
import { friendships } from "@dish/api/db/schema/people";
import { Problem } from "@dish/api/problem";
import type { ViewerContext } from "@dish/api/services/core/context";
import { notify, nudge } from "@dish/api/services/core/notify";
import { readPerson } from "@dish/api/services/core/person";
import { lockOwnAccount } from "@dish/api/services/core/users";
import type { Friendship } from "@dish/domain/people/friends";
import type { Person } from "@dish/domain/people/person";
import { barFromFriendLink, ownerOfFriendLink } from "./friend-links";
import { lockVisiblePair } from "./lock-pair";
import { eitherWay } from "./ties";

function friendshipOf(one: string, other: string) {
  return eitherWay([friendships.userA, friendships.userB], one, other);
}

function friendshipWith(id: string) {
  return { aboutUserId: id, repeatKey: `friend:${id}` };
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

/** Makes the viewer and another friends, and tells the other. It answers 404 across a block. */
export async function befriend(context: ViewerContext, otherId: string): Promise<Friendship> {
  const { db, now } = context;
  const { self } = await lockVisiblePair(context, otherId);
  const [userA, userB] = self.id < otherId ? [self.id, otherId] : [otherId, self.id];
  const [isNew] = await db
    .insert(friendships)
    .values({ userA, userB, createdAt: now })
    .onConflictDoNothing()
    .returning();
  if (isNew) {
    await notify(context, {
      userId: otherId,
      ...friendshipWith(self.id),
      event: { type: "friend.added", userId: self.id, displayName: self.displayName },
    });
  }
  const { createdAt } =
    isNew ?? onlyRow(await db.select().from(friendships).where(friendshipOf(userA, userB)));
  return { userA, userB, createdAt: createdAt.toISOString() };
}

export async function acceptFriendLink(context: ViewerContext, token: string): Promise<Friendship> {
  const ownerId = await ownerOfFriendLink(context, token);
  if (ownerId === context.viewer.id) throw new Problem("own_link", "This is your own friend link.");
  const friendship = await befriend(context, ownerId);
  // Again under the pair's lock, since the owner may have removed the viewer meanwhile.
  await ownerOfFriendLink(context, token);
  return friendship;
}

export async function removeFriend(context: ViewerContext, friendId: string): Promise<void> {
  const { db, viewer } = context;
  await lockOwnAccount(context);
  const [ended] = await db.delete(friendships).where(friendshipOf(viewer.id, friendId)).returning();
  if (!ended) return;
  await barFromFriendLink(context, friendId);
  await nudge(context, [friendId], { type: "refresh" }, friendshipWith(viewer.id));
}
