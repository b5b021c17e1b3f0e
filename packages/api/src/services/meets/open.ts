import { invitations } from "@dish/api/db/schema/meets";
import { users } from "@dish/api/db/schema/users";
import type { Context } from "@dish/api/services/core/context";
import { friendIdsOf } from "@dish/api/services/people/ties";
import { and, eq, inArray } from "drizzle-orm";
import { announceInvitations } from "./announce";
import { hasRoomFor, sendBatch } from "./batches";
import { isInvitable } from "./conditions";
import type { MeetRow } from "./lock";

export async function inviteFriendsOf(
  context: Context,
  meet: MeetRow,
  hostId: string,
): Promise<void> {
  const { db, now } = context;
  const friends = await db
    .select({ id: users.id })
    .from(users)
    .where(
      and(inArray(users.id, friendIdsOf(hostId)), isInvitable(meet), hasRoomFor(meet.hostId, now)),
    );
  if (friends.length === 0) return;
  const free = { meetId: meet.id, fromUserId: hostId, reason: "friends", state: "sent" } as const;
  const sent = await db
    .insert(invitations)
    .values(friends.map(({ id }) => ({ ...free, toUserId: id, createdAt: now })))
    .onConflictDoNothing()
    .returning();
  await announceInvitations(context, meet, sent);
}

/** Invites whoever the meet is for and has not been asked yet. A draft invites nobody. */
export async function inviteAudience(context: Context, meet: MeetRow): Promise<void> {
  if (meet.state === "draft") return;
  const released = await context.db
    .update(invitations)
    .set({ state: "sent", createdAt: context.now })
    .where(and(eq(invitations.meetId, meet.id), eq(invitations.state, "held")))
    .returning();
  await announceInvitations(context, meet, released);
  if (meet.state === "full") return;
  if (meet.audience === "private") await inviteFriendsOf(context, meet, meet.hostId);
  if (!meet.nextBatchAt) await sendBatch(context, meet);
}
