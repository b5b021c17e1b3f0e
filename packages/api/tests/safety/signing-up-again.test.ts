import { closedAccounts, formerVoices } from "@dish/api/db/schema/moderation-carried";
import { carriedBlocks, carriedSuspensions } from "@dish/api/db/schema/people";
import { DAY_MS } from "@dish/domain/time/durations";
import { describe, expect, test } from "vitest";
import { ownersOn } from "../business/owners";
import { peopleOn } from "../people/support";
import { startTestServer } from "../support/server";

const server = await startTestServer();
const { moderator } = server;
const { signUp, sanction, hostMeet } = peopleOn(server);

async function startAfresh(person) {
  await person.ok("DELETE", "/account");
  return signUp({ subject: person.subject });
}

const reportPerson = (who, { id }) =>
  who.ok("POST", "/reports", { targetType: "user", targetId: id, reason: "Threats" });
const resolve = ({ id }, action) =>
  moderator.post("/moderation/reports/resolution", {
    targetType: "user",
    targetId: id,
    action,
    reason: "Harassment",
  });
const suspendedIds = async () =>
  (await moderator.items("/moderation/suspensions")).map(({ id }) => id);
const suspensionOf = async (person) => (await person.ok("GET", "/account")).suspensionReason;

describe("one sign-in has one voice on a dish", () => {
  test("however often it rates, closes and signs up again", async () => {
    const honest = await signUp();
    const { dishId } = await server.publishReview(honest, { rating: 5 });
    let rival = await signUp();
    const elsewhere = await server.publishReview(rival);
    for (const rating of [2, 1, 1]) {
      await server.publishReview(rival, { dishId, rating });
      rival = await startAfresh(rival);
    }
    expect(await honest.ok("GET", `/dishes/${dishId}`)).toMatchObject({
      avgRating: 3,
      reviewCount: 2,
    });

    await server.reject((await server.postReview(rival, { dishId, rating: 5 })).id);
    expect((await honest.ok("GET", `/dishes/${dishId}`)).avgRating).toBe(3);
    expect((await honest.ok("GET", `/reviews/${elsewhere.id}`)).author).toBeNull();
    expect(await rival.items(`/users/${rival.id}/reviews`)).toEqual([]);
  });

  test("and none at the place that it comes to own", async () => {
    const chef = await signUp();
    const { dishId, placeId } = await server.publishReview(chef, { rating: 5 });
    const owner = await startAfresh(chef);
    await server.approve((await ownersOn(server).claim(owner, placeId)).id);
    expect((await owner.ok("GET", `/dishes/${dishId}`)).reviewCount).toBe(0);
  });
});

describe("a report outlives the account", () => {
  test.each(["before", "after"])(
    "and a suspension decided %s the next sign-up reaches it",
    async (when) => {
      const [guest, host] = [await signUp(), await signUp()];
      await reportPerson(host, guest);
      await guest.ok("DELETE", "/account");
      const early = when === "after" && (await signUp({ subject: guest.subject }));
      expect(await moderator.items("/moderation/reports")).toMatchObject([
        { targetId: guest.id, reasons: ["Threats"], target: { author: { displayName: "" } } },
      ]);
      expect((await resolve(guest, "reset_name")).status).toBe(409);
      expect((await resolve(guest, "suspend")).status).toBe(204);

      const again = early || (await signUp({ subject: guest.subject }));
      expect(await suspensionOf(again)).toBe("Harassment");
      expect(await suspendedIds()).toContain(again.id);
      expect(await suspendedIds()).not.toContain(guest.id);
      expect(await host.items("/account/notifications")).toMatchObject([{ outcome: "actioned" }]);
    },
  );

  test("of whoever sent it", async () => {
    const [victim, troll] = [await signUp(), await signUp()];
    await reportPerson(victim, troll);
    await victim.ok("DELETE", "/account");
    expect((await resolve(troll, "suspend")).status).toBe(204);
    expect(await suspensionOf(troll)).toBe("Harassment");
  });
});

test("a bar and the joins used carry over", async () => {
  const [guest, host] = [await signUp(), await signUp()];
  const barred = await hostMeet(host);
  await guest.ok("POST", `/meets/${barred.id}/join`);
  await host.ok("DELETE", `/meets/${barred.id}/guests/${guest.id}`);
  const again = await startAfresh(guest);
  expect((await again.post(`/meets/${barred.id}/join`)).status).toBeGreaterThanOrEqual(400);

  const inDays = (days) => new Date(server.now().getTime() + days * DAY_MS).toISOString();
  const tonight = (hours) =>
    hostMeet(host, { dishId: barred.dishId, startsAt: inDays(hours / 24) });
  for (const hours of [2, 7, 12])
    await again.ok("POST", `/meets/${(await tonight(hours)).id}/join`);
  server.advance(DAY_MS);
  const fourth = await (await startAfresh(again)).post(`/meets/${(await tonight(72)).id}/join`);
  expect(fourth.body.code).toBe("join_limit");
});

