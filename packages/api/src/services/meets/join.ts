import { onlyRow } from "@dish/api/db/rows";
import { invitations, meetJoins, meets, seatWishes } from "@dish/api/db/schema/meets";
import { Problem } from "@dish/api/problem";
import type { Context, ViewerContext } from "@dish/api/services/core/context";
import { lockOwnAccount, type UserRow } from "@dish/api/services/core/users";
import { isPremium } from "@dish/domain/coins/premium";
import { FREE_JOINS, nextFreeJoinTime, WISH_LIMIT } from "@dish/domain/meets/join-limit";
import { and, desc, eq } from "drizzle-orm";
import { announceSeat, hostIdsOf } from "./announce";
import { invitationWaits } from "./conditions";
import { lockVisibleMeet, type MeetRow, meetFull, refuseUnlessOpenToGuests, roleIn } from "./lock";
import { inviteFriendsOf } from "./open";
import { seat } from "./seats";
import { entryOf, standingColumns, wishOfPerson } from "./standing";
import { askHost, endWishes, passSeatsOn } from "./waitlist";

async function refuseOverLimit({ db, now }: Context, guest: UserRow): Promise<void> {
  if (isPremium(guest.premiumUntil, now)) return;
  const latest = await db
    .select({ joinedAt: meetJoins.joinedAt })
    .from(meetJoins)
    .where(and(eq(meetJoins.userId, guest.id), eq(meetJoins.state, "counted")))
    .orderBy(desc(meetJoins.joinedAt))
    .limit(FREE_JOINS);
  const nextFreeJoinAt = nextFreeJoinTime(
    latest.map(({ joinedAt }) => joinedAt),
    now,
  );
  if (!nextFreeJoinAt) return;
  throw new Problem("join_limit", `Without Premium you can join ${FREE_JOINS} meets in 30 days.`, {
    extra: { nextFreeJoinAt: nextFreeJoinAt.toISOString() },
  });
}

/** Coming back to a meet that one left uses no second join. Returns whether this would use one. */
async function checkJoin(context: Context, meetId: string, guest: UserRow): Promise<boolean> {
  const counted = await context.db.$count(
    meetJoins,
    and(
      eq(meetJoins.meetId, meetId),
      eq(meetJoins.userId, guest.id),
      eq(meetJoins.state, "counted"),
    ),
  );
  if (!counted) await refuseOverLimit(context, guest);
  return !counted;
}

/** The caller holds the person's lock and the meet's, and has found a seat free for them. */
export async function admit(
  context: Context,
  meet: MeetRow,
  person: UserRow,
  told: string[],
): Promise<void> {
  const { db, now } = context;
  const [accepted] = await db
    .update(invitations)
    .set({ state: "accepted" })
    .where(
      and(eq(invitations.meetId, meet.id), eq(invitations.toUserId, person.id), invitationWaits),
    )
    .returning({ reason: invitations.reason });
  const role = accepted?.reason === "co_host" ? "co_host" : "guest";
  if (role === "guest" && (await checkJoin(context, meet.id, person))) {
    const counted = { state: "counted", joinedAt: now } as const;
    await db
      .insert(meetJoins)
      .values({ meetId: meet.id, userId: person.id, ...counted })
      .onConflictDoUpdate({ target: [meetJoins.meetId, meetJoins.userId], set: counted });
  }
  const seated = await seat(context, meet, person.id, role);
  await endWishes(context, seated, { where: eq(seatWishes.state, "asking"), change: "seat_gone" });
  if (role === "co_host") await inviteFriendsOf(context, seated, person.id);
  await announceSeat(context, seated, person.id, {
    change: role === "guest" ? "joined" : "co_host_joined",
    to: told,
    aboutUserId: person.id,
  });
}

async function refuseOverWishLimit({ db, viewer }: ViewerContext): Promise<void> {
  if ((await db.$count(seatWishes, eq(seatWishes.userId, viewer.id))) < WISH_LIMIT) return;
  throw new Problem("wish_limit", `You can wait or ask for ${WISH_LIMIT} seats at a time.`);
}

/** Undefined for someone who already has a seat. */
async function approach(context: ViewerContext, meetId: string) {
  // Held by a block and a closing too, and it makes one person's joins count one after another.
  const person = await lockOwnAccount(context);
  const meet = await lockVisibleMeet(context, meetId);
  if (await roleIn(context, meetId, person.id)) return undefined;
  refuseUnlessOpenToGuests(meet, context.now);
  await passSeatsOn(context, meet);
  const standing = onlyRow(
    await context.db
      .select(standingColumns(person.id))
      .from(meets)
      .leftJoin(seatWishes, wishOfPerson(person.id))
      .where(eq(meets.id, meetId)),
  );
  if (standing.removed || person.suspensionReason) {
    throw new Problem("cannot_join", "You cannot join this meet.");
  }
  return { ...standing, meet, person };
}

export async function joinMeet(context: ViewerContext, meetId: string): Promise<void> {
  const standing = await approach(context, meetId);
  if (!standing) return;
  const { meet, person, seatsFree, wish } = standing;
  if (seatsFree === 0) throw meetFull();
  if (entryOf(meet, standing) === "join") return admit(context, meet, person, hostIdsOf(meet));
  if (wish === "asking") return;
  await checkJoin(context, meetId, person);
  await refuseOverWishLimit(context);
  await askHost(context, meet, person.id);
}

export async function joinWaitlist(context: ViewerContext, meetId: string): Promise<void> {
  const standing = await approach(context, meetId);
  if (!standing || standing.wish) return;
  if (standing.seatsFree > 0)
    throw new Problem("seat_free", "A seat is free, so there is no line.");
  await refuseOverWishLimit(context);
  await context.db
    .insert(seatWishes)
    .values({ meetId, userId: context.viewer.id, state: "waiting" });
}
