import { invitations, meetJoins, meets } from "@dish/api/db/schema/meets";
import type { Context, ViewerContext } from "@dish/api/services/core/context";
import { withdrawFromQueue } from "@dish/api/services/queue/enqueue";
import type { CancelCause } from "@dish/domain/meets/meet";
import { and, eq, gt, inArray, or, type SQL } from "drizzle-orm";
import { announceChange, hopefulIdsOf, invitationKey, memberIdsOf, tell } from "./announce";
import { invitationIsUnanswered, meetIsUnfinished } from "./conditions";
import { expireInvitations, refundInvitations, unsendInvitations } from "./expire";
import { lockMeetAsHost, lockMeets, type MeetRow, refuseIfStarted } from "./lock";
import { updateMeet } from "./seats";
import { endWishes } from "./waitlist";

interface Cancellation {
  /** Whoever brought it about, and so needs no telling. */
  byId?: string;
  /** A moderator's, for the members. */
  reason?: string;
  cause?: CancelCause;
}

export async function callOff(
  context: Context,
  meet: MeetRow,
  { byId, reason, cause }: Cancellation,
): Promise<void> {
  await updateMeet(context, meet, {
    state: "cancelled",
    cancelReason: reason,
    cancelCause: cause,
    nextBatchAt: null,
    revision: meet.revision + 1,
  });
  await context.db
    .update(meetJoins)
    .set({ state: "given_back" })
    .where(and(eq(meetJoins.meetId, meet.id), eq(meetJoins.state, "counted")));
  const hopefuls = await hopefulIdsOf(context, meet.id);
  const members = await memberIdsOf(context, meet.id);
  const toMeet = eq(invitations.meetId, meet.id);
  await unsendInvitations(context, and(toMeet, eq(invitations.state, "held")));
  await expireInvitations(context, toMeet);
  await refundInvitations(context, toMeet);
  await endWishes(context, meet);
  await withdrawFromQueue(context, "meet", meet.id);

  const others = (ids: string[]) => ids.filter((id) => id !== byId);
  const change = cause === "plan_declined" ? cause : "cancelled";
  await announceChange(context, meet, { change, to: others(members), reason });
  await tell(context, meet, {
    change: "cancelled",
    to: others(hopefuls),
    repeatKey: invitationKey(meet),
  });
}

/** Not after the start, or a meal that took place would give back its joins and coins. */
export async function cancelMeet(context: ViewerContext, meetId: string): Promise<void> {
  const meet = await lockMeetAsHost(context, meetId);
  if (meet.state === "cancelled") return;
  refuseIfStarted(meet, context.now);
  await callOff(context, meet, { byId: meet.hostId });
}

/** A plan for two that is still unanswered rests on an interest, and ends with it. */
export async function endPlansWith(
  context: ViewerContext,
  otherId: string,
  { tellsInvitee } = { tellsInvitee: true },
): Promise<void> {
  const { db, now, viewer } = context;
  const sent = (fromId: string, toId: string): SQL | undefined =>
    and(eq(invitations.fromUserId, fromId), eq(invitations.toUserId, toId));
  const planned = db
    .select({ id: invitations.meetId })
    .from(invitations)
    .where(
      and(
        or(sent(viewer.id, otherId), sent(otherId, viewer.id)),
        eq(invitations.reason, "planned"),
        invitationIsUnanswered,
      ),
    );
  const coming = and(inArray(meets.id, planned), meetIsUnfinished, gt(meets.startsAt, now));
  for (const meet of await lockMeets(context, coming)) {
    if (!tellsInvitee) await unsendInvitations(context, eq(invitations.meetId, meet.id));
    const cause = meet.hostId === viewer.id ? undefined : "plan_declined";
    await callOff(context, meet, { byId: viewer.id, cause });
  }
}
