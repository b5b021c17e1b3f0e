import { dishes } from "@dish/api/db/schema/catalogue";
import { friendships } from "@dish/api/db/schema/people";
import { places } from "@dish/api/db/schema/places";
import { rebuildDiscovery } from "@dish/api/services/dishes/indexing/rebuild";
import { eq, inArray } from "drizzle-orm";
import { expect, test } from "vitest";
import { startTestServer } from "../support/server";
import { plantDishes } from "./plant";
import { namesOf, phoneView, viewPath } from "./views";

// It is 13:00 on a Wednesday in France.
const server = await startTestServer();
const [ana, ben, cy, di] = await Promise.all(
  ["Ana", "Ben", "Cy", "Di"].map((displayName) => server.signUp({ displayName })),
);

const east = (at, steps: number) => ({ ...at, lng: at.lng + steps * 0.003 });
const listed = async (viewer, at, query = {}) =>
  namesOf(await viewer.items(viewPath("/dishes/list", phoneView(at, 13), query)));
const pinned = async (viewer, at, query = {}) =>
  namesOf(await viewer.items(viewPath("/dishes", phoneView(at, 15), { zoom: 17, ...query })));

async function serve(at, dishName: string, fields = {}, place = {}, author = ana) {
  const { id: placeId } = await server.addPlace({ ...at, ...place });
  return server.publishReview(author, { placeId, dishName, ...fields });
}

function befriend(one, other) {
  const [userA, userB] = [one.id, other.id].sort();
  return server.db.insert(friendships).values({ userA, userB, createdAt: server.now() });
}

test("the usual price is the median of published prices, in the place's money", async () => {
  const { dishId } = await serve({ lat: 35.68, lng: 139.76 }, "Tonkatsu", { price: 1200 });
  await server.publishReview(ben, { dishId, price: 1400 });
  const wholeTable = await server.publishReview(cy, { dishId, price: 9000 });
  await server.postReview(di, { dishId, price: 9000 });
  const priceOf = async () => (await di.ok("GET", `/dishes/${dishId}`)).usualPrice;

  expect(await priceOf()).toEqual({ amount: 1400, currency: "JPY" });
  await cy.ok("DELETE", `/reviews/${wholeTable.id}`);
  expect(await priceOf()).toEqual({ amount: 1200, currency: "JPY" });
});

test("diners say what half of those who tagged it say, and vegan is vegetarian too", async () => {
  const { dishId } = await serve({ lat: 47, lng: 1 }, "Dal", { tags: ["vegan", "halal"] });
  const tagsOf = async () => (await di.ok("GET", `/dishes/${dishId}`)).tags;
  await server.publishReview(di, { dishId });
  expect(await tagsOf()).toEqual(["vegetarian", "vegan", "halal"]);

  await server.publishReview(ben, { dishId, tags: ["vegetarian", "spicy"] });
  await server.publishReview(cy, { dishId, tags: ["spicy"] });
  expect(await tagsOf()).toEqual(["vegetarian", "spicy"]);
});

test("diet, price and Open now narrow pins and lists, alone, together and with a search", async () => {
  const at = { lat: 45.76, lng: 4.83 };
  const [lunch, dinner] = ["12:00-14:00", "19:00-23:00"].map((openingHours) => ({ openingHours }));
  await serve(east(at, -1), "Falafel wrap", { rating: 5, price: 8, tags: ["vegan"] }, dinner);
  await serve(at, "Chicken wrap", { rating: 4, price: 16, tags: ["halal"] }, lunch);
  await serve(east(at, 1), "Tarte", { rating: 3 }, { openingHours: "ask the chef" });

  for (const [query, names] of [
    [{ diet: "vegetarian" }, ["Falafel wrap"]],
    [{ diet: "kosher" }, []],
    [{ maxPrice: 16 }, ["Falafel wrap", "Chicken wrap"]],
    [{ maxPrice: 15.5 }, ["Falafel wrap"]],
    [{ open: "true" }, ["Chicken wrap", "Tarte"]],
    [{ open: "true", maxPrice: 20, cuisine: "french" }, ["Chicken wrap"]],
    [{ q: "wrap", diet: "halal" }, ["Chicken wrap"]],
    [{ q: "wrap", open: "true" }, ["Chicken wrap"]],
  ]) {
    expect(await pinned(ben, at, query), JSON.stringify(query)).toEqual(names);
    expect(await listed(ben, at, query), JSON.stringify(query)).toEqual(names);
  }
  const [chicken] = await ben.items(viewPath("/dishes/list", phoneView(at, 13), { open: "true" }));
  expect((await ben.ok("GET", `/dishes/${chicken.id}`)).opening).toEqual({
    open: true,
    until: "2027-01-06T13:00:00.000Z",
    timeZone: "Europe/Paris",
  });

  const fromTheEast = { sort: "nearest", ...east(at, 2) };
  expect((await listed(ben, at, fromTheEast)).slice(0, 3)).toEqual([
    "Tarte",
    "Chicken wrap",
    "Falafel wrap",
  ]);
  expect(await listed(ben, at, { ...fromTheEast, maxPrice: 20 })).toEqual([
    "Chicken wrap",
    "Falafel wrap",
  ]);
  const elsewhere = viewPath("/dishes/list", phoneView({ lat: 45, lng: 5 }, 13), { diet: "halal" });
  expect(await ben.ok("GET", elsewhere)).toMatchObject({
    outsideView: true,
    items: [{ name: "Chicken wrap" }],
  });
});

