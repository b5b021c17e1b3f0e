import { createReadStream } from "node:fs";
import path from "node:path";
import { createInterface } from "node:readline";
import type { Db } from "@dish/api/db/database";
import { rowsOf } from "@dish/api/db/rows";
import { sql } from "drizzle-orm";

// A table's file has one line a row: PostgreSQL's own text for the whole row, as a JSON string.
// Both kinds of database read that text back exactly, whatever the columns' types.

const BATCH_ROWS = 2000;

export const tableFile = (folder: string, table: string) => path.join(folder, `${table}.jsonl`);

/** `db` must be a transaction. Returns how many rows it wrote. */
export async function saveTable(
  db: Db,
  table: string,
  append: (lines: string) => Promise<void>,
): Promise<number> {
  await db.execute(sql`
    declare saved no scroll cursor for
    select whole_row::text as text from ${sql.identifier(table)} as whole_row
  `);
  await append("");
  let count = 0;
  for (;;) {
    const rows = await rowsOf<{ text: string }>(db, sql.raw(`fetch ${BATCH_ROWS} from saved`));
    if (rows.length === 0) break;
    const lines = rows.map(({ text }) => `${JSON.stringify(text)}\n`);
    await append(lines.join(""));
    count += rows.length;
  }
  await db.execute(sql`close saved`);
  return count;
}

/** Returns how many rows it read. */
export async function loadTable(db: Db, table: string, folder: string): Promise<number> {
  const writable = await rowsOf<{ name: string }>(
    db,
    sql`select column_name as name from information_schema.columns
        where table_schema = 'public' and table_name = ${table} and is_generated = 'NEVER'`,
  );
  const columns = sql.join(
    writable.map(({ name }) => sql.identifier(name)),
    sql`, `,
  );
  const batch: string[] = [];
  const flush = () =>
    db.execute(sql`
      insert into ${sql.identifier(table)} (${columns}) overriding system value
      select ${columns} from unnest(array(
        select json_array_elements_text(${`[${batch.splice(0).join()}]`}::text::json)::public.${sql.identifier(table)}
      ))
    `);

  let count = 0;
  for await (const line of createInterface(createReadStream(tableFile(folder, table)))) {
    count++;
    if (batch.push(line) === BATCH_ROWS) await flush();
  }
  await flush();
  return count;
}
