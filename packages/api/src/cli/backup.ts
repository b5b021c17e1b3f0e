import { existsSync } from "node:fs";
import { writeFile } from "node:fs/promises";
import path from "node:path";
import { pack, withScratchFolder } from "@dish/api/backup/archive";
import { describeContents, ENTRIES } from "@dish/api/backup/manifest";
import { saveInto } from "@dish/api/backup/save";
import { blame, CommandError } from "@dish/api/platform/command-error";
import { readSettings } from "@dish/api/platform/settings";
import { Command } from "commander";
import { withSource } from "./backup-source";

async function backUp(file: string, { demo = false }: { demo?: boolean }): Promise<void> {
  if (existsSync(file)) throw new CommandError(`${file} already exists. Choose another name.`);
  const settings = readSettings();

  await withScratchFolder(async (folder) => {
    const { manifest, missingPhotos, holdsSecret } = await withSource(
      { demo, settings },
      async (source, { SECRET }) => {
        if (!SECRET) await writeFile(path.join(folder, ENTRIES.secret), source.secret);
        return { holdsSecret: !SECRET, ...(await saveInto(folder, source)) };
      },
    );
    await pack(folder, file);
    console.log(`Saved ${describeContents(manifest)} to ${file}.`);
    if (missingPhotos > 0) console.warn(`${missingPhotos} photo files were not in the store.`);
    if (!holdsSecret) console.log("SECRET is not in it. Keep it too: a restore needs it.");
  }).catch(blame("No backup was made"));
}

export function backupCommand(): Command {
  return new Command("backup")
    .description("save the database, the photos and a generated secret in one archive")
    .argument("<file>", "the archive to make, such as backup.tar.gz")
    .option("--demo", "the demo's data")
    .action(backUp);
}
