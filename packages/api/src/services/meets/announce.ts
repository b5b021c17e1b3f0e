import { onlyRow } from "@dish/api/db/rows";
import { dishes } from "@dish/api/db/schema/catalogue";
import { invitations, meetMembers } from "@dish/api/db/schema/meets";
import type { Context } from "@dish/api/services/core/context";
import { notify, nudge } from "@dish/api/services/core/notify";
import type { MeetChange } from "@dish/domain/meets/events";
import { and, eq } from "drizzle-orm";
import { invitationWaits } from "./conditions";
import type { MeetRow } from "./lock";

interface News {
  change: MeetChange;
  to: string[];
  aboutUserId?: string;
  reason?: string;
}

export async function dishNameOf({ db }: Context, meet: MeetRow): Promise<string> {
  const rows = await db
    .select({ name: dishes.name })
    .from(dishes)
    .where(eq(dishes.id, meet.dishId));
  return onlyRow(rows).name;
}

export function hostIdsOf({ hostId, coHostId }: MeetRow): string[] {
  return coHostId ? [hostId, coHostId] : [hostId];
}

export async function memberIdsOf({ db }: Context, meetId: string): Promise<string[]> {
  const members = await db
    .select({ id: meetMembers.userId })
    .from(meetMembers)
    .where(eq(meetMembers.meetId, meetId))
    .orderBy(meetMembers.userId);
  return members.map(({ id }) => id);
}

export async function tell(context: Context, meet: MeetRow, news: News): Promise<void> {
  if (news.to.length === 0) return;
  const { change, reason, aboutUserId } = news;
  const dishName = await dishNameOf(context, meet);
  const event = { type: "meet.updated", meetId: meet.id, change, dishName, reason } as const;
  await notify(context, ...news.to.map((userId) => ({ userId, event, aboutUserId })));
}

/** Refreshes the screens of everyone seated or invited, and notifies those whom the news is for. */
export async function announceChange(context: Context, meet: MeetRow, news?: News): Promise<void> {
  const invited = await context.db
    .select({ id: invitations.toUserId })
    .from(invitations)
    .where(and(eq(invitations.meetId, meet.id), invitationWaits));
  const watchers = [...(await memberIdsOf(context, meet.id)), ...invited.map(({ id }) => id)];
  await nudge(
    context,
    watchers.filter((id) => !news?.to.includes(id)),
    { type: "meet.updated", meetId: meet.id },
  );
  if (news) await tell(context, meet, news);
}

export async function announceInvitations(
  context: Context,
  meet: MeetRow,
  sent: (typeof invitations.$inferSelect)[],
): Promise<void> {
  if (sent.length === 0) return;
  const dishName = await dishNameOf(context, meet);
  await notify(
    context,
    ...sent.map(({ id, toUserId, fromUserId }) => ({
      userId: toUserId,
      aboutUserId: fromUserId ?? meet.hostId,
      event: { type: "invitation.sent" as const, invitationId: id, meetId: meet.id, dishName },
    })),
  );
  await nudge(context, hostIdsOf(meet), { type: "meet.updated", meetId: meet.id });
}
