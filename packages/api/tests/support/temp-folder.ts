import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { afterAll } from "vitest";

/** Call it at the top of a test file. Returns a maker of paths that go when the file's tests end. */
export function tempPaths() {
  const folder = mkdtempSync(path.join(tmpdir(), "dish-test-"));
  afterAll(() => rmSync(folder, { recursive: true, force: true }));
  return (...names: string[]) => path.join(folder, ...names);
}
