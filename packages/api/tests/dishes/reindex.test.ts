import { createHash } from "node:crypto";
import { claimDatabase } from "@dish/api/cli/purpose";
import { rowsOf } from "@dish/api/db/rows";
import { installation } from "@dish/api/db/schema/installation";
import { DISCOVERY_VERSION } from "@dish/api/services/dishes/indexing/version";
import { reindexIfOutdated } from "@dish/api/services/upkeep/reindex";
import { sql } from "drizzle-orm";
import { expect, test } from "vitest";
import { PARIS, startTestServer } from "../support/server";
import { plantDishes } from "./plant";

const server = await startTestServer();
const { db } = server;
await claimDatabase(db, "serve");
await plantDishes(server, [
  { ...PARIS, name: "Phở bò tái", cuisine: "vietnamese", placeName: "Chez Léon's & Fils" },
  { ...PARIS, name: "Œufs à la crème", ratingSum: 188, reviewCount: 40 },
  { lat: 35.68, lng: 139.69, name: "味噌 ramen", cuisine: "japanese", placeName: "St-Denis 2" },
]);

/** Without the ids, which are random. */
const derivedRows = () =>
  rowsOf(
    db,
    sql`select (to_jsonb(t) - 'dish_id' - 'place_id')::text collate "C" as row from listings t
      union all select (to_jsonb(t) - 'dish_id')::text from map_cells t
      union all select (to_jsonb(t) - 'dish_id')::text from search_postings t
      union all select name_words::text from places
      union all select to_jsonb(t)::text from search_words t order by 1`,
  );

test("the rules of the derived tables change only with their version", async () => {
  const rows = JSON.stringify(await derivedRows());
  const fingerprint = createHash("sha256").update(rows).digest("hex").slice(0, 12);
  expect(`${DISCOVERY_VERSION} ${fingerprint}`, "raise DISCOVERY_VERSION, then update both").toBe(
    "2 21484a1522bc",
  );
});

test("tables of another version are rebuilt once, however many servers start", async () => {
  const right = await derivedRows();
  expect(await reindexIfOutdated(server.context())).toBe(false);
  await db.execute(sql`update listings set standing = -standing, words = 'stale'`);
  await db.execute(sql`delete from search_words`);
  await db.execute(sql`delete from search_postings`);
  await db.execute(sql`update places set name_words = 'stale'`);
  await db.execute(sql`update map_cells set dish_count = 99`);
  await db.update(installation).set({ discoveryVersion: DISCOVERY_VERSION - 1 });

  const rebuilt = await Promise.all([1, 2, 3].map(() => reindexIfOutdated(server.context())));

  expect(rebuilt.sort()).toEqual([false, false, true]);
  expect(await derivedRows()).toEqual(right);
});
