import { invitations, meetJoins, meetMembers, meets } from "@dish/api/db/schema/meets";
import { users } from "@dish/api/db/schema/users";
import { areFriends, noBlockBetween, type UserRef } from "@dish/api/services/core/visibility";
import { DONE_AFTER_MS } from "@dish/domain/meets/schedule";
import { type MeetType, meetTypeRules } from "@dish/domain/meets/types";
import { addMs } from "@dish/domain/time/durations";
import { gt, type SQL, type SQLWrapper, sql } from "drizzle-orm";

// States are written as literals, so that the partial indexes serve prepared statements too.
export const meetIsOpen: SQL = sql`${meets.state} = 'open'`;
export const meetIsAnnounced: SQL = sql`${meets.state} in ('open', 'full')`;
export const meetIsUnfinished: SQL = sql`${meets.state} in ('draft', 'open', 'full')`;
export const invitationWaits: SQL = sql`${invitations.state} = 'sent'`;
export const invitationIsUnanswered: SQL = sql`${invitations.state} in ('sent', 'held')`;

/** Also false for a meet whose time is up but which the sweep has yet to reach. */
export function meetIsStillOn(now: Date): SQL {
  return sql`(${meetIsUnfinished} and ${gt(meets.startsAt, addMs(now, -DONE_AFTER_MS))})`;
}

export function isSeated(userId: UserRef, meetId: UserRef = meets.id): SQL {
  return sql`exists (
    select from ${meetMembers} as seat where seat.meet_id = ${meetId} and seat.user_id = ${userId}
  )`;
}

export function noBlockAtTable(userId: UserRef, meetId: string): SQL {
  return sql`not exists (
    select from ${meetMembers} as seat
    where seat.meet_id = ${meetId} and not ${noBlockBetween(userId, sql`seat.user_id`)}
  )`;
}

function isInAudience(userId: UserRef): SQL {
  return sql`case ${meets.audience}
    when 'open' then true
    when 'private' then ${areFriends(userId, meets.hostId)} or ${areFriends(userId, meets.coHostId)}
    else exists (
      select from ${invitations} as asked
      where asked.meet_id = ${meets.id} and asked.to_user_id = ${userId}
        and asked.state in ('sent', 'accepted', 'declined')
    )
  end`;
}

export function meetVisibleTo(userId: UserRef): SQL {
  return sql`(${meets.hostId} = ${userId} or (
    ${noBlockBetween(userId, meets.hostId)}
    and (${meets.coHostId} is null or ${noBlockBetween(userId, meets.coHostId)})
    and ((${meets.state} <> 'draft' and ${isInAudience(userId)}) or ${isSeated(userId)})
  ))`;
}

/** On `users`: a type that asks for it needs their tick. */
export function consentsTo(type: MeetType): SQL {
  return meetTypeRules[type].optIn ? sql`${type} = any(${users.meetTypes})` : sql`true`;
}

/** On `users`: someone who could take a seat, and may be asked to. */
export function isInvitable(meet: { id: string; type: MeetType }): SQL {
  return sql`(${users.closedAt} is null and ${users.suspensionReason} is null
    and ${consentsTo(meet.type)}
    and not ${isSeated(users.id, meet.id)}
    and ${noBlockAtTable(users.id, meet.id)}
    and not exists (
      select from ${meetJoins}
      where ${meetJoins.meetId} = ${meet.id} and ${meetJoins.userId} = ${users.id}
        and ${meetJoins.state} = 'barred'
    ))`;
}

/** On `meets`: one that a dish, a place or a pin shows to this person, whether or not it is full. */
export function meetIsComingFor(userId: UserRef, now: Date | SQLWrapper): SQL {
  return sql`(${meetIsAnnounced} and ${gt(meets.startsAt, now)} and ${meets.audience} <> 'unlisted'
    and ${meetVisibleTo(userId)})`;
}
