import { media } from "@dish/api/db/schema/media";
import { meetMembers } from "@dish/api/db/schema/meets";
import { users } from "@dish/api/db/schema/users";
import type { ViewerContext } from "@dish/api/services/core/context";
import { blurredPhotoUrl } from "@dish/api/services/core/photo-addresses";
import { noBlockBetween } from "@dish/api/services/core/visibility";
import { withDishes } from "@dish/api/services/dishes/cards";
import type { Dish } from "@dish/domain/dishes/dish";
import type { Meet, MeetMember } from "@dish/domain/meets/meet";
import { plannedEnd } from "@dish/domain/meets/schedule";
import { desc, eq, inArray, ne, not } from "drizzle-orm";
import type { MeetRow } from "./lock";

function seatsAt({ db, viewer }: ViewerContext, meetIds: string[]) {
  return db
    .select({
      meetId: meetMembers.meetId,
      userId: meetMembers.userId,
      role: meetMembers.role,
      attendance: meetMembers.attendance,
      displayName: users.displayName,
      closedAt: users.closedAt,
      blurKey: media.blurKey,
      isHidden: not(noBlockBetween(viewer.id, users.id)).mapWith(Boolean),
    })
    .from(meetMembers)
    .innerJoin(users, eq(users.id, meetMembers.userId))
    .leftJoin(media, eq(media.id, users.photoId))
    .where(inArray(meetMembers.meetId, meetIds))
    .orderBy(
      desc(eq(meetMembers.role, "host")),
      desc(ne(meetMembers.role, "guest")),
      meetMembers.joinedAt,
      meetMembers.userId,
    );
}

type Seat = Awaited<ReturnType<typeof seatsAt>>[number];

/**
 * All that an outsider learns of any guest. Even a blur can be matched to its profile, and a seat
 * that vanished on blocking someone would say whose it is.
 */
const ANONYMOUS_GUEST: MeetMember = {
  id: null,
  displayName: null,
  role: "guest",
  photoUrl: null,
  attendance: null,
};

function presentMembers(context: ViewerContext, seats: Seat[], toMember: boolean): MeetMember[] {
  return seats.flatMap((seat) => {
    if (!toMember && seat.role === "guest") return ANONYMOUS_GUEST;
    if (seat.isHidden) return [];
    return {
      id: seat.closedAt ? null : seat.userId,
      displayName: seat.closedAt ? null : seat.displayName,
      role: seat.role,
      photoUrl: seat.blurKey && blurredPhotoUrl(context, seat.blurKey),
      attendance: toMember ? seat.attendance : null,
    };
  });
}

function presentMeet(
  context: ViewerContext,
  row: MeetRow,
  dish: Dish & { placeAddress: string },
  seats: Seat[],
): Meet {
  const { id, hostId, dishId, timeZone, type, choices, payer, language, audience, state } = row;
  const { name, cuisine, photoUrl, thumbhash, placeAddress: address } = dish;
  const myRole = seats.find(({ userId }) => userId === context.viewer.id)?.role ?? null;
  const readsDescription = row.descStatus === "approved" || myRole === "host";
  return {
    ...{ id, hostId, dishId, timeZone, type, choices, payer, language, audience, state, myRole },
    coHostId: seats.find(({ role }) => role === "co_host")?.userId ?? null,
    dish: { name, cuisine, photoUrl, thumbhash },
    place: { id: dish.placeId, name: dish.placeName, address, lat: dish.lat, lng: dish.lng },
    startsAt: row.startsAt.toISOString(),
    endsAt: plannedEnd(row.startsAt, choices)?.toISOString() ?? null,
    seats: row.seats,
    seatsLeft: row.seats - row.seatsTaken,
    description: readsDescription ? row.description : null,
    descStatus: readsDescription ? row.descStatus : null,
    private: audience !== "open",
    members: presentMembers(context, seats, myRole !== null),
  };
}

/** Two queries, however many meets there are. The order is kept. */
export async function presentMeets(context: ViewerContext, rows: MeetRow[]): Promise<Meet[]> {
  if (rows.length === 0) return [];
  const seats = await seatsAt(
    context,
    rows.map(({ id }) => id),
  );
  const dishes = await withDishes(context, rows, (row, { placeAddress }) => ({
    row,
    placeAddress,
  }));
  return dishes.map(({ row, ...dish }) =>
    presentMeet(
      context,
      row,
      dish,
      seats.filter(({ meetId }) => meetId === row.id),
    ),
  );
}
