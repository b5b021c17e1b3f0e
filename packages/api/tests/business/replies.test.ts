import { describe, expect, test } from "vitest";
import { startTestServer } from "../support/server";
import { ownersOn } from "./owners";

const server = await startTestServer();
const { ownerOfNewPlace } = ownersOn(server);

test("a reply written while the review's edit is approved reaches that review", async () => {
  const { owner, placeId } = await ownerOfNewPlace();
  const diner = await server.signUp();
  const { dishId } = await server.publishReview(diner, { placeId, text: "Fine" });
  const [seen] = await owner.items(`/business/places/${placeId}/reviews`);
  await diner.ok("POST", `/reviews/${seen.id}/versions`, { dishId, rating: 2, text: "Less fine" });
  const [edit] = await server.moderator.items("/moderation/queue");
  await server.approve(edit.targetId);
  await server.approve((await owner.ok("PUT", `/reviews/${seen.id}/reply`, { text: "Sorry" })).id);
  expect(await owner.items(`/dishes/${dishId}/reviews`)).toMatchObject([
    { text: "Less fine", ownerReply: "Sorry" },
  ]);
});

test.each(["refused", "waiting"])(
  "a %s change to a reply can be dropped, which keeps the published one",
  async (state) => {
    const { owner, placeId } = await ownerOfNewPlace();
    const { id } = await server.publishReview(await server.signUp(), { placeId });
    const reply = (text) => owner.ok("PUT", `/reviews/${id}/reply`, { text });
    await server.approve((await reply("Thanks")).id);
    const change = await reply("Never come back");
    if (state === "refused") await server.reject(change.id);
    await reply("Thanks");
    expect(await owner.items(`/business/places/${placeId}/reviews`)).toMatchObject([
      {
        ownerReply: "Thanks",
        reply: { text: "Thanks", status: "approved", rejectionReason: null },
      },
    ]);
    expect(await server.moderator.items("/moderation/queue")).toEqual([]);
  },
);

describe("when two reviews become one", () => {
  /** One diner's reviews of two names for a dish, each with a reply in the given state, or none. */
  async function twins(...states) {
    const { owner, placeId } = await ownerOfNewPlace();
    const diner = await server.signUp();
    const reviews = [];
    for (const [at, text] of ["Older", "Newer"].entries()) {
      reviews.push(await server.publishReview(diner, { placeId, dishName: text }));
      if (!states[at]) continue;
      const reply = await owner.ok("PUT", `/reviews/${reviews[at].id}/reply`, { text });
      if (states[at] === "approved") await server.approve(reply.id);
    }
    const answered = () => owner.items(`/business/places/${placeId}/reviews`);
    return { diner, reviews, answered };
  }

  const merge = ([from, into]) =>
    server.moderator.ok("POST", `/moderation/dishes/${from.dishId}/merge`, { intoId: into.dishId });

  test.each([
    ["approved", null, "Older"],
    ["approved", "pending", "Older"],
    ["approved", "approved", "Newer"],
    ["pending", "approved", "Newer"],
  ])("of replies that are %s and %s, %s stays", async (older, newer, text) => {
    const { reviews, answered } = await twins(older, newer);
    await merge(reviews);
    expect(await answered()).toMatchObject([{ ownerReply: text, reply: { text } }]);
    expect(await server.moderator.items("/moderation/backlog")).toEqual([]);
  });

  test("a reply that waits can still be approved", async () => {
    const { reviews, answered } = await twins("pending");
    await merge(reviews);
    await server.approve((await answered())[0].reply.id);
    expect(await answered()).toMatchObject([{ ownerReply: "Older" }]);
  });

  test("a correction takes the reply along, but not to another place", async () => {
    const { diner, reviews, answered } = await twins("approved");
    const correct = async ({ id }, { dishId }) =>
      server.approve((await diner.ok("POST", `/reviews/${id}/versions`, { rating: 4, dishId })).id);
    await correct(reviews[0], reviews[1]);
    expect(await answered()).toMatchObject([{ ownerReply: "Older" }]);

    const elsewhere = await server.publishReview(await server.signUp());
    for (let visits = 0; visits < 2; visits++) await correct(reviews[1], elsewhere);
    expect(await diner.items("/account/reviews")).toMatchObject([
      { dishId: elsewhere.dishId, ownerReply: null },
    ]);
  });
});

test("a reply whose review is gone no longer waits for a moderator", async () => {
  const { owner, placeId } = await ownerOfNewPlace();
  const diner = await server.signUp();
  const { id } = await server.publishReview(diner, { placeId });
  await owner.ok("PUT", `/reviews/${id}/reply`, { text: "Sorry" });
  expect(await server.moderator.items("/moderation/backlog")).toHaveLength(1);
  await diner.ok("DELETE", `/reviews/${id}`);
  expect(await server.moderator.items("/moderation/backlog")).toEqual([]);
});
