import { openPlatform } from "../platform/open-platform";
import type { Platform } from "../platform/platform";
import { readSettings, type Settings } from "../platform/settings";
import { checkPurpose } from "./purpose";

export interface Target {
  /** The demo's data, in place of the real service's. */
  demo?: boolean;
  settings?: Settings;
}

/** How every command reaches the data: it checks the settings, takes the lock, and closes after. */
export async function withPlatform<Result>(
  { demo = false, settings = readSettings() }: Target,
  work: (platform: Platform) => Promise<Result>,
): Promise<Result> {
  const platform = await openPlatform(settings, demo);
  try {
    if (demo) await checkPurpose(platform.database.db, "demo");
    return await work(platform);
  } finally {
    await platform.database.close();
  }
}
