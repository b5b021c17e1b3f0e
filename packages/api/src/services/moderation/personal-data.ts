import { queueEntries, reports } from "@dish/api/db/schema/moderation";
import type { Context, ViewerContext } from "@dish/api/services/core/context";
import { and, eq } from "drizzle-orm";

export function exportReports({
  db,
  viewer,
}: ViewerContext): Promise<(typeof reports.$inferSelect)[]> {
  return db.select().from(reports).where(eq(reports.reporterId, viewer.id));
}

export async function eraseFromModeration({ db }: Context, id: string): Promise<void> {
  await db.delete(queueEntries).where(eq(queueEntries.authorId, id));
  await db.delete(reports).where(eq(reports.reporterId, id));
  await db.delete(reports).where(and(eq(reports.targetType, "user"), eq(reports.targetId, id)));
}
