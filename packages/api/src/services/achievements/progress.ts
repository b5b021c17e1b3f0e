import { rowsOf } from "@dish/api/db/rows";
import { earnedAchievements } from "@dish/api/db/schema/achievements";
import type { Context } from "@dish/api/services/core/context";
import { inTransaction } from "@dish/api/services/core/transaction";
import {
  achievementCodes,
  achievementRules,
  type Counter,
  counters,
} from "@dish/domain/achievements/catalogue";
import type { Achievement } from "@dish/domain/achievements/progress";
import { eq, sql } from "drizzle-orm";
import { grantEarnedAchievements } from "./grant";
import { counterSources } from "./records";

interface Tally {
  counter: Counter;
  counted: number;
  /** With the records that are being checked or still to come. */
  hopedFor: number;
}

function talliesOf({ db }: Context, userId: string): Promise<Tally[]> {
  const tallies = counters.map(
    (counter) => sql`
      select ${counter}::text as counter,
        count(distinct key) filter (where eligibility = 'eligible') as counted,
        count(distinct key) as "hopedFor"
      from (${counterSources[counter].records(userId)}) records
      where eligibility in ('eligible', 'being_checked', 'upcoming')`,
  );
  return rowsOf(db, sql.join(tallies, sql` union all `));
}

export async function readAchievements(context: Context, userId: string): Promise<Achievement[]> {
  const [tallies, earned] = await Promise.all([
    talliesOf(context, userId),
    context.db.select().from(earnedAchievements).where(eq(earnedAchievements.userId, userId)),
  ]);
  return achievementCodes.map((code) => {
    const { counter, target, reward } = achievementRules[code];
    const tally = tallies.find((candidate) => candidate.counter === counter);
    const unlocked = earned.find((row) => row.code === code);
    const progress = Math.min(tally?.counted ?? 0, target);
    return {
      code,
      progress,
      pending: Math.min(tally?.hopedFor ?? 0, target) - progress,
      target,
      unlockedAt: unlocked?.unlockedAt.toISOString() ?? null,
      reward,
      celebrated: unlocked?.celebrated ?? false,
      shownInPublic: unlocked?.shownInPublic ?? false,
    };
  });
}

/** An achievement that was added after someone had done its work is granted when they next look. */
export async function listAchievements(context: Context, userId: string): Promise<Achievement[]> {
  const achievements = await readAchievements(context, userId);
  const owed = achievements.some(
    ({ progress, target, unlockedAt }) => progress >= target && !unlockedAt,
  );
  if (!owed) return achievements;
  await inTransaction(context, (transaction) => grantEarnedAchievements(transaction, userId));
  return readAchievements(context, userId);
}
