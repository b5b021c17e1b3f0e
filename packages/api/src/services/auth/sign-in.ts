import { onlyRow } from "@dish/api/db/rows";
import { users } from "@dish/api/db/schema/users";
import type { VerifiedIdentity } from "@dish/api/platform/identity";
import { Problem } from "@dish/api/problem";
import { carryOverToNewAccount } from "@dish/api/services/account/carry-over";
import { getAccount } from "@dish/api/services/account/read";
import type { Context } from "@dish/api/services/core/context";
import { startSession } from "@dish/api/services/core/sessions";
import { holdFlaggedName } from "@dish/api/services/people/names";
import { dayForAgeCheck, isAdultOn } from "@dish/domain/auth/age";
import type * as endpoints from "@dish/domain/auth/endpoints";
import type { SignUp } from "@dish/domain/auth/sign-up";
import type { EndpointRequest, EndpointResponse } from "@dish/domain/http/endpoint";
import { eq } from "drizzle-orm";
import { keepGrant } from "./grants";
import { spendToken } from "./spend-token";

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

/** A refusal rolls back, so the same token can come again with the sign-up form. */
export async function openSession(
  context: Context,
  identity: VerifiedIdentity,
  request: EndpointRequest<typeof endpoints.openSession>["body"],
): Promise<EndpointResponse<typeof endpoints.openSession>> {
  const { subject, nonce, grant } = identity;
  if (nonce !== undefined && nonce !== request.nonce) {
    throw new Problem("invalid_token", "The nonce does not match the ID token's.");
  }
  if (!(await spendToken(context, identity, request.retryKey))) {
    throw new Problem("invalid_token", "This ID token was already used.");
  }
  const [known] = await context.db
    .select({ id: users.id })
    .from(users)
    .where(eq(users.authSubject, subject));
  const userId =
    known?.id ?? (request.signUp && (await createAccount(context, subject, request.signUp)));
  if (!userId) throw new Problem("no_account", "No account yet. Send `signUp` to make one.");
  if (grant) await keepGrant(context, userId, grant);
  return { token: await startSession(context, userId), user: await getAccount(context, userId) };
}
