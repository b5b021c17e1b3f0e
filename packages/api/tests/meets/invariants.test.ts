import { coinTransactions } from "@dish/api/db/schema/coins";
import { invitations, meetMembers, meets, seatWishes } from "@dish/api/db/schema/meets";
import { and, eq, inArray } from "drizzle-orm";
import fc from "fast-check";
import { expect, test } from "vitest";
import { idsOf, startMeetScene } from "./scene";

const { server, people, meet, inHours, dishId, befriend, passHours } = await startMeetScene();
const { db } = server;

const PEOPLE = 6;
const WEIGHTS = { join: 12, queue: 5, invite: 5, block: 5, leave: 3, cancel: 2, wait: 1 };
const someone = fc.nat(PEOPLE - 1);
const move = fc.record({
  verb: fc.oneof(
    ...Object.entries(WEIGHTS).map(([verb, weight]) => ({ weight, arbitrary: fc.constant(verb) })),
  ),
  who: someone,
  whom: someone,
  table: fc.constantFrom(0, 0, 1, 1, 1, 2, 3),
});

/** Two open meets, a private one for persons 0 to 2, and an unlisted one for 3 and 4. */
async function setTheTables() {
  const crowd = await people(PEOPLE, { coins: 200 });
  await befriend(crowd[0], crowd[1]);
  await befriend(crowd[0], crowd[2]);
  await crowd[3].ok("POST", "/interests", { toId: crowd[4].id });
  await crowd[4].ok("POST", "/interests", { toId: crowd[3].id });
  const tables = [
    await meet({ seats: 3, startsAt: inHours(4) }, crowd[1]),
    await meet({ seats: 4, startsAt: inHours(9) }, crowd[5]),
    await meet({ seats: 2, private: true, startsAt: inHours(9) }, crowd[0]),
    await meet({ withUserId: crowd[4].id, startsAt: inHours(9) }, crowd[3]),
  ];
  const outsiders = [[], [], crowd.slice(3), [...crowd.slice(0, 3), crowd[5]]];
  return { crowd, tables, outsiders };
}

const seatedAt = async ({ id }) =>
  (await db.select().from(meetMembers).where(eq(meetMembers.meetId, id))).map(
    (seat) => seat.userId,
  );

async function expectSeatsAddUp(table) {
  const [{ seats, seatsTaken, state }] = await db
    .select()
    .from(meets)
    .where(eq(meets.id, table.id));
  const seated = await seatedAt(table);
  expect(seated.length).toBe(seatsTaken);
  const held = and(eq(seatWishes.meetId, table.id), eq(seatWishes.state, "held"));
  expect(seated.length + (await db.$count(seatWishes, held))).toBeLessThanOrEqual(seats);
  expect(state).not.toBe(seated.length === seats ? "open" : "full");
}

/** A cancellation owes a refund, and a block may. Gives the number of refunds. */
async function expectEachRefundOnce(crowd, tables) {
  const sent = await db
    .select({ id: invitations.id, state: invitations.state, meetState: meets.state })
    .from(invitations)
    .innerJoin(meets, eq(meets.id, invitations.meetId))
    .where(and(inArray(meets.id, idsOf(tables)), eq(invitations.reason, "personal")));
  const paid = await db
    .select({ reference: coinTransactions.reference })
    .from(coinTransactions)
    .where(
      and(inArray(coinTransactions.userId, idsOf(crowd)), eq(coinTransactions.kind, "refund")),
    );
  const refunded = paid.map(({ reference }) => reference.split(":")[1]);
  const due = idsOf(sent.filter(({ meetState }) => meetState === "cancelled"));
  const allowed = [...due, ...idsOf(sent.filter(({ state }) => state === "expired"))];
  expect(refunded).toEqual(expect.arrayContaining(due));
  expect(allowed).toEqual(expect.arrayContaining(refunded));
  return paid.length;
}

test("random joins, leaves, blocks, cancellations and clock moves break no rule", async () => {
  const seen = { refunds: 0, meet_full: 0, seat_free: 0 };

  async function play(moves) {
    const { crowd, tables, outsiders } = await setTheTables();
    const blocked = new Set();
    for (const { verb, who, whom, table: number } of moves) {
      const [actor, table] = [crowd[who], tables[number]];
      const before = await seatedAt(table);
      // A block is aimed at someone seated, where it has the most to undo.
      const aims = crowd.filter(({ id }) => verb !== "block" || before.includes(id));
      const other = aims[whom % aims.length];
      const answer = await {
        join: () => actor.join(table),
        queue: () => actor.wait(table),
        leave: () => actor.leave(table),
        invite: () => (before.includes(actor.id) ? actor : table.host).invite(other, table),
        block: () => actor.post("/blocks", { blockedId: other.id }),
        cancel: () => table.host.cancel(table),
        wait: () => passHours(1 + who),
      }[verb]();
      expect(answer?.status ?? 200).toBeLessThan(500);
      if (answer?.body.code in seen) seen[answer.body.code]++;
      if (verb === "block" && answer.status < 300) {
        blocked.add(actor.id + other.id).add(other.id + actor.id);
      }
      if (verb === "join" && answer.status === 200 && !before.includes(actor.id)) {
        expect(before.filter((id) => blocked.has(id + actor.id))).toEqual([]);
      }
      if (["join", "leave"].includes(verb) && outsiders[number].includes(actor)) {
        expect(answer.status).toBe(404);
      }
      await expectSeatsAddUp(table);
    }

    for (const [number, table] of tables.entries()) {
      await expectSeatsAddUp(table);
      for (const outsider of outsiders[number]) {
        expect(await outsider.sees(table)).toBe(false);
        const lists = [
          await outsider.items(`/dishes/${dishId}/meets`),
          await outsider.invitations(),
        ];
        expect(JSON.stringify(lists)).not.toContain(table.id);
      }
    }
    seen.refunds += await expectEachRefundOnce(crowd, tables);
    await passHours(12);
  }

  // Whoever blocks then tries the same table, which chance alone would seldom do.
  const moves = fc
    .array(move, { minLength: 25, maxLength: 25 })
    .map((drawn) =>
      drawn.flatMap((each) => (each.verb === "block" ? [each, { ...each, verb: "join" }] : each)),
    );
  await fc.assert(fc.asyncProperty(moves, play), {
    seed: 5,
    numRuns: 8,
    unbiased: true,
    endOnFailure: true,
  });
  // The moves must have reached the cases that the rules are about.
  expect(Math.min(...Object.values(seen)), JSON.stringify(seen)).toBeGreaterThan(0);
}, 120_000);
