import path from "node:path";
import { unpack, withScratchFolder } from "@dish/api/backup/archive";
import { loadFrom } from "@dish/api/backup/load";
import { describeContents, ENTRIES, secretCheckOf } from "@dish/api/backup/manifest";
import { isKnownSchema } from "@dish/api/backup/schema";
import { blame, CommandError } from "@dish/api/platform/command-error";
import { keepSecret } from "@dish/api/platform/data-folder";
import { readIfPresent } from "@dish/api/platform/durable-files";
import { dataFolderOf } from "@dish/api/platform/open-platform";
import { readSettings } from "@dish/api/platform/settings";
import { Command } from "commander";
import { withPlatform } from "./with-platform";

async function restore(file: string, { demo = false }: { demo?: boolean }): Promise<void> {
  const settings = readSettings();

  await withScratchFolder(async (folder) => {
    const manifest = await unpack(file, folder);
    if (!isKnownSchema(manifest.schema)) {
      throw new CommandError(
        `This version does not know the backup's schema. Restore it with version ${manifest.version} or later.`,
      );
    }

    // With another secret, suspensions and blocks would no longer follow closed accounts.
    const savedSecret = (await readIfPresent(path.join(folder, ENTRIES.secret)))?.toString();
    const secret = settings.SECRET ?? savedSecret;
    if (!secret || secretCheckOf(secret) !== manifest.secretCheck) {
      const hint = savedSecret ? ` \`tar -xOf ${file} ${ENTRIES.secret}\` prints it.` : "";
      throw new CommandError(`Set SECRET to the secret that this backup was made with.${hint}`);
    }

    await withPlatform({ demo, settings }, (platform) =>
      loadFrom(folder, manifest, platform, {
        async beforeCommit() {
          if (!settings.SECRET) await keepSecret(dataFolderOf(settings, demo), secret);
        },
      }),
    );
    console.log(`Restored ${describeContents(manifest)}, as of ${manifest.createdAt}.`);
  }).catch(blame("Nothing was restored"));
}

export function restoreCommand(): Command {
  return new Command("restore")
    .description("load a backup into an empty database of either kind")
    .argument("<file>", "an archive made by `backup`")
    .option("--demo", "into the demo's folder")
    .action(restore);
}
