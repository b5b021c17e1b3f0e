import { DAY_MS } from "@dish/domain/time/durations";
import { expect, test } from "vitest";
import { ownersOn } from "../business/owners";
import { PARIS, startTestServer } from "../support/server";

const server = await startTestServer();
const { claim } = ownersOn(server);
const reader = await server.signUp();

const isPublic = async (placeId) => (await reader.get(`/places/${placeId}`)).status === 200;
const foundBy = (person, name) =>
  person.items(`/places?q=${name}&lat=${PARIS.lat}&lng=${PARIS.lng}`);

async function introduce(name) {
  const author = await server.signUp();
  return { author, review: await server.publishReview(author, { place: { name, ...PARIS } }) };
}

async function takeDown({ id }, action = "remove") {
  const target = { targetType: "review", targetId: id, reason: "Made up" };
  await reader.ok("POST", "/reports", target);
  await server.moderator.ok("POST", "/moderation/reports/resolution", { ...target, action });
}

test("a place goes with the only review that vouched for it, and returns with its mending", async () => {
  const { author, review } = await introduce("Phantom");
  expect(await foundBy(reader, "Phantom")).toHaveLength(1);
  await takeDown(review);
  expect(await foundBy(reader, "Phantom")).toEqual([]);
  expect(await isPublic(review.placeId)).toBe(false);
  expect((await reader.get(`/dishes/${review.dishId}`)).status).toBe(404);
  expect((await author.get(`/dishes/${review.dishId}`)).status).toBe(200);

  const mended = await author.ok("POST", `/reviews/${review.id}/versions`, { rating: 4 });
  expect(await server.moderator.items("/moderation/queue")).toMatchObject([
    { place: { isNew: true } },
  ]);
  await server.approve(mended.id);
  expect(await isPublic(review.placeId)).toBe(true);
});

test("its author can rename it, for every dish of the meal, and the old name is gone for them too", async () => {
  const { author, review } = await introduce("Insult");
  const dessert = await server.publishReview(author, { placeId: review.placeId, dishName: "Flan" });
  await takeDown(dessert);
  expect(await isPublic(review.placeId)).toBe(true);
  await takeDown(review);
  expect(await author.ok("GET", `/account/visits/${review.id}`)).toMatchObject({
    dishId: null,
    proposedPlace: { name: "Insult" },
  });

  await author.ok("POST", `/reviews/${dessert.id}/versions`, { rating: 4 });
  const place = { name: "Compliment", ...PARIS };
  await author.ok("POST", `/reviews/${review.id}/versions`, { rating: 4, place });
  for (const { id } of [review, dessert]) {
    await server.approve(id);
    const { dishId } = await reader.ok("GET", `/reviews/${id}`);
    expect((await reader.ok("GET", `/dishes/${dishId}`)).placeName).toBe("Compliment");
  }
  expect(await foundBy(author, "Insult")).toEqual([]);
});

test("its dishes leave others' Want to try", async () => {
  const { review } = await introduce("Mirage");
  await reader.ok("PUT", `/account/saved-dishes/${review.dishId}`);
  await takeDown(review);
  expect(await reader.items("/account/saved-dishes")).toEqual([]);
});

test("it goes with a former member's review, and with all those of a suspended one", async () => {
  const [former, faker] = [await introduce("Ghost"), await introduce("Sham")];
  await former.author.ok("DELETE", "/account");
  await takeDown(former.review);
  await takeDown(faker.review, "suspend_and_remove_reviews");
  for (const { review } of [former, faker]) expect(await isPublic(review.placeId)).toBe(false);
});

test.each(
  Object.entries({
    rated: (other, { dishId }) => server.publishReview(other, { dishId }),
    "sent a review of": (other, { dishId }) => server.postReview(other, { dishId }),
    claimed: (other, { placeId }) => claim(other, placeId),
    "planned a meet at": (other, { dishId }) => {
      const startsAt = new Date(server.now().getTime() + DAY_MS).toISOString();
      return other.ok("POST", "/meets", { dishId, startsAt, type: "friendly" });
    },
  }),
)("a place that someone else has %s stays", async (_, use) => {
  const { review } = await introduce("Real");
  await use(await server.signUp(), review);
  await takeDown(review);
  expect(await isPublic(review.placeId)).toBe(true);
});

test("an imported place stays", async () => {
  const review = await server.publishReview(await server.signUp());
  await takeDown(review);
  expect(await isPublic(review.placeId)).toBe(true);
});
