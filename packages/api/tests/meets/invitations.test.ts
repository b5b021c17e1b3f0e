import { invitations } from "@dish/api/db/schema/meets";
import { and, eq } from "drizzle-orm";
import { describe, expect, test } from "vitest";
import { codesOf, idsOf, NEARBY, startMeetScene } from "./scene";

const { server, person, people, meet, plan, inHours, dishAt, befriend, passHours } =
  await startMeetScene();

let towns = 0;

/** A Thai dish far from every other test's people, and a way to live some kilometres north of it. */
async function town() {
  const centre = { lat: 48, lng: 10 + towns++ };
  return {
    dishId: await dishAt(centre, "thai"),
    local: (km: number, fields = {}) =>
      person({ homeLat: 48 + km / 111.2, homeLng: centre.lng, cuisineLikes: ["thai"], ...fields }),
  };
}

const whoIsInvited = (crowd) =>
  Promise.all(crowd.map(async (each) => (await each.invitations()).length > 0));
const sentFor = async (table) => (await table.host.see(table)).invitationCounts.sent;

describe("automatic invitations", () => {
  test("go to those within 10 km who like the cuisine and are open to the type", async () => {
    const { dishId, local } = await town();
    const host = await local(0);
    const crowd = [
      await local(9.9),
      await local(1, { meetTypes: ["friendly"] }),
      await local(10.1),
      await local(1, { cuisineLikes: ["greek"] }),
      await local(1, { meetTypes: ["leisure"] }),
      await local(1, { homeLat: null, homeLng: null }),
      await local(1),
      await local(1),
      host,
    ];
    await host.block(crowd[6]);
    await crowd[7].block(host);
    const live = await crowd[0].listen();
    const table = await meet({ dishId }, host);
    expect(await whoIsInvited(crowd)).toEqual([true, true, ...Array(7).fill(false)]);
    expect(await live.waitFor("invitation.sent")).toMatchObject({ meetId: table.id });
    expect(await crowd[0].invitations()).toMatchObject([
      { meetId: table.id, paid: false, state: "sent", reason: "nearby" },
    ]);
    expect(table).toMatchObject({ seatsLeft: 3, invitationCounts: { sent: 2 } });
    expect(JSON.stringify(table)).not.toContain(crowd[0].id);
  });

  test("to a romantic meet need an opt-in, and no notification names the type", async () => {
    const { dishId, local } = await town();
    const crowd = [await local(1, { meetTypes: ["romantic"] }), await local(1)];
    await meet({ dishId, type: "romantic" });
    expect(await whoIsInvited(crowd)).toEqual([true, false]);
    expect(JSON.stringify(await crowd[0].notifications())).not.toContain("romantic");
  });

  test("come ten at a time, nearest first, on declines and with time, and never while full", async () => {
    const { dishId, local } = await town();
    const crowd = await Promise.all(Array.from({ length: 35 }, (_, n) => local(n / 4)));
    const table = await meet({ dishId, seats: 2, startsAt: inHours(3) });
    expect(await whoIsInvited(crowd)).toEqual(crowd.map((_, n) => n < 10));

    await Promise.all(
      crowd.slice(0, 10).map(async (each) => {
        await each.ok("POST", `/invitations/${(await each.invitations())[0].id}/decline`);
      }),
    );
    expect(await whoIsInvited(crowd)).toEqual(crowd.map((_, n) => n >= 10 && n < 20));
    await passHours(0.49);
    expect(await sentFor(table)).toBe(20);
    await passHours(0.01);
    expect(await sentFor(table)).toBe(30);

    await crowd[12].join(table);
    await passHours(1);
    expect((await table.host.see(table)).invitationCounts).toEqual({
      sent: 30,
      accepted: 1,
      declined: 10,
    });
    await crowd[12].leave(table);
    await server.sweep();
    expect(await sentFor(table)).toBe(35);
    await passHours(1.5);
    expect(await whoIsInvited(crowd)).not.toContain(true);
    const expired = and(eq(invitations.meetId, table.id), eq(invitations.state, "expired"));
    expect(await server.db.$count(invitations, expired)).toBe(24);
  });

  test("stop at ten a day for one person, even from meets that open at once", async () => {
    const { dishId, local } = await town();
    const popular = await local(1);
    await Promise.all(Array.from({ length: 12 }, () => meet({ dishId, startsAt: inHours(48) })));
    expect(await popular.invitations()).toHaveLength(10);
    await passHours(24);
    expect(await popular.invitations()).toHaveLength(12);
  });

  test("wait for a draft to open, and are withdrawn when the meet turns romantic", async () => {
    const { dishId, local } = await town();
    const [near, far] = [await local(1), await person()];
    const table = await meet(
      { dishId, type: "other", description: "Quiz" },
      await person({ coins: 20 }),
    );
    expect(await near.invitations()).toEqual([]);
    await server.approve(table.id);
    await table.host.invite(far, table);
    expect(await whoIsInvited([near, far])).toEqual([true, true]);
    await table.host.ok("PUT", `/meets/${table.id}`, plan({ dishId, type: "romantic" }));
    expect(await whoIsInvited([near, far])).toEqual([false, false]);
    await table.host.cancel(table);
    expect((await table.host.account()).coins).toBe(20);
  });
});

