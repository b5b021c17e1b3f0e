import { eq, sql } from "drizzle-orm";
import { dishes } from "../../db/schema/catalogue";
import { meetMembers, meets } from "../../db/schema/meets";
import { places } from "../../db/schema/places";
import type { Context } from "../context";

/** The person's own seats and words, and nothing about who else was there. */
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
