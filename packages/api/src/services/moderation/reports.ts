import { offsetOf, offsetPageOf, PAGE_LIMIT } from "@dish/api/db/paging";
import { onlyRow } from "@dish/api/db/rows";
import { reports } from "@dish/api/db/schema/moderation";
import { fieldProblem, Problem } from "@dish/api/problem";
import type { ViewerContext } from "@dish/api/services/core/context";
import { notify } from "@dish/api/services/core/notify";
import { loadCards } from "@dish/api/services/queue/cards";
import { dishAtPlace, logDecision } from "@dish/api/services/queue/log";
import type { EndpointRequest, EndpointResponse } from "@dish/domain/http/endpoint";
import type { List } from "@dish/domain/http/fields";
import type * as endpoints from "@dish/domain/moderation/endpoints";
import type { ReportGroup } from "@dish/domain/moderation/endpoints";
import { type ReportAction, reportActions } from "@dish/domain/moderation/kinds";
import { and, count, eq, sql } from "drizzle-orm";
import { reportHandlers } from "./registry";

const isOpen = sql`${reports.state} = 'open'`;

/** Reporting the same thing again replaces one's reason, so nobody can pile reports up. */
export async function createReport(
  context: ViewerContext,
  sent: EndpointRequest<typeof endpoints.createReport>["body"],
): Promise<EndpointResponse<typeof endpoints.createReport>> {
  const target = await reportHandlers[sent.targetType].requireVisible(context, sent.targetId);
  const report = { ...sent, targetId: target.id };
  const reporterId = context.viewer.id;
  const { id, state } = onlyRow(
    await context.db
      .insert(reports)
      .values({ ...report, reporterId, state: "open", createdAt: context.now })
      .onConflictDoUpdate({
        target: [reports.targetType, reports.targetId, reports.reporterId],
        targetWhere: isOpen,
        set: { reason: report.reason },
      })
      .returning(),
  );
  return { ...report, id, reporterId, state };
}

export async function listReportGroups(
  context: ViewerContext,
  cursor: string | undefined,
): Promise<List<ReportGroup>> {
  const firstReportedAt = sql`min(${reports.createdAt})`.mapWith(reports.createdAt);
  const rows = await context.db
    .select({
      kind: reports.targetType,
      targetId: reports.targetId,
      reportCount: count(),
      reasons: sql<
        string[]
      >`(array_agg(${reports.reason} order by ${reports.createdAt} desc))[1:10]`,
      firstReportedAt,
    })
    .from(reports)
    .where(isOpen)
    .groupBy(reports.targetType, reports.targetId)
    .orderBy(firstReportedAt, reports.targetId)
    .limit(PAGE_LIMIT)
    .offset(offsetOf(cursor));
  const { items, nextCursor } = offsetPageOf(rows, cursor);
  const cardOf = await loadCards(items, (kind, ids) => reportHandlers[kind].cards(context, ids));
  const groups = items.map(({ kind, ...group }) => ({
    ...group,
    targetType: kind,
    target: cardOf(kind, group.targetId) ?? null,
    firstReportedAt: group.firstReportedAt.toISOString(),
  }));
  // Reports about oneself are for another moderator, who alone should read them.
  return {
    items: groups.filter(({ target }) => target?.author?.id !== context.viewer.id),
    nextCursor,
  };
}

export async function resolveReports(
  context: ViewerContext,
  resolution: EndpointRequest<typeof endpoints.resolveReports>["body"],
): Promise<void> {
  const { targetType, targetId } = resolution;
  const handler = reportHandlers[targetType];
  const target = (await handler.cards(context, [targetId])).get(targetId);
  if (target?.author?.id === context.viewer.id) {
    throw new Problem("conflict_of_interest", "Another moderator must decide a report about you.");
  }
  const outcome = resolution.action === "dismiss" ? "dismissed" : "actioned";
  const closed = await context.db
    .update(reports)
    .set({ state: outcome })
    .where(and(eq(reports.targetType, targetType), eq(reports.targetId, targetId), isOpen))
    .returning({ userId: reports.reporterId });
  if (closed.length === 0) throw new Problem("already_decided", "No report on this is open.");

  if (resolution.action !== "dismiss") {
    const allowed: readonly ReportAction[] = reportActions[targetType];
    if (!allowed.includes(resolution.action)) {
      throw fieldProblem(
        "action",
        `For a ${targetType}, use one of: dismiss, ${allowed.join(", ")}.`,
      );
    }
    if (target) await handler.act(context, targetId, resolution.action, resolution.reason);
  }
  await logDecision(context, {
    ...resolution,
    personId: target?.author?.id,
    subject: target?.dish && target.place && dishAtPlace(target.dish.name, target.place.name),
  });
  const event = { type: "report.resolved", targetType, outcome } as const;
  await notify(context, ...closed.map(({ userId }) => ({ userId, event })));
}
