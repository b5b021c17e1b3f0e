import { offsetOf, offsetPageOf, PAGE_LIMIT } from "@dish/api/db/paging";
import { onlyRow } from "@dish/api/db/rows";
import { reports } from "@dish/api/db/schema/moderation";
import { users } from "@dish/api/db/schema/users";
import { Problem } from "@dish/api/problem";
import type { ViewerContext } from "@dish/api/services/core/context";
import { lockOwnAccount } from "@dish/api/services/core/users";
import { loadCards } from "@dish/api/services/queue/cards";
import { reportIsOpen } from "@dish/api/services/queue/reports";
import type { EndpointRequest, EndpointResponse } from "@dish/domain/http/endpoint";
import type { List } from "@dish/domain/http/fields";
import type * as endpoints from "@dish/domain/moderation/endpoints";
import type { ReportGroup } from "@dish/domain/moderation/endpoints";
import { addMs, DAY_MS } from "@dish/domain/time/durations";
import { and, count, eq, getTableColumns, gt, min, sql } from "drizzle-orm";
import { reportHandlers } from "./registry";
import { reportWaitsFor } from "./waiting";

const REPORTS_A_DAY = 50;

/** Reporting the same thing again replaces one's reason, so nobody can pile reports up. */
export async function createReport(
  context: ViewerContext,
  sent: EndpointRequest<typeof endpoints.createReport>["body"],
): Promise<EndpointResponse<typeof endpoints.createReport>> {
  const { db, now } = context;
  const { id: reporterId } = await lockOwnAccount(context);
  const handler = reportHandlers[sent.targetType];
  const { id: targetId } = await handler.requireVisible(context, sent.targetId);
  const personId = (await handler.cards(context, [targetId])).get(targetId)?.author?.id;
  const report = { ...sent, targetId, reporterId };
  const { id, state } = onlyRow(
    await db
      .insert(reports)
      .values({ ...report, personId, state: "open", createdAt: now })
      .onConflictDoUpdate({
        target: [reports.targetType, reports.targetId, reports.reporterId],
        targetWhere: reportIsOpen,
        set: { reason: report.reason },
      })
      .returning(),
  );
  const sentToday = and(
    eq(reports.reporterId, reporterId),
    gt(reports.createdAt, addMs(now, -DAY_MS)),
  );
  if ((await db.$count(reports, sentToday)) > REPORTS_A_DAY) {
    throw new Problem("too_often", `You can send ${REPORTS_A_DAY} reports in 24 hours.`);
  }
  return { ...report, id, state };
}

/** Reporters take turns: everyone's first report comes before anyone's second. */
export async function listReportGroups(
  context: ViewerContext,
  cursor: string | undefined,
): Promise<List<ReportGroup>> {
  const { db, viewer } = context;
  // Closed accounts count as one, or signing up again would jump the line.
  const reporter = sql`case when ${users.closedAt} is null then ${users.id} end`;
  const turn = sql`row_number() over (partition by ${reporter} order by ${reports.createdAt})`;
  const open = db
    .select({ ...getTableColumns(reports), turn: turn.as("turn") })
    .from(reports)
    .innerJoin(users, eq(users.id, reports.reporterId))
    .where(reportWaitsFor(viewer.id))
    .as("open");
  const firstReportedAt = sql`min(${open.createdAt})`.mapWith(reports.createdAt);
  const rows = await db
    .select({
      kind: open.targetType,
      targetId: open.targetId,
      reportCount: count(),
      reasons: sql<string[]>`(array_agg(${open.reason} order by ${open.createdAt} desc))[1:10]`,
      firstReportedAt,
    })
    .from(open)
    .groupBy(open.targetType, open.targetId)
    .orderBy(min(open.turn), firstReportedAt, open.targetId, open.targetType)
    .limit(PAGE_LIMIT)
    .offset(offsetOf(cursor));
  const { items, nextCursor } = offsetPageOf(rows, cursor);
  const cardOf = await loadCards(items, (kind, ids) => reportHandlers[kind].cards(context, ids));
  return {
    items: items.map(({ kind, ...group }) => ({
      ...group,
      targetType: kind,
      target: cardOf(kind, group.targetId) ?? null,
      firstReportedAt: group.firstReportedAt.toISOString(),
    })),
    nextCursor,
  };
}
