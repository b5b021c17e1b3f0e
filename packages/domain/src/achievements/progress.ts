import { cuisineSchema } from "@dish/domain/dishes/cuisines";
import { daySchema, idSchema, instantSchema } from "@dish/domain/http/fields";
import { meetTypeSchema } from "@dish/domain/meets/types";
import { z } from "zod";
import { achievementCodeSchema, rewardSchema } from "./catalogue";

export const achievementSchema = z.object({
  code: achievementCodeSchema,
  /** Never above `target`. It can fall after unlocking, which stays. */
  progress: z.int(),
  /** What would count if all that is being checked, or is still to come, went through. */
  pending: z.int(),
  target: z.int(),
  unlockedAt: instantSchema.nullable(),
  reward: rewardSchema,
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
  "same_day",
  "same_type",
  "already_listed",
  "uncounted_type",
  "no_guest",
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
});

export type Evidence = z.output<typeof evidenceSchema>;

/** The locked ones, nearest first: by the share done, counting what is on its way as half. */
export function nextUp(achievements: Achievement[]): Achievement[] {
  const share = ({ progress, pending, target }: Achievement) => (progress + pending / 2) / target;
  return achievements
    .filter(({ unlockedAt }) => !unlockedAt)
    .sort((one, other) => share(other) - share(one) || one.target - other.target);
}

export function earnedNewestFirst(achievements: Achievement[]): Achievement[] {
  const earnedAt = ({ unlockedAt }: Achievement) => Date.parse(unlockedAt ?? "");
  return achievements
    .filter(({ unlockedAt }) => unlockedAt)
    .sort((one, other) => earnedAt(other) - earnedAt(one));
}