describe("a paid invitation", () => {
  test("is charged once, and refunded once to whoever paid", async () => {
    const [host, guest] = await people(2, { coins: 50 });
    const [one, two] = await people(2);
    const table = await meet({}, host);
    await guest.join(table);
    const taps = await Promise.all([host.invite(one, table), host.invite(one, table)]);
    expect(codesOf(taps)).toEqual([200, "already_invited"]);
    expect((await guest.invite(two, table)).body).toEqual({ coins: 30 });
    expect(await two.invitations()).toMatchObject([{ paid: true, fromName: guest.displayName }]);

    await Promise.all([host.cancel(table), host.cancel(table)]);
    for (const payer of [host, guest]) {
      const history = await payer.items("/account/coin-transactions");
      expect(history.map(({ kind, delta }) => [kind, delta])).toEqual([
        ["refund", 20],
        ["invite", -20],
      ]);
    }
    expect(await two.invitations()).toEqual([]);
  });

  test("replaces an automatic one, and its notification", async () => {
    const { dishId, local } = await town();
    const near = await local(1);
    const table = await meet({ dishId }, await person({ coins: 20 }));
    expect(await near.invitations()).toMatchObject([{ reason: "nearby" }]);
    await table.host.invite(near, table);
    expect(await near.invitations()).toMatchObject([{ reason: "personal" }]);
    expect(await near.notifications()).toHaveLength(1);
  });

  test("costs nothing when it cannot be delivered", async () => {
    const host = await person({ coins: 20 });
    const [guest, blocker, other] = await people(3);
    const [open, full] = [await meet({}, host), await meet({ seats: 2 }, host)];
    await Promise.all([guest.join(open), guest.join(full), blocker.block(host)]);
    const answers = [
      await host.invite(guest, open),
      await host.invite(host, open),
      await host.invite(other, await meet({ type: "romantic" }, host)),
      await host.invite(other, await meet({ private: true }, host)),
      await host.invite(other, full),
      await host.invite(blocker, open),
      await host.invite(other, await meet()),
      await guest.invite(other, open),
    ];
    expect(answers.map(({ body }) => body.code)).toEqual([
      ...Array(4).fill("cannot_invite"),
      "meet_full",
      "not_found",
      "forbidden",
      "insufficient_coins",
    ]);
    expect((await host.account()).coins).toBe(20);
    expect(await other.invitations()).toEqual([]);
  });

  test("is suggested for friends, mutual interests and reviewers of the dish", async () => {
    const [host, friend, match, reviewer] = await people(4, { coins: 20 });
    await befriend(host, friend);
    await host.ok("POST", "/interests", { toId: match.id });
    await match.ok("POST", "/interests", { toId: host.id });
    const table = await meet({ dishId: (await server.publishReview(reviewer)).dishId }, host);
    await host.invite(match, table);
    expect(await host.items(`/meets/${table.id}/invitees`)).toMatchObject([
      { id: friend.id, tie: "friend", invited: false },
      { id: match.id, tie: "mutual_interest", invited: true },
      { id: reviewer.id, tie: "reviewer", photoBlurred: true },
    ]);
    const amongFriends = await meet({ dishId: table.dishId, private: true }, host);
    expect(idsOf(await host.items(`/meets/${amongFriends.id}/invitees`))).toEqual([friend.id]);
  });
});

