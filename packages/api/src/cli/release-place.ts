import { CommandError } from "@dish/api/platform/command-error";
import { unseatOwner } from "@dish/api/services/business/release";
import { contextOf } from "@dish/api/services/core/context";
import { inTransaction } from "@dish/api/services/core/transaction";
import { idSchema } from "@dish/domain/http/fields";
import { Command } from "commander";
import { withPlatform } from "./with-platform";

async function releasePlace(given: string, { demo }: { demo?: boolean }): Promise<void> {
  const { data: placeId } = idSchema.safeParse(given);
  const name =
    placeId &&
    (await withPlatform({ demo, mustExist: true }, (platform) =>
      inTransaction(contextOf(platform), (context) => unseatOwner(context, placeId)),
    ));
  if (!name) throw new CommandError(`No place with an owner has the id ${given}.`);
  console.log(`${name} has no owner now, and can be claimed again.`);
}

export function releasePlaceCommand(): Command {
  return new Command("release-place")
    .description("take a place from its owner, with their replies and highlights")
    .argument("<place-id>")
    .option("--demo", "on the demo's data")
    .action(releasePlace);
}
