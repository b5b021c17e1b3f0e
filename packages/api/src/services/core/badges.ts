import { earnedAchievements } from "@dish/api/db/schema/achievements";
import type { AchievementCode } from "@dish/domain/achievements/catalogue";
import { type SQL, sql } from "drizzle-orm";
import type { UserRef } from "./visibility";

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
