import { idempotentRequests, rateWindows } from "@dish/api/db/schema/requests";
import { spentIdTokens } from "@dish/api/db/schema/sessions";
import type { Platform } from "@dish/api/platform/platform";
import { businessSweeps } from "@dish/api/services/business/sweeps";
import { type Context, contextOf } from "@dish/api/services/core/context";
import { endIdleSessions } from "@dish/api/services/core/sessions";
import { ageTrends } from "@dish/api/services/dishes/sweeps";
import { purgeExpiredMedia } from "@dish/api/services/media/purge";
import { meetSweeps } from "@dish/api/services/meets/sweeps";
import { expireFriendLinks } from "@dish/api/services/people/friend-links";
import { lte } from "drizzle-orm";
import { finishMeets } from "./finish-meets";

async function forgetOldRequests({ db, now }: Context): Promise<void> {
  await db.delete(idempotentRequests).where(lte(idempotentRequests.expiresAt, now));
  await db.delete(rateWindows).where(lte(rateWindows.endsAt, now));
  // Tokens are checked against the real time, so they are forgotten by it too.
  await db.delete(spentIdTokens).where(lte(spentIdTokens.expiresAt, new Date()));
}

/** Each runs outside a transaction, perhaps on several servers at once. */
const steps = [
  ...meetSweeps,
  finishMeets,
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
