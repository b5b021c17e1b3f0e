import { meets } from "@dish/api/db/schema/meets";
import { rateWindows } from "@dish/api/db/schema/requests";
import { Problem } from "@dish/api/problem";
import type { Context } from "@dish/api/services/core/context";
import { keyedHashOf } from "@dish/api/services/core/secrets";
import type { UserRow } from "@dish/api/services/core/users";
import { addMs, DAY_MS, SECOND_MS } from "@dish/domain/time/durations";
import { and, eq, gt, max } from "drizzle-orm";

function pauseKeyOf({ platform }: Context, { authSubject }: UserRow): string {
  return `hosting ${keyedHashOf(platform.secret, "hosting-pause", authSubject ?? "")}`;
}

/** A host's limits are daily, so the next account waits out the day that this one has drawn on. */
export async function pauseHosting(context: Context, closing: UserRow): Promise<void> {
  const { db, now } = context;
  const [latest] = await db
    .select({ at: max(meets.createdAt) })
    .from(meets)
    .where(and(eq(meets.hostId, closing.id), gt(meets.createdAt, addMs(now, -DAY_MS))));
  if (!latest?.at) return;
  const endsAt = addMs(latest.at, DAY_MS);
  await db
    .insert(rateWindows)
    .values({ key: pauseKeyOf(context, closing), used: 1, endsAt })
    .onConflictDoUpdate({ target: rateWindows.key, set: { endsAt } });
}

export async function refuseWhilePaused(context: Context, host: UserRow): Promise<void> {
  const { db, now } = context;
  const [pause] = await db
    .select()
    .from(rateWindows)
    .where(and(eq(rateWindows.key, pauseKeyOf(context, host)), gt(rateWindows.endsAt, now)));
  if (!pause) return;
  throw new Problem("too_often", "You can host again a day after your closed account last did.", {
    retryAfterSeconds: Math.ceil((pause.endsAt.getTime() - now.getTime()) / SECOND_MS),
  });
}
