export const plans = ["business-monthly", "business-yearly"] as const;
export type Plan = (typeof plans)[number];

export const planMonths: Record<Plan, number> = { "business-monthly": 1, "business-yearly": 12 };
