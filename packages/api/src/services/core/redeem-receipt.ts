import { redeemedReceipts } from "@dish/api/db/schema/receipts";
import type { VerifiedReceipt } from "@dish/api/platform/receipts";
import { fieldProblem, Problem } from "@dish/api/problem";
import type { ProductId } from "@dish/domain/coins/products";
import type { Context, ViewerContext } from "./context";
import { hashOf } from "./secrets";

export type PaidFor<Id extends ProductId> = VerifiedReceipt & { productId: Id };

/** Has the store vouch for the payment. Call it outside a transaction: a store can be slow. */
export async function verifyReceipt<Id extends ProductId>(
  { platform, viewer }: ViewerContext,
  { productId, receipt }: { productId: Id; receipt: string },
): Promise<PaidFor<Id>> {
  if (!platform.receiptVerifier) {
    throw new Problem("nothing_for_sale", "This server sells nothing.");
  }
  const payment = await platform.receiptVerifier.verify({ productId, receipt, buyerId: viewer.id });
  if (!payment) {
    throw fieldProblem("receipt", "The store does not know this payment.", "receipt_refused");
  }
  return { ...payment, productId };
}

/** Uses the payment up, and gives its hash. Deliver the product in the same transaction. */
export async function redeemReceipt(
  { db }: Context,
  { transactionId }: VerifiedReceipt,
): Promise<string> {
  const [redeemed] = await db
    .insert(redeemedReceipts)
    .values({ transactionHash: hashOf(transactionId) })
    .onConflictDoNothing()
    .returning();
  if (!redeemed) throw new Problem("receipt_used", "This receipt has already been used.");
  return redeemed.transactionHash;
}
