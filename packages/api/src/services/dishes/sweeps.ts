import { trends } from "@dish/api/db/schema/discovery";
import type { Context } from "@dish/api/services/core/context";
import { inTransaction } from "@dish/api/services/core/transaction";
import { lte } from "drizzle-orm";
import { refreshTrends } from "./indexing/trends";
import { lockCatalogue } from "./totals";

/** Small enough that an approval never waits long for the lock. */
const BATCH = 500;

export async function ageTrends(context: Context): Promise<boolean> {
  const stale = await context.db
    .select({ dishId: trends.dishId })
    .from(trends)
    .where(lte(trends.staleAt, context.now))
    .limit(BATCH);
  if (stale.length === 0) return false;
  const dishIds = stale.map(({ dishId }) => dishId);
  await inTransaction(context, async (transaction) => {
    await lockCatalogue(transaction);
    await refreshTrends(transaction, dishIds);
  });
  return stale.length === BATCH;
}
