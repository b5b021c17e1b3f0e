import { type CoinPackId, coinsInPack } from "@dish/domain/coins/products";
import type { ViewerContext } from "../context";
import { moveCoins } from "./ledger";
import { redeemReceipt } from "./redeem-receipt";

export async function buyCoinPack(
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
