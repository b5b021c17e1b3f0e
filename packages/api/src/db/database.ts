import { fileURLToPath } from "node:url";
import type { PgDatabase, PgQueryResultHKT } from "drizzle-orm/pg-core";

/** A connection pool or a transaction, on either kind of database. */
export type Db = PgDatabase<PgQueryResultHKT>;

export interface Listener {
  onMessage(payload: string): void;
  /** The connection was lost and is back, so messages may have been missed. */
  onResume(): void;
}

export interface Database {
  kind: "embedded" | "postgres";
  db: Db;
  listen(channel: string, listener: Listener): Promise<void>;
  close(): Promise<void>;
}

/** Told of failures that no request is waiting on, such as a lost idle connection. */
export type OnBackgroundError = (error: unknown) => void;

export const DRIZZLE_CONFIG = { casing: "snake_case" } as const;

export const MIGRATIONS = {
  migrationsFolder: fileURLToPath(new URL("../../migrations", import.meta.url)),
};
