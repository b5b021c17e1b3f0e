import { dishes } from "@dish/api/db/schema/catalogue";
import { invitations, meetJoins, meetMembers, meets } from "@dish/api/db/schema/meets";
import { places } from "@dish/api/db/schema/places";
import type { Context } from "@dish/api/services/core/context";
import { and, eq, isNull, sql } from "drizzle-orm";

/** The person's own seats and descriptions, and nothing about who else was there. */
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
      joinedAt: meetMembers.joinedAt,
      description: sql`case when ${meets.hostId} = ${userId} then ${meets.description} end`,
    })
    .from(meetMembers)
    .innerJoin(meets, eq(meets.id, meetMembers.meetId))
    .innerJoin(dishes, eq(dishes.id, meets.dishId))
    .innerJoin(places, eq(places.id, dishes.placeId))
    .where(eq(meetMembers.userId, userId))
    .orderBy(meets.startsAt);
}

export async function eraseFromMeets({ db }: Context, id: string): Promise<void> {
  await db.delete(meetJoins).where(eq(meetJoins.userId, id));
  // Automatic invitations tell where someone lives. A paid one stays, for its sender's refund.
  await db
    .delete(invitations)
    .where(and(eq(invitations.toUserId, id), isNull(invitations.fromUserId)));
  await db
    .update(meets)
    .set({ description: null, descStatus: null, descRejectionReason: null })
    .where(eq(meets.hostId, id));
}
