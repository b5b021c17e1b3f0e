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
  expect(await run(`${header}1,Alpha,10.1,10.1,,`)).toMatchObject({ added: 0, updated: 1 });
  expect(await run(`${header}1,Alpha II,10.1,10.1,,`)).toMatchObject({ added: 0, updated: 1 });
  expect(await named("Alpha")).toMatchObject([
    { id, name: "Alpha II", address: "Rue Haute, 75001", ownerId: server.moderator.id },
  ]);
  expect(await diner.items("/dishes?bbox=10.05,10.05,10.2,10.2")).toMatchObject([
    { id: review.dishId, placeName: "Alpha II" },
  ]);
  await run(`${header}1,Alpha Omega,10.1,10.1,,`);
  expect(await diner.items("/dishes?bbox=10.05,10.05,10.2,10.2&q=omega")).toHaveLength(1);
});

test("keeps namesakes 20 m apart, with ids or without, and changes nothing when run again", async () => {
  const withIds = "osmid,name,lat,lng\n2,Beta,20,20\n3,Beta,20.00018,20\n3,Beta,20.00018,20";
  const without = "name,lat,lng\nGamma,20.00018,20\nGamma,20,20\nGAMMA,20,20";
  await run("name,lat,lng\nGamma,20,20");
  const [first] = await named("Gamma");
  expect(await run(withIds)).toMatchObject({ added: 2 });
  expect(await run("osmid,name,lat,lng\n4,Beta,19.99982,20")).toMatchObject({ added: 1 });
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

describe("an import never turns a place into a different one", () => {
  const spots = async (name) => (await named(name)).map(({ id, name, lat }) => ({ id, name, lat }));

  test.each([
    ["Zeta", "id,amenity", "one", "other"],
    ["Theta", "id,amenity", "export.csv", "export.csv"],
    ["Iota", "osmid,amenity", "osm", "osm"],
  ])("%s: two files that give one id to different places", async (name, header, first, second) => {
    const file = (suffix, lat) =>
      `${header},name,lat,lng\n901,restaurant,${name}${suffix},${lat},40`;
    await run(file("", 40), first);
    const before = await spots(name);
    expect(await run(file(" other", 42), second)).toMatchObject({ added: 1, updated: 0 });
    expect(await spots(name)).toMatchObject([...before, { name: `${name} other`, lat: 42 }]);
  });

  test("an edition whose row numbers have shifted", async () => {
    const rows = ["Kappa A,43", "Kappa B,43.0001", "Kappa,43.01", "Kappa,43.02", "Kappa C,43.03"];
    const edition = (kept) =>
      `id,amenity,name,lat,lng\n${kept.map((row, at) => `${at + 1},restaurant,${row},43`).join("\n")}`;
    await run(edition(rows), "rows");
    const before = await spots("Kappa");
    const next = edition(["Kappa new,43.00001", ...rows.slice(2)]);
    expect(await run(next, "rows")).toMatchObject({ added: 1 });
    expect((await spots("Kappa")).filter(({ name }) => name !== "Kappa new")).toEqual(before);
    expect(await run(next, "rows")).toEqual({ added: 0, updated: 0, unchanged: 4 });
  });
});

test("a node that is redrawn as a way stays one place, unless the node is still in the file", async () => {
  const header = "id,name,lat,lng\n";
  await run(`${header}node/70,Lambda,44,44\nnode/71,Mu,45,45`);
  const [{ id }] = await named("Lambda");
  const next = `${header}way/70,Lambda,44.0002,44\nway/71,Mu,45.0002,45\nnode/71,Mu,45,45`;
  expect(await run(next)).toEqual({ added: 1, updated: 1, unchanged: 1 });
  expect(await named("Lambda")).toMatchObject([{ id, providerId: "way/70" }]);
});

test("fills in the details of a place that was imported without them, and drops what is no address", async () => {
  await run("osmid,name,lat,lng\n80,Nu,48.8,2.3\n81,Xi,48.81,2.3");
  const text = [
    "osmid,name,lat,lng,opening_hours,contact:phone,website,cuisine,diet:vegan,wheelchair,name:en,alt_name,lieu",
    "80,Nu,48.8,2.3,Mo-Fr 12:00-14:00,01 99 00 12 34;01 45 39 31 31,nu.example.org,Ramen;noodle,only,limited,New,Nú;Noo,Rue Haute",
    "81,Xi,48.81,2.3,,call us,javascript:alert(1),,no,,,,",
  ].join("\n");
  expect(readPlaceFile(text, "city").unusedColumns).toEqual(["lieu"]);
  expect(await run(text)).toEqual({ added: 0, updated: 1, unchanged: 1 });
  expect(await diner.ok("GET", `/places/${(await named("Nu"))[0].id}`)).toMatchObject({
    openingHours: "Mo-Fr 12:00-14:00",
    phone: expect.stringMatching(/^\+33 1 /),
    website: "https://nu.example.org/",
    cuisine: "japanese",
    diets: ["vegan"],
    wheelchair: "limited",
    otherNames: ["New", "Noo"],
    currency: "EUR",
  });
  expect(await named("Xi")).toMatchObject([{ phone: null, website: null, diets: [] }]);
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
