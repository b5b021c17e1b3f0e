import { idSchema, instantSchema } from "@dish/domain/http/fields";
import { z } from "zod";

/** `forfeit` zeroes the ledger of a closed account. `reversal` takes back a refunded pack. */
export const coinKinds = [
  "purchase",
  "unlock",
  "boost",
  "invite",
  "premium",
  "reward",
  "refund",
  "forfeit",
  "reversal",
] as const;

export type CoinKind = (typeof coinKinds)[number];

export const coinTransactionSchema = z.object({
  id: idSchema,
  userId: idSchema,
  delta: z.int(),
  balanceAfter: z.int(),
  kind: z.enum(coinKinds),
  /**
   * By kind. Purchase and reversal: the product. Unlock, invite and refund: the person. Boost: the review.
   * Premium: the period. Reward: the achievement's or the challenge's code.
   */
  refId: z.string().nullable(),
  /** The name of that person or of that review's dish, while the viewer may still see it. */
  subject: z.string().nullable(),
  createdAt: instantSchema,
});

export type CoinTransaction = z.output<typeof coinTransactionSchema>;
