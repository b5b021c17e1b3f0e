import { expect, test } from "vitest";
import { person } from "../support/world";

const WEEK_MS = 7 * 86_400_000;

test("old coins lengthen old Premium, and the ledger still adds up", async () => {
  const ana = person("ana");
  const before = await ana.read("/account");
  await ana.ok("POST", "/coins/spend", { kind: "premium", period: "week" });
  const after = await ana.read("/account");
  expect(after.coins).toBe(before.coins - 200);
  expect(Date.parse(after.premiumUntil) - Date.parse(before.premiumUntil)).toBe(WEEK_MS);
  const ledger = await ana.all("/account/coin-transactions");
  expect(ledger.reduce((sum, { delta }) => sum + delta, 0)).toBe(after.coins);
});
