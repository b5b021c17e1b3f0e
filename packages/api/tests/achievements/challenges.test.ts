import { retireDish } from "@dish/api/services/catalogue/retire";
import { inTransaction } from "@dish/api/services/core/transaction";
import { challengeCodes } from "@dish/domain/achievements/challenges";
import { DAY_MS } from "@dish/domain/time/durations";
import { expect, test } from "vitest";
import { startTestServer } from "../support/server";
import { challengesOf, holdMeals, rewardsOf, signUpPremium } from "./helpers";

const server = await startTestServer();
const paidTo = (person) => rewardsOf(person, challengeCodes);

let cityCount = 0;

/** Places in a row, each further from the first, and no reviews. */
async function city(centre = { lat: 43 + cityCount++ / 2, lng: 2.5 }) {
  const kinds = ["korean", "thai", "greek", "indian", "french", "french", null, null];
  const places = [];
  for (const [at, cuisine] of kinds.entries()) {
    places.push(
      await server.addPlace({
        ...centre,
        lat: centre.lat + at / 1000,
        name: `Place ${at}`,
        cuisine,
      }),
    );
  }
  return places;
}

const rate = (person, { id, cuisine }) =>
  server.publishReview(person, { placeId: id, cuisine: cuisine ?? "other" });

test.each(["2027-01", "2027-02", "2027-03"])(
  "in %s, a city with no reviews gives three challenges that lead to its places",
  async (month) => {
    server.setTime(`${month}-10T12:00:00Z`);
    const [person, [first]] = [await server.signUp(), await city()];
    const items = Object.values(await challengesOf(person, first));
    expect(items.map(({ nextStep }) => nextStep.id)).toEqual([first.id, first.id, first.id]);
    await rate(person, first);
    expect(await paidTo(person)).toEqual([]);
  },
);

test("following the next steps meets a challenge, and a further visit or an edit is no step", async () => {
  server.setTime("2027-04-19T12:00:00Z");
  const [person, places] = [await server.signUp(), await city()];
  const { id, dishId } = await rate(person, places[0]);
  await server.approve((await server.postReview(person, { dishId })).id);
  await server.approve((await person.ok("POST", `/reviews/${id}/versions`, { rating: 1 })).id);
  const waiting = await server.postReview(person, { placeId: places[1].id, cuisine: "thai" });
  expect(await person.ok("GET", "/account/challenges")).toMatchObject({
    endsOn: "2027-04-30",
    daysLeft: 12,
    items: [
      { code: "first-at-places", progress: 1, pending: 1, target: 3, reward: { coins: 30 } },
      { code: "new-cuisines", progress: 1, pending: 1, nextStep: { cuisine: "greek" } },
      { code: "shared-meal", progress: 0, nextStep: { kind: "dish", id: dishId } },
    ],
  });
  await server.approve(waiting.id);
  const { nextStep } = (await challengesOf(person, places[0]))["first-at-places"];
  expect(nextStep.id).toBe(places[2].id);
  for (const place of places.slice(2)) await rate(person, place);
  expect(await paidTo(person)).toEqual(["first-at-places 30", "new-cuisines 30"]);
});

test("a review counts in the person's own month of writing, however late it is approved", async () => {
  const places = await city({ lat: -36.85, lng: 174.76 });
  // Already 1 July in Auckland.
  server.setTime("2027-06-30T13:00:00Z");
  const person = await server.signUp();
  await rate(person, places[0]);
  expect((await person.ok("GET", "/account/challenges")).endsOn).toBe("2027-07-31");
  server.setTime("2027-07-31T11:00:00Z");
  const late = await server.postReview(person, { placeId: places[1].id, cuisine: "thai" });
  server.setTime("2027-08-03T11:00:00Z");
  await server.approve(late.id);
  expect(await paidTo(person)).toEqual(["new-cuisines 30"]);
  expect(Object.values(await challengesOf(person)).map(({ progress }) => progress)).toEqual([
    0, 0, 0,
  ]);
});

test("second opinions and Want to try come where there are dishes, and a deleted review serves once", async () => {
  server.setTime("2027-08-10T12:00:00Z");
  const [person, critic, places] = [await server.signUp(), await server.signUp(), await city()];
  const dishIds = [];
  for (const place of places.slice(0, 6)) dishIds.push((await rate(critic, place)).dishId);
  const rateBoth = async (from) => [
    await server.publishReview(person, { dishId: dishIds[from] }),
    await server.publishReview(person, { dishId: dishIds[from + 1] }),
  ];
  expect((await challengesOf(person, places[0]))["second-opinions"].nextStep.id).toBe(dishIds[0]);
  const opinions = await rateBoth(0);

  server.setTime("2027-09-05T12:00:00Z");
  for (const id of dishIds.slice(2, 4)) await person.ok("PUT", `/account/saved-dishes/${id}`);
  expect((await challengesOf(person, places[0]))["want-to-try"].nextStep.id).toBe(dishIds[2]);
  await rateBoth(2);

  server.setTime("2027-11-01T12:00:00Z");
  for (const { id } of opinions) await person.ok("DELETE", `/reviews/${id}`);
  await rateBoth(0);
  expect((await challengesOf(person, places[0]))["second-opinions"]).toMatchObject({
    progress: 0,
    nextStep: { id: dishIds[4] },
  });
  expect(await paidTo(person)).toEqual(["new-cuisines 30", "second-opinions 30", "want-to-try 30"]);
});

