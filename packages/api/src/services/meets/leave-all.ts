import { invitations, meetMembers, meets, seatWishes } from "@dish/api/db/schema/meets";
import type { Context } from "@dish/api/services/core/context";
import { and, eq, inArray, or, sql } from "drizzle-orm";
import { callOff } from "./cancel";
import { invitationIsUnanswered, meetIsStillOn } from "./conditions";
import { recallInvitations } from "./expire";
import { withdrawFrom } from "./leave";
import { lockMeets, type MeetRow } from "./lock";
import { passSeatsOn } from "./waitlist";

/** Those where they have a seat, want one, or are being kept one. */
export function lockCurrentMeetsOf(context: Context, userIds: string[]): Promise<MeetRow[]> {
  const theirs = sql`(
    select ${meetMembers.meetId} from ${meetMembers} where ${inArray(meetMembers.userId, userIds)}
    union select ${seatWishes.meetId} from ${seatWishes} where ${inArray(seatWishes.userId, userIds)}
    union select ${invitations.meetId} from ${invitations}
      where ${inArray(invitations.toUserId, userIds)} and ${invitationIsUnanswered}
        and ${invitations.reason} in ('co_host', 'planned')
  )`;
  return lockMeets(context, and(inArray(meets.id, theirs), meetIsStillOn(context.now)));
}

/** For a closing or a suspension: cancels what the person hosts and frees their other seats. */
export async function leaveAllMeets(context: Context, userId: string): Promise<void> {
  const current = await lockCurrentMeetsOf(context, [userId]);
  const others = current.filter(({ hostId }) => hostId !== userId);
  for (const meet of current) {
    if (meet.hostId === userId) await callOff(context, meet, { byId: userId });
  }
  await recallInvitations(
    context,
    or(eq(invitations.toUserId, userId), eq(invitations.fromUserId, userId)),
  );
  for (const meet of others) {
    if (meet.audience === "unlisted" && meet.startsAt > context.now) {
      await callOff(context, meet, { byId: userId, cause: "plan_declined" });
      continue;
    }
    await passSeatsOn(context, meet);
    await withdrawFrom(context, meet, userId, { isNamed: false });
  }
}
