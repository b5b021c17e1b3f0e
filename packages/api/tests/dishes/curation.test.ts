import { places } from "@dish/api/db/schema/places";
import { inTransaction } from "@dish/api/services/core/transaction";
import { refreshPlaceListings } from "@dish/api/services/dishes/totals";
import { addMs, DAY_MS, MINUTE_MS } from "@dish/domain/time/durations";
import { eq } from "drizzle-orm";
import { expect, test } from "vitest";
import { startTestServer } from "../support/server";
import { namesOf, phoneView, viewPath } from "./views";

const server = await startTestServer();
const { moderator } = server;
const [ana, ben, cy] = await Promise.all([1, 2, 3].map(() => server.signUp()));

let placeCount = 0;
const newPlace = () => server.addPlace({ lat: ++placeCount, lng: 0 });
const pinsAt = (place, more = {}) => cy.items(viewPath("/dishes", phoneView(place, 14), more));

async function review(author, place, dishName: string, rating = 4) {
  server.advance(MINUTE_MS);
  return server.publishReview(author, { placeId: place.id, dishName, rating });
}

test("a renamed dish is still found, and reviewed, under its old name", async () => {
  const place = await newPlace();
  const { dishId } = await review(ana, place, "Pate de foie");
  const waiting = await server.postReview(ben, { placeId: place.id, dishName: "Terrine" });
  const renamed = await moderator.ok("PATCH", `/moderation/dishes/${dishId}`, {
    name: "Terrine",
    cuisine: "german",
  });
  expect(renamed).toMatchObject({ id: dishId, name: "Terrine", cuisine: "german" });

  await server.approve(waiting.id);
  expect((await review(cy, place, "Pâté de foie")).dishId).toBe(dishId);
  expect(await pinsAt(place, { q: "foie" })).toMatchObject([{ name: "Terrine", reviewCount: 3 }]);
  expect(await pinsAt(place, { cuisine: "german" })).toHaveLength(1);
  expect(await pinsAt(place, { cuisine: "french" })).toEqual([]);
  expect(await moderator.items("/moderation/log")).toContainEqual(
    expect.objectContaining({ action: "rename", subject: `Terrine, ${place.name}` }),
  );
});

test("a rename cannot take another dish's name, and only moderators curate", async () => {
  const place = await newPlace();
  const [one, other] = [await review(ana, place, "Flan"), await review(ana, place, "Far")];
  const path = `/moderation/dishes/${one.dishId}`;
  expect(await moderator.patch(path, { name: "FAR" })).toMatchObject({
    status: 409,
    body: { code: "name_taken" },
  });
  expect((await ana.patch(path, { name: "Mine" })).status).toBe(403);
  expect((await ana.post(`${path}/merge`, { intoId: other.dishId })).status).toBe(403);
  expect((await ana.get("/moderation/dishes")).status).toBe(403);

  const elsewhere = await review(ana, await newPlace(), "Flan");
  for (const intoId of [one.dishId, elsewhere.dishId]) {
    expect((await moderator.post(`${path}/merge`, { intoId })).status).toBe(400);
  }
});

