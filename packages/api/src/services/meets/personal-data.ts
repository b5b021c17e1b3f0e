import { dishes } from "@dish/api/db/schema/catalogue";
import { invitations, meetJoins, meetMembers, meets, seatWishes } from "@dish/api/db/schema/meets";
import { places } from "@dish/api/db/schema/places";
import type { Context } from "@dish/api/services/core/context";
import { and, eq, isNull, notInArray, or, sql } from "drizzle-orm";
import { meetVisibleTo } from "./conditions";
import { forgetDatingUnlessOptedIn, getDating } from "./dating";

/** The person's own seats, answers and descriptions, and no list of who else was there. */
export function exportMeets({ db }: Context, userId: string): Promise<Record<string, unknown>[]> {
  return db
    .select({
      id: meets.id,
      dish: dishes.name,
      place: places.name,
      startsAt: meets.startsAt,
      timeZone: meets.timeZone,
      type: meets.type,
      choices: meets.choices,
      seats: meets.seats,
      state: meets.state,
      role: meetMembers.role,
      attendance: meetMembers.attendance,
      field: meetMembers.field,
      aim: meetMembers.aim,
      staysOn: meetMembers.staysOn,
      saidAbsent: meetMembers.absentIds,
      staysInTouchWith: meetMembers.staysInTouchWith,
      title: sql`case when ${meets.hostId} = ${userId} then ${meets.title} end`,
      joinedAt: meetMembers.joinedAt,
      description: sql`case when ${meets.hostId} = ${userId} then ${meets.description} end`,
    })
    .from(meetMembers)
    .innerJoin(meets, eq(meets.id, meetMembers.meetId))
    .innerJoin(dishes, eq(dishes.id, meets.dishId))
    .innerJoin(places, eq(places.id, dishes.placeId))
    .where(eq(meetMembers.userId, userId))
    .orderBy(meets.startsAt, meets.id);
}

/**
 * Those received, and those paid for. The people behind them are not this person's data, nor is
 * what has become of a meet that they can no longer see.
 */
function exportInvitations({ db }: Context, userId: string): Promise<Record<string, unknown>[]> {
  const received = and(eq(invitations.toUserId, userId), notInArray(invitations.state, ["held"]));
  const paidFor = and(eq(invitations.fromUserId, userId), eq(invitations.reason, "personal"));
  return db
    .select({
      meetId: invitations.meetId,
      dish: dishes.name,
      startsAt: meets.startsAt,
      direction: sql`case when ${received} then 'received' else 'sent' end`,
      reason: invitations.reason,
      state: sql`case when ${received} then ${invitations.state} end`,
      createdAt: invitations.createdAt,
    })
    .from(invitations)
    .leftJoin(meets, and(eq(meets.id, invitations.meetId), meetVisibleTo(userId)))
    .leftJoin(dishes, eq(dishes.id, meets.dishId))
    .where(or(received, paidFor))
    .orderBy(invitations.seq);
}

export async function exportMeetWishes(
  context: Context,
  userId: string,
): Promise<Record<string, unknown>> {
  return {
    invitations: await exportInvitations(context, userId),
    seatsWanted: await context.db
      .select({ meetId: seatWishes.meetId, state: seatWishes.state })
      .from(seatWishes)
      .where(eq(seatWishes.userId, userId)),
    dating: await getDating(context, userId),
  };
}

export async function eraseFromMeets(context: Context, id: string): Promise<void> {
  const { db } = context;
  await forgetDatingUnlessOptedIn(context, id, []);
  await db.delete(seatWishes).where(eq(seatWishes.userId, id));
  await db
    .update(meetMembers)
    .set({ field: null, aim: null, staysOn: null, staysInTouchWith: [] })
    .where(eq(meetMembers.userId, id));
  await db.delete(meetJoins).where(eq(meetJoins.userId, id));
  // Automatic invitations tell where someone lives. A paid one stays, for its sender's refund.
  await db
    .delete(invitations)
    .where(and(eq(invitations.toUserId, id), isNull(invitations.fromUserId)));
  await db
    .update(meets)
    .set({ title: null, description: null, descStatus: null, descRejectionReason: null })
    .where(eq(meets.hostId, id));
}
