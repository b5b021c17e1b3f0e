import type { Db } from "@dish/api/db/database";
import type { Platform } from "@dish/api/platform/platform";

/** What every service takes first. In a write, `db` is the transaction. */
export interface Context {
  db: Db;
  /** One reading of the clock for the whole request. */
  now: Date;
  /** What absolute addresses are built on. */
  origin: string;
  /** Without the database: the embedded one has one connection, and would hang in a transaction. */
  platform: Omit<Platform, "database" | "clock">;
}

/** As read when the request came in. Read the row again, under lock, before relying on it in a race. */
export interface Viewer {
  id: string;
  moderator: boolean;
  premium: boolean;
}

export interface ViewerContext extends Context {
  viewer: Viewer;
}

export function contextOf(platform: Platform, origin = platform.site.publicUrl ?? ""): Context {
  return { db: platform.database.db, now: platform.clock.now(), origin, platform };
}
