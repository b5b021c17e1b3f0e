import { indexPlaces } from "@dish/api/services/search/place-index";
import { sql } from "drizzle-orm";
import { beforeAll, describe, expect, test } from "vitest";
import { PARIS, startTestServer } from "../support/server";

const server = await startTestServer();
const diner = await server.signUp();

async function namesFor(q: string, position: object = PARIS, viewer = diner) {
  const found = await viewer.items(`/places?${new URLSearchParams({ q, ...position })}`);
  return found.map((place) => place.name);
}

test("finds words by their start, whatever their accents, order and punctuation", async () => {
  for (const name of ["Le Bœuf sur le Toit", "Léon’s Saint-Michel", "大阪寿司", "100% Vegan"]) {
    await server.addPlace({ name });
  }
  expect(await namesFor("TOIT boeuf")).toEqual(["Le Bœuf sur le Toit"]);
  expect(await namesFor("leons saint mich")).toEqual(["Léon’s Saint-Michel"]);
  expect(await namesFor("léon's")).toEqual(["Léon’s Saint-Michel"]);
  expect(await namesFor("寿司")).toEqual(["大阪寿司"]);
  expect(await namesFor("boeuf", {})).toEqual(["Le Bœuf sur le Toit"]);
  expect(await namesFor("euf")).toEqual([]);

  expect(await namesFor("%")).toEqual(["100% Vegan"]);
  expect(await namesFor("'")).toEqual(["Léon’s Saint-Michel"]);
  for (const q of ["_", "\\", "& | !", ":*", "'); --"]) expect(await namesFor(q)).toEqual([]);
});

describe("in Lille", () => {
  const LILLE = { lat: 50.63, lng: 3.06 };
  const listed = [
    { name: "Bouillon Chartier" },
    { name: "Pain & Chocolat" },
    { name: "Le Saint-Régis" },
    { name: "Café St Honoré" },
    { name: "McDonalds" },
    { name: "La Tour d’Argent" },
    { name: "Chez Lui" },
    { name: "大阪", otherNames: ["Osaka Garden"] },
    { name: "Kodawari", cuisine: "japanese", serves: ["japanese", "ramen"] },
    { name: "Ramen" },
    { name: "Le Givré", serves: ["ice cream"] },
  ];
  beforeAll(async () => {
    for (const [n, place] of listed.entries()) {
      await server.addPlace({ ...place, lat: LILLE.lat + n / 1000, lng: LILLE.lng });
    }
  });

  test.each([
    ["pain et chocolat", ["Pain & Chocolat"]],
    ["st regis", ["Le Saint-Régis"]],
    ["cafe saint honore", ["Café St Honoré"]],
    ["mc donald's", ["McDonalds"]],
    ["tourdargent", ["La Tour d’Argent"]],
    ["char tier", ["Bouillon Chartier"]],
    ["chratier", ["Bouillon Chartier"]],
    ["chez liu", ["Chez Lui"]],
    ["restaurant chartier", ["Bouillon Chartier"]],
    ["brasserie chartier", ["Bouillon Chartier"]],
    ["osaka garden", ["大阪"]],
    ["ramen", ["Kodawari", "Ramen"]],
    ["japonais", ["Kodawari"]],
    ["nouilles", ["Kodawari", "Ramen"]],
    ["noodels", ["Kodawari", "Ramen"]],
    ["glace", ["Le Givré"]],
    ["chez personne", []],
  ])("%s finds %j", async (q, names) => {
    expect(await namesFor(q, LILLE)).toEqual(names);
  });

  test("another city's places are offered only when that city is named", async () => {
    const LYON = { lat: 45.76, lng: 4.84 };
    expect(await namesFor("", LYON)).toEqual([]);
    expect(await namesFor("chartier", LYON)).toEqual([]);
    expect(await namesFor("chartier lille", LYON)).toEqual(["Bouillon Chartier"]);
    expect(await namesFor("chartier à Lille", LYON)).toEqual(["Bouillon Chartier"]);
  });
});

test("is nearest first on the ground, in the far north and across the antimeridian", async () => {
  await server.addPlace({ name: "Fjord north", lat: 70.01, lng: 20 });
  await server.addPlace({ name: "Fjord east", lat: 70, lng: 20.02 });
  expect(await namesFor("fjord", { lat: 70, lng: 20 })).toEqual(["Fjord east", "Fjord north"]);

  await server.addPlace({ name: "Over the line", lat: -16.8, lng: -179.99 });
  await server.addPlace({ name: "This side", lat: -16.8, lng: 179.9 });
  expect((await namesFor("", { lat: -16.8, lng: 179.99 })).slice(0, 2)).toEqual([
    "Over the line",
    "This side",
  ]);
  expect(await namesFor("fjord", { lat: -90, lng: 180 })).toEqual([]);
});

test("reaches past thousands of nearer places that do not match", async () => {
  await server.db.execute(sql`
    insert into places (source, name, name_key, lat, lng)
    select 'test', 'Stall ' || n, 'stall ' || n, 10 + n / 1e5, 10 from generate_series(1, 2500) n`);
  await indexPlaces(server.db);
  const here = { lat: 10, lng: 10 };
  expect(await namesFor("stall", here)).toEqual(
    Array.from({ length: 20 }, (_, n) => `Stall ${n + 1}`),
  );
  expect(await namesFor("stall 2499", here)).toEqual(["Stall 2499"]);
});

test("a place that a diner added is theirs alone until its review is approved", async () => {
  const author = await server.signUp();
  const review = await server.postReview(author, { place: { name: "Hidden gem", ...PARIS } });
  expect(await namesFor("hidden", PARIS, author)).toEqual(["Hidden gem"]);
  expect(await namesFor("hidden")).toEqual([]);
  expect((await diner.get(`/places/${review.placeId}`)).status).toBe(404);

  await server.approve(review.id);
  expect(await diner.ok("GET", `/places/${review.placeId}`)).toMatchObject({
    source: "diner",
    timeZone: "Europe/Paris",
    claimable: true,
    claimStatus: "none",
  });
});

test.each(["lat=48", "lat=91&lng=0", "lat=&lng=", "q=%00"])("refuses ?%s", async (query) => {
  expect((await diner.get(`/places?${query}`)).status).toBe(400);
});
