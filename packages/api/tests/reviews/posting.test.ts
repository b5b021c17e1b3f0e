import { describe, expect, test } from "vitest";
import { PARIS, startTestServer } from "../support/server";

const server = await startTestServer();
const stranger = await server.signUp();
const statusOf = async (url) => (await fetch(url)).status;

describe("a new review", () => {
  test("is pending and the author's alone until approved, then lists its dish", async () => {
    const author = await server.signUp();
    const live = await author.listen();
    const review = await server.postReview(author, {
      dishName: "Crème Brûlée",
      text: "Cracks well",
    });
    expect(review).toMatchObject({ status: "pending", dishId: null, rating: 4 });
    expect(await author.items("/account/reviews")).toMatchObject([{ id: review.id }]);
    expect((await stranger.get(`/reviews/${review.id}`)).status).toBe(404);
    expect(await stranger.items(`/users/${author.id}/reviews`)).toEqual([]);
    expect(await statusOf(review.photoUrl)).toBe(200);
    expect(await statusOf(review.photoUrl.split("?")[0])).toBe(404);

    await server.approve(review.id);
    const { dishId } = await live.waitFor("moderation.result");
    const [shown] = await stranger.items(`/dishes/${dishId}/reviews`);
    expect(shown).toMatchObject({ id: review.id, status: "approved", dishName: "Crème Brûlée" });
    expect(shown.createdAt).toBe("2027-01-06T00:00:00.000Z");
    expect(shown.photoUrl).not.toContain("signature");
    expect(await statusOf(shown.photoUrl)).toBe(200);
  });

  test("is of a meal on the day that it is at the place, unless told otherwise", async () => {
    const author = await server.signUp();
    const { id: placeId } = await server.addPlace({ lat: -36.85, lng: 174.76 });
    expect((await server.postReview(author, { placeId })).eatenOn).toBe("2027-01-07");
  });

  test("is saved once when its answer is lost and it is sent again", async () => {
    const author = await server.signUp();
    const body = {
      mediaId: await author.upload(),
      rating: 5,
      dishName: "Pho",
      cuisine: "vietnamese",
      placeId: (await server.addPlace()).id,
    };
    const key = { "Idempotency-Key": "dinner-1" };
    const [first, second] = await Promise.all([1, 2].map(() => author.post("/reviews", body, key)));
    expect([first.status, second.status]).toEqual([201, 201]);
    expect(second.body).toEqual(first.body);
    expect(await author.items("/account/reviews")).toHaveLength(1);
    expect((await author.post("/reviews", { ...body, rating: 1 }, key)).body.code).toBe(
      "idempotency_mismatch",
    );
  });

  test("takes only the author's own unused upload, for a day", async () => {
    const author = await server.signUp();
    const { dishId } = await server.publishReview(stranger);
    const codeWith = async (mediaId) =>
      (await author.post("/reviews", { mediaId, rating: 3, dishId })).body.code;
    expect(await codeWith(await stranger.upload())).toBe("media_expired");
    const [used, old] = [await author.upload(), await author.upload()];
    await server.postReview(author, { mediaId: used });
    expect(await codeWith(used)).toBe("media_expired");
    server.advance(25 * 3_600_000);
    expect(await codeWith(old)).toBe("media_expired");
  });

  test.each([
    ["rating", { rating: 6 }],
    ["rating", { rating: 3.5 }],
    ["dishName", { dishName: " \u200B\u200B " }],
    ["dishName", { dishName: undefined }],
    ["cuisine", { cuisine: "martian" }],
    ["text", { text: "a\u0000b" }],
    ["text", { text: "🍜".repeat(1001) }],
    ["eatenOn", { eatenOn: "2031-01-01" }],
    ["mediaId", { mediaId: undefined }],
  ])("names a bad %s, and keeps the upload", async (field, bad) => {
    const good = {
      mediaId: await stranger.upload(),
      rating: 4,
      dishName: "饺子",
      cuisine: "chinese",
      text: "🍜".repeat(1000),
      placeId: (await server.addPlace()).id,
    };
    const refused = await stranger.post("/reviews", { ...good, ...bad });
    expect([refused.status, Object.keys(refused.body.fields)]).toEqual([400, [field]]);
    expect((await stranger.post("/reviews", good)).status).toBe(201);
  });

  test("of a missing place makes it once, and shows it only after approval", async () => {
    const author = await server.signUp();
    const place = { name: "La Cave Sans Réseau", ...PARIS };
    const starter = await server.postReview(author, { place, dishName: "Soupe" });
    const main = await server.postReview(author, { place, dishName: "Gratin" });
    expect(main.placeId).toBe(starter.placeId);
    const atPlace = {
      rating: 4,
      dishName: "Flan",
      cuisine: "french",
      placeId: main.placeId,
      mediaId: await stranger.upload(),
    };
    expect((await stranger.post("/reviews", atPlace)).status).toBe(404);
    await server.approve(main.id);
    expect((await stranger.post("/reviews", atPlace)).status).toBe(201);
  });

  test("is refused from the place's owner", async () => {
    const owner = await server.signUp();
    const place = await server.addPlace({ ownerId: owner.id });
    await expect(server.postReview(owner, { placeId: place.id })).rejects.toThrow("own_place");
  });

  test("joins another first review of the same dish approved at the same moment", async () => {
    const { id: placeId } = await server.addPlace();
    const authors = [await server.signUp(), await server.signUp()];
    const names = ["Bœuf bourguignon", "boeuf  bourguignon "];
    const posted = await Promise.all(
      authors.map((author, at) => server.postReview(author, { placeId, dishName: names[at] })),
    );
    await Promise.all(posted.map(({ id }) => server.approve(id)));
    const { dishId } = await stranger.ok("GET", `/reviews/${posted[0].id}`);
    expect(await stranger.items(`/dishes/${dishId}/reviews`)).toHaveLength(2);
  });
});

