import { instant } from "@dish/api/db/columns";
import type { AchievementCode } from "@dish/domain/achievements/catalogue";
import type { ChallengeCode } from "@dish/domain/achievements/challenges";
import { sql } from "drizzle-orm";
import {
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from "drizzle-orm/pg-core";
import { users } from "./users";

const userId = () =>
  uuid()
    .notNull()
    .references(() => users.id);

/** Only what was earned is stored. Progress is counted from the records themselves. */
export const earnedAchievements = pgTable(
  "earned_achievements",
  {
    userId: userId(),
    code: text().$type<AchievementCode>().notNull(),
    unlockedAt: instant().notNull(),
    /** Null while its coins wait for a month with room. */
    paidAt: instant(),
    celebrated: boolean().notNull().default(false),
    shownInPublic: boolean().notNull().default(false),
  },
  (table) => [primaryKey({ columns: [table.userId, table.code] })],
);

const challengeColumns = () => ({
  userId: userId(),
  /** `YYYY-MM`, on the person's own calendar. */
  month: text().notNull(),
  code: text().$type<ChallengeCode>().notNull(),
});

/** The three that someone was dealt for a month. */
export const challenges = pgTable(
  "challenges",
  {
    ...challengeColumns(),
    completedAt: instant(),
    /** When a meal's table has had its time to say who came. */
    recountAt: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.month, table.code] }),
    index("challenges_to_recount").on(table.recountAt).where(sql`${table.recountAt} is not null`),
  ],
);

/** A step outlives its review, so that deleting and posting again serves no second month. */
export const challengeSteps = pgTable(
  "challenge_steps",
  {
    ...challengeColumns(),
    /** The cuisine, the place or the dish. */
    key: text().notNull(),
    dishId: uuid().notNull(),
    pictureId: uuid().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.code, table.key] }),
    unique("challenge_steps_one_a_picture").on(table.userId, table.code, table.pictureId),
    index("challenge_steps_of_month").on(table.userId, table.month),
  ],
);

/** People who have listed a dish, or chosen how they are credited. */
export const discoverers = pgTable(
  "discoverers",
  {
    userId: userId().primaryKey(),
    credited: boolean().notNull().default(false),
    noticeDueAt: instant().notNull(),
    /** The highest totals that they were told of, so that saving again is no news. */
    savesTold: integer().notNull().default(0),
    ratingsTold: integer().notNull().default(0),
  },
  (table) => [index("discoverers_due").on(table.noticeDueAt)],
);
