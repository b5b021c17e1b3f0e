import { invitations, meetMembers, meets } from "@dish/api/db/schema/meets";
import type { Context } from "@dish/api/services/core/context";
import { and, eq, inArray } from "drizzle-orm";
import { callOff } from "./cancel";
import { meetIsStillOn } from "./conditions";
import { expireInvitations } from "./expire";
import { giveUpSeat } from "./leave";
import { lockMeets, type MeetRow } from "./lock";

export function lockCurrentMeetsOf(context: Context, userIds: string[]): Promise<MeetRow[]> {
  const theirs = context.db
    .select({ id: meetMembers.meetId })
    .from(meetMembers)
    .where(inArray(meetMembers.userId, userIds));
  return lockMeets(context, and(inArray(meets.id, theirs), meetIsStillOn(context.now)));
}

/** For a closing or a suspension: cancels what the person hosts and frees their other seats. */
export async function leaveAllMeets(context: Context, userId: string): Promise<void> {
  for (const meet of await lockCurrentMeetsOf(context, [userId])) {
    if (meet.hostId === userId) await callOff(context, meet, { byHost: true });
    else await giveUpSeat(context, meet, userId);
  }
  await expireInvitations(context, eq(invitations.toUserId, userId));
  await expireInvitations(context, eq(invitations.fromUserId, userId));
}
