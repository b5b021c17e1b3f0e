import { tableTopics } from "@dish/api/services/taste/overlap";
import { peopleOn } from "@dish/api/tests/people/support";
import { startTestServer } from "@dish/api/tests/support/server";
import { describe, expect, test } from "vitest";
import { ratingsOn } from "./plant";

const server = await startTestServer();
const { signUp, befriend, sanction } = peopleOn(server);
const { dishes, rate } = await ratingsOn(server);
const some = (count: number) => dishes(Array(count).fill({}));
const people = (count: number) => Promise.all(Array.from({ length: count }, () => signUp()));
const rateAll = (person, menu, stars: number[]) =>
  rate(stars.map((rating, at) => [person, menu[at], rating]));
const tasteOf = async (viewer, person) => (await viewer.ok("GET", `/users/${person.id}`)).taste;
const beFound = (person) => person.ok("PATCH", "/account", { discoverable: true });
const matchesOf = (person) => person.items("/account/taste-matches");
const idsOf = (items) => items.map(({ id }) => id);

describe("a profile", () => {
  test("counts agreement within one star, and shows what both loved and what is left to try", async () => {
    const [ana, lea] = await people(2);
    const menu = await some(10);
    await rateAll(ana, menu, [5, 5, 4, 4, 3, 2, 1, 5]);
    await rateAll(lea, menu, [5, 4, 5, 4, 4, 2, 2, 3, 5, 3]);
    await ana.ok("PUT", `/account/saved-dishes/${menu[8].id}`);

    const { taste, ...profile } = await ana.ok("GET", `/users/${lea.id}`);
    expect(profile).toMatchObject({ reviewCount: 10, meals: 0, memberSince: "2027-01-01" });
    expect(taste).toMatchObject({
      ...{ basis: "dishes", common: 8, agreed: 7, closeness: "very_close", lovedCount: 4 },
      toTry: [{ id: menu[8].id, theirRating: 5, saved: true }],
    });
    expect(taste.loved).toHaveLength(3);
    expect(taste.loved[0]).toMatchObject({ id: menu[0].id, yourRating: 5, theirRating: 5 });
    expect(await tasteOf(lea, ana)).toMatchObject({ common: 8, agreed: 7, toTry: [] });
    expect(await tasteOf(ana, ana)).toBeNull();
  });

  test("claims nothing from one dish, and ignores a review that waits", async () => {
    const [ana, ben] = await people(2);
    const { dishId } = await server.publishReview(ana, { rating: 5 });
    const { id } = await server.postReview(ben, { dishId, rating: 5 });
    expect(await tasteOf(ana, ben)).toMatchObject({ basis: "none", common: 0 });
    expect(await tasteOf(ben, ana)).toMatchObject({ basis: "none", common: 0 });
    await server.approve(id);
    expect(await tasteOf(ana, ben)).toMatchObject({ common: 1, agreed: 1, closeness: null });
  });

  test("falls back to the same dish elsewhere, then to cuisines", async () => {
    const [ana, ben, cleo] = await people(3);
    const [here, there, udon] = await dishes(
      ["Ramen", "RAMEN", "Udon"].map((name) => ({ name, cuisine: "japanese" })),
    );
    await rate([
      [ana, here, 5],
      [ben, there, 4],
      [cleo, udon, 5],
    ]);
    expect(await tasteOf(ana, ben)).toMatchObject({
      ...{ basis: "namesakes", common: 0, closeness: null, namesakes: { common: 1, agreed: 1 } },
      loved: [{ id: there.id, yourRating: 5, theirRating: 4 }],
    });
    expect(await tasteOf(ana, cleo)).toMatchObject({ basis: "cuisines", cuisines: ["japanese"] });

    const context = { ...server.context(), viewer: { id: cleo.id } };
    expect(await tableTopics(context, idsOf([ana, ben, cleo]))).toMatchObject([
      { kind: "dish", count: 2, includesYou: false },
    ]);
    await cleo.ok("POST", "/blocks", { blockedId: ben.id });
    expect(await tableTopics(context, idsOf([ana, ben, cleo]))).toEqual([
      { kind: "cuisine", cuisine: "japanese", count: 2, includesYou: true },
    ]);
  });
});

