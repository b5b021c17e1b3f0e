import { randomUUID } from "node:crypto";
import { blocks } from "@dish/api/db/schema/people";
import { dishDetailSchema } from "@dish/domain/dishes/dish";
import { expect, test } from "vitest";
import { PARIS, startTestServer } from "../support/server";
import { namesOf, phoneView, viewPath } from "./views";

const server = await startTestServer();
const [ana, ben, cy] = await Promise.all([1, 2, 3].map(() => server.signUp()));

async function listDish(placeId: string, dishName: string, rating = 4, author = ana) {
  return (await server.publishReview(author, { placeId, dishName, rating })).dishId;
}

test("a dish shows its place, its zone, its mean and the spread of its stars", async () => {
  const place = await server.addPlace({ name: "Le Zinc", address: "1 rue du Test" });
  const dishId = await listDish(place.id, "Cassoulet", 5);
  await server.publishReview(ben, { dishId, rating: 2 });
  await server.postReview(cy, { dishId, rating: 1 });

  expect(dishDetailSchema.parse(await cy.ok("GET", `/dishes/${dishId}`))).toMatchObject({
    name: "Cassoulet",
    placeName: "Le Zinc",
    placeAddress: "1 rue du Test",
    timeZone: "Europe/Paris",
    avgRating: 3.5,
    reviewCount: 2,
    spread: [0, 1, 0, 0, 1],
    saved: false,
    retired: false,
  });
  expect((await cy.get(`/dishes/${randomUUID()}`)).status).toBe(404);
  expect((await server.nobody.get(`/dishes/${dishId}`)).status).toBe(401);
});

test.each([
  ["Crème Brûlée", "creme  brulee ", 1],
  ["Crème Brûlée", "Crème Brûlée".normalize("NFD"), 1],
  ["Bœuf bourguignon", "boeuf bourguignon", 1],
  ["Penne all’arrabbiata", "Penne all'arrabbiata", 1],
  ["Phở", "pho", 1],
  ["ﾗｰﾒﾝ", "ラーメン", 1],
  ["パン", "バン", 2],
  ["ข้าว", "ขาว", 2],
  ["दाल", "दल", 2],
  ["chili con carne", "spotted dick", 2],
])("%s and %s at one place make %i dish(es)", async (first, second, count) => {
  const { id } = await server.addPlace();
  await listDish(id, first);
  await listDish(id, second, 3, ben);
  const listed = await cy.items(`/places/${id}/dishes`);
  expect(namesOf(listed)).toEqual([first, second].slice(0, count));
  expect(listed[0].reviewCount).toBe(3 - count);
});

test("two first reviews approved at the same moment make one dish", async () => {
  const { id: placeId } = await server.addPlace();
  const posted = await Promise.all(
    [ana, ben].map((author) => server.postReview(author, { placeId, dishName: "Aligot" })),
  );
  await Promise.all(posted.map(({ id }) => server.approve(id)));
  expect(await cy.items(`/places/${placeId}/dishes`)).toMatchObject([{ reviewCount: 2 }]);
});

test("near-duplicates are suggested before one is made, and pending names are not", async () => {
  const { id } = await server.addPlace();
  for (const name of ["Chakchouka", "Cheeseburger", "Tarte au citron", "Tarte Tatin"]) {
    await listDish(id, name);
  }
  await server.postReview(ben, { placeId: id, dishName: "Chakchouka verte" });
  const suggest = (name: string) =>
    cy.items(`/places/${id}/dish-suggestions?${new URLSearchParams({ name })}`);

  for (const typed of ["chakchouk", "shakshouka", "Chakchouka aux œufs"]) {
    expect(await suggest(typed)).toMatchObject([{ name: "Chakchouka", exact: false }]);
  }
  expect(namesOf(await suggest("cheese burger"))).toEqual(["Cheeseburger"]);
  expect(await suggest("TARTE TATIN")).toMatchObject([
    { name: "Tarte Tatin", exact: true },
    { name: "Tarte au citron", exact: false },
  ]);
  expect(await suggest("ramen")).toEqual([]);
  expect(await suggest("")).toHaveLength(4);
  expect((await cy.get(`/places/${randomUUID()}/dish-suggestions`)).status).toBe(404);
});

