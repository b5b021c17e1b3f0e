import { existsSync, readdirSync, readFileSync } from "node:fs";
import { readPlaceFile } from "@dish/api/services/places/import/read";
import { cuisines } from "@dish/domain/dishes/cuisines";
import { nameKey } from "@dish/domain/text/name-key";
import { expect, test } from "vitest";
import { playerOf } from "./people";
import { demoPlaces } from "./places";
import { firstVisits, keyOf, laterVisits } from "./visits";

const visits = firstVisits();
const samples = `${process.env.SAMPLE_DATA_DIR}/places`;

test("every dish is reviewed, in every cuisine, and by nobody twice", () => {
  const reviewed = new Set(
    visits.filter(({ waits }) => !waits).map(({ place, recipe }) => `${place.name} ${recipe.name}`),
  );
  expect(reviewed.size).toBe(demoPlaces.flatMap(({ recipes }) => recipes).length);
  expect(new Set([...demoPlaces.map(({ cuisine }) => cuisine), "other"])).toEqual(
    new Set(cuisines),
  );

  const later = laterVisits("later", new Set(visits.map(keyOf)), { approved: 200, waiting: 5 });
  expect(new Set([...visits, ...later].map(keyOf)).size).toBe(visits.length + later.length);
});

test.each([
  ["near_coins", 9],
  ["near_premium", 49],
] as const)("%s has %i reviews approved and one that waits", (part, approved) => {
  const theirs = visits.filter(({ person }) => person.subject === playerOf(part).subject);
  expect(theirs.map(({ waits }) => waits)).toEqual([...Array(approved).fill(false), true]);
});

test.skipIf(!existsSync(samples))("no made-up place has the name of a real one in Paris", () => {
  const real = new Set(
    readdirSync(samples)
      .flatMap((file) => readPlaceFile(readFileSync(`${samples}/${file}`, "utf8"), file).entries)
      .map((place) => place.nameKey),
  );
  expect(demoPlaces.filter(({ name }) => real.has(nameKey(name))).map(({ name }) => name)).toEqual(
    [],
  );
});
