import type { Context } from "@dish/api/services/core/context";
import { nudge } from "@dish/api/services/core/notify";
import { inTransaction } from "@dish/api/services/core/transaction";
import { achievementCodes, achievementRules, counters } from "@dish/domain/achievements/catalogue";
import type { Achievement } from "@dish/domain/achievements/progress";
import { type EarnedRow, earnedBy, settleRungs, whatIsDue } from "./grant";
import { type Tally, tally } from "./tally";

interface Standing {
  earned: EarnedRow[];
  counted: Tally;
  awaited: Tally;
}

async function standingOf(context: Context, userId: string): Promise<Standing> {
  return {
    earned: await earnedBy(context, userId),
    counted: await tally(context, userId, counters, "counted"),
    awaited: await tally(context, userId, counters, "awaited"),
  };
}

function present({ earned, counted, awaited }: Standing): Achievement[] {
  return achievementCodes.map((code) => {
    const { counter, target, reward } = achievementRules[code];
    const unlocked = earned.find((row) => row.code === code);
    const progress = Math.min(counted[counter] ?? 0, target);
    return {
      code,
      progress,
      pending: Math.min(awaited[counter] ?? 0, target - progress),
      target,
      unlockedAt: unlocked?.unlockedAt.toISOString() ?? null,
      reward,
      rewardWaits: unlocked?.paidAt === null,
      celebrated: unlocked?.celebrated ?? false,
      shownInPublic: unlocked?.shownInPublic ?? false,
    };
  });
}

export async function readAchievements(context: Context, userId: string): Promise<Achievement[]> {
  return present(await standingOf(context, userId));
}

/**
 * Looking also grants what no act of one's own brought about: a rung that came with an upgrade, one
 * that others' reviews reached, and coins that waited for a new month.
 */
export async function listAchievements(context: Context, userId: string): Promise<Achievement[]> {
  const standing = await standingOf(context, userId);
  const { reached, toPay } = whatIsDue(standing.earned, standing.counted, context.now);
  if (reached.length + toPay.length === 0) return present(standing);
  await inTransaction(context, async (inside) => {
    await settleRungs(inside, userId, counters);
    await nudge(inside, [userId]);
  });
  return present({ ...standing, earned: await earnedBy(context, userId) });
}
