import { meetMembers } from "@dish/api/db/schema/meets";
import type { ViewerContext } from "@dish/api/services/core/context";
import type { Attendance } from "@dish/domain/meets/meet";
import { and, eq, type SQL } from "drizzle-orm";
import { announceChange } from "./announce";
import { lockMeetAsMember, refuseIfOver } from "./lock";

function ownSeat({ viewer }: ViewerContext, meetId: string): SQL | undefined {
  return and(eq(meetMembers.meetId, meetId), eq(meetMembers.userId, viewer.id));
}

export async function setAttendance(
  context: ViewerContext,
  meetId: string,
  attendance: Attendance | null,
): Promise<void> {
  const meet = await lockMeetAsMember(context, meetId);
  refuseIfOver(meet, context.now);
  await context.db.update(meetMembers).set({ attendance }).where(ownSeat(context, meetId));
  await announceChange(context, meet);
}

export async function dismissAfterwards(context: ViewerContext, meetId: string): Promise<void> {
  await lockMeetAsMember(context, meetId);
  await context.db
    .update(meetMembers)
    .set({ afterwardsDismissed: true })
    .where(ownSeat(context, meetId));
}
