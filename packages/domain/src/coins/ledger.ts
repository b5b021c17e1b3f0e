/** `forfeit` zeroes the ledger of a closed account. */
export const coinKinds = [
  "purchase",
  "unlock",
  "boost",
  "invite",
  "premium",
  "reward",
  "refund",
  "forfeit",
] as const;

export type CoinKind = (typeof coinKinds)[number];
