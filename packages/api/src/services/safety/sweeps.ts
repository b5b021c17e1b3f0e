import { closedAccounts, formerVoices } from "@dish/api/db/schema/moderation-carried";
import { carriedBlocks, carriedSuspensions } from "@dish/api/db/schema/people";
import { users } from "@dish/api/db/schema/users";
import type { Context } from "@dish/api/services/core/context";
import {
  deleteDue,
  filledThePass,
  onePassOf,
  type SweepStep,
} from "@dish/api/services/core/sweep-step";
import { inTransaction } from "@dish/api/services/core/transaction";
import { addMs } from "@dish/domain/time/durations";
import { and, eq, inArray, isNotNull, lte, notExists } from "drizzle-orm";
import { HASHES_KEPT_MS } from "./closed-accounts";
import { continueDisowning } from "./disowning";
import { continueRemovingReviews } from "./review-removals";

function forgetFormerVoices(context: Context): Promise<boolean> {
  return deleteDue(context, formerVoices, lte(formerVoices.expiresAt, context.now));
}

function forgetClosedAccounts(outer: Context): Promise<boolean> {
  return inTransaction(outer, async ({ db, now }) => {
    const lapsed = await db
      .delete(closedAccounts)
      .where(onePassOf(closedAccounts, lte(closedAccounts.expiresAt, now)))
      .returning();
    if (lapsed.length === 0) return false;
    const hashes = lapsed.map(({ subjectHash }) => subjectHash);
    for (const carried of [carriedSuspensions, carriedBlocks]) {
      const closedSince = db
        .select()
        .from(closedAccounts)
        .where(eq(closedAccounts.subjectHash, carried.subjectHash));
      await db
        .delete(carried)
        .where(and(inArray(carried.subjectHash, hashes), notExists(closedSince)));
    }
    await db
      .update(users)
      .set({ suspensionReason: null, suspendedAt: null })
      .where(and(isNotNull(users.suspendedAt), lte(users.closedAt, addMs(now, -HASHES_KEPT_MS))));
    return filledThePass(lapsed);
  });
}

export const safetySweeps: SweepStep[] = [
  continueRemovingReviews,
  continueDisowning,
  forgetFormerVoices,
  forgetClosedAccounts,
];
