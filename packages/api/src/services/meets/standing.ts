import { isOneOf } from "@dish/api/db/columns";
import { invitations, meets, seatWishes } from "@dish/api/db/schema/meets";
import type { UserRef } from "@dish/api/services/core/visibility";
import type { Meet } from "@dish/domain/meets/meet";
import { optInMeetTypes, takesRequests } from "@dish/domain/meets/types";
import { and, eq, type SQL, sql } from "drizzle-orm";
import { seatsFreeFor, wasRemoved } from "./conditions";

export function wishOfPerson(userId: UserRef): SQL | undefined {
  return and(eq(seatWishes.meetId, meets.id), eq(seatWishes.userId, userId));
}

/**
 * Where a person stands at a meet, from which come both what is shown and what is allowed. Select
 * these from `meets` with `.leftJoin(seatWishes, wishOfPerson(userId))`.
 */
export function standingColumns(userId: UserRef) {
  return {
    seatsFree: seatsFreeFor(userId),
    removed: sql<boolean>`${wasRemoved(userId)}`,
    invitedByHost: sql<boolean>`${isOneOf(meets.type, optInMeetTypes)} and exists (
      select from ${invitations}
      where ${invitations.meetId} = ${meets.id} and ${invitations.toUserId} = ${userId}
        and ${invitations.fromUserId} = ${meets.hostId}
        and ${invitations.state} in ('sent', 'accepted', 'declined')
    )`,
    wish: seatWishes.state,
  };
}

export function entryOf(
  meet: Pick<Meet, "type" | "choices">,
  { removed, invitedByHost }: { removed: boolean; invitedByHost: boolean },
): Meet["entry"] {
  if (removed) return "removed";
  return takesRequests(meet) && !invitedByHost ? "ask" : "join";
}
