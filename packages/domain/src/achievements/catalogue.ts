import { z } from "zod";

/** Each is one row of the screen, in this order. */
export const ladders = [
  "reviews",
  "photos",
  "discoveries",
  "cuisines",
  "neighbourhoods",
  "followed",
  "hosted",
  "guest",
] as const;

export const counters = [...ladders, "hostedTypes"] as const;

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

/** A ladder's rungs are its counter's entries, the lowest first. */
const rules = {
  "reviews-1": { counter: "reviews", target: 1, reward: { coins: 10 } },
  "reviews-10": { counter: "reviews", target: 10, reward: { coins: 50 } },
  "reviews-25": { counter: "reviews", target: 25, reward: { coins: 20 } },
  "reviews-50": { counter: "reviews", target: 50, reward: { premiumDays: 30 } },
  "reviews-100": { counter: "reviews", target: 100, reward: { coins: 40 } },
  "reviews-250": { counter: "reviews", target: 250, reward: { coins: 60 } },
  "reviews-500": { counter: "reviews", target: 500, reward: { coins: 80 } },
  "reviews-1000": { counter: "reviews", target: 1000, reward: { coins: 100 } },
  "photos-10": { counter: "photos", target: 10, reward: { coins: 30 } },
  "photos-30": { counter: "photos", target: 30, reward: { coins: 10 } },
  "photos-75": { counter: "photos", target: 75, reward: { coins: 20 } },
  "photos-150": { counter: "photos", target: 150, reward: { coins: 30 } },
  "photos-300": { counter: "photos", target: 300, reward: { coins: 50 } },
  "hosted-1": { counter: "hosted", target: 1, reward: { coins: 40 } },
  "hosted-5": { counter: "hosted", target: 5, reward: { premiumDays: 7 } },
  "hosted-10": { counter: "hosted", target: 10, reward: { coins: 30 } },
  "hosted-25": { counter: "hosted", target: 25, reward: { coins: 50 } },
  "hosted-50": { counter: "hosted", target: 50, reward: { coins: 80 } },
  "discoverer-1": { counter: "discoveries", target: 1, reward: {} },
  "discoverer-10": { counter: "discoveries", target: 10, reward: {} },
  "discoverer-25": { counter: "discoveries", target: 25, reward: { coins: 20 } },
  "discoverer-50": { counter: "discoveries", target: 50, reward: { coins: 30 } },
  "discoverer-100": { counter: "discoveries", target: 100, reward: { coins: 50 } },
  "discoverer-250": { counter: "discoveries", target: 250, reward: { coins: 80 } },
  "cuisines-5": { counter: "cuisines", target: 5, reward: {} },
  "cuisines-10": { counter: "cuisines", target: 10, reward: {} },
  "cuisines-15": { counter: "cuisines", target: 15, reward: { coins: 30 } },
  "cuisines-20": { counter: "cuisines", target: 20, reward: { coins: 40 } },
  "cuisines-24": { counter: "cuisines", target: 24, reward: { coins: 60 } },
  "guest-3": { counter: "guest", target: 3, reward: {} },
  "guest-10": { counter: "guest", target: 10, reward: { coins: 20 } },
  "guest-25": { counter: "guest", target: 25, reward: { coins: 40 } },
  "guest-50": { counter: "guest", target: 50, reward: { coins: 60 } },
  "explorer-3": { counter: "neighbourhoods", target: 3, reward: {} },
  "explorer-10": { counter: "neighbourhoods", target: 10, reward: { coins: 20 } },
  "explorer-20": { counter: "neighbourhoods", target: 20, reward: { coins: 30 } },
  "explorer-40": { counter: "neighbourhoods", target: 40, reward: { coins: 50 } },
  "tastemaker-1": { counter: "followed", target: 1, reward: {} },
  "tastemaker-3": { counter: "followed", target: 3, reward: { coins: 10 } },
  "tastemaker-10": { counter: "followed", target: 10, reward: { coins: 20 } },
  "tastemaker-30": { counter: "followed", target: 30, reward: { coins: 40 } },
  "tastemaker-100": { counter: "followed", target: 100, reward: { coins: 60 } },
  "host-of-all": { counter: "hostedTypes", target: typesOfEveryHost.length, reward: {} },
} satisfies Record<string, AchievementRule>;

export type AchievementCode = keyof typeof rules;

export const achievementRules: Record<AchievementCode, AchievementRule> = rules;
export const achievementCodes = Object.keys(rules) as AchievementCode[];
export const achievementCodeSchema = z.enum(achievementCodes);

export function rungsOf(counter: Counter): AchievementCode[] {
  return achievementCodes.filter((code) => achievementRules[code].counter === counter);
}

/** Of each ladder, the highest rung among these. */
export function highestRungs(codes: AchievementCode[]): AchievementCode[] {
  return counters.flatMap((counter) =>
    rungsOf(counter)
      .filter((code) => codes.includes(code))
      .slice(-1),
  );
}

export const MAX_PUBLIC_BADGES = 3;
