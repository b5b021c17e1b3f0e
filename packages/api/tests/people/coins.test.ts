import { randomUUID } from "node:crypto";
import { DAY_MS } from "@dish/domain/time/durations";
import { describe, expect, onTestFinished, test } from "vitest";
import { startTestServer } from "../support/server";
import { peopleOn } from "./support";

const server = await startTestServer();
const { signUp, grant, befriend, hostMeet, coinsOf } = peopleOn(server);
const ana = await signUp({ displayName: "Ana", photo: true });
const spend = (person, order) => person.post("/coins/spend", order);
const unlock = (person, target = ana) => spend(person, { kind: "unlock", refId: target.id });
const buy = (person, receipt, productId = "coins-100") =>
  person.post("/coins/purchases", { productId, receipt });
const inDays = (days) => new Date(server.now().getTime() + days * DAY_MS).toISOString();

function useVerifier(verifier) {
  const { receiptVerifier } = server.platform;
  server.platform.receiptVerifier = verifier;
  onTestFinished(() => void Object.assign(server.platform, { receiptVerifier }));
}

describe("a purchase", () => {
  test("credits a receipt once, whoever sends it and however fast", async () => {
    const [ben, cleo] = [await signUp(), await signUp()];
    const receipt = randomUUID();
    const answers = await Promise.all([buy(ben, receipt), buy(ben, receipt), buy(cleo, receipt)]);
    expect(answers.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
    expect((await buy(ben, receipt, "coins-5000")).body.code).toBe("receipt_used");
    expect((await coinsOf(ben)) + (await coinsOf(cleo))).toBe(100);
  });

  test("buys nothing on a server with no verifier, where earned coins still work", async () => {
    useVerifier(null);
    const ben = await signUp({ coins: 30 });
    expect((await buy(ben, "made-up")).body.code).toBe("nothing_for_sale");
    expect((await unlock(ben)).body).toEqual({ coins: 0 });
  });

  test("needs the store to vouch for this buyer and this product", async () => {
    const ben = await signUp();
    useVerifier({
      kind: "store",
      verify: async ({ buyerId, productId }) =>
        buyerId === ben.id && productId === "coins-20" ? { transactionId: "store-1" } : null,
    });
    expect((await buy(ben, "a", "coins-5000")).body.code).toBe("receipt_refused");
    expect((await buy(ana, "a", "coins-20")).body.code).toBe("receipt_refused");
    expect((await buy(ben, "a", "coins-20")).body).toEqual({ coins: 20 });
    expect((await buy(ben, "same payment, other text", "coins-20")).status).toBe(409);
  });
});

describe("unlocking a photo", () => {
  test("with too few coins changes nothing", async () => {
    const ben = await signUp({ coins: 29 });
    expect((await unlock(ben)).body).toMatchObject({ status: 402, price: 30, coins: 29 });
    expect(await ben.items("/account/coin-transactions")).toHaveLength(1);
    expect((await ben.ok("GET", `/users/${ana.id}`)).photoBlurred).toBe(true);
  });

  test("is charged once for a double tap, and the history names the person", async () => {
    const ben = await signUp({ coins: 90 });
    const answers = await Promise.all([unlock(ben), unlock(ben), unlock(ben)]);
    expect(answers.map(({ body }) => body.coins)).toEqual([60, 60, 60]);
    expect((await ben.ok("GET", `/users/${ana.id}`)).photoBlurred).toBe(false);
    expect(await ben.items("/account/coin-transactions")).toMatchObject([
      { kind: "unlock", delta: -30, balanceAfter: 60, refId: ana.id, subject: "Ana" },
      { delta: 90, balanceAfter: 90 },
    ]);
  });

  test("of two people at once, with 30 coins, pays for one", async () => {
    const [ben, cleo] = [await signUp({ coins: 30 }), await signUp({ photo: true })];
    const answers = await Promise.all([unlock(ben), unlock(ben, cleo)]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 402]);
    expect(await coinsOf(ben)).toBe(0);
  });

  test("costs nothing where it is already clear, or there is none", async () => {
    const [friend, premium] = [
      await signUp({ coins: 30 }),
      await signUp({ coins: 30, premium: true }),
    ];
    await befriend(ana, friend);
    for (const answer of [
      await unlock(friend),
      await unlock(premium),
      await unlock(friend, friend),
    ]) {
      expect(answer.body).toEqual({ coins: 30 });
    }
    expect((await unlock(friend, await signUp())).body.code).toBe("no_photo_to_unlock");
    expect((await unlock(friend, { id: randomUUID() })).status).toBe(404);
  });
});

test("an invitation costs 20 coins", async () => {
  const host = await signUp({ coins: 50 });
  const meet = await hostMeet(host);
  const answer = await spend(host, { kind: "invite", refId: ana.id, meetId: meet.id });
  expect(answer.body).toEqual({ coins: 30 });
  expect(await ana.items("/invitations")).toMatchObject([{ meetId: meet.id }]);
});

test("a boost pins one's own published review for 7 days, and is not charged twice", async () => {
  const [ben, cleo] = [await signUp(), await signUp({ coins: 50 })];
  const review = await server.publishReview(ben, { dishName: "Dal" });
  await grant(ben, 100 - (await coinsOf(ben)));
  await server.publishReview(cleo, { dishId: review.dishId });
  const boost = (person, { id }) => spend(person, { kind: "boost", refId: id });
  const firstOnDish = async () => (await ben.items(`/dishes/${review.dishId}/reviews`))[0];

  expect((await boost(cleo, review)).status).toBe(403);
  expect((await boost(ben, await server.postReview(ben))).body.code).toBe("review_not_published");
  await Promise.all([boost(ben, review), boost(ben, review)]);
  expect(await firstOnDish()).toMatchObject({ id: review.id, boostedUntil: inDays(7) });
  const [entry] = await ben.items("/account/coin-transactions");
  expect(entry).toMatchObject({ delta: -50, balanceAfter: 50, subject: "Dal" });

  server.advance(7 * DAY_MS);
  expect((await firstOnDish()).authorId).toBe(cleo.id);
  expect((await boost(ben, review)).body).toEqual({ coins: 0 });
});

test("five spends at once, with the coins for one, are charged once", async () => {
  const ben = await signUp({ coins: 200 });
  const spend = () => ben.post("/coins/spend", { kind: "premium", period: "week" });
  const answers = await Promise.all(Array.from({ length: 5 }, spend));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 402, 402, 402, 402]);
  expect(await coinsOf(ben)).toBe(0);
});

test("Premium adds its days to the later of now and its end", async () => {
  const ben = await signUp({ coins: 5800 });
  const redeem = async (period) => {
    await ben.ok("POST", "/coins/spend", { kind: "premium", period });
    return ben.ok("GET", "/account");
  };
  expect(await redeem("week")).toMatchObject({ coins: 5600, premiumUntil: inDays(7) });
  expect(await redeem("month")).toMatchObject({ coins: 5000, premiumUntil: inDays(37) });
  server.advance(40 * DAY_MS);
  expect(await redeem("year")).toMatchObject({ coins: 0, premiumUntil: inDays(365) });
  expect((await spend(ben, { kind: "premium", period: "week" })).status).toBe(402);
});
