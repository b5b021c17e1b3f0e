import { DAY_MS } from "@dish/domain/time/durations";
import { describe, expect, test } from "vitest";
import { startTestServer } from "../support/server";
import { peopleOn } from "./support";

const server = await startTestServer();
const { signUp, befriend, hostMeet } = peopleOn(server);
const pair = async (options?) => [await signUp(options), await signUp(options)];
const mark = (from, to) => from.post("/interests", { toId: to.id });
const typesToldTo = async (person) =>
  (await person.items("/account/notifications")).map(({ type }) => type);

describe("interest", () => {
  test("is secret until it is mutual, and then tells both, once", async () => {
    const [ana, ben] = await pair();
    const live = await ana.listen();
    await mark(ana, ben);
    expect(await ben.ok("GET", `/users/${ana.id}`)).toMatchObject({
      interested: false,
      mutualInterest: false,
    });
    expect(await typesToldTo(ben)).toEqual([]);

    expect((await mark(ben, ana)).body.mutual).toBe(true);
    await mark(ben, ana);
    expect(await live.waitFor("interest.mutual")).toMatchObject({ userId: ben.id });
    for (const [one, other] of [
      [ana, ben],
      [ben, ana],
    ]) {
      expect(await typesToldTo(one)).toEqual(["interest.mutual"]);
      expect(await one.items("/interests/mutual")).toMatchObject([{ id: other.id }]);
    }

    await ana.ok("DELETE", `/interests/${ben.id}`);
    expect((await ben.ok("GET", `/users/${ana.id}`)).mutualInterest).toBe(false);
    expect(await typesToldTo(ben)).toEqual([]);
  });

  test("marked by both at the same moment is still noticed", async () => {
    const [ana, ben] = await pair();
    await Promise.all([mark(ana, ben), mark(ben, ana)]);
    expect(await typesToldTo(ana)).toEqual(["interest.mutual"]);
  });

  test("received is a count and nothing else, without Premium", async () => {
    const [free, premium, admirer] = [
      await signUp(),
      await signUp({ premium: true }),
      await signUp(),
    ];
    await Promise.all([mark(admirer, free), mark(admirer, premium)]);
    expect(await free.ok("GET", "/interests/received")).toEqual({ count: 1, items: [] });
    expect(await premium.items("/interests/received")).toMatchObject([{ id: admirer.id }]);
    expect((await mark(free, free)).status).toBe(400);
  });
});

