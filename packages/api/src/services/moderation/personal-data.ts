import { queueEntries, reports } from "@dish/api/db/schema/moderation";
import type { Context, ViewerContext } from "@dish/api/services/core/context";
import { reportIsOpen } from "@dish/api/services/queue/reports";
import { and, eq, getTableColumns, not, or } from "drizzle-orm";

export function exportReports({ db, viewer }: ViewerContext): Promise<Record<string, unknown>[]> {
  // Who owns a place, or wrote a former member's review, is not the reporter's to know.
  const { personId: _hidden, ...columns } = getTableColumns(reports);
  return db.select(columns).from(reports).where(eq(reports.reporterId, viewer.id));
}

/** Open reports by or about the person stay until they are decided. */
export async function eraseFromModeration({ db }: Context, id: string): Promise<void> {
  await db.delete(queueEntries).where(eq(queueEntries.authorId, id));
  const about = and(eq(reports.targetType, "user"), eq(reports.personId, id));
  await db.delete(reports).where(and(or(eq(reports.reporterId, id), about), not(reportIsOpen)));
}
