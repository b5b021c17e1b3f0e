import { prepared, type RowOf } from "@dish/api/db/prepared";
import { dishes } from "@dish/api/db/schema/catalogue";
import { media } from "@dish/api/db/schema/media";
import { meetMembers, meets, seatWishes } from "@dish/api/db/schema/meets";
import { places } from "@dish/api/db/schema/places";
import { users } from "@dish/api/db/schema/users";
import type { ViewerContext } from "@dish/api/services/core/context";
import { blurredPhotoUrl } from "@dish/api/services/core/photo-addresses";
import { noBlockBetween } from "@dish/api/services/core/visibility";
import { coverPhoto, presentPhoto } from "@dish/api/services/dishes/photos";
import { isAnnounced, type Meet, type MeetMember } from "@dish/domain/meets/meet";
import { AFTERWARDS_MS, outingStart, plannedEnd } from "@dish/domain/meets/schedule";
import { addMs } from "@dish/domain/time/durations";
import { eq, type SQL, sql } from "drizzle-orm";
import { isSeated } from "./conditions";
import { entryOf, standingColumns, wishOfPerson } from "./standing";

const viewerId = sql.placeholder("viewerId");
// Unread ids keep PostgreSQL on one plan, which costs more to make than to run.
const anyOfIds = sql`any(array(select unnest(${sql.placeholder("ids")}::uuid[])))`;

type Seat = Pick<
  typeof meetMembers.$inferSelect,
  "userId" | "role" | "attendance" | "field" | "aim" | "staysOn" | "absentIds" | "staysInTouchWith"
> & { displayName: string; isGone: boolean; blurKey: string | null; isHidden: boolean };

/** On `meets`. An outsider's answer is made without reading who the guests are. */
const seating: SQL<Seat[]> = sql`array_to_json(array(
  select to_json(seated) from (
    select user_id as "userId", role, attendance, field, aim, stays_on as "staysOn",
      absent_ids as "absentIds", stays_in_touch_with as "staysInTouchWith",
      ${users.displayName} as "displayName", ${users.closedAt} is not null as "isGone",
      (select ${media.blurKey} from ${media} where ${media.id} = ${users.photoId}) as "blurKey",
      not ${noBlockBetween(viewerId, users.id)} as "isHidden"
    from ${meetMembers} join ${users} on ${users.id} = ${meetMembers.userId}
    where ${meetMembers.meetId} = ${meets.id} and (role <> 'guest' or ${isSeated(viewerId)})
    order by role = 'host' desc, role <> 'guest' desc, joined_at, user_id
  ) as seated
))`;

/** Of a dish it reads far less than its card, which a list of meets has no room for. */
const meetsByIds = prepared("meets_by_ids", (db) => {
  const cover = coverPhoto(db, viewerId, meets.dishId);
  const { id, hostId, coHostId, dishId, startsAt, timeZone, type, choices, payer, language } =
    meets;
  const { audience, booked, state, seats, seatsTaken, title, description, descStatus } = meets;
  return db
    .select({
      ...{ id, hostId, coHostId, dishId, startsAt, timeZone, type, choices, payer, language },
      ...{ audience, booked, state, seats, seatsTaken, title, description, descStatus },
      ...standingColumns(viewerId),
      seating,
      outingMinutes: meets.outingMinutes,
      heldUntil: seatWishes.heldUntil,
      dishName: dishes.name,
      cuisine: dishes.cuisine,
      photo: { key: cover.key, thumbhash: cover.thumbhash },
      place: {
        id: places.id,
        name: places.name,
        address: places.address,
        lat: places.lat,
        lng: places.lng,
      },
    })
    .from(meets)
    .innerJoin(dishes, eq(dishes.id, meets.dishId))
    .innerJoin(places, eq(places.id, dishes.placeId))
    .leftJoin(seatWishes, wishOfPerson(viewerId))
    .leftJoinLateral(cover, sql`true`)
    .where(sql`${meets.id} = ${anyOfIds}`);
});

type Row = RowOf<typeof meetsByIds>;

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

/** To an outsider who could take no seat, whatever the reason, each has someone in it. */
function occupancyOf(
  context: ViewerContext,
  row: Row,
  seats: Seat[],
  isMember: boolean,
): Occupancy {
  const { state, seats: size, seatsTaken } = row;
  const named = seats
    .filter(({ isHidden }) => !isHidden)
    .map((seat) => presentMember(context, seat, isMember));
  if (isMember) return { state, seatsLeft: size - seatsTaken, members: named };
  const seatsLeft = row.seatsFree;
  const occupied = seatsLeft === 0 ? size : seatsTaken;
  const guests = Array.from({ length: occupied - seats.length }, () => ANONYMOUS_GUEST);
  const looksFull = isAnnounced(state) && seatsLeft === 0;
  return { state: looksFull ? "full" : state, seatsLeft, members: [...named, ...guests] };
}

function presentMeet(context: ViewerContext, row: Row): Meet {
  const seats = row.seating;
  const mine = seats.find(({ userId }) => userId === context.viewer.id);
  const { state, seatsLeft, members } = occupancyOf(context, row, seats, mine !== undefined);
  const readsWords = row.descStatus === "approved" || mine?.role === "host";
  const isAfterwards = state === "done" && addMs(row.startsAt, AFTERWARDS_MS) > context.now;
  return {
    id: row.id,
    hostId: row.hostId,
    coHostId: row.coHostId,
    dishId: row.dishId,
    dish: {
      name: row.dishName,
      cuisine: row.cuisine,
      ...presentPhoto(context, row.photo, "small"),
    },
    place: row.place,
    startsAt: row.startsAt.toISOString(),
    endsAt: plannedEnd(row.startsAt, row.choices)?.toISOString() ?? null,
    outingAt: outingStart(row.startsAt, row.outingMinutes)?.toISOString() ?? null,
    timeZone: row.timeZone,
    type: row.type,
    choices: row.choices,
    payer: row.payer,
    language: row.language,
    booked: row.booked,
    seats: row.seats,
    seatsLeft,
    state,
    members,
    title: readsWords ? row.title : null,
    description: readsWords ? row.description : null,
    descStatus: readsWords ? row.descStatus : null,
    audience: row.audience,
    private: row.audience !== "open",
    myRole: mine?.role ?? null,
    entry: entryOf(row, row),
    myWish: row.wish && { state: row.wish, heldUntil: row.heldUntil?.toISOString() ?? null },
    afterwards:
      mine && isAfterwards
        ? { absentIds: mine.absentIds, staysInTouchWith: mine.staysInTouchWith }
        : null,
  };
}

/** One prepared query, however many meets there are. The order is kept. */
export async function presentMeets(context: ViewerContext, ids: string[]): Promise<Meet[]> {
  if (ids.length === 0) return [];
  const rows = await meetsByIds(context.db, { ids, viewerId: context.viewer.id });
  return ids
    .flatMap((id) => rows.filter((row) => row.id === id))
    .map((row) => presentMeet(context, row));
}
