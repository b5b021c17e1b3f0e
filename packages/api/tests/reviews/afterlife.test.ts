import { notifications } from "@dish/api/db/schema/notifications";
import { reviews } from "@dish/api/db/schema/reviews";
import { inTransaction } from "@dish/api/services/core/transaction";
import { editReview } from "@dish/api/services/reviews/submit";
import { DAY_MS } from "@dish/domain/time/durations";
import { eq } from "drizzle-orm";
import { describe, expect, test, vi } from "vitest";
import { peopleOn, statusOf } from "../people/support";
import { PARIS, startTestServer } from "../support/server";

const server = await startTestServer();
const { signUp } = peopleOn(server);

describe("a new version", () => {
  test("keeps the boost, and its entry in the coin history", async () => {
    const ana = await signUp({ coins: 50 });
    const live = await server.publishReview(ana, { dishName: "Cassoulet" });
    await ana.ok("POST", "/coins/spend", { kind: "boost", refId: live.id });
    const edit = await server.publishReview(ana, { dishId: live.dishId, rating: 2 });

    expect(edit.boostedUntil).not.toBeNull();
    const [entry] = await ana.items("/account/coin-transactions");
    expect(entry).toMatchObject({ kind: "boost", refId: edit.id, subject: "Cassoulet" });
  });

  test("corrects the new place that its review was rejected for", async () => {
    const ana = await signUp();
    const place = { name: "Chez Ana", ...PARIS, address: "Call me" };
    const first = await server.postReview(ana, { place });
    await server.reject(first.id);

    const mended = await ana.ok("POST", `/reviews/${first.id}/versions`, {
      rating: 4,
      place: { ...place, address: "1 rue Neuve" },
    });
    expect((await ana.ok("GET", `/places/${mended.placeId}`)).address).toBe("1 rue Neuve");
    expect((await ana.get(`/places/${first.placeId}`)).status).toBe(404);
  });

  test("is refused if the account closed while it was on its way", async () => {
    const ana = await signUp();
    const live = await server.publishReview(ana);
    await ana.ok("DELETE", "/account");

    const admitted = {
      ...server.context(),
      viewer: { id: ana.id, moderator: false, premium: false },
    };
    await expect(
      inTransaction(admitted, (context) => editReview(context, live.id, { rating: 1 })),
    ).rejects.toThrow("closed");
  });
});

test("a waiting review moves to its dish once someone else's has listed it", async () => {
  const [ana, ben] = [await signUp(), await signUp()];
  const dish = { placeId: (await server.addPlace()).id, dishName: "Aligot" };
  const waiting = await server.postReview(ben, dish);
  const { dishId } = await server.publishReview(ana, dish);

  expect((await ben.items(`/dishes/${dishId}/reviews`))[0].id).toBe(waiting.id);
  expect(await ana.items(`/dishes/${dishId}/reviews`)).toHaveLength(1);
  const queue = await server.moderator.items("/moderation/queue");
  expect(queue.find(({ targetId }) => targetId === waiting.id).dish.isNew).toBe(false);
});

test("removing a former member's review leaves nothing to mend and nobody to tell", async () => {
  const [ana, ben] = [await signUp(), await signUp()];
  const live = await server.publishReview(ana, { text: "Rude words" });
  await ana.ok("DELETE", "/account");

  const target = { targetType: "review", targetId: live.id, reason: "Rude" };
  await ben.ok("POST", "/reports", target);
  await server.moderator.ok("POST", "/moderation/reports/resolution", {
    ...target,
    action: "remove",
  });

  expect((await ben.ok("GET", `/dishes/${live.dishId}`)).reviewCount).toBe(0);
  expect(await statusOf(live.photoUrl)).toBe(404);
  expect(await server.db.$count(reviews, eq(reviews.authorId, ana.id))).toBe(0);
  expect(await server.db.$count(notifications, eq(notifications.userId, ana.id))).toBe(0);
});

test("a rejected review cannot be mended with a photo whose removal has begun", async () => {
  const ana = await signUp();
  const { id } = await server.postReview(ana);
  await server.reject(id);
  server.advance(31 * DAY_MS);
  const failing = vi.spyOn(server.platform.photoStore, "remove").mockRejectedValue(new Error());
  await server.sweep();
  failing.mockRestore();

  expect((await ana.post(`/reviews/${id}/versions`, { rating: 4 })).body.code).toBe(
    "media_expired",
  );
});

test("a boosted review leads its dish once, and not for someone who blocked its author", async () => {
  const [author, blocker] = [await signUp({ coins: 50 }), await signUp()];
  const stranger = await signUp();
  const { id, dishId } = await server.publishReview(author);
  const newer = await server.publishReview(blocker, { dishId });
  await author.ok("POST", "/coins/spend", { kind: "boost", refId: id });
  await blocker.ok("POST", "/blocks", { blockedId: author.id });
  expect(await stranger.items(`/dishes/${dishId}/reviews`)).toMatchObject([
    { id },
    { id: newer.id },
  ]);
  expect(await blocker.items(`/dishes/${dishId}/reviews`)).toMatchObject([{ id: newer.id }]);
});
