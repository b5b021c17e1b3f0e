import { blocks, carriedBlocks, carriedSuspensions } from "@dish/api/db/schema/people";
import { users } from "@dish/api/db/schema/users";
import type { Context } from "@dish/api/services/core/context";
import { keyedHashOf } from "@dish/api/services/core/secrets";
import type { UserRow } from "@dish/api/services/core/users";
import { eq, sql } from "drizzle-orm";

function subjectHashOf({ platform }: Context, authSubject: string): string {
  return keyedHashOf(platform.secret, "closed-account", authSubject);
}

/** So that closing is no way out of a suspension or a block. With neither, nothing is kept. */
export async function keepForNextAccount(context: Context, user: UserRow): Promise<void> {
  if (!user.authSubject) return;
  const subjectHash = subjectHashOf(context, user.authSubject);
  if (user.suspensionReason) {
    await context.db
      .insert(carriedSuspensions)
      .values({ subjectHash, reason: user.suspensionReason });
  }
  await context.db.insert(carriedBlocks).select(
    context.db
      .select({
        subjectHash: sql<string>`${subjectHash}::text`.as("subject_hash"),
        blockerId: blocks.blockerId,
      })
      .from(blocks)
      .where(eq(blocks.blockedId, user.id)),
  );
}

/** Call in the transaction that makes the account. */
export async function carryOverToNewAccount(
  context: Context,
  userId: string,
  authSubject: string,
): Promise<void> {
  const { db, now } = context;
  const subjectHash = subjectHashOf(context, authSubject);
  const [suspension] = await db
    .delete(carriedSuspensions)
    .where(eq(carriedSuspensions.subjectHash, subjectHash))
    .returning();
  if (suspension) {
    await db
      .update(users)
      .set({ suspensionReason: suspension.reason, suspendedAt: now })
      .where(eq(users.id, userId));
  }
  const carried = await db
    .delete(carriedBlocks)
    .where(eq(carriedBlocks.subjectHash, subjectHash))
    .returning();
  if (carried.length === 0) return;
  await db
    .insert(blocks)
    .values(carried.map(({ blockerId }) => ({ blockerId, blockedId: userId, createdAt: now })));
}
