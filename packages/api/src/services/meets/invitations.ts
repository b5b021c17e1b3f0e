import { beforeCursor, PAGE_LIMIT, pageOf } from "@dish/api/db/paging";
import { invitations, meets, seatWishes } from "@dish/api/db/schema/meets";
import { users } from "@dish/api/db/schema/users";
import { orNotFound } from "@dish/api/problem";
import type { ViewerContext } from "@dish/api/services/core/context";
import type { List } from "@dish/domain/http/fields";
import type { Invitation } from "@dish/domain/meets/meet";
import { and, desc, eq, gt, notExists, type SQL } from "drizzle-orm";
import { hostIdsOf, refreshScreens } from "./announce";
import { sendBatch } from "./batches";
import { callOff } from "./cancel";
import { invitationWaits, meetIsAnnounced, meetVisibleTo } from "./conditions";
import { lockMeets } from "./lock";
import { presentMeets } from "./present";
import { endWishes, passSeatsOn } from "./waitlist";

interface WaitingInvitation {
  seq: number;
  invitation: typeof invitations.$inferSelect;
  fromName: string | null;
}

export function waitingInvitations(
  { db, now, viewer }: ViewerContext,
  where: SQL | undefined,
): Promise<WaitingInvitation[]> {
  return db
    .select({
      seq: invitations.seq,
      invitation: invitations,
      fromName: users.displayName,
    })
    .from(invitations)
    .innerJoin(meets, eq(meets.id, invitations.meetId))
    .leftJoin(users, eq(users.id, invitations.fromUserId))
    .where(
      and(
        eq(invitations.toUserId, viewer.id),
        invitationWaits,
        meetIsAnnounced,
        gt(meets.startsAt, now),
        meetVisibleTo(viewer.id),
        where,
      ),
    )
    .orderBy(desc(invitations.seq))
    .limit(PAGE_LIMIT);
}

export function presentInvitation(waiting: WaitingInvitation): Omit<Invitation, "meet"> {
  const { id, meetId, toUserId, reason } = waiting.invitation;
  const paid = reason === "personal";
  return { id, meetId, toUserId, reason, paid, state: "sent", fromName: waiting.fromName };
}

export async function listInvitations(
  context: ViewerContext,
  cursor: string | undefined,
): Promise<List<Invitation>> {
  const unwished = notExists(
    context.db
      .select()
      .from(seatWishes)
      .where(and(eq(seatWishes.meetId, meets.id), eq(seatWishes.userId, context.viewer.id))),
  );
  const rows = await waitingInvitations(
    context,
    and(unwished, beforeCursor(invitations.seq, cursor)),
  );
  const { items, nextCursor } = pageOf(rows, presentInvitation);
  const shown = await presentMeets(
    context,
    items.map(({ meetId }) => meetId),
  );
  return {
    items: items.flatMap((item) =>
      shown.filter(({ id }) => id === item.meetId).map((meet) => ({ ...item, meet })),
    ),
    nextCursor,
  };
}

export async function declineInvitation(context: ViewerContext, id: string): Promise<void> {
  const { db, viewer } = context;
  const mine = and(eq(invitations.id, id), eq(invitations.toUserId, viewer.id));
  const [found] = await db.select({ meetId: invitations.meetId }).from(invitations).where(mine);
  const [meet] = await lockMeets(context, eq(meets.id, orNotFound(found, "invitation").meetId));
  const [declined] = await db
    .update(invitations)
    .set({ state: "declined" })
    .where(and(mine, invitationWaits))
    .returning({ reason: invitations.reason });
  if (!meet || !declined) return;
  await endWishes(context, meet, { where: eq(seatWishes.userId, viewer.id) });
  if (declined.reason === "planned" && meet.startsAt > context.now) {
    return callOff(context, meet, { byId: viewer.id, cause: "plan_declined" });
  }
  await passSeatsOn(context, meet);
  await refreshScreens(context, meet, hostIdsOf(meet));
  if (declined.reason !== "nearby") return;
  const stillOut = await db.$count(
    invitations,
    and(eq(invitations.meetId, meet.id), eq(invitations.reason, "nearby"), invitationWaits),
  );
  if (stillOut === 0) await sendBatch(context, meet);
}