test("a merge keeps each author's newest review, and moves all that hung on the dish", async () => {
  const place = await newPlace();
  const { dishId: intoId } = await review(ana, place, "Chakchouka", 1);
  const { dishId: fromId } = await review(ben, place, "Shakshuka", 2);
  const kept = [
    await review(ana, place, "Shakshuka", 5),
    await review(ben, place, "Chakchouka", 4),
  ];
  const earlier = await server.postReview(cy, { dishId: intoId, rating: 1 });
  server.advance(MINUTE_MS);
  const waiting = await server.postReview(cy, { dishId: fromId, rating: 3 });
  for (const id of [fromId, intoId]) await ana.ok("PUT", `/account/saved-dishes/${id}`);
  await cy.ok("PUT", `/account/saved-dishes/${fromId}`);
  const meet = await ana.ok("POST", "/meets", {
    dishId: fromId,
    startsAt: addMs(server.now(), DAY_MS),
    type: "friendly",
    seats: 4,
  });

  const merged = await moderator.ok("POST", `/moderation/dishes/${fromId}/merge`, { intoId });
  expect(merged).toMatchObject({ id: intoId, avgRating: 4.5, spread: [0, 0, 0, 1, 1] });
  const reviewIds = (await cy.items(`/dishes/${intoId}/reviews`)).map(({ id }) => id);
  expect(reviewIds.sort()).toEqual([earlier, waiting, ...kept].map(({ id }) => id).sort());
  expect((await cy.ok("GET", `/dishes/${fromId}`)).id).toBe(intoId);
  expect((await ana.ok("GET", `/meets/${meet.id}`)).dishId).toBe(intoId);
  for (const saver of [ana, cy]) {
    expect(namesOf(await saver.items("/account/saved-dishes"))).toEqual(["Chakchouka"]);
  }

  await server.approve(waiting.id);
  expect(await pinsAt(place, { q: "shakshuka" })).toMatchObject([{ reviewCount: 3, more: 0 }]);
  expect((await review(await server.signUp(), place, "shakshuka")).dishId).toBe(intoId);
});

test("a dish confirmed as no longer served leaves the map until it is eaten again", async () => {
  const place = await newPlace();
  const { dishId } = await review(ana, place, "Soupe du jour");
  const target = { targetType: "dish", targetId: dishId };
  async function retire() {
    await ben.ok("POST", "/reports", { ...target, reason: "Gone from the menu" });
    expect(await pinsAt(place)).toHaveLength(1);
    expect(await moderator.items("/moderation/reports")).toMatchObject([
      { target: { dish: { name: "Soupe du jour" }, place: { id: place.id } } },
    ]);
    const decision = { ...target, action: "retire", reason: "Checked" };
    await moderator.ok("POST", "/moderation/reports/resolution", decision);
  }

  await retire();
  expect(await pinsAt(place)).toEqual([]);
  expect(await pinsAt(place, { q: "soupe" })).toEqual([]);
  expect(await cy.items(`/dishes/trending?lat=${place.lat}&lng=0`)).toEqual([]);
  expect(await cy.items(`/places/${place.id}/dishes`)).toEqual([]);
  expect(await cy.ok("GET", `/dishes/${dishId}`)).toMatchObject({ retired: true, reviewCount: 1 });
  expect(await moderator.items(`/moderation/dishes?placeId=${place.id}`)).toHaveLength(1);

  await moderator.ok("POST", `/moderation/dishes/${dishId}/restore`);
  await retire();
  server.advance(2 * DAY_MS);
  await server.publishReview(ben, { dishId, eatenOn: "2027-01-01" });
  expect(await pinsAt(place)).toEqual([]);
  await server.publishReview(cy, { dishId });
  expect(await pinsAt(place)).toMatchObject([{ retired: false, reviewCount: 3 }]);
});

test("a dish whose last review is deleted leaves the map, and keeps its page", async () => {
  const place = await newPlace();
  const { id, dishId } = await review(ana, place, "Passing fancy");
  await ana.ok("DELETE", `/reviews/${id}`);
  expect(await pinsAt(place)).toEqual([]);
  expect(await cy.ok("GET", `/dishes/${dishId}`)).toMatchObject({ reviewCount: 0, photoUrl: null });
});

test("dishes follow a place that moves or changes name", async () => {
  const place = await newPlace();
  await review(ana, place, "Galette");
  const moved = { lat: -40, lng: 100, name: "Ty Breizh" };
  await server.db.update(places).set(moved).where(eq(places.id, place.id));
  await inTransaction(server.context(), (context) => refreshPlaceListings(context, [place.id]));

  expect(await pinsAt(place)).toEqual([]);
  expect(namesOf(await pinsAt(moved))).toEqual(["Galette"]);
  expect(namesOf(await moderator.items("/moderation/dishes?q=breizh"))).toEqual(["Galette"]);
  expect((await moderator.items("/moderation/dishes"))[0].name).toBe("Galette");
});
