import { expect, test } from "vitest";
import { whoMissedTheMeal } from "./who-came";

test.each([
  ["nobody answers", { a: null, b: null }, []],
  ["one word against a guest", { a: ["c"], b: null, c: null }, []],
  ["two words against a guest", { a: ["c"], b: ["c"], c: null }, ["c"]],
  ["two words, and as many the other way", { a: ["d"], b: ["d"], c: [], d: [] }, []],
  ["a host who says that they ate alone", { a: ["b"], b: null }, ["a"]],
  ["a guest's own word", { a: null, b: ["b"] }, ["b"]],
  ["the word of someone who stayed away", { a: ["c"], b: ["b", "c"], c: null }, ["b"]],
])("%s", (_name, answers, missed) => {
  const table = Object.entries(answers).map(([userId, absentIds]) => ({ userId, absentIds }));
  expect(whoMissedTheMeal(table)).toEqual(missed);
});
