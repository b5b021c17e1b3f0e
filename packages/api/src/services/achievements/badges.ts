import type { AchievementCode } from "@dish/domain/achievements/catalogue";
import { and, eq, inArray, type SQL, sql } from "drizzle-orm";
import { earnedAchievements } from "../../db/schema/achievements";
import { fieldProblem, orNotFound } from "../../problem";
import { lockOwnAccount } from "../account/lock-own";
import type { ViewerContext } from "../context";
import type { UserRef } from "../visibility";

/** The badges that someone chose to show, as a column of any select. */
export function badgesOf(userId: UserRef): SQL<AchievementCode[]> {
  const shown = sql`array(
    select ${earnedAchievements.code} from ${earnedAchievements}
    where ${earnedAchievements.userId} = ${userId} and ${earnedAchievements.shownInPublic}
    order by ${earnedAchievements.unlockedAt}
  )`;
  // Nested, or Drizzle would drop the table names above in a select from one table.
  return sql`${shown}`;
}

export async function showBadges(context: ViewerContext, codes: AchievementCode[]): Promise<void> {
  await lockOwnAccount(context);
  const earned = await context.db
    .update(earnedAchievements)
    .set({ shownInPublic: inArray(earnedAchievements.code, codes) })
    .where(eq(earnedAchievements.userId, context.viewer.id))
    .returning({ code: earnedAchievements.code });
  if (!codes.every((code) => earned.some((row) => row.code === code))) {
    throw fieldProblem("codes", "Only earned badges can be shown.");
  }
}

export async function noteCelebrated(
  { db, viewer }: ViewerContext,
  code: AchievementCode,
): Promise<void> {
  const [earned] = await db
    .update(earnedAchievements)
    .set({ celebrated: true })
    .where(and(eq(earnedAchievements.userId, viewer.id), eq(earnedAchievements.code, code)))
    .returning({ code: earnedAchievements.code });
  orNotFound(earned, "earned achievement");
}
