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
  const mondays = Array.from({ length: ACTIVITY_WEEKS }, (_, weeks) =>
    utcDay(addMs(monday, -7 * weeks * DAY_MS)),
  );
  const starts = sql`${sql.param(mondays.toReversed().map((day) => `${day}T00:00Z`))}::timestamptz[]`;

  async function byWeeksAgo(table: typeof users | typeof reviews | typeof meets, where?: SQL) {
    const week = sql<number>`width_bucket(${table.createdAt}, ${starts})`;
    const rows = await db
      .select({ week, count: count() })
      .from(table)
      .where(and(gte(table.createdAt, sql`(${starts})[1]`), where))
      .groupBy(sql`1`);
    return (weeks: number) => rows.find((row) => row.week === ACTIVITY_WEEKS - weeks)?.count ?? 0;
  }

  const signUpsOf = await byWeeksAgo(users);
  const reviewsOf = await byWeeksAgo(reviews, reviewIsApproved);
  const meetsOf = await byWeeksAgo(meets);
  return {
    items: mondays.map((startsOn, weeksAgo) => ({
      startsOn,
      signUps: signUpsOf(weeksAgo),
      reviews: reviewsOf(weeksAgo),
      meets: meetsOf(weeksAgo),
    })),
  };
}
