import { onlyRow } from "@dish/api/db/rows";
import { spentIdTokens } from "@dish/api/db/schema/sessions";
import { users } from "@dish/api/db/schema/users";
import type { VerifiedIdentity } from "@dish/api/platform/identity";
import { Problem } from "@dish/api/problem";
import { carryOverToNewAccount } from "@dish/api/services/account/carry-over";
import { getAccount } from "@dish/api/services/account/read";
import type { Context } from "@dish/api/services/core/context";
import { hashOf } from "@dish/api/services/core/secrets";
import { startSession } from "@dish/api/services/core/sessions";
import { holdFlaggedName } from "@dish/api/services/people/names";
import { dayForAgeCheck, isAdultOn } from "@dish/domain/auth/age";
import type * as endpoints from "@dish/domain/auth/endpoints";
import type { SignUp } from "@dish/domain/auth/sign-up";
import type { EndpointRequest, EndpointResponse } from "@dish/domain/http/endpoint";
import { eq } from "drizzle-orm";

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
  await holdFlaggedName(context, id, displayName);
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
export async function openSession(
  context: Context,
  { subject, nonce, expiresAt }: VerifiedIdentity,
  request: EndpointRequest<typeof endpoints.openSession>["body"],
): Promise<EndpointResponse<typeof endpoints.openSession>> {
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
  return { token: await startSession(context, userId), user: await getAccount(context, userId) };
}
