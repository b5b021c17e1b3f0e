import { cuisineSchema } from "@dish/domain/dishes/cuisines";
import { daySchema, idSchema, instantSchema } from "@dish/domain/http/fields";
import { meetTypeSchema } from "@dish/domain/meets/types";
import { z } from "zod";
import { achievementCodeSchema, achievementRules, type Counter, rewardSchema } from "./catalogue";

export const achievementSchema = z.object({
  code: achievementCodeSchema,
  /** Never above `target`. It can fall after unlocking, which stays. */
  progress: z.int(),
  /** What would count if all that is being checked, or is still to come, went through. */
  pending: z.int(),
  target: z.int(),
  unlockedAt: instantSchema.nullable(),
  reward: rewardSchema,
  /** Earned, but its coins wait for a month that has room for them. */
  rewardWaits: z.boolean(),
  /** Whether the app has shown the moment of unlocking. */
  celebrated: z.boolean(),
  shownInPublic: z.boolean(),
});

export type Achievement = z.output<typeof achievementSchema>;

/** How one review, photo or meet stands toward an achievement. */
export const verdicts = [
  "counted",
  "being_checked",
  "upcoming",
  "rejected",
  "same_dish",
  "same_photo",
  "same_cuisine",
  "same_neighbourhood",
  "same_day",
  "same_type",
  "already_listed",
  "no_cuisine",
  "not_followed",
  "uncounted_type",
  "no_guest",
  "missed_meal",
  "cancelled",
] as const;

export type Verdict = (typeof verdicts)[number];

export const evidenceSchema = z.object({
  source: z.enum(["review", "profile_photo", "meet"]),
  id: idSchema,
  /** Null for the profile photo. */
  dishName: z.string().nullable(),
  dishId: idSchema.nullable(),
  cuisine: cuisineSchema.nullable(),
  meetType: meetTypeSchema.nullable(),
  day: daySchema.nullable(),
  verdict: z.enum(verdicts),
  /** A meet that one can no longer open. It counts all the same. */
  hidden: z.boolean(),
});

export type Evidence = z.output<typeof evidenceSchema>;

export interface Ladder {
  rungs: Achievement[];
  /** The highest rung earned. */
  reached: Achievement | undefined;
  next: Achievement | undefined;
}

export function ladderOf(achievements: Achievement[], counter: Counter): Ladder {
  // A later server may list a rung that this app does not know.
  const rungs = achievements.filter(({ code }) => achievementRules[code]?.counter === counter);
  return {
    rungs,
    reached: rungs.filter(({ unlockedAt }) => unlockedAt).at(-1),
    next: rungs.find(({ unlockedAt }) => !unlockedAt),
  };
}
