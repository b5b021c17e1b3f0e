import { meetMembers } from "@dish/api/db/schema/meets";
import { fieldProblem, orNotFound, Problem } from "@dish/api/problem";
import type { ViewerContext } from "@dish/api/services/core/context";
import { befriend } from "@dish/api/services/people/friends";
import { lockVisiblePair } from "@dish/api/services/people/lock-pair";
import { AFTERWARDS_MS } from "@dish/domain/meets/schedule";
import { meetTypeRules } from "@dish/domain/meets/types";
import { whoMissedTheMeal } from "@dish/domain/meets/who-came";
import { addMs } from "@dish/domain/time/durations";
import { eq, inArray } from "drizzle-orm";
import { lockMeetAsMember } from "./lock";
import { seatOf } from "./seats";

async function lockFinishedTable(context: ViewerContext, meetId: string) {
  const meet = await lockMeetAsMember(context, meetId);
  if (meet.state !== "done" || addMs(meet.startsAt, AFTERWARDS_MS) <= context.now) {
    throw new Problem("meet_closed", "This is asked for a week, once the meet is done.");
  }
  const table = await context.db.select().from(meetMembers).where(eq(meetMembers.meetId, meetId));
  return { meet, table };
}

/** Nobody is told. It changes what profiles count, and never `participations`. */
export async function sayWhoCame(
  context: ViewerContext,
  meetId: string,
  absentIds: string[],
): Promise<void> {
  const { db, viewer } = context;
  const { table } = await lockFinishedTable(context, meetId);
  if (!absentIds.every((id) => table.some(({ userId }) => userId === id))) {
    throw fieldProblem("absentIds", "Someone named here had no seat.");
  }
  await db.update(meetMembers).set({ absentIds }).where(seatOf(meetId, viewer.id));
  const missed = whoMissedTheMeal(
    table.map((member) => (member.userId === viewer.id ? { ...member, absentIds } : member)),
  );
  await db
    .update(meetMembers)
    .set({ missedMeal: inArray(meetMembers.userId, missed) })
    .where(eq(meetMembers.meetId, meetId));
}

/** The other learns of it only by wanting it too. */
export async function stayInTouch(
  context: ViewerContext,
  meetId: string,
  otherId: string,
  wanted: boolean,
): Promise<{ friend: boolean }> {
  const { db, viewer } = context;
  if (otherId === viewer.id) throw fieldProblem("userId", "Choose someone else at the table.");
  await lockVisiblePair(context, otherId);
  const { meet, table } = await lockFinishedTable(context, meetId);
  if (meetTypeRules[meet.type].followUp !== "stay_in_touch") {
    throw new Problem("forbidden", "This type of meet does not offer that.");
  }
  const wishesOf = (id: string) =>
    orNotFound(
      table.find(({ userId }) => userId === id),
      "person",
    ).staysInTouchWith;
  const save = (id: string, aboutId: string, isWanted: boolean) => {
    const rest = wishesOf(id).filter((each) => each !== aboutId);
    const staysInTouchWith = isWanted ? [...rest, aboutId] : rest;
    return db.update(meetMembers).set({ staysInTouchWith }).where(seatOf(meetId, id));
  };
  const friend = wishesOf(otherId).includes(viewer.id) && wanted;
  // A wish that came true is spent, so that one tap cannot undo a later parting.
  await save(viewer.id, otherId, wanted && !friend);
  if (friend) {
    await save(otherId, viewer.id, false);
    await befriend(context, otherId);
  }
  return { friend };
}

export async function dismissAfterwards(context: ViewerContext, meetId: string): Promise<void> {
  await lockMeetAsMember(context, meetId);
  await context.db
    .update(meetMembers)
    .set({ afterwardsDismissed: true })
    .where(seatOf(meetId, context.viewer.id));
}
