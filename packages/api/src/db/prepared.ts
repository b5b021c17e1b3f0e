import { type Query, type SQL, sql } from "drizzle-orm";
import type { Db } from "./database";
import { rowReader } from "./row-reader";

interface Select<Row> {
  _: { selectedFields: object; result: Row[] };
  toSQL(): Query;
}

/** Takes the values of its placeholders. */
export type Statement<Row> = (db: Db, values: Record<string, unknown>) => Promise<Row[]>;

export type RowOf<Of> = Of extends Statement<infer Row> ? Row : never;

/** By their SQL, for the driver that is not told their names. */
export const statementNames = new Map<string, string>();

/** Drizzle's `limit` is a parameter, with which PostgreSQL plans every call afresh. */
export const fixedLimit = (rows: number): SQL => sql.raw(`limit ${rows}`);

/** Builds and plans a select once, where that would cost more than running it. */
export function prepared<Row>(name: string, build: (db: Db) => Select<Row>): Statement<Row> {
  let built: { query: Query; readRows(rows: unknown[][]): Row[] } | undefined;

  function buildOn(db: Db) {
    const select = build(db);
    const query = select.toSQL();
    const readRow = rowReader<Row>(select._.selectedFields);
    statementNames.set(query.sql, name);
    return { query, readRows: (rows: unknown[][]) => rows.map(readRow) };
  }

  return (db, values) => {
    built ??= buildOn(db);
    return db._.session
      .prepareQuery(built.query, undefined, name, true, built.readRows)
      .execute(values) as Promise<Row[]>;
  };
}
