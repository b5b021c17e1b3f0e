import { spentIdTokens } from "@dish/api/db/schema/sessions";
import type { VerifiedIdentity } from "@dish/api/platform/identity";
import type { Context } from "@dish/api/services/core/context";
import { hashOf } from "@dish/api/services/core/secrets";
import { sql } from "drizzle-orm";

/** False if it was used before, unless by whoever holds `retryKey`, whose answer was lost. */
export async function spendToken(
  { db }: Context,
  { tokenId, expiresAt }: Pick<VerifiedIdentity, "tokenId" | "expiresAt">,
  retryKey?: string,
): Promise<boolean> {
  const spent = await db
    .insert(spentIdTokens)
    .values({ tokenHash: hashOf(tokenId), expiresAt, retryHash: retryKey && hashOf(retryKey) })
    .onConflictDoUpdate({
      target: spentIdTokens.tokenHash,
      set: { expiresAt },
      setWhere: sql`${spentIdTokens.retryHash} = excluded.retry_hash`,
    })
    .returning();
  return spent.length > 0;
}
