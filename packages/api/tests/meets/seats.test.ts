import { describe, expect, test } from "vitest";
import { codesOf, idsOf, NEARBY, startMeetScene } from "./scene";

const { server, person, people, meet, inHours, premium, passHours, seatAtDate } =
  await startMeetScene();

const meets = (count: number, fields = {}) =>
  Promise.all(Array.from({ length: count }, () => meet(fields)));

describe("seats", () => {
  test("fill, reopen on leaving, and close at the start", async () => {
    const table = await meet({ seats: 2, startsAt: inHours(2) });
    const [first, second] = await people(2);
    const live = await table.host.listen();
    expect((await first.join(table)).body).toMatchObject({ state: "full", seatsLeft: 0 });
    expect(await live.waitFor("meet.updated")).toMatchObject({
      meetId: table.id,
      change: "joined",
    });
    expect((await first.join(table)).body.members).toHaveLength(2);
    expect(await second.join(table)).toMatchObject({ status: 409, body: { code: "meet_full" } });
    expect((await first.leave(table)).body).toMatchObject({ state: "open", myRole: null });
    expect((await table.host.leave(table)).body.code).toBe("host_cannot_leave");
    expect((await first.cancel(table)).status).toBe(403);

    server.setTime(table.startsAt);
    expect((await second.join(table)).body.code).toBe("meet_closed");
    expect((await table.host.cancel(table)).body.code).toBe("meet_closed");
    const { dishId, startsAt, type } = table;
    const edited = await table.host.put(`/meets/${table.id}`, { dishId, startsAt, type });
    expect(edited.body.code).toBe("meet_closed");
    expect(idsOf(await second.items(NEARBY))).not.toContain(table.id);
  });

  test("five people take the last seat at once, and one is seated", async () => {
    const table = await meet({ seats: 2 });
    const answers = await Promise.all((await people(5)).map((guest) => guest.join(table)));
    expect(codesOf(answers)).toEqual([200, ...Array(4).fill("meet_full")]);
    expect((await table.host.see(table)).members).toHaveLength(2);
  });

  test("the host removes a guest, who is told and cannot come back", async () => {
    const table = await meet({}, await person({ coins: 20 }));
    const [guest, other] = await people(2);
    await Promise.all([guest.join(table), other.join(table)]);
    const remove = (by, id) => by.delete(`/meets/${table.id}/guests/${id}`);
    expect((await remove(other, guest.id)).status).toBe(403);
    expect((await remove(table.host, table.hostId)).status).toBe(404);
    expect((await remove(table.host, guest.id)).body.seatsLeft).toBe(2);
    expect((await guest.notifications())[0]).toMatchObject({ change: "seat_lost" });
    expect((await guest.join(table)).body.code).toBe("cannot_join");
    expect((await table.host.invite(guest, table)).body.code).toBe("cannot_invite");
    server.setTime(table.startsAt);
    expect((await remove(table.host, other.id)).body.code).toBe("meet_closed");
  });

  test("outsiders learn nothing that tells one guest from another; members see who is there", async () => {
    const guest = await person({ cuisineLikes: ["thai", "french"] });
    await guest.ok("PATCH", "/account", { mediaId: await guest.upload() });
    await server.approve(guest.id, "profile_photo");
    const table = await meet({}, await person({ ...premium(), cuisineLikes: ["french", "greek"] }));
    await guest.join(table);
    const attend = (who, attendance) => who.put(`/meets/${table.id}/attendance`, { attendance });
    expect((await attend(guest, "late")).body.sharedCuisines).toEqual(["french"]);
    expect((await guest.see(table)).invitationCounts).toBeNull();
    expect((await guest.see(await meet({ type: "leisure" }, table.host))).sharedCuisines).toEqual(
      [],
    );
    expect((await attend(guest, "stuck in traffic")).status).toBe(400);

    const inside = await table.host.see(table);
    expect(inside.tableWord).toMatch(/^\w+ \d\d$/);
    expect(inside.members[1]).toMatchObject({ displayName: guest.displayName, attendance: "late" });
    expect(inside.members[1].photoUrl).toMatch(/blur\.webp$/);

    const outsider = await person();
    const outside = await outsider.see(table);
    const anonymous = { id: null, displayName: null, photoUrl: null, attendance: null };
    expect(outside.members).toEqual([
      expect.objectContaining({ displayName: table.host.displayName }),
      { role: "guest", ...anonymous, field: null, aim: null, staysOn: null },
    ]);
    const { photoUrl } = await outsider.ok("GET", `/users/${guest.id}`);
    const received = JSON.stringify([outside, await outsider.items(NEARBY)]);
    expect(received).toContain(table.id);
    for (const secret of [guest.id, photoUrl, inside.tableWord, '"late"']) {
      expect(received).not.toContain(secret);
    }
    expect((await attend(outsider, "arrived")).status).toBe(403);
  });

  test("a member gets a calendar file in UTC that does not name the type", async () => {
    const date = await meet({ type: "romantic", startsAt: "2027-03-28T17:30:00Z" });
    const { content } = await date.host.ok("GET", `/meets/${date.id}/calendar`);
    expect(content).toContain("DTSTART:20270328T173000Z");
    expect(content).toContain("SUMMARY:Test dish · Test kitchen");
    expect(content).not.toMatch(/romantic/i);
    expect((await (await person()).get(`/meets/${date.id}/calendar`)).status).toBe(403);
  });
});

