import { users } from "@dish/api/db/schema/users";
import { CommandError } from "@dish/api/platform/command-error";
import { contextOf } from "@dish/api/services/core/context";
import { nudge } from "@dish/api/services/core/notify";
import { idSchema } from "@dish/domain/http/fields";
import { Command } from "commander";
import { and, eq, isNull } from "drizzle-orm";
import { withPlatform } from "./with-platform";

async function setModerator(userId: string, moderator: boolean, demo?: boolean): Promise<void> {
  if (!idSchema.safeParse(userId).success) {
    throw new CommandError(`"${userId}" is not an account id. The app shows one's id in Settings.`);
  }
  await withPlatform({ demo, mustExist: true }, async (platform) => {
    const [user] = await platform.database.db
      .update(users)
      .set({ moderator })
      .where(and(eq(users.id, userId), isNull(users.closedAt)))
      .returning({ displayName: users.displayName });
    if (!user) throw new CommandError(`No open account has the id ${userId}.`);
    await nudge(contextOf(platform), [userId]);
    console.log(`${user.displayName} is ${moderator ? "now" : "no longer"} a moderator.`);
  });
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
