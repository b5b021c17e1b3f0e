import { meets, seatWishes } from "@dish/api/db/schema/meets";
import type { Context } from "@dish/api/services/core/context";
import type { MeetChange } from "@dish/domain/meets/events";
import { holdEnd } from "@dish/domain/meets/schedule";
import { takesRequests } from "@dish/domain/meets/types";
import { and, eq, lte, not, type SQL } from "drizzle-orm";
import { announceChange, announceToTable, seatKey, tell } from "./announce";
import { isClosedTo, meetVisibleTo } from "./conditions";
import type { MeetRow } from "./lock";
import { countFreeSeats, wishOf } from "./seats";

/** Ends places in line, held seats and requests, telling their owners if given a `change`. */
export async function endWishes(
  context: Context,
  meet: MeetRow,
  { where, change }: { where?: SQL; change?: MeetChange } = {},
): Promise<string[]> {
  const ended = await context.db
    .delete(seatWishes)
    .where(and(eq(seatWishes.meetId, meet.id), where))
    .returning({ userId: seatWishes.userId });
  const to = ended.map(({ userId }) => userId);
  if (change) await tell(context, meet, { change, to });
  return to;
}

/** Someone to whom the table looks full is passed over, and keeps their place. */
async function firstInLine({ db }: Context, meetId: string): Promise<string | undefined> {
  const [first] = await db
    .select({ userId: seatWishes.userId })
    .from(seatWishes)
    .innerJoin(meets, eq(meets.id, seatWishes.meetId))
    .where(
      and(
        eq(seatWishes.meetId, meetId),
        eq(seatWishes.state, "waiting"),
        not(isClosedTo(seatWishes.userId)),
        meetVisibleTo(seatWishes.userId),
      ),
    )
    .orderBy(seatWishes.seq)
    .limit(1);
  return first?.userId;
}

export async function askHost(context: Context, meet: MeetRow, userId: string): Promise<void> {
  await context.db
    .insert(seatWishes)
    .values({ meetId: meet.id, userId, state: "asking" })
    .onConflictDoUpdate({
      target: [seatWishes.meetId, seatWishes.userId],
      set: { state: "asking" },
    });
  await tell(context, meet, {
    change: "asked",
    to: [meet.hostId],
    aboutUserId: userId,
    repeatKey: seatKey(meet, userId),
  });
}

async function holdSeat(context: Context, meet: MeetRow, userId: string): Promise<void> {
  await context.db
    .update(seatWishes)
    .set({ state: "held", heldUntil: holdEnd(meet.startsAt, context.now) })
    .where(wishOf(meet.id, userId));
  await announceToTable(context, meet, { change: "seat_held", to: [userId] });
}

/**
 * Call under the meet's lock whenever a seat may have come free. Each is held for the next in line.
 * On a date for two the host chooses, so the line becomes requests.
 */
export async function passSeatsOn(context: Context, meet: MeetRow): Promise<void> {
  if (meet.state !== "open" || meet.startsAt <= context.now) return;
  const where = lte(seatWishes.heldUntil, context.now);
  const lapsed = await endWishes(context, meet, { where, change: "hold_lapsed" });
  while (true) {
    const next = await firstInLine(context, meet.id);
    if (!next || (await countFreeSeats(context, meet.id)) === 0) break;
    await (takesRequests(meet) ? askHost : holdSeat)(context, meet, next);
  }
  if (lapsed.length > 0) await announceChange(context, meet);
}
