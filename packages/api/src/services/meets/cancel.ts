import { invitations, meetJoins } from "@dish/api/db/schema/meets";
import type { Context, ViewerContext } from "@dish/api/services/core/context";
import { withdrawFromQueue } from "@dish/api/services/queue/enqueue";
import type { CancelCause } from "@dish/domain/meets/meet";
import { and, eq } from "drizzle-orm";
import { announceChange, memberIdsOf } from "./announce";
import { expireInvitations, refundInvitations } from "./expire";
import { lockMeetAsHost, type MeetRow, refuseIfStarted } from "./lock";
import { updateMeet } from "./seats";

interface Cancellation {
  /** Left out where the host did not choose it, and so is told too. */
  byHost?: true;
  reason?: string;
  cause?: CancelCause;
}

export async function callOff(
  context: Context,
  meet: MeetRow,
  { byHost, reason, cause }: Cancellation,
): Promise<void> {
  await updateMeet(context, meet, {
    state: "cancelled",
    cancelReason: reason,
    cancelCause: cause,
    nextBatchAt: null,
  });
  await context.db
    .update(meetJoins)
    .set({ state: "given_back" })
    .where(and(eq(meetJoins.meetId, meet.id), eq(meetJoins.state, "counted")));
  const members = await memberIdsOf(context, meet.id);
  const to = members.filter((id) => !(byHost && id === meet.hostId));
  await announceChange(context, meet, { change: "cancelled", to, reason });
  await expireInvitations(context, eq(invitations.meetId, meet.id));
  await refundInvitations(context, eq(invitations.meetId, meet.id));
  await withdrawFromQueue(context, "meet", meet.id);
}

/** Not after the start, or a meal that took place would give back its joins and coins. */
export async function cancelMeet(context: ViewerContext, meetId: string): Promise<void> {
  const meet = await lockMeetAsHost(context, meetId);
  if (meet.state === "cancelled") return;
  refuseIfStarted(meet, context.now);
  await callOff(context, meet, { byHost: true });
}
