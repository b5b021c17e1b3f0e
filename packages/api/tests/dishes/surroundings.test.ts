import { expect, test } from "vitest";
import { startTestServer } from "../support/server";
import { namesOf, phoneView, viewPath } from "./views";

// It is 13:00 on a Wednesday in France.
const server = await startTestServer();
const [ana, ben] = await Promise.all([1, 2].map(() => server.signUp()));

const HERE = { lat: 48.8665, lng: 2.3357 };
const north = (metres: number) => ({ ...HERE, lat: HERE.lat + metres / 111_195 });
const add = (name: string, metres: number, more = {}) =>
  server.addPlace({ name, ...north(metres), ...more });

const udon = await add("Udon Hoshi", 10, { cuisine: "japanese", openingHours: "12:00-14:00" });
await add("Maison Lotus", -60, { diets: ["vegan"], openingHours: "19:00-23:00" });
await add("Le Comptoir Bleu", 120);
await add("Far Away", 3000);
await add("Out of Reach", 6000);
await add("Shut for Good", 5, { closedAt: server.now() });
await add("Ana’s Find", 200, { proposedBy: ana.id });

const dots = async (viewer, query = {}) =>
  namesOf(await viewer.items(viewPath("/map/dots", phoneView(HERE, 17), query)));
const around = (at, query = {}) =>
  ben.ok("GET", `/map/surroundings?${new URLSearchParams({ ...at, ...query })}`);

test("dots are the places in view that have no dish, and follow the chips", async () => {
  expect(await dots(ben)).toEqual(["Udon Hoshi", "Maison Lotus", "Le Comptoir Bleu"]);
  expect(await dots(ana)).toContain("Ana’s Find");
  expect(await dots(ben, { cuisine: "japanese" })).toEqual(["Udon Hoshi"]);
  expect(await dots(ben, { diet: "vegan" })).toEqual(["Maison Lotus"]);
  expect(await dots(ben, { open: "true" })).toEqual(["Udon Hoshi", "Le Comptoir Bleu"]);
});

test.each(["-180,-90,180,90", "179,-90,-179,-89", "2,48,2,48"])(
  "dots answer for %s",
  async (bbox) => {
    expect((await ben.get(`/map/dots?bbox=${bbox}`)).status).toBe(200);
  },
);

test("the surroundings name the place one stands at, and those to be first at", async () => {
  const { here, best, unrated } = await around(HERE);
  expect(here).toMatchObject({ name: "Udon Hoshi", opening: { open: true } });
  expect(best).toEqual([]);
  expect(namesOf(unrated)).toEqual(["Udon Hoshi", "Maison Lotus", "Le Comptoir Bleu", "Far Away"]);
  expect(namesOf((await around(HERE, { diet: "vegan" })).unrated)).toEqual(["Maison Lotus"]);
  expect((await around(north(65))).here).toBeNull();
});

test("a waiting review is a pin for its author alone, until it makes the dot a dish", async () => {
  const review = await server.postReview(ana, { placeId: udon.id, dishName: "Kitsune udon" });
  const [pin] = await ana.items("/map/waiting");
  expect(pin).toMatchObject({ reviewId: review.id, dishName: "Kitsune udon", ...north(10) });
  expect((await fetch(pin.photoUrl)).status).toBe(200);
  expect(await ben.items("/map/waiting")).toEqual([]);
  expect(await dots(ben)).toContain("Udon Hoshi");

  await server.approve(review.id);
  expect(await ana.items("/map/waiting")).toEqual([]);
  expect(await dots(ben)).not.toContain("Udon Hoshi");
  expect(await around(HERE)).toMatchObject({
    here: { name: "Udon Hoshi" },
    best: [{ name: "Kitsune udon" }],
  });

  await server.postReview(ben, { placeId: udon.id, dishName: "kitsune udon" });
  const refused = await server.postReview(ben, { placeId: udon.id, dishName: "Tempura" });
  await server.reject(refused.id);
  expect(await ben.items("/map/waiting")).toEqual([]);
});
