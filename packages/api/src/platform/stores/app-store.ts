import type { X509Certificate } from "node:crypto";
import type { StoreNews } from "@dish/api/platform/receipts";
import { z } from "zod";
import { signedByApple } from "./apple-signature";
import { productOf, type Store } from "./store";

export interface AppStoreOptions {
  bundleId: string;
  roots: X509Certificate[];
  allowSandbox: boolean;
}

const transactionSchema = z.object({
  bundleId: z.string(),
  environment: z.string(),
  transactionId: z.string(),
  productId: z.string(),
  appAccountToken: z.guid().optional(),
  quantity: z.int().positive().optional(),
  expiresDate: z.number().optional(),
  revocationDate: z.number().optional(),
});

const renewalSchema = z.object({ autoRenewStatus: z.number() });

/** A test or a summary comes with no transaction. */
const noticeSchema = z.object({
  notificationType: z.string(),
  data: z
    .object({
      bundleId: z.string(),
      signedTransactionInfo: z.string().optional(),
      signedRenewalInfo: z.string().optional(),
    })
    .optional(),
});

/** Checks StoreKit 2's signed transactions and version 2 notifications. It calls nobody. */
export function appStore({ bundleId, roots, allowSandbox }: AppStoreOptions): Store {
  const environments = allowSandbox ? ["Production", "Sandbox"] : ["Production"];

  async function read<Shape>(schema: z.ZodType<Shape>, jws = ""): Promise<Shape | undefined> {
    return schema.safeParse(await signedByApple(jws, roots)).data;
  }

  async function newsIn(jws: string | undefined, renews?: boolean): Promise<StoreNews | undefined> {
    const transaction = await read(transactionSchema, jws);
    if (transaction?.bundleId !== bundleId) return undefined;
    const { environment, appAccountToken, quantity, expiresDate, revocationDate } = transaction;
    if (!environments.includes(environment)) return undefined;
    const transactionId = `apple ${environment} ${transaction.transactionId}`;
    if (revocationDate !== undefined) return { refundedId: transactionId };
    const productId = productOf(transaction.productId);
    if (!productId || !appAccountToken) return undefined;
    const expiresAt = expiresDate === undefined ? undefined : new Date(expiresDate);
    const buyerId = appAccountToken.toLowerCase();
    return { paid: { transactionId, productId, buyerId, quantity, expiresAt, renews } };
  }

  return {
    async paymentOf(jws) {
      const news = await newsIn(jws);
      return news && "paid" in news ? news.paid : null;
    },
    async readNotice(signedPayload) {
      const notice = await read(noticeSchema, signedPayload);
      if (!notice || (notice.data && notice.data.bundleId !== bundleId)) return null;
      const renewal = await read(renewalSchema, notice.data?.signedRenewalInfo);
      const renews = renewal && renewal.autoRenewStatus === 1;
      const news = await newsIn(notice.data?.signedTransactionInfo, renews);
      return news ? [news] : [];
    },
  };
}
