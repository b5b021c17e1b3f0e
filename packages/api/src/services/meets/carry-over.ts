import { carriedJoins, meetJoins, meets } from "@dish/api/db/schema/meets";
import type { Context } from "@dish/api/services/core/context";
import { JOIN_WINDOW_MS } from "@dish/domain/meets/join-limit";
import { addMs } from "@dish/domain/time/durations";
import { eq } from "drizzle-orm";

/** Call before the account's joins are erased. Only what would still bind the person is kept. */
export async function keepJoins(
  { db, now }: Context,
  userId: string,
  subjectHash: string,
): Promise<void> {
  const rows = await db
    .select({ join: meetJoins, startsAt: meets.startsAt })
    .from(meetJoins)
    .innerJoin(meets, eq(meets.id, meetJoins.meetId))
    .where(eq(meetJoins.userId, userId));
  const binding = rows.flatMap(({ join: { meetId, state, declined, joinedAt }, startsAt }) => {
    const countsUntil = state === "counted" ? addMs(joinedAt, JOIN_WINDOW_MS) : now;
    const barredUntil = state === "barred" || declined ? startsAt : now;
    const lapsesAt = new Date(Math.max(countsUntil.getTime(), barredUntil.getTime()));
    return lapsesAt > now ? { subjectHash, meetId, state, declined, joinedAt, lapsesAt } : [];
  });
  if (binding.length > 0) await db.insert(carriedJoins).values(binding);
}

/** Call in the transaction that makes the same person's next account. */
export async function restoreJoins(
  { db }: Context,
  userId: string,
  subjectHash: string,
): Promise<void> {
  const carried = await db
    .delete(carriedJoins)
    .where(eq(carriedJoins.subjectHash, subjectHash))
    .returning();
  if (carried.length === 0) return;
  await db.insert(meetJoins).values(carried.map((join) => ({ ...join, userId })));
}
