import { reports } from "@dish/api/db/schema/moderation";
import type { Context } from "@dish/api/services/core/context";
import { notify } from "@dish/api/services/core/notify";
import { and, eq, inArray, type SQL } from "drizzle-orm";

type Listed = "dish" | "place";

function openOn(targetType: Listed, targetIds: string[]): SQL | undefined {
  return and(
    eq(reports.state, "open"),
    eq(reports.targetType, targetType),
    inArray(reports.targetId, targetIds),
  );
}

/** After a merge. Someone who reported both keeps one report. */
export async function passOnReports(
  { db }: Context,
  targetType: Listed,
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

/** For reports that another decision has answered. */
export async function upholdReports(
  context: Context,
  targetType: Listed,
  targetIds: string[],
): Promise<void> {
  const upheld = await context.db
    .update(reports)
    .set({ state: "actioned" })
    .where(openOn(targetType, targetIds))
    .returning({ userId: reports.reporterId });
  const event = { type: "report.resolved", targetType, outcome: "actioned" } as const;
  const userIds = new Set(upheld.map(({ userId }) => userId));
  await notify(context, ...[...userIds].map((userId) => ({ userId, event })));
}
