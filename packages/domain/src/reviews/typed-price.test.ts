import { expect, test } from "vitest";
import { readPrice } from "./typed-price";

test.each([
  ["12,50", 12.5],
  ["€12.5", 12.5],
  ["12,", 12],
  ["45 000", 45_000],
  ["1,200", 1200],
  ["1.200,50", 1200.5],
  [" ", null],
  ["-3", Number.NaN],
  ["1e3", Number.NaN],
  ["12.3456", Number.NaN],
])("“%s” is read as %s", (typed, price) => {
  expect(readPrice(typed)).toBe(price);
});
