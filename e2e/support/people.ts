import { users } from "@dish/api/db/schema/users";
import type { Platform } from "@dish/api/platform/platform";
import { contextOf } from "@dish/api/services/core/context";
import { addPremiumDays, moveCoins } from "@dish/api/services/core/ledger";
import { demoIdToken } from "@dish/api/tests/support/demo-sign-in";
import { picture } from "@dish/api/tests/support/pictures";
import { getAccount } from "@dish/domain/account/endpoints";
import { openSession } from "@dish/domain/auth/endpoints";
import { uploadMedia } from "@dish/domain/media/endpoints";
import { eq } from "drizzle-orm";
import { type Call, caller } from "./api";

export interface Person {
  id: string;
  displayName: string;
  /** Their username at the demo's provider. */
  subject: string;
  token: string;
  call: Call;
  /** Uploads a picture, a new one unless given, and returns its `mediaId`. */
  upload(file?: Buffer): Promise<string>;
}

interface PersonOptions {
  subject?: string;
  coins?: number;
  premiumDays?: number;
  moderator?: boolean;
}

export function peopleOf(platform: Platform, origin: string) {
  let count = 0;
  let theModerator: Promise<Person> | undefined;

  async function grant(userId: string, { coins, premiumDays, moderator }: PersonOptions) {
    const context = contextOf(platform);
    if (coins)
      await moveCoins(context, { userId, delta: coins, kind: "purchase", reference: userId });
    if (premiumDays) await addPremiumDays(context, userId, premiumDays);
    if (moderator) await context.db.update(users).set({ moderator }).where(eq(users.id, userId));
  }

  async function person(displayName: string, options: PersonOptions = {}): Promise<Person> {
    const subject = options.subject ?? `person-${++count}`;
    const signUp = { displayName, birthDate: "1990-05-17" };
    const body = { ...(await demoIdToken(origin, subject)), signUp };
    const { token, user } = await caller(origin)(openSession, { body });
    await grant(user.id, options);
    const call = caller(origin, token);
    const upload = async (file?: Buffer) =>
      (await call(uploadMedia, { file: file ?? (await picture(undefined, 400)) })).id;
    return { id: user.id, displayName, subject, token, call, upload };
  }

  function moderator(): Promise<Person> {
    theModerator ??= person("Morgan", { moderator: true });
    return theModerator;
  }

  return { person, moderator };
}

/** What a browser keeps once this person has signed in to the app or to the website. */
export async function storedSession(
  person: Pick<Person, "token" | "call">,
  client: "app" | "website",
) {
  return [
    { name: `${client}.token`, value: person.token },
    { name: `dish\\${client}/account`, value: JSON.stringify(await person.call(getAccount)) },
  ];
}
