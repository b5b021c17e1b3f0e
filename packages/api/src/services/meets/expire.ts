import { invitations } from "@dish/api/db/schema/meets";
import type { Context } from "@dish/api/services/core/context";
import { moveCoins } from "@dish/api/services/core/ledger";
import { nudge } from "@dish/api/services/core/notify";
import { coinPrices } from "@dish/domain/coins/prices";
import { and, eq, type SQL } from "drizzle-orm";
import { invitationIsUnanswered } from "./conditions";

export async function expireInvitations(context: Context, where: SQL | undefined): Promise<void> {
  const expired = await context.db
    .update(invitations)
    .set({ state: "expired" })
    .where(and(where, invitationIsUnanswered))
    .returning({ toUserId: invitations.toUserId });
  await nudge(context, [...new Set(expired.map(({ toUserId }) => toUserId))]);
}

/** The ledger's reference makes each refund happen once, however often it is asked for. */
export async function refundInvitations(context: Context, where: SQL | undefined): Promise<void> {
  const paid = await context.db
    .select()
    .from(invitations)
    .where(and(where, eq(invitations.reason, "personal")))
    .orderBy(invitations.fromUserId);
  for (const { id, fromUserId, toUserId } of paid) {
    if (!fromUserId) continue;
    await moveCoins(context, {
      userId: fromUserId,
      delta: coinPrices.invite,
      kind: "refund",
      refId: toUserId,
      reference: `invitation-refund:${id}`,
    });
    await nudge(context, [fromUserId]);
  }
}
