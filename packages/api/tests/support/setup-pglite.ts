import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { openEmbeddedDatabase } from "@dish/api/db/embedded";
import type { TestProject } from "vitest/node";

export default async function setup(project: TestProject) {
  const folder = await mkdtemp(path.join(tmpdir(), "dish-pglite-"));
  const dumpFile = path.join(folder, "template.tar");
  const database = await openEmbeddedDatabase();
  await writeFile(dumpFile, Buffer.from(await (await database.dump()).arrayBuffer()));
  await database.close();
  project.provide("template", { dumpFile });
  return () => rm(folder, { recursive: true });
}
