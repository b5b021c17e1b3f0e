import { dishes } from "@dish/api/db/schema/catalogue";
import { achievementCodes, achievementRules } from "@dish/domain/achievements/catalogue";
import { cuisines } from "@dish/domain/dishes/cuisines";
import { eq } from "drizzle-orm";
import fc from "fast-check";
import { expect, test } from "vitest";
import { picture } from "../support/pictures";
import { startTestServer } from "../support/server";
import { achievementsOf, holdMeals, signUpPremium } from "./helpers";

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
      verdict: fc.constantFrom("approve", "approve", "approve", "reject", "wait"),
    }),
  },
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

/** Counts in plain JavaScript, from what the test did and from each person's own list of reviews. */
async function recount(person, dishRows) {
  const approved = (await person.items("/account/reviews")).filter(
    ({ status }) => status === "approved",
  );
  const distinct = (values) => new Set(values).size;
  const dishOf = ({ dishId }) => dishRows.find(({ id }) => id === dishId);
  return {
    reviews: distinct(approved.map(({ dishId }) => dishId)),
    photos: distinct(approved.map(({ id }) => person.photoOf.get(id))),
    discoveries: approved.filter((review) => dishOf(review).createdBy === person.id).length,
    cuisines: distinct(approved.map((review) => dishOf(review).cuisine)),
    hosted: person.hostedTypes.length,
    hostedTypes: distinct(person.hostedTypes),
    guest: person.mealsAsGuest,
  };
}

async function play(steps) {
  const people = [await signUpPremium(server), await signUpPremium(server)].map((person) => ({
    ...person,
    photoOf: new Map(),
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
      person.photoOf.set(id, action.photo);
      if (action.verdict !== "wait") await server[action.verdict](id);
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
      for (const code of achievementCodes) {
        if (each.counts[achievementRules[code].counter] >= achievementRules[code].target)
          each.reached.add(code);
      }
    }
  }
  return people;
}

test("progress equals a recount, each reward is paid once, and a balance equals its ledger", {
  timeout: 120_000,
}, async () => {
  const property = fc.asyncProperty(
    fc.array(step, { minLength: 40, maxLength: 40 }),
    async (steps) => {
      for (const person of await play(steps)) {
        // Before the achievements are read, since reading them would grant what was missed.
        const ledger = await person.items("/account/coin-transactions");
        const paying = [...person.reached].filter(
          (code) => Object.keys(achievementRules[code].reward).length > 0,
        );
        expect(ledger.map(({ refId }) => refId).sort()).toEqual(paying.sort());
        expect((await person.ok("GET", "/account")).coins).toBe(
          ledger.reduce((sum, { delta }) => sum + delta, 0),
        );
        for (const { code, progress, target, unlockedAt } of Object.values(
          await achievementsOf(person),
        )) {
          const counted = Math.min(person.counts[achievementRules[code].counter], target);
          expect([code, progress, unlockedAt !== null]).toEqual([
            code,
            counted,
            person.reached.has(code),
          ]);
        }
      }
    },
  );
  await fc.assert(property, { seed: 25, numRuns: 3, endOnFailure: true });
});
