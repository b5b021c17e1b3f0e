import { randomUUID } from "node:crypto";
import { MINUTE_MS } from "@dish/domain/time/durations";
import { expect, test } from "vitest";
import { peopleOn, statusOf } from "../people/support";
import { picture } from "../support/pictures";
import { PARIS, startTestServer } from "../support/server";

const server = await startTestServer();
const { signUp } = peopleOn(server);
const correct = (person, id: string, edit: object) =>
  person.ok("POST", `/reviews/${id}/versions`, { rating: 4, ...edit });
const cardOf = async (targetId: string) => {
  const queue = await server.moderator.items("/moderation/queue");
  return queue.find((entry) => entry.targetId === targetId);
};

test("a review keeps its id, and an edit written while another is approved still arrives", async () => {
  const ana = await signUp();
  const { id } = await server.publishReview(ana, {
    price: 14.5,
    tags: ["spicy", "vegan", "spicy"],
  });
  const first = await correct(ana, id, { text: "First" });
  expect((await ana.ok("GET", `/account/visits/${id}`)).correction.text).toBe("First");
  await server.approve(first.id);
  for (const known of [first.id, id]) {
    await server.approve((await correct(ana, known, { text: known })).id);
    expect(await ana.items("/account/reviews")).toMatchObject([
      { id, text: known, price: 14.5, currency: "EUR", tags: ["vegan", "spicy"] },
    ]);
  }
});

test("a correction is withdrawn alone, and not once it is published", async () => {
  const ana = await signUp();
  const { id } = await server.publishReview(ana, { text: "Kept" });
  await correct(ana, id, { text: "Withdrawn" });
  await ana.ok("DELETE", `/account/visits/${id}/correction`);
  expect((await ana.delete(`/account/visits/${id}/correction`)).status).toBe(409);
  expect(await ana.items("/account/visits")).toMatchObject([{ text: "Kept", correction: null }]);
});

test("a visit that is sent again under its id is corrected, not doubled", async () => {
  const ana = await signUp();
  const sent = {
    visitId: randomUUID(),
    mediaId: await ana.upload(),
    placeId: (await server.addPlace()).id,
  };
  const first = await server.postReview(ana, { ...sent, dishName: "Ramne" });
  await server.postReview(ana, { ...sent, dishName: "Ramen" });
  expect(await ana.items("/account/visits")).toMatchObject([{ id: first.id, dishName: "Ramen" }]);
  await expect(server.postReview(await signUp(), { visitId: sent.visitId })).rejects.toThrow(
    "visitId",
  );
  await ana.ok("DELETE", `/account/visits/${sent.visitId}`);
  expect(await ana.items("/account/visits")).toEqual([]);
});

test.each(["the same", "another"])(
  "a published review is renamed at %s place, with its photo",
  async (where) => {
    const ana = await signUp();
    const live = await server.publishReview(ana, { dishName: "Ramne" });
    const waiting = await correct(ana, live.id, { text: "Mended" });
    const placeId = where === "another" ? (await server.addPlace()).id : live.placeId;
    const renamed = await correct(ana, waiting.id, { dishName: "Ramen", placeId });
    expect(renamed).toMatchObject({ dishName: "Ramen", placeId });
    expect((await ana.ok("GET", `/dishes/${live.dishId}`)).reviewCount).toBe(1);

    await server.approve(renamed.id);
    const visits = await ana.items("/account/visits");
    expect(visits).toMatchObject([
      { dishName: "Ramen", placeId, isPublic: true, photoUrl: live.photoUrl },
    ]);
    expect(visits[0].id === live.id).toBe(where === "the same");
    expect(await statusOf(live.photoUrl)).toBe(200);
    expect((await ana.ok("GET", `/dishes/${live.dishId}`)).reviewCount).toBe(0);
    expect((await ana.ok("GET", `/dishes/${visits[0].dishId}`)).reviewCount).toBe(1);
  },
);

test("a proposed place's name is corrected for the whole meal, and checked again", async () => {
  const ana = await signUp();
  const place = { name: "Chez Anna", ...PARIS };
  const soup = await server.postReview(ana, { place, dishName: "Soupe" });
  const flan = await server.postReview(ana, { place, dishName: "Flan" });
  const seen = await server.entryFor(flan.id);
  await correct(ana, soup.id, { place: { ...place, name: "Chez Ana" } });
  expect((await ana.items("/account/visits")).map(({ placeName }) => placeName)).toEqual([
    "Chez Ana",
    "Chez Ana",
  ]);
  expect((await server.entryFor(flan.id)).id).not.toBe(seen.id);
  expect((await ana.get(`/places/${soup.placeId}`)).status).toBe(404);
});

test("a moderator sees the listed dish that a new name may mean, and files it there", async () => {
  const [ana, ben] = [await signUp(), await signUp()];
  const { dishId, placeId } = await server.publishReview(ana, { dishName: "Bœuf bourguignon" });
  for (const author of [ben, ana]) {
    const { id } = await server.postReview(author, { placeId, dishName: "Boeuf bourgignon" });
    expect((await cardOf(id)).similarDishes).toEqual([{ id: dishId, name: "Bœuf bourguignon" }]);
    await server.moderator.ok("PUT", `/moderation/reviews/${id}/dish`, { dishId });
    await server.approve(id);
  }
  expect(await ben.items(`/places/${placeId}/dishes`)).toMatchObject([{ reviewCount: 2 }]);
  expect(await ana.items("/account/visits")).toMatchObject([{ time: 2 }, { time: 1 }]);
});

test("a moderator sees where a reused picture was used before", async () => {
  const ana = await signUp();
  const bytes = await picture();
  await server.publishReview(ana, { dishName: "Aligot", mediaId: await ana.upload(bytes) });
  const card = await cardOf(
    (await server.postReview(ana, { mediaId: await ana.upload(bytes) })).id,
  );
  expect(card).toMatchObject({ flags: ["reused_photo"], earlierPicture: { dishName: "Aligot" } });
  expect(await statusOf(card.earlierPicture.photoUrl)).toBe(200);
});

test("the latest boost leads, and every running one is on the first page", async () => {
  const authors = await Promise.all([1, 2, 3, 4].map(() => signUp({ coins: 50 })));
  const { dishId } = await server.publishReview(await signUp());
  const ids = [];
  for (const author of authors) ids.push((await server.publishReview(author, { dishId })).id);
  for (const at of [3, 2, 1, 0]) {
    server.advance(MINUTE_MS);
    await authors[at].ok("POST", "/coins/spend", { kind: "boost", refId: ids[at] });
  }
  const shown = await authors[0].items(`/dishes/${dishId}/reviews`);
  expect(shown.slice(0, 4).map(({ id }) => id)).toEqual(ids);
});

test("days are the place's: half past midnight in Paris is today, and tomorrow is refused", async () => {
  server.setTime("2027-01-09T23:30:00Z");
  const [ana, ben] = [await signUp(), await signUp()];
  const { id } = await server.publishReview(ana);
  expect(await ben.ok("GET", `/reviews/${id}`)).toMatchObject({
    eatenOn: "2027-01-10",
    publishedOn: "2027-01-10",
  });
  server.setTime("2027-01-10T20:00:00Z");
  await expect(server.postReview(ana, { eatenOn: "2027-01-11" })).rejects.toThrow("eatenOn");
});