test("a host who starts afresh waits out the day's limits", async () => {
  const host = await signUp();
  const { dishId } = await hostMeet(host);
  const again = await startAfresh(await startAfresh(host));
  await expect(hostMeet(again, { dishId })).rejects.toThrow("too_often");
  server.advance(DAY_MS);
  expect((await hostMeet(again, { dishId })).state).toBe("open");
});

test("a block gives away neither a later name nor the next account", async () => {
  const [victim, stalker] = [await signUp({ displayName: "Vera" }), await signUp()];
  const known = async () => [
    await stalker.items("/blocks"),
    (await stalker.ok("GET", "/account/export")).blocked,
  ];
  const block = () => stalker.ok("POST", "/blocks", { blockedId: victim.id });
  await block();
  await victim.ok("POST", "/blocks", { blockedId: stalker.id });
  await victim.ok("PATCH", "/account", { displayName: "Wren" });
  await server.approve(victim.id, "name");
  expect(await known()).toEqual(Array(2).fill([{ id: victim.id, displayName: "Vera" }]));
  await stalker.ok("DELETE", `/blocks/${victim.id}`);
  await block();
  expect(await known()).toEqual(Array(2).fill([{ id: victim.id, displayName: "" }]));

  const again = await startAfresh(victim);
  expect(await known()).toEqual([[], []]);
  expect((await stalker.get(`/users/${again.id}`)).status).toBe(404);
});

test("someone who closes while suspended stays listed, and can win their appeal", async () => {
  const person = await signUp();
  await sanction(person, "suspend");
  await person.ok("DELETE", "/account");
  expect(await moderator.items("/moderation/suspensions")).toContainEqual(
    expect.objectContaining({ id: person.id, displayName: "" }),
  );
  await moderator.ok("POST", `/moderation/suspensions/${person.id}/lift`, { reason: "Upheld" });
  expect(await suspensionOf(await signUp({ subject: person.subject }))).toBeNull();
});

test("closing leaves other people's stored answers, so their repeat still acts once", async () => {
  const [leaver, other] = [await signUp(), await signUp()];
  const send = () => other.post("/interests", { toId: leaver.id }, { "Idempotency-Key": "once" });
  const first = await send();
  await leaver.ok("DELETE", "/account");
  expect(await send()).toMatchObject({ status: first.status, body: first.body });
});

test("more reviews than one pass holds are deleted after the account has gone", async () => {
  const [leaver, reader] = [await signUp(), await signUp()];
  const { id: placeId } = await server.addPlace();
  const dishIds = [];
  for (let n = 0; n < 27; n++) {
    dishIds.push((await server.publishReview(leaver, { placeId, dishName: `Dish ${n}` })).dishId);
  }
  await leaver.ok("DELETE", "/account?deleteReviews=true");
  expect((await leaver.get("/account")).status).toBe(401);
  await server.sweep();
  for (const id of dishIds) expect((await reader.ok("GET", `/dishes/${id}`)).reviewCount).toBe(0);
});

test("the hashes name nobody, and are forgotten after two years", async () => {
  const [person, blocker] = [await signUp(), await signUp()];
  await server.publishReview(person);
  await blocker.ok("POST", "/blocks", { blockedId: person.id });
  await sanction(person, "suspend");
  await person.ok("DELETE", "/account");
  const kept = () =>
    Promise.all(
      [closedAccounts, formerVoices, carriedBlocks, carriedSuspensions].map((table) =>
        server.db.select().from(table),
      ),
    );
  server.advance(729 * DAY_MS);
  await server.sweep();
  expect((await kept()).every((rows) => rows.length > 0)).toBe(true);
  expect(JSON.stringify(await kept())).not.toMatch(new RegExp(`${person.id}|${person.subject}`));

  server.advance(DAY_MS);
  await server.sweep();
  expect(await kept()).toEqual([[], [], [], []]);
  const listed = await (await server.signUpModerator()).items("/moderation/suspensions");
  expect(listed.map(({ id }) => id)).not.toContain(person.id);
  expect(await suspensionOf(await signUp({ subject: person.subject }))).toBeNull();
});
