import { readdir, readFile } from "node:fs/promises";
import path from "node:path";
import type { Db } from "@dish/api/db/database";
import { rowsOf } from "@dish/api/db/rows";
import { tableNames } from "@dish/api/db/tables";
import { CommandError } from "@dish/api/platform/command-error";
import type { PhotoStore } from "@dish/api/platform/photo-store";
import type { Platform } from "@dish/api/platform/platform";
import { forEachFile } from "@dish/api/services/media/files";
import { sql } from "drizzle-orm";
import { setSequences, withoutForeignKeys } from "./constraints";
import { ENTRIES, type Manifest } from "./manifest";
import { inEarlierSchema, type Migration, ownMigrations } from "./schema";
import { loadTable } from "./table-files";

async function refuseUnlessEmpty(db: Db): Promise<void> {
  for (const table of await tableNames(db)) {
    await db.execute(sql`lock table ${sql.identifier(table)}`);
    const rows = await rowsOf(db, sql`select 1 from ${sql.identifier(table)} limit 1`);
    if (rows.length === 0) continue;
    throw new CommandError(
      "This database is not empty. Restore into a new one, named by DATA_DIR or DATABASE_URL.",
    );
  }
}

function expectCount(what: string, found: number, listed: number | undefined): void {
  if (found !== listed) throw new Error(`it lists ${listed} ${what}, and holds ${found}`);
}

async function loadPhotos(store: PhotoStore, folder: string, listed: number): Promise<void> {
  const names = await readdir(folder);
  expectCount("photo files", names.length, listed);
  await forEachFile(names, async (name) =>
    store.put(name, await readFile(path.join(folder, name))),
  );
}

async function loadRows(db: Db, folder: string, manifest: Manifest): Promise<void> {
  await withoutForeignKeys(db, async () => {
    for (const table of await tableNames(db)) {
      const loaded = await loadTable(db, table, folder);
      expectCount(`rows of ${table}`, loaded, manifest.rows[table]);
    }
  });
  await setSequences(db, manifest.sequences);
}

interface LoadOptions {
  beforeCommit?(): Promise<void>;
  migrations?: Migration[];
}

/** One transaction, so a failure leaves the database empty. */
export async function loadFrom(
  folder: string,
  manifest: Manifest,
  { database, photoStore }: Platform,
  { beforeCommit, migrations = ownMigrations() }: LoadOptions = {},
): Promise<void> {
  await database.db.transaction(async (db) => {
    await refuseUnlessEmpty(db);
    await inEarlierSchema(db, { schema: manifest.schema, migrations }, () =>
      loadRows(db, path.join(folder, ENTRIES.tables), manifest),
    );
    await db.execute(sql`analyze`);
    await loadPhotos(photoStore, path.join(folder, ENTRIES.photos), manifest.photos);
    await beforeCommit?.();
  });
}
