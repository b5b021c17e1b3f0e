import { existsSync } from "node:fs";
import { CommandError } from "@dish/api/platform/command-error";
import { dataFolderOf, openPlatform } from "@dish/api/platform/open-platform";
import type { Platform } from "@dish/api/platform/platform";
import { readSettings, type Settings } from "@dish/api/platform/settings";
import { checkPurpose } from "./purpose";

export interface Target {
  /** The demo's data, in place of the real service's. */
  demo?: boolean;
  settings?: Settings;
  /** For a command that has nothing to do on a new database. */
  mustExist?: boolean;
}

/** How every command reaches the data: it checks the settings, takes the lock, and closes after. */
export async function withPlatform<Result>(
  { demo = false, settings = readSettings(), mustExist }: Target,
  work: (platform: Platform) => Promise<Result>,
): Promise<Result> {
  const folder = dataFolderOf(settings, demo);
  if (mustExist && !settings.DATABASE_URL && !existsSync(folder)) {
    const hint = demo ? "" : ", or add --demo for the demo's";
    throw new CommandError(`There is no data in ${folder}. Set DATA_DIR or DATABASE_URL${hint}.`);
  }
  const platform = await openPlatform(settings, demo);
  try {
    if (demo) await checkPurpose(platform.database.db, "demo");
    return await work(platform);
  } finally {
    await platform.database.close();
  }
}
