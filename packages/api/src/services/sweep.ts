import { lte } from "drizzle-orm";
import { idempotentRequests, rateWindows } from "../db/schema/requests";
import { spentIdTokens } from "../db/schema/sessions";
import type { Platform } from "../platform/platform";
import { endIdleSessions } from "./auth/sessions";
import { businessSweeps } from "./business/sweeps";
import { type Context, contextOf } from "./context";
import { ageTrends } from "./dishes/sweeps";
import { purgeExpiredMedia } from "./media/purge";
import { meetSweeps } from "./meets/sweeps";
import { expireFriendLinks } from "./people/friend-links";

async function forgetOldRequests({ db, now }: Context): Promise<void> {
  await db.delete(idempotentRequests).where(lte(idempotentRequests.expiresAt, now));
  await db.delete(rateWindows).where(lte(rateWindows.endsAt, now));
  // Tokens are checked against the real time, so they are forgotten by it too.
  await db.delete(spentIdTokens).where(lte(spentIdTokens.expiresAt, new Date()));
}

/** Each runs outside a transaction, perhaps on several servers at once. */
const steps = [
  ...meetSweeps,
  ageTrends,
  ...businessSweeps,
  expireFriendLinks,
  endIdleSessions,
  forgetOldRequests,
  purgeExpiredMedia,
];

/** Does what is due, from the rows themselves, so it catches up after downtime. It never rejects. */
export async function sweep(platform: Platform): Promise<void> {
  for (const step of steps) {
    await step(contextOf(platform)).catch((error: unknown) =>
      platform.logger.error({ err: error }, `${step.name} failed`),
    );
  }
}
