import type { Db } from "@dish/api/db/database";
import { rowsOf } from "@dish/api/db/rows";
import { sql } from "drizzle-orm";

/** Lets `load` fill the tables in any order. Putting the keys back checks every row against them. */
export async function withoutForeignKeys(db: Db, load: () => Promise<void>): Promise<void> {
  const keys = await rowsOf<{ drop: string; add: string }>(
    db,
    sql`
      select format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
             format('alter table %s add constraint %I %s', conrelid::regclass, conname,
                    pg_get_constraintdef(oid)) as add
      from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace
    `,
  );
  for (const { drop } of keys) await db.execute(sql.raw(drop));
  await load();
  for (const { add } of keys) await db.execute(sql.raw(add));
}

export async function readSequences(db: Db): Promise<Record<string, number>> {
  const rows = await rowsOf<{ name: string; value: number }>(
    db,
    sql`select sequencename as name, last_value as value from pg_sequences
        where schemaname = 'public' and last_value is not null`,
  );
  return Object.fromEntries(rows.map(({ name, value }) => [name, value]));
}

export async function setSequences(db: Db, values: Record<string, number>): Promise<void> {
  await db.execute(sql`
    select setval(quote_ident(key), value::bigint)
    from json_each_text(${JSON.stringify(values)}::text::json)
  `);
}
