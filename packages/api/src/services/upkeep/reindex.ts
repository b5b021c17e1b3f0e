import { installation } from "@dish/api/db/schema/installation";
import type { Context } from "@dish/api/services/core/context";
import { inTransaction } from "@dish/api/services/core/transaction";
import { rebuildDiscovery } from "@dish/api/services/dishes/indexing/rebuild";
import { DISCOVERY_VERSION } from "@dish/api/services/dishes/indexing/version";
import { lockCatalogue } from "@dish/api/services/dishes/totals";
import { ne, sql } from "drizzle-orm";

async function isOutdated({ db }: Context): Promise<boolean> {
  return (await db.$count(installation, ne(installation.discoveryVersion, DISCOVERY_VERSION))) > 0;
}

/** Call it in a transaction: readers then see the old tables until the new ones are whole. */
export async function reindex(context: Context): Promise<void> {
  const { db, now } = context;
  await lockCatalogue(context);
  await rebuildDiscovery(db, now);
  await db.execute(sql`select gin_clean_pending_list('places_words')`);
  await db.execute(sql`analyze listings, map_cells, trends, search_words, search_postings, places`);
  await db.update(installation).set({ discoveryVersion: DISCOVERY_VERSION });
}

/** Of several servers that start together, one rebuilds and the others wait for it. */
export async function reindexIfOutdated(outer: Context): Promise<boolean> {
  if (!(await isOutdated(outer))) return false;
  outer.platform.logger.info("rebuilding the map and the search for this version");
  return inTransaction(outer, async (context) => {
    await lockCatalogue(context);
    const stillOutdated = await isOutdated(context);
    if (stillOutdated) await reindex(context);
    return stillOutdated;
  });
}
