import type { Db } from "@dish/api/db/database";
import { rowsOf } from "@dish/api/db/rows";
import { sql } from "drizzle-orm";

/** Copies a meet and its host, as meals that ended a month or so ago and were never swept. */
export async function addOverdueMeets(db: Db, meetId: string, count: number): Promise<void> {
  const copies = [
    ["meets", "id", "'starts_at', starts_at - interval '30 days' - n * interval '1 minute',"],
    ["meet_members", "meet_id", ""],
  ] as const;
  for (const [table, key, changes] of copies) {
    const [{ columns } = { columns: "" }] = await rowsOf<{ columns: string }>(
      db,
      sql`select string_agg(quote_ident(column_name), ', ') as columns from information_schema.columns
          where table_name = ${table} and is_generated = 'NEVER' and is_identity = 'NO'`,
    );
    await db.execute(
      sql.raw(`insert into ${table} (${columns}) select ${columns} from (
        select copy.* from ${table} original, generate_series(1, ${count}) n,
          jsonb_populate_record(original, (select jsonb_build_object(${changes} '${key}', md5(n::text)::uuid))) copy
        where original.${key} = '${meetId}') copies`),
    );
  }
  await db.execute(sql`analyze`);
}
