import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import { pinSchema } from "@dish/domain/dishes/dish";
import { MAX_ZOOM, PIN_SIZE } from "@dish/domain/dishes/pin-layout";
import { boxHolds, WHOLE_WORLD } from "@dish/domain/geo/box";
import { project, unproject } from "@dish/domain/geo/mercator";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { PARIS, startTestServer } from "../support/server";
import { plantDishes } from "./plant";
import { namesOf, phoneView, viewPath } from "./views";

const server = await startTestServer();
const diner = await server.signUp();

const pinsAt = (centre, zoom, more = {}) =>
  diner.items(viewPath("/dishes", phoneView(centre, zoom), { zoom, ...more }));

const ONE_ADDRESS = { lat: 50.63, lng: 3.06 };
const [twelve] = await plantDishes(server, [
  ...Array.from({ length: 12 }, () => ONE_ADDRESS),
  { name: "Kokoda", lat: -18.14, lng: 178.4 },
  { name: "Lu pulu", lat: -21.13, lng: -175.2 },
  { name: "West of the line", lat: 16.8, lng: 179.9999 },
  { name: "East of the line", lat: 16.8, lng: -179.9999 },
  { name: "Polar ration", lat: -89.9, lng: 10 },
  { name: "Next door", lat: 0.5, lng: 32.5 },
  { name: "Across the street", lat: 0.500135, lng: 32.5 },
  { name: "Proven", lat: 45, lng: 5, ratingSum: 188, reviewCount: 40 },
  { name: "Lucky", lat: 45, lng: 5.00001, ratingSum: 5, reviewCount: 1, cuisine: "thai" },
  { name: "Better", lat: 10, lng: 10, ratingSum: 5 },
  { name: "Beside it", lat: 10, lng: 10.0001 },
  { name: "Further in", lat: 10, lng: 10.0004, ratingSum: 3 },
  { name: "Half up", lat: 40, lng: 9, ratingSum: 87, reviewCount: 20 },
]);

test("twelve dishes at one address are one pin, which leads to all twelve", async () => {
  const pins = await pinsAt(ONE_ADDRESS, MAX_ZOOM);
  expect(pins.map((pin) => pinSchema.parse(pin))).toMatchObject([
    { more: 11, onePlace: true, placeId: twelve.placeId },
  ]);
  expect(await pinsAt(ONE_ADDRESS, 12)).toEqual(pins);
  expect(await diner.items(`/places/${twelve.placeId}/dishes`)).toHaveLength(12);
  expect(await diner.items(viewPath("/dishes/list", pins[0].bounds))).toHaveLength(12);
});

test("two places 15 m apart share a pin from afar, and have one each when zoomed in", async () => {
  const centre = { lat: 0.5, lng: 32.5 };
  expect(await pinsAt(centre, 15)).toMatchObject([
    { more: 1, onePlace: false, bounds: { south: 0.5, north: 0.500135 } },
  ]);
  expect(await pinsAt(centre, MAX_ZOOM)).toMatchObject([{ more: 0 }, { more: 0 }]);
});

test("4.7 from 40 leads 5.0 from 1, and a pin shows its own dish's mean alone", async () => {
  const centre = { lat: 45, lng: 5 };
  expect(await pinsAt(centre, 14)).toMatchObject([
    { name: "Proven", avgRating: 4.7, reviewCount: 40, more: 1 },
  ]);
  for (const zoom of [14, MAX_ZOOM]) {
    expect(await pinsAt(centre, zoom, { cuisine: "thai" })).toMatchObject([
      { name: "Lucky", avgRating: 5, more: 0 },
    ]);
  }
  expect(await pinsAt({ lat: 40, lng: 9 }, 14)).toMatchObject([{ avgRating: 4.35 }]);
});

test("a dish shows when the best of its cell is out of view", async () => {
  expect(namesOf(await diner.items("/dishes?bbox=5.000005,44.9,5.1,45.1"))).toEqual(["Lucky"]);
});

test("close up, a dish stays folded when the one that covers it leaves the view", async () => {
  const from = (west) => diner.items(`/dishes?bbox=${west},9.999,10.001,10.001&zoom=19`);
  expect(namesOf(await from(9.9999))).toEqual(["Better", "Further in"]);
  expect(await from(10.00005)).toMatchObject([{ name: "Further in", more: 1 }]);
});

test.each(["170,-25,-170,-10", "170,-25,190,-10"])(
  "bbox=%s crosses the antimeridian",
  async (bbox) => {
    for (const route of ["/dishes", "/dishes/list"]) {
      expect(namesOf(await diner.items(`${route}?bbox=${bbox}`))).toEqual(["Kokoda", "Lu pulu"]);
    }
  },
);

test("pins on either side of the antimeridian fold into one", async () => {
  expect(await diner.items("/dishes?bbox=179,16,-179,17")).toMatchObject([
    { more: 1, bounds: { west: 179.9999, east: expect.closeTo(-179.9999, 6) } },
  ]);
});

test("a view wider than the world, or past a pole, is clamped", async () => {
  const world = await diner.items(viewPath("/dishes", WHOLE_WORLD));
  expect(world.reduce((sum, pin) => sum + 1 + pin.more, 0)).toBe(25);
  expect(await diner.items("/dishes?bbox=-900,-200,900,95")).toEqual(world);
  expect(namesOf(await diner.items("/dishes?bbox=0,-120,20,-86"))).toEqual(["Polar ration"]);
  expect((await diner.get("/dishes?bbox=-1e300,-1e300,1e300,1e300&zoom=30")).status).toBe(200);
  expect(await diner.items("/dishes?bbox=1,1,1,1&q=kokoda")).toEqual([]);
});

