import { DAY_MS } from "@dish/domain/time/durations";
import { expect, test } from "vitest";
import { achievementsOf } from "../achievements/helpers";
import { peopleOn } from "../people/support";
import { startTestServer } from "../support/server";

const server = await startTestServer();
const { moderator } = server;
const { signUp } = peopleOn(server);

/** Two spellings of one dish, the first listed a day before the second. */
async function twins(firstAuthor, secondAuthor = firstAuthor) {
  const placeId = (await server.addPlace()).id;
  const older = await server.publishReview(firstAuthor, { placeId, dishName: "Pad thai" });
  server.advance(DAY_MS);
  const newer = await server.publishReview(secondAuthor, { placeId, dishName: "Phad thai" });
  const merge = () =>
    moderator.ok("POST", `/moderation/dishes/${older.dishId}/merge`, { intoId: newer.dishId });
  return { older, newer, merge };
}

const resolve = (targetId: string, action: string) =>
  moderator.post("/moderation/reports/resolution", {
    targetType: "dish",
    targetId,
    action,
    reason: "Off the menu",
  });

const report = (person, targetId: string) =>
  person.ok("POST", "/reports", { targetType: "dish", targetId, reason: "Off the menu" });

test("a boost that was paid for passes to the review that its author keeps", async () => {
  const ana = await signUp({ coins: 50 });
  const { older, newer, merge } = await twins(ana);
  await ana.ok("POST", "/coins/spend", { kind: "boost", refId: older.id });
  const { boostedUntil } = await ana.ok("GET", `/reviews/${older.id}`);
  await merge();

  expect(await ana.items("/account/reviews")).toMatchObject([{ id: newer.id, boostedUntil }]);
  expect((await ana.items("/account/coin-transactions"))[0].refId).toBe(newer.id);
});

test("a report on a review passes to the review that its author keeps", async () => {
  const { older, newer, merge } = await twins(await signUp());
  const sent = { targetType: "review", targetId: older.id, reason: "Made up" };
  await (await signUp()).ok("POST", "/reports", sent);
  await merge();

  expect(await moderator.items("/moderation/reports")).toMatchObject([
    { targetId: newer.id, target: { rating: 4 } },
  ]);
});

test("an author's newest review is the one that they wrote or edited last", async () => {
  const ana = await signUp();
  const { older, merge } = await twins(ana);
  server.advance(DAY_MS);
  await server.publishReview(ana, { dishId: older.dishId, rating: 1 });

  expect(await merge()).toMatchObject({ reviewCount: 1, avgRating: 1 });
});

test("the discovery stays with whoever listed the dish first, under either name", async () => {
  const [ana, ben] = [await signUp(), await signUp()];
  await (await twins(ana, ben)).merge();

  expect((await achievementsOf(ana))["discoverer-10"].progress).toBe(1);
  expect((await achievementsOf(ben))["discoverer-10"].progress).toBe(0);
});

test("a report under a dish's former id is about the dish that it became", async () => {
  const ana = await signUp();
  const { older, newer, merge } = await twins(ana);
  await merge();

  expect((await report(ana, older.dishId)).targetId).toBe(newer.dishId);
  expect((await resolve(newer.dishId, "dismiss")).status).toBe(204);
});

test("a review from before a dish was retired does not bring it back, whatever its day", async () => {
  const ana = await signUp();
  // It is already tomorrow there.
  const { id: placeId } = await server.addPlace({ lat: -36.85, lng: 174.76 });
  const { dishId } = await server.publishReview(ana, { placeId });
  await report(ana, dishId);
  await resolve(dishId, "retire");

  expect((await ana.ok("GET", `/dishes/${dishId}`)).retired).toBe(true);
});
