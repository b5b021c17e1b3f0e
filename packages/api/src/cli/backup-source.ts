import { withScratchFolder } from "@dish/api/backup/archive";
import { copyLiveFolder } from "@dish/api/backup/live-copy";
import type { Source } from "@dish/api/backup/save";
import { systemClock } from "@dish/api/platform/clock";
import { CommandError } from "@dish/api/platform/command-error";
import { generatedSecret } from "@dish/api/platform/data-folder";
import { databaseIn, dataFolderOf, openPhotoStore } from "@dish/api/platform/open-platform";
import type { Settings } from "@dish/api/platform/settings";
import { handToServer } from "./channel";
import { withPlatform } from "./with-platform";

type Target = { demo: boolean; settings: Settings };
/** The settings are those of the running server, if there is one. */
type Work<Result> = (source: Source, settings: Settings) => Promise<Result>;

/** Undefined, with nothing done, if no server has the embedded database. */
async function whileServer<Result>(
  name: "keepPhotos" | "holdDatabase",
  { demo, settings }: Target,
  work: (serverSettings: Settings) => Promise<Result>,
): Promise<{ result: Result } | undefined> {
  let done: { result: Result } | undefined;
  await handToServer(dataFolderOf(settings, demo), { name, input: null, demo }, async (news) => {
    if ("holding" in news) done = { result: await work(news.holding) };
  });
  return done;
}

/** The copy opens as the database would after a crash: with every commit, and no half of one. */
function withCopy<Result>(target: Target, settings: Settings, work: Work<Result>): Promise<Result> {
  const dataFolder = dataFolderOf(target.settings, target.demo);
  return withScratchFolder(async (folder) => {
    await copyLiveFolder(databaseIn(dataFolder), folder, async (finish) => {
      if (await whileServer("holdDatabase", target, finish)) return;
      throw new CommandError("The server stopped meanwhile. It is safe to run this again.");
    });
    const photoStore = await openPhotoStore(settings, dataFolder);
    const secret = settings.SECRET ?? (await generatedSecret(dataFolder));
    const { openEmbeddedDatabase } = await import("@dish/api/db/embedded");
    const database = await openEmbeddedDatabase({ folder });
    return work({ database, photoStore, secret, clock: systemClock }, settings).finally(
      database.close,
    );
  });
}

/** Reading every row would stall a server on the embedded database, so beside one a copy is read. */
export async function withSource<Result>(target: Target, work: Work<Result>): Promise<Result> {
  const beside = target.settings.DATABASE_URL
    ? undefined
    : await whileServer("keepPhotos", target, (settings) => withCopy(target, settings, work));
  if (beside) return beside.result;
  return withPlatform({ ...target, mustExist: true }, (platform) =>
    work(platform, target.settings),
  );
}
