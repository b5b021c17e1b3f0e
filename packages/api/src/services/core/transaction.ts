import { isDeadlock, isLostRace } from "@dish/api/db/errors";
import { sql } from "drizzle-orm";
import type { Context } from "./context";

const ATTEMPTS = 4;

/** Runs `work` in one transaction, and again if it lost a race, so it must touch only the database. */
export async function inTransaction<C extends Context, Result>(
  context: C,
  work: (context: C) => Promise<Result>,
): Promise<Result> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await context.db.transaction((db) => work({ ...context, db }));
    } catch (error) {
      if (attempt === ATTEMPTS || !(isDeadlock(error) || isLostRace(error))) throw error;
    }
  }
}

/** Waits for whoever holds the lock of this name, and holds it until the transaction ends. */
export async function takeLock({ db }: Context, name: string): Promise<void> {
  await db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`);
}
