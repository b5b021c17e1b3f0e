import { reports } from "@dish/api/db/schema/moderation";
import { users } from "@dish/api/db/schema/users";
import type { Context } from "@dish/api/services/core/context";
import { notify } from "@dish/api/services/core/notify";
import type { ReportTargetType } from "@dish/domain/moderation/kinds";
import { and, eq, inArray, type SQL, sql } from "drizzle-orm";

type Report = typeof reports.$inferSelect;
type Outcome = Exclude<Report["state"], "open">;

export const reportIsOpen: SQL = sql`${reports.state} = 'open'`;

function openOn(targetType: ReportTargetType, targetIds: string[]): SQL | undefined {
  return and(
    reportIsOpen,
    eq(reports.targetType, targetType),
    inArray(reports.targetId, targetIds),
  );
}

/** After a merge. Someone who reported both keeps one report. */
export async function passOnReports(
  { db }: Context,
  targetType: ReportTargetType,
  fromId: string,
  intoId: string,
): Promise<void> {
  const reporters = db
    .select({ id: reports.reporterId })
    .from(reports)
    .where(openOn(targetType, [intoId]));
  await db
    .delete(reports)
    .where(and(openOn(targetType, [fromId]), inArray(reports.reporterId, reporters)));
  await db
    .update(reports)
    .set({ targetId: intoId })
    .where(openOn(targetType, [fromId]));
}

/** Answers the reports that it closed. */
export function closeReports(
  { db }: Context,
  targetType: ReportTargetType,
  targetIds: string[],
  outcome: Outcome,
): Promise<Report[]> {
  return db
    .update(reports)
    .set({ state: outcome })
    .where(openOn(targetType, targetIds))
    .returning();
}

/** A report whose sender has closed their account was kept only for this decision. */
export async function answerReporters(
  context: Context,
  targetType: ReportTargetType,
  decided: Report[],
  outcome: Outcome,
): Promise<void> {
  const senderIsGone = sql`(
    select ${users.closedAt} is not null from ${users} where ${users.id} = ${reports.reporterId}
  )`;
  const erased = await context.db
    .delete(reports)
    .where(
      and(
        inArray(
          reports.id,
          decided.map(({ id }) => id),
        ),
        senderIsGone,
      ),
    )
    .returning();
  const userIds = new Set(decided.map(({ reporterId }) => reporterId));
  for (const { reporterId } of erased) userIds.delete(reporterId);
  const event = { type: "report.resolved", targetType, outcome } as const;
  await notify(context, ...[...userIds].map((userId) => ({ userId, event })));
}

/** For reports that another decision has answered. */
export async function upholdReports(
  context: Context,
  targetType: ReportTargetType,
  targetIds: string[],
): Promise<void> {
  const upheld = await closeReports(context, targetType, targetIds, "actioned");
  await answerReporters(context, targetType, upheld, "actioned");
}
