import { randomUUID } from "node:crypto";
import { coinTransactions } from "@dish/api/db/schema/coins";
import { media } from "@dish/api/db/schema/media";
import { diceFor } from "@dish/api/demo/dice";
import { listChallenges } from "@dish/api/services/achievements/challenges/list";
import { listAchievements } from "@dish/api/services/achievements/progress";
import { startSession } from "@dish/api/services/core/sessions";
import { MOST_COINS_A_MONTH } from "@dish/domain/achievements/allowance";
import { stampedCuisines } from "@dish/domain/achievements/stamps";
import { eq } from "drizzle-orm";
import { expect, test } from "vitest";
import { createClient } from "../support/client";
import { onPostgres } from "../support/database";
import { startTestServer } from "../support/server";
import { holdMeals, signUpPremium } from "./helpers";

const server = await startTestServer();

/** Guesses. `steered` is the share of reviews that follow a challenge's next step. */
const members = {
  casual: { reviewsIn: () => 2, mealsIn: (month) => Number(month % 4 === 3), steered: 0.25 },
  steady: { reviewsIn: (month) => (month % 3 === 0 ? 8 : 9), mealsIn: () => 1, steered: 0.5 },
  farmer: {
    reviewsIn: (month) => (month === 0 ? 100 : 15),
    mealsIn: (month) => (month === 0 ? 10 : 2),
    steered: 1,
  },
};

const contextOf = ({ id }) => ({
  ...server.context(),
  viewer: { id, moderator: false, premium: false },
});

async function withFreshSession({ id }) {
  return { id, ...createClient(server.url, await startSession(server.context(), id)) };
}

/** With a picture of its own, which needs no file. */
async function publish(person, fields) {
  const id = randomUUID();
  const photo = {
    id,
    key: id,
    blurKey: `blur ${id}`,
    pictureId: id,
    thumbhash: "",
    fingerprint: "",
  };
  const expiresAt = new Date("2040-01-01");
  await server.db
    .insert(media)
    .values({ ...photo, ownerId: person.id, access: "loose", expiresAt });
  server.advance(60_000);
  return server.publishReview(person, { ...fields, mediaId: id });
}

/** On the real routes, in a town of 150 places where somebody else rates three dishes a month. */
async function liveAYear(name, centre) {
  const { reviewsIn, mealsIn, steered } = members[name];
  const dice = diceFor(name);
  const places = [];
  for (let count = 0; count < 150; count++) {
    const [lat, lng] = [
      centre.lat + dice.between(-0.02, 0.02),
      centre.lng + dice.between(-0.03, 0.03),
    ];
    places.push(await server.addPlace({ lat, lng, cuisine: dice.pick(stampedCuisines) }));
  }
  let dishCount = 0;
  const newDishAt = ({ id, cuisine }) => ({
    placeId: id,
    cuisine,
    dishName: `Dish ${dishCount++}`,
  });
  const accounts = [await server.signUp(), await signUpPremium(server)];

  for (let month = 0; month < 12; month++) {
    server.setTime(new Date(Date.UTC(2028, month, 2, 12)));
    const [member, other] = await Promise.all(accounts.map(withFreshSession));
    const theirs = [];
    for (let count = 0; count < 3; count++)
      theirs.push((await publish(other, newDishAt(dice.pick(places)))).dishId);
    await listAchievements(contextOf(member), member.id);
    for (let count = 0; count < reviewsIn(month); count++) {
      const challenges = dice.chance(steered)
        ? (await listChallenges(contextOf(member), centre)).items
        : [];
      const step = challenges.find(({ target, nextStep }) => target > 1 && nextStep)?.nextStep;
      await publish(
        member,
        step?.kind === "dish" ? { dishId: step.id } : newDishAt(step ?? dice.pick(places)),
      );
    }
    for (let count = 0; count < mealsIn(month); count++) {
      const [host, guest] =
        name === "farmer" || month % 4 === 2 ? [member, other] : [other, member];
      await holdMeals(server, { host, guest, dishId: theirs[0] });
    }
    server.setTime(new Date(Date.UTC(2028, month, 27)));
    await server.sweep();
  }
  const ledger = await server.db
    .select()
    .from(coinTransactions)
    .where(eq(coinTransactions.userId, accounts[0].id));
  const sum = (entries) => entries.reduce((total, { delta }) => total + delta, 0);
  const months = Array.from({ length: 12 }, (_, month) =>
    sum(ledger.filter(({ createdAt }) => createdAt.getUTCMonth() === month)),
  );
  console.info(`${name}: ${sum(ledger)} coins, by month ${months.join(" ")}`);
  return {
    year: sum(ledger),
    best: Math.max(...months),
    secondHalf: months.slice(6).reduce((one, other) => one + other),
  };
}

test.runIf(onPostgres && process.env.SIMULATE)(
  "in a year, a steady member settles at about a week of Premium in two months, and a farmer keeps within each month's most",
  async () => {
    const casual = await liveAYear("casual", { lat: 44, lng: 2 });
    const steady = await liveAYear("steady", { lat: 45, lng: 2 });
    const farmer = await liveAYear("farmer", { lat: 46, lng: 2 });
    expect(casual.year).toBeGreaterThan(200);
    // The first half holds most of the rungs, which pay only once.
    expect(Math.abs(steady.secondHalf / 600 - 1)).toBeLessThan(0.25);
    expect(farmer.best).toBeLessThanOrEqual(MOST_COINS_A_MONTH);
  },
  900_000,
);
