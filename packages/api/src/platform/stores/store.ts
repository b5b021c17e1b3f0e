import type { Payment, ReceiptVerifier } from "@dish/api/platform/receipts";
import { listedProducts, type ProductId } from "@dish/domain/coins/products";

export interface Store extends Omit<ReceiptVerifier, "kind" | "verify"> {
  /** Null if the store does not vouch for it, as a real payment in this app. */
  paymentOf(proof: string, claimedProduct: string): Promise<Payment | null>;
}

/** The stores allow no hyphen in an id, so `coins-100` is `coins_100` there. */
export function productOf(storeProductId: string): ProductId | undefined {
  return listedProducts.find(({ id }) => id.replaceAll("-", "_") === storeProductId)?.id;
}

/** A receipt is the store's name, a colon and that store's proof. */
export function storeVerifier(stores: { apple?: Store; google?: Store }): ReceiptVerifier {
  const { apple, google } = stores;
  return {
    kind: "store",
    async verify({ productId, receipt, buyerId }) {
      const [, name, proof = ""] = /^(apple|google):(.+)$/.exec(receipt) ?? [];
      const payment = await stores[name as keyof typeof stores]?.paymentOf(proof, productId);
      return payment?.productId === productId && payment.buyerId === buyerId ? payment : null;
    },
    readNotice: apple?.readNotice,
    renewalOf: google?.renewalOf,
    recentRefunds: google?.recentRefunds,
  };
}
