import { queueEntries } from "@dish/api/db/schema/moderation";
import { users } from "@dish/api/db/schema/users";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@dish/domain/time/durations";
import { eq } from "drizzle-orm";
import { beforeEach, describe, expect, test } from "vitest";
import { ownersOn } from "../business/owners";
import { peopleOn } from "../people/support";
import { startTestServer } from "../support/server";

const server = await startTestServer();
const { moderator } = server;
const { signUp, hostMeet, sendPhoto } = peopleOn(server);
const { claim, ownerOfNewPlace } = ownersOn(server);
const fromNow = (ms) => new Date(server.now().getTime() + ms).toISOString();
const report = (who, targetType, targetId) =>
  who.post("/reports", { targetType, targetId, reason: "Odd" });

beforeEach(async () => {
  server.advance(MINUTE_MS);
  await server.db
    .update(queueEntries)
    .set({ state: "superseded" })
    .where(eq(queueEntries.state, "waiting"));
});

test("moderators get one notice, and counts of what waits and of each week", async () => {
  const notices = () => moderator.items("/account/notifications");
  await server.sweep();
  expect(await notices()).toEqual([]);

  const author = await signUp();
  const since = server.now().toISOString();
  await server.publishReview(author);
  for (let sent = 0; sent < 3; sent++) {
    await server.postReview(author);
    await server.sweep();
    server.advance(HOUR_MS);
  }
  const [notice, ...others] = await notices();
  expect([notice.type, notice.createdAt, others]).toEqual(["office.waiting", since, []]);
  await moderator.ok("POST", "/account/notifications/read", { upToId: notice.id });
  await server.sweep();
  expect(await notices()).toMatchObject([{ type: "office.waiting", read: false }]);

  expect(await moderator.items("/moderation/backlog")).toEqual([
    { kind: "review", count: 3, since },
  ]);
  expect((await moderator.items("/moderation/activity")).slice(0, 2)).toEqual([
    { startsOn: "2027-01-04", signUps: 2, reviews: 1, meets: 0 },
    { startsOn: "2026-12-28", signUps: 0, reviews: 0, meets: 0 },
  ]);
});

test("the queue is in the order of what is due, so only a meet that starts soon goes ahead", async () => {
  const [author, host] = [await signUp(), await signUp()];
  const { dishId } = await server.publishReview(author);
  await server.postReview(author, { text: "A review" });
  server.advance(MINUTE_MS);
  await hostMeet(host, { dishId, description: "Far off", startsAt: fromNow(20 * DAY_MS) });
  await hostMeet(host, { dishId, description: "Tonight", startsAt: fromNow(3 * HOUR_MS) });
  expect((await moderator.items("/moderation/queue")).map(({ text }) => text)).toEqual([
    "Tonight",
    "A review",
    "Far off",
  ]);
});

test("one person cannot have more than a hundred things waiting", async () => {
  const author = await signUp();
  const entry = {
    kind: "review",
    authorId: author.id,
    state: "waiting",
    flags: [],
    createdAt: server.now(),
  };
  await server.db
    .insert(queueEntries)
    .values(Array.from({ length: 99 }, () => ({ ...entry, targetId: crypto.randomUUID() })));
  await author.ok("PATCH", "/account", { bio: "The hundredth" });
  await author.ok("PATCH", "/account", { bio: "In its place" });
  expect((await author.patch("/account", { mediaId: await author.upload() })).status).toBe(429);
});

