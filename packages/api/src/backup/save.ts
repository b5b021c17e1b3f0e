import { appendFile, mkdir } from "node:fs/promises";
import path from "node:path";
import { tableNames } from "@dish/api/db/tables";
import type { PhotoStore } from "@dish/api/platform/photo-store";
import type { Platform } from "@dish/api/platform/platform";
import { VERSION } from "@dish/api/platform/version";
import { forEachFile, storedPhotoFiles } from "@dish/api/services/media/files";
import { readSequences } from "./constraints";
import { ENTRIES, type Manifest, secretCheckOf } from "./manifest";
import { currentSchema } from "./schema";
import { saveTable, tableFile } from "./table-files";

/** Adds to a file, which is named from the backup's root. */
type Append = (file: string, content: string | Uint8Array) => Promise<void>;

export type Source = Pick<Platform, "database" | "photoStore" | "secret" | "clock">;

interface Saved {
  manifest: Manifest;
  missingPhotos: number;
}

/** Some can be missing: a server in another process may have removed them since the rows were read. */
async function savePhotos(
  store: PhotoStore,
  names: Iterable<string>,
  append: Append,
): Promise<{ saved: number; missing: number }> {
  const counts = { saved: 0, missing: 0 };
  await forEachFile(names, async (name) => {
    const bytes = await store.get(name);
    if (bytes) await append(path.join(ENTRIES.photos, name), bytes);
    counts[bytes ? "saved" : "missing"]++;
  });
  return counts;
}

/** The database as it stands at one instant, and the photos that it names. `folder` must be empty. */
export async function saveInto(
  folder: string,
  { database, photoStore, secret, clock }: Source,
): Promise<Saved> {
  for (const name of [ENTRIES.tables, ENTRIES.photos]) await mkdir(path.join(folder, name));
  const append: Append = (file, content) => appendFile(path.join(folder, file), content);
  const { photoFiles, ...snapshot } = await database.db.transaction(
    async (db) => {
      const rows: Manifest["rows"] = {};
      for (const table of await tableNames(db)) {
        rows[table] = await saveTable(db, table, (lines) =>
          append(tableFile(ENTRIES.tables, table), lines),
        );
      }
      return { rows, sequences: await readSequences(db), photoFiles: await storedPhotoFiles(db) };
    },
    { isolationLevel: "repeatable read", accessMode: "read only" },
  );

  const createdAt = clock.now().toISOString();
  const { saved, missing } = await savePhotos(photoStore, photoFiles, append);
  const manifest: Manifest = {
    version: VERSION,
    createdAt,
    schema: currentSchema(),
    secretCheck: secretCheckOf(secret),
    photos: saved,
    ...snapshot,
  };
  await append(ENTRIES.manifest, JSON.stringify(manifest, null, 2));
  return { manifest, missingPhotos: missing };
}
