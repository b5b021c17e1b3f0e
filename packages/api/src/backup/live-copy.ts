import { constants } from "node:fs";
import { copyFile, mkdir, readdir, rm, stat, utimes } from "node:fs/promises";
import path from "node:path";
import { errorCodeOf } from "@dish/api/db/errors";

const changedAt = async (file: string) => (await stat(file, { bigint: true })).ctimeNs;

/** The time as the file system stamps it, which lags behind the clock. */
async function stampIn(folder: string): Promise<bigint> {
  const { atime, mtime } = await stat(folder);
  await utimes(folder, atime, mtime);
  return changedAt(folder);
}

function unlessGone(error: unknown): void {
  if (errorCodeOf(error) !== "ENOENT") throw error;
}

/** Copies what `to` lacks or what has changed from `since` on, and removes what `from` has lost. */
async function mirror(from: string, to: string, since: bigint): Promise<void> {
  await mkdir(to, { recursive: true });
  const entries = await readdir(from, { withFileTypes: true });
  const copied = new Set(await readdir(to));
  await Promise.all(
    entries.map(async (entry) => {
      const [source, target] = [path.join(from, entry.name), path.join(to, entry.name)];
      const wasCopied = copied.delete(entry.name);
      async function update(): Promise<void> {
        if (entry.isDirectory()) return mirror(source, target, since);
        if (wasCopied && (await changedAt(source)) < since) return;
        await copyFile(source, target, constants.COPYFILE_FICLONE);
      }
      await update().catch(unlessGone);
    }),
  );
  for (const lost of copied) await rm(path.join(to, lost), { recursive: true });
}

/**
 * Copies a folder that is being written to. Its writer is held only for what changed in the last
 * moments, and the copy is the folder as it stood then.
 */
export async function copyLiveFolder(
  from: string,
  to: string,
  whileHeld: (work: () => Promise<void>) => Promise<void>,
): Promise<void> {
  let since = 0n;
  async function catchUp(): Promise<void> {
    const startedAt = await stampIn(from);
    await mirror(from, to, since);
    since = startedAt;
  }

  await catchUp();
  await catchUp();
  await whileHeld(catchUp);
}
