import { expect, test } from "vitest";
import { PARIS } from "../support/server";
import { idsOf, NEARBY, startMeetScene } from "./scene";

const { server, dishAt, inHours, person, people, meet, passHours } = await startMeetScene();

const mealsOf = async (someone) => (await (await person()).ok("GET", `/users/${someone.id}`)).meals;

async function tableOf(count, fields = {}) {
  const table = await meet(fields);
  const guests = await people(count);
  for (const guest of guests) await guest.join(table);
  return { table, host: table.host, guests, path: `/meets/${table.id}` };
}

test("the host is reminded to book, and guests to confirm, once each", async () => {
  const { table, host, guests, path } = await tableOf(2, { startsAt: inHours(100) });
  const [quiet, prompt] = guests;
  await passHours(29);
  await passHours(1);
  expect(await host.news()).toEqual(["book_table", "joined", "joined"]);
  expect((await quiet.put(`${path}/booking`, { booked: true })).status).toBe(403);
  await host.ok("PUT", `${path}/booking`, { booked: true });
  expect((await quiet.see(table)).booked).toBe(true);
  await prompt.ok("PUT", `${path}/attendance`, { attendance: "confirmed" });
  await passHours(47);
  await passHours(1);
  expect([await quiet.news(), await prompt.news()]).toEqual([
    ["confirm_seat", "booked"],
    ["booked"],
  ]);
});

test("a meet says whether its place is open then, and gives its phone", async () => {
  const dishId = await dishAt({ openingHours: "Mo-Su 12:00-14:00", phone: "+33 1 23 45 67 89" });
  const day = inHours(72).slice(0, 10);
  const lunch = await meet({ dishId, startsAt: `${day}T11:30:00Z` });
  expect(lunch).toMatchObject({ opening: { open: true }, placePhone: "+33 1 23 45 67 89" });
  const query = `type=friendly&startsAt=${day}T19:00:00Z`;
  expect(await lunch.host.ok("GET", `/dishes/${dishId}/meet-prospects?${query}`)).toMatchObject({
    reach: 0,
    opening: { open: false },
  });
  await people(12, { cuisineLikes: ["french"], homeLat: PARIS.lat, homeLng: PARIS.lng });
  expect((await lunch.host.ok("GET", `/dishes/${dishId}/meet-prospects?${query}`)).reach).toBe(10);
  expect(idsOf(await lunch.host.items(`${NEARBY}&from=${day}&to=${day}`))).toEqual([lunch.id]);
});

test("a profile counts meals that had company and that the person came to", async () => {
  const { host, guests, path } = await tableOf(2);
  const [came, stayedAway] = guests;
  await meet({}, host);
  expect((await host.put(`${path}/who-came`, { absentIds: [] })).body.code).toBe("meet_closed");
  await passHours(28);
  await host.ok("PUT", `${path}/who-came`, { absentIds: [stayedAway.id] });
  expect(await mealsOf(stayedAway)).toBe(1);
  await came.ok("PUT", `${path}/who-came`, { absentIds: [stayedAway.id] });
  expect([await mealsOf(host), await mealsOf(came), await mealsOf(stayedAway)]).toEqual([1, 1, 0]);
  expect((await stayedAway.ok("GET", path)).afterwards.absentIds).toBeNull();
  expect([
    (await host.account()).participations,
    (await stayedAway.account()).participations,
  ]).toEqual([2, 1]);
});

test("after a friendly meet, two who both want to stay in touch become friends", async () => {
  const { table, host, guests, path } = await tableOf(1);
  const [guest] = guests;
  await passHours(28);
  const say = (one, other) => one.put(`${path}/stay-in-touch/${other.id}`, { wanted: true });
  const before = await host.see(table);
  expect((await say(guest, host)).body).toEqual({ friend: false });
  expect(await host.see(table)).toEqual(before);
  expect((await say(guest, await person())).status).toBe(404);
  expect((await say(host, guest)).body).toEqual({ friend: true });
  expect(idsOf(await guest.items("/friends"))).toEqual([host.id]);
});

test("a professional table sees each field and aim, and outsiders only the mix", async () => {
  const { table, host, guests, path } = await tableOf(1, { type: "professional" });
  await guests[0].ok("PATCH", `${path}/seat`, { field: "design", aim: "hiring" });
  await host.ok("PATCH", `${path}/seat`, { field: "design" });
  expect((await guests[0].patch(`${path}/seat`, { staysOn: true })).status).toBe(400);
  expect((await host.see(table)).members[1]).toMatchObject({ field: "design", aim: "hiring" });
  expect(await (await person()).see(table)).toMatchObject({
    mix: { fields: ["design"], aims: ["hiring"] },
    members: [{ field: null }, { field: null, aim: null }],
  });
});

test("what follows a leisure meet is moderated, and reaches a calendar whose sequence rises", async () => {
  const { table, guests, path } = await tableOf(1, {
    type: "leisure",
    title: "Musée Picasso",
    outingMinutes: 120,
  });
  const file = async () => (await guests[0].ok("GET", `${path}/calendar`)).content;
  expect(await guests[0].see(table)).toMatchObject({ title: null, outingAt: inHours(26) });
  expect(await file()).toMatch(/SEQUENCE:0/);
  expect(await file()).not.toContain("Picasso");
  const moderator = await person({ moderator: true });
  expect(await moderator.items("/moderation/queue?kind=meet")).toMatchObject([
    { text: "Musée Picasso" },
  ]);
  await server.approve(table.id);
  expect(await file()).toMatch(/SEQUENCE:1[\s\S]*SUMMARY:Musée Picasso/);
});

test("rejected words that are saved unchanged stay rejected, with their reason", async () => {
  const table = await meet({ type: "other", title: "Buy my course" });
  await server.reject(table.id, "Advertising");
  expect((await table.host.edit(table, { seats: 3 })).body).toMatchObject({
    state: "draft",
    descRejectionReason: "Advertising",
  });
  await table.host.edit(table, { title: "Poems at lunch" });
  await server.approve(table.id);
  expect(await (await person()).see(table)).toMatchObject({
    state: "open",
    title: "Poems at lunch",
  });
});
