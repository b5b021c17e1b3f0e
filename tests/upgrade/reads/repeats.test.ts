import { expect, test } from "vitest";
import { expectKept } from "../support/compare";
import { repeat } from "../support/fixture";
import { person, recording } from "../support/world";

// Among the reads, since a repeat changes nothing.
test("a write that the release answered gets its answer again", async () => {
  expect(recording.writes).not.toEqual([]);
  for (const write of recording.writes) {
    expectKept(write.as, `POST ${write.path}`, write, await repeat(person(write.as), write));
  }
});
