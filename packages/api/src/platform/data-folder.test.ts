import { statSync } from "node:fs";
import { tempPaths } from "@dish/api/tests/support/temp-folder";
import { expect, it } from "vitest";
import { generatedSecret, lockDataFolder } from "./data-folder";

const tempPath = tempPaths();

it("refuses a second user of a folder until the first lets go", () => {
  const unlock = lockDataFolder(tempPath("locked"));
  expect(() => lockDataFolder(tempPath("locked"))).toThrow(/Another process is using .*locked/);
  unlock();
  expect(() => lockDataFolder(tempPath("locked"))()).not.toThrow();
});

it("makes each folder a secret of its own, once, that only its owner can read", async () => {
  const secret = await generatedSecret(tempPath("one"));
  expect(secret.length).toBeGreaterThanOrEqual(32);
  expect(await generatedSecret(tempPath("one"))).toBe(secret);
  expect(await generatedSecret(tempPath("two"))).not.toBe(secret);
  expect(statSync(tempPath("one", "secret")).mode & 0o077).toBe(0);
});
