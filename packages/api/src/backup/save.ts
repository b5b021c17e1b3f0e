import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import pLimit from "p-limit";
import { tableNames } from "../db/tables";
import type { PhotoStore } from "../platform/photo-store";
import type { Platform } from "../platform/platform";
import { VERSION } from "../platform/version";
import { readSequences } from "./constraints";
import { currentSchema, ENTRIES, type Manifest, secretCheckOf } from "./manifest";
import { PHOTOS_AT_ONCE, storedPhotoKeys } from "./photo-keys";
import { saveTable } from "./table-files";

/** Returns how many there were: a running server may have removed some since the rows were read. */
async function savePhotos(store: PhotoStore, keys: string[], folder: string): Promise<number> {
  const saved = await pLimit(PHOTOS_AT_ONCE).map(keys, async (key) => {
    const bytes = await store.get(key);
    if (bytes) await writeFile(path.join(folder, key), bytes);
    return bytes !== null;
  });
  return saved.filter(Boolean).length;
}

/** Writes the database as it stands at one instant, then its photos, into an empty folder. */
export async function saveInto(
  folder: string,
  { database, photoStore, secret, clock }: Platform,
): Promise<{ manifest: Manifest; missingPhotos: number }> {
  const tablesFolder = path.join(folder, ENTRIES.tables);
  const photosFolder = path.join(folder, ENTRIES.photos);
  await Promise.all([mkdir(tablesFolder), mkdir(photosFolder)]);

  const { photoKeys, ...snapshot } = await database.db.transaction(
    async (db) => {
      const rows: Manifest["rows"] = {};
      for (const table of await tableNames(db)) {
        rows[table] = await saveTable(db, table, tablesFolder);
      }
      return { rows, sequences: await readSequences(db), photoKeys: await storedPhotoKeys(db) };
    },
    { isolationLevel: "repeatable read", accessMode: "read only" },
  );

  const manifest: Manifest = {
    version: VERSION,
    createdAt: clock.now().toISOString(),
    schema: currentSchema(),
    secretCheck: secretCheckOf(secret),
    photos: await savePhotos(photoStore, photoKeys, photosFolder),
    ...snapshot,
  };
  await writeFile(path.join(folder, ENTRIES.manifest), JSON.stringify(manifest, null, 2));
  return { manifest, missingPhotos: photoKeys.length - manifest.photos };
}
