import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { openEmbeddedDatabase } from "@dish/api/db/embedded";

/** Migrates once. Each file's server starts from a copy, which is five times faster. */
export default async function globalSetup() {
  const folder = await mkdtemp(path.join(tmpdir(), "dish-e2e-"));
  const database = await openEmbeddedDatabase();
  process.env.E2E_DATABASE_DUMP = path.join(folder, "template.tar");
  await writeFile(
    process.env.E2E_DATABASE_DUMP,
    Buffer.from(await (await database.dump()).arrayBuffer()),
  );
  await database.close();
  return () => rm(folder, { recursive: true });
}
