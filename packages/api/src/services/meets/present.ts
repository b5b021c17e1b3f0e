import { oncePerDatabase } from "@dish/api/db/prepared";
import { dishes } from "@dish/api/db/schema/catalogue";
import { media } from "@dish/api/db/schema/media";
import { meetMembers, meets } from "@dish/api/db/schema/meets";
import { places } from "@dish/api/db/schema/places";
import { users } from "@dish/api/db/schema/users";
import type { ViewerContext } from "@dish/api/services/core/context";
import { blurredPhotoUrl } from "@dish/api/services/core/photo-addresses";
import { noBlockBetween } from "@dish/api/services/core/visibility";
import { coverPhoto, presentPhoto } from "@dish/api/services/dishes/photos";
import { isAnnounced, type Meet, type MeetMember } from "@dish/domain/meets/meet";
import { AFTERWARDS_MS, outingStart, plannedEnd } from "@dish/domain/meets/schedule";
import { addMs } from "@dish/domain/time/durations";
import { and, desc, eq, getTableColumns, ne, not, or, sql } from "drizzle-orm";
import { isSeated } from "./conditions";
import { entryOf, type Standing, selectStandings } from "./standing";

const viewerId = sql.placeholder("viewerId");
// Unread ids keep PostgreSQL on one plan, which costs more to make than to run.
const anyOfIds = sql`any(array(select unnest(${sql.placeholder("ids")}::uuid[])))`;

const standingsAt = oncePerDatabase((db) =>
  selectStandings(db, viewerId).where(sql`${meets.id} = ${anyOfIds}`).prepare("meet_standings"),
);

/** An outsider's answer is made without reading who the guests are. */
const seatsAt = oncePerDatabase((db) =>
  db
    .select({
      ...getTableColumns(meetMembers),
      displayName: users.displayName,
      isGone: sql<boolean>`${users.closedAt} is not null`,
      blurKey: media.blurKey,
      isHidden: not(noBlockBetween(viewerId, users.id)).mapWith(Boolean),
    })
    .from(meetMembers)
    .innerJoin(users, eq(users.id, meetMembers.userId))
    .leftJoin(media, eq(media.id, users.photoId))
    .where(
      and(
        sql`${meetMembers.meetId} = ${anyOfIds}`,
        or(ne(meetMembers.role, "guest"), isSeated(viewerId, meetMembers.meetId)),
      ),
    )
    .orderBy(
      desc(eq(meetMembers.role, "host")),
      desc(ne(meetMembers.role, "guest")),
      meetMembers.joinedAt,
      meetMembers.userId,
    )
    .prepare("meet_seats"),
);

/** Far less than a dish's card, which a list of meets has no room for. */
const venuesAt = oncePerDatabase((db) => {
  const cover = coverPhoto(db, viewerId, dishes.id);
  const { id, name, address, lat, lng } = places;
  return db
    .select({
      dishId: dishes.id,
      dish: { name: dishes.name, cuisine: dishes.cuisine },
      photo: { key: cover.key, thumbhash: cover.thumbhash },
      place: { id, name, address, lat, lng },
    })
    .from(dishes)
    .innerJoin(places, eq(places.id, dishes.placeId))
    .leftJoinLateral(cover, sql`true`)
    .where(sql`${dishes.id} = ${anyOfIds}`)
    .prepare("meet_venues");
});

type Venue = Awaited<ReturnType<ReturnType<typeof venuesAt>["execute"]>>[number];
type Seat = Awaited<ReturnType<ReturnType<typeof seatsAt>["execute"]>>[number];

const UNTOLD = { attendance: null, field: null, aim: null, staysOn: null };

/**
 * All that an outsider learns of any guest. Even a blur can be matched to its profile, and a seat
 * that vanished on blocking someone would say whose it is.
 */
const ANONYMOUS_GUEST: MeetMember = {
  id: null,
  displayName: null,
  role: "guest",
  photoUrl: null,
  ...UNTOLD,
};

