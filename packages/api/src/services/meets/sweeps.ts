import { DONE_AFTER_MS } from "@dish/domain/meets/schedule";
import { meetTypeRules } from "@dish/domain/meets/types";
import { addMs } from "@dish/domain/time/durations";
import { and, eq, exists, gt, inArray, lte, type SQL, sql } from "drizzle-orm";
import { invitations, meets } from "../../db/schema/meets";
import { users } from "../../db/schema/users";
import { grantEarnedAchievements } from "../achievements/grant";
import type { Context } from "../context";
import { inTransaction } from "../transaction";
import { announceChange, memberIdsOf } from "./announce";
import { sendBatch } from "./batches";
import { callOff } from "./cancel";
import {
  invitationIsUnanswered,
  meetIsAnnounced,
  meetIsOpen,
  meetIsUnfinished,
} from "./conditions";
import { expireInvitations } from "./expire";
import { lockMeets, type MeetRow } from "./lock";
import { updateMeet } from "./seats";

/** One transaction a meet. `due` is checked again under its lock, so two servers act once. */
async function forEachDue(
  context: Context,
  due: SQL | undefined,
  act: (context: Context, meet: MeetRow) => Promise<void>,
): Promise<void> {
  const found = await context.db
    .select({ id: meets.id })
    .from(meets)
    .where(due)
    .orderBy(meets.startsAt);
  for (const { id } of found) {
    await inTransaction(context, async (inside) => {
      const [meet] = await lockMeets(inside, and(eq(meets.id, id), due));
      if (meet) await act(inside, meet);
    }).catch((err: unknown) =>
      context.platform.logger.error({ err }, `sweeping meet ${id} failed`),
    );
  }
}

function cancelLateDrafts(context: Context): Promise<void> {
  const due = and(meetIsUnfinished, eq(meets.state, "draft"), lte(meets.startsAt, context.now));
  return forEachDue(context, due, (inside, meet) => callOff(inside, meet, {}));
}

function expireInvitationsAtStart(context: Context): Promise<void> {
  const unanswered = context.db
    .select()
    .from(invitations)
    .where(and(eq(invitations.meetId, meets.id), invitationIsUnanswered));
  const due = and(meetIsUnfinished, lte(meets.startsAt, context.now), exists(unanswered));
  return forEachDue(context, due, (inside, meet) =>
    expireInvitations(inside, eq(invitations.meetId, meet.id)),
  );
}

async function finish(context: Context, meet: MeetRow): Promise<void> {
  await updateMeet(context, meet, { state: "done", nextBatchAt: null });
  await announceChange(context, meet);
  if (!meetTypeRules[meet.type].counts) return;
  const members = await memberIdsOf(context, meet.id);
  await context.db
    .update(users)
    .set({ participations: sql`${users.participations} + 1` })
    .where(inArray(users.id, members));
  for (const id of members) {
    await grantEarnedAchievements(context, id, ["hosted", "hostedTypes", "guest"]);
  }
}

function finishMeets(context: Context): Promise<void> {
  const due = and(meetIsAnnounced, lte(meets.startsAt, addMs(context.now, -DONE_AFTER_MS)));
  return forEachDue(context, due, finish);
}

function sendDueBatches(context: Context): Promise<void> {
  const { now } = context;
  const due = and(meetIsOpen, lte(meets.nextBatchAt, now), gt(meets.startsAt, now));
  return forEachDue(context, due, sendBatch);
}

export const meetSweeps = [cancelLateDrafts, expireInvitationsAtStart, finishMeets, sendDueBatches];
