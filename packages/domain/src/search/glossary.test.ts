import { expect, test } from "vitest";
import { KINDS_OF_FOOD, SAME_FOOD } from "./foods";
import { glossary } from "./glossary";
import { tokensOf } from "./tokens";

const foodsIn = (text: string) => text.split(/[\s|]+/).filter(Boolean);
const meanings = (token: string) => glossary(token)?.phrases.map((phrase) => phrase.join(" "));

test("every food is written as a search would read it, and means itself", () => {
  for (const food of foodsIn(SAME_FOOD + KINDS_OF_FOOD)) {
    expect(tokensOf(food).join("-")).toBe(food);
    expect(meanings(food.replaceAll("-", "")), food).toContain(food.replaceAll("-", " "));
  }
});

test("a kind is met by its members in either language, but not the other way round", () => {
  expect(meanings("dessert")).toEqual(expect.arrayContaining(["gateau", "tarte", "brownie"]));
  expect(meanings("viande")).toEqual(expect.arrayContaining(["lamb", "agneau"]));
  expect(meanings("brownie")).toEqual(["brownie"]);
});

test("a food is known by its plural, its beginning, or a slip", () => {
  expect(glossary("cherries")).toMatchObject({ how: "named" });
  expect(glossary("chick")).toMatchObject({ how: "begun" });
  expect(glossary("chikcen")).toMatchObject({ how: "guessed" });
  expect(meanings("chikcen")).toContain("poulet");
  expect(glossary("chartier")).toBeUndefined();
});
