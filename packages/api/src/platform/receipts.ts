export interface VerifiedReceipt {
  /** The store's own id for the payment, which is credited once. */
  transactionId: string;
  quantity?: number;
  /** For a subscription, as are the next two. */
  expiresAt?: Date;
  /** Whether the store means to charge again, where it says. */
  renews?: boolean;
  /** What to give `renewalOf`, for a store that must be asked. */
  renewalToken?: string;
}

/** A payment as its store knows it. */
export interface Payment extends VerifiedReceipt {
  productId: string;
  buyerId: string;
}

export type StoreNews = { paid: Payment } | { refundedId: string };

/** Any method may call the network, so none belongs in a transaction. */
export interface ReceiptVerifier {
  kind: "local" | "store";
  /** Null if the store does not vouch that this buyer paid for this product. */
  verify(claim: {
    productId: string;
    receipt: string;
    buyerId: string;
  }): Promise<VerifiedReceipt | null>;
  /** Null if the App Store did not sign it for this app. */
  readNotice?(signedPayload: string): Promise<StoreNews[] | null>;
  /** The latest payment of a subscription, or null once it has ended for good. */
  renewalOf?(renewalToken: string): Promise<Payment | null>;
  /** The transaction ids of the last 30 days' refunds. */
  recentRefunds?(): Promise<string[]>;
}

/** For the demo and tests alone. */
export const approveAtOnce: ReceiptVerifier = {
  kind: "local",
  verify: async ({ receipt }) => ({ transactionId: receipt }),
};
