import { describe, expect, test } from "vitest";
import { NEARBY, startMeetScene } from "./scene";

const { person, people, meet, seatAtDate, passHours } = await startMeetScene();

/** Everything that someone with no joins left can learn of a table, with what names it taken out. */
async function probe(viewer, table) {
  const { id, dishId, place } = table;
  const listed = async (path) => (await viewer.items(path)).filter((each) => each.id === id);
  const look = async () => [
    await viewer.see(table),
    await listed(NEARBY),
    await listed(`${NEARBY}&seats=any`),
    await listed(`/dishes/${dishId}/meets`),
    await listed(`/places/${place.id}/meets`),
    await listed("/account/meets?when=waiting"),
    (await viewer.invitations()).filter(({ meetId }) => meetId === id).map(({ meet }) => meet),
    (await viewer.notifications())
      .filter(({ meetId }) => meetId === id)
      .map(({ type, change }) => [type, change]),
  ];
  const attempt = async (request) => {
    const { status, body } = await request;
    return { status, body };
  };
  const answers = [
    await look(),
    await attempt(viewer.join(table)),
    await attempt(viewer.wait(table)),
    await look(),
    await attempt(viewer.get(`/meets/${id}/invitees`)),
    await attempt(viewer.leave(table)),
  ];
  return JSON.parse(JSON.stringify(answers).replaceAll(id, "the meet"));
}

describe.each(["blocker", "blocked"])("to the %s, a table where the other sits", (side) => {
  async function setTables() {
    await passHours(30);
    const [viewer, other, host] = await people(3);
    await (side === "blocker" ? viewer.block(other) : other.block(viewer));
    for (let n = 0; n < 3; n++) await viewer.join(await meet());
    const [theirs, full] = [await meet({}, host), await meet({}, host)];
    await other.join(theirs);
    for (const guest of await people(3)) await guest.join(full);
    return { viewer, other, theirs, full };
  }

  test("answers exactly as a full one does", async () => {
    const { viewer, theirs, full } = await setTables();
    const seen = await probe(viewer, theirs);
    expect(seen[1].body.code).toBe("meet_full");
    expect(seen).toEqual(await probe(viewer, full));
  });

  test("stays quiet while others come and go, and holds a seat once the other has left", async () => {
    const { viewer, other, theirs } = await setTables();
    const before = (await viewer.wait(theirs)).body;
    const { events } = await viewer.listen();
    const visitor = await person();
    await visitor.join(theirs);
    await visitor.leave(theirs);
    expect(await viewer.see(theirs)).toEqual(before);
    expect((await theirs.host.see(theirs)).waiting).toBe(0);
    await other.leave(theirs);
    const ofTable = () => events.filter(({ meetId }) => meetId === theirs.id);
    await expect.poll(() => ofTable()[0]?.change).toBe("seat_held");
  });
});

test("a declined request answers exactly as one that another came before", async () => {
  await passHours(30);
  const [asker, chosen, host] = await people(3);
  const [declined, lost] = [
    await meet({ type: "romantic" }, host),
    await meet({ type: "romantic" }, host),
  ];
  for (const date of [declined, lost]) await asker.join(date);
  await host.answer(declined, asker, "decline");
  await seatAtDate(lost, chosen);
  expect(await asker.news()).toEqual(["seat_gone", "seat_gone"]);
  expect(await probe(asker, declined)).toEqual(await probe(asker, lost));
});
