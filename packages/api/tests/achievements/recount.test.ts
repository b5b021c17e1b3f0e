import { challenges } from "@dish/api/db/schema/achievements";
import { dishes } from "@dish/api/db/schema/catalogue";
import { coinTransactions } from "@dish/api/db/schema/coins";
import { media } from "@dish/api/db/schema/media";
import { reviews } from "@dish/api/db/schema/reviews";
import { achievementRules } from "@dish/domain/achievements/catalogue";
import { cuisines } from "@dish/domain/dishes/cuisines";
import { and, eq, isNotNull } from "drizzle-orm";
import fc from "fast-check";
import { expect, test } from "vitest";
import { picture } from "../support/pictures";
import { startTestServer } from "../support/server";
import { achievementsOf, challengesOf, holdMeals, signUpPremium } from "./helpers";

const server = await startTestServer();
const { dishId: mealDishId } = await server.publishReview(await server.signUp());

const who = fc.nat(1);
const index = fc.nat(11);
const step = fc.oneof(
  {
    weight: 8,
    arbitrary: fc.record({
      does: fc.constant("review"),
      who,
      dish: index,
      photo: index,
      verdict: fc.constantFrom("approve", "approve", "approve", "reject", "wait", "wait"),
    }),
  },
  fc.record({ does: fc.constant("edit"), who, index }),
  fc.record({ does: fc.constant("race") }),
  fc.record({ does: fc.constant("end the month") }),
  fc.record({ does: fc.constant("delete"), who, index }),
  fc.record({ does: fc.constant("merge"), from: index, into: index }),
  fc.record({
    does: fc.constant("meals"),
    who,
    withGuest: fc.boolean(),
    types: fc.array(fc.constantFrom("friendly", "romantic", "professional", "leisure"), {
      minLength: 1,
      maxLength: 2,
    }),
  }),
);

/** Counts in plain JavaScript, from what the test did and from the stored reviews. */
async function recount(person, dishRows) {
  const approved = await server.db
    .select({ dishId: reviews.dishId, pictureId: media.pictureId })
    .from(reviews)
    .innerJoin(media, eq(media.id, reviews.mediaId))
    .where(and(eq(reviews.authorId, person.id), eq(reviews.status, "approved")))
    .orderBy(reviews.createdAt, reviews.seq);
  const distinct = (values) => new Set(values).size;
  const originals = approved
    .filter(({ pictureId }, at) => approved.findIndex((one) => one.pictureId === pictureId) === at)
    .map(({ dishId }) => dishRows.find(({ id }) => id === dishId));
  const listed = originals.filter(({ createdBy }) => createdBy === person.id);
  return {
    reviews: approved.length,
    photos: originals.length,
    discoveries: listed.length,
    followed: listed.filter(({ reviewCount }) => reviewCount > 1).length,
    cuisines: distinct(originals.map(({ cuisine }) => cuisine)),
    neighbourhoods: Math.min(1, originals.length),
    hosted: person.hostedTypes.length,
    hostedTypes: distinct(person.hostedTypes),
    guest: person.mealsAsGuest,
  };
}

