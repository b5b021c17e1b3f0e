import { friendships, interests } from "@dish/api/db/schema/people";
import type { UserRef } from "@dish/api/services/core/visibility";
import { type SQL, sql } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";

export function isInterestedIn(fromId: UserRef, toId: UserRef): SQL<boolean> {
  return sql`exists (
    select from ${interests} as mark where mark.from_id = ${fromId} and mark.to_id = ${toId}
  )`;
}

export function interestIsMutual(one: UserRef, other: UserRef): SQL<boolean> {
  return sql`(${isInterestedIn(one, other)} and ${isInterestedIn(other, one)})`;
}

/** A subquery of ids, for `inArray(users.id, …)`. */
export function mutualInterestIdsOf(userId: UserRef): SQL {
  return sql`(
    select sent.to_id from ${interests} as sent
    where sent.from_id = ${userId} and ${isInterestedIn(sql`sent.to_id`, userId)}
  )`;
}

/** A subquery of ids, for `inArray(users.id, …)`. */
export function friendIdsOf(userId: UserRef): SQL {
  return sql`(
    select user_b from ${friendships} where user_a = ${userId}
    union all select user_a from ${friendships} where user_b = ${userId}
  )`;
}

/** For a table whose two columns each name a person: the rows between these two, either way round. */
export function eitherWay([first, second]: [PgColumn, PgColumn], one: string, other: string): SQL {
  return sql`(${first}, ${second}) in ((${one}::uuid, ${other}::uuid), (${other}::uuid, ${one}::uuid))`;
}
