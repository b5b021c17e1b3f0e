import { onlyRow } from "@dish/api/db/rows";
import { invitations, meets } from "@dish/api/db/schema/meets";
import { blocks } from "@dish/api/db/schema/people";
import { users } from "@dish/api/db/schema/users";
import { orNotFound } from "@dish/api/problem";
import { badgesOf } from "@dish/api/services/core/badges";
import type { ViewerContext } from "@dish/api/services/core/context";
import { isAnnounced, type MeetDetail } from "@dish/domain/meets/meet";
import { meetTypeRules } from "@dish/domain/meets/types";
import { and, count, eq, ne } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { invitationIsUnanswered, isSeated } from "./conditions";
import { presentInvitation, waitingInvitations } from "./invitations";
import { type MeetRow, readVisibleMeet } from "./lock";
import { presentMeets } from "./present";

const host = alias(users, "host");

async function aboutHost({ db, viewer }: ViewerContext, meet: MeetRow) {
  const { hostBadges, theirs, mine } = onlyRow(
    await db
      .select({
        hostBadges: badgesOf(host.id),
        theirs: host.cuisineLikes,
        mine: users.cuisineLikes,
      })
      .from(host)
      .innerJoin(users, eq(users.id, viewer.id))
      .where(eq(host.id, meet.hostId)),
  );
  const compares = meetTypeRules[meet.type].showsSharedTastes && meet.hostId !== viewer.id;
  const shared = compares ? mine.filter((cuisine) => theirs.includes(cuisine)) : [];
  return { hostBadges, sharedCuisines: shared.sort() };
}

async function invitationCounts({ db }: ViewerContext, meetId: string) {
  const groups = await db
    .select({ state: invitations.state, size: count() })
    .from(invitations)
    .where(and(eq(invitations.meetId, meetId), ne(invitations.state, "held")))
    .groupBy(invitations.state);
  const sizeOf = (state: string) => groups.find((group) => group.state === state)?.size ?? 0;
  return {
    sent: groups.reduce((sum, { size }) => sum + size, 0),
    accepted: sizeOf("accepted"),
    declined: sizeOf("declined"),
  };
}

async function askedCoHost({ db }: ViewerContext, meetId: string) {
  const [asked] = await db
    .select({ id: users.id, displayName: users.displayName })
    .from(invitations)
    .innerJoin(users, eq(users.id, invitations.toUserId))
    .where(
      and(
        eq(invitations.meetId, meetId),
        eq(invitations.reason, "co_host"),
        invitationIsUnanswered,
      ),
    );
  return asked ?? null;
}

async function hasBlockedSomeoneAt({ db, viewer }: ViewerContext, meetId: string) {
  const seated = and(eq(blocks.blockerId, viewer.id), isSeated(blocks.blockedId, meetId));
  return (await db.$count(blocks, seated)) > 0;
}

async function detailOf(context: ViewerContext, found: MeetRow): Promise<MeetDetail> {
  const meet = orNotFound((await presentMeets(context, [found]))[0], "meet");
  const { id, myRole, state, audience } = meet;
  const isOn = isAnnounced(state);
  const isHost = myRole === "host";
  const [invitation] = myRole ? [] : await waitingInvitations(context, eq(meets.id, id));
  return {
    ...meet,
    ...(await aboutHost(context, found)),
    tableWord: myRole && isOn ? found.tableWord : null,
    invitation: invitation ? presentInvitation(invitation) : null,
    invitationCounts: isHost || myRole === "co_host" ? await invitationCounts(context, id) : null,
    askedCoHost: isHost && audience === "private" ? await askedCoHost(context, id) : null,
    sharesTableWithBlocked: myRole === "guest" && isOn && (await hasBlockedSomeoneAt(context, id)),
    descRejectionReason: isHost ? found.descRejectionReason : null,
    cancelReason: myRole && found.cancelReason,
    shareUrl: isOn && audience === "open" ? `${context.origin}/meet/${id}` : null,
  };
}

export async function getMeet(context: ViewerContext, id: string): Promise<MeetDetail> {
  return detailOf(context, await readVisibleMeet(context, id));
}

/** The answer to a write that the viewer was allowed, even one that took the meet out of sight. */
export async function meetAfterWrite(context: ViewerContext, id: string): Promise<MeetDetail> {
  return detailOf(context, onlyRow(await context.db.select().from(meets).where(eq(meets.id, id))));
}
