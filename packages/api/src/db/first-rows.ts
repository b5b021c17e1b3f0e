import { type SQL, sql } from "drizzle-orm";

/**
 * PostgreSQL takes any box for a thousandth of the table, and would sort a whole city to get its
 * first rows. A limit that it cannot read makes it plan to stop early.
 */
export function firstRows(count: number): SQL {
  return sql`(select ${sql.raw(String(Math.ceil(count)))})`;
}
