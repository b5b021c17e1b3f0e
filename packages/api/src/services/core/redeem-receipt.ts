import { redeemedReceipts } from "@dish/api/db/schema/receipts";
import type { VerifiedReceipt } from "@dish/api/platform/receipts";
import { fieldProblem, Problem } from "@dish/api/problem";
import type { ProductId } from "@dish/domain/coins/products";
import type { ViewerContext } from "./context";
import { hashOf } from "./secrets";

/** Has the store vouch for the payment and uses it up. Deliver the product in the same transaction. */
export async function redeemReceipt(
  { db, platform, viewer }: ViewerContext,
  { productId, receipt }: { productId: ProductId; receipt: string },
): Promise<Pick<VerifiedReceipt, "expiresAt"> & { transactionHash: string }> {
  if (!platform.receiptVerifier) {
    throw new Problem("nothing_for_sale", "This server sells nothing.");
  }
  const payment = await platform.receiptVerifier.verify({ productId, receipt, buyerId: viewer.id });
  if (!payment) {
    throw fieldProblem("receipt", "The store does not know this payment.", "receipt_refused");
  }
  const [redeemed] = await db
    .insert(redeemedReceipts)
    .values({ transactionHash: hashOf(payment.transactionId) })
    .onConflictDoNothing()
    .returning();
  if (!redeemed) throw new Problem("receipt_used", "This receipt has already been used.");
  return { ...redeemed, expiresAt: payment.expiresAt };
}
