import { type AchievementCode, achievementRules } from "./catalogue";
import { CHALLENGES_A_MONTH, challengeRules } from "./challenges";

export const MOST_COINS_A_MONTH = 400;

/** The specification's six, which never wait. */
const paidAtOnce: AchievementCode[] = [
  "reviews-1",
  "reviews-10",
  "reviews-50",
  "photos-10",
  "hosted-1",
  "hosted-5",
];

const total = (amounts: number[]): number => amounts.reduce((sum, amount) => sum + amount, 0);

export function coinsOf(codes: AchievementCode[]): number {
  return total(codes.map((code) => achievementRules[code].reward.coins ?? 0));
}

export const MOST_FROM_CHALLENGES = total(
  Object.values(challengeRules)
    .map(({ coins }) => coins)
    .sort((one, other) => other - one)
    .slice(0, CHALLENGES_A_MONTH),
);

/** What a month has left for the other rungs, whatever the challenges and the six pay. */
export const RUNG_ALLOWANCE = MOST_COINS_A_MONTH - MOST_FROM_CHALLENGES - coinsOf(paidAtOnce);

/** Those of the owed rungs that the month still has room for. The others wait for the next. */
export function payable(
  owed: AchievementCode[],
  paidThisMonth: AchievementCode[],
): AchievementCode[] {
  const drawOf = (code: AchievementCode) => (paidAtOnce.includes(code) ? 0 : coinsOf([code]));
  let room = Math.max(0, RUNG_ALLOWANCE - total(paidThisMonth.map(drawOf)));
  return owed.filter((code) => {
    if (drawOf(code) > room) return false;
    room -= drawOf(code);
    return true;
  });
}
