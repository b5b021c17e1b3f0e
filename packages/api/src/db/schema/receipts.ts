import { pgTable, text } from "drizzle-orm/pg-core";

/** Payments already honoured, for coins or a subscription. They outlive the buyer's account. */
export const redeemedReceipts = pgTable("redeemed_receipts", {
  transactionHash: text().primaryKey(),
});
