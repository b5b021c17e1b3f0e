import type { ViewerContext } from "@dish/api/services/core/context";
import { moveCoins } from "@dish/api/services/core/ledger";
import { redeemReceipt } from "@dish/api/services/core/redeem-receipt";
import { type CoinPackId, coinsInPack } from "@dish/domain/coins/products";

export async function purchaseCoins(
  context: ViewerContext,
  purchase: { productId: CoinPackId; receipt: string },
): Promise<{ coins: number }> {
  const { transactionHash } = await redeemReceipt(context, purchase);
  const { coins } = await moveCoins(context, {
    userId: context.viewer.id,
    delta: coinsInPack[purchase.productId],
    kind: "purchase",
    refId: purchase.productId,
    reference: `purchase:${transactionHash}`,
  });
  return { coins };
}
