import { expect, test } from "vitest";
import { choicesSchema } from "./choices";
import { seatsFixedBy, withDefaultChoices } from "./hosting";
import { choicesOfType, meetTypeRules, meetTypes } from "./types";

test.each(meetTypes)("the defaults of a %s meet agree with each other", (type) => {
  const { defaultSeats, choices, headline } = meetTypeRules[type];
  expect(withDefaultChoices(type, {}, defaultSeats)).toEqual(choicesSchema.parse(choices));
  expect(seatsFixedBy(type, choices) ?? defaultSeats).toBe(defaultSeats);
  expect([null, ...choicesOfType(type)]).toContain(headline);
});

test("another type's choices are dropped", () => {
  const picked = { mood: "lively", field: "tech", format: "date" } as const;
  expect(withDefaultChoices("professional", picked, 4)).toEqual({ field: "tech", length: "60" });
  expect(seatsFixedBy("professional", picked)).toBeUndefined();
});
