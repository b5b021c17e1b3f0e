import { invitations } from "@dish/api/db/schema/meets";
import { reviews } from "@dish/api/db/schema/reviews";
import { users } from "@dish/api/db/schema/users";
import type { ViewerContext } from "@dish/api/services/core/context";
import {
  avatarOfUser,
  avatars,
  personColumns,
  presentPerson,
} from "@dish/api/services/core/person";
import { areFriends, personVisibleTo, reviewIsApproved } from "@dish/api/services/core/visibility";
import { friendIdsOf, interestIsMutual, mutualInterestIdsOf } from "@dish/api/services/people/ties";
import type { List } from "@dish/domain/http/fields";
import type { Invitee } from "@dish/domain/meets/endpoints";
import { and, desc, eq, inArray, not, sql } from "drizzle-orm";
import { isSeated, knownInvitationTo } from "./conditions";
import { readVisibleMeet, requireSeat } from "./lock";

const LATEST_REVIEWERS = 20;
const MOST_SUGGESTED = 100;

/** Not filtered by anyone's preferences, which a list of names would give away. */
export async function listInvitees(context: ViewerContext, meetId: string): Promise<List<Invitee>> {
  const { db, viewer } = context;
  const meet = await requireSeat(context, await readVisibleMeet(context, meetId));
  const reviewers = db
    .select({ id: reviews.authorId })
    .from(reviews)
    .where(and(eq(reviews.dishId, meet.dishId), reviewIsApproved))
    .orderBy(desc(reviews.seq))
    .limit(LATEST_REVIEWERS);
  const candidates =
    meet.audience === "open"
      ? sql`(${friendIdsOf(viewer.id)} union ${mutualInterestIdsOf(viewer.id)} union ${reviewers})`
      : friendIdsOf(viewer.id);
  const tie = sql<Invitee["tie"]>`case
    when ${areFriends(viewer.id, users.id)} then 'friend'
    when ${interestIsMutual(viewer.id, users.id)} then 'mutual_interest'
    else 'reviewer' end`.as("tie");
  const rows = await db
    .select({ ...personColumns(viewer), tie, invitedBy: invitations.fromUserId })
    .from(users)
    .leftJoin(avatars, avatarOfUser)
    .leftJoin(invitations, knownInvitationTo(meet))
    .where(
      and(
        inArray(users.id, candidates),
        personVisibleTo(viewer.id),
        not(isSeated(users.id, meetId)),
      ),
    )
    .orderBy(tie, users.displayName, users.id)
    .limit(MOST_SUGGESTED);
  return {
    items: rows.map((row) => ({
      ...presentPerson(context, row),
      tie: row.tie,
      invited: row.invitedBy === viewer.id,
    })),
  };
}
