import { meetMembers, seatWishes } from "@dish/api/db/schema/meets";
import { orNotFound, Problem } from "@dish/api/problem";
import type { Context, ViewerContext } from "@dish/api/services/core/context";
import { eq } from "drizzle-orm";
import { announceSeat, hostIdsOf, refreshScreens, seatKey } from "./announce";
import {
  lockMeetAsHost,
  lockVisibleMeet,
  type MeetRow,
  refuseIfOver,
  refuseIfStarted,
  roleIn,
} from "./lock";
import { type JoinFate, seatOf, unseat } from "./seats";
import { endWishes, passSeatsOn } from "./waitlist";

/** Frees the person's seat, or ends their wish for one. `isNamed` is false for an account that is going. */
export async function withdrawFrom(
  context: Context,
  meet: MeetRow,
  userId: string,
  { isNamed }: { isNamed: boolean },
): Promise<void> {
  const [member] = await context.db.select().from(meetMembers).where(seatOf(meet.id, userId));
  if (!member) {
    const ended = await endWishes(context, meet, { where: eq(seatWishes.userId, userId) });
    if (ended.length === 0) return;
    await passSeatsOn(context, meet);
    return refreshScreens(context, meet, hostIdsOf(meet), `${seatKey(meet, userId)}:withdrawn`);
  }
  const isExcused = member.changedTerms.length > 0 && meet.startsAt > context.now;
  const left = await unseat(context, meet, userId, isExcused ? "given_back" : undefined);
  await passSeatsOn(context, left);
  const aboutUserId = isNamed ? userId : undefined;
  await announceSeat(context, left, userId, { change: "left", to: hostIdsOf(left), aboutUserId });
  await refreshScreens(context, meet, [userId]);
}

/** The notice is the same whatever the cause, so that they learn not to come and nothing more. */
export async function takeSeatFrom(
  context: Context,
  meet: MeetRow,
  userId: string,
  { fate, isTold = true }: { fate?: JoinFate; isTold?: boolean },
): Promise<MeetRow> {
  const without = await unseat(context, meet, userId, fate);
  await passSeatsOn(context, without);
  await announceSeat(context, without, userId, { change: "seat_lost", to: isTold ? [userId] : [] });
  return without;
}

/** Allowed during the meal too: nobody should have to stay on the list of a table they fled. */
export async function leaveMeet(context: ViewerContext, meetId: string): Promise<void> {
  const meet = await lockVisibleMeet(context, meetId);
  const role = await roleIn(context, meetId, context.viewer.id);
  if (role) refuseIfOver(meet, context.now);
  if (role === "host") throw new Problem("host_cannot_leave", "The host can only cancel.");
  await withdrawFrom(context, meet, context.viewer.id, { isNamed: true });
}

export async function removeGuest(
  context: ViewerContext,
  meetId: string,
  guestId: string,
): Promise<void> {
  const meet = await lockMeetAsHost(context, meetId);
  const role = await roleIn(context, meetId, guestId);
  orNotFound(role === "guest" ? role : null, "guest");
  refuseIfStarted(meet, context.now);
  await takeSeatFrom(context, meet, guestId, { fate: "barred" });
}
