import { meetMembers, meets } from "@dish/api/db/schema/meets";
import type { UserRef } from "@dish/api/services/core/visibility";
import { countedMeetTypes } from "@dish/domain/meets/types";
import { inArray, type SQL, sql } from "drizzle-orm";

/** On `meet_members` joined to `meets`: this person came to this meal, and had company. */
export const mealWasShared: SQL = sql`(${meets.state} = 'done' and ${meets.seatsTaken} > 1
  and not ${meetMembers.missedMeal})`;

function countMeals(userId: UserRef, role: SQL): SQL<number> {
  return sql`(${sql`
    select count(*)::int from ${meetMembers} join ${meets} on ${meets.id} = ${meetMembers.meetId}
    where ${meetMembers.userId} = ${userId} and ${role}
      and ${mealWasShared} and ${inArray(meets.type, countedMeetTypes)}
  `})`;
}

/** A profile's figure. Like `participations`, it tells of no romantic meal. */
export function mealsSharedBy(userId: UserRef): SQL<number> {
  return countMeals(userId, sql`true`);
}

export function mealsHostedBy(userId: UserRef): SQL<number> {
  return countMeals(userId, sql`${meetMembers.role} <> 'guest'`);
}
