import type { Db } from "@dish/api/db/database";
import { addCopies } from "@dish/api/tests/support/copies";
import { sql } from "drizzle-orm";

/** Copies a meet and its host, as meals that ended a month or so ago and were never swept. */
export async function addOverdueMeets(db: Db, id: string, count: number): Promise<void> {
  const changes = { starts_at: "starts_at - interval '30 days' - n * interval '1 minute'" };
  await addCopies(db, { table: "meets", key: "id", id, count, changes });
  await addCopies(db, { table: "meet_members", key: "meet_id", id, count });
  await db.execute(sql`analyze`);
}
