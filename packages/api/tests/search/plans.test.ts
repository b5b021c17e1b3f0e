import { rowsOf } from "@dish/api/db/rows";
import { savePlaces } from "@dish/api/services/catalogue/save-places";
import { inTransaction } from "@dish/api/services/core/transaction";
import { readPlaceFile } from "@dish/api/services/places/import/read";
import { matchPlaces } from "@dish/api/services/search/match-places";
import { sql } from "drizzle-orm";
import { expect, test } from "vitest";
import { PARIS, startTestServer } from "../support/server";

const server = await startTestServer();

test("a long mistyped name is found without reading every place of a town", async () => {
  const others = Array.from({ length: 1000 }, (_, n) => `Cantine ${n}`);
  const rows = ["Brasserie Marguerite Delacroix", ...others].map(
    (name, n) => `${name},${PARIS.lat + n / 20_000},${PARIS.lng}`,
  );
  const file = ["name,lat,lng", ...rows].join("\n");
  await savePlaces(server.context(), readPlaceFile(file, "sample").entries);

  await inTransaction(server.context(), async ({ db }) => {
    const wholeReads = () => rowsOf(db, sql`select pg_stat_get_xact_numscans('places'::regclass)`);
    const before = await wholeReads();
    const scope = { where: sql`true`, origin: PARIS };
    expect(await matchPlaces(db, "brasserie margeurite delacroix", scope)).toHaveLength(1);
    expect(await wholeReads()).toEqual(before);
  });
});
