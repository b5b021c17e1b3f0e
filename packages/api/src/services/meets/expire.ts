import { invitations } from "@dish/api/db/schema/meets";
import { notifications } from "@dish/api/db/schema/notifications";
import type { Context } from "@dish/api/services/core/context";
import { moveCoins } from "@dish/api/services/core/ledger";
import { nudge } from "@dish/api/services/core/notify";
import { coinPrices } from "@dish/domain/coins/prices";
import { and, eq, inArray, type SQL, sql } from "drizzle-orm";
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

/** For invitations that lose their worth before they are answered: the paid ones are refunded. */
export async function recallInvitations(context: Context, where: SQL | undefined): Promise<void> {
  await refundInvitations(context, and(where, invitationIsUnanswered));
  await expireInvitations(context, where);
}

/** As if they had never been sent, so that the same people can be invited afresh. */
export async function unsendInvitations(context: Context, where: SQL | undefined): Promise<void> {
  const unanswered = and(where, invitationIsUnanswered);
  await refundInvitations(context, unanswered);
  await dropNoticesOf(context, await context.db.delete(invitations).where(unanswered).returning());
}

export async function dropNoticesOf(
  context: Context,
  gone: { id: string; toUserId: string }[],
): Promise<void> {
  if (gone.length === 0) return;
  const people = gone.map(({ toUserId }) => toUserId);
  const ids = gone.map(({ id }) => id);
  await context.db
    .delete(notifications)
    .where(
      and(
        inArray(notifications.userId, people),
        inArray(sql`${notifications.event} ->> 'invitationId'`, ids),
      ),
    );
  await nudge(context, people);
}
