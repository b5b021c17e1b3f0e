import { randomUUID } from "node:crypto";
import { mkdir, open, readFile, rename, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { errorCodeOf } from "@dish/api/db/errors";

async function syncFolder(folder: string): Promise<void> {
  // Windows cannot sync a folder, and has no need to.
  if (process.platform === "win32") return;
  const handle = await open(folder);
  await handle.sync().finally(() => handle.close());
}

/** Once this resolves the file outlives a power cut. If it rejects, the path is as it was. */
export async function writeDurably(
  file: string,
  content: Parameters<typeof writeFile>[1],
): Promise<void> {
  const folder = path.dirname(file);
  const draft = `${file}.${randomUUID()}.part`;
  const created = await mkdir(folder, { recursive: true });
  try {
    await writeFile(draft, content, { flush: true, mode: 0o600 });
    await rename(draft, file);
  } catch (error) {
    await rm(draft, { force: true });
    throw error;
  }
  await syncFolder(folder);
  if (created) await syncFolder(path.dirname(created));
}

export function readIfPresent(file: string): Promise<Buffer<ArrayBuffer> | null> {
  return readFile(file).catch((error: unknown) => {
    if (errorCodeOf(error) === "ENOENT") return null;
    throw error;
  });
}
