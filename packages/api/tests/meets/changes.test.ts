import { inTransaction } from "@dish/api/services/core/transaction";
import { endMeetsOfDishes } from "@dish/api/services/meets/follow-place";
import { describe, expect, test } from "vitest";
import { idsOf, NEARBY, startMeetScene } from "./scene";

const { server, dishAt, inHours, plan, person, people, meet, befriend, passHours } =
  await startMeetScene();

let district = 0;
/** A dish with neighbours of its own. */
async function neighbourhood(...tastes) {
  const spot = { lat: 44 + ++district, lng: 0 };
  const home = { homeLat: spot.lat, homeLng: spot.lng, cuisineLikes: ["french"] };
  const neighbours = await Promise.all(tastes.map((meetTypes) => person({ ...home, meetTypes })));
  return { dish: await dishAt(spot), neighbours, spot };
}

async function friendsOf(host, count, fields = {}) {
  const friends = await people(count, fields);
  for (const friend of friends) await befriend(host, friend);
  return friends;
}

describe("a change by the host", () => {
  test("of who pays is told, and leaving then gives the join back", async () => {
    const guest = await person();
    const table = await meet({ payer: "host" });
    for (const each of [table, await meet(), await meet()]) await guest.join(each);
    await table.host.edit(table, { payer: "own" });
    expect((await guest.notifications())[0]).toMatchObject({
      change: "changed",
      personName: table.host.displayName,
      startsAt: table.startsAt,
    });
    expect((await guest.see(table)).changedTerms).toEqual(["payer"]);
    await guest.leave(table);
    expect((await guest.join(await meet())).status).toBe(200);
  });

  test("of time reaches the co-host and paid invitees, and a date takes nobody along", async () => {
    const host = await person({ coins: 20 });
    const [coHost] = await friendsOf(host, 1);
    const table = await meet({ private: true, coHostId: coHost.id }, host);
    await coHost.join(table);
    const [invited] = await friendsOf(host, 1);
    await host.invite(invited, table);
    await host.edit(table, { startsAt: inHours(30) });
    for (const each of [coHost, invited]) expect((await each.news())[0]).toBe("changed");

    const { body } = await host.edit(table, { type: "romantic", seats: 2 });
    expect(body).toMatchObject({ coHostId: null, state: "open", members: [{ id: host.id }] });
    expect((await coHost.news())[0]).toBe("seat_lost");
    expect(await invited.invitations()).toEqual([]);
    expect((await host.account()).coins).toBe(20);
  });

  test("of type keeps the invitations that still fit, and brings back the others later", async () => {
    const { dish, neighbours } = await neighbourhood([], ["friendly"]);
    const table = await meet({ dishId: dish });
    const counts = async () =>
      Promise.all(neighbours.map(async (each) => (await each.invitations()).length));
    expect((await table.host.edit(table, { type: "leisure" })).body.invitationCounts.sent).toBe(1);
    expect(await counts()).toEqual([1, 0]);
    await table.host.edit(table, { type: "friendly" });
    expect(await counts()).toEqual([1, 1]);
    await neighbours[0].join(table);
    await neighbours[0].leave(table);
    expect((await table.host.see(table)).invitationCounts).toEqual({
      sent: 2,
      accepted: 0,
      declined: 0,
    });
    await table.host.cancel(table);
    expect(await neighbours[1].news()).toEqual(["cancelled"]);
  });

  test("of co-host keeps the seat for the new one, and invites the first as a friend", async () => {
    const host = await person();
    const [first, second] = await friendsOf(host, 2);
    const table = await meet({ private: true, seats: 2, coHostId: first.id }, host);
    expect((await second.join(table)).body.code).toBe("meet_full");
    await host.edit(table, { coHostId: second.id });
    expect(await first.invitations()).toMatchObject([{ reason: "friends" }]);
    expect((await second.join(table)).body.myRole).toBe("co_host");
  });
});

