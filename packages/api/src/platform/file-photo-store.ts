import { rm } from "node:fs/promises";
import path from "node:path";
import { readIfPresent, writeDurably } from "./durable-files";
import type { PhotoStore } from "./photo-store";

export function filePhotoStore(folder: string): PhotoStore {
  /** Keys start at random, so their first two characters spread the files over many folders. */
  function fileOf(key: string): string {
    if (!/^\w[\w.-]*$/.test(key)) throw new Error("A photo's key must be a plain file name.");
    return path.join(folder, key.slice(0, 2), key);
  }

  return {
    put: async (key, bytes) => writeDurably(fileOf(key), bytes),
    get: async (key) => readIfPresent(fileOf(key)),
    remove: async (key) => rm(fileOf(key), { force: true }),
  };
}
