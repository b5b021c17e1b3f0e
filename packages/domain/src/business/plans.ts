import { type SubscriptionProductId, subscriptionProductIds } from "@dish/domain/coins/products";
import { instantSchema } from "@dish/domain/http/fields";
import { z } from "zod";

export const planMonths: Record<SubscriptionProductId, number> = {
  "owner-monthly": 1,
  "owner-yearly": 12,
};

const allowanceSchema = z.object({
  /** At each place. */
  highlights: z.int(),
  statisticsDays: z.int(),
});

export type Allowance = z.output<typeof allowanceSchema>;

export const allowances = {
  free: { highlights: 3, statisticsDays: 30 },
  subscribed: { highlights: 10, statisticsDays: 365 },
} satisfies Record<string, Allowance>;

export const planSchema = z.object({
  subscription: z
    .object({
      plan: z.enum(subscriptionProductIds),
      /** `past_due`: its period ended with no new payment. */
      status: z.enum(["active", "past_due", "cancelled"]),
      /** The end of the period that is paid for. */
      renewsAt: instantSchema,
      /** That period still runs, which it does after cancelling too. */
      inForce: z.boolean(),
    })
    .nullable(),
  allowance: allowanceSchema,
});

export type Plan = z.output<typeof planSchema>;
