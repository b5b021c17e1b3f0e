import { earnedAchievements } from "@dish/api/db/schema/achievements";
import { cuisines } from "@dish/domain/dishes/cuisines";
import { DAY_MS, HOUR_MS } from "@dish/domain/time/durations";
import { eq } from "drizzle-orm";
import { describe, expect, test } from "vitest";
import { picture } from "../support/pictures";
import { PARIS, startTestServer } from "../support/server";
import { achievementsOf, holdMeals, rewardsOf, signUpPremium, verdictsOf } from "./helpers";

const server = await startTestServer();
const earnedBy = async (person) =>
  (
    await server.db
      .select()
      .from(earnedAchievements)
      .where(eq(earnedAchievements.userId, person.id))
  )
    .map(({ code }) => code)
    .sort();

describe("reviews", () => {
  test("earn each of their achievements, in the approval that reaches the target", async () => {
    const author = await server.signUp();
    const live = await author.listen();
    const { id: placeId } = await server.addPlace();
    const earnedAt = {};
    for (let count = 1; count <= 50; count++) {
      await server.publishReview(author, {
        placeId,
        dishName: `Dish ${count}`,
        cuisine: cuisines[count % 12],
      });
      for (const code of await earnedBy(author)) earnedAt[code] ??= count;
    }
    expect(earnedAt).toEqual({
      "reviews-1": 1,
      "discoverer-1": 1,
      "cuisines-5": 5,
      "reviews-10": 10,
      "photos-10": 10,
      "discoverer-10": 10,
      "cuisines-10": 10,
      "reviews-25": 25,
      "discoverer-25": 25,
      "photos-30": 30,
      "reviews-50": 50,
      "discoverer-50": 50,
    });
    expect(await author.ok("GET", "/account")).toMatchObject({
      // The ladders’ 170, and the challenge of two new cuisines.
      coins: 200,
      premiumUntil: new Date(server.now().getTime() + 30 * DAY_MS).toISOString(),
    });
    expect(await rewardsOf(author)).toEqual([
      "discoverer-25 20",
      "discoverer-50 30",
      "photos-10 30",
      "photos-30 10",
      "reviews-1 10",
      "reviews-10 50",
      "reviews-25 20",
      "reviews-50 0",
    ]);
    expect((await live.waitFor("achievement.unlocked")).code).toBe("reviews-1");
  });

  test("pay once when the 9th, 10th and 11th are approved at once, or one is deleted and posted again", async () => {
    const author = await server.signUp();
    for (let count = 0; count < 8; count++) await server.publishReview(author);
    const last = [
      await server.postReview(author),
      await server.postReview(author),
      await server.postReview(author),
    ];
    expect((await achievementsOf(author))["reviews-10"]).toMatchObject({
      progress: 8,
      pending: 2,
      unlockedAt: null,
    });
    await Promise.all(last.map(({ id }) => server.approve(id)));

    for (const { id } of last) await author.ok("DELETE", `/reviews/${id}`);
    expect((await achievementsOf(author))["reviews-10"]).toMatchObject({
      progress: 8,
      unlockedAt: expect.any(String),
    });
    for (let count = 0; count < 2; count++) await server.publishReview(author);
    expect(await rewardsOf(author)).toEqual(["photos-10 30", "reviews-1 10", "reviews-10 50"]);
  });

  test("say what did not count, and why", async () => {
    const [author, other] = [await server.signUp(), await server.signUp()];
    const theirs = await server.publishReview(other, { cuisine: "thai" });
    const first = await server.publishReview(author, {
      mediaId: await author.upload(await picture("one", 300)),
    });
    await server.publishReview(author, {
      dishId: theirs.dishId,
      mediaId: await author.upload(await picture("one", 120)),
    });
    await server.reject((await server.postReview(author)).id);
    await server.postReview(author, { dishId: first.dishId });
    await server.postReview(author);

    expect(await verdictsOf(author, "reviews-10")).toEqual([
      "counted",
      "counted",
      "rejected",
      "being_checked",
    ]);
    expect(await verdictsOf(author, "photos-10")).toEqual([
      "counted",
      "same_photo",
      "rejected",
      "being_checked",
    ]);
    expect(await verdictsOf(author, "discoverer-10")).toEqual([
      "counted",
      "already_listed",
      "rejected",
      "being_checked",
    ]);
    expect(await achievementsOf(author)).toMatchObject({
      "reviews-10": { progress: 2, pending: 1 },
      "photos-10": { progress: 1 },
    });
    expect(
      (await author.items("/account/passport"))
        .filter(({ dishCount }) => dishCount)
        .map(({ cuisine, earnedOn }) => [cuisine, earnedOn]),
    ).toEqual([
      ["french", "2027-01-06"],
      ["thai", null],
    ]);
  });
});

