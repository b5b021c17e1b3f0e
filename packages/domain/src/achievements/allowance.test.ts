import { expect, test } from "vitest";
import { coinsOf, MOST_COINS_A_MONTH, MOST_FROM_CHALLENGES, payable } from "./allowance";
import { achievementCodes, achievementRules, counters, rungsOf } from "./catalogue";
import { CHALLENGES_A_MONTH, challengeCodes, rotationOf } from "./challenges";

test("someone who earns every rung at once is paid all of it, within each month's most", () => {
  let owed = achievementCodes;
  for (let month = 0; month < 12; month++) {
    const paid = payable(owed, []);
    owed = owed.filter((code) => !paid.includes(code));
    expect(coinsOf(paid) + MOST_FROM_CHALLENGES).toBeLessThanOrEqual(MOST_COINS_A_MONTH);
    expect(payable(owed, paid)).toEqual([]);
  }
  expect(owed).toEqual([]);
});

test("a ladder's rungs rise", () => {
  for (const counter of counters) {
    const targets = rungsOf(counter).map((code) => achievementRules[code].target);
    expect(targets).toEqual([...new Set(targets)].sort((one, other) => one - other));
  }
});

test("every challenge has its turn within a quarter", () => {
  const offered = ["2027-11", "2027-12", "2028-01"].flatMap((month) =>
    rotationOf(month).slice(0, CHALLENGES_A_MONTH),
  );
  expect(new Set(offered)).toEqual(new Set(challengeCodes));
});
