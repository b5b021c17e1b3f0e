import { providerGrants } from "@dish/api/db/schema/sessions";
import type { VerifiedIdentity } from "@dish/api/platform/identity";
import type { Context } from "@dish/api/services/core/context";
import { onePassOf } from "@dish/api/services/core/sweep-step";
import { addMs, HOUR_MS } from "@dish/domain/time/durations";
import { eq, lte, sql } from "drizzle-orm";
import { seal, unseal } from "./sealed";

type Grant = NonNullable<VerifiedIdentity["grant"]>;

/** An hour apart, so for three days. */
const MOST_TRIES = 72;

export async function keepGrant(context: Context, userId: string, grant: Grant): Promise<void> {
  const sealed = await seal(context, "grant", grant);
  await context.db
    .insert(providerGrants)
    .values({ userId, sealed })
    .onConflictDoUpdate({ target: providerGrants.userId, set: { sealed } });
}

/** The sweep does it, so that closing never waits for the provider. */
export async function planRevocation({ db, now }: Context, userId: string): Promise<void> {
  await db.update(providerGrants).set({ revokeAt: now }).where(eq(providerGrants.userId, userId));
}

async function revoke(context: Context, sealed: string): Promise<void> {
  const grant = await unseal<Grant>(context, "grant", sealed);
  const provider = grant && context.platform.identity.relayed(grant.relayId);
  if (!provider) return;
  const { revokeUpstream } = await import("@dish/api/platform/sign-in/upstream");
  await revokeUpstream(provider, grant.refreshToken);
}

export async function revokeGrants(context: Context): Promise<boolean> {
  const { db, now, platform } = context;
  const [due] = await db
    .update(providerGrants)
    .set({ revokeAt: addMs(now, HOUR_MS), tries: sql`${providerGrants.tries} + 1` })
    .where(onePassOf(providerGrants, lte(providerGrants.revokeAt, now), 1))
    .returning();
  if (!due) return false;
  try {
    await revoke(context, due.sealed);
  } catch (error) {
    platform.logger.warn(`A closed account's sign-in was not revoked: ${(error as Error).message}`);
    if (due.tries < MOST_TRIES) return false;
  }
  await db.delete(providerGrants).where(eq(providerGrants.userId, due.userId));
  return true;
}
