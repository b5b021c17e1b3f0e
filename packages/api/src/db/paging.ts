import { type List, PAGE_SIZE } from "@dish/domain/http/fields";
import { lt, type SQL } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";

/** One row more than a page, to learn whether another follows. */
export const PAGE_LIMIT = PAGE_SIZE + 1;

export function beforeCursor(seq: PgColumn, cursor: string | undefined): SQL | undefined {
  return cursor ? lt(seq, Number(cursor)) : undefined;
}

/** For rows read with `PAGE_LIMIT`, in descending order of `seq`. */
export function pageOf<Row extends { seq: number }, Item>(
  rows: Row[],
  present: (row: Row) => Item,
): List<Item> {
  const last = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return { items: rows.slice(0, PAGE_SIZE).map(present), nextCursor: last && String(last.seq) };
}

/** For short lists in an order of their own, whose cursor is an offset. */
export function offsetOf(cursor: string | undefined): number {
  return Number(cursor ?? 0);
}

/** For rows read with `PAGE_LIMIT`, from `offsetOf(cursor)`. */
export function offsetPageOf<Row>(rows: Row[], cursor: string | undefined): List<Row> {
  const nextCursor = rows.length > PAGE_SIZE ? String(offsetOf(cursor) + PAGE_SIZE) : undefined;
  return { items: rows.slice(0, PAGE_SIZE), nextCursor };
}
