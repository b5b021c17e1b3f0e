import {
  carriedJoins,
  invitations,
  meetMembers,
  meets,
  seatWishes,
} from "@dish/api/db/schema/meets";
import type { Context } from "@dish/api/services/core/context";
import { deleteDue, type SweepStep } from "@dish/api/services/core/sweep-step";
import { BOOK_BEFORE_MS, CONFIRM_BEFORE_MS } from "@dish/domain/meets/schedule";
import { addMs } from "@dish/domain/time/durations";
import { and, eq, exists, gt, inArray, isNull, lt, lte, ne, not, or } from "drizzle-orm";
import { hostIdsOf, memberIdsOf, tell } from "./announce";
import { sendBatch } from "./batches";
import { callOff } from "./cancel";
import {
  invitationIsUnanswered,
  meetIsAnnounced,
  meetIsOpen,
  meetIsStillOn,
  meetIsUnfinished,
} from "./conditions";
import { forEachDue } from "./due";
import { closeDoors } from "./finish";
import { updateMeet } from "./seats";
import { passSeatsOn } from "./waitlist";

function startsWithin(now: Date, ms: number) {
  return and(meetIsAnnounced, gt(meets.startsAt, now), lte(meets.startsAt, addMs(now, ms)));
}

function cancelLateDrafts(context: Context): Promise<boolean> {
  const due = and(meetIsUnfinished, eq(meets.state, "draft"), lte(meets.startsAt, context.now));
  return forEachDue(context, due, (inside, meet) => callOff(inside, meet, {}));
}

/** A meet whose time is up is left to the step that finishes it. */
function closeDoorsAtStart(context: Context): Promise<boolean> {
  const { db, now } = context;
  const invited = db
    .select()
    .from(invitations)
    .where(and(eq(invitations.meetId, meets.id), invitationIsUnanswered));
  const wished = db.select().from(seatWishes).where(eq(seatWishes.meetId, meets.id));
  const due = and(
    meetIsStillOn(now),
    lte(meets.startsAt, now),
    or(exists(invited), exists(wished)),
  );
  return forEachDue(context, due, closeDoors);
}

function passLapsedHoldsOn(context: Context): Promise<boolean> {
  const { db, now } = context;
  const lapsed = db
    .select({ id: seatWishes.meetId })
    .from(seatWishes)
    .where(lte(seatWishes.heldUntil, now));
  return forEachDue(
    context,
    and(inArray(meets.id, lapsed), meetIsOpen, gt(meets.startsAt, now)),
    passSeatsOn,
  );
}

function sendDueBatches(context: Context): Promise<boolean> {
  const { now } = context;
  const due = and(meetIsOpen, lte(meets.nextBatchAt, now), gt(meets.startsAt, now));
  return forEachDue(context, due, sendBatch);
}

/** Only once there is someone to book for. */
function askHostsToBook(context: Context): Promise<boolean> {
  const due = and(
    startsWithin(context.now, BOOK_BEFORE_MS),
    gt(meets.seatsTaken, 1),
    not(meets.booked),
    not(meets.askedToBook),
  );
  return forEachDue(context, due, async (inside, meet) => {
    await updateMeet(inside, meet, { askedToBook: true });
    await tell(inside, meet, { change: "book_table", to: hostIdsOf(meet) });
  });
}

/** Someone who joined on the last day has only just said that they are coming. */
function askGuestsToConfirm(context: Context): Promise<boolean> {
  const due = and(
    startsWithin(context.now, CONFIRM_BEFORE_MS),
    gt(meets.seatsTaken, 1),
    not(meets.askedToConfirm),
  );
  return forEachDue(context, due, async (inside, meet) => {
    await updateMeet(inside, meet, { askedToConfirm: true });
    const unconfirmed = and(
      ne(meetMembers.role, "host"),
      isNull(meetMembers.attendance),
      lt(meetMembers.joinedAt, addMs(meet.startsAt, -CONFIRM_BEFORE_MS)),
    );
    await tell(inside, meet, {
      change: "confirm_seat",
      to: await memberIdsOf(inside, meet.id, unconfirmed),
    });
  });
}

function forgetCarriedJoins(context: Context): Promise<boolean> {
  return deleteDue(context, carriedJoins, lte(carriedJoins.lapsesAt, context.now));
}

export const meetSweeps: SweepStep[] = [
  cancelLateDrafts,
  closeDoorsAtStart,
  passLapsedHoldsOn,
  sendDueBatches,
  askHostsToBook,
  askGuestsToConfirm,
  forgetCarriedJoins,
];
