import { expect, test } from "vitest";
import { codesOf, idsOf, NEARBY, startMeetScene } from "./scene";

const { inHours, person, people, meet, passHours } = await startMeetScene();

async function fullTable(fields = {}) {
  const table = await meet({ seats: 2, ...fields });
  const guest = await person();
  await guest.join(table);
  return { table, guest };
}

test("a freed seat is held for the first in line for a quarter of the time left, then passes on", async () => {
  const { table, guest } = await fullTable({ startsAt: inHours(8) });
  const [first, second, passerBy] = await people(3);
  await first.wait(table);
  expect((await second.wait(table)).body).toMatchObject({
    myWish: { state: "waiting" },
    waiting: 1,
  });
  await guest.leave(table);

  expect(await first.news()).toEqual(["seat_held"]);
  expect(await first.see(table)).toMatchObject({ seatsLeft: 1, myWish: { heldUntil: inHours(2) } });
  for (const other of [second, passerBy])
    expect((await other.join(table)).body.code).toBe("meet_full");
  expect(idsOf(await passerBy.items(NEARBY))).not.toContain(table.id);
  expect(idsOf(await passerBy.items(`${NEARBY}&seats=any`))).toContain(table.id);

  await passHours(2);
  expect((await first.news())[0]).toBe("hold_lapsed");
  expect(idsOf(await second.items("/account/meets?when=waiting"))).toEqual([table.id]);
  expect((await second.join(table)).body).toMatchObject({ myRole: "guest", myWish: null });
});

test("a held seat passes on at once when it is given up, and opens once nobody waits", async () => {
  const { table, guest } = await fullTable();
  const [first, second] = await people(2);
  await first.wait(table);
  await second.wait(table);
  await guest.leave(table);
  await first.leave(table);
  expect((await second.see(table)).myWish.state).toBe("held");
  await second.ok("DELETE", "/account", { confirmation: "DELETE" });
  expect((await first.wait(table)).body.code).toBe("seat_free");
});

test("the host cannot take away a seat that is being held", async () => {
  const table = await meet({ seats: 3 });
  const [stays, leaves, next] = await people(3);
  for (const guest of [stays, leaves]) await guest.join(table);
  await next.wait(table);
  await leaves.leave(table);
  expect((await table.host.edit(table, { seats: 2 })).body.fields).toHaveProperty("seats");
  expect((await next.join(table)).body.myRole).toBe("guest");
});

test("waiting uses no join, and taking the seat does", async () => {
  const guest = await person();
  const { table, guest: leaver } = await fullTable();
  await guest.wait(table);
  for (let n = 0; n < 3; n++) expect((await guest.join(await meet())).status).toBe(200);
  await leaver.leave(table);
  expect((await guest.join(table)).body.code).toBe("join_limit");
});

test("one person waits for ten seats at most", async () => {
  const eager = await person();
  const tables = await Promise.all(Array.from({ length: 11 }, () => fullTable()));
  const answers = await Promise.all(tables.map(({ table }) => eager.wait(table)));
  expect(codesOf(answers)).toEqual([...Array(10).fill(200), "wish_limit"]);
});

test("those in line hear of a cancellation", async () => {
  const { table } = await fullTable();
  const next = await person();
  await next.wait(table);
  await table.host.cancel(table);
  expect(await next.news()).toEqual(["cancelled"]);
});

test("in a race for a freed seat, only the first in line gets it", async () => {
  for (let round = 0; round < 4; round++) {
    const { table, guest } = await fullTable();
    const [first, ...rest] = await people(5);
    await first.wait(table);
    await Promise.all([
      guest.leave(table),
      ...rest.flatMap((each) => [each.join(table), each.wait(table)]),
    ]);
    expect(idsOf((await first.join(table)).body.members)).toEqual([table.hostId, first.id]);
  }
});

test("two people with a block never get seats at one table, however their turns race", async () => {
  for (let round = 0; round < 4; round++) {
    const table = await meet({ seats: 3 });
    const [one, other, ...guests] = await people(4);
    for (const guest of guests) await guest.join(table);
    for (const next of [one, other]) await next.wait(table);
    await Promise.all([one.block(other), ...guests.map((guest) => guest.leave(table))]);
    const answers = await Promise.all([one.join(table), other.join(table)]);
    expect(codesOf(answers)).toEqual([200, "meet_full"]);
  }
});
