import { reports } from "@dish/api/db/schema/moderation";
import { closedAccounts } from "@dish/api/db/schema/moderation-carried";
import { blocks, carriedBlocks, carriedSuspensions } from "@dish/api/db/schema/people";
import { users } from "@dish/api/db/schema/users";
import type { Context } from "@dish/api/services/core/context";
import { saveUser, type UserRow } from "@dish/api/services/core/users";
import { keepJoins, restoreJoins } from "@dish/api/services/meets/carry-over";
import { pauseHosting } from "@dish/api/services/meets/hosting-pause";
import { reportIsOpen } from "@dish/api/services/queue/reports";
import {
  accountHashOf,
  HASHES_KEPT_MS,
  subjectHashOf,
} from "@dish/api/services/safety/closed-accounts";
import { addMs } from "@dish/domain/time/durations";
import { and, eq, isNotNull, sql } from "drizzle-orm";

/** So that closing is no way out of a suspension, a block, a report, a bar or the join limit. */
export async function keepForNextAccount(context: Context, user: UserRow): Promise<void> {
  if (!user.authSubject) return;
  const { db, now } = context;
  const subjectHash = subjectHashOf(context, user.authSubject);
  await keepJoins(context, user.id, subjectHash);
  await pauseHosting(context, user);
  await db
    .update(closedAccounts)
    .set({ successorId: null })
    .where(eq(closedAccounts.subjectHash, subjectHash));
  if (user.suspensionReason) {
    await db.insert(carriedSuspensions).values({ subjectHash, reason: user.suspensionReason });
  }
  const blockers = await db
    .insert(carriedBlocks)
    .select(
      db
        .select({
          subjectHash: sql<string>`${subjectHash}::text`.as("subject_hash"),
          blockerId: blocks.blockerId,
        })
        .from(blocks)
        .where(eq(blocks.blockedId, user.id)),
    )
    .returning();
  const openReports = await db.$count(reports, and(eq(reports.personId, user.id), reportIsOpen));
  if (!user.suspensionReason && blockers.length === 0 && openReports === 0) return;
  await db.insert(closedAccounts).values({
    accountHash: accountHashOf(context, user.id),
    subjectHash,
    expiresAt: addMs(now, HASHES_KEPT_MS),
  });
}

/** The new account takes the closed one's place among the suspended. */
async function unlistClosedAccounts(context: Context, accountHashes: string[]): Promise<void> {
  const listed = await context.db
    .select({ id: users.id })
    .from(users)
    .where(and(isNotNull(users.suspendedAt), isNotNull(users.closedAt)));
  for (const { id } of listed) {
    if (!accountHashes.includes(accountHashOf(context, id))) continue;
    await saveUser(context, id, { suspensionReason: null, suspendedAt: null });
  }
}

/** Call in the transaction that makes the account. */
export async function carryOverToNewAccount(
  context: Context,
  userId: string,
  authSubject: string,
): Promise<void> {
  const { db, now } = context;
  const subjectHash = subjectHashOf(context, authSubject);
  await restoreJoins(context, userId, subjectHash);
  const earlier = await db
    .update(closedAccounts)
    .set({ successorId: userId })
    .where(eq(closedAccounts.subjectHash, subjectHash))
    .returning();
  const [suspension] = await db
    .delete(carriedSuspensions)
    .where(eq(carriedSuspensions.subjectHash, subjectHash))
    .returning();
  if (suspension) {
    await saveUser(context, userId, { suspensionReason: suspension.reason, suspendedAt: now });
    await unlistClosedAccounts(
      context,
      earlier.map(({ accountHash }) => accountHash),
    );
  }
  const carried = await db
    .delete(carriedBlocks)
    .where(eq(carriedBlocks.subjectHash, subjectHash))
    .returning();
  if (carried.length === 0) return;
  await db.insert(blocks).values(
    carried.map(({ blockerId }) => ({
      blockerId,
      blockedId: userId,
      inherited: true,
      createdAt: now,
    })),
  );
}
