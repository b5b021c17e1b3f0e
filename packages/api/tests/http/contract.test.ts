import { once } from "node:events";
import { notify } from "@dish/api/services/core/notify";
import { MINUTE_MS } from "@dish/domain/time/durations";
import { expect, test } from "vitest";
import { WebSocket } from "ws";
import { startTestServer } from "../support/server";

const server = await startTestServer();
const { nobody } = server;

test("the OpenAPI document describes bodies, answers and who may call", async () => {
  const { paths } = await nobody.ok("GET", "/openapi.json");
  const posting = paths["/reviews"].post;
  expect(posting.requestBody.content["application/json"].schema.required).toEqual([
    "mediaId",
    "rating",
  ]);
  expect([Object.keys(posting.responses), posting.security]).toEqual([
    ["201", "default"],
    [{ session: [] }],
  ]);
  expect(paths["/dishes/{id}"].get.parameters).toMatchObject([{ name: "id", in: "path" }]);
  expect(paths["/health"].get.security).toEqual([]);
});

test("every refusal is a problem document with a stable code", async () => {
  const person = await server.signUp();
  const sendRaw = (body) =>
    fetch(`${server.url}/reports`, {
      method: "POST",
      headers: { Authorization: `Bearer ${person.token}` },
      body,
    });
  for (const [response, status, code] of [
    [await fetch(`${server.url}/account`), 401, "unauthenticated"],
    [await fetch(`${server.url}/reviews/a/b/c`), 404, "not_found"],
    [await sendRaw("{"), 400, "invalid"],
    [await sendRaw("null"), 400, "invalid"],
    [await sendRaw(JSON.stringify({ reason: "x".repeat(64 * 1024) })), 413, "too_large"],
  ]) {
    expect(response.headers.get("Content-Type")).toBe("application/problem+json");
    expect(await response.json()).toMatchObject({ status, code });
  }
  expect((await person.get("/reviews/not-an-id")).status).toBe(404);
  expect((await person.get("/account/reviews?cursor=x")).body.fields).toHaveProperty("cursor");
});

test("a failure is not stored under its Idempotency-Key, and keys are per person", async () => {
  const [author, one, other] = [
    await server.signUp(),
    await server.signUp(),
    await server.signUp(),
  ];
  const review = await server.postReview(author);
  const report = (who) =>
    who.post(
      "/reports",
      { targetType: "review", targetId: review.id, reason: "Spam" },
      { "Idempotency-Key": "k" },
    );
  expect((await report(one)).status).toBe(404);
  await server.approve(review.id);
  expect((await report(one)).body.reporterId).toBe(one.id);
  expect((await report(other)).body.reporterId).toBe(other.id);
});

test("the 121st write in a minute must wait, and reads go on", async () => {
  const person = await server.signUp();
  const write = () => person.post("/reports", {});
  const allowed = await Promise.all(Array.from({ length: 120 }, write));
  expect(new Set(allowed.map(({ status }) => status))).toEqual(new Set([400]));
  const refused = await write();
  expect([refused.status, refused.headers.get("Retry-After")]).toEqual([429, "60"]);
  expect((await person.get("/account")).status).toBe(200);
  server.advance(MINUTE_MS);
  expect((await write()).status).toBe(400);
});

test("an app older than the server accepts is told to update", async () => {
  server.platform.site.minAppVersion = "1.10.0";
  const statusFor = async (version) =>
    (await nobody.send("GET", "/health", undefined, { "X-App-Version": version })).status;
  expect([await statusFor("1.9.3"), await statusFor("1.10.0")]).toEqual([426, 200]);
  server.platform.site.minAppVersion = null;
});

test("a socket with no valid token is closed", async () => {
  const socket = new WebSocket(`${server.url.replace("http", "ws")}/events`);
  await once(socket, "open");
  socket.send("hello");
  expect((await once(socket, "close"))[0]).toBe(4401);
});

test("events go to their own person only, and wait in the list until read", async () => {
  const [author, other] = [await server.signUp(), await server.signUp()];
  const [mine, theirs] = [await author.listen(), await other.listen()];
  await server.reject((await server.postReview(author)).id);
  const event = await mine.waitFor("moderation.result");
  expect(theirs.events).toEqual([{ type: "ready" }]);
  expect(await author.ok("GET", "/account/notifications")).toEqual({
    items: [event],
    unreadCount: 1,
  });
  await author.ok("POST", "/account/notifications/read", { upToId: event.id });
  expect((await author.ok("GET", "/account/notifications")).unreadCount).toBe(0);
});

test("a notification that races a block stays out of the list and its count", async () => {
  const [ana, ben] = [await server.signUp(), await server.signUp()];
  await ben.ok("POST", "/blocks", { blockedId: ana.id });
  const event = { type: "friend.added", userId: ben.id, displayName: ben.displayName };
  await notify(server.context(), { userId: ana.id, aboutUserId: ben.id, event });
  expect(await ana.ok("GET", "/account/notifications")).toEqual({ items: [], unreadCount: 0 });
});
