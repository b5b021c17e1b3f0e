import { randomUUID } from "node:crypto";
import { subscriptions } from "@dish/api/db/schema/business";
import { approveAtOnce } from "@dish/api/platform/receipts";
import { retireDish } from "@dish/api/services/catalogue/retire";
import { DAY_MS } from "@dish/domain/time/durations";
import { eq } from "drizzle-orm";
import { expect, onTestFinished, test, vi } from "vitest";
import { startTestServer } from "../support/server";
import { ownersOn } from "./owners";

const server = await startTestServer();
const { ownerOfNewPlace } = ownersOn(server);
const pay = (owner, productId = "owner-monthly", receipt = randomUUID()) =>
  owner.post("/business/subscription", { productId, receipt });

test("highlights stop at 3, go to 10 with a subscription, and fall back each time it lapses", async () => {
  const diner = await server.signUp();
  const { owner, placeId } = await ownerOfNewPlace();
  const dishIds = [];
  for (let n = 0; n < 11; n++)
    dishIds.push((await server.publishReview(diner, { placeId, dishName: `Dish ${n}` })).dishId);
  await server.publishReview(await server.signUp(), { dishId: dishIds[10] });
  const highlight = (id) => owner.put(`/dishes/${id}/highlight`, { highlighted: true });
  const highlighted = async () =>
    (await owner.items(`/business/places/${placeId}/dishes`)).filter((dish) => dish.highlighted);

  await highlight(dishIds[10]);
  const answers = await Promise.all(dishIds.map(highlight));
  expect(answers.filter(({ body }) => body.code === "highlight_limit")).toHaveLength(8);
  expect(await highlighted()).toHaveLength(3);

  await pay(owner);
  await Promise.all(dishIds.map(highlight));
  await server.sweep();
  expect((await owner.ok("GET", "/business")).places).toMatchObject([{ highlightCount: 10 }]);

  server.advance(31 * DAY_MS);
  await server.sweep();
  expect(await owner.ok("GET", "/business")).toMatchObject({
    subscription: { status: "past_due", inForce: false },
    allowance: { highlights: 3 },
  });
  expect(await highlighted()).toMatchObject([{ id: dishIds[10] }, {}, {}]);

  await pay(owner);
  await Promise.all(dishIds.map(highlight));
  server.advance(32 * DAY_MS);
  await server.sweep();
  expect(await highlighted()).toHaveLength(3);

  // A retired dish stays in the owner's list, or its highlight could never be taken back.
  await retireDish(server.context(), dishIds[10]);
  expect(await highlighted()).toContainEqual(expect.objectContaining({ retired: true }));
});

test("a subscription needs a place and a fresh receipt, adds up, and runs on once cancelled", async () => {
  server.setTime("2027-03-31T12:00:00Z");
  const stranger = await server.signUp();
  expect((await pay(stranger)).status).toBe(403);
  expect((await stranger.post("/business/subscription/cancel")).status).toBe(404);

  const { owner } = await ownerOfNewPlace();
  expect((await pay(owner, "coins-20")).status).toBe(400);
  expect((await pay(owner, "owner-monthly", "once")).body.subscription).toMatchObject({
    status: "active",
    renewsAt: "2027-04-30T12:00:00.000Z",
  });
  expect((await pay(owner, "owner-monthly", "once")).body.code).toBe("receipt_used");
  expect(await owner.ok("POST", "/business/subscription/cancel")).toMatchObject({
    subscription: { status: "cancelled", inForce: true },
    allowance: { highlights: 10 },
  });
  expect((await pay(owner, "owner-yearly")).body.subscription).toMatchObject({
    plan: "owner-yearly",
    status: "active",
    renewsAt: "2028-04-30T12:00:00.000Z",
  });
});

test("a subscription ends when the store says, never sooner than was paid, and goes with the account", async () => {
  server.setTime("2027-04-01T12:00:00Z");
  const { owner } = await ownerOfNewPlace();
  const verify = vi.spyOn(approveAtOnce, "verify");
  onTestFinished(() => verify.mockRestore());
  const renewsAt = "2027-04-08T12:00:00.000Z";
  for (const expiry of [renewsAt, "2027-04-02T12:00:00Z"]) {
    verify.mockResolvedValue({ transactionId: expiry, expiresAt: new Date(expiry) });
    expect((await pay(owner)).body.subscription).toMatchObject({ renewsAt });
  }

  await owner.ok("DELETE", "/account");
  expect(await server.context().db.$count(subscriptions, eq(subscriptions.ownerId, owner.id))).toBe(
    0,
  );
});

test("statistics count one dish's approved reviews by week, for 30 days or 12 months", async () => {
  server.setTime("2027-05-01T12:00:00Z");
  const { owner, placeId } = await ownerOfNewPlace();
  async function reviewOn(instant, rating, dishName = "Counted") {
    server.setTime(instant);
    return server.publishReview(await server.signUp(), { placeId, dishName, rating });
  }
  const { dishId } = await reviewOn("2027-05-10T23:59:00+02:00", 1);
  await reviewOn("2027-05-11T00:00:00+02:00", 3);
  await reviewOn("2027-06-06T23:59:00+02:00", 4);
  await reviewOn("2027-06-07T00:00:00+02:00", 5);
  await reviewOn("2027-06-09T08:00:00Z", 4);
  await reviewOn("2027-06-09T09:00:00Z", 1, "Another dish");
  await server.postReview(await server.signUp(), { dishId, rating: 1 });

  const statistics = () => owner.ok("GET", `/business/dishes/${dishId}/statistics`);
  expect(await statistics()).toEqual({
    startsOn: "2027-05-11",
    reviewCount: 4,
    avgRating: 4,
    weeks: [
      { startsOn: "2027-05-11", reviewCount: 1, avgRating: 3 },
      { startsOn: "2027-05-17", reviewCount: 0, avgRating: null },
      { startsOn: "2027-05-24", reviewCount: 0, avgRating: null },
      { startsOn: "2027-05-31", reviewCount: 1, avgRating: 4 },
      { startsOn: "2027-06-07", reviewCount: 2, avgRating: 4.5 },
    ],
  });
  await pay(owner);
  expect(await statistics()).toMatchObject({ startsOn: "2026-06-10", reviewCount: 5 });
});
