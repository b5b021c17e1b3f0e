import { closedAccounts } from "@dish/api/db/schema/moderation-carried";
import type { Context } from "@dish/api/services/core/context";
import { keyedHashOf } from "@dish/api/services/core/secrets";
import { DAY_MS } from "@dish/domain/time/durations";
import { eq } from "drizzle-orm";

/** The privacy page states this time. */
export const HASHES_KEPT_MS = 730 * DAY_MS;

export function subjectHashOf({ platform }: Context, authSubject: string): string {
  return keyedHashOf(platform.secret, "closed-account", authSubject);
}

export function accountHashOf({ platform }: Context, userId: string): string {
  return keyedHashOf(platform.secret, "closed-account-id", userId);
}

/** Locked, so that a decision about it and a sign-up with its sign-in take turns. */
export async function lockClosedAccount(
  context: Context,
  userId: string,
): Promise<typeof closedAccounts.$inferSelect | undefined> {
  const [closed] = await context.db
    .select()
    .from(closedAccounts)
    .where(eq(closedAccounts.accountHash, accountHashOf(context, userId)))
    .for("update");
  return closed;
}