describe("a block", () => {
  test("hides both, ends their ties for good, and refreshes the blocker's screen", async () => {
    const [ana, ben] = await pair({ photo: true, coins: 30 });
    await ben.ok("POST", "/coins/spend", { kind: "unlock", refId: ana.id });
    await befriend(ana, ben);
    await mark(ana, ben);
    await mark(ben, ana);
    const { token } = await ana.ok("POST", "/friend-links");
    const screen = await ana.listen();

    await ana.ok("POST", "/blocks", { blockedId: ben.id });
    await screen.waitFor("refresh");
    for (const [one, other] of [
      [ana, ben],
      [ben, ana],
    ]) {
      expect((await one.get(`/users/${other.id}`)).status).toBe(404);
      expect((await mark(one, other)).status).toBe(404);
    }
    expect((await ben.post(`/friend-links/${token}/accept`)).status).toBe(404);
    expect(await ben.items("/account/coin-transactions")).toMatchObject([{ subject: null }, {}]);
    expect(await ana.items("/blocks")).toEqual([{ id: ben.id, displayName: ben.displayName }]);
    expect(await ben.items("/blocks")).toEqual([]);

    await ben.ok("DELETE", `/blocks/${ana.id}`);
    expect((await ben.get(`/users/${ana.id}`)).status).toBe(404);
    await ana.ok("DELETE", `/blocks/${ben.id}`);
    expect(await ben.ok("GET", `/users/${ana.id}`)).toMatchObject({
      friend: false,
      interested: false,
      photoBlurred: true,
    });
    expect(await typesToldTo(ana)).toEqual(["moderation.result"]);
  });

  test("can be returned, and outlasts the first one", async () => {
    const [ana, ben] = await pair();
    await ana.ok("POST", "/blocks", { blockedId: ben.id });
    await ben.ok("POST", "/blocks", { blockedId: ana.id });
    await ana.ok("DELETE", `/blocks/${ben.id}`);
    expect((await ana.get(`/users/${ben.id}`)).status).toBe(404);
  });

  test("takes the guest out of the blocker's meet", async () => {
    const [ana, ben] = await pair();
    const meet = await hostMeet(ana);
    await ben.ok("POST", `/meets/${meet.id}/join`);
    await ana.ok("POST", "/blocks", { blockedId: ben.id });
    expect((await ana.ok("GET", `/meets/${meet.id}`)).seatsLeft).toBe(3);
    expect((await ben.post(`/meets/${meet.id}/join`)).status).toBe(404);
  });

  test("leaves no tie that was made at the same moment", async () => {
    const [ana, ben] = await pair({ coins: 30 });
    const { token } = await ana.ok("POST", "/friend-links");
    await Promise.all([
      ben.post(`/friend-links/${token}/accept`),
      ana.post("/blocks", { blockedId: ben.id }),
      mark(ben, ana),
    ]);
    await ana.ok("DELETE", `/blocks/${ben.id}`);
    const seen = await ben.ok("GET", `/users/${ana.id}`);
    expect(seen).toMatchObject({ friend: false, interested: false });
  });
});

describe("a friend link", () => {
  test("serves several people, tells its owner once for each, and not its owner", async () => {
    const [ana, ben, cleo] = [await signUp(), ...(await pair())];
    const { token, url } = await ana.ok("POST", "/friend-links");
    expect(url).toBe(`${server.url}/friend/${token}`);
    const offer = await ben.ok("GET", `/friend-links/${token}`);
    expect(offer).toMatchObject({ owner: { id: ana.id }, friend: false });
    expect(await ana.items("/friends")).toEqual([]);

    for (const person of [ben, ben, cleo]) await person.ok("POST", `/friend-links/${token}/accept`);
    expect(await ana.items("/friends")).toMatchObject([{ id: cleo.id }, { id: ben.id }]);
    expect(await typesToldTo(ana)).toEqual(["friend.added", "friend.added"]);
    expect((await ana.post(`/friend-links/${token}/accept`)).body.code).toBe("own_link");

    await ben.ok("DELETE", `/friends/${ana.id}`);
    expect(await ana.items("/friends")).toMatchObject([{ id: cleo.id }]);
  });

  test("can bring more friends than a page holds", async () => {
    const ana = await signUp();
    const friendIds = [];
    for (let count = 0; count < 22; count++) {
      const friend = await signUp();
      await befriend(ana, friend);
      friendIds.unshift(friend.id);
    }
    const first = await ana.ok("GET", "/friends");
    const rest = await ana.items(`/friends?cursor=${first.nextCursor}`);
    expect([...first.items, ...rest].map(({ id }) => id)).toEqual(friendIds);
  });

  test("ends when a new one is made, and after 7 days", async () => {
    const [ana, ben] = await pair();
    const old = await ana.ok("POST", "/friend-links");
    const link = await ana.ok("POST", "/friend-links");
    for (const token of [old.token, "%00"]) {
      expect((await ben.post(`/friend-links/${token}/accept`)).status).toBe(404);
    }
    server.advance(7 * DAY_MS - 1);
    expect(await ana.ok("GET", "/account/friend-link")).toEqual({ link });
    server.advance(1);
    expect((await ben.post(`/friend-links/${link.token}/accept`)).status).toBe(404);
    expect(await ana.ok("GET", "/account/friend-link")).toEqual({ link: null });
  });
});
