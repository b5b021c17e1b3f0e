import type { Db } from "@dish/api/db/database";
import { installation, type Purpose } from "@dish/api/db/schema/installation";
import { CommandError } from "@dish/api/platform/command-error";
import { DISCOVERY_VERSION } from "@dish/api/services/dishes/indexing/version";

const REFUSALS: Record<Purpose, string> = {
  demo: "This database belongs to the real service (`serve`), so the demo leaves it alone.",
  serve:
    "This database belongs to the demo, where anyone can be a moderator, so `serve` refuses it.",
};

/** Undefined if neither command has run on this database yet. */
export async function checkPurpose(db: Db, wanted: Purpose): Promise<Purpose | undefined> {
  const [row] = await db.select().from(installation);
  if (row && row.purpose !== wanted) {
    throw new CommandError(`${REFUSALS[wanted]} Choose another with DATA_DIR or DATABASE_URL.`);
  }
  return row?.purpose;
}

/** A database belongs for good to whichever of `demo` and `serve` runs on it first. */
export async function claimDatabase(db: Db, purpose: Purpose): Promise<void> {
  await db
    .insert(installation)
    .values({ purpose, discoveryVersion: DISCOVERY_VERSION })
    .onConflictDoNothing();
  await checkPurpose(db, purpose);
}
