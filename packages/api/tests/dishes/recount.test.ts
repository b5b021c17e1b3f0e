import { rowsOf } from "@dish/api/db/rows";
import { dishes } from "@dish/api/db/schema/catalogue";
import { reviews } from "@dish/api/db/schema/reviews";
import { savePlaces } from "@dish/api/services/catalogue/save-places";
import { rebuildDiscovery } from "@dish/api/services/dishes/indexing/rebuild";
import { readPlaceFile } from "@dish/api/services/places/import/read";
import { metresBetween } from "@dish/domain/geo/position";
import { HOUR_MS } from "@dish/domain/time/durations";
import { eq, sql } from "drizzle-orm";
import fc from "fast-check";
import { expect, test } from "vitest";
import { onPostgres } from "../support/database";
import { PARIS, startTestServer } from "../support/server";

const server = await startTestServer();
const { db, moderator } = server;
const diners = await Promise.all([1, 2, 3, 4].map(() => server.signUp()));
// They share a finest cell, then ever coarser ones, and the last is out of Trending's reach.
const places = await Promise.all(
  [0, 0.00002, 0.002, 0.02, 0.3].map((east, n) =>
    server.addPlace({ ...PARIS, lng: PARIS.lng + east, providerId: `node/${n}` }),
  ),
);
const NAMES = ["Pho", "Phở bò", "Nems", "Bo bun"];
const CUISINES = ["vietnamese", "thai"];

const steps = fc.noBias(
  fc.record({
    kind: fc.constantFrom(
      ...["approve", "approve", "approve", "approve", "edit", "edit", "delete"],
      ...["merge", "rename", "retire", "import", "wait", "sweep"],
    ),
    one: fc.nat(1000),
    other: fc.nat(1000),
    rating: fc.integer({ min: 1, max: 5 }),
  }),
);

const among = (list, n: number) => list[n % list.length];
const liveReviews = () =>
  db.select().from(reviews).where(eq(reviews.status, "approved")).orderBy(reviews.seq);
const allDishes = () => db.select().from(dishes).orderBy(dishes.seq);
const authorOf = (review) => diners.find(({ id }) => id === review.authorId);

async function approval(posted) {
  if (posted.status !== 201) throw new Error(JSON.stringify(posted.body));
  const { id } = await server.entryFor(posted.body.id);
  return () => moderator.post(`/moderation/queue/${id}/decision`, { status: "approved" });
}

/** Does what leads up to a step, and gives the one call that changes the catalogue. */
async function prepare({ kind, one, other, rating }) {
  const review = among(await liveReviews(), one);
  const dish = among(await allDishes(), one);
  const dishPath = `/moderation/dishes/${dish?.id}`;
  const [name, cuisine] = [among(NAMES, other), among(CUISINES, one)];
  if (kind === "approve" || !review) {
    const diner = among(diners, one);
    const placeId = among(places, other >> 2).id;
    const fields = { placeId, dishName: name, cuisine, rating, mediaId: await diner.upload() };
    const bill = { price: 1 + (other % 20), tags: [among(["vegan", "halal", "spicy"], other)] };
    return approval(await diner.post("/reviews", { ...fields, ...bill }));
  }
  switch (kind) {
    case "edit":
      return approval(await authorOf(review).post(`/reviews/${review.id}/versions`, { rating }));
    case "delete":
      return () => authorOf(review).delete(`/reviews/${review.id}`);
    case "merge": {
      const neighbours = (await allDishes()).filter(({ placeId }) => placeId === dish.placeId);
      return () => moderator.post(`${dishPath}/merge`, { intoId: among(neighbours, other).id });
    }
    case "rename":
      return () => moderator.patch(dishPath, { name: `${name} ${rating}`, cuisine });
    case "retire": {
      const target = { targetType: "dish", targetId: dish.id, reason: "Gone" };
      await diners[0].ok("POST", "/reports", target);
      return () =>
        moderator.post("/moderation/reports/resolution", { ...target, action: "retire" });
    }
    case "import": {
      const moved = places.filter((_, at) => (other >> at) & 1);
      for (const place of moved) place.lng += (rating - 3) / 2000;
      const rows = moved.map(({ providerId, lat, lng }) => [providerId, `Chez ${name}`, lat, lng]);
      const file = ["osmid,name,lat,lng", "99,Elsewhere,1,1", ...rows].join("\n");
      return () => savePlaces(server.context(), readPlaceFile(file, "osm").entries);
    }
    case "wait":
      server.advance(rating * 11 * HOUR_MS);
      return async () => undefined;
    default:
      return server.sweep;
  }
}

const sumOf = (some) => some.reduce((sum, { rating }) => sum + rating, 0);

async function expectTotalsAndTrending() {
  const live = await liveReviews();
  const weekAgo = server.now().getTime() - 168 * HOUR_MS;
  const trending = [];
  for (const dish of await allDishes()) {
    const own = live.filter(({ dishId }) => dishId === dish.id);
    const spread = [1, 2, 3, 4, 5].map(
      (stars) => own.filter(({ rating }) => rating === stars).length,
    );
    expect(dish).toMatchObject({ reviewCount: own.length, ratingSum: sumOf(own), spread });

    const times = own.map(({ createdAt }) => createdAt.getTime());
    const stars = sumOf(own.filter(({ createdAt }) => createdAt.getTime() > weekAgo));
    const away = metresBetween(
      PARIS,
      places.find(({ id }) => id === dish.placeId),
    );
    if (stars === 0 || away > 5000 || dish.retiredAt) continue;
    trending.push({
      id: dish.id,
      stars,
      mean: sumOf(own) / own.length,
      newest: Math.max(...times),
    });
  }
  trending.sort((a, b) => b.stars - a.stars || b.mean - a.mean || b.newest - a.newest);
  expect(await diners[0].items(`/dishes/trending?lat=${PARIS.lat}&lng=${PARIS.lng}`)).toMatchObject(
    trending
      .slice(0, 20)
      .map(({ id, stars, mean }) => ({ id, trendingScore: stars / 5, avgRating: mean })),
  );
}

async function expectDerivedTables() {
  const tables = ["listings", "map_cells", "trends", "search_words", "search_postings"];
  const read = () =>
    Promise.all(
      tables.map((table) => rowsOf(db, sql.raw(`select t::text from ${table} t order by 1`))),
    );
  await server.sweep();
  const kept = await read();
  await rebuildDiscovery(db, server.now());
  expect(kept).toEqual(await read());
}

async function play(seed: number, rounds: number, atOnce: number) {
  const all = fc.sample(steps, { seed, numRuns: rounds * atOnce });
  let changes = 0;
  for (let round = 1; round <= rounds; round++) {
    const calls = [];
    for (const step of all.splice(0, atOnce)) {
      server.advance(1000);
      calls.push(await prepare(step));
    }
    const answers = await Promise.all(calls.map((call) => call()));
    expect(answers.filter((answer) => answer?.status >= 500)).toEqual([]);
    changes += answers.filter((answer) => answer?.status < 300).length;
    if ((round * atOnce) % 10 !== 0) continue;
    await expectTotalsAndTrending();
    await expectDerivedTables();
  }
  expect(changes).toBeGreaterThan((rounds * atOnce) / 2);
}

test("after any run of changes, means, counts, cells, tokens and Trending equal a recount", () =>
  play(20_270_106, 100, 1));

test.runIf(onPostgres)("and also when the changes race each other", () => play(20_270_107, 12, 10));
