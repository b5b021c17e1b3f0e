import { earnedAchievements } from "@dish/api/db/schema/achievements";
import type { Context } from "@dish/api/services/core/context";
import { eq } from "drizzle-orm";

export async function eraseAchievements({ db }: Context, id: string): Promise<void> {
  await db.delete(earnedAchievements).where(eq(earnedAchievements.userId, id));
}
