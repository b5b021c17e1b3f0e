import type { Db } from "@dish/api/db/database";
import { rowsOf } from "@dish/api/db/rows";
import type { Platform } from "@dish/api/platform/platform";
import { storedPhotoFiles } from "@dish/api/services/media/files";
import { sql } from "drizzle-orm";
import { expect } from "vitest";
import type { Site } from "./site";
import type { Traffic } from "./traffic";

/** Each lists the rows that break it. */
const INVARIANTS = {
  "a balance equals its ledger": `
    select id from users
    where coins <> (select coalesce(sum(delta), 0) from coin_transactions where user_id = users.id)`,
  "no table is overbooked": `
    select id from meets, lateral (select count(*) from meet_members where meet_id = id) as seated
    where count > seats or count <> seats_taken`,
  "a dish counts its approved reviews": `
    select id from dishes where review_count <>
      (select count(*) from reviews where dish_id = dishes.id and status = 'approved')`,
};

const STORED: Record<keyof Traffic["acknowledged"], string> = {
  reviews: "select id from reviews",
  approvals: "select id from reviews where status = 'approved'",
  purchases: "select user_id as id from coin_transactions where kind = 'purchase'",
  spends: "select user_id as id from coin_transactions where kind = 'premium'",
  meets: "select id from meets",
  seats: "select meet_id || ' ' || user_id as id from meet_members where role = 'guest'",
};

const idsOf = async (db: Db, query: string) =>
  (await rowsOf<{ id: string }>(db, sql.raw(query))).map(({ id }) => id).sort();

/** The books balance, and every photo has its files. */
export async function expectSound({ database: { db }, photoStore }: Platform) {
  for (const [invariant, query] of Object.entries(INVARIANTS)) {
    expect(await idsOf(db, query), invariant).toEqual([]);
  }
  for (const key of await storedPhotoFiles(db)) {
    expect(await photoStore.get(key), key).not.toBeNull();
  }
}

/** Nothing that was acknowledged is missing or doubled. */
export function auditAfter({ acknowledged, statuses }: Traffic, site: Site) {
  expect([...statuses]).not.toContain(500);
  return site.inspect(async (platform) => {
    for (const [kind, query] of Object.entries(STORED)) {
      const expected = [...acknowledged[kind]].sort();
      expect(expected, `the traffic made no ${kind}`).not.toEqual([]);
      expect(await idsOf(platform.database.db, query), kind).toEqual(expected);
    }
    await expectSound(platform);
  });
}
