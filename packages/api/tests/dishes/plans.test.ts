import { rowsOf } from "@dish/api/db/rows";
import { inTransaction } from "@dish/api/services/core/transaction";
import { listPlaceDishes } from "@dish/api/services/dishes/at-place";
import { listDishes } from "@dish/api/services/dishes/map/list";
import { findPins } from "@dish/api/services/dishes/map/pins";
import { sql } from "drizzle-orm";
import { expect, test } from "vitest";
import { onPostgres } from "../support/database";
import { PARIS, startTestServer } from "../support/server";
import { plantDishes } from "./plant";
import { phoneView } from "./views";

const server = await startTestServer();
const viewer = { id: (await server.signUp()).id, moderator: false, premium: false };

/** The pages that a read takes from the tables and indexes whose names fit a pattern. */
function pagesOf(pattern: string, read) {
  const soFar = sql`select sum(pg_stat_get_xact_blocks_fetched(oid))::int as pages from pg_class
    where relnamespace = 'public'::regnamespace and relname ~ ${pattern}`;
  return inTransaction({ ...server.context(), viewer }, async (context) => {
    const [before] = await rowsOf(context.db, soFar);
    await read(context);
    const [after] = await rowsOf(context.db, soFar);
    return after.pages - before.pages;
  });
}

test.runIf(onPostgres)(
  "a long menu costs no more than a short one, and the map keeps to its own index",
  async () => {
    const scattered = Array.from({ length: 2000 }, (_, n) => ({
      lat: PARIS.lat + ((n * 37) % 101) / 2000,
      lng: PARIS.lng + ((n * 53) % 103) / 1500,
    }));
    const planted = await plantDishes(server, [
      ...Array(200).fill({ lat: 45, lng: 4 }),
      ...Array(2000).fill({ lat: 46, lng: 4 }),
      ...scattered,
    ]);
    await server.db.execute(sql`analyze`);
    const menu = (at: number) =>
      pagesOf("", (context) => listPlaceDishes(context, planted[at].placeId, undefined));
    expect(await menu(200)).toBeLessThan(1.5 * (await menu(0)));

    const bbox = phoneView({ lat: PARIS.lat + 0.02, lng: PARIS.lng + 0.03 }, 14);
    const map = (context) =>
      Promise.all([findPins(context, { bbox, zoom: 14 }), listDishes(context, { bbox })]);
    expect(await pagesOf("^listings_best$", map)).toBeGreaterThan(0);
    expect(await pagesOf("^listings_best_of_", map)).toBe(0);
  },
  120_000,
);
