import { onlyRow } from "@dish/api/db/rows";
import { meetJoins, meetMembers, meets } from "@dish/api/db/schema/meets";
import type { Context } from "@dish/api/services/core/context";
import type { MemberRole } from "@dish/domain/meets/meet";
import { and, eq } from "drizzle-orm";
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

export async function seat(
  context: Context,
  meet: MeetRow,
  userId: string,
  role: MemberRole,
): Promise<MeetRow> {
  await context.db
    .insert(meetMembers)
    .values({ meetId: meet.id, userId, role, joinedAt: context.now });
  const seatsTaken = meet.seatsTaken + 1;
  return updateMeet(context, meet, {
    seatsTaken,
    state: stateBySeats(seatsTaken, meet.seats),
    coHostId: role === "co_host" ? userId : meet.coHostId,
  });
}

/** Frees a guest's or the co-host's seat. `joinState` says what becomes of a guest's join. */
export async function unseat(
  context: Context,
  meet: MeetRow,
  userId: string,
  joinState?: "given_back" | "barred",
): Promise<MeetRow> {
  const { db } = context;
  const freed = await db
    .delete(meetMembers)
    .where(and(eq(meetMembers.meetId, meet.id), eq(meetMembers.userId, userId)))
    .returning();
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
