import { expect, test } from "vitest";
import { decide, dishes, others, person, places, reviews } from "../support/world";

const reviewsOf = (dishId: string) => person("farid").all(`/dishes/${dishId}/reviews`);

test("a waiting review is published, and counts", async () => {
  const before = await person("farid").read(`/dishes/${dishes.ramen}`);
  await decide(reviews.pending);
  expect(await reviewsOf(dishes.ramen)).toContainEqual(
    expect.objectContaining({ id: reviews.pending, rating: 4 }),
  );
  const after = await person("farid").read(`/dishes/${dishes.ramen}`);
  expect(after.reviewCount).toBe(before.reviewCount + 1);
});

test("a waiting review is rejected, and its author reads why", async () => {
  await decide(reviews.pendingToReject, { status: "rejected", reason: "Too dark" });
  expect(await person("chloe").read(`/reviews/${reviews.pendingToReject}`)).toMatchObject({
    status: "rejected",
    rejectionReason: "Too dark",
  });
});

test("a waiting edit takes the place of its review", async () => {
  await decide(reviews.waitingEdit);
  const theirs = (await reviewsOf(dishes.creme)).filter((one) => one.authorId === person("dev").id);
  expect(theirs).toMatchObject([{ rating: 5, text: "Great, after all" }]);
});

test("a waiting review brings its new dish, and its new place", async () => {
  for (const [review, place, name] of [
    [reviews.pendingOfNewDish, places.etoile, "Île flottante"],
    [reviews.pendingAtNewPlace, places.waiting, "Tacos al pastor"],
  ]) {
    await decide(review);
    expect(await person("farid").all(`/places/${place}/dishes`)).toContainEqual(
      expect.objectContaining({ name, reviewCount: 1 }),
    );
  }
});

test("a rejected review can be mended", async () => {
  const mended = { rating: 2, mediaId: await person("farid").upload() };
  const path = `/reviews/${reviews.rejected}/versions`;
  expect(await person("farid").ok("POST", path, mended)).toMatchObject({ status: "pending" });
});

test("a photo that was uploaded before the upgrade can be used after it", async () => {
  const review = { dishId: dishes.pho, rating: 5, mediaId: others.unusedUpload };
  expect(await person("emma").ok("POST", "/reviews", review)).toMatchObject({ status: "pending" });
});

test("a stored review and its stored edit are one visit, under both ids", async () => {
  for (const id of [reviews.underRejectedEdit, reviews.rejectedEdit]) {
    expect(await person("emma").read(`/account/visits/${id}`)).toMatchObject({
      id: reviews.underRejectedEdit,
      text: "Warming",
      correction: { id: reviews.rejectedEdit, status: "rejected" },
    });
  }
  const path = `/reviews/${reviews.rejectedEdit}/versions`;
  const mended = await person("emma").ok("POST", path, { rating: 3, text: "Polite" });
  const queue = await person("morgan").all("/moderation/queue");
  const entry = queue.find(({ targetId }) => targetId === mended.id);
  await person("morgan").ok("POST", `/moderation/queue/${entry.id}/decision`, {
    status: "approved",
  });
  for (const id of [reviews.underRejectedEdit, reviews.rejectedEdit]) {
    expect(await person("emma").read(`/reviews/${id}`)).toMatchObject({
      id: reviews.underRejectedEdit,
      text: "Polite",
    });
  }
});
