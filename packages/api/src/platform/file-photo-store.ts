import { mkdir, rm } from "node:fs/promises";
import path from "node:path";
import { diskSpaceAt, MB } from "@dish/api/db/disk-space";
import { readIfPresent, writeDurably } from "./durable-files";
import type { PhotoStore } from "./photo-store";

/** A tenth of the disk, within these bounds, is left for the database that usually shares it. */
const RESERVE = { least: 48 * MB, most: 1024 * MB };

async function refuseIfNearlyFull(folder: string): Promise<void> {
  await mkdir(folder, { recursive: true });
  const { free, size } = diskSpaceAt(folder);
  const reserve = Math.min(Math.max(size / 10, RESERVE.least), RESERVE.most);
  if (free < reserve) {
    throw new Error(
      `the disk is nearly full: its last ${Math.round(reserve / MB)} MB take no photos`,
    );
  }
}

export function filePhotoStore(folder: string): PhotoStore {
  /** Keys start at random, so their first two characters spread the files over many folders. */
  function fileOf(key: string): string {
    if (!/^\w[\w.-]*$/.test(key)) throw new Error("A photo's key must be a plain file name.");
    return path.join(folder, key.slice(0, 2), key);
  }

  return {
    async put(key, bytes) {
      const file = fileOf(key);
      await refuseIfNearlyFull(folder);
      await writeDurably(file, bytes);
    },
    get: async (key) => readIfPresent(fileOf(key)),
    remove: async (key) => rm(fileOf(key), { force: true }),
  };
}
