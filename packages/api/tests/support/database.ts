import { readFile } from "node:fs/promises";
import type { Database } from "@dish/api/db/database";
import { openEmbeddedDatabase } from "@dish/api/db/embedded";
import { openPostgresDatabase } from "@dish/api/db/postgres";
import { inject } from "vitest";
import { createDatabaseIn } from "./test-cluster";

declare module "vitest" {
  interface ProvidedContext {
    template: { dumpFile: string } | { clusterUrl: string };
  }
}

const template = inject("template");

/** Races need it: the embedded database has one connection. */
export const onPostgres = "clusterUrl" in template;

/** A new database in the run's cluster, for tests that connect more than once. */
export async function createPostgresDatabase({ migrated = true } = {}) {
  if (!("clusterUrl" in template)) throw new Error("This test needs `onPostgres`.");
  return createDatabaseIn(template.clusterUrl, { migrated });
}

/** Migrated, empty and the caller's own. */
export async function openTestDatabase(): Promise<Database> {
  return "dumpFile" in template
    ? openEmbeddedDatabase({ dump: new Blob([await readFile(template.dumpFile)]) })
    : openPostgresDatabase(await createPostgresDatabase());
}
