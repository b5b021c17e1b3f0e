import { expect, test } from "vitest";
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
