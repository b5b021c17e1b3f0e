import { setImmediate as letOthersRun } from "node:timers/promises";
import { idempotentRequests, rateWindows } from "@dish/api/db/schema/requests";
import { spentIdTokens } from "@dish/api/db/schema/sessions";
import type { Platform } from "@dish/api/platform/platform";
import { recountMeals } from "@dish/api/services/achievements/challenges/settle";
import { tellOfUsefulDishes } from "@dish/api/services/achievements/discoverers";
import { revokeGrants } from "@dish/api/services/auth/grants";
import { businessSweeps } from "@dish/api/services/business/sweeps";
import { type Context, contextOf } from "@dish/api/services/core/context";
import { endIdleSessions } from "@dish/api/services/core/sessions";
import { deleteDue, type SweepStep } from "@dish/api/services/core/sweep-step";
import { ageTrends } from "@dish/api/services/dishes/sweeps";
import { purgeExpiredMedia } from "@dish/api/services/media/purge";
import { meetSweeps } from "@dish/api/services/meets/sweeps";
import { remindModerators } from "@dish/api/services/moderation/sweeps";
import { expireFriendLinks } from "@dish/api/services/people/friend-links";
import { safetySweeps } from "@dish/api/services/safety/sweeps";
import { storeSweeps } from "@dish/api/services/shop/store-news";
import { lte } from "drizzle-orm";
import { finishMeets } from "./finish-meets";

function forgetOldRequests(context: Context): Promise<boolean> {
  return deleteDue(context, idempotentRequests, lte(idempotentRequests.expiresAt, context.now));
}

function forgetRateWindows(context: Context): Promise<boolean> {
  return deleteDue(context, rateWindows, lte(rateWindows.endsAt, context.now));
}

/** Tokens are checked against the real time, so they are forgotten by it too. */
function forgetSpentTokens(context: Context): Promise<boolean> {
  return deleteDue(context, spentIdTokens, lte(spentIdTokens.expiresAt, new Date()));
}

const steps: SweepStep[] = [
  ...meetSweeps,
  finishMeets,
  recountMeals,
  tellOfUsefulDishes,
  ageTrends,
  ...storeSweeps,
  ...businessSweeps,
  ...safetySweeps,
  remindModerators,
  expireFriendLinks,
  endIdleSessions,
  revokeGrants,
  forgetOldRequests,
  forgetRateWindows,
  forgetSpentTokens,
  purgeExpiredMedia,
];

/**
 * Does what is due, from the rows themselves, so it catches up after downtime. Every step has a
 * turn in every round, so none waits behind another's backlog. It never rejects.
 */
export async function sweep(platform: Platform, stopping?: AbortSignal): Promise<void> {
  const working = new Set(steps);
  for (let moreIsDue = true; moreIsDue; ) {
    moreIsDue = false;
    for (const step of working) {
      // The embedded database answers without yielding, so requests and signals would never get in.
      await letOthersRun();
      if (stopping?.aborted) return;
      try {
        if (await step(contextOf(platform))) moreIsDue = true;
      } catch (error) {
        platform.logger.error({ err: error }, `${step.name} failed`);
        working.delete(step);
      }
    }
  }
}
