import { endpoint } from "@dish/domain/http/endpoint";
import { idSchema, listOf, pageQuery } from "@dish/domain/http/fields";
import { z } from "zod";
import { coinTransactionSchema } from "./ledger";
import { premiumPeriods } from "./prices";
import { coinPackIds, receiptSchema } from "./products";

const balanceSchema = z.object({ coins: z.int() });

export const purchaseCoins = endpoint({
  method: "post",
  path: "/coins/purchases",
  summary: "Exchange a store's receipt for a coin pack. A receipt is good once",
  access: "member",
  changes: ["coins"],
  body: z.object({ productId: z.enum(coinPackIds), receipt: receiptSchema }),
  response: balanceSchema,
  creates: true,
  limit: { allowed: 200, per: "hour" },
});

export const postAppStoreNotice = endpoint({
  method: "post",
  path: "/coins/app-store-notices",
  summary: "For the App Store's server notifications, version 2: renewals and refunds",
  access: "public",
  changes: [],
  body: z.object({ signedPayload: z.string() }),
});

const spendSchema = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("unlock"), refId: idSchema }),
  z.object({ kind: z.literal("boost"), refId: idSchema }),
  z.object({ kind: z.literal("invite"), refId: idSchema, meetId: idSchema }),
  z.object({ kind: z.literal("premium"), period: z.enum(premiumPeriods) }),
]);

export type Spend = z.output<typeof spendSchema>;

export const spendCoins = endpoint({
  method: "post",
  path: "/coins/spend",
  summary: "Unlock a photo, boost a review, invite someone or redeem Premium",
  access: "member",
  changes: ["coins", "meets", "people", "reviews"],
  body: spendSchema,
  response: balanceSchema,
});

export const listCoinTransactions = endpoint({
  method: "get",
  path: "/account/coin-transactions",
  summary: "One's coin history, newest first",
  access: "account",
  shows: ["coins"],
  query: pageQuery,
  response: listOf(coinTransactionSchema),
});
