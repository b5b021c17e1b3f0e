import { z } from "zod";

export const coinPackIds = ["coins-20", "coins-100", "coins-600", "coins-5000"] as const;
export type CoinPackId = (typeof coinPackIds)[number];

export const coinsInPack: Record<CoinPackId, number> = {
  "coins-20": 20,
  "coins-100": 100,
  "coins-600": 600,
  "coins-5000": 5000,
};

export const subscriptionProductIds = ["owner-monthly", "owner-yearly"] as const;
export type SubscriptionProductId = (typeof subscriptionProductIds)[number];

export type ProductId = CoinPackId | SubscriptionProductId;

export interface Product {
  id: ProductId;
  /** In whole units of `currency`, an ISO 4217 code. */
  price: number;
  currency: string;
}

/** The prices to enter in the app stores, which then give each buyer their own. */
export const listedProducts: Product[] = [
  { id: "coins-20", price: 0.49, currency: "EUR" },
  { id: "coins-100", price: 1.99, currency: "EUR" },
  { id: "coins-600", price: 9.99, currency: "EUR" },
  { id: "coins-5000", price: 69.99, currency: "EUR" },
  { id: "owner-monthly", price: 19.99, currency: "EUR" },
  { id: "owner-yearly", price: 199.99, currency: "EUR" },
];

export const receiptSchema = z.string().min(1).max(32_768);
