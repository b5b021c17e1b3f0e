import { expect, test } from "vitest";
import { ownersOn } from "../business/owners";
import { peopleOn } from "../people/support";
import { startTestServer } from "../support/server";

const server = await startTestServer();
const { moderator } = server;
const { signUp, sanction } = peopleOn(server);
const { claim, ownerOfNewPlace } = ownersOn(server);
const lift = ({ id }) =>
  moderator.ok("POST", `/moderation/suspensions/${id}/lift`, { reason: "Upheld" });

test("what a suspended person sent is held out of the queue until the suspension is lifted", async () => {
  const person = await signUp();
  await server.postReview(person);
  await person.ok("PATCH", "/account", { bio: "Hello" });
  await claim(person, (await server.addPlace()).id);
  const sent = await moderator.items("/moderation/queue");
  expect(sent).toHaveLength(3);

  await sanction(person, "suspend");
  expect(await moderator.items("/moderation/queue")).toEqual([]);
  expect(await moderator.items("/moderation/backlog")).toEqual([]);
  for (const { id } of sent) {
    expect(
      (await moderator.post(`/moderation/queue/${id}/decision`, { status: "approved" })).status,
    ).toBe(409);
  }
  await lift(person);
  expect(await moderator.items("/moderation/queue")).toHaveLength(3);
});

test("their review loses its boost and keeps their name, by which they can be blocked", async () => {
  const [person, reader] = [
    await signUp({ displayName: "Sam", coins: 50, photo: true }),
    await signUp(),
  ];
  const { id, dishId } = await server.publishReview(person);
  await person.ok("POST", "/coins/spend", { kind: "boost", refId: id });
  await sanction(person, "suspend");
  const [shown] = await reader.items(`/dishes/${dishId}/reviews`);
  expect(shown).toMatchObject({
    boostedUntil: null,
    author: { displayName: "Sam", photoUrl: null },
  });
  await reader.ok("POST", "/blocks", { blockedId: shown.authorId });
  expect(await reader.items(`/dishes/${dishId}/reviews`)).toEqual([]);
  expect((await person.delete(`/reviews/${id}`)).status).toBe(204);
});

test("an owner's replies are hidden meanwhile, and their subscription can be cancelled", async () => {
  const { owner, placeId } = await ownerOfNewPlace();
  const diner = await signUp();
  const { id } = await server.publishReview(diner, { placeId });
  await server.approve((await owner.ok("PUT", `/reviews/${id}/reply`, { text: "Thanks" })).id);
  await owner.ok("POST", "/business/subscription", { productId: "owner-monthly", receipt: "r1" });
  const shownReply = async () => (await diner.ok("GET", `/reviews/${id}`)).ownerReply;

  await sanction(owner, "suspend");
  expect(await shownReply()).toBeNull();
  await owner.ok("POST", "/business/subscription/cancel");
  expect((await owner.ok("GET", "/business")).subscription.status).toBe("cancelled");
  await lift(owner);
  expect(await shownReply()).toBe("Thanks");
});

test("a report of one fake review can take all of its author's out of the means", async () => {
  const [faker, honest] = [await signUp(), await signUp()];
  const { dishId } = await server.publishReview(honest, { rating: 5 });
  await server.publishReview(faker, { dishId, rating: 1 });
  const target = {
    targetType: "review",
    targetId: (await server.publishReview(faker)).id,
    reason: "Fake",
  };
  await honest.ok("POST", "/reports", target);
  await moderator.ok("POST", "/moderation/reports/resolution", {
    ...target,
    action: "suspend_and_remove_reviews",
  });
  expect(await honest.ok("GET", `/dishes/${dishId}`)).toMatchObject({
    avgRating: 5,
    reviewCount: 1,
  });
  expect((await faker.ok("GET", "/account")).suspensionReason).toBe("Fake");

  await lift(faker);
  await server.publishReview(faker, { dishId, rating: 3 });
  await server.sweep();
  expect((await honest.ok("GET", `/dishes/${dishId}`)).avgRating).toBe(4);
});
