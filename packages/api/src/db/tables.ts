import { sql } from "drizzle-orm";
import type { Db } from "./database";
import { rowsOf } from "./rows";

/** The product's tables, as the database itself lists them. */
export async function tableNames(db: Db): Promise<string[]> {
  const query = sql`select tablename from pg_tables where schemaname = 'public' order by 1`;
  return (await rowsOf<{ tablename: string }>(db, query)).map(({ tablename }) => tablename);
}

export async function emptyEveryTable(db: Db): Promise<void> {
  const tables = (await tableNames(db)).map((name) => sql.identifier(name));
  await db.execute(sql`truncate ${sql.join(tables, sql`, `)} restart identity`);
}
