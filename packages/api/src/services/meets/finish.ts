import { invitations, meets } from "@dish/api/db/schema/meets";
import { users } from "@dish/api/db/schema/users";
import type { Context } from "@dish/api/services/core/context";
import { DONE_AFTER_MS } from "@dish/domain/meets/schedule";
import { meetTypeRules } from "@dish/domain/meets/types";
import { addMs } from "@dish/domain/time/durations";
import { and, eq, inArray, lte, type SQL, sql } from "drizzle-orm";
import { announceToTable, memberIdsOf } from "./announce";
import { meetIsAnnounced } from "./conditions";
import { expireInvitations } from "./expire";
import type { MeetRow } from "./lock";
import { updateMeet } from "./seats";
import { endWishes } from "./waitlist";

export function meetIsDueToFinish(now: Date): SQL | undefined {
  return and(meetIsAnnounced, lte(meets.startsAt, addMs(now, -DONE_AFTER_MS)));
}

export async function closeDoors(context: Context, meet: MeetRow): Promise<void> {
  await expireInvitations(context, eq(invitations.meetId, meet.id));
  await endWishes(context, meet);
}

/** Returns the people for whom the meal counts. */
export async function finishMeet(context: Context, meet: MeetRow): Promise<string[]> {
  await updateMeet(context, meet, { state: "done", nextBatchAt: null });
  await closeDoors(context, meet);
  await announceToTable(context, meet);
  if (!meetTypeRules[meet.type].counts) return [];
  const members = await memberIdsOf(context, meet.id);
  await context.db
    .update(users)
    .set({ participations: sql`${users.participations} + 1` })
    .where(inArray(users.id, members));
  return members;
}
