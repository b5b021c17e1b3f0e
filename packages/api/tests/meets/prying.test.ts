import { DAY_MS } from "@dish/domain/time/durations";
import { describe, expect, test } from "vitest";
import { codesOf, startMeetScene } from "./scene";

const { server, person, people, meet, befriend, dishAt, inHours } = await startMeetScene();

async function inTurn(times: number, send) {
  const answers = [];
  for (let turn = 0; turn < times; turn++) answers.push(await send(turn));
  return answers;
}

describe("an invitation tells nothing of someone's preferences", () => {
  test("in the list of friends to invite to a private date", async () => {
    const host = await person({ coins: 20 });
    const [open, notOpen] = [await person({ meetTypes: ["romantic"] }), await person()];
    for (const friend of [open, notOpen]) await befriend(host, friend);
    const date = await meet({ type: "romantic", private: true }, host);
    expect(await open.invitations()).toMatchObject([{ reason: "friends" }]);

    const listed = await host.items(`/meets/${date.id}/invitees`);
    expect(listed.map(({ invited }) => invited)).toEqual([false, false]);
    expect((await host.invite(open, date)).body).toEqual({ coins: 0 });
  });

  test("by being sent again", async () => {
    const invitee = await person({ meetTypes: ["romantic"] });
    const date = await meet({ type: "romantic" }, await person({ coins: 40 }));
    await date.host.invite(invitee, date);
    await invitee.ok("PATCH", "/account", { meetTypes: [] });
    expect((await date.host.invite(invitee, date)).body.code).toBe("already_invited");
  });

  test("by being tried without end", async () => {
    const date = await meet({ type: "romantic" }, await person({ coins: 220 }));
    const invitee = await person();
    const answers = await inTurn(21, () => date.host.invite(invitee, date));
    expect(codesOf(answers)).toEqual([...Array(20).fill("cannot_invite"), "too_often"]);
    await date.host.ok("POST", "/coins/spend", { kind: "premium", period: "week" });
  });
});

test("one cannot try every dating answer to see which meets show", async () => {
  const curious = await person({ meetTypes: ["romantic"] });
  const save = () => curious.put("/account/dating", { gender: "man" });
  expect(codesOf(await inTurn(7, save))).toEqual([...Array(6).fill(200), "too_often"]);
  server.advance(DAY_MS);
  expect((await save()).status).toBe(200);
});

describe("where a host eats after a change is kept from", () => {
  const move = async (table) => {
    const elsewhere = { dishId: await dishAt(), startsAt: inHours(50) };
    expect((await table.host.edit(table, elsewhere)).status).toBe(200);
  };

  test("the data export of someone who was invited, and then blocked", async () => {
    const invitee = await person();
    const table = await meet({}, await person({ coins: 20 }));
    await table.host.invite(invitee, table);
    const exported = async () => (await invitee.ok("GET", "/account/export")).invitations;
    expect(await exported()).toMatchObject([{ dish: "Test dish", startsAt: table.startsAt }]);

    await table.host.block(invitee);
    await move(table);
    expect(await exported()).toMatchObject([{ meetId: table.id, dish: null, startsAt: null }]);
  });

  test("a friend who was invited to a private meet, and then removed", async () => {
    const [host, friend, removed] = await people(3);
    for (const each of [friend, removed]) await befriend(host, each);
    const table = await meet({ private: true }, host);
    await host.ok("DELETE", `/friends/${removed.id}`);
    await move(table);
    await host.cancel(table);
    expect(await friend.news()).toEqual(["cancelled", "changed"]);
    expect(await removed.news()).toEqual(["invitation.sent"]);
  });
});

test("a host cannot ring a friend's phone all day by editing", async () => {
  const [host, friend] = await people(2);
  await befriend(host, friend);
  const table = await meet({ private: true }, host);
  const answers = await inTurn(41, (turn) => host.edit(table, { startsAt: inHours(30 + turn) }));
  expect(codesOf(answers)).toEqual([...Array(40).fill(200), "too_often"]);
});

test("a guest cannot keep the table's screens reloading", async () => {
  const [table, guest] = [await meet(), await person()];
  await guest.join(table);
  const clear = () => guest.put(`/meets/${table.id}/attendance`, { attendance: null });
  expect(codesOf(await inTurn(61, clear))).toEqual([...Array(60).fill(200), "too_often"]);
});
