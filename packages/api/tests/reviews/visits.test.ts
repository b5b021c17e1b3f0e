import { reviewVersions } from "@dish/api/db/schema/reviews";
import { DAY_MS } from "@dish/domain/time/durations";
import { eq } from "drizzle-orm";
import { describe, expect, test } from "vitest";
import { peopleOn, statusOf } from "../people/support";
import { startTestServer } from "../support/server";

const server = await startTestServer();
const { signUp } = peopleOn(server);
const diaryOf = (person, query = "") => person.items(`/account/visits${query}`);
const unsigned = (url: string) => url.split("?")[0];

async function ateTwice() {
  const ana = await signUp();
  const first = await server.publishReview(ana, { rating: 2, text: "Cold", eatenOn: "2026-12-01" });
  server.advance(DAY_MS);
  await server.publishReview(ana, { dishId: first.dishId, rating: 5, text: "Hot" });
  const [later, earlier] = await diaryOf(ana);
  return { ana, first, later, earlier };
}

describe("eating a dish again", () => {
  test("keeps the last time for its author, and gives others one voice", async () => {
    const { ana, first, later, earlier } = await ateTwice();
    const ben = await signUp();
    expect(later).toMatchObject({ id: first.id, text: "Hot", time: 2, isPublic: true });
    expect(earlier).toMatchObject({ reviewId: first.id, text: "Cold", time: 1, isPublic: false });
    expect(await ben.items(`/dishes/${first.dishId}/reviews`)).toMatchObject([
      { id: first.id, text: "Hot", publishedOn: later.eatenOn, editedOn: null },
    ]);
    expect(await ben.ok("GET", `/dishes/${first.dishId}`)).toMatchObject({
      avgRating: 5,
      reviewCount: 1,
    });
    expect((await ben.get(`/reviews/${earlier.id}`)).status).toBe(404);
    expect(await statusOf(earlier.photoUrl)).toBe(200);
    expect(await statusOf(unsigned(earlier.photoUrl))).toBe(404);
    const { reviews } = await ana.ok("GET", "/account/export");
    expect(reviews.map(({ text }) => text)).toEqual(["Hot", "Cold"]);
  });

  test("from an old photo, or correcting an earlier visit, leaves the public one alone", async () => {
    const { ana, first, earlier } = await ateTwice();
    await server.publishReview(ana, { dishId: first.dishId, rating: 1, eatenOn: "2026-08-10" });
    const edit = await ana.ok("POST", `/reviews/${earlier.visitId}/versions`, { rating: 3 });
    await server.approve(edit.id);
    expect((await diaryOf(ana)).map(({ rating, isPublic }) => [rating, isPublic])).toEqual([
      [5, true],
      [3, false],
      [1, false],
    ]);
  });

  test("lets a moderator take down a visit that is not the public one yet", async () => {
    const { ana, first } = await ateTwice();
    const old = { dishId: first.dishId, text: "An insult", eatenOn: "2026-12-20" };
    const { id } = await server.postReview(ana, old);
    const entry = await server.entryFor(id);
    await server.approve(id);
    await server.moderator.ok("POST", `/moderation/queue/${entry.id}/take-down`, {
      reason: "Rude",
    });

    const [latest, takenDown] = await diaryOf(ana);
    expect(takenDown).toMatchObject({ status: "rejected", rejectionReason: "Rude" });
    await ana.ok("DELETE", `/account/visits/${latest.visitId}`);
    expect(await server.moderator.items(`/dishes/${first.dishId}/reviews`)).toMatchObject([
      { text: "Cold" },
    ]);
  });

  test("while the first visit waits keeps both, whichever is approved first", async () => {
    const ana = await signUp();
    const dish = { placeId: (await server.addPlace()).id, dishName: "Ramen" };
    const first = await server.postReview(ana, { ...dish, text: "One" });
    const second = await server.postReview(ana, { ...dish, text: "Two" });
    await server.approve(second.id);
    const [shown, waiting] = await diaryOf(ana);
    expect([shown.id, waiting.text]).toEqual([first.id, "One"]);
    expect(waiting.id).not.toBe(first.id);
    await server.approve(first.id);
    expect(await ana.items("/account/reviews")).toMatchObject([{ id: first.id, text: "Two" }]);
  });

  test("and deleting that visit brings back the one before", async () => {
    const { ana, first, later } = await ateTwice();
    await ana.ok("DELETE", `/account/visits/${later.visitId}`);
    const back = await ana.ok("GET", `/reviews/${first.id}`);
    expect(back.text).toBe("Cold");
    expect(await statusOf(unsigned(back.photoUrl))).toBe(200);
    expect(await statusOf(later.photoUrl)).toBe(404);
    expect((await ana.ok("GET", `/dishes/${first.dishId}`)).avgRating).toBe(2);
  });

  test("and deleting the review takes every visit", async () => {
    const { ana, first, earlier } = await ateTwice();
    await ana.ok("DELETE", `/reviews/${first.id}`);
    expect(await diaryOf(ana)).toEqual([]);
    expect(await statusOf(earlier.photoUrl)).toBe(404);
  });

  test("and closing the account leaves only the public visit", async () => {
    const { ana, first, later, earlier } = await ateTwice();
    await ana.ok("DELETE", "/account");
    await server.sweep();
    const left = await server.db
      .select()
      .from(reviewVersions)
      .where(eq(reviewVersions.reviewId, first.id));
    expect(left).toMatchObject([{ text: "Hot" }]);
    expect([await statusOf(later.photoUrl), await statusOf(earlier.photoUrl)]).toEqual([200, 404]);
  });
});

test("the diary pages by the day of the meal, and is searched, filtered and summed up", async () => {
  const ana = await signUp();
  const { id: placeId } = await server.addPlace({ name: "Maison Lotus" });
  const days = Array.from({ length: 21 }, (_, at) => `2026-1${at % 2}-${10 + at}`);
  for (const eatenOn of days) {
    await server.postReview(ana, { placeId, dishName: "Phở tái", cuisine: "vietnamese", eatenOn });
  }
  const flan = {
    dishName: "Flan",
    cuisine: "french",
    rating: 5,
    text: "100% Wobbly",
    eatenOn: "2026-11-01",
  };
  await server.reject((await server.postReview(ana, flan)).id);

  const page = await ana.ok("GET", "/account/visits");
  const all = [...page.items, ...(await diaryOf(ana, `?cursor=${page.nextCursor}`))];
  expect(all.map(({ eatenOn }) => eatenOn)).toEqual([...days, flan.eatenOn].sort().reverse());
  for (const query of ["q=wobbly", "q=%25", "rating=5", "cuisine=french", "rejected=true"]) {
    expect(await diaryOf(ana, `?${query}`)).toMatchObject([{ dishName: "Flan" }]);
  }
  expect(await diaryOf(ana, "?q=lotus+pho")).toHaveLength(20);
  expect((await ana.get("/account/visits?cursor=2026-02-31_1")).status).toBe(400);
  expect(await ana.ok("GET", "/account/diary")).toEqual({
    months: [
      { month: "2026-11", visits: 11, newCuisines: 1 },
      { month: "2026-10", visits: 11, newCuisines: 1 },
    ],
    cuisines: ["vietnamese", "french"],
    rejected: 1,
  });
});
