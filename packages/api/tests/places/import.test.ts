import { existsSync, readFileSync } from "node:fs";
import { places } from "@dish/api/db/schema/places";
import { savePlaces } from "@dish/api/services/catalogue/save-places";
import { readPlaceFile } from "@dish/api/services/places/import/read";
import { eq, like } from "drizzle-orm";
import { describe, expect, test } from "vitest";
import { PARIS, startTestServer } from "../support/server";

const server = await startTestServer();
const diner = await server.signUp();
const samples = `${process.env.SAMPLE_DATA_DIR}/places`;

async function run(text: string, source = "city") {
  const { entries } = readPlaceFile(text, source);
  const { added, updated, unchanged } = await savePlaces(server.context(), entries);
  return { added: added.length, updated: updated.length, unchanged };
}

const named = (name: string) =>
  server.db
    .select()
    .from(places)
    .where(like(places.name, `${name}%`))
    .orderBy(places.lat);

test("follows a source id through a new name and address, and keeps what hangs on the place", async () => {
  const header = "osmid,name,lat,lng,addr:street,addr:postcode\n";
  await run(`${header}1,Alpha,10,10,Rue Haute,75001`);
  const [{ id }] = await named("Alpha");
  const review = await server.publishReview(diner, { placeId: id });
  await server.db.update(places).set({ ownerId: server.moderator.id }).where(eq(places.id, id));

  expect(await run(`${header}1,Alpha,10,10,,`)).toEqual({ added: 0, updated: 0, unchanged: 1 });
  expect(await run(`${header}1,Alpha,10,10,Rue Haute,`)).toMatchObject({ unchanged: 1 });
  expect(await run(`${header}1,Alpha II,11,11,,`)).toMatchObject({ added: 0, updated: 1 });
  expect(await named("Alpha")).toMatchObject([
    { id, name: "Alpha II", address: "Rue Haute, 75001", ownerId: server.moderator.id },
  ]);
  expect(await diner.items("/dishes?bbox=10.9,10.9,11.1,11.1")).toMatchObject([
    { id: review.dishId, placeName: "Alpha II" },
  ]);
  await run(`${header}1,Alpha Omega,11,11,,`);
  expect(await diner.items("/dishes?bbox=10.9,10.9,11.1,11.1&q=omega")).toHaveLength(1);
});

test("keeps namesakes 20 m apart, with ids or without, and changes nothing when run again", async () => {
  const withIds = "osmid,name,lat,lng\n2,Beta,20,20\n3,Beta,20.00018,20\n3,Beta,20.00018,20";
  const without = "name,lat,lng\nGamma,20.00018,20\nGamma,20,20\nGAMMA,20,20";
  await run("name,lat,lng\nGamma,20,20");
  const [first] = await named("Gamma");
  expect(await run(withIds)).toMatchObject({ added: 2 });
  expect(await run("osmid,name,lat,lng\n4,Beta,20.00001,20")).toMatchObject({ added: 1 });
  expect(await run(without)).toEqual({ added: 1, updated: 0, unchanged: 1 });
  expect((await named("Gamma"))[0]).toEqual(first);
  for (const text of [withIds, without])
    expect(await run(text)).toEqual({ added: 0, updated: 0, unchanged: 2 });
});

test("matches across sources by name and distance, and neither undoes the other", async () => {
  const { id } = await server.addPlace({ source: "diner", name: "Cafe delta", lat: 30, lng: 30 });
  const osm = "osmid,name,lat,lng\n5,Café Delta,30.0002,30";
  const city = "id,name,lat,lng,address\n5,CAFE DELTA,30.0004,30,2 rue Basse";
  expect(await run(osm)).toMatchObject({ added: 0, updated: 1 });
  expect(await run(city)).toMatchObject({ added: 0, updated: 1 });
  for (const text of [osm, city]) expect(await run(text)).toMatchObject({ unchanged: 1 });
  expect(await named("Café Delta")).toMatchObject([
    { id, providerId: "node/5", lat: 30.0002, address: "2 rue Basse" },
  ]);
});

test("never takes over a made-up place, or one that waits for a moderator", async () => {
  await server.addPlace({ name: "Eta", lat: 36, lng: 36, source: "diner", proposedBy: diner.id });
  expect(await run("osmid,name,lat,lng\n7,Eta,36,36")).toMatchObject({ added: 1, updated: 0 });
  await server.addPlace({ source: "made-up", name: "Epsilon", lat: 35, lng: 35 });
  expect(await run("osmid,name,lat,lng\n6,Epsilon,35,35")).toMatchObject({ added: 1, updated: 0 });
});

test("changes nothing when another file reuses a source's ids", async () => {
  await run("id,name,lat,lng\n1,Zeta,40,40", "export.csv");
  await expect(
    run("id,name,lat,lng\n2,Zeta new,41,41\n1,Zeta other,42,42", "export.csv"),
  ).rejects.toThrow("--source");
  expect(await named("Zeta")).toMatchObject([{ name: "Zeta", lat: 40 }]);
});

describe.skipIf(!existsSync(samples))("the real Paris files", () => {
  const runFile = (name: string) => run(readFileSync(`${samples}/${name}`, "utf8"), name);

  test("give every named restaurant once, and search finds them", async () => {
    expect(await runFile("paris-restaurants-2024-12.overpass.json")).toEqual({
      added: 8448,
      updated: 0,
      unchanged: 0,
    });
    expect(await runFile("paris-restaurants-2024-12.osmnx.csv")).toEqual({
      added: 0,
      updated: 0,
      unchanged: 8317,
    });
    const cafes = await runFile("paris-central-cafes-bakeries.hot-export.geojson");
    expect(cafes.added + cafes.updated + cafes.unchanged).toBe(1365);
    const city = await runFile("restaurants-casvp.csv");
    expect(city.added + city.updated + city.unchanged).toBe(42);

    const [first] = await diner.items(
      `/places?q=boeuf+sur+le+toit&lat=${PARIS.lat}&lng=${PARIS.lng}`,
    );
    expect(first).toMatchObject({ name: "Le Bœuf sur le Toit", source: "openstreetmap" });
  });
});
