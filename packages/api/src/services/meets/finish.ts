import { meets } from "@dish/api/db/schema/meets";
import { users } from "@dish/api/db/schema/users";
import type { Context } from "@dish/api/services/core/context";
import { DONE_AFTER_MS } from "@dish/domain/meets/schedule";
import { meetTypeRules } from "@dish/domain/meets/types";
import { addMs } from "@dish/domain/time/durations";
import { and, inArray, lte, type SQL, sql } from "drizzle-orm";
import { announceChange, memberIdsOf } from "./announce";
import { meetIsAnnounced } from "./conditions";
import type { MeetRow } from "./lock";
import { updateMeet } from "./seats";

export function meetIsDueToFinish(now: Date): SQL | undefined {
  return and(meetIsAnnounced, lte(meets.startsAt, addMs(now, -DONE_AFTER_MS)));
}

/** Returns the people for whom the meal counts. */
export async function finishMeet(context: Context, meet: MeetRow): Promise<string[]> {
  await updateMeet(context, meet, { state: "done", nextBatchAt: null });
  await announceChange(context, meet);
  if (!meetTypeRules[meet.type].counts) return [];
  const members = await memberIdsOf(context, meet.id);
  await context.db
    .update(users)
    .set({ participations: sql`${users.participations} + 1` })
    .where(inArray(users.id, members));
  return members;
}