function presentMember(context: ViewerContext, seat: Seat, toMember: boolean): MeetMember {
  const { role, attendance, field, aim, staysOn } = seat;
  return {
    id: seat.isGone ? null : seat.userId,
    displayName: seat.isGone ? null : seat.displayName,
    role,
    photoUrl: seat.blurKey && blurredPhotoUrl(context, seat.blurKey),
    ...(toMember ? { attendance, field, aim, staysOn } : UNTOLD),
  };
}

type Occupancy = Pick<Meet, "state" | "seatsLeft" | "members">;

/** To an outsider, every seat that they could not take has a guest in it. */
function occupancyOf(
  context: ViewerContext,
  standing: Standing,
  seats: Seat[],
  isMember: boolean,
): Occupancy {
  const { state, seats: size, seatsTaken } = standing.meet;
  const named = seats
    .filter(({ isHidden }) => !isHidden)
    .map((seat) => presentMember(context, seat, isMember));
  if (isMember) return { state, seatsLeft: size - seatsTaken, members: named };
  const seatsLeft = standing.seatsFree;
  const guests = Array.from({ length: size - seatsLeft - seats.length }, () => ANONYMOUS_GUEST);
  const looksFull = isAnnounced(state) && seatsLeft === 0;
  return { state: looksFull ? "full" : state, seatsLeft, members: [...named, ...guests] };
}

function presentMeet(
  context: ViewerContext,
  standing: Standing,
  { dish, photo, place }: Venue,
  seats: Seat[],
): Meet {
  const { meet: row, wish } = standing;
  const { id, hostId, dishId, timeZone, type, choices, payer, language, audience, booked } = row;
  const mine = seats.find(({ userId }) => userId === context.viewer.id);
  const readsWords = row.descStatus === "approved" || mine?.role === "host";
  const isAfterwards = row.state === "done" && addMs(row.startsAt, AFTERWARDS_MS) > context.now;
  return {
    ...{ id, hostId, dishId, timeZone, type, choices, payer, language, audience, booked },
    ...occupancyOf(context, standing, seats, mine !== undefined),
    coHostId: row.coHostId,
    dish: { ...dish, ...presentPhoto(context, photo, "small") },
    place,
    startsAt: row.startsAt.toISOString(),
    endsAt: plannedEnd(row.startsAt, choices)?.toISOString() ?? null,
    outingAt: outingStart(row.startsAt, row.outingMinutes)?.toISOString() ?? null,
    seats: row.seats,
    title: readsWords ? row.title : null,
    description: readsWords ? row.description : null,
    descStatus: readsWords ? row.descStatus : null,
    private: audience !== "open",
    myRole: mine?.role ?? null,
    entry: entryOf(standing),
    myWish: wish && { state: wish.state, heldUntil: wish.heldUntil?.toISOString() ?? null },
    afterwards:
      mine && isAfterwards
        ? { absentIds: mine.absentIds, staysInTouchWith: mine.staysInTouchWith }
        : null,
  };
}

/** Three prepared queries, however many meets there are. The order is kept. */
export async function presentMeets(context: ViewerContext, ids: string[]): Promise<Meet[]> {
  if (ids.length === 0) return [];
  const values = { ids, viewerId: context.viewer.id };
  const standings = await standingsAt(context.db).execute(values);
  const seats = await seatsAt(context.db).execute(values);
  const dishIds = standings.map(({ meet }) => meet.dishId);
  const venues = await venuesAt(context.db).execute({ ...values, ids: dishIds });
  return ids.flatMap((id) => {
    const standing = standings.find(({ meet }) => meet.id === id);
    const venue = venues.find(({ dishId }) => dishId === standing?.meet.dishId);
    const table = seats.filter(({ meetId }) => meetId === id);
    return standing && venue ? presentMeet(context, standing, venue, table) : [];
  });
}