test("one picture on ten dishes climbs the reviewer's ladder alone", async () => {
  const farmer = await server.signUp();
  for (let count = 0; count < 10; count++) {
    await server.publishReview(farmer, {
      placeId: (await server.addPlace({ lat: 43 + count / 50 })).id,
      cuisine: cuisines[count],
      mediaId: await farmer.upload(await picture("always the same")),
    });
  }
  expect(await earnedBy(farmer)).toEqual(["discoverer-1", "reviews-1", "reviews-10"]);
  expect((await farmer.ok("GET", "/account")).coins).toBe(60);
  for (const code of ["discoverer-10", "cuisines-10", "explorer-3"]) {
    expect(await verdictsOf(farmer, code)).toEqual(["counted", ...Array(9).fill("same_photo")]);
  }
});

test("an explorer counts neighbourhoods, and a tastemaker the dishes that others rated next", async () => {
  const [author, other] = [await server.signUp(), await server.signUp()];
  const rateAt = async (lat) =>
    server.publishReview(author, {
      placeId: (await server.addPlace({ lat })).id,
      cuisine: "other",
    });
  const { dishId } = await rateAt(44.001);
  for (const lat of [44.002, 44.021]) await rateAt(lat);
  await server.postReview(author, { placeId: (await server.addPlace({ lat: 44.041 })).id });
  await server.publishReview(other, { dishId });
  expect(await achievementsOf(author)).toMatchObject({
    "explorer-3": { progress: 2, pending: 1, unlockedAt: null },
    "tastemaker-1": { progress: 1, unlockedAt: expect.any(String) },
    "cuisines-5": { progress: 0, pending: 1 },
  });
  expect((await achievementsOf(other))["tastemaker-1"].progress).toBe(0);
  expect(await verdictsOf(author, "explorer-3")).toEqual([
    "counted",
    "same_neighbourhood",
    "counted",
    "being_checked",
  ]);
});

test("of two devices, one gets the whole celebration", async () => {
  const author = await server.signUp();
  await server.publishReview(author);
  const claims = await Promise.all([1, 2].map(() => author.ok("POST", "/account/celebration")));
  expect(claims.map(({ items }) => items.length).sort()).toEqual([0, 2]);
});

test("the profile photo counts among the photos once approved, and its replacement adds none", async () => {
  const person = await server.signUp();
  await person.ok("PATCH", "/account", { mediaId: await person.upload() });
  expect((await achievementsOf(person))["photos-10"]).toMatchObject({ progress: 0, pending: 1 });
  const entry = (await server.moderator.items("/moderation/queue?kind=profile_photo"))[0];
  await server.approve(entry.targetId, "profile_photo");
  expect((await achievementsOf(person))["photos-10"]).toMatchObject({ progress: 1, pending: 0 });
  await person.ok("PATCH", "/account", { mediaId: await person.upload() });
  expect((await achievementsOf(person))["photos-10"]).toMatchObject({ progress: 1, pending: 0 });
});

test("an achievement added later credits what was already done", async () => {
  const author = await server.signUp();
  await server.publishReview(author);
  await server.db.delete(earnedAchievements).where(eq(earnedAchievements.code, "discoverer-1"));
  expect((await achievementsOf(author))["discoverer-1"].unlockedAt).not.toBeNull();
});

