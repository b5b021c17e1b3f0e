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
