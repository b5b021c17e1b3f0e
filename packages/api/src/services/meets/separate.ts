import { invitations, seatWishes } from "@dish/api/db/schema/meets";
import type { Context, ViewerContext } from "@dish/api/services/core/context";
import { and, eq, inArray, or } from "drizzle-orm";
import { hostIdsOf, memberIdsOf, tell } from "./announce";
import { endPlansWith } from "./cancel";
import { isClosedTo } from "./conditions";
import { recallInvitations } from "./expire";
import { takeSeatFrom } from "./leave";
import { lockCurrentMeetsOf } from "./leave-all";
import type { MeetRow } from "./lock";
import { endWishes, passSeatsOn } from "./waitlist";

async function separateAtTable(
  context: Context,
  meet: MeetRow,
  pair: [string, string],
): Promise<void> {
  const [blockerId, blockedId] = pair;
  const stays = hostIdsOf(meet).find((id) => pair.includes(id));
  const seated = await memberIdsOf(context, meet.id);
  if (pair.every((id) => seated.includes(id))) {
    if (!stays)
      return tell(context, meet, {
        change: "blocked_guest",
        to: [blockerId],
        repeatKey: `blocked:${meet.id}`,
      });
    const goes = stays === blockerId ? blockedId : blockerId;
    const fate = meet.startsAt > context.now ? "given_back" : undefined;
    await takeSeatFrom(context, meet, goes, { fate, isTold: goes === blockedId });
    return;
  }
  const theirs = inArray(seatWishes.userId, pair);
  if (stays) await endWishes(context, meet, { where: theirs });
  await context.db
    .update(seatWishes)
    .set({ state: "waiting", heldUntil: null })
    .where(and(eq(seatWishes.meetId, meet.id), theirs, isClosedTo(seatWishes.userId, meet.id)));
  await passSeatsOn(context, meet);
}

/** What a block does to meets. The caller holds both people's row locks, as a join does its own. */
export async function separateInMeets(
  context: ViewerContext,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  await endPlansWith(context, blockedId, { tellsInvitee: false });
  const current = await lockCurrentMeetsOf(context, [blockerId, blockedId]);
  const invitationsFrom = (senderId: string, toUserId: string) => {
    const hosted = current.filter((meet) => hostIdsOf(meet).includes(senderId)).map(({ id }) => id);
    return and(
      eq(invitations.toUserId, toUserId),
      or(eq(invitations.fromUserId, senderId), inArray(invitations.meetId, hosted)),
    );
  };
  await recallInvitations(
    context,
    or(invitationsFrom(blockerId, blockedId), invitationsFrom(blockedId, blockerId)),
  );
  for (const meet of current) await separateAtTable(context, meet, [blockerId, blockedId]);
}
