import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { tableNames } from "@dish/api/db/tables";
import type { PhotoStore } from "@dish/api/platform/photo-store";
import type { Platform } from "@dish/api/platform/platform";
import { VERSION } from "@dish/api/platform/version";
import { forEachFile, storedPhotoFiles } from "@dish/api/services/media/files";
import { readSequences } from "./constraints";
import { ENTRIES, type Manifest, secretCheckOf } from "./manifest";
import { currentSchema } from "./schema";
import { saveTable } from "./table-files";

/** Some can be missing: a running server may have removed them since the rows were read. */
async function savePhotos(
  store: PhotoStore,
  names: Iterable<string>,
  folder: string,
): Promise<{ saved: number; missing: number }> {
  const counts = { saved: 0, missing: 0 };
  await forEachFile(names, async (name) => {
    const bytes = await store.get(name);
    if (bytes) await writeFile(path.join(folder, name), bytes);
    counts[bytes ? "saved" : "missing"]++;
  });
  return counts;
}

/** Writes the database as it stands at one instant, then its photos, into an empty folder. */
export async function saveInto(
  folder: string,
  { database, photoStore, secret, clock }: Platform,
): Promise<{ manifest: Manifest; missingPhotos: number }> {
  const tablesFolder = path.join(folder, ENTRIES.tables);
  const photosFolder = path.join(folder, ENTRIES.photos);
  await Promise.all([mkdir(tablesFolder), mkdir(photosFolder)]);

  const { photoFiles, ...snapshot } = await database.db.transaction(
    async (db) => {
      const rows: Manifest["rows"] = {};
      for (const table of await tableNames(db)) {
        rows[table] = await saveTable(db, table, tablesFolder);
      }
      return { rows, sequences: await readSequences(db), photoFiles: await storedPhotoFiles(db) };
    },
    { isolationLevel: "repeatable read", accessMode: "read only" },
  );

  const createdAt = clock.now().toISOString();
  const { saved, missing } = await savePhotos(photoStore, photoFiles, photosFolder);
  const manifest: Manifest = {
    version: VERSION,
    createdAt,
    schema: currentSchema(),
    secretCheck: secretCheckOf(secret),
    photos: saved,
    ...snapshot,
  };
  await writeFile(path.join(folder, ENTRIES.manifest), JSON.stringify(manifest, null, 2));
  return { manifest, missingPhotos: missing };
}
