import { CommandError } from "@dish/api/platform/command-error";
import { idSchema } from "@dish/domain/http/fields";
import { Command } from "commander";
import { runJob } from "./run-job";

async function releasePlace(given: string, { demo }: { demo?: boolean }): Promise<void> {
  const { data: placeId } = idSchema.safeParse(given);
  const name = placeId && (await runJob("releasePlace", placeId, { demo, mustExist: true }));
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
