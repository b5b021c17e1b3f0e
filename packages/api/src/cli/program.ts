import { CommandError } from "@dish/api/platform/command-error";
import { VERSION } from "@dish/api/platform/version";
import { Command } from "commander";
import { backupCommand } from "./backup";
import { demoCommand } from "./demo";
import { importPlacesCommand } from "./import-places";
import { moderatorCommand } from "./moderator";
import { reindexCommand } from "./reindex";
import { releasePlaceCommand } from "./release-place";
import { restoreCommand } from "./restore";
import { serveCommand } from "./serve";

/** The demo fills its database while `pagesBuilt` is pending, and serves only after it. */
export async function runCommandLine(args: string[], pagesBuilt?: Promise<void>): Promise<void> {
  const program = new Command("dish-rating-social")
    .description("Rate dishes, find them on a map, and meet over a meal.")
    .version(VERSION)
    .addCommand(demoCommand(pagesBuilt))
    .addCommand(serveCommand())
    .addCommand(importPlacesCommand())
    .addCommand(releasePlaceCommand())
    .addCommand(moderatorCommand())
    .addCommand(reindexCommand())
    .addCommand(backupCommand())
    .addCommand(restoreCommand())
    .addHelpText("after", "\nSettings come from the environment; docs/operations.md lists them.");

  try {
    await program.parseAsync(args, { from: "user" });
  } catch (error) {
    if (!(error instanceof CommandError)) throw error;
    console.error(error.message);
    process.exitCode = 1;
  }
}
