import { rowsOf } from "@dish/api/db/rows";
import { inTransaction } from "@dish/api/services/core/transaction";
import { sql } from "drizzle-orm";

const SO_FAR = sql`select sum(pg_stat_get_xact_blocks_fetched(oid))::int as pages
  from pg_class where relnamespace = 'public'::regnamespace`;

/** The pages of tables and indexes that `work` reads, which unlike a time is the same on any machine. */
export function pagesReadIn(context, work): Promise<number> {
  return inTransaction(context, async (transaction) => {
    const soFar = async () => (await rowsOf(transaction.db, SO_FAR))[0].pages;
    const before = await soFar();
    await work(transaction);
    return (await soFar()) - before;
  });
}
