import { datingAnswers } from "@dish/api/db/schema/meets";
import { eq } from "drizzle-orm";
import { describe, expect, test } from "vitest";
import { PARIS } from "../support/server";
import { codesOf, idsOf, NEARBY, startMeetScene } from "./scene";

const { server, person, people, meet, seatAtDate } = await startMeetScene();

const OPEN_TO_DATES = {
  meetTypes: ["romantic"],
  cuisineLikes: ["french"],
  homeLat: PARIS.lat,
  homeLng: PARIS.lng,
};
const date = (by?) => meet({ type: "romantic" }, by);

describe("a date for two", () => {
  test("is asked for, and the host chooses", async () => {
    const table = await date();
    const [noe, sam] = await people(2);
    expect((await noe.join(table)).body).toMatchObject({
      myRole: null,
      myWish: { state: "asking" },
      requests: [],
    });
    await sam.join(table);
    expect((await table.host.see(table)).requests).toMatchObject([
      { id: noe.id, decade: null, record: { newcomer: true }, taste: { basis: "none" } },
      { id: sam.id },
    ]);
    expect((await sam.answer(table, sam, "accept")).status).toBe(403);
    expect((await table.host.answer(table, await person(), "accept")).status).toBe(404);
    expect((await table.host.answer(table, noe, "accept")).body).toMatchObject({
      state: "full",
      requests: [],
    });
    expect([await noe.news(), await sam.news()]).toEqual([["accepted"], ["seat_gone"]]);
  });

  test("seats at once someone whom the host invited, as a singles' table seats anyone", async () => {
    const table = await date(await person({ coins: 20 }));
    const invited = await person({ meetTypes: ["romantic"] });
    await table.host.invite(invited, table);
    expect((await invited.join(table)).body.myRole).toBe("guest");
    const singles = await meet({ type: "romantic", seats: 4 });
    expect((await invited.join(singles)).body.myRole).toBe("guest");
  });

  test("turns its waitlist into requests when the seat comes free", async () => {
    const table = await date();
    const [guest, next] = await people(2);
    await seatAtDate(table, guest);
    await next.wait(table);
    await guest.leave(table);
    expect(idsOf((await table.host.see(table)).requests)).toEqual([next.id]);
  });

  test("seats one person however acceptances race, and nobody past the join limit", async () => {
    const table = await date();
    const askers = await people(4);
    for (const asker of askers) await asker.join(table);
    const answers = await Promise.all(
      askers.map((asker) => table.host.answer(table, asker, "accept")),
    );
    expect(codesOf(answers)).toEqual([200, "not_found", "not_found", "not_found"]);

    const sought = await person();
    const dates = await Promise.all([date(), date(), date(), date(), date()]);
    for (const each of dates) await sought.join(each);
    const accepted = await Promise.all(
      dates.map((each) => each.host.answer(each, sought, "accept")),
    );
    expect(codesOf(accepted)).toEqual([200, 200, 200, "not_found", "not_found"]);
  });

  test("never keeps someone whose block raced the acceptance", async () => {
    for (const asker of await people(5)) {
      const table = await date();
      await asker.join(table);
      await Promise.all([table.host.answer(table, asker, "accept"), asker.block(table.host)]);
      expect(await table.host.see(table)).toMatchObject({ seatsLeft: 1, requests: [] });
    }
  });
});

describe("whom one hopes to meet", () => {
  async function single(answers, birthDate = "1993-05-17") {
    const someone = await person({ ...OPEN_TO_DATES, birthDate });
    await someone.ok("PUT", "/account/dating", answers);
    return someone;
  }

  test("is respected on both sides by the list, invitations and requests, and is never shown", async () => {
    const suited = await single({ gender: "man", seeks: ["woman"], showsDecade: true });
    const unsuited = [
      await single({ gender: "woman" }),
      await single({}),
      await single({ gender: "man", seeks: ["man"] }),
      await single({ gender: "man", fromAge: 40 }),
      await single({ gender: "man" }, "1970-01-01"),
    ];
    const table = await date(await single({ gender: "woman", seeks: ["man"], underAge: 40 }));
    for (const other of unsuited) {
      expect(idsOf(await other.items(NEARBY))).not.toContain(table.id);
      expect(await other.invitations()).toEqual([]);
      expect((await other.join(table)).status).toBe(404);
    }
    expect(await suited.invitations()).toMatchObject([{ meetId: table.id }]);
    const asked = (await suited.join(table)).body;
    const hosted = await table.host.see(table);
    expect([asked.hostCard.decade, hosted.requests[0].decade]).toEqual([null, 30]);
    expect(JSON.stringify([asked, hosted])).not.toMatch(/woman|seeks|1993/);
  });

  test("shows a host's decade only to someone who has asked", async () => {
    const table = await date(await single({ showsDecade: true }));
    const other = await person();
    expect((await other.see(table)).hostCard.decade).toBeNull();
    expect((await other.join(table)).body.hostCard.decade).toBe(30);
  });

  test("is erased on closing the account", async () => {
    const someone = await single({ gender: "man" });
    await someone.ok("DELETE", "/account");
    expect(await server.db.$count(datingAnswers, eq(datingAnswers.userId, someone.id))).toBe(0);
  });

  test("is erased on opting out, and not taken without opting in", async () => {
    const someone = await single({ gender: "man", fromAge: 30 });
    expect((await someone.put("/account/dating", { fromAge: 40, underAge: 30 })).status).toBe(400);
    await someone.ok("PATCH", "/account", { meetTypes: ["friendly"] });
    expect(await someone.ok("GET", "/account/dating")).toMatchObject({
      gender: null,
      fromAge: null,
    });
    expect((await someone.put("/account/dating", { gender: "man" })).status).toBe(403);
  });
});
