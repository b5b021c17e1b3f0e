import { instant } from "@dish/api/db/columns";
import { sql } from "drizzle-orm";
import { boolean, index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { subscriptions } from "./business";

/** Payments already honoured or refunded, for coins or a subscription. They outlive the buyer's account. */
export const redeemedReceipts = pgTable("redeemed_receipts", {
  transactionHash: text().primaryKey(),
  refunded: boolean().notNull().default(false),
});

/** What each payment bought of a subscription, so that a refund takes back only that. */
export const subscriptionPayments = pgTable(
  "subscription_payments",
  {
    transactionHash: text().primaryKey(),
    ownerId: uuid()
      .notNull()
      .references(() => subscriptions.ownerId, { onDelete: "cascade" }),
    paidUntil: instant().notNull(),
    /** Both are set while a store must be asked whether it has renewed. */
    renewalToken: text(),
    askAt: instant(),
  },
  (table) => [
    index("subscription_payments_owner").on(table.ownerId),
    index("subscription_payments_due").on(table.askAt).where(sql`${table.askAt} is not null`),
  ],
);
