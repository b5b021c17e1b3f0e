import fc from "fast-check";
import { expect, test } from "vitest";
import { correctionsOf, lookupKeys, slipsBetween, spellingKeys } from "./spelling";

const known = (token: string, foodCount: number, listingCount = foodCount) => ({
  token,
  foodCount,
  listingCount,
});

test("a word with one slip shares a key with the word that was meant", () => {
  const tokens = fc.constantFrom("burger", "sushi", "tiramisu", "falafel", "carbonara");
  fc.assert(
    fc.property(tokens, fc.nat(), fc.constantFrom(..."kqwz"), (token, n, letter) => {
      const at = n % (token.length - 1);
      const [head, tail] = [token.slice(0, at), token.slice(at + 2)];
      const [first, second] = token.slice(at);
      for (const middle of [second, first + letter + second, letter + second, second + first]) {
        const typed = head + middle + tail;
        expect(lookupKeys(typed).some((key) => spellingKeys(token).includes(key))).toBe(true);
        expect(slipsBetween(typed, token)).toBeDefined();
      }
    }),
    { seed: 1 },
  );
});

test("short words allow no slip, and long ones two", () => {
  expect(slipsBetween("riz", "ris")).toBeUndefined();
  expect(slipsBetween("boudin", "gratin")).toBeUndefined();
  expect(slipsBetween("mozarela", "mozzarella")).toBe(0.5);
  expect(slipsBetween("shakshouka", "chakchouka")).toBe(2);
});

test("a listed word is taken at its word, unless a near one is far more common", () => {
  expect(correctionsOf(known("boeuf", 10), [known("oeuf", 100)])).toEqual([]);
  expect(correctionsOf(known("piza", 1), [known("pizza", 400)])).toEqual(["pizza"]);
  expect(correctionsOf(known("chez", 0, 800), [known("chef", 500)])).toEqual([]);
});

test("a place's name does not hide a food, and food is guessed before places", () => {
  expect(correctionsOf(known("buger", 0, 5), [known("burger", 1)])).toEqual(["burger"]);
  expect(correctionsOf(known("buger", 0), [known("auger", 0, 9), known("burger", 1)])).toEqual([
    "burger",
  ]);
});
