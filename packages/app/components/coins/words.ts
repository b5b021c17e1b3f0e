import type { PremiumPeriod } from "@dish/domain/coins/prices";
import { plural, t } from "@lingui/core/macro";

export function coinsInWords(coins: number): string {
  return plural(coins, { one: "# coin", other: "# coins" });
}

export function premiumInWords(period: PremiumPeriod): string {
  return {
    week: t`A week of Premium`,
    month: t`A month of Premium`,
    year: t`A year of Premium`,
  }[period];
}
