import { orNotFound, Problem } from "@dish/api/problem";
import type { Context, ViewerContext } from "@dish/api/services/core/context";
import { nudge } from "@dish/api/services/core/notify";
import { announceChange, hostIdsOf } from "./announce";
import {
  lockMeetAsHost,
  lockVisibleMeet,
  type MeetRow,
  refuseIfOver,
  refuseIfStarted,
  roleIn,
} from "./lock";
import { unseat } from "./seats";

export async function giveUpSeat(context: Context, meet: MeetRow, userId: string): Promise<void> {
  const left = await unseat(context, meet, userId);
  await announceChange(context, left, { change: "left", to: hostIdsOf(left), aboutUserId: userId });
  await nudge(context, [userId], { type: "meet.updated", meetId: meet.id });
}

/** Allowed during the meal too: nobody should have to stay on the list of a table they fled. */
export async function leaveMeet(context: ViewerContext, meetId: string): Promise<void> {
  const meet = await lockVisibleMeet(context, meetId);
  const role = await roleIn(context, meetId, context.viewer.id);
  if (!role) return;
  refuseIfOver(meet, context.now);
  if (role === "host") throw new Problem("host_cannot_leave", "The host can only cancel.");
  await giveUpSeat(context, meet, context.viewer.id);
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
  const without = await unseat(context, meet, guestId, "barred");
  await announceChange(context, without, { change: "seat_lost", to: [guestId] });
}