describe("a private meet", () => {
  test("is announced to the friends of both hosts for free, and hidden from anyone else", async () => {
    const [host, coHost, hostsFriend, coHostsFriend, outsider] = await people(5);
    await befriend(host, coHost);
    await befriend(host, hostsFriend);
    await befriend(coHost, coHostsFriend);
    const table = await meet({ private: true, coHostId: coHost.id }, host);
    expect(table).toMatchObject({ coHostId: null, shareUrl: null, askedCoHost: { id: coHost.id } });
    expect(await coHost.invitations()).toMatchObject([{ reason: "co_host", paid: false }]);
    expect(await hostsFriend.invitations()).toMatchObject([{ reason: "friends", paid: false }]);
    expect(await coHostsFriend.sees(table)).toBe(false);

    for (let used = 0; used < 3; used++) await coHost.join(await meet());
    expect((await coHost.join(table)).body).toMatchObject({ myRole: "co_host", seatsLeft: 2 });
    expect(await coHostsFriend.invitations()).toMatchObject([{ fromName: coHost.displayName }]);
    expect((await coHostsFriend.join(table)).body.coHostId).toBe(coHost.id);
    expect((await coHost.cancel(table)).status).toBe(403);

    expect((await outsider.join(table)).status).toBe(404);
    expect(idsOf(await outsider.items(NEARBY))).not.toContain(table.id);
    expect(idsOf(await hostsFriend.items(NEARBY))).toContain(table.id);
    const report = { targetType: "meet", targetId: table.id, reason: "Curious" };
    expect((await outsider.post("/reports", report)).status).toBe(404);
    expect((await host.post("/meets", plan({ coHostId: coHost.id }))).status).toBe(400);

    await passHours(27);
    expect((await coHost.account()).coins).toBe(40);
  });

  test("asks its co-host while it is full, and they take the next free seat", async () => {
    const [host, guest, coHost] = await people(3);
    await befriend(host, guest);
    await befriend(host, coHost);
    const table = await meet({ private: true, seats: 2 }, host);
    await guest.join(table);
    await host.ok("PUT", `/meets/${table.id}`, plan({ coHostId: coHost.id }));
    await guest.leave(table);

    expect(await coHost.invitations()).toMatchObject([{ reason: "co_host" }]);
    expect((await coHost.join(table)).body.myRole).toBe("co_host");
  });
});

test("a planned meet is unlisted, for the two, with a free invitation", async () => {
  const [host, match, friend] = await people(3);
  await befriend(host, friend);
  await host.ok("POST", "/interests", { toId: match.id });
  expect((await host.post("/meets", plan({ withUserId: match.id }))).status).toBe(409);
  await match.ok("POST", "/interests", { toId: host.id });
  const soonest = { startsAt: inHours(1), type: "leisure", seats: 4 };
  const table = await meet({ withUserId: match.id, ...soonest }, host);
  expect(table).toMatchObject({ audience: "unlisted", seats: 2 });
  expect(await match.invitations()).toMatchObject([{ reason: "planned", paid: false }]);
  expect(await friend.sees(table)).toBe(false);
  expect(idsOf(await match.items(NEARBY))).not.toContain(table.id);
  expect(idsOf(await match.items(`/dishes/${table.dishId}/meets`))).not.toContain(table.id);
  expect((await host.ok("PUT", `/meets/${table.id}`, plan({ seats: 4 }))).seats).toBe(2);
  expect((await match.join(table)).body.state).toBe("full");
});
