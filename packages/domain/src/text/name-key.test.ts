import fc from "fast-check";
import { expect, test } from "vitest";
import { nameKey } from "./name-key";

test.each([
  ["Crème Brûlée", "creme  brulee "],
  ["Crème Brûlée", "Crème Brûlée".normalize("NFD")],
  ["Bœuf bourguignon", "boeuf bourguignon"],
  ["Penne all’arrabbiata", "Penne all'arrabbiata"],
  ["Phở", "pho"],
  ["Bánh đúc", "banh duc"],
  ["Smørrebrød", "SMORREBROD"],
  ["Μουσακάς", "μουσακας"],
  ["ﾗｰﾒﾝ", "ラーメン"],
])("%s and %s are one dish", (one, other) => {
  expect(nameKey(one)).toBe(nameKey(other));
});

test.each([
  ["パン", "バン"],
  ["ข้าว", "ขาว"],
  ["दाल", "दल"],
  ["чай", "чаи"],
])("%s and %s are two dishes", (one, other) => {
  expect(nameKey(one)).not.toBe(nameKey(other));
});

test("a name has the same key however its accents are encoded", () => {
  fc.assert(
    fc.property(
      fc.string({ unit: "grapheme" }),
      (name) => nameKey(name.normalize("NFD")) === nameKey(name.normalize("NFC")),
    ),
    { seed: 1 },
  );
});
