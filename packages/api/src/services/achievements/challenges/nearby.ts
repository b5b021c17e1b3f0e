import { nearestFirst, withinReach } from "@dish/api/db/nearest";
import { rowsOf } from "@dish/api/db/rows";
import { dishes, savedDishes } from "@dish/api/db/schema/catalogue";
import { listings } from "@dish/api/db/schema/discovery";
import { meets } from "@dish/api/db/schema/meets";
import { places } from "@dish/api/db/schema/places";
import { reviews } from "@dish/api/db/schema/reviews";
import { anyRow } from "@dish/api/services/achievements/review-facts";
import type { Context } from "@dish/api/services/core/context";
import { placeVisibleTo } from "@dish/api/services/core/visibility";
import {
  isSeated,
  meetIsAnnounced,
  meetIsComingFor,
  meetIsStillOn,
  seatsFreeFor,
  wasRemoved,
} from "@dish/api/services/meets/conditions";
import type { NextStep } from "@dish/domain/achievements/challenges";
import type { Position } from "@dish/domain/geo/position";
import { countedMeetTypes } from "@dish/domain/meets/types";
import { and, eq, inArray, type SQL, sql } from "drizzle-orm";

const REACH_METRES = 10_000;
/** Only so many are looked at, so that a full city or a long history costs no more. */
const LOOKED_AT = 200;

/** Whose next steps, for which month, from where, and how many at most. */
export interface Outlook {
  userId: string;
  month: string;
  origin: Position;
  limit: number;
}

/** `wanted` is a condition on `near`, which has a `NextStep`'s fields. */
function firstOf({ db }: Context, near: SQL, wanted: SQL, limit: number): Promise<NextStep[]> {
  return rowsOf(
    db,
    sql`select * from (${near} limit ${LOOKED_AT}) near where ${wanted} limit ${limit}`,
  );
}

export function placesNear(context: Context, outlook: Outlook, wanted: SQL): Promise<NextStep[]> {
  const { userId, origin, limit } = outlook;
  const near = sql`
    select 'place' as kind, id, name, cuisine, lat, lng from ${places}
    where ${withinReach(places, origin, REACH_METRES)} and ${placeVisibleTo(userId)}
      and ${places.ownerId} is distinct from ${userId}
    order by ${nearestFirst(places, origin)}`;
  return firstOf(context, near, wanted, limit);
}

export function dishesNear(
  context: Context,
  { userId, origin, limit }: Outlook,
  wanted: SQL,
  among: SQL = sql`true`,
): Promise<NextStep[]> {
  const near = sql`
    select 'dish' as kind, dish_id as id, cuisine, lat, lng,
      (select name from ${dishes} where id = ${listings.dishId}) as name
    from ${listings} where ${withinReach(listings, origin, REACH_METRES)} and ${among}
      and not ${anyRow(sql`${places} where id = ${listings.placeId} and owner_id = ${userId}`)}
    order by ${nearestFirst(listings, origin)}`;
  return firstOf(context, near, wanted, limit);
}

export function savedBy(userId: string): SQL {
  return sql`${listings.dishId} = any(array(select dish_id from ${savedDishes} where user_id = ${userId}))`;
}

/** This person has a review like that, published or waiting. Each half has an index of its own. */
export function hasWritten(userId: string, like: SQL): SQL {
  const one = (status: SQL) =>
    anyRow(
      sql`${reviews} where ${reviews.authorId} = ${userId} and ${like} and status = ${status}`,
    );
  return sql`(${one(sql`'approved'`)} or ${one(sql`'pending'`)})`;
}

/** The person's own next meal of the month, or else the soonest nearby that has room for them. */
export async function mealsAhead({ db, now }: Context, outlook: Outlook): Promise<NextStep[]> {
  const { userId, month, origin } = outlook;
  const counts = and(inArray(meets.type, countedMeetTypes), meetIsIn(month));
  const soonest = async (kind: "seat" | "table", which: SQL): Promise<NextStep[]> => {
    const { id, lat, lng, startsAt, timeZone } = meets;
    const rows = await db
      .select({ id, lat, lng, startsAt, timeZone, name: dishes.name, cuisine: dishes.cuisine })
      .from(meets)
      .innerJoin(dishes, eq(dishes.id, meets.dishId))
      .where(and(which, counts))
      .orderBy(startsAt)
      .limit(1);
    return rows.map(({ startsAt, timeZone, ...meet }) => ({
      ...meet,
      kind,
      meal: { startsAt: startsAt.toISOString(), timeZone },
    }));
  };
  const own = await soonest("seat", sql`${meetIsStillOn(now)} and ${isSeated(userId)}`);
  if (own.length > 0) return own;
  return soonest(
    "table",
    sql`${meets.id} = any(array(
      select id from ${meets}
      where ${meetIsAnnounced} and ${withinReach(meets, origin, REACH_METRES)}
        and (select ${counts} and ${meetIsComingFor(userId, now)}
          and ${seatsFreeFor(userId)} > 0 and not ${wasRemoved(userId)})
      order by ${nearestFirst(meets, origin)} limit ${LOOKED_AT}))`,
  );
}

export function meetIsIn(month: string): SQL {
  return sql`to_char(${meets.localDay}, 'YYYY-MM') = ${month}`;
}
