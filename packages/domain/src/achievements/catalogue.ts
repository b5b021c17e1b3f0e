import { z } from "zod";

export const counters = [
  "reviews",
  "photos",
  "hosted",
  "discoveries",
  "cuisines",
  "guest",
  "hostedTypes",
] as const;

export type Counter = (typeof counters)[number];

/** The types that `hostedTypes` counts. */
export const typesOfEveryHost = ["friendly", "professional", "leisure"] as const;

/** With neither field, the badge is the reward. */
export const rewardSchema = z.object({
  coins: z.int().optional(),
  premiumDays: z.int().optional(),
});
export type Reward = z.output<typeof rewardSchema>;

export interface AchievementRule {
  counter: Counter;
  target: number;
  reward: Reward;
}

const rules = {
  "reviews-1": { counter: "reviews", target: 1, reward: { coins: 10 } },
  "reviews-10": { counter: "reviews", target: 10, reward: { coins: 50 } },
  "reviews-50": { counter: "reviews", target: 50, reward: { premiumDays: 30 } },
  "photos-10": { counter: "photos", target: 10, reward: { coins: 30 } },
  "hosted-1": { counter: "hosted", target: 1, reward: { coins: 40 } },
  "hosted-5": { counter: "hosted", target: 5, reward: { premiumDays: 7 } },
  "discoverer-1": { counter: "discoveries", target: 1, reward: {} },
  "discoverer-10": { counter: "discoveries", target: 10, reward: {} },
  "cuisines-5": { counter: "cuisines", target: 5, reward: {} },
  "cuisines-10": { counter: "cuisines", target: 10, reward: {} },
  "guest-3": { counter: "guest", target: 3, reward: {} },
  "host-of-all": { counter: "hostedTypes", target: typesOfEveryHost.length, reward: {} },
} satisfies Record<string, AchievementRule>;

export type AchievementCode = keyof typeof rules;

export const achievementRules: Record<AchievementCode, AchievementRule> = rules;
export const achievementCodes = Object.keys(rules) as AchievementCode[];
export const achievementCodeSchema = z.enum(achievementCodes);

export const MAX_PUBLIC_BADGES = 3;
