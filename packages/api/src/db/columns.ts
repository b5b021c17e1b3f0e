import { type SQL, sql } from "drizzle-orm";
import { bigint, type PgColumn, timestamp, uuid } from "drizzle-orm/pg-core";

export const primaryId = () => uuid().primaryKey().defaultRandom();

/** It has no default, since all time comes from the injected clock. */
export const instant = () => timestamp({ withTimezone: true, precision: 3 });

/** The order of insertion, which lists page by. */
export const sequence = () => bigint({ mode: "number" }).generatedByDefaultAsIdentity().notNull();

/** For a check constraint, which takes no parameters. The values must be constants of the code. */
export function isOneOf(column: PgColumn, values: readonly string[]): SQL {
  return sql`${column} in (${sql.raw(values.map((value) => `'${value}'`).join(", "))})`;
}
