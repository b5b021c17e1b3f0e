import { offsetOf, offsetPageOf, PAGE_LIMIT } from "@dish/api/db/paging";
import { carriedSuspensions } from "@dish/api/db/schema/people";
import { reviews } from "@dish/api/db/schema/reviews";
import { users } from "@dish/api/db/schema/users";
import { orNotFound } from "@dish/api/problem";
import { hideReplies, showReplies } from "@dish/api/services/business/replies";
import type { Context, ViewerContext } from "@dish/api/services/core/context";
import { notify } from "@dish/api/services/core/notify";
import { lockUser, saveUser } from "@dish/api/services/core/users";
import { leaveAllMeets } from "@dish/api/services/meets/leave-all";
import { logDecision } from "@dish/api/services/queue/log";
import type { List } from "@dish/domain/http/fields";
import type { Suspension } from "@dish/domain/people/endpoints";
import { and, desc, eq, gt, isNotNull } from "drizzle-orm";
import { lockClosedAccount } from "./closed-accounts";
import { stopRemovingReviews } from "./review-removals";

/** It reaches the person's next account, whether or not they have opened it yet. */
async function suspendClosedAccount(context: Context, id: string, reason: string): Promise<void> {
  const closed = await lockClosedAccount(context, id);
  if (!closed) return;
  if (closed.successorId) return suspend(context, closed.successorId, reason);
  await saveUser(context, id, { suspensionReason: reason, suspendedAt: context.now });
  await context.db
    .insert(carriedSuspensions)
    .values({ subjectHash: closed.subjectHash, reason })
    .onConflictDoUpdate({ target: carriedSuspensions.subjectHash, set: { reason } });
}

export async function suspend(context: Context, id: string, reason: string): Promise<void> {
  const { db, now } = context;
  if ((await lockUser(context, id)).closedAt) return suspendClosedAccount(context, id, reason);
  await saveUser(context, id, { suspensionReason: reason, suspendedAt: now });
  await leaveAllMeets(context, id);
  await hideReplies(context, id);
  await db
    .update(reviews)
    .set({ boostedUntil: null })
    .where(and(eq(reviews.authorId, id), gt(reviews.boostedUntil, now)));
  await notify(context, { userId: id, event: { type: "account.suspended", reason } });
}

export async function listSuspensions(
  { db }: Context,
  cursor: string | undefined,
): Promise<List<Suspension>> {
  const rows = await db
    .select()
    .from(users)
    .where(isNotNull(users.suspendedAt))
    .orderBy(desc(users.suspendedAt), users.id)
    .limit(PAGE_LIMIT)
    .offset(offsetOf(cursor));
  const suspensions = rows.flatMap(({ id, displayName, suspensionReason: reason, suspendedAt }) =>
    reason && suspendedAt
      ? { id, displayName, reason, suspendedAt: suspendedAt.toISOString() }
      : [],
  );
  return offsetPageOf(suspensions, cursor);
}

async function reinstate(context: Context, userId: string): Promise<void> {
  await stopRemovingReviews(context, userId);
  await showReplies(context, userId);
  await notify(context, { userId, event: { type: "account.reinstated" } });
}

async function dropCarriedSuspension(context: Context, userId: string): Promise<void> {
  const closed = await lockClosedAccount(context, userId);
  if (!closed) return;
  await context.db
    .delete(carriedSuspensions)
    .where(eq(carriedSuspensions.subjectHash, closed.subjectHash));
}

export async function liftSuspension(
  context: ViewerContext,
  userId: string,
  reason: string,
): Promise<void> {
  const [lifted] = await context.db
    .update(users)
    .set({ suspensionReason: null, suspendedAt: null })
    .where(and(eq(users.id, userId), isNotNull(users.suspensionReason)))
    .returning({ closedAt: users.closedAt });
  const { closedAt } = orNotFound(lifted, "suspended account");
  await (closedAt ? dropCarriedSuspension : reinstate)(context, userId);
  await logDecision(context, {
    action: "reinstate",
    targetType: "user",
    targetId: userId,
    personId: userId,
    reason,
  });
}
