import { readFileSync } from "node:fs";
import { expect, test } from "vitest";
import { sha256 } from "./support/fixture";
import { recording } from "./support/world";

test.each(Object.entries(recording.migrations))("the released %s is unchanged", (name, hash) => {
  const file = new URL(`../../packages/api/migrations/${name}`, import.meta.url);
  expect(sha256(readFileSync(file)), "Put the change in a new migration").toBe(hash);
});
