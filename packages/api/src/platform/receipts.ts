export interface VerifiedReceipt {
  /** The store's own id for the payment, which is credited once. */
  transactionId: string;
  /** For a subscription. */
  expiresAt?: Date;
}

export interface ReceiptVerifier {
  kind: "local" | "store";
  /** Null if the store does not vouch that this buyer paid for this product. */
  verify(claim: {
    productId: string;
    receipt: string;
    buyerId: string;
  }): Promise<VerifiedReceipt | null>;
}

/** For the demo and tests alone. */
export const approveAtOnce: ReceiptVerifier = {
  kind: "local",
  verify: async ({ receipt }) => ({ transactionId: receipt }),
};
