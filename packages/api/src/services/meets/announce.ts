import { onlyRow } from "@dish/api/db/rows";
import { dishes } from "@dish/api/db/schema/catalogue";
import { invitations, meetMembers, meets, seatWishes } from "@dish/api/db/schema/meets";
import { users } from "@dish/api/db/schema/users";
import type { Context } from "@dish/api/services/core/context";
import { notify, nudge } from "@dish/api/services/core/notify";
import { noBlockBetween } from "@dish/api/services/core/visibility";
import type { MeetChange } from "@dish/domain/meets/events";
import { and, eq, inArray, not, or, type SQL, sql } from "drizzle-orm";
import { invitationWaits, isClosedTo, isInAudience } from "./conditions";
import type { MeetRow } from "./lock";

interface News {
  change: MeetChange;
  to: string[];
  /** Who is named in it. */
  aboutUserId?: string;
  reason?: string;
  /** For what someone can do again and again. */
  repeatKey?: string;
}

export const invitationKey = (meet: MeetRow): string => `invitation:${meet.id}`;
export const seatKey = (meet: MeetRow, userId: string): string => `seat:${meet.id}:${userId}`;

export async function dishNameOf({ db }: Context, meet: MeetRow): Promise<string> {
  const rows = await db
    .select({ name: dishes.name })
    .from(dishes)
    .where(eq(dishes.id, meet.dishId));
  return onlyRow(rows).name;
}

async function whatWhoAndWhen(context: Context, meet: MeetRow, personId?: string) {
  const [person] = personId
    ? await context.db.select({ name: users.displayName }).from(users).where(eq(users.id, personId))
    : [];
  return {
    meetId: meet.id,
    dishName: await dishNameOf(context, meet),
    personName: person?.name,
    startsAt: meet.startsAt.toISOString(),
    timeZone: meet.timeZone,
  };
}

export function hostIdsOf({ hostId, coHostId }: MeetRow): string[] {
  return coHostId ? [hostId, coHostId] : [hostId];
}

export async function memberIdsOf({ db }: Context, meetId: string, where?: SQL): Promise<string[]> {
  const members = await db
    .select({ id: meetMembers.userId })
    .from(meetMembers)
    .where(and(eq(meetMembers.meetId, meetId), where))
    .orderBy(meetMembers.userId);
  return members.map(({ id }) => id);
}

/** People with no seat who may yet come: invited, in line or asking. `where` is on `users`. */
export async function hopefulIdsOf(
  { db }: Context,
  meetId: string,
  where?: SQL,
): Promise<string[]> {
  const hopefuls = sql`(
    select ${invitations.toUserId} from ${invitations}
      where ${invitations.meetId} = ${meetId} and ${invitationWaits}
    union select ${seatWishes.userId} from ${seatWishes} where ${seatWishes.meetId} = ${meetId}
  )`;
  const found = await db
    .select({ id: users.id })
    .from(users)
    .innerJoin(meets, eq(meets.id, meetId))
    .where(and(inArray(users.id, hopefuls), isInAudience(users.id), where));
  return found.map(({ id }) => id);
}

export async function tell(context: Context, meet: MeetRow, news: News): Promise<void> {
  if (news.to.length === 0) return;
  const { change, reason, aboutUserId, repeatKey } = news;
  const about = await whatWhoAndWhen(context, meet, aboutUserId);
  const event = { type: "meet.updated", change, reason, ...about } as const;
  await notify(context, ...news.to.map((userId) => ({ userId, event, aboutUserId, repeatKey })));
}

export function refreshScreens(
  context: Context,
  meet: MeetRow,
  userIds: string[],
  repeatKey?: string,
): Promise<void> {
  return nudge(context, userIds, { type: "meet.updated", meetId: meet.id }, { repeatKey });
}

async function announceTo(context: Context, meet: MeetRow, outsiders: string[], news?: News) {
  const watchers = [...(await memberIdsOf(context, meet.id)), ...outsiders];
  const untold = watchers.filter((id) => !news?.to.includes(id));
  await refreshScreens(
    context,
    meet,
    untold,
    news?.repeatKey && `${news.repeatKey}:${news.change}`,
  );
  if (news) await tell(context, meet, news);
}

/** Refreshes the screens of everyone who has a stake, and notifies those whom the news is for. */
export async function announceChange(context: Context, meet: MeetRow, news?: News): Promise<void> {
  await announceTo(context, meet, await hopefulIdsOf(context, meet.id), news);
}

/** For what only members can see. */
export function announceToTable(context: Context, meet: MeetRow, news?: News): Promise<void> {
  return announceTo(context, meet, [], news);
}

/** Someone came or went. A table that looks full to a person, and did before, stays quiet for them. */
export async function announceSeat(
  context: Context,
  meet: MeetRow,
  moverId: string,
  news: News,
): Promise<void> {
  const seesIt = or(not(isClosedTo(users.id, meet.id)), not(noBlockBetween(moverId, users.id)));
  await announceTo(context, meet, await hopefulIdsOf(context, meet.id, seesIt), {
    ...news,
    repeatKey: seatKey(meet, moverId),
  });
}

/** The invitations all come from one sender, or from none. */
export async function announceInvitations(
  context: Context,
  meet: MeetRow,
  sent: (typeof invitations.$inferSelect)[],
): Promise<void> {
  if (!sent[0]) return;
  const aboutUserId = sent[0].fromUserId ?? meet.hostId;
  const about = await whatWhoAndWhen(context, meet, aboutUserId);
  await notify(
    context,
    ...sent.map(({ id, toUserId }) => ({
      userId: toUserId,
      aboutUserId,
      repeatKey: invitationKey(meet),
      event: { type: "invitation.sent" as const, invitationId: id, ...about },
    })),
  );
  await refreshScreens(context, meet, hostIdsOf(meet));
}
