import { earnedAchievements } from "@dish/api/db/schema/achievements";
import { fieldProblem, orNotFound } from "@dish/api/problem";
import type { ViewerContext } from "@dish/api/services/core/context";
import { lockOwnAccount } from "@dish/api/services/core/users";
import type { AchievementCode } from "@dish/domain/achievements/catalogue";
import { and, eq, inArray, sql } from "drizzle-orm";

export async function choosePublicBadges(
  context: ViewerContext,
  codes: AchievementCode[],
): Promise<void> {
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

/** One statement, so that of two open devices only one is given anything to celebrate. */
export function claimCelebration({
  db,
  viewer,
}: ViewerContext): Promise<{ code: AchievementCode; rewardWaits: boolean }[]> {
  const { userId, code, celebrated, paidAt } = earnedAchievements;
  return db
    .update(earnedAchievements)
    .set({ celebrated: true })
    .where(and(eq(userId, viewer.id), eq(celebrated, false)))
    .returning({ code, rewardWaits: sql<boolean>`${paidAt} is null` });
}

export async function markCelebrated(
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
