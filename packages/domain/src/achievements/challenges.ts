import { cuisineSchema } from "@dish/domain/dishes/cuisines";
import { idSchema, instantSchema } from "@dish/domain/http/fields";
import { z } from "zod";

export interface ChallengeRule {
  target: number;
  coins: number;
  /** It cannot be done until others have reviewed dishes nearby. */
  needsReviews?: boolean;
}

/** In the order of the rotation. */
const rules = {
  "first-at-places": { target: 3, coins: 30 },
  "new-cuisines": { target: 2, coins: 30 },
  "shared-meal": { target: 1, coins: 40 },
  "second-opinions": { target: 2, coins: 30, needsReviews: true },
  "new-places": { target: 4, coins: 30 },
  "want-to-try": { target: 2, coins: 30, needsReviews: true },
} satisfies Record<string, ChallengeRule>;

export type ChallengeCode = keyof typeof rules;

export const challengeRules: Record<ChallengeCode, ChallengeRule> = rules;
export const challengeCodes = Object.keys(rules) as ChallengeCode[];
export const challengeCodeSchema = z.enum(challengeCodes);

export const CHALLENGES_A_MONTH = 3;
const NEW_EACH_MONTH = 2;

/** Every challenge, in the order that a month (`YYYY-MM`) offers them. */
export function rotationOf(month: string): ChallengeCode[] {
  const monthsSinceZero = Number(month.slice(0, 4)) * 12 + Number(month.slice(5)) - 1;
  const start = (monthsSinceZero * NEW_EACH_MONTH) % challengeCodes.length;
  return [...challengeCodes.slice(start), ...challengeCodes.slice(0, start)];
}

const nextStepSchema = z.object({
  /** `seat` is a meet that one is in, and `table` one that has room. */
  kind: z.enum(["place", "dish", "seat", "table"]),
  id: idSchema,
  /** The place's, or else the dish's. */
  name: z.string(),
  cuisine: cuisineSchema.nullable(),
  lat: z.number(),
  lng: z.number(),
  meal: z.object({ startsAt: instantSchema, timeZone: z.string() }).optional(),
});

export type NextStep = z.output<typeof nextStepSchema>;

export const challengeSchema = z.object({
  code: challengeCodeSchema,
  progress: z.int(),
  /** What would count if all that is being checked, or is still to come, went through. */
  pending: z.int(),
  target: z.int(),
  reward: z.object({ coins: z.int() }),
  completedAt: instantSchema.nullable(),
  /** Null once it is done, or where nothing nearby would count. */
  nextStep: nextStepSchema.nullable(),
});

export type Challenge = z.output<typeof challengeSchema>;
