import { dataFolderOf } from "@dish/api/platform/open-platform";
import type { RunningServer } from "@dish/api/server/start-server";
import { openChannel } from "./channel";
import { carryOut, type Workplace } from "./jobs";
import { stopSignal } from "./stop-signal";

/** Every commit is already on disk, so whatever has not ended by then can be left. */
const EXIT_WITHIN_MS = 9000;

/** Takes the other commands' jobs until the process is asked to stop, and then stops the server. */
export async function untilStopped(
  server: RunningServer,
  { platform, settings }: Omit<Workplace, "tell">,
  announce: () => void,
): Promise<void> {
  const { database, logger, site } = platform;
  const stopped = stopSignal();
  const closeChannel =
    database.kind === "embedded"
      ? await openChannel(dataFolderOf(settings, site.demo !== null), (order, tell) => {
          logger.info({ job: order.name }, "running a command's job");
          return carryOut(order, { platform, settings, tell });
        }).catch((err: unknown) => logger.warn({ err }, "commands will need this server stopped"))
      : undefined;
  announce();
  await stopped;
  setTimeout(() => {
    logger.warn("stopped with work under way");
    process.exit();
  }, EXIT_WITHIN_MS).unref();
  closeChannel?.();
  await server.stop();
}
