import {
  challengeSteps,
  challenges,
  discoverers,
  earnedAchievements,
} from "@dish/api/db/schema/achievements";
import type { Context } from "@dish/api/services/core/context";
import { eq } from "drizzle-orm";
import { isCredited } from "./discoverers";
import { readAchievements } from "./progress";

export async function exportAchievements(context: Context, id: string): Promise<object> {
  const { db } = context;
  const steps = await db
    .select()
    .from(challengeSteps)
    .where(eq(challengeSteps.userId, id))
    .orderBy(challengeSteps.dishId);
  const dealt = await db
    .select()
    .from(challenges)
    .where(eq(challenges.userId, id))
    .orderBy(challenges.month, challenges.code);
  return {
    achievements: await readAchievements(context, id),
    challenges: dealt.map(({ month, code, completedAt }) => ({
      month,
      code,
      completedAt,
      dishIds: steps
        .filter((step) => step.month === month && step.code === code)
        .map(({ dishId }) => dishId),
    })),
    creditedAsFirst: await isCredited(context, id),
  };
}

export async function eraseAchievements({ db }: Context, id: string): Promise<void> {
  for (const table of [earnedAchievements, challenges, challengeSteps, discoverers]) {
    await db.delete(table).where(eq(table.userId, id));
  }
}
