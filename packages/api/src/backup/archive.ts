import { createReadStream } from "node:fs";
import { mkdtemp, readdir, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { pipeline } from "node:stream/promises";
import { createGunzip } from "node:zlib";
import { CommandError, reasonOf } from "@dish/api/platform/command-error";
import { writeDurably } from "@dish/api/platform/durable-files";
import * as tar from "tar";
import { ENTRIES, type Manifest, manifestSchema } from "./manifest";

/** A folder that only its owner can read, removed afterwards. `TMPDIR` says where. */
export async function withScratchFolder<Result>(
  work: (folder: string) => Promise<Result>,
): Promise<Result> {
  const folder = await mkdtemp(path.join(tmpdir(), "dish-backup-"));
  return work(folder).finally(() => rm(folder, { recursive: true, force: true }));
}

export async function pack(folder: string, file: string): Promise<void> {
  const entries = await readdir(folder);
  await writeDurably(
    file,
    tar.create({ cwd: folder, gzip: { level: 1 }, portable: true }, entries),
  );
}

/** Reads the archive to its end, where gzip's checksum shows any damage. */
export async function unpack(file: string, folder: string): Promise<Manifest> {
  try {
    await pipeline(createReadStream(file), createGunzip(), async (chunks) => {
      for await (const _ of chunks);
    });
    await tar.extract({
      file,
      cwd: folder,
      strict: true,
      preserveOwner: false,
      filter: (_, entry) => "type" in entry && ["File", "Directory"].includes(entry.type),
    });
    const manifest = await readFile(path.join(folder, ENTRIES.manifest), "utf8");
    return manifestSchema.parse(JSON.parse(manifest));
  } catch (error) {
    throw new CommandError(
      `${file} is not a whole backup, so nothing was changed (${reasonOf(error)}).`,
    );
  }
}
