import { Command } from "commander";
import { runJob } from "./run-job";

export function reindexCommand(): Command {
  return new Command("reindex")
    .description("rebuild the map, the search and Trending from the dishes and their reviews")
    .option("--demo", "on the demo's data")
    .action(async ({ demo }: { demo?: boolean }) => {
      await runJob("reindex", null, { demo, mustExist: true });
      console.log("Rebuilt the map, the search and Trending.");
    });
}
