import { expect, inject, test } from "vitest";
import { answersOn, objectsIn, testRecordedReads } from "../support/compare";

testRecordedReads("people");

test("no field, old or new, names the closed account", async () => {
  for (const area of ["people", "reviews", "meets"]) {
    const texts = objectsIn(await answersOn(inject("form"), area)).flatMap(Object.values);
    expect(texts).toContain("Ana");
    expect(texts).not.toContain("Zoé");
  }
});
