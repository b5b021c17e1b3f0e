import { type SQL, sql } from "drizzle-orm";
import type { PgTable } from "drizzle-orm/pg-core";
import type { Context } from "./context";

/**
 * One short pass over what is due, outside a transaction and perhaps on several servers at once.
 * It resolves true if it made progress and more may be due, and then gets another turn.
 */
export type SweepStep = (context: Context) => Promise<boolean> | Promise<void>;

const ROWS_PER_PASS = 500;

/** Narrows `due` to one pass's worth of rows, for an update or a delete of `table`. */
export function onePassOf(table: PgTable, due: SQL | undefined, rows = ROWS_PER_PASS): SQL {
  return sql`${table}.ctid = any(array(
    select ctid from ${table} where ${due} limit ${rows} for update skip locked
  ))`;
}

export function filledThePass(rows: unknown[]): boolean {
  return rows.length === ROWS_PER_PASS;
}

/** A whole step, for rows that only need to go. */
export async function deleteDue(
  { db }: Context,
  table: PgTable,
  due: SQL | undefined,
): Promise<boolean> {
  return filledThePass(
    await db.delete(table).where(onePassOf(table, due)).returning({ gone: sql`1` }),
  );
}
