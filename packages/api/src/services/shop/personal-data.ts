import { coinTransactions } from "@dish/api/db/schema/coins";
import type { ViewerContext } from "@dish/api/services/core/context";
import { eq, getTableColumns } from "drizzle-orm";

export function exportCoinTransactions({
  db,
  viewer,
}: ViewerContext): Promise<Record<string, unknown>[]> {
  const { seq, reference: _internal, ...columns } = getTableColumns(coinTransactions);
  return db
    .select(columns)
    .from(coinTransactions)
    .where(eq(coinTransactions.userId, viewer.id))
    .orderBy(seq);
}
