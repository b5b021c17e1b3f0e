import { trends } from "@dish/api/db/schema/discovery";
import { EARTH_RADIUS_METRES } from "@dish/domain/geo/position";
import { HOUR_MS, MINUTE_MS } from "@dish/domain/time/durations";
import { expect, test } from "vitest";
import { startTestServer } from "../support/server";
import { namesOf } from "./views";

const server = await startTestServer();
const [ana, ben, cy] = await Promise.all([1, 2, 3].map(() => server.signUp()));

const trendingAt = ({ lat, lng }) => cy.items(`/dishes/trending?lat=${lat}&lng=${lng}`);

async function rate(place, dishName: string, ...ratings: number[]) {
  for (const [n, rating] of ratings.entries()) {
    await server.publishReview([ana, ben, cy][n], { placeId: place.id, dishName, rating });
  }
}

test("dishes rank by their stars of the week, then by mean, then by the newest review", async () => {
  const place = await server.addPlace({ lat: 10, lng: 10 });
  await rate(place, "Steady", 3, 3);
  await rate(place, "Earlier five", 5);
  server.advance(MINUTE_MS);
  await rate(place, "Later five", 5);
  server.advance(MINUTE_MS);
  await rate(place, "Mixed", 2, 3);
  await server.postReview(ana, { placeId: place.id, dishName: "Pending", rating: 5 });

  expect(await trendingAt(place)).toMatchObject([
    { name: "Steady", recentReviewCount: 2, trendingScore: 1.2 },
    { name: "Later five", recentReviewCount: 1, trendingScore: 1 },
    { name: "Earlier five" },
    { name: "Mixed" },
  ]);
});

test("the reach is 5 km on the sphere, across the antimeridian too", async () => {
  const degrees = (metres: number) => (metres / EARTH_RADIUS_METRES) * (180 / Math.PI);
  const origin = { lat: 60, lng: 179.99 };
  const eastward = (metres: number) => origin.lng + 2 * degrees(metres) - 360;
  await rate(await server.addPlace({ ...origin, lat: 60 + degrees(4990) }), "North, in", 5);
  await rate(await server.addPlace({ ...origin, lat: 60 + degrees(5010) }), "North, out", 5);
  await rate(await server.addPlace({ lat: 60, lng: eastward(4990) }), "East, in", 4);
  await rate(await server.addPlace({ lat: 60 + degrees(4000), lng: eastward(4000) }), "Corner", 5);

  expect(namesOf(await trendingAt(origin))).toEqual(["North, in", "East, in"]);
  expect(await trendingAt({ lat: 90, lng: 0 })).toEqual([]);
});

test("only the top 20 are given", async () => {
  const place = await server.addPlace({ lat: 20, lng: 20 });
  for (let n = 0; n < 22; n++) {
    await rate(place, `Dish ${n}`, n === 0 ? 5 : 4);
    server.advance(MINUTE_MS);
  }
  const newestFirst = Array.from({ length: 19 }, (_, n) => `Dish ${21 - n}`);
  expect(namesOf(await trendingAt(place))).toEqual(["Dish 0", ...newestFirst]);
});

test("a review counts for 168 hours to the minute, whether or not the sweep has run", async () => {
  const place = await server.addPlace({ lat: 30, lng: 30 });
  await rate(place, "Fading", 5);
  server.advance(HOUR_MS);
  await server.publishReview(ben, { placeId: place.id, dishName: "Fading", rating: 1 });
  await rate(place, "Rising", 3);

  server.advance(167 * HOUR_MS - MINUTE_MS);
  expect(namesOf(await trendingAt(place))).toEqual(["Fading", "Rising"]);
  server.advance(MINUTE_MS);
  const unswept = await trendingAt(place);
  expect(unswept).toMatchObject([{ name: "Rising" }, { name: "Fading", recentReviewCount: 1 }]);
  await server.sweep();
  expect(await trendingAt(place)).toEqual(unswept);

  server.advance(HOUR_MS);
  expect(await trendingAt(place)).toEqual([]);
  await server.sweep();
  expect(await server.db.select().from(trends)).toEqual([]);
});
