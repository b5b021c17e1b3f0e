import { onlyRow, rowsOf } from "@dish/api/db/rows";
import { earnedAchievements } from "@dish/api/db/schema/achievements";
import type { Context } from "@dish/api/services/core/context";
import { addPremiumDays, moveCoins } from "@dish/api/services/core/ledger";
import { notify } from "@dish/api/services/core/notify";
import { lockUser } from "@dish/api/services/core/users";
import {
  type AchievementCode,
  achievementCodes,
  achievementRules,
  type Counter,
} from "@dish/domain/achievements/catalogue";
import { eq, sql } from "drizzle-orm";
import { counterSources } from "./records";

/** Each count stops at the highest target that needs it. */
async function countsToward(
  context: Context,
  userId: string,
  codes: AchievementCode[],
): Promise<Partial<Record<Counter, number>>> {
  const needed = new Map<Counter, number>();
  for (const { counter, target } of codes.map((code) => achievementRules[code])) {
    needed.set(counter, Math.max(target, needed.get(counter) ?? 0));
  }
  const counts = [...needed].map(
    ([counter, target]) => sql`(
      select count(*) from (
        select distinct key from (${counterSources[counter].records(userId)}) records
        where eligibility = 'eligible' limit ${target}
      ) counted
    ) as ${sql.identifier(counter)}`,
  );
  return onlyRow(await rowsOf(context.db, sql`select ${sql.join(counts, sql`, `)}`));
}

async function unlock(context: Context, userId: string, code: AchievementCode): Promise<void> {
  const { coins = 0, premiumDays } = achievementRules[code].reward;
  await context.db.insert(earnedAchievements).values({ userId, code, unlockedAt: context.now });
  // Premium days get an entry of no coins, so that the history tells of every reward.
  if (coins || premiumDays) {
    const reference = `reward ${userId} ${code}`;
    await moveCoins(context, { userId, delta: coins, kind: "reward", refId: code, reference });
  }
  if (premiumDays) await addPremiumDays(context, userId, premiumDays);
  await notify(context, { userId, event: { type: "achievement.unlocked", code } });
}

/**
 * Call it in the transaction that may have earned something. The person's lock makes concurrent
 * approvals count one after another, so a reward is neither missed nor paid twice. `moved` names the
 * counters that can have risen; left out, all are checked.
 */
export async function grantEarnedAchievements(
  context: Context,
  userId: string,
  moved?: Counter[],
): Promise<void> {
  const { closedAt } = await lockUser(context, userId);
  if (closedAt) return;
  const earned = await context.db
    .select({ code: earnedAchievements.code })
    .from(earnedAchievements)
    .where(eq(earnedAchievements.userId, userId));
  const locked = achievementCodes.filter(
    (code) =>
      !earned.some((row) => row.code === code) &&
      (moved?.includes(achievementRules[code].counter) ?? true),
  );
  if (locked.length === 0) return;
  const counts = await countsToward(context, userId, locked);
  for (const code of locked) {
    const { counter, target } = achievementRules[code];
    if ((counts[counter] ?? 0) >= target) await unlock(context, userId, code);
  }
}
