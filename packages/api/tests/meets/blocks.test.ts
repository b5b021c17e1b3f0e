import { inTransaction } from "@dish/api/services/core/transaction";
import { joinMeet } from "@dish/api/services/meets/join";
import { describe, expect, test } from "vitest";
import { peopleOn } from "../people/support";
import { codesOf, idsOf, NEARBY, startMeetScene } from "./scene";

const { server, person, people, meet, dishId, befriend, inHours } = await startMeetScene();

describe("a block", () => {
  test.each(["host", "guest"])("by the %s frees the seat and hides the meet", async (blocker) => {
    const [host, guest] = await people(2, { coins: 20 });
    const [table, other] = [await meet({ seats: 2 }, host), await meet({}, host)];
    await guest.join(table);
    await host.invite(guest, other);
    await (blocker === "host" ? host.block(guest) : guest.block(host));

    expect(await host.see(table)).toMatchObject({ state: "open", seatsLeft: 1 });
    expect((await guest.join(table)).status).toBe(404);
    for (const path of [NEARBY, `/dishes/${dishId}/meets`, "/account/meets", "/invitations"]) {
      expect(JSON.stringify(await guest.items(path))).not.toContain(host.id);
    }
    const told = (await guest.notifications()).map(({ change, type }) => change ?? type);
    expect(told).toEqual(blocker === "host" ? ["seat_lost"] : []);
  });

  test("with the co-host does the same, and one between the hosts ends the co-hosting", async () => {
    const [host, coHost, guest] = await people(3);
    await befriend(host, coHost);
    await befriend(host, guest);
    const table = await meet({ private: true, coHostId: coHost.id }, host);
    await coHost.join(table);
    await guest.join(table);
    await guest.block(coHost);
    expect(await guest.sees(table)).toBe(false);
    expect(idsOf((await host.see(table)).members)).toEqual([host.id, coHost.id]);

    await coHost.block(host);
    expect(await host.see(table)).toMatchObject({ coHostId: null, seatsLeft: 3 });
  });

  test("between two guests tells only the blocker", async () => {
    const [blocker, blocked] = await people(2);
    const table = await meet();
    await Promise.all([blocker.join(table), blocked.join(table)]);
    await blocker.block(blocked);
    expect(await blocker.notifications()).toMatchObject([{ change: "blocked_guest" }]);
    expect((await blocker.see(table)).sharesTableWithBlocked).toBe(true);
    expect(await blocked.notifications()).toEqual([]);
    const seen = await blocked.see(table);
    expect(seen).toMatchObject({ sharesTableWithBlocked: false, myRole: "guest" });
    expect(idsOf(seen.members)).toEqual([table.hostId, blocked.id]);
  });

  test("seats only one of the two when they join at once", async () => {
    const [one, other] = await people(2);
    await one.block(other);
    const table = await meet();
    expect(codesOf(await Promise.all([one.join(table), other.join(table)]))).toEqual([
      200,
      "meet_full",
    ]);
  });

  test("that races a join never leaves the guest at the table", async () => {
    for (const guest of await people(6)) {
      const table = await meet();
      await Promise.all([guest.join(table), table.host.block(guest)]);
      expect((await table.host.see(table)).seatsLeft).toBe(3);
    }
  });
});

test("closing an account cancels and refunds its meets, and frees its seats", async () => {
  const [leaver, guest] = await people(2, { coins: 20 });
  const [hosted, attended] = [await meet({}, leaver), await meet({ seats: 2 })];
  await Promise.all([guest.join(hosted), leaver.join(attended)]);
  await guest.invite(await person(), hosted);
  await leaver.ok("DELETE", "/account");
  expect(await guest.see(hosted)).toMatchObject({
    state: "cancelled",
    members: [{ id: null, displayName: null }, { id: guest.id }],
  });
  expect((await guest.account()).coins).toBe(20);
  expect((await guest.see(attended)).state).toBe("open");
});

test("a block during the meal gives no join back, and one before it does", async () => {
  const guest = await person();
  const tonight = await meet({ startsAt: inHours(1) });
  const [tomorrow, third, fourth] = [await meet(), await meet(), await meet()];
  for (const table of [tonight, tomorrow, third]) await guest.join(table);
  server.setTime(tonight.startsAt);

  await guest.block(tonight.host);
  expect((await guest.join(fourth)).body.code).toBe("join_limit");
  await tomorrow.host.block(guest);
  expect((await guest.join(fourth)).status).toBe(200);
});

test("a suspension cancels what one hosts, frees one's seats, and stops a join on its way", async () => {
  const [suspended, guest] = await people(2);
  const [hosted, joined] = [await meet({}, suspended), await meet()];
  await guest.join(hosted);
  await suspended.join(joined);
  await peopleOn(server).sanction(suspended, "suspend");

  expect((await guest.see(hosted)).state).toBe("cancelled");
  expect((await guest.see(joined)).seatsLeft).toBe(3);
  const viewer = { id: suspended.id, moderator: false, premium: false };
  await expect(
    inTransaction({ ...server.context(), viewer }, (context) => joinMeet(context, joined.id)),
  ).rejects.toThrow("cannot join");
});
