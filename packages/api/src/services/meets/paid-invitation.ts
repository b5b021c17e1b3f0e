import { onlyRow } from "@dish/api/db/rows";
import { invitations, meets } from "@dish/api/db/schema/meets";
import { users } from "@dish/api/db/schema/users";
import { orNotFound, Problem } from "@dish/api/problem";
import type { ViewerContext } from "@dish/api/services/core/context";
import { moveCoins } from "@dish/api/services/core/ledger";
import { personVisibleTo } from "@dish/api/services/core/visibility";
import { lockPair } from "@dish/api/services/people/lock-pair";
import { coinPrices } from "@dish/domain/coins/prices";
import { and, eq, sql } from "drizzle-orm";
import { announceInvitations } from "./announce";
import { hasJoinFor, isInvitable, knownInvitationTo, meetVisibleTo, seatsFree } from "./conditions";
import { dropNoticesOf } from "./expire";
import { lockMeetAsMember, meetFull, refuseUnlessOpenToGuests } from "./lock";

function refuseIfShort(coins: number): void {
  const price = coinPrices.invite;
  if (coins >= price) return;
  const detail = `This costs ${price} coins and you have ${coins}.`;
  throw new Problem("insufficient_coins", detail, { extra: { price, coins } });
}

/** Charges only for an invitation that is delivered. */
export async function sendPaidInvitation(
  context: ViewerContext,
  meetId: string,
  toUserId: string,
): Promise<void> {
  const { db, now, viewer } = context;
  // The invitee too, whose closing or block then comes wholly before or after.
  const { self } = await lockPair(context, toUserId);
  const meet = await lockMeetAsMember(context, meetId);
  const [found] = await db
    .select({
      reachable: sql<boolean>`${isInvitable(meet)} and ${meetVisibleTo(users.id)} and ${hasJoinFor(meetId, now)}`,
      free: seatsFree(),
      earlierId: invitations.id,
    })
    .from(users)
    .innerJoin(meets, eq(meets.id, meetId))
    .leftJoin(invitations, knownInvitationTo(meet))
    .where(and(eq(users.id, toUserId), personVisibleTo(viewer.id)));
  const { reachable, free, earlierId } = orNotFound(found, "person");
  refuseUnlessOpenToGuests(meet, now);
  if (free === 0) throw meetFull();
  // Or a refusal would tell of the person's preferences to someone with nothing to spend.
  refuseIfShort(self.coins);
  // First, or one invitation would let its sender watch the person's reach change for nothing.
  if (earlierId) throw new Problem("already_invited", "This person has already been invited.");
  if (!reachable) throw new Problem("cannot_invite", "This person cannot be invited to this meet.");

  // It replaces a secret one, which a refusal would give away.
  const personal = {
    fromUserId: viewer.id,
    reason: "personal",
    state: "sent",
    createdAt: now,
  } as const;
  const sent = await db
    .insert(invitations)
    .values({ meetId, toUserId, ...personal })
    .onConflictDoUpdate({ target: [invitations.meetId, invitations.toUserId], set: personal })
    .returning();
  const { id } = onlyRow(sent);
  await dropNoticesOf(context, sent);
  await moveCoins(context, {
    userId: viewer.id,
    delta: -coinPrices.invite,
    kind: "invite",
    refId: toUserId,
    reference: `invitation:${id}`,
  });
  await announceInvitations(context, meet, sent);
}
