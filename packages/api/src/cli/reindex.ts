import { contextOf } from "@dish/api/services/core/context";
import { inTransaction } from "@dish/api/services/core/transaction";
import { reindex } from "@dish/api/services/upkeep/reindex";
import { Command } from "commander";
import { withPlatform } from "./with-platform";

export function reindexCommand(): Command {
  return new Command("reindex")
    .description("rebuild the map, the search and Trending from the dishes and their reviews")
    .option("--demo", "on the demo's data")
    .action(async ({ demo }: { demo?: boolean }) => {
      await withPlatform({ demo, mustExist: true }, (platform) =>
        inTransaction(contextOf(platform), reindex),
      );
      console.log("Rebuilt the map, the search and Trending.");
    });
}
