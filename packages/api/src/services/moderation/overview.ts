import { meets } from "@dish/api/db/schema/meets";
import { queueEntries, reports } from "@dish/api/db/schema/moderation";
import { reviews } from "@dish/api/db/schema/reviews";
import { users } from "@dish/api/db/schema/users";
import type { Context } from "@dish/api/services/core/context";
import { reviewIsApproved } from "@dish/api/services/core/visibility";
import { ACTIVITY_WEEKS, type Activity, type Backlog } from "@dish/domain/moderation/overview";
import { utcDay } from "@dish/domain/time/days";
import { addMs, DAY_MS } from "@dish/domain/time/durations";
import { and, count, countDistinct, gte, min, type SQL, sql } from "drizzle-orm";
import { entryWaitsFor, reportWaitsFor } from "./waiting";

export async function getBacklog({ db }: Context, moderatorId: string): Promise<Backlog> {
  const content = await db
    .select({ kind: queueEntries.kind, count: count(), since: min(queueEntries.createdAt) })
    .from(queueEntries)
    .where(entryWaitsFor(moderatorId))
    .groupBy(queueEntries.kind)
    .orderBy(min(queueEntries.createdAt));
  const reported = await db
    .select({
      kind: sql<"report">`'report'`,
      count: countDistinct(sql`(${reports.targetType}, ${reports.targetId})`),
      since: min(reports.createdAt),
    })
    .from(reports)
    .where(reportWaitsFor(moderatorId));
  return {
    items: [...content, ...reported].flatMap(({ since, ...waiting }) =>
      since ? { ...waiting, since: since.toISOString() } : [],
    ),
  };
}

export async function getActivity({ db, now }: Context): Promise<Activity> {
  const monday = addMs(now, -((now.getUTCDay() + 6) % 7) * DAY_MS);
  const mondayBefore = (weeks: number) => utcDay(addMs(monday, -7 * weeks * DAY_MS));

  async function byWeek(table: typeof users | typeof reviews | typeof meets, where?: SQL) {
    const week = sql<string>`date_trunc('week', ${table.createdAt} at time zone 'UTC')::date::text`;
    const rows = await db
      .select({ week, count: count() })
      .from(table)
      .where(and(gte(table.createdAt, new Date(mondayBefore(ACTIVITY_WEEKS - 1))), where))
      .groupBy(week);
    return (startsOn: string) => rows.find((row) => row.week === startsOn)?.count ?? 0;
  }

  const signUpsIn = await byWeek(users);
  const reviewsIn = await byWeek(reviews, reviewIsApproved);
  const meetsIn = await byWeek(meets);
  return {
    items: Array.from({ length: ACTIVITY_WEEKS }, (_, weeks) => mondayBefore(weeks)).map((day) => ({
      startsOn: day,
      signUps: signUpsIn(day),
      reviews: reviewsIn(day),
      meets: meetsIn(day),
    })),
  };
}
