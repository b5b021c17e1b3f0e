import type { Product, ProductId } from "@dish/domain/coins/products";

export interface Purchase {
  productId: ProductId;
  /** The store's proof of payment, for the server to verify. */
  receipt: string;
}

/** An app store's billing. */
export interface Billing {
  listProducts(): Promise<Product[]>;
  /** Null if the buyer backs out. The store must tie the receipt to `buyerId`, the account's id. */
  purchase(productId: ProductId, buyerId: string): Promise<Purchase | null>;
  /** What was paid for and not yet finished, as when the connection dropped after paying. */
  restore(): Promise<Purchase[]>;
  /** Tells the store that the server has delivered the product. */
  finish(purchase: Purchase): Promise<void>;
}
