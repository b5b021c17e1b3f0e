import { dataFolderOf } from "@dish/api/platform/open-platform";
import { readSettings } from "@dish/api/platform/settings";
import { handToServer } from "./channel";
import { carryOut, type JobInput, type JobName, type JobResult, type News } from "./jobs";
import { type Target, withPlatform } from "./with-platform";

/** In the server that holds the embedded database, if one does, and otherwise in this process. */
export async function runJob<Name extends JobName>(
  name: Name,
  input: JobInput<Name>,
  { demo = false, settings = readSettings(), mustExist }: Target,
): Promise<JobResult<Name>> {
  const order = { name, input, demo };
  async function tell(news: News): Promise<void> {
    if ("line" in news) console.error(news.line);
  }

  const handed = settings.DATABASE_URL
    ? undefined
    : await handToServer(dataFolderOf(settings, demo), order, tell);
  const result = handed
    ? handed.result
    : await withPlatform({ demo, settings, mustExist }, (platform) =>
        carryOut(order, { platform, settings, tell }),
      );
  return result as JobResult<Name>;
}