test("a dish leads to good ones at its place, and to itself elsewhere nearby", async () => {
  const here = await server.addPlace({ lat: 45.76, lng: 4.83 });
  const near = await server.addPlace({ lat: 45.77, lng: 4.84 });
  const namesake = await server.addPlace({ lat: 45.765, lng: 4.84, name: "La Quenelle" });
  const dishId = await listDish(here.id, "Quenelle");
  await listDish(here.id, "Praline", 5);
  await listDish(here.id, "Tablier", 2);
  await listDish(here.id, "Quenelle froide", 2);
  await listDish(near.id, "Quenelle de brochet");
  await listDish(near.id, "QUENELLE", 3);
  await listDish(namesake.id, "Saucisson");
  await listDish((await server.addPlace()).id, "Quenelle");

  const related = await cy.ok("GET", `/dishes/${dishId}/related`);
  expect(namesOf(related.here)).toEqual(["Praline"]);
  expect(namesOf(related.elsewhere)).toEqual(["QUENELLE", "Quenelle de brochet"]);
  const namedAsItsCuisine = await listDish(here.id, "French");
  expect((await cy.ok("GET", `/dishes/${namedAsItsCuisine}/related`)).elsewhere).toEqual([]);
});

test("saved dishes are one's own, as a list and as a map filter", async () => {
  const { id } = await server.addPlace();
  const ids = [await listDish(id, "Flan"), await listDish(id, "Far breton")];
  for (const dishId of [...ids, ids[0]]) await cy.ok("PUT", `/account/saved-dishes/${dishId}`);
  const savedPins = (more = {}) =>
    cy.items(viewPath("/dishes", phoneView(PARIS, 14), { saved: "true", ...more }));

  expect(namesOf(await cy.items("/account/saved-dishes"))).toEqual(["Far breton", "Flan"]);
  expect(await ben.items("/account/saved-dishes")).toEqual([]);
  expect(await ben.items(viewPath("/dishes", phoneView(PARIS, 14), { saved: "true" }))).toEqual([]);
  expect((await cy.ok("GET", `/dishes/${ids[0]}`)).saved).toBe(true);
  expect(await savedPins()).toMatchObject([{ name: "Flan", more: 1 }]);
  expect(await savedPins({ q: "breton" })).toMatchObject([{ name: "Far breton", more: 0 }]);
  expect(await savedPins({ cuisine: "thai" })).toEqual([]);

  await cy.ok("DELETE", `/account/saved-dishes/${ids[0]}`);
  expect(namesOf(await cy.items("/account/saved-dishes"))).toEqual(["Far breton"]);
  expect((await cy.put(`/account/saved-dishes/${randomUUID()}`)).status).toBe(404);
});

test("after a block, no view shows the other's photo, and the totals stay", async () => {
  const at = { lat: 43.3, lng: 5.4 };
  const [blocker, blocked] = await Promise.all([server.signUp(), server.signUp()]);
  const { id: placeId } = await server.addPlace(at);
  const older = await server.publishReview(ana, { placeId, dishName: "Bouillabaisse" });
  const newer = await server.publishReview(blocked, { dishId: older.dishId });
  const photoKey = (item) => item.photoUrl?.split("/").at(-2) ?? null;
  async function photosSeenBy(viewer) {
    const seen = [
      await viewer.items(viewPath("/dishes", phoneView(at, 14))),
      await viewer.items(viewPath("/dishes/list", phoneView(at, 14), { q: "bouilla" })),
      await viewer.items(`/dishes/trending?lat=${at.lat}&lng=${at.lng}`),
      await viewer.items(`/places/${placeId}/dishes`),
      await viewer.ok("GET", `/dishes/${older.dishId}`),
    ].flat();
    expect(seen).toHaveLength(5);
    const gallery = await viewer.items(`/dishes/${older.dishId}/photos`);
    const counts = new Set(seen.map(({ reviewCount }) => reviewCount));
    return { counts: [...counts], photos: [...new Set([...seen, ...gallery].map(photoKey))] };
  }

  await server.db
    .insert(blocks)
    .values({ blockerId: blocker.id, blockedId: blocked.id, createdAt: server.now() });
  expect(await photosSeenBy(cy)).toEqual({ counts: [2], photos: [newer, older].map(photoKey) });
  expect(await photosSeenBy(blocker)).toEqual({ counts: [2], photos: [photoKey(older)] });

  await ana.ok("DELETE", `/reviews/${older.id}`);
  expect(await photosSeenBy(blocker)).toEqual({ counts: [1], photos: [null] });
});
