export const coinPrices = { unlock: 30, boost: 50, invite: 20 } as const;

export const BOOST_DAYS = 7;

export const premiumPeriods = ["week", "month", "year"] as const;
export type PremiumPeriod = (typeof premiumPeriods)[number];

export const premiumOffers: Record<PremiumPeriod, { coins: number; days: number }> = {
  week: { coins: 200, days: 7 },
  month: { coins: 600, days: 30 },
  year: { coins: 5000, days: 365 },
};
