import { notify, nudge } from "@dish/api/services/core/notify";
import { startTestServer } from "@dish/api/tests/support/server";
import { HOUR_MS } from "@dish/domain/time/durations";
import { expect, test } from "vitest";
import { peopleOn } from "./support";

const server = await startTestServer();
const { signUp, befriend } = peopleOn(server);
const typesToldTo = async (person) =>
  (await person.items("/account/notifications")).map(({ type }) => type);

/** The types of all that reaches the person's open app during the action. */
async function heardBy(person, action: () => Promise<unknown>) {
  const live = await person.listen();
  await action();
  await nudge(server.context(), [person.id], { type: "account.reinstated" });
  await live.waitFor("account.reinstated");
  live.close();
  return live.events.map(({ type }) => type).slice(1, -1);
}

const tenTimes = (round: () => Promise<unknown>) => async () => {
  for (let done = 0; done < 10; done++) await round();
};

test("befriending and unfriending ten times is heard once, and leaves one notice", async () => {
  const [ana, ben] = [await signUp(), await signUp()];
  const { token } = await ana.ok("POST", "/friend-links");
  const round = async () => {
    await ben.ok("POST", `/friend-links/${token}/accept`);
    await ben.ok("DELETE", `/friends/${ana.id}`);
  };
  expect(await heardBy(ana, tenTimes(round))).toEqual(["friend.added", "refresh"]);
  const [notice, ...others] = await ana.items("/account/notifications");
  expect(others).toEqual([]);

  await ana.ok("POST", "/account/notifications/read", { upToId: notice.id });
  await round();
  expect((await ana.ok("GET", "/account/notifications")).unreadCount).toBe(0);

  server.advance(HOUR_MS);
  expect(await heardBy(ana, round)).toEqual(["friend.added", "refresh"]);
  expect(await ana.items("/account/notifications")).toMatchObject([{ read: false }]);
});

test("interest turned on and off is heard once, and the list tells how it ended", async () => {
  const [ana, ben] = [await signUp(), await signUp()];
  await ana.ok("POST", "/interests", { toId: ben.id });
  const round = async () => {
    await ben.ok("DELETE", `/interests/${ana.id}`);
    await ben.ok("POST", "/interests", { toId: ana.id });
  };
  expect(await heardBy(ana, tenTimes(round))).toEqual(["interest.mutual", "refresh"]);
  expect(await typesToldTo(ana)).toEqual(["interest.mutual"]);
});

test("blocking and unblocking is never heard, nor is anything about the blocker", async () => {
  const [ana, ben] = [await signUp(), await signUp()];
  const block = () => ben.ok("POST", "/blocks", { blockedId: ana.id });
  const round = async () => {
    await block();
    await ben.ok("DELETE", `/blocks/${ana.id}`);
  };
  expect(await heardBy(ana, tenTimes(round))).toEqual([]);

  await block();
  const event = { type: "friend.added", userId: ben.id, displayName: "Ben" };
  const aboutBen = async () => {
    await notify(server.context(), { userId: ana.id, aboutUserId: ben.id, event });
    await nudge(server.context(), [ana.id], { type: "refresh" }, { aboutUserId: ben.id });
  };
  expect(await heardBy(ana, aboutBen)).toEqual([]);
});

test("a removed friend finds the link dead, which still works for others and once renewed", async () => {
  const [ana, ben, cleo] = [await signUp(), await signUp(), await signUp()];
  const { token } = await ana.ok("POST", "/friend-links");
  await ben.ok("POST", `/friend-links/${token}/accept`);
  await ana.ok("DELETE", `/friends/${ben.id}`);

  const expired = await ben.get(`/friend-links/${"0".repeat(32)}`);
  expect((await ben.get(`/friend-links/${token}`)).body).toEqual(expired.body);
  expect((await ben.post(`/friend-links/${token}/accept`)).status).toBe(404);
  await cleo.ok("POST", `/friend-links/${token}/accept`);
  await befriend(ana, ben);
  expect(await ana.items("/friends")).toMatchObject([{ id: ben.id }, { id: cleo.id }]);
});

test("closing and signing up again does not bring the link back to life", async () => {
  const [ana, ben] = [await signUp(), await signUp()];
  const { token } = await ana.ok("POST", "/friend-links");
  await ben.ok("POST", `/friend-links/${token}/accept`);
  await ana.ok("DELETE", `/friends/${ben.id}`);
  await ben.ok("DELETE", "/account");
  const again = await signUp({ subject: ben.subject });
  expect((await again.post(`/friend-links/${token}/accept`)).status).toBe(404);
});

test("nor can a friend come back by the link after a block has ended the friendship", async () => {
  const [ana, ben] = [await signUp(), await signUp()];
  const { token } = await ana.ok("POST", "/friend-links");
  await ben.ok("POST", `/friend-links/${token}/accept`);
  await ana.ok("POST", "/blocks", { blockedId: ben.id });
  await ana.ok("DELETE", `/blocks/${ben.id}`);
  expect((await ben.post(`/friend-links/${token}/accept`)).status).toBe(404);
});
