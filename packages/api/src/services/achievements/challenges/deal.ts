import { challenges } from "@dish/api/db/schema/achievements";
import type { Context } from "@dish/api/services/core/context";
import {
  CHALLENGES_A_MONTH,
  type ChallengeCode,
  challengeRules,
  rotationOf,
} from "@dish/domain/achievements/challenges";
import type { Position } from "@dish/domain/geo/position";
import { and, eq, type SQL } from "drizzle-orm";
import { stepsToward } from "./sources";

export type ChallengeRow = typeof challenges.$inferSelect;

/** One person's month. */
export type Hand = Pick<ChallengeRow, "userId" | "month">;

export function inHand({ userId, month }: Hand): SQL | undefined {
  return and(eq(challenges.userId, userId), eq(challenges.month, month));
}

export async function dealtFor({ db }: Context, hand: Hand): Promise<ChallengeRow[]> {
  const rows = await db.select().from(challenges).where(inHand(hand));
  return rotationOf(hand.month).flatMap((code) => rows.filter((row) => row.code === code));
}

/** The rotation's first three that can be done from here. With too few, those that need nobody's reviews. */
async function choose(context: Context, hand: Hand, origin?: Position): Promise<ChallengeCode[]> {
  const rotation = rotationOf(hand.month);
  const feasible: ChallengeCode[] = [];
  for (const code of rotation) {
    if (!origin || feasible.length === CHALLENGES_A_MONTH) break;
    const limit = challengeRules[code].target;
    const steps = await stepsToward(context, code, { ...hand, origin, limit });
    if (steps.length >= limit) feasible.push(code);
  }
  const spare = rotation.filter((code) => !challengeRules[code].needsReviews);
  return [...new Set([...feasible, ...spare])].slice(0, CHALLENGES_A_MONTH);
}

/** A month is dealt when it is first needed, and never changes. Hold the person's lock. */
export async function deal(
  context: Context,
  hand: Hand,
  origin?: Position,
): Promise<ChallengeRow[]> {
  const dealt = await dealtFor(context, hand);
  if (dealt.length > 0) return dealt;
  const codes = await choose(context, hand, origin);
  await context.db.insert(challenges).values(codes.map((code) => ({ ...hand, code })));
  return dealtFor(context, hand);
}