describe("the join limit", () => {
  test("refuses a fourth join of any type until 720 hours after the first", async () => {
    const guest = await person();
    const freeAgainAt = inHours(720);
    await seatAtDate(await meet({ type: "romantic" }), guest);
    await passHours(30);
    await meet({}, guest);
    for (const table of await meets(2)) await guest.join(table);
    const fourth = await meet({ startsAt: inHours(800) });
    expect(await guest.join(fourth)).toMatchObject({
      status: 403,
      body: { code: "join_limit", nextFreeJoinAt: freeAgainAt },
    });
    server.setTime(new Date(Date.parse(freeAgainAt) - 1));
    expect((await guest.join(fourth)).status).toBe(403);
    server.advance(1);
    expect((await guest.join(fourth)).status).toBe(200);
  });

  test("leaving gives nothing back and one meet counts once; a cancellation or a removal does", async () => {
    const guest = await person();
    const [left, cancelled, removedFrom, fourth, fifth, sixth] = await meets(6);
    for (const table of [left, cancelled, removedFrom]) await guest.join(table);
    await guest.leave(left);
    expect((await guest.join(fourth)).body.code).toBe("join_limit");
    expect((await guest.join(left)).status).toBe(200);
    await cancelled.host.cancel(cancelled);
    expect((await guest.join(fourth)).status).toBe(200);
    await removedFrom.host.ok("DELETE", `/meets/${removedFrom.id}/guests/${guest.id}`);
    expect((await guest.join(fifth)).status).toBe(200);
    expect((await guest.join(sixth)).body.code).toBe("join_limit");
  });

  test("with two joins used, one of three at once succeeds; Premium has no limit", async () => {
    const [free, paying] = [await person(), await person(premium())];
    const tables = await meets(5);
    for (const table of tables.slice(0, 2)) await free.join(table);
    const answers = await Promise.all(tables.slice(2).map((table) => free.join(table)));
    expect(codesOf(answers)).toEqual([200, "join_limit", "join_limit"]);
    expect(codesOf(await Promise.all(tables.map(paying.join)))).toEqual(Array(5).fill(200));
  });
});

describe("afterwards", () => {
  test("a meet is done three hours after its start, and counts unless it is romantic", async () => {
    const [host, guest] = await people(2);
    const lunch = await meet({ startsAt: inHours(1) }, host);
    const date = await meet({ type: "romantic", startsAt: inHours(30) }, host);
    await Promise.all([guest.join(lunch), seatAtDate(date, guest)]);
    await passHours(3.99);
    expect((await guest.see(lunch)).state).toBe("open");
    await passHours(0.01);
    expect((await guest.see(lunch)).state).toBe("done");
    await passHours(30);
    expect((await guest.see(date)).state).toBe("done");
    for (const member of [host, guest]) expect((await member.account()).participations).toBe(1);
    expect((await guest.leave(lunch)).body.code).toBe("meet_closed");
    const late = await guest.put(`/meets/${lunch.id}/attendance`, { attendance: "late" });
    expect(late.body.code).toBe("meet_closed");

    const cards = async () => idsOf(await guest.items("/account/meets?when=afterwards"));
    expect(await cards()).toEqual([date.id, lunch.id]);
    await guest.ok("DELETE", `/meets/${date.id}/afterwards`);
    expect(await cards()).toEqual([lunch.id]);
    await passHours(7 * 24);
    expect(await cards()).toEqual([]);
    expect(await guest.items("/account/meets?when=past")).toHaveLength(2);
  });

  test("after downtime, several servers at once count and reward a meet once", async () => {
    const table = await meet();
    const draft = await meet({ type: "other", description: "Never checked" });
    await (await person()).join(table);
    server.setTime(inHours(100));
    await Promise.all([server.sweep(), server.sweep(), server.sweep()]);
    expect(await table.host.account()).toMatchObject({ participations: 1, coins: 80 });
    const paid = await table.host.items("/account/coin-transactions");
    expect(paid.map(({ refId, delta }) => `${refId} ${delta}`).sort()).toEqual([
      "hosted-1 40",
      "shared-meal 40",
    ]);
    expect((await draft.host.see(draft)).state).toBe("cancelled");
    expect((await draft.host.account()).participations).toBe(0);
    await expect(server.entryFor(draft.id)).rejects.toThrow("Nothing waits");
  });
});