test("only earned badges are shown, three at most, and a celebration is noted", async () => {
  const [author, visitor] = [await server.signUp(), await server.signUp()];
  const { dishId } = await server.publishReview(author);
  const show = async (...codes) => (await author.put("/account/badges", { codes })).status;
  expect(await show("reviews-1", "reviews-50")).toBe(400);
  expect(await show("reviews-1", "discoverer-1", "reviews-1", "discoverer-1")).toBe(400);
  expect(await show("discoverer-1")).toBe(204);
  expect((await visitor.ok("GET", `/users/${author.id}`)).badges).toEqual(["discoverer-1"]);
  const startsAt = new Date(server.now().getTime() + DAY_MS).toISOString();
  const meet = await author.ok("POST", "/meets", { dishId, startsAt, type: "friendly" });
  expect((await visitor.ok("GET", `/meets/${meet.id}`)).hostBadges).toEqual(["discoverer-1"]);

  await author.ok("POST", "/account/achievements/reviews-1/celebration");
  expect(await achievementsOf(author)).toMatchObject({
    "reviews-1": { celebrated: true },
    "discoverer-1": { celebrated: false },
  });
});

test("the next step is a well-rated dish nearby that is new to the person", async () => {
  const [person, critic] = [await server.signUp(), await server.signUp()];
  const lyon = { lat: 45.764, lng: 4.836 };
  const { id: placeId } = await server.addPlace(lyon);
  const rate = (who, dishName, cuisine, rating) =>
    server.publishReview(who, { placeId, dishName, cuisine, rating });
  await rate(person, "Quenelle", "french", 5);
  const { dishId } = await rate(critic, "Praline tart", "french", 5);
  await server.publishReview(await server.signUp(), { dishId, rating: 5 });
  await rate(critic, "Mystery stew", "other", 5);
  await rate(critic, "Falafel", "lebanese", 4);
  await rate(critic, "Soggy roll", "japanese", 2);
  await server.publishReview(critic, {
    placeId: (await server.addPlace(PARIS)).id,
    cuisine: "korean",
    rating: 5,
  });
  expect(
    await person.ok("GET", `/account/next-dishes?lat=${lyon.lat}&lng=${lyon.lng}`),
  ).toMatchObject({
    unrated: { name: "Praline tart" },
    inNewCuisine: { name: "Falafel" },
  });
});

test("two meals of one day promise one type, and a blocked host's meal still counts", async () => {
  const [host, guest] = [await server.signUp(), await signUpPremium(server)];
  const { dishId } = await server.publishReview(await server.signUp());
  await holdMeals(server, { host, guest, dishId });
  const noon = Math.ceil(server.now().getTime() / DAY_MS) * DAY_MS + 11 * HOUR_MS;
  for (const [at, type] of ["professional", "leisure"].entries()) {
    const startsAt = new Date(noon + at * 4 * HOUR_MS).toISOString();
    await host.ok("POST", "/meets", { dishId, startsAt, type });
  }
  expect((await achievementsOf(host))["host-of-all"]).toMatchObject({ progress: 1, pending: 1 });

  await host.ok("POST", "/blocks", { blockedId: guest.id });
  expect(await guest.items("/account/achievements/guest-3/evidence")).toMatchObject([
    { verdict: "counted", hidden: true, dishId },
  ]);
});

test("meals earn theirs when done: with a guest, one a day, and never a romantic one", async () => {
  const [host, guest] = [await server.signUp(), await signUpPremium(server)];
  const { dishId } = await server.publishReview(await server.signUp());
  const hold = (types, seated = guest) => holdMeals(server, { host, guest: seated, dishId, types });

  await hold(["romantic"]);
  await hold(["friendly"], null);
  expect([await earnedBy(host), await earnedBy(guest)]).toEqual([[], []]);
  await hold(["friendly", "professional"]);
  expect(await earnedBy(host)).toEqual(["hosted-1"]);
  expect(await verdictsOf(host, "hosted-5")).toEqual([
    "uncounted_type",
    "no_guest",
    "counted",
    "same_day",
  ]);
  await hold(["leisure"]);
  expect([await earnedBy(host), await earnedBy(guest)]).toEqual([["hosted-1"], ["guest-3"]]);
  await hold(["professional"]);
  expect(await earnedBy(host)).toEqual(["host-of-all", "hosted-1"]);
  await hold(["friendly"]);
  await hold(["friendly"]);
  expect(await rewardsOf(host)).toEqual(["hosted-1 40", "hosted-5 0"]);
  expect((await host.ok("GET", "/account")).premiumUntil).toBe(
    new Date(server.now().getTime() + 7 * DAY_MS).toISOString(),
  );
});
