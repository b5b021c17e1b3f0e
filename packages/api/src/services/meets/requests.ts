import { meetJoins, meets, seatWishes } from "@dish/api/db/schema/meets";
import { users } from "@dish/api/db/schema/users";
import { orNotFound } from "@dish/api/problem";
import type { Context, ViewerContext } from "@dish/api/services/core/context";
import { lockUser } from "@dish/api/services/core/users";
import { and, eq } from "drizzle-orm";
import { tell } from "./announce";
import { hasJoinFor, meetVisibleTo } from "./conditions";
import { admit } from "./join";
import { lockMeetAsHost, type MeetRow, refuseIfStarted, roleIn } from "./lock";
import { endWishes } from "./waitlist";

const MOST_SHOWN = 30;

/** Those who ask and could still take the seat, earliest first. */
export async function askerIdsOf(
  { db, now }: Context,
  meetId: string,
  only?: string,
): Promise<string[]> {
  const askers = await db
    .select({ id: users.id })
    .from(seatWishes)
    .innerJoin(users, eq(users.id, seatWishes.userId))
    .innerJoin(meets, eq(meets.id, seatWishes.meetId))
    .where(
      and(
        eq(seatWishes.meetId, meetId),
        eq(seatWishes.state, "asking"),
        only ? eq(users.id, only) : undefined,
        hasJoinFor(meetId, now),
        meetVisibleTo(users.id),
      ),
    )
    .orderBy(seatWishes.seq)
    .limit(MOST_SHOWN);
  return askers.map(({ id }) => id);
}

async function requireRequest(context: Context, meet: MeetRow, userId: string): Promise<void> {
  refuseIfStarted(meet, context.now);
  orNotFound((await askerIdsOf(context, meet.id, userId))[0], "request");
}

export async function acceptRequest(
  context: ViewerContext,
  meetId: string,
  userId: string,
): Promise<void> {
  const meet = await lockMeetAsHost(context, meetId, userId);
  if ((await roleIn(context, meetId, userId)) === "guest") return;
  await requireRequest(context, meet, userId);
  await admit(context, meet, await lockUser(context, userId), []);
  await tell(context, meet, { change: "accepted", to: [userId], aboutUserId: meet.hostId });
}

/** From then on the meet looks full to them, exactly as if someone else had been chosen. */
export async function declineRequest(
  context: ViewerContext,
  meetId: string,
  userId: string,
): Promise<void> {
  const meet = await lockMeetAsHost(context, meetId, userId);
  await requireRequest(context, meet, userId);
  await context.db
    .insert(meetJoins)
    .values({ meetId, userId, state: "given_back", declined: true, joinedAt: context.now })
    .onConflictDoUpdate({ target: [meetJoins.meetId, meetJoins.userId], set: { declined: true } });
  await endWishes(context, meet, { where: eq(seatWishes.userId, userId), change: "seat_gone" });
}