describe("a correction", () => {
  test("replaces the old version only when approved, and keeps its date", async () => {
    const author = await server.signUp();
    const first = await server.publishReview(author, { rating: 2 });
    server.advance(48 * 3_600_000);
    const version = { rating: 5, mediaId: await author.upload() };
    const edit = await author.ok("POST", `/reviews/${first.id}/versions`, version);
    const ratingsFor = async (person) =>
      (await person.items(`/dishes/${first.dishId}/reviews`)).map(({ rating }) => rating);
    expect(await ratingsFor(stranger)).toEqual([2]);
    expect(await ratingsFor(author)).toEqual([5, 2]);

    await server.approve(edit.id);
    expect(await ratingsFor(stranger)).toEqual([5]);
    expect(await author.items("/account/reviews")).toMatchObject([
      { id: first.id, createdAt: first.createdAt, editedOn: expect.any(String) },
    ]);
    expect(await statusOf(first.photoUrl)).toBe(404);
  });

  test("supersedes a version that waits, so it cannot be approved unseen", async () => {
    const author = await server.signUp();
    const seen = await server.postReview(author, { text: "Harmless" });
    const entry = await server.entryFor(seen.id);
    await author.ok("POST", `/reviews/${seen.id}/versions`, { rating: 1, text: "Swapped" });
    const answer = await server.moderator.post(`/moderation/queue/${entry.id}/decision`, {
      status: "approved",
    });
    expect([answer.status, answer.body.code]).toEqual([409, "superseded"]);
    expect(await author.items("/account/reviews")).toMatchObject([
      { text: "Swapped", status: "pending" },
    ]);
  });

  test("leaves the approved version and its photo when the edit is rejected", async () => {
    const author = await server.signUp();
    const first = await server.publishReview(author);
    const edit = await author.ok("POST", `/reviews/${first.id}/versions`, { rating: 1 });
    await server.reject(edit.id);
    expect(await stranger.items(`/dishes/${first.dishId}/reviews`)).toMatchObject([{ rating: 4 }]);
    expect(await statusOf(first.photoUrl)).toBe(200);
  });
});

test("a rejected review tells why, stops serving its photo, and can be mended with it", async () => {
  const author = await server.signUp();
  const review = await server.postReview(author, { dishName: "Wrng name" });
  await server.reject(review.id, "The name is misspelt");
  expect(await author.items("/account/notifications")).toMatchObject([
    { type: "moderation.result", status: "rejected", reason: "The name is misspelt" },
  ]);
  expect(await author.items("/account/reviews")).toMatchObject([
    { status: "rejected", photoUrl: null },
  ]);
  expect(await statusOf(review.photoUrl)).toBe(404);

  const mended = await author.ok("POST", `/reviews/${review.id}/versions`, {
    rating: 4,
    dishName: "Right name",
  });
  expect(await author.items("/account/reviews")).toMatchObject([
    { status: "pending", dishName: "Right name" },
  ]);
  expect(await statusOf(mended.photoUrl)).toBe(200);
});

test("deleting is the author's alone, and takes the photo and a waiting edit with it", async () => {
  const author = await server.signUp();
  const review = await server.publishReview(author);
  await server.postReview(author, { dishId: review.dishId });
  expect((await stranger.delete(`/reviews/${review.id}`)).status).toBe(404);
  expect((await author.delete(`/reviews/${review.id}`)).status).toBe(204);
  expect(await author.items("/account/reviews")).toEqual([]);
  expect(await statusOf(review.photoUrl)).toBe(404);
  await server.sweep();
  const key = new URL(review.photoUrl).pathname.split("/")[2];
  expect([...server.platform.photoStore.files.keys()].filter((name) => name.includes(key))).toEqual(
    [],
  );
});

test("a dish's reviews come in pages, newest first", async () => {
  const { dishId, id } = await server.publishReview(await server.signUp());
  const ids = [id];
  while (ids.length < 22)
    ids.unshift((await server.publishReview(await server.signUp(), { dishId })).id);
  const first = await stranger.ok("GET", `/dishes/${dishId}/reviews`);
  const second = await stranger.ok("GET", `/dishes/${dishId}/reviews?cursor=${first.nextCursor}`);
  expect([...first.items, ...second.items].map((review) => review.id)).toEqual(ids);
  expect([first.items.length, second.nextCursor]).toEqual([20, undefined]);
});
