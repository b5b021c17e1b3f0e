import type { Db } from "@dish/api/db/database";
import { invitations, meets, seatWishes } from "@dish/api/db/schema/meets";
import type { UserRef } from "@dish/api/services/core/visibility";
import type { Meet } from "@dish/domain/meets/meet";
import { takesRequests } from "@dish/domain/meets/types";
import { and, eq, sql } from "drizzle-orm";
import { seatsFreeFor, wasRemoved } from "./conditions";

/** Meets, each with where this person stands. Both what is shown and what is allowed come from it. */
export function selectStandings(db: Db, userId: UserRef) {
  return db
    .select({
      meet: meets,
      seatsFree: seatsFreeFor(userId),
      removed: sql<boolean>`${wasRemoved(userId)}`,
      invitedByHost: sql<boolean>`coalesce(${invitations.fromUserId} = ${meets.hostId}
        and ${invitations.state} in ('sent', 'accepted', 'declined'), false)`,
      wish: { state: seatWishes.state, heldUntil: seatWishes.heldUntil },
    })
    .from(meets)
    .leftJoin(invitations, and(eq(invitations.meetId, meets.id), eq(invitations.toUserId, userId)))
    .leftJoin(seatWishes, and(eq(seatWishes.meetId, meets.id), eq(seatWishes.userId, userId)));
}

export type Standing = Awaited<ReturnType<typeof selectStandings>>[number];

export function entryOf({ meet, removed, invitedByHost }: Standing): Meet["entry"] {
  if (removed) return "removed";
  return takesRequests(meet) && !invitedByHost ? "ask" : "join";
}