async function play(steps) {
  const people = [await signUpPremium(server), await signUpPremium(server)].map((person) => ({
    ...person,
    hostedTypes: [],
    mealsAsGuest: 0,
    reached: new Set(),
  }));
  const { id: placeId } = await server.addPlace();
  const dishRows = () =>
    server.db.select().from(dishes).where(eq(dishes.placeId, placeId)).orderBy(dishes.seq);
  const moderator = await server.signUpModerator();

  for (const action of steps) {
    const person = people[action.who];
    if (action.does === "review") {
      const mediaId = await person.upload(await picture(`photo ${action.photo}`));
      const { id } = await server.postReview(person, {
        placeId,
        mediaId,
        dishName: `Dish ${action.dish}`,
        cuisine: cuisines[action.dish % 7],
      });
      if (action.verdict !== "wait") await server[action.verdict](id);
    } else if (action.does === "edit") {
      const review = (await person.items("/account/reviews"))[action.index % 4];
      if (review?.status === "approved") {
        const rating = (review.rating % 5) + 1;
        await server.approve(
          (await person.ok("POST", `/reviews/${review.id}/versions`, { rating })).id,
        );
      }
    } else if (action.does === "race") {
      const waiting = await moderator.items("/moderation/queue?kind=review");
      await Promise.all([
        ...[...waiting, ...waiting].map(({ id }) =>
          moderator.post(`/moderation/queue/${id}/decision`, { status: "approved" }),
        ),
        ...people.flatMap((each) => [achievementsOf(each), challengesOf(each)]),
        server.sweep(),
      ]);
    } else if (action.does === "end the month") {
      const now = server.now();
      server.setTime(new Date(Date.UTC(now.getUTCFullYear(), now.getUTCMonth() + 1, 1)));
      // Or its session would end, left idle for months.
      await moderator.ok("GET", "/account");
    } else if (action.does === "delete") {
      const review = (await person.items("/account/reviews"))[action.index % 4];
      if (review) await person.ok("DELETE", `/reviews/${review.id}`);
    } else if (action.does === "merge") {
      const listed = await dishRows();
      const [from, into] = [
        listed[action.from % listed.length],
        listed[action.into % listed.length],
      ];
      if (from !== into)
        await moderator.ok("POST", `/moderation/dishes/${from.id}/merge`, { intoId: into.id });
    } else {
      const guest = action.withGuest && people[1 - action.who];
      await holdMeals(server, { host: person, guest, dishId: mealDishId, types: action.types });
      const counted = guest ? action.types.filter((type) => type !== "romantic") : [];
      person.hostedTypes.push(...counted.slice(0, 1));
      if (guest) guest.mealsAsGuest += counted.length;
    }
    for (const each of people) {
      each.counts = await recount(each, await dishRows());
      for (const { code, progress, target, unlockedAt } of Object.values(
        await achievementsOf(each),
      )) {
        const counted = Math.min(each.counts[achievementRules[code].counter], target);
        // In a race, a count may have stood higher for a moment.
        if (counted === target || (action.does === "race" && unlockedAt)) each.reached.add(code);
        expect([code, progress, unlockedAt !== null]).toEqual([
          code,
          counted,
          each.reached.has(code),
        ]);
      }
    }
  }
  return people;
}

test("progress equals a recount, each reward is paid once, and a balance equals its ledger", {
  timeout: 240_000,
}, async () => {
  let challengesPaid = 0;
  const property = fc.asyncProperty(
    fc.array(step, { minLength: 40, maxLength: 40 }),
    async (steps) => {
      for (const person of await play(steps)) {
        const ledger = await server.db
          .select()
          .from(coinTransactions)
          .where(eq(coinTransactions.userId, person.id));
        const completed = await server.db
          .select()
          .from(challenges)
          .where(and(eq(challenges.userId, person.id), isNotNull(challenges.completedAt)));
        const paying = [...person.reached].filter(
          (code) => Object.keys(achievementRules[code].reward).length > 0,
        );
        expect(ledger.map(({ refId }) => refId).sort()).toEqual(
          [...paying, ...completed.map(({ code }) => code)].sort(),
        );
        expect((await person.ok("GET", "/account")).coins).toBe(
          ledger.reduce((sum, { delta }) => sum + delta, 0),
        );
        // All at one place and in seven cuisines, so only meals can serve month after month.
        const timesPaid = (code) => completed.filter((one) => one.code === code).length;
        expect(timesPaid("new-cuisines")).toBeLessThanOrEqual(3);
        expect(timesPaid("first-at-places") + timesPaid("new-places")).toBe(0);
        expect(timesPaid("shared-meal")).toBeLessThanOrEqual(
          person.hostedTypes.length + person.mealsAsGuest,
        );
        challengesPaid += completed.length;
      }
    },
  );
  await fc.assert(property, { seed: 25, numRuns: 3, endOnFailure: true });
  expect(challengesPaid).toBeGreaterThan(0);
});
