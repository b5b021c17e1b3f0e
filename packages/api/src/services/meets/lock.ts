import { invitations, meetMembers, meets } from "@dish/api/db/schema/meets";
import { users } from "@dish/api/db/schema/users";
import { orNotFound, Problem } from "@dish/api/problem";
import type { Context, ViewerContext } from "@dish/api/services/core/context";
import { lockOwnAccount } from "@dish/api/services/core/users";
import type { MemberRole } from "@dish/domain/meets/meet";
import { isOver } from "@dish/domain/meets/meet";
import { DONE_AFTER_MS } from "@dish/domain/meets/schedule";
import { addMs } from "@dish/domain/time/durations";
import { and, eq, inArray, type SQL, sql } from "drizzle-orm";
import { meetVisibleTo } from "./conditions";

export type MeetRow = typeof meets.$inferSelect;

/** Everything that changes a meet, its seats or its invitations holds this lock. */
export function lockMeets({ db }: Context, where: SQL | undefined): Promise<MeetRow[]> {
  return db.select().from(meets).where(where).orderBy(meets.id).for("no key update");
}

/**
 * People are locked before a meet, in the order of their ids. These are all whom its end may
 * refund or count: its members and whoever paid for an invitation to it.
 */
export async function lockPeopleOf(
  { db }: Context,
  meetId: string,
  ...others: string[]
): Promise<void> {
  const involved = sql`(
    select ${meetMembers.userId} from ${meetMembers} where ${meetMembers.meetId} = ${meetId}
    union select ${invitations.fromUserId} from ${invitations}
      where ${invitations.meetId} = ${meetId} and ${invitations.reason} = 'personal'
    union select unnest(${`{${others}}`}::text::uuid[])
  )`;
  await db
    .select({ id: users.id })
    .from(users)
    .where(inArray(users.id, involved))
    .orderBy(users.id)
    .for("no key update");
}

export async function roleIn(
  { db }: Context,
  meetId: string,
  userId: string,
): Promise<MemberRole | undefined> {
  const [member] = await db
    .select({ role: meetMembers.role })
    .from(meetMembers)
    .where(and(eq(meetMembers.meetId, meetId), eq(meetMembers.userId, userId)));
  return member?.role;
}

export async function lockVisibleMeet(context: ViewerContext, id: string): Promise<MeetRow> {
  const [meet] = await lockMeets(context, and(eq(meets.id, id), meetVisibleTo(context.viewer.id)));
  return orNotFound(meet, "meet");
}

export async function readVisibleMeet({ db, viewer }: ViewerContext, id: string): Promise<MeetRow> {
  const [meet] = await db
    .select()
    .from(meets)
    .where(and(eq(meets.id, id), meetVisibleTo(viewer.id)));
  return orNotFound(meet, "meet");
}

export async function requireSeat(context: ViewerContext, meet: MeetRow): Promise<MeetRow> {
  if (await roleIn(context, meet.id, context.viewer.id)) return meet;
  throw new Problem("forbidden", "Only someone with a seat can do this.");
}

export async function lockMeetAsMember(context: ViewerContext, id: string): Promise<MeetRow> {
  return requireSeat(context, await lockVisibleMeet(context, id));
}

export async function lockMeetAsHost(
  context: ViewerContext,
  id: string,
  ...others: string[]
): Promise<MeetRow> {
  if ((await readVisibleMeet(context, id)).hostId !== context.viewer.id) {
    throw new Problem("forbidden", "Only the host can do this.");
  }
  await lockPeopleOf(context, id, ...others);
  await lockOwnAccount(context);
  return lockVisibleMeet(context, id);
}

export function refuseIfOver(meet: MeetRow, now: Date): void {
  const timeIsUp = addMs(meet.startsAt, DONE_AFTER_MS) <= now;
  if (timeIsUp || isOver(meet.state)) {
    throw new Problem("meet_closed", "This meet is over or was cancelled.");
  }
}

export function refuseIfStarted(meet: MeetRow, now: Date): void {
  refuseIfOver(meet, now);
  if (meet.startsAt <= now) throw new Problem("meet_closed", "This meet has already started.");
}

export function refuseUnlessOpenToGuests(meet: MeetRow, now: Date): void {
  refuseIfStarted(meet, now);
  if (meet.state === "draft") throw new Problem("meet_closed", "This meet is not open yet.");
}

export function meetFull(): Problem {
  return new Problem("meet_full", "Every seat is taken.");
}
