import { rowsOf } from "@dish/api/db/rows";
import { inTransaction } from "@dish/api/services/core/transaction";
import { findPins } from "@dish/api/services/dishes/map/pins";
import { presentPins } from "@dish/api/services/meets/on-the-map";
import { addMs, DAY_MS } from "@dish/domain/time/durations";
import { sql } from "drizzle-orm";
import { expect, test } from "vitest";
import { addCopies } from "../support/copies";
import { onPostgres } from "../support/database";
import { startTestServer } from "../support/server";

const server = await startTestServer();
const bbox = { west: 2.2, south: 48.8, east: 2.5, north: 48.92 };

test.runIf(onPostgres)("a map keeps its plan, and reads no meets but its own", async () => {
  const ana = await server.signUp();
  const { dishId } = await server.publishReview(ana);
  const plan = { dishId, type: "friendly", startsAt: addMs(server.now(), DAY_MS) };
  const meet = await ana.ok("POST", "/meets", plan);
  const elsewhere = { count: 20_000, changes: { lat: "n / 1000.0", lng: "n % 100" } };
  await addCopies(server.db, { table: "meets", key: "id", id: meet.id, ...elsewhere });
  await server.db.execute(sql`analyze`);

  const viewer = { id: ana.id, moderator: false, premium: false };
  await inTransaction({ ...server.context(), viewer }, async (context) => {
    const { db } = context;
    const scans = () =>
      rowsOf(db, sql`select pg_stat_get_xact_numscans('meets_of_dish'::regclass)`);
    const before = await scans();
    // PostgreSQL plans the first five calls one by one.
    for (let call = 0; call < 8; call++) {
      const { items } = await presentPins(context, await findPins(context, { bbox }));
      expect(items).toMatchObject([{ id: dishId, meetComing: true }]);
    }
    expect(await scans()).toEqual(before);
    const statements = await rowsOf(
      db,
      sql`select name from pg_prepared_statements where generic_plans > 0 and statement not like '%limit $%'`,
    );
    expect(statements).toEqual(
      expect.arrayContaining([{ name: "read_cells" }, { name: "pin_cards" }]),
    );
  });
});