test("a meal pays whoever came, after a day or on the table's word, and never for a date", async () => {
  server.setTime("2028-01-05T12:00:00Z");
  const { dishId } = await rate(await server.signUp(), (await city())[0]);
  const [host, guest] = [await server.signUp(), await signUpPremium(server)];
  async function aDayLater() {
    server.advance(DAY_MS);
    await server.sweep();
    return [await paidTo(host), await paidTo(guest)];
  }
  await holdMeals(server, { host, guest, dishId, types: ["romantic"] });
  expect(await aDayLater()).toEqual([[], []]);

  const [missed] = await holdMeals(server, { host, guest, dishId });
  for (const person of [host, guest]) {
    await person.ok("PUT", `/meets/${missed}/who-came`, { absentIds: [guest.id] });
  }
  expect(await aDayLater()).toEqual([[], []]);
  expect((await guest.items("/account/achievements/guest-3/evidence"))[0].verdict).toBe(
    "missed_meal",
  );

  const [shared] = await holdMeals(server, { host, guest, dishId });
  await host.ok("PUT", `/meets/${shared}/who-came`, { absentIds: [] });
  expect((await challengesOf(guest))["shared-meal"].progress).toBe(1);
  expect((await challengesOf(host))["shared-meal"]).toMatchObject({ progress: 0, pending: 1 });
  expect(await aDayLater()).toEqual([["shared-meal 40"], ["shared-meal 40"]]);
});

test("a step follows its review to the dish or the place that a correction names", async () => {
  server.setTime("2028-04-10T12:00:00Z");
  const [person, places] = [await server.signUp(), await city()];
  const [misnamed, misplaced] = [await rate(person, places[0]), await rate(person, places[1])];
  for (const [{ id }, correction] of [
    [misnamed, { dishName: "Bibimbap" }],
    [misplaced, { placeId: places[2].id }],
  ]) {
    const edit = await person.ok("POST", `/reviews/${id}/versions`, { rating: 4, ...correction });
    await server.approve(edit.id);
    expect((await challengesOf(person))["first-at-places"].progress).toBe(2);
  }
});

test("mending a review that was taken down completes the challenge that lacked it", async () => {
  server.setTime("2028-04-11T12:00:00Z");
  const [person, places] = [await server.signUp(), await city()];
  const { id } = await server.postReview(person, { placeId: places[0].id, cuisine: "korean" });
  const entry = await server.entryFor(id);
  await server.approve(id);
  const moderator = await server.signUpModerator();
  await moderator.ok("POST", `/moderation/queue/${entry.id}/take-down`, { reason: "Rude" });
  await rate(person, places[1]);
  expect(await paidTo(person)).toEqual([]);

  const mended = await person.ok("POST", `/reviews/${id}/versions`, { rating: 4 });
  expect((await challengesOf(person))["new-cuisines"]).toMatchObject({ progress: 1, pending: 1 });
  await server.approve(mended.id);
  expect(await paidTo(person)).toEqual(["new-cuisines 30"]);
});

test("nobody is sent to be first at a place whose rated dishes are all retired", async () => {
  server.setTime("2028-04-12T12:00:00Z");
  const places = await city();
  const { dishId } = await rate(await server.signUp(), places[0]);
  await inTransaction(server.context(), (context) => retireDish(context, dishId));
  const dealt = await challengesOf(await server.signUp(), places[0]);
  expect(dealt["first-at-places"].nextStep.id).toBe(places[1].id);
});

test("a dish taken off Want to try while its review waits still counts", async () => {
  server.setTime("2028-06-05T12:00:00Z");
  const [person, critic, places] = [await server.signUp(), await server.signUp(), await city()];
  const waiting = [];
  for (const place of places.slice(6)) {
    const { dishId } = await rate(critic, place);
    await person.ok("PUT", `/account/saved-dishes/${dishId}`);
  }
  await challengesOf(person, places[0]);
  for (const { id: dishId } of await person.items("/account/saved-dishes")) {
    waiting.push(await server.postReview(person, { dishId }));
    await person.ok("DELETE", `/account/saved-dishes/${dishId}`);
  }
  expect((await challengesOf(person))["want-to-try"]).toMatchObject({ progress: 0, pending: 2 });
  for (const { id } of waiting) await server.approve(id);
  expect(await paidTo(person)).toEqual(["want-to-try 30"]);
});
