import { challenges } from "@dish/api/db/schema/achievements";
import type { meets } from "@dish/api/db/schema/meets";
import type { Context } from "@dish/api/services/core/context";
import { moveCoins } from "@dish/api/services/core/ledger";
import { notify } from "@dish/api/services/core/notify";
import { inTransaction } from "@dish/api/services/core/transaction";
import { lockUser, type UserRow } from "@dish/api/services/core/users";
import { challengeRules } from "@dish/domain/achievements/challenges";
import type { Position } from "@dish/domain/geo/position";
import { addMs } from "@dish/domain/time/durations";
import { and, eq, isNull, lte, type SQL } from "drizzle-orm";
import { progressOf, TIME_TO_OBJECT_MS } from "./count";
import { type ChallengeRow, deal, inHand } from "./deal";
import { ownMonthAt } from "./month";
import { challengeSources } from "./sources";
import { takeStep } from "./steps";

const RECOUNTS_PER_PASS = 20;

function rowOf(challenge: ChallengeRow): SQL | undefined {
  return and(inHand(challenge), eq(challenges.code, challenge.code));
}

/** Hold the person's lock. */
export async function payIfMet(context: Context, challenge: ChallengeRow): Promise<void> {
  const { userId, month, code } = challenge;
  const { target, coins } = challengeRules[code];
  if ((await progressOf(context, challenge)) < target) return;
  const completed = await context.db
    .update(challenges)
    .set({ completedAt: context.now })
    .where(and(rowOf(challenge), isNull(challenges.completedAt)))
    .returning({ code: challenges.code });
  if (completed.length === 0) return;
  const reference = `challenge ${userId} ${month} ${code}`;
  await moveCoins(context, { userId, delta: coins, kind: "reward", refId: code, reference });
  await notify(context, { userId, event: { type: "challenge.completed", code, coins } });
}

/** Toward the month that it was written in. Hold its author's lock. */
export async function countReview(
  context: Context,
  author: UserRow,
  review: Position & { id: string; writtenAt: Date },
): Promise<void> {
  const { month } = ownMonthAt(author, review, review.writtenAt);
  for (const challenge of await deal(context, { userId: author.id, month }, review)) {
    if (!challengeSources[challenge.code].counts || challenge.completedAt) continue;
    await takeStep(context, challenge, review.id);
    await payIfMet(context, challenge);
  }
}

/** Call it as a meet finishes, for each person at its table. */
export async function countMeal(
  context: Context,
  userId: string,
  meet: typeof meets.$inferSelect,
): Promise<void> {
  if (meet.seatsTaken < 2 || (await lockUser(context, userId)).closedAt) return;
  const dealt = await deal(context, { userId, month: meet.localDay.slice(0, 7) }, meet);
  const challenge = dealt.find(({ code }) => !challengeSources[code].counts);
  if (!challenge || challenge.completedAt) return;
  const recountAt = addMs(meet.startsAt, TIME_TO_OBJECT_MS);
  await context.db.update(challenges).set({ recountAt }).where(rowOf(challenge));
  await payIfMet(context, challenge);
}

/** A sweep step. */
export async function recountMeals(context: Context): Promise<boolean> {
  const isDue = lte(challenges.recountAt, context.now);
  const due = await context.db.select().from(challenges).where(isDue).limit(RECOUNTS_PER_PASS);
  for (const challenge of due) {
    await inTransaction(context, async (inside) => {
      await lockUser(inside, challenge.userId);
      await inside.db
        .update(challenges)
        .set({ recountAt: null })
        .where(and(rowOf(challenge), isDue));
      await payIfMet(inside, challenge);
    });
  }
  return due.length === RECOUNTS_PER_PASS;
}
