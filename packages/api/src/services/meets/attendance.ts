import { meetMembers } from "@dish/api/db/schema/meets";
import { fieldProblem, Problem } from "@dish/api/problem";
import type { ViewerContext } from "@dish/api/services/core/context";
import type { Attendance, SeatAnswers } from "@dish/domain/meets/meet";
import { meetTypeRules } from "@dish/domain/meets/types";
import { eq } from "drizzle-orm";
import { announceToTable, hostIdsOf, memberIdsOf, tell } from "./announce";
import { lockMeetAsMember, type MeetRow, refuseIfOver } from "./lock";
import { seatOf, updateMeet } from "./seats";

async function lockCurrent(context: ViewerContext, meetId: string): Promise<MeetRow> {
  const meet = await lockMeetAsMember(context, meetId);
  refuseIfOver(meet, context.now);
  return meet;
}

/** Saying that one is coming agrees to whatever the host has changed. */
export async function setAttendance(
  context: ViewerContext,
  meetId: string,
  attendance: Attendance | null,
): Promise<void> {
  const meet = await lockCurrent(context, meetId);
  await context.db
    .update(meetMembers)
    .set({ attendance, ...(attendance && { changedTerms: [] }) })
    .where(seatOf(meetId, context.viewer.id));
  await announceToTable(context, meet);
}

export async function setSeatAnswers(
  context: ViewerContext,
  meetId: string,
  answers: Partial<SeatAnswers>,
): Promise<void> {
  const meet = await lockCurrent(context, meetId);
  const { asksAims, title } = meetTypeRules[meet.type];
  const isAsked = { field: asksAims, aim: asksAims, staysOn: title === "outing" };
  const given = (["field", "aim", "staysOn"] as const).filter(
    (name) => answers[name] !== undefined,
  );
  const stray = given.find((name) => !isAsked[name]);
  if (stray) throw fieldProblem(stray, "This type of meet does not ask that.");
  if (given.length === 0) return;
  await context.db.update(meetMembers).set(answers).where(seatOf(meetId, context.viewer.id));
  await announceToTable(context, meet);
}

export async function setBooking(
  context: ViewerContext,
  meetId: string,
  booked: boolean,
): Promise<void> {
  const meet = await lockCurrent(context, meetId);
  if (!hostIdsOf(meet).includes(context.viewer.id)) {
    throw new Problem("forbidden", "Only a host can do this.");
  }
  if (meet.booked === booked) return;
  await updateMeet(context, meet, { booked });
  const to = booked ? await memberIdsOf(context, meetId, eq(meetMembers.role, "guest")) : [];
  await announceToTable(context, meet);
  await tell(context, meet, { change: "booked", to, repeatKey: `booked:${meetId}` });
}