test.each([{ diet: "paleo" }, { maxPrice: "0" }, { maxPrice: "" }, { by: "all" }, { sort: "x" }])(
  "%o is refused",
  async (query) => {
    const path = viewPath("/dishes/list", phoneView({ lat: 1, lng: 1 }, 13), query);
    expect((await ben.get(path)).body.code).toBe("invalid");
  },
);

test("in a crowded view a filter still finds its best, however many better ones fail it", async () => {
  const at = { lat: 43.6, lng: 1.44 };
  const crowd = Array.from({ length: 4100 }, (_, n) => ({
    ...east(at, (n % 3) / 10),
    ratingSum: 5,
  }));
  const [plain] = await plantDishes(server, [{ ...east(at, 1), name: "Socca", ratingSum: 1 }]);
  const planted = await plantDishes(server, crowd.slice(300));
  const closed = await plantDishes(
    server,
    crowd.slice(0, 300).map(() => ({ ...east(at, -1), reviewCount: 9, ratingSum: 45 })),
  );
  await server.db
    .update(dishes)
    .set({ tags: ["kosher"] })
    .where(eq(dishes.id, plain.id));
  await server.db
    .update(places)
    .set({ openingHours: "19:00-23:00" })
    .where(eq(places.id, closed[0].placeId));
  await rebuildDiscovery(server.db, server.now());

  expect(await listed(ben, at, { diet: "kosher" })).toEqual(["Socca"]);
  const open = await ben.items(viewPath("/dishes/list", phoneView(at, 13), { open: "true" }));
  expect(open.map(({ id }) => id)).toEqual(planted.slice(0, 20).map(({ id }) => id));
});

test("a dish names the viewer's rating and their friends', and the map keeps to them", async () => {
  const at = { lat: 47.21, lng: -1.55 };
  const shared = await serve(at, "Galette", { rating: 5 });
  await serve(east(at, 1), "Far", { rating: 3 });
  await serve(east(at, -1), "Kouign-amann", { rating: 5 }, {}, cy);
  await server.publishReview(ben, { dishId: shared.dishId, rating: 4 });
  await server.postReview(di, { dishId: shared.dishId, rating: 1 });
  await befriend(ben, ana);
  await befriend(ben, di);
  const known = async (viewer) => {
    const [{ ownRating, friendRatings }] = await viewer.items(`/places/${shared.placeId}/dishes`);
    return { ownRating, friendRatings };
  };
  const withAna = { ownRating: 4, friendRatings: [{ id: ana.id, displayName: "Ana", rating: 5 }] };

  expect(await known(ben)).toEqual(withAna);
  expect(await known(cy)).toEqual({ ownRating: null, friendRatings: [] });
  expect(await pinned(ben, at, { by: "friends" })).toEqual(["Galette"]);
  expect(await listed(cy, at, { by: "me" })).toEqual(["Kouign-amann"]);
  expect(await pinned(ben, at, { by: "me", saved: "true" })).toEqual([]);
  expect(await pinned(di, at, { by: "me" })).toEqual([]);

  // A much-reviewed dish is read the other way round.
  const popular = { reviewCount: 500, ratingSum: 2000 };
  await server.db
    .update(dishes)
    .set(popular)
    .where(inArray(dishes.id, [shared.dishId]));
  expect(await known(ben)).toEqual(withAna);

  await ana.ok("POST", "/blocks", { blockedId: ben.id });
  expect((await known(ben)).friendRatings).toEqual([]);
  expect(await pinned(ben, at, { by: "friends" })).toEqual([]);
});

test("a pin marks a coming meet at its place, for those who may see that meet", async () => {
  const at = { lat: 48.58, lng: 7.75 };
  const { placeId } = await serve(at, "Choucroute", { rating: 5 });
  const side = await server.publishReview(ana, { placeId, dishName: "Bretzel", rating: 3 });
  const next = await serve(east(at, 1), "Flammekueche");
  const [host, friend, blocked] = await Promise.all([1, 2, 3].map(() => server.signUp()));
  await befriend(host, friend);
  await host.ok("POST", "/blocks", { blockedId: blocked.id });
  const plan = { startsAt: "2027-01-07T19:00:00Z", type: "friendly" };
  await host.ok("POST", "/meets", { ...plan, dishId: side.dishId });
  await host.ok("POST", "/meets", {
    ...plan,
    startsAt: "2027-01-08T19:00:00Z",
    dishId: next.dishId,
    private: true,
  });
  async function markedFor(viewer) {
    const pins = await viewer.items(viewPath("/dishes", phoneView(at, 15), { zoom: 17 }));
    return namesOf(pins.filter(({ meetComing }) => meetComing));
  }

  expect(await markedFor(cy)).toEqual(["Choucroute"]);
  expect(await markedFor(friend)).toEqual(["Choucroute", "Flammekueche"]);
  expect(await markedFor(blocked)).toEqual([]);
  server.setTime("2027-01-07T19:01:00Z");
  expect(await markedFor(cy)).toEqual([]);
});