test("ideas for a meal use one's own saved list, and never the other's", async () => {
  const [ana, ben] = await people(2);
  const menu = await some(5);
  await rateAll(ben, menu, [5, 5, 5, 5]);
  await rate([
    [ana, menu[0], 4],
    [ana, menu[1], 2],
    [ana, menu[4], 5],
  ]);
  await ana.ok("PUT", `/account/saved-dishes/${menu[2].id}`);
  const ideas = () => ana.items(`/users/${ben.id}/dish-ideas`);
  const before = await ideas();
  expect(before).toMatchObject([
    { id: menu[0].id, reason: "both_loved" },
    { id: menu[2].id, reason: "want_to_try" },
    { id: menu[3].id, reason: "their_favourite" },
  ]);
  await ben.ok("PUT", `/account/saved-dishes/${menu[4].id}`);
  await ben.ok("PUT", `/account/saved-dishes/${menu[3].id}`);
  expect(await ideas()).toEqual(before);
});

describe("people with one's taste", () => {
  test("are only those who chose to be found, blurred, and hidden by a block or a suspension", async () => {
    const [ana, ben, cleo, dan] = await people(4);
    const eve = await signUp({ photo: true });
    const menu = await some(3);
    for (const person of [ana, ben, cleo, eve]) await rateAll(person, menu, [5, 4, 2]);
    await rateAll(dan, menu, [1, 1, 5]);
    expect(await ben.ok("GET", "/account")).toMatchObject({
      discoverable: false,
      discoverableChosen: false,
    });
    expect(await matchesOf(ana)).toEqual([]);

    await Promise.all([ana, ben, cleo, dan, eve].map(beFound));
    expect(idsOf(await matchesOf(ana)).sort()).toEqual(idsOf([ben, cleo, eve]).sort());
    await ben.ok("POST", "/blocks", { blockedId: ana.id });
    await sanction(cleo, "suspend");
    expect(await matchesOf(ana)).toEqual([
      {
        ...{ id: eve.id, displayName: eve.displayName, photoBlurred: true },
        photoUrl: expect.stringContaining("blur.webp"),
        taste: { common: 3, agreed: 3, closeness: "close" },
        dish: expect.objectContaining({ id: menu[0].id, yourRating: 5, theirRating: 5 }),
      },
    ]);

    expect(await eve.ok("PATCH", "/account", { discoverable: false })).toMatchObject({
      discoverableChosen: true,
    });
    expect(await matchesOf(ana)).toEqual([]);
  });

  test("rank agreement on a rare dish above agreement on one that everybody loves", async () => {
    const [ana, rare, common, ...crowd] = await people(11);
    const [hit, secret] = await some(2);
    await rate([
      ...[ana, common, ...crowd].map((person) => [person, hit, 5]),
      ...[ana, rare].map((person) => [person, secret, 5]),
    ]);
    await Promise.all([rare, common].map(beFound));
    expect(idsOf(await matchesOf(ana))).toEqual(idsOf([rare, common]));
  });
});

test("friends' meals come newest first, page by page, and only from friends in good standing", async () => {
  const [ana, ben, cleo, stranger] = await people(4);
  const menu = await some(15);
  await befriend(ana, ben);
  await befriend(cleo, ana);
  for (const person of [ben, cleo, stranger, ana]) await rateAll(person, menu, Array(15).fill(4));
  await server.postReview(ben);

  const first = await ana.ok("GET", "/friends/meals");
  const rest = await ana.items(`/friends/meals?cursor=${first.nextCursor}`);
  expect([...first.items, ...rest].map(({ authorId }) => authorId)).toEqual([
    ...Array(15).fill(cleo.id),
    ...Array(15).fill(ben.id),
  ]);
  await sanction(cleo, "suspend");
  await ana.ok("DELETE", `/friends/${ben.id}`);
  expect(await ana.items("/friends/meals")).toEqual([]);
});
