import fc from "fast-check";
import { expect, test } from "vitest";
import { boxAround, boxHolds, centreOf } from "./box";
import { boxAroundCell, cellAt } from "./mercator";
import { metresBetween } from "./position";

const positions = fc.record({
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lng: fc.double({ min: -180, max: 180, noNaN: true }),
});

test("the box around a circle holds every point of it", () => {
  fc.assert(
    fc.property(positions, positions, (centre, point) =>
      boxHolds(boxAround(centre, metresBetween(centre, point) + 1), point),
    ),
    { seed: 1, numRuns: 2000 },
  );
});

test("every position lies in the box of its cell, at the poles and the antimeridian too", () => {
  fc.assert(
    fc.property(positions, fc.integer({ min: 2, max: 18 }), (position, level) =>
      boxHolds(boxAroundCell(cellAt(position, level)), position),
    ),
    { seed: 1, numRuns: 2000 },
  );
});

test("a box across the antimeridian has its centre there", () => {
  expect(centreOf({ west: 172, south: -25, east: -170, north: -15 })).toEqual({
    lat: -20,
    lng: -179,
  });
});
