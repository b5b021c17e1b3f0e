import { loadCities, searchCities } from "@dish/api/services/base-map/cities";
import { expect, test } from "vitest";
import { queriesFor } from "./mistypings";

test.each([
  ["Montreuil", "Montreuil"],
  ["cannes", "Cannes"],
  ["St Etienne", "Saint-Étienne"],
  ["Pariss", "Paris"],
  ["par", "Paris"],
  ["marseile", "Marseille"],
  ["aix", "Aix-en-Provence"],
  ["boulogne bill", "Boulogne-Billancourt"],
  ["newyork", "New York"],
  ["lyon france", "Lyon"],
  ["pau", "Pau"],
])("%s finds %s first", async (q, name) => {
  expect((await searchCities(q)).items[0].name).toBe(name);
});

test("a region tells namesakes apart", async () => {
  expect((await searchCities("paris texas")).items[0]).toMatchObject({ region: "Texas" });
});

test("95% of mistyped towns are among the first three", async () => {
  const towns = (await loadCities()).filter(({ countryCode }) => countryCode === "FR");
  const queries = queriesFor(towns, 8).filter(({ kind }) => !kind.startsWith("a word"));
  const missed = [];
  for (const { q, place } of queries) {
    const { items } = await searchCities(q);
    if (!items.slice(0, 3).some(({ name }) => name === place.name)) missed.push(q);
  }
  expect(1 - missed.length / queries.length, missed.join()).toBeGreaterThanOrEqual(0.95);
});
