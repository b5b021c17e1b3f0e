import { invitations, meets } from "@dish/api/db/schema/meets";
import type { Context } from "@dish/api/services/core/context";
import { and, eq, exists, gt, lte } from "drizzle-orm";
import { sendBatch } from "./batches";
import { callOff } from "./cancel";
import { invitationIsUnanswered, meetIsOpen, meetIsUnfinished } from "./conditions";
import { forEachDue } from "./due";
import { expireInvitations } from "./expire";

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

function sendDueBatches(context: Context): Promise<void> {
  const { now } = context;
  const due = and(meetIsOpen, lte(meets.nextBatchAt, now), gt(meets.startsAt, now));
  return forEachDue(context, due, sendBatch);
}

export const meetSweeps = [cancelLateDrafts, expireInvitationsAtStart, sendDueBatches];