test.each([
  "",
  "bbox=1,2,3",
  "bbox=1,,3,4",
  "bbox=a,b,c,d",
  "bbox=1,4,3,2",
  "bbox=1,2,Infinity,4",
  "bbox=1,2,3,4&zoom=",
  "bbox=1,2,3,4&cuisine=martian",
  "bbox=1,2,3,4&q=%00",
])("?%s is refused", async (query) => {
  expect(await diner.get(`/dishes?${query}`)).toMatchObject({ status: 400 });
});

const overpassFile = path.join(
  process.env.SAMPLE_DATA_DIR ?? "",
  "places/paris-restaurants-2024-12.overpass.json",
);

function parisRestaurants() {
  if (existsSync(overpassFile)) {
    const { elements } = JSON.parse(readFileSync(overpassFile, "utf8"));
    return elements
      .filter((node) => node.lat && node.tags?.name)
      .map(({ lat, lon }) => ({ lat, lng: lon }));
  }
  const offset = fc.integer({ min: -40_000, max: 40_000 });
  return fc
    .sample(fc.noBias(fc.tuple(offset, offset)), { seed: 1, numRuns: 3000 })
    .map(([north, east]) => ({ lat: PARIS.lat + north / 1e6, lng: PARIS.lng + east / 6e5 }));
}

describe("with a dish at every Paris restaurant (real ones where the sample data is at hand)", () => {
  const zooms = [9, 11.3, 12, 13.24, 13.25, 14.7, 16, 17.2, 17.8, 19];
  const toPoints = (position, zoom) => {
    const { x, y } = project(position);
    return { x: x * 256 * 2 ** zoom, y: y * 256 * 2 ** zoom };
  };
  let planted = [];

  test("no two pins overlap, none is out of view, and no dish goes missing", async () => {
    planted = await plantDishes(
      server,
      parisRestaurants().map((at, n) => ({
        ...at,
        reviewCount: 20,
        ratingSum: 40 + ((n * 37) % 61),
      })),
    );
    for (const zoom of zooms) {
      const view = phoneView(planted[100], zoom);
      const pins = await pinsAt(planted[100], zoom);
      expect(pins.length).toBeLessThanOrEqual(25);
      expect(pins.filter((pin) => !boxHolds(view, pin))).toEqual([]);
      const inView = planted.filter((dish) => boxHolds(view, dish));
      expect(inView.filter((dish) => !pins.some((pin) => boxHolds(pin.bounds, dish)))).toEqual([]);
      expect(pins.reduce((sum, pin) => sum + 1 + pin.more, 0)).toBeGreaterThanOrEqual(
        inView.length,
      );

      const points = pins.map((pin) => toPoints(pin, zoom));
      const touching = (one) =>
        points.filter(
          ({ x, y }) =>
            Math.abs(x - one.x) < PIN_SIZE.width && Math.abs(y - one.y) < PIN_SIZE.height,
        );
      expect(points.map((point) => touching(point).length)).toEqual(points.map(() => 1));
    }
    expect((await pinsAt(PARIS, 14)).length).toBeGreaterThanOrEqual(8);
  });

  /** Of the pins that lie `inset` points inside two views in turn, the share that only one shows. */
  async function shareThatJumps(inset, more = {}) {
    const steady = [];
    for (const zoom of [12, 13.5, 15, 16.6, 18]) {
      const start = project(planted[100]);
      const views = [];
      for (let step = 0; step < 10; step++) {
        const shift = (step * 35) / (256 * 2 ** zoom);
        const centre = unproject({ x: start.x + shift, y: start.y + shift });
        views.push({ middle: toPoints(centre, zoom), pins: await pinsAt(centre, zoom, more) });
      }
      for (const [step, view] of views.slice(1).entries()) {
        const pair = [views[step], view];
        const inBoth = ({ x, y }) =>
          pair.every(
            ({ middle }) =>
              Math.abs(x - middle.x) < 195 - inset && Math.abs(y - middle.y) < 422 - inset,
          );
        const shown = pair.flatMap(({ pins }) => pins).filter((pin) => inBoth(toPoints(pin, zoom)));
        steady.push(...shown.map((pin) => shown.filter(({ id }) => id === pin.id).length === 2));
      }
    }
    expect(steady.length).toBeGreaterThan(100);
    return steady.filter((stays) => !stays).length / steady.length;
  }

  test("pins hold still while panning, up to the very edge", async () => {
    expect(await shareThatJumps(0)).toBeLessThan(0.01);
  });

  test("a search's pins hold still once they are clear of the edge", async () => {
    expect(await shareThatJumps(PIN_SIZE.height, { q: "dish" })).toBeLessThan(0.01);
  });

  test("the list pages through the best 200 of the view", async () => {
    const view = phoneView(PARIS, 13);
    const listed = [];
    for (let cursor = "0"; cursor; ) {
      const page = await diner.ok("GET", viewPath("/dishes/list", view, { cursor }));
      listed.push(...page.items);
      cursor = page.nextCursor;
    }
    const best = planted
      .filter((dish) => boxHolds(view, dish))
      .sort((one, other) => other.ratingSum - one.ratingSum);
    expect(namesOf(listed)).toEqual(namesOf(best.slice(0, 200)));
  });
});
