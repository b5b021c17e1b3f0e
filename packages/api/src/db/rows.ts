import type { SQL } from "drizzle-orm";
import type { Db } from "./database";

/** Runs raw SQL. Instants come back as text, so prefer the query builder where it reads as well. */
export async function rowsOf<Row>(db: Db, query: SQL): Promise<Row[]> {
  return ((await db.execute(query)) as { rows: Row[] }).rows;
}

/** For a statement that always returns one row, such as an insert or an aggregate. */
export function onlyRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error("The statement returned no row.");
  return row;
}
