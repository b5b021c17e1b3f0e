import { onlyRow } from "@dish/api/db/rows";
import { invitations, meetMembers, meets, seatWishes } from "@dish/api/db/schema/meets";
import { blocks } from "@dish/api/db/schema/people";
import { places } from "@dish/api/db/schema/places";
import { users } from "@dish/api/db/schema/users";
import { orNotFound } from "@dish/api/problem";
import { badgesOf } from "@dish/api/services/core/badges";
import type { ViewerContext } from "@dish/api/services/core/context";
import { dishesByIds } from "@dish/api/services/dishes/cards";
import { openingAt } from "@dish/api/services/places/opening";
import { tableTopics } from "@dish/api/services/taste/overlap";
import { workAims, workFields } from "@dish/domain/meets/choices";
import { isAnnounced, type Meet, type MeetDetail } from "@dish/domain/meets/meet";
import { meetTypeRules, takesRequests } from "@dish/domain/meets/types";
import { and, eq, lt, ne, not, type SQL, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { invitationIsUnanswered, isClosedTo, isSeated } from "./conditions";
import { introduce } from "./introductions";
import { presentInvitation, waitingInvitations } from "./invitations";
import { type MeetRow, readVisibleMeet } from "./lock";
import { presentMeets } from "./present";
import { askerIdsOf } from "./requests";
import { wishOf } from "./seats";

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

/** Of those who accepted, only the ones who still have their seat. */
async function invitationCounts({ db }: ViewerContext, meetId: string) {
  const those = (where: SQL) => sql<number>`count(*) filter (where ${where})::int`;
  const rows = await db
    .select({
      sent: those(sql`${invitations.state} not in ('held', 'withdrawn')`),
      accepted: those(
        sql`${invitations.state} = 'accepted' and ${isSeated(invitations.toUserId, meetId)}`,
      ),
      declined: those(eq(invitations.state, "declined")),
    })
    .from(invitations)
    .where(eq(invitations.meetId, meetId));
  return onlyRow(rows);
}

/** Members are not told of someone to whom the table only looks full, which would betray a block. */
async function countWaiting({ db, viewer }: ViewerContext, meet: Meet): Promise<number> {
  if (!meet.myRole && meet.myWish?.state !== "waiting") return 0;
  const myTurn = db
    .select({ seq: seatWishes.seq })
    .from(seatWishes)
    .where(wishOf(meet.id, viewer.id));
  return db.$count(
    seatWishes,
    and(
      eq(seatWishes.meetId, meet.id),
      ne(seatWishes.state, "asking"),
      meet.myRole ? not(isClosedTo(seatWishes.userId, meet.id)) : lt(seatWishes.seq, myTurn),
    ),
  );
}

async function aboutTable(context: ViewerContext, meet: MeetRow) {
  const { db, viewer } = context;
  const table = await db.select().from(meetMembers).where(eq(meetMembers.meetId, meet.id));
  const told = meetTypeRules[meet.type].asksAims ? table : [];
  const mine = table.find(({ userId }) => userId === viewer.id);
  const talks = mine && meetTypeRules[meet.type].showsSharedTastes ? table : [];
  return {
    topics: await tableTopics(
      context,
      talks.map(({ userId }) => userId),
    ),
    mix: {
      fields: workFields.filter((field) => told.some((member) => member.field === field)),
      aims: workAims.filter((aim) => told.some((member) => member.aim === aim)),
    },
    changedTerms: mine?.changedTerms ?? [],
  };
}

async function aboutPlace(context: ViewerContext, meet: Meet) {
  const { db } = context;
  const [dish] = await dishesByIds(context, [meet.dishId]);
  const place = onlyRow(await db.select().from(places).where(eq(places.id, meet.place.id)));
  return {
    usualPrice: dish?.usualPrice ?? null,
    placePhone: place.phone,
    opening: openingAt(place, new Date(meet.startsAt)),
  };
}

async function aboutPeople(context: ViewerContext, meet: Meet) {
  const isDate = takesRequests(meet);
  if (meet.myRole === "host") {
    const askers = isDate ? await askerIdsOf(context, meet.id) : [];
    return { hostCard: null, requests: await introduce(context, askers, { withDecade: true }) };
  }
  const withDecade = isDate && (meet.myRole !== null || meet.myWish?.state === "asking");
  const [hostCard = null] = await introduce(context, [meet.hostId], { withDecade });
  return { hostCard, requests: [] };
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
  const meet = orNotFound((await presentMeets(context, [found.id]))[0], "meet");
  const { id, myRole, state, audience } = meet;
  const isOn = isAnnounced(state);
  const isHost = myRole === "host";
  const [invitation] = myRole ? [] : await waitingInvitations(context, eq(meets.id, id));
  return {
    ...meet,
    ...(await aboutHost(context, found)),
    ...(await aboutPeople(context, meet)),
    ...(await aboutPlace(context, meet)),
    ...(await aboutTable(context, found)),
    waiting: await countWaiting(context, meet),
    cancelCause: found.cancelCause,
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
