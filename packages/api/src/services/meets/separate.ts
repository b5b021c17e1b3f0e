import { invitations } from "@dish/api/db/schema/meets";
import type { Context } from "@dish/api/services/core/context";
import { and, eq, inArray, or } from "drizzle-orm";
import { announceChange, hostIdsOf, memberIdsOf, tell } from "./announce";
import { expireInvitations } from "./expire";
import { lockCurrentMeetsOf } from "./leave-all";
import type { MeetRow } from "./lock";
import { unseat } from "./seats";

async function separateAtTable(
  context: Context,
  meet: MeetRow,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  const pair = [blockerId, blockedId];
  const seated = await memberIdsOf(context, meet.id);
  if (!pair.every((id) => seated.includes(id))) return;
  const stays = hostIdsOf(meet).find((id) => pair.includes(id));
  if (!stays) return tell(context, meet, { change: "blocked_guest", to: [blockerId] });

  const goes = stays === blockerId ? blockedId : blockerId;
  const joinState = meet.startsAt > context.now ? "given_back" : undefined;
  const without = await unseat(context, meet, goes, joinState);
  // The same words as for a removal, so that they learn not to come and nothing of the block.
  await announceChange(context, without, {
    change: "seat_lost",
    to: goes === blockedId ? [goes] : [],
  });
}

/** What a block does to meets. The caller holds both people's row locks, as a join does its own. */
export async function separateInMeets(
  context: Context,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  const current = await lockCurrentMeetsOf(context, [blockerId, blockedId]);
  const invitationsFrom = (senderId: string, toUserId: string) => {
    const hosted = current.filter((meet) => hostIdsOf(meet).includes(senderId)).map(({ id }) => id);
    return and(
      eq(invitations.toUserId, toUserId),
      or(eq(invitations.fromUserId, senderId), inArray(invitations.meetId, hosted)),
    );
  };
  await expireInvitations(
    context,
    or(invitationsFrom(blockerId, blockedId), invitationsFrom(blockedId, blockerId)),
  );
  for (const meet of current) await separateAtTable(context, meet, blockerId, blockedId);
}
