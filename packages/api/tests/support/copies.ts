import type { Db } from "@dish/api/db/database";
import { rowsOf } from "@dish/api/db/rows";
import { sql } from "drizzle-orm";

interface Copies {
  table: string;
  key: string;
  id: string;
  count: number;
  /** SQL by column, which can use the original's columns and the copy's number `n`. */
  changes?: Record<string, string>;
}

export async function addCopies(db: Db, { table, key, id, count, changes }: Copies): Promise<void> {
  const [{ columns } = { columns: "" }] = await rowsOf<{ columns: string }>(
    db,
    sql`select string_agg(quote_ident(column_name), ', ') as columns from information_schema.columns
        where table_name = ${table} and is_generated = 'NEVER' and is_identity = 'NO'`,
  );
  const changed = Object.entries({ ...changes, [key]: "md5(n::text)::uuid" }).map(
    ([column, value]) => `'${column}', ${value}`,
  );
  await db.execute(
    sql.raw(`insert into ${table} (${columns}) select ${columns} from (
      select copy.* from ${table} original, generate_series(1, ${count}) n,
        jsonb_populate_record(original, (select jsonb_build_object(${changed.join(", ")}))) copy
      where original.${key} = '${id}') copies`),
  );
}
