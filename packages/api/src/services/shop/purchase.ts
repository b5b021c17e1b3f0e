import { coinTransactions } from "@dish/api/db/schema/coins";
import type { Context, ViewerContext } from "@dish/api/services/core/context";
import { moveCoins } from "@dish/api/services/core/ledger";
import { nudge } from "@dish/api/services/core/notify";
import { type PaidFor, redeemReceipt } from "@dish/api/services/core/redeem-receipt";
import { lockUser } from "@dish/api/services/core/users";
import { type CoinPackId, coinsInPack } from "@dish/domain/coins/products";
import { eq } from "drizzle-orm";

export async function purchaseCoins(
  context: ViewerContext,
  payment: PaidFor<CoinPackId>,
): Promise<{ coins: number }> {
  const transactionHash = await redeemReceipt(context, payment);
  const { coins } = await moveCoins(context, {
    userId: context.viewer.id,
    delta: coinsInPack[payment.productId] * (payment.quantity ?? 1),
    kind: "purchase",
    refId: payment.productId,
    reference: `purchase:${transactionHash}`,
  });
  return { coins };
}

/** Takes what is left of a refunded pack. Coins already spent are not owed. */
export async function takeBackCoins(context: Context, transactionHash: string): Promise<void> {
  const [purchase] = await context.db
    .select()
    .from(coinTransactions)
    .where(eq(coinTransactions.reference, `purchase:${transactionHash}`));
  if (!purchase) return;
  const { coins } = await lockUser(context, purchase.userId);
  await moveCoins(context, {
    userId: purchase.userId,
    delta: 0 - Math.min(coins, purchase.delta),
    kind: "reversal",
    refId: purchase.refId ?? undefined,
    reference: `reversal:${transactionHash}`,
  });
  await nudge(context, [purchase.userId]);
}
