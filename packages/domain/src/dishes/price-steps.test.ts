import { expect, test } from "vitest";
import { priceStepsAround } from "./price-steps";

const [PARIS, TOKYO] = [
  { lat: 48.86, lng: 2.35 },
  { lat: 35.68, lng: 139.76 },
];
const dishes = [
  ...[6, 14, 90].map((amount) => ({ ...PARIS, usualPrice: { amount, currency: "EUR" } })),
  { ...TOKYO, usualPrice: { amount: 1200, currency: "JPY" } },
  { ...TOKYO, usualPrice: null },
];

test("price limits suit the money of the city, and there are none without prices", () => {
  expect(priceStepsAround(PARIS, dishes)).toEqual({ currency: "EUR", steps: [10, 15, 20] });
  expect(priceStepsAround(TOKYO, dishes)).toEqual({ currency: "JPY", steps: [1000, 1500, 2000] });
  expect(priceStepsAround(TOKYO, dishes.slice(-1))).toEqual({ steps: [] });
});
