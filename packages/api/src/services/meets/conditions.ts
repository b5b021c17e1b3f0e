import { invitations, meetJoins, meetMembers, meets, seatWishes } from "@dish/api/db/schema/meets";
import { blocks } from "@dish/api/db/schema/people";
import { users } from "@dish/api/db/schema/users";
import { areFriends, noBlockBetween, type UserRef } from "@dish/api/services/core/visibility";
import { FREE_JOINS, JOIN_WINDOW_MS } from "@dish/domain/meets/join-limit";
import { DONE_AFTER_MS } from "@dish/domain/meets/schedule";
import { type MeetType, meetTypeRules } from "@dish/domain/meets/types";
import { addMs } from "@dish/domain/time/durations";
import { and, eq, gt, ne, type SQL, type SQLWrapper, sql } from "drizzle-orm";
import { suitsHost } from "./dating";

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

/**
 * The tables where a block or a declined request keeps this person out. To them each is full, in
 * every answer, so that neither can be told from bad luck.
 */
export function isClosedTo(userId: UserRef, meetId: UserRef = meets.id): SQL {
  const avoided = sql`array(
    select blocked_id from ${blocks} where blocker_id = ${userId}
    union all select blocker_id from ${blocks} where blocked_id = ${userId}
  )`;
  return sql`${meetId}::uuid in (
    select meet_id from ${meetMembers} as seat where user_id = any(${avoided})
    union all select meet_id from ${seatWishes} as wish where user_id = any(${avoided}) and state = 'held'
    union all select meet_id from ${meetJoins} as past where user_id = ${userId} and declined
  )`;
}

export function wasRemoved(userId: UserRef, meetId: UserRef = meets.id): SQL {
  return sql`${meetId}::uuid in (
    select meet_id from ${meetJoins} as past where user_id = ${userId} and standing = 'barred'
  )`;
}

/** On `meets`: the seats that are neither taken nor kept for someone in line or asked to co-host. */
export function seatsFree(exceptFor?: UserRef): SQL<number> {
  const me = sql`${exceptFor ?? null}::uuid`;
  return sql`greatest(0, ${meets.seats} - ${meets.seatsTaken} - (
    select count(*) from ${seatWishes} as wish
    where wish.meet_id = ${meets.id} and wish.state = 'held' and wish.user_id is distinct from ${me}
  ) - case when ${meets.audience} <> 'private' then 0 else (
    select count(*) from ${invitations} as asked
    where asked.meet_id = ${meets.id} and asked.reason = 'co_host'
      and asked.state in ('sent', 'held') and asked.to_user_id is distinct from ${me}
  ) end)::int`;
}

/** On `meets`, for someone with no seat there. */
export function seatsFreeFor(userId: UserRef): SQL<number> {
  return sql`case when ${isClosedTo(userId)} then 0 else ${seatsFree(userId)} end`;
}

/** On `meets`. An invitation to a private meet outlasts the friendship, and this does not. */
export function isInAudience(userId: UserRef): SQL {
  return sql`case ${meets.audience}
    when 'open' then true
    when 'private' then ${areFriends(userId, meets.hostId)} or ${areFriends(userId, meets.coHostId)}
    else exists (
      select from ${invitations} as asked
      where asked.meet_id = ${meets.id} and asked.to_user_id = ${userId}
        and (asked.state in ('sent', 'accepted', 'declined') or ${meets.state} = 'cancelled')
    )
  end`;
}

export function meetVisibleTo(userId: UserRef): SQL {
  return sql`(${meets.hostId} = ${userId} or (
    ${noBlockBetween(userId, meets.hostId)}
    and (${meets.coHostId} is null or ${noBlockBetween(userId, meets.coHostId)})
    and ((${meets.state} <> 'draft' and ${isInAudience(userId)} and ${suitsHost(userId)})
      or ${isSeated(userId)})
  ))`;
}

/** On `users`: a type that asks for it needs their tick. */
export function consentsTo(type: MeetType): SQL {
  return meetTypeRules[type].optIn ? sql`${type} = any(${users.meetTypes})` : sql`true`;
}

/** On `users`: someone who could take a seat, and may be asked to. */
export function isInvitable(meet: { id: string; type: MeetType }): SQL {
  const suits = meetTypeRules[meet.type].optIn
    ? sql`(select ${suitsHost(users.id)} from ${meets} where ${meets.id} = ${meet.id})`
    : sql`true`;
  return sql`(${users.closedAt} is null and ${users.suspensionReason} is null
    and ${consentsTo(meet.type)} and ${suits}
    and not ${isSeated(users.id, meet.id)}
    and not ${isClosedTo(users.id, meet.id)}
    and not ${wasRemoved(users.id, meet.id)})`;
}

/**
 * Joins `invitations` to `users`, leaving out the secret ones: that an invitation went out by
 * itself tells where someone lives, or whom they hope to meet.
 */
export function knownInvitationTo(meet: { id: string; type: MeetType }): SQL | undefined {
  return and(
    eq(invitations.meetId, meet.id),
    eq(invitations.toUserId, users.id),
    ne(invitations.reason, "nearby"),
    meetTypeRules[meet.type].optIn ? ne(invitations.reason, "friends") : undefined,
  );
}

/** On `users`: the join limit would let them in. Coming back to a meet uses no second join. */
export function hasJoinFor(meetId: string, now: Date): SQL {
  const counted = and(eq(meetJoins.userId, users.id), eq(meetJoins.state, "counted"));
  const recent = gt(meetJoins.joinedAt, addMs(now, -JOIN_WINDOW_MS));
  return sql`(coalesce(${gt(users.premiumUntil, now)}, false)
    or exists (select from ${meetJoins} where ${counted} and ${meetJoins.meetId} = ${meetId})
    or (select count(*) from ${meetJoins} where ${counted} and ${recent}) < ${FREE_JOINS})`;
}

/** On `meets`: one that a dish, a place or a pin shows to this person, whether or not it is full. */
export function meetIsComingFor(userId: UserRef, now: Date | SQLWrapper): SQL {
  return sql`(${meetIsAnnounced} and ${gt(meets.startsAt, now)} and ${meets.audience} <> 'unlisted'
    and ${meetVisibleTo(userId)})`;
}
