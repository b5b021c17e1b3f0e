import { onlyRow } from "@dish/api/db/rows";
import { meetJoins, meetMembers, meets, seatWishes } from "@dish/api/db/schema/meets";
import type { Context } from "@dish/api/services/core/context";
import type { MemberRole } from "@dish/domain/meets/meet";
import { and, eq, type SQL, sql } from "drizzle-orm";
import { seatsFree } from "./conditions";
import type { MeetRow } from "./lock";

export async function updateMeet(
  { db }: Context,
  meet: MeetRow,
  changes: Partial<MeetRow>,
): Promise<MeetRow> {
  return onlyRow(await db.update(meets).set(changes).where(eq(meets.id, meet.id)).returning());
}

export function stateBySeats(seatsTaken: number, seats: number): "open" | "full" {
  return seatsTaken < seats ? "open" : "full";
}

/** Seats that nobody has or is being kept. */
export async function countFreeSeats({ db }: Context, meetId: string): Promise<number> {
  const free = sql<number>`${seatsFree()}`;
  return onlyRow(await db.select({ free }).from(meets).where(eq(meets.id, meetId))).free;
}

export function seatOf(meetId: string, userId: string): SQL | undefined {
  return and(eq(meetMembers.meetId, meetId), eq(meetMembers.userId, userId));
}

export function wishOf(meetId: string, userId: string): SQL | undefined {
  return and(eq(seatWishes.meetId, meetId), eq(seatWishes.userId, userId));
}

export async function seat(
  context: Context,
  meet: MeetRow,
  userId: string,
  role: MemberRole,
): Promise<MeetRow> {
  await context.db
    .insert(meetMembers)
    .values({ meetId: meet.id, userId, role, joinedAt: context.now });
  await context.db.delete(seatWishes).where(wishOf(meet.id, userId));
  const seatsTaken = meet.seatsTaken + 1;
  return updateMeet(context, meet, {
    seatsTaken,
    state: stateBySeats(seatsTaken, meet.seats),
    coHostId: role === "co_host" ? userId : meet.coHostId,
  });
}

/** What becomes of a guest's join, if it is not to go on counting. */
export type JoinFate = "given_back" | "barred";

/** Frees a guest's or the co-host's seat. */
export async function unseat(
  context: Context,
  meet: MeetRow,
  userId: string,
  joinState?: JoinFate,
): Promise<MeetRow> {
  const { db } = context;
  const freed = await db.delete(meetMembers).where(seatOf(meet.id, userId)).returning();
  if (freed.length === 0) return meet;
  if (joinState) {
    await db
      .update(meetJoins)
      .set({ state: joinState })
      .where(and(eq(meetJoins.meetId, meet.id), eq(meetJoins.userId, userId)));
  }
  return updateMeet(context, meet, {
    seatsTaken: meet.seatsTaken - 1,
    state: meet.state === "full" ? "open" : meet.state,
    coHostId: meet.coHostId === userId ? null : meet.coHostId,
  });
}
