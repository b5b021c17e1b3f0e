import { blocks, friendships, photoUnlocks } from "@dish/api/db/schema/people";
import { places } from "@dish/api/db/schema/places";
import { reviews } from "@dish/api/db/schema/reviews";
import { users } from "@dish/api/db/schema/users";
import { type SQL, type SQLWrapper, sql } from "drizzle-orm";

/** A user's id: a value, a column, or a prepared statement's placeholder. */
export type UserRef = string | SQLWrapper;

/** A viewer, or a prepared statement's placeholders for one. */
export interface ViewerRef {
  id: UserRef;
  premium: boolean | SQLWrapper;
}

export function noBlockBetween(one: UserRef, other: UserRef): SQL {
  return sql`${other}::uuid not in (
    select ${blocks.blockedId} from ${blocks} where ${blocks.blockerId} = ${one}
    union all select ${blocks.blockerId} from ${blocks} where ${blocks.blockedId} = ${one}
  )`;
}

export function areFriends(one: UserRef, other: UserRef): SQL {
  return sql`exists (
    select from ${friendships}
    where ${friendships.userA} = least(${one}::uuid, ${other}::uuid)
      and ${friendships.userB} = greatest(${one}::uuid, ${other}::uuid)
  )`;
}

export function personVisibleTo(viewerId: UserRef): SQL {
  return sql`(${users.closedAt} is null and ${users.suspensionReason} is null and ${noBlockBetween(viewerId, users.id)})`;
}

export function seesClearPhoto(viewer: ViewerRef, personId: UserRef): SQL<boolean> {
  return sql`(${viewer.premium} or ${personId}::uuid = ${viewer.id}
    or ${areFriends(viewer.id, personId)} or exists (
      select from ${photoUnlocks}
      where ${photoUnlocks.viewerId} = ${viewer.id} and ${photoUnlocks.targetId} = ${personId}
    ))`;
}

/** Written as a literal, so that the partial indexes serve prepared statements too. */
export const reviewIsApproved: SQL = sql`${reviews.status} = 'approved'`;

export function reviewPublishedTo(viewerId: UserRef): SQL {
  return sql`(${reviewIsApproved} and ${noBlockBetween(viewerId, reviews.authorId)})`;
}

export function reviewVisibleTo(viewerId: UserRef): SQL {
  return sql`(${reviews.authorId} = ${viewerId} or ${reviewPublishedTo(viewerId)})`;
}

/** Closed places too, which keep their page. */
export function placeKnownTo(viewerId: UserRef): SQL {
  return sql`(${places.proposedBy} is null or ${places.proposedBy} = ${viewerId})`;
}

export function placeVisibleTo(viewerId: UserRef): SQL {
  return sql`(${places.closedAt} is null and ${placeKnownTo(viewerId)})`;
}
