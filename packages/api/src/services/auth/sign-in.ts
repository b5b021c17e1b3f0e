import { dayForAgeCheck, isAdultOn } from "@dish/domain/auth/age";
import type { openSession } from "@dish/domain/auth/endpoints";
import type { SignUp } from "@dish/domain/auth/sign-up";
import type { EndpointRequest, EndpointResponse } from "@dish/domain/http/endpoint";
import { eq } from "drizzle-orm";
import { onlyRow } from "../../db/rows";
import { spentIdTokens } from "../../db/schema/sessions";
import { users } from "../../db/schema/users";
import type { VerifiedIdentity } from "../../platform/identity";
import { Problem } from "../../problem";
import { carryOverToNewAccount } from "../account/carry-over";
import { readAccount } from "../account/read";
import type { Context } from "../context";
import { hashOf } from "../secrets";
import { startSession } from "./sessions";

export async function createAccount(
  context: Context,
  authSubject: string,
  { birthDate, displayName, usageStats, deviceDate }: SignUp,
): Promise<string> {
  if (!isAdultOn(birthDate, dayForAgeCheck(deviceDate, context.now))) {
    throw new Problem("under_18", "You must be 18 or older to sign up.");
  }
  const { id } = onlyRow(
    await context.db
      .insert(users)
      .values({ authSubject, birthDate, displayName, usageStats, createdAt: context.now })
      .returning({ id: users.id }),
  );
  await carryOverToNewAccount(context, id, authSubject);
  return id;
}

async function spendIdToken({ db }: Context, idToken: string, expiresAt: Date): Promise<void> {
  // Without the signature, which can be spelt in more than one way.
  const tokenHash = hashOf(idToken.slice(0, idToken.lastIndexOf(".")));
  const spent = await db
    .insert(spentIdTokens)
    .values({ tokenHash, expiresAt })
    .onConflictDoNothing()
    .returning();
  if (spent.length === 0) throw new Problem("invalid_token", "This ID token was already used.");
}

/** A refusal rolls back, so the same token can come again with the sign-up form. */
export async function signIn(
  context: Context,
  { subject, nonce, expiresAt }: VerifiedIdentity,
  request: EndpointRequest<typeof openSession>["body"],
): Promise<EndpointResponse<typeof openSession>> {
  if (nonce !== undefined && nonce !== request.nonce) {
    throw new Problem("invalid_token", "The nonce does not match the ID token's.");
  }
  await spendIdToken(context, request.idToken, expiresAt);
  const [known] = await context.db
    .select({ id: users.id })
    .from(users)
    .where(eq(users.authSubject, subject));
  const userId =
    known?.id ?? (request.signUp && (await createAccount(context, subject, request.signUp)));
  if (!userId) throw new Problem("no_account", "No account yet. Send `signUp` to make one.");
  return { token: await startSession(context, userId), user: await readAccount(context, userId) };
}
