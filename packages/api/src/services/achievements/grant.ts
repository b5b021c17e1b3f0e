import { earnedAchievements } from "@dish/api/db/schema/achievements";
import type { Context } from "@dish/api/services/core/context";
import { addPremiumDays, moveCoins } from "@dish/api/services/core/ledger";
import { notify } from "@dish/api/services/core/notify";
import { lockUser } from "@dish/api/services/core/users";
import { payable } from "@dish/domain/achievements/allowance";
import {
  type AchievementCode,
  achievementCodes,
  achievementRules,
  type Counter,
  highestRungs,
} from "@dish/domain/achievements/catalogue";
import { utcDay } from "@dish/domain/time/days";
import { and, eq, inArray } from "drizzle-orm";
import { type Tally, tally } from "./tally";

export type EarnedRow = typeof earnedAchievements.$inferSelect;

export function earnedBy({ db }: Context, userId: string): Promise<EarnedRow[]> {
  return db.select().from(earnedAchievements).where(eq(earnedAchievements.userId, userId));
}

function lockedOf(earned: EarnedRow[]): AchievementCode[] {
  return achievementCodes.filter((code) => !earned.some((row) => row.code === code));
}

/** The rungs that these counts newly reach, and the rewards that can be paid now. */
export function whatIsDue(
  earned: EarnedRow[],
  counts: Tally,
  now: Date,
): { reached: AchievementCode[]; toPay: AchievementCode[] } {
  const reached = lockedOf(earned).filter((code) => {
    const { counter, target } = achievementRules[code];
    return (counts[counter] ?? 0) >= target;
  });
  const monthOf = (instant: Date) => utcDay(instant).slice(0, 7);
  const waiting = earned.filter(({ paidAt }) => !paidAt).map(({ code }) => code);
  const paidThisMonth = earned
    .filter(({ paidAt }) => paidAt && monthOf(paidAt) === monthOf(now))
    .map(({ code }) => code);
  return { reached, toPay: payable([...waiting, ...reached], paidThisMonth) };
}

async function pay(context: Context, userId: string, codes: AchievementCode[]): Promise<void> {
  for (const code of codes) {
    const { coins = 0, premiumDays } = achievementRules[code].reward;
    if (!coins && !premiumDays) continue;
    // Premium days get an entry of no coins, so that the history tells of every reward.
    const entry = { userId, delta: coins, refId: code, reference: `reward ${userId} ${code}` };
    const { moved } = await moveCoins(context, { ...entry, kind: "reward" });
    if (moved && premiumDays) await addPremiumDays(context, userId, premiumDays);
  }
  await context.db
    .update(earnedAchievements)
    .set({ paidAt: context.now })
    .where(and(eq(earnedAchievements.userId, userId), inArray(earnedAchievements.code, codes)));
}

/**
 * Unlocks and pays what these counters have reached, and answers the new rungs. The person's lock
 * makes concurrent approvals count one after another, so a reward is neither missed nor paid twice.
 */
export async function settleRungs(
  context: Context,
  userId: string,
  counters: readonly Counter[],
): Promise<AchievementCode[]> {
  const { closedAt } = await lockUser(context, userId);
  if (closedAt) return [];
  const earned = await earnedBy(context, userId);
  const unfinished = new Set(lockedOf(earned).map((code) => achievementRules[code].counter));
  const open = counters.filter((counter) => unfinished.has(counter));
  const counts = await tally(context, userId, open, "counted");
  const { reached, toPay } = whatIsDue(earned, counts, context.now);
  if (reached.length > 0) {
    await context.db
      .insert(earnedAchievements)
      .values(reached.map((code) => ({ userId, code, unlockedAt: context.now })));
  }
  if (toPay.length > 0) await pay(context, userId, toPay);
  return reached;
}

/** Call it in the transaction that may have earned something, with the counters that can have risen. */
export async function grantEarnedAchievements(
  context: Context,
  userId: string,
  moved: Counter[],
): Promise<void> {
  const news = highestRungs(await settleRungs(context, userId, moved));
  await notify(
    context,
    ...news.map((code) => ({ userId, event: { type: "achievement.unlocked", code } as const })),
  );
}
