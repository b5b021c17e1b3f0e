import { instant } from "@dish/api/db/columns";
import type { AchievementCode } from "@dish/domain/achievements/catalogue";
import { boolean, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { users } from "./users";

/** Only what was earned is stored. Progress is counted from the records themselves. */
export const earnedAchievements = pgTable(
  "earned_achievements",
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    code: text().$type<AchievementCode>().notNull(),
    unlockedAt: instant().notNull(),
    celebrated: boolean().notNull().default(false),
    shownInPublic: boolean().notNull().default(false),
  },
  (table) => [primaryKey({ columns: [table.userId, table.code] })],
);
