import { reviews } from "@dish/api/db/schema/reviews";
import { users } from "@dish/api/db/schema/users";
import { orNotFound } from "@dish/api/problem";
import type { Context } from "@dish/api/services/core/context";
import { reviewIsApproved, type UserRef } from "@dish/api/services/core/visibility";
import { NEWCOMER_DAYS, type PersonRecord } from "@dish/domain/people/record";
import { utcDay } from "@dish/domain/time/days";
import { addMs, DAY_MS } from "@dish/domain/time/durations";
import { and, eq, inArray, type SQL, sql } from "drizzle-orm";

/** For several people in one query. Meets are a floor above, so the caller says how meals count. */
export async function recordsOf(
  { db, now }: Context,
  ids: string[],
  mealCountOf: (userId: UserRef) => SQL,
): Promise<(id: string) => PersonRecord> {
  const personId = sql`${users}.id`;
  const rows = await db
    .select({
      id: users.id,
      createdAt: users.createdAt,
      reviewCount: db.$count(reviews, and(eq(reviews.authorId, personId), reviewIsApproved)),
      meals: sql`${mealCountOf(personId)}`.mapWith(Number),
    })
    .from(users)
    .where(inArray(users.id, ids));
  const byId = new Map(rows.map((row) => [row.id, row]));
  return (id) => {
    const { createdAt, reviewCount, meals } = orNotFound(byId.get(id), "person");
    const newcomer = createdAt > addMs(now, -NEWCOMER_DAYS * DAY_MS);
    const memberSince = `${utcDay(createdAt).slice(0, 7)}-01`;
    return { memberSince, newcomer, reviewCount, meals };
  };
}
