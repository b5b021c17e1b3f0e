import { invitations, meetJoins, meets } from "@dish/api/db/schema/meets";
import { Problem } from "@dish/api/problem";
import type { ViewerContext } from "@dish/api/services/core/context";
import type { UserRow } from "@dish/api/services/core/users";
import { lockOwnAccount } from "@dish/api/services/core/users";
import { isPremium } from "@dish/domain/coins/premium";
import { FREE_JOINS, nextFreeJoinTime } from "@dish/domain/meets/join-limit";
import { and, desc, eq } from "drizzle-orm";
import { announceChange, hostIdsOf } from "./announce";
import { invitationWaits, noBlockAtTable } from "./conditions";
import { lockVisibleMeet, refuseUnlessSeatIsFree, roleIn } from "./lock";
import { inviteFriendsOf } from "./open";
import { seat } from "./seats";

function refusal(): Problem {
  return new Problem("cannot_join", "You cannot join this meet.");
}

async function refuseOverLimit({ db, now }: ViewerContext, guest: UserRow): Promise<void> {
  if (isPremium(guest.premiumUntil, now)) return;
  const latest = await db
    .select({ joinedAt: meetJoins.joinedAt })
    .from(meetJoins)
    .where(and(eq(meetJoins.userId, guest.id), eq(meetJoins.state, "counted")))
    .orderBy(desc(meetJoins.joinedAt))
    .limit(FREE_JOINS);
  const nextFreeJoinAt = nextFreeJoinTime(
    latest.map(({ joinedAt }) => joinedAt),
    now,
  );
  if (!nextFreeJoinAt) return;
  throw new Problem("join_limit", `Without Premium you can join ${FREE_JOINS} meets in 30 days.`, {
    extra: { nextFreeJoinAt: nextFreeJoinAt.toISOString() },
  });
}

/** Coming back to a meet that one left uses no second join. */
async function countJoin(context: ViewerContext, meetId: string, guest: UserRow): Promise<void> {
  const [earlier] = await context.db
    .select({ state: meetJoins.state })
    .from(meetJoins)
    .where(and(eq(meetJoins.meetId, meetId), eq(meetJoins.userId, guest.id)));
  if (earlier?.state === "barred") throw refusal();
  if (earlier?.state === "counted") return;
  await refuseOverLimit(context, guest);
  const counted = { state: "counted", joinedAt: context.now } as const;
  await context.db
    .insert(meetJoins)
    .values({ meetId, userId: guest.id, ...counted })
    .onConflictDoUpdate({ target: [meetJoins.meetId, meetJoins.userId], set: counted });
}

export async function joinMeet(context: ViewerContext, meetId: string): Promise<void> {
  const { db, viewer } = context;
  // Held by a block and a closing too, and it makes one person's joins count one after another.
  const joiner = await lockOwnAccount(context);
  const meet = await lockVisibleMeet(context, meetId);
  if (await roleIn(context, meetId, viewer.id)) return;
  refuseUnlessSeatIsFree(meet, context.now);
  const isClear = await db.$count(
    meets,
    and(eq(meets.id, meetId), noBlockAtTable(viewer.id, meetId)),
  );
  if (!isClear || joiner.suspensionReason) throw refusal();

  const [accepted] = await db
    .update(invitations)
    .set({ state: "accepted" })
    .where(
      and(eq(invitations.meetId, meetId), eq(invitations.toUserId, viewer.id), invitationWaits),
    )
    .returning({ reason: invitations.reason });
  const role = accepted?.reason === "co_host" ? "co_host" : "guest";
  if (role === "guest") await countJoin(context, meetId, joiner);

  const seated = await seat(context, meet, viewer.id, role);
  await announceChange(context, seated, {
    change: role === "guest" ? "joined" : "co_host_joined",
    to: hostIdsOf(meet),
    aboutUserId: viewer.id,
  });
  if (role === "co_host") await inviteFriendsOf(context, seated, viewer.id);
}
