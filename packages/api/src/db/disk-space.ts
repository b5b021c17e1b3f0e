import { statfsSync } from "node:fs";

export const MB = 1024 * 1024;

/** In bytes, of the disk that holds `folder`. */
export function diskSpaceAt(folder: string): { free: number; size: number } {
  const { bavail, blocks, bsize } = statfsSync(folder);
  return { free: bavail * bsize, size: blocks * bsize };
}