describe("what was just approved can be taken down", () => {
  async function approveOnly() {
    const [{ id }] = await moderator.items("/moderation/queue");
    await moderator.ok("POST", `/moderation/queue/${id}/decision`, { status: "approved" });
    return () => moderator.post(`/moderation/queue/${id}/take-down`, { reason: "A slip" });
  }

  /** Each sends its content, and gives a way to ask whether it is public. */
  const kinds = {
    async review(author, reader) {
      const { id } = await server.postReview(author);
      return async () => (await reader.get(`/reviews/${id}`)).status === 200;
    },
    async bio(author, reader) {
      await author.ok("PATCH", "/account", { bio: "Hello" });
      return async () => (await reader.ok("GET", `/users/${author.id}`)).bio !== null;
    },
    async profile_photo(author, reader) {
      await sendPhoto(author);
      return async () => (await reader.ok("GET", `/users/${author.id}`)).photoUrl !== null;
    },
    async meet(author, reader) {
      const { id } = await hostMeet(author, { description: "Come along" });
      return async () => (await reader.get(`/meets/${id}`)).body.description === "Come along";
    },
    async claim(author) {
      await claim(author, (await server.addPlace()).id);
      return async () => (await author.ok("GET", "/account")).ownsPlace;
    },
    async reply(author, reader) {
      const { id, placeId } = await server.publishReview(reader);
      await server.approve((await claim(author, placeId)).id);
      await author.ok("PUT", `/reviews/${id}/reply`, { text: "Thanks" });
      return async () => (await reader.ok("GET", `/reviews/${id}`)).ownerReply !== null;
    },
  };

  test.each(Object.keys(kinds))("a %s, once, and its author is told why", async (kind) => {
    const author = await signUp();
    const isPublic = await kinds[kind](author, await signUp());
    const takeDown = await approveOnly();
    expect(await isPublic()).toBe(true);
    expect((await takeDown()).status).toBe(204);
    expect(await isPublic()).toBe(false);
    expect((await takeDown()).body.code).toBe("already_decided");
    expect((await author.items("/account/notifications"))[0]).toMatchObject({
      kind,
      status: "rejected",
      reason: "A slip",
    });
    expect((await moderator.items("/moderation/log"))[0]).toMatchObject({
      action: "take_down",
      targetType: kind,
    });
  });

  test("but never a later version in its place", async () => {
    const author = await signUp();
    await author.ok("PATCH", "/account", { bio: "First" });
    const takeDownFirst = await approveOnly();
    await author.ok("PATCH", "/account", { bio: "Second" });
    await approveOnly();
    expect((await takeDownFirst()).body.code).toBe("superseded");
    expect((await author.ok("GET", "/account")).bioStatus).toBe("approved");
  });
});

test("an owner's reply is reported and removed by itself, and the reporter learns no owner", async () => {
  const { owner, placeId } = await ownerOfNewPlace();
  const diner = await signUp();
  const { id } = await server.publishReview(diner, { placeId, text: "Cold" });
  expect((await report(diner, "reply", id)).status).toBe(404);
  await server.approve((await owner.ok("PUT", `/reviews/${id}/reply`, { text: "Liar" })).id);
  const sent = await report(diner, "reply", id);
  expect(JSON.stringify([sent.body, await diner.ok("GET", "/account/export")])).not.toContain(
    owner.id,
  );
  expect(await moderator.items("/moderation/reports")).toMatchObject([
    {
      targetType: "reply",
      target: { text: "Liar", earlierText: "Cold", author: { id: owner.id } },
    },
  ]);

  const resolution = { targetType: "reply", targetId: id, action: "remove_reply", reason: "Rude" };
  await moderator.ok("POST", "/moderation/reports/resolution", resolution);
  expect(await owner.items(`/business/places/${placeId}/reviews`)).toMatchObject([
    {
      status: "approved",
      ownerReply: null,
      reply: { status: "rejected", rejectionReason: "Rude" },
    },
  ]);
});

test("a flood of reports stops at fifty a day, and delays another person's by one place, even across sign-ups", async () => {
  const [flooder, honest, troll] = [await signUp(), await signUp(), await signUp()];
  const crowd = await server.db
    .insert(users)
    .values(Array.from({ length: 51 }, () => ({ displayName: "Someone", createdAt: server.now() })))
    .returning();
  const statuses = [];
  for (const { id } of crowd) statuses.push((await report(flooder, "user", id)).status);
  expect(statuses).toEqual([...Array(50).fill(201), 429]);
  server.advance(DAY_MS);
  expect((await report(flooder, "user", crowd[50].id)).status).toBe(201);

  let last = flooder;
  for (const { id } of crowd.slice(2, 5)) {
    await last.ok("DELETE", "/account");
    last = await signUp({ subject: flooder.subject });
    await report(last, "user", id);
  }
  await last.ok("DELETE", "/account");
  server.advance(MINUTE_MS);
  await report(honest, "user", troll.id);
  expect((await moderator.items("/moderation/reports"))[1].targetId).toBe(troll.id);
});
