import type { Payment } from "@dish/api/platform/receipts";
import { coinsInPack } from "@dish/domain/coins/products";
import { addMs, HOUR_MS } from "@dish/domain/time/durations";
import { z } from "zod";
import { type PlayClientOptions, playClient } from "./play-client";
import { productOf, type Store } from "./store";

/** It goes into a path. */
const TOKEN_FORMAT = /^\w[\w.-]*$/;
/** Play renews at the very end of a period, and must then be asked. */
const RENEWAL_LEEWAY_MS = HOUR_MS;
const UNPAID_STATES = ["PENDING", "PENDING_PURCHASE_CANCELED", "EXPIRED"].map(
  (state) => `SUBSCRIPTION_STATE_${state}`,
);

const productSchema = z.object({
  purchaseStateContext: z.object({ purchaseState: z.string() }),
  testPurchaseContext: z.object({}).optional(),
  obfuscatedExternalAccountId: z.string().optional(),
  productLineItem: z.array(
    z.object({
      productId: z.string(),
      productOfferDetails: z.object({ quantity: z.int().positive().optional() }).optional(),
    }),
  ),
});

const subscriptionSchema = z.object({
  subscriptionState: z.string(),
  testPurchase: z.object({}).optional(),
  externalAccountIdentifiers: z
    .object({ obfuscatedExternalAccountId: z.string().optional() })
    .optional(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: z.coerce.date().optional(),
      latestSuccessfulOrderId: z.string().optional(),
      autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
    }),
  ),
});

const voidedSchema = z.object({
  voidedPurchases: z
    .array(z.object({ purchaseToken: z.string(), orderId: z.string().optional() }))
    .default([]),
  tokenPagination: z.object({ nextPageToken: z.string().optional() }).optional(),
});

/** A pack is known by its token, since it may have no order. Renewals share a token, so by their order. */
const transactionIdOf = (tokenOrOrder: string) => `google ${tokenOrOrder}`;

export function googlePlay(options: PlayClientOptions & { allowSandbox: boolean }): Store {
  const read = playClient(options);

  async function packOf(token: string): Promise<Payment | null> {
    const purchase = await read(`productsv2/tokens/${token}`, productSchema);
    if (purchase?.purchaseStateContext.purchaseState !== "PURCHASED") return null;
    if (purchase.testPurchaseContext && !options.allowSandbox) return null;
    const [item] = purchase.productLineItem;
    const productId = item && productOf(item.productId);
    const buyerId = purchase.obfuscatedExternalAccountId;
    if (!productId || !buyerId) return null;
    const quantity = item.productOfferDetails?.quantity;
    return { transactionId: transactionIdOf(token), productId, buyerId, quantity };
  }

  async function renewalOf(token: string): Promise<Payment | null> {
    const purchase = await read(`subscriptionsv2/tokens/${token}`, subscriptionSchema);
    if (!purchase || UNPAID_STATES.includes(purchase.subscriptionState)) return null;
    if (purchase.testPurchase && !options.allowSandbox) return null;
    const [item] = purchase.lineItems;
    const productId = item && productOf(item.productId);
    const buyerId = purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId;
    if (!productId || !buyerId || !item.expiryTime || !item.latestSuccessfulOrderId) return null;
    const renews = item.autoRenewingPlan?.autoRenewEnabled ?? false;
    return {
      transactionId: transactionIdOf(item.latestSuccessfulOrderId),
      productId,
      buyerId,
      expiresAt: addMs(item.expiryTime, renews ? RENEWAL_LEEWAY_MS : 0),
      renews,
      renewalToken: token,
    };
  }

  async function refundsFrom(pageToken?: string): Promise<string[]> {
    const query = new URLSearchParams({ type: "1", ...(pageToken && { token: pageToken }) });
    const page = await read(`voidedpurchases?${query}`, voidedSchema);
    if (!page) throw new Error("Google Play refused to list refunds.");
    const nextPage = page.tokenPagination?.nextPageToken;
    return page.voidedPurchases
      .flatMap(({ purchaseToken, orderId }) => (orderId ? [purchaseToken, orderId] : purchaseToken))
      .map(transactionIdOf)
      .concat(nextPage ? await refundsFrom(nextPage) : []);
  }

  return {
    async paymentOf(token, claimedProduct) {
      if (!TOKEN_FORMAT.test(token)) return null;
      return claimedProduct in coinsInPack ? packOf(token) : renewalOf(token);
    },
    renewalOf,
    recentRefunds: () => refundsFrom(),
  };
}
