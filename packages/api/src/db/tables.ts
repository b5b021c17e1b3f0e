import { type SQL, sql } from "drizzle-orm";
import type { Db } from "./database";
import { rowsOf } from "./rows";

/** The product's tables, as the database itself lists them. */
export async function tableNames(db: Db): Promise<string[]> {
  const query = sql`select tablename from pg_tables where schemaname = 'public' order by 1`;
  return (await rowsOf<{ tablename: string }>(db, query)).map(({ tablename }) => tablename);
}

async function everyTable(db: Db): Promise<SQL> {
  const tables = (await tableNames(db)).map((name) => sql.identifier(name));
  return sql.join(tables, sql`, `);
}

export async function emptyEveryTable(db: Db): Promise<void> {
  await db.execute(sql`truncate ${await everyTable(db)} restart identity`);
}

export async function dropEveryTable(db: Db): Promise<void> {
  await db.execute(sql`drop table ${await everyTable(db)}`);
}
