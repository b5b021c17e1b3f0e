import { rowsOf } from "@dish/api/db/rows";
import { inTransaction } from "@dish/api/services/core/transaction";
import { sql } from "drizzle-orm";

/**
 * The pages that `work` reads, from the tables and indexes whose names fit a pattern. Unlike a time,
 * that is the same on any machine.
 */
export function pagesReadIn(context, work, pattern = ""): Promise<number> {
  const query = sql`select sum(pg_stat_get_xact_blocks_fetched(oid))::int as pages from pg_class
    where relnamespace = 'public'::regnamespace and relname ~ ${pattern}`;
  return inTransaction(context, async (transaction) => {
    const soFar = async () => (await rowsOf(transaction.db, query))[0].pages;
    const before = await soFar();
    await work(transaction);
    return (await soFar()) - before;
  });
}
