import { CommandError } from "@dish/api/platform/command-error";
import { idSchema } from "@dish/domain/http/fields";
import { Command } from "commander";
import { runJob } from "./run-job";

async function setModerator(userId: string, moderator: boolean, demo?: boolean): Promise<void> {
  if (!idSchema.safeParse(userId).success) {
    throw new CommandError(`"${userId}" is not an account id. The app shows one's id in Settings.`);
  }
  const user = await runJob("setModerator", { userId, moderator }, { demo, mustExist: true });
  if (!user) throw new CommandError(`No open account has the id ${userId}.`);
  console.log(`${user.displayName} is ${moderator ? "now" : "no longer"} a moderator.`);
}

function verb(name: string, description: string, moderator: boolean): Command {
  return new Command(name)
    .description(description)
    .argument("<user-id>", "as the app shows it in Settings")
    .option("--demo", "on the demo's data")
    .action((userId: string, { demo }: { demo?: boolean }) =>
      setModerator(userId, moderator, demo),
    );
}

export function moderatorCommand(): Command {
  return new Command("moderator")
    .description("appoint or dismiss a moderator")
    .addCommand(verb("add", "make an account a moderator", true))
    .addCommand(verb("remove", "make a moderator an ordinary member", false));
}
