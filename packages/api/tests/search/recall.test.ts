import { existsSync, readFileSync } from "node:fs";
import { places } from "@dish/api/db/schema/places";
import { savePlaces } from "@dish/api/services/catalogue/save-places";
import { readPlaceFile } from "@dish/api/services/places/import/read";
import { nameKey } from "@dish/domain/text/name-key";
import { expect, test } from "vitest";
import { PARIS, startTestServer } from "../support/server";
import { luck, queriesFor } from "./mistypings";

const server = await startTestServer();
const samples = `${process.env.SAMPLE_DATA_DIR}/places`;

/** Every query is asked from the city's centre, so the place meant is seldom the nearest. */
async function expectRecall(file: string, queriesOfEachKind: number) {
  await server.db.delete(places);
  await savePlaces(server.context(), readPlaceFile(file, "sample").entries);
  const queries = queriesFor(await server.db.select().from(places), queriesOfEachKind);
  const missed = [];
  let diner = await server.signUp();
  for (const [at, { kind, q, place }] of queries.entries()) {
    // One person may only ask so often.
    if (at % 200 === 199) diner = await server.signUp();
    const found = await diner.items(`/places?${new URLSearchParams({ q, ...PARIS })}`);
    const firstThree = found.slice(0, 3).map(({ name }) => name);
    if (firstThree.some((name) => nameKey(name) === place.nameKey)) continue;
    missed.push(`${kind}: "${q}" for "${place.name}" gave ${firstThree.join(" / ")}`);
  }
  expect(queries.length).toBeGreaterThan(10 * queriesOfEachKind);
  expect(1 - missed.length / queries.length, missed.join("\n")).toBeGreaterThanOrEqual(0.95);
}

test("95% of mistyped made-up names are among the first three places", async () => {
  const starts = "Chez |Café |Le Petit |L'Atelier |Saint-|St |Brasserie des |Au Bon |".split("|");
  const ends = "| & Fils| et Compagnie|s| d'Or| Sushi| 2".split("|");
  const syllables = "ma ri lo bel cor dau fer gi nev ou pra tan é zel".split(" ");
  const rows = Array.from({ length: 1000 }, (_, n) => {
    const draw = (items, purpose) => items[Math.floor(luck(`${purpose} ${n}`) * items.length)];
    const own = [1, 2, 3].map((part) => draw(syllables, part)).join("");
    const [lat, lng] = [PARIS.lat + luck(`lat ${n}`) / 20, PARIS.lng + luck(`lng ${n}`) / 20];
    return `${draw(starts, "start")}${own}${draw(ends, "end")},${lat},${lng}`;
  });
  await expectRecall(["name,lat,lng", ...rows].join("\n"), 10);
}, 120_000);

test
  .skipIf(!existsSync(samples))
  .each([
    "paris-restaurants-2024-12.overpass.json",
    "paris-central-cafes-bakeries.hot-export.geojson",
  ])(
  "95% of mistyped names from %s are among the first three places",
  (file) => expectRecall(readFileSync(`${samples}/${file}`, "utf8"), 40),
  300_000,
);