test("a plan for two ends when it is declined, or with the interest that it rests on", async () => {
  const [host, other] = await people(2);
  await host.ok("POST", "/interests", { toId: other.id });
  await other.ok("POST", "/interests", { toId: host.id });
  await meet({ withUserId: other.id }, host);
  await other.ok("POST", `/invitations/${(await other.invitations())[0].id}/decline`);
  expect((await host.news())[0]).toBe("plan_declined");
  await meet({ withUserId: other.id }, host);
  await other.ok("DELETE", `/interests/${host.id}`);
  expect([await other.invitations(), await host.items("/account/meets")]).toEqual([[], []]);

  await other.ok("POST", "/interests", { toId: host.id });
  await meet({ withUserId: other.id }, host);
  await other.block(host);
  expect(await host.items("/account/meets")).toEqual([]);
});

test("a meet on a retired dish is cancelled, and its table told why", async () => {
  const table = await meet({ dishId: await dishAt() });
  await inTransaction(server.context(), (context) => endMeetsOfDishes(context, [table.dishId]));
  expect(await table.host.see(table)).toMatchObject({
    state: "cancelled",
    cancelCause: "dish_retired",
  });
  expect(await table.host.news()).toEqual(["cancelled"]);
});

test("a removed guest is offered no way back", async () => {
  const [table, guest] = [await meet(), await person()];
  await guest.join(table);
  await table.host.ok("DELETE", `/meets/${table.id}/guests/${guest.id}`);
  expect((await guest.see(table)).entry).toBe("removed");
  expect(idsOf(await guest.items(NEARBY))).not.toContain(table.id);
  expect((await guest.wait(table)).body.code).toBe("cannot_join");
});

describe("a paid invitation", () => {
  const paying = async () => meet({}, await person({ coins: 20 }));
  const coinsOf = async ({ host }) => (await host.account()).coins;

  test("is not sold for someone whose join limit keeps them out", async () => {
    const [table, busy] = [await paying(), await person()];
    for (let n = 0; n < 3; n++) await busy.join(await meet());
    expect((await table.host.invite(busy, table)).body.code).toBe("cannot_invite");
    expect(await coinsOf(table)).toBe(20);
  });

  test("is refunded when a block removes it", async () => {
    const [table, invited] = [await paying(), await person()];
    await table.host.invite(invited, table);
    await invited.block(table.host);
    expect(await coinsOf(table)).toBe(20);
  });

  test("costs nothing when it races the invitee's closing", async () => {
    for (const invited of await people(5)) {
      const table = await paying();
      await Promise.all([
        table.host.invite(invited, table),
        invited.ok("DELETE", "/account", { confirmation: "DELETE" }),
      ]);
      expect(await coinsOf(table)).toBe(20);
    }
  });

  test("costs a guest nothing when it races a cancellation", async () => {
    for (const guest of await people(5, { coins: 40 })) {
      const [table, first, second] = [await meet(), await person(), await person()];
      await guest.join(table);
      await guest.invite(first, table);
      await Promise.all([table.host.cancel(table), guest.invite(second, table)]);
      expect((await guest.account()).coins).toBe(40);
    }
  });
});

describe("one host", () => {
  test("has ten meets at most, five in a list, and three of a neighbour's daily invitations", async () => {
    const { dish, neighbours, spot } = await neighbourhood([]);
    const [host, neighbour] = [await person(), neighbours[0]];
    const made = [];
    for (let n = 0; n < 10; n++)
      made.push(await meet({ dishId: dish, startsAt: inHours(50) }, host));
    const another = async () => (await host.post("/meets", plan())).body.code;
    expect(await neighbour.items(`/meets?lat=${spot.lat}&lng=0`)).toHaveLength(5);
    expect(await neighbour.items(`/dishes/${dish}/meets`)).toHaveLength(5);
    await meet({ dishId: dish });
    expect(await neighbour.invitations()).toHaveLength(4);
    await host.cancel(made[0]);
    expect(await another()).toBe("hosting_limit");
    await passHours(25);
    expect([await another(), await another()]).toEqual([undefined, "hosting_limit"]);
  });

  test("keeps one notice of a guest who comes and goes", async () => {
    const [table, guest] = [await meet(), await person()];
    for (let n = 0; n < 3; n++) {
      await guest.join(table);
      await guest.leave(table);
    }
    expect(await table.host.news()).toEqual(["left"]);
  });
});
