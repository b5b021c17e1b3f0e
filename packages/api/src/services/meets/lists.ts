import { metresApart } from "@dish/api/db/geo";
import { nearestFirst, withinReach } from "@dish/api/db/nearest";
import { offsetOf, offsetPageOf, PAGE_LIMIT } from "@dish/api/db/paging";
import { fixedLimit, prepared } from "@dish/api/db/prepared";
import { meetMembers, meets, seatWishes } from "@dish/api/db/schema/meets";
import type { ViewerContext } from "@dish/api/services/core/context";
import { currentDishId } from "@dish/api/services/dishes/identity";
import type { List } from "@dish/domain/http/fields";
import { choicesSchema } from "@dish/domain/meets/choices";
import type {
  listOpenMeets as openMeets,
  listOwnMeets as ownMeets,
} from "@dish/domain/meets/endpoints";
import type { Meet } from "@dish/domain/meets/meet";
import { AFTERWARDS_MS } from "@dish/domain/meets/schedule";
import { addMs } from "@dish/domain/time/durations";
import { and, asc, desc, eq, gt, inArray, not, type SQL, sql } from "drizzle-orm";
import type { z } from "zod";
import {
  isSeated,
  meetIsAnnounced,
  meetIsComingFor,
  meetIsOpen,
  meetIsStillOn,
  meetVisibleTo,
  seatsFreeFor,
  wasRemoved,
} from "./conditions";
import { meetIsAtPlace } from "./follow-place";
import { presentMeets } from "./present";

const NEARBY_METRES = 25_000;
const LIST_LIMIT = 60;
const HOST_SHARE = 5;

type Cursor = string | undefined;

async function pageFrom(context: ViewerContext, rows: { id: string }[], cursor: Cursor) {
  const { items, nextCursor } = offsetPageOf(rows, cursor);
  return {
    items: await presentMeets(
      context,
      items.map(({ id }) => id),
    ),
    nextCursor,
  };
}

/** Of a list in its final order, with no more than a host's first few. */
function sharedPageFrom(
  context: ViewerContext,
  rows: { id: string; hostId: string }[],
  cursor: Cursor,
) {
  const shares = new Map<string, number>();
  const kept = rows.filter(({ hostId }) => {
    const share = (shares.get(hostId) ?? 0) + 1;
    shares.set(hostId, share);
    return share <= HOST_SHARE;
  });
  return pageFrom(context, kept.slice(offsetOf(cursor)), cursor);
}

const nearestMeets = prepared("meets_nearby", (db) => {
  const given = sql.placeholder;
  const viewerId = given("viewerId");
  const origin = {
    lat: sql`(select ${given("lat")}::float8)`,
    lng: sql`(select ${given("lng")}::float8)`,
  };
  // As one subquery, these leave the planner nothing to prefer to the nearest-first scan.
  const isWanted = sql`(select ${meets.type} = coalesce(${given("type")}, ${meets.type})
          and ${meets.localDay} between ${given("from")}::text::date and ${given("to")}::text::date
          and ${meets.choices} @> ${given("choices")}::text::jsonb
          and (${given("anySeats")} or ${meetIsOpen})
          and ${meetIsComingFor(viewerId, sql`${given("now")}::text::timestamptz`)}
          and not ${wasRemoved(viewerId)}
          and (${given("anySeats")} or ${seatsFreeFor(viewerId)} > 0 or ${isSeated(viewerId)}))`;
  const nearest = sql`(
    select id, host_id, starts_at, ${metresApart(meets, origin)} as metres from ${meets}
    where ${meetIsAnnounced} and ${withinReach(meets, origin, NEARBY_METRES)} and ${isWanted}
    order by ${nearestFirst(meets, origin)} ${fixedLimit(LIST_LIMIT)}
  ) as nearest`;
  return db
    .select({ id: sql<string>`id`, hostId: sql<string>`host_id` })
    .from(nearest)
    .orderBy(sql`starts_at, metres, id`);
});

/** Taking a fixed number of the nearest keeps the cost flat, and narrows "nearby" in a busy city. */
export async function listOpenMeets(
  context: ViewerContext,
  query: z.output<typeof openMeets.query>,
): Promise<List<Meet>> {
  const { lat, lng, type = null, from = "-infinity", to = "infinity" } = query;
  const nearest = await nearestMeets(context.db, {
    ...{ lat, lng, type, from, to },
    choices: JSON.stringify(choicesSchema.parse(query)),
    anySeats: query.seats === "any",
    viewerId: context.viewer.id,
    now: context.now.toISOString(),
  });
  return sharedPageFrom(context, nearest, query.cursor);
}

async function listComing(context: ViewerContext, where: SQL, cursor: Cursor) {
  const rows = await context.db
    .select({ id: meets.id, hostId: meets.hostId })
    .from(meets)
    .where(and(where, meetIsComingFor(context.viewer.id, context.now)))
    .orderBy(meets.startsAt, meets.id)
    .limit(LIST_LIMIT);
  return sharedPageFrom(context, rows, cursor);
}

export function listDishMeets(
  context: ViewerContext,
  dishId: string,
  cursor: Cursor,
): Promise<List<Meet>> {
  return listComing(context, eq(meets.dishId, currentDishId(dishId)), cursor);
}

export function listPlaceMeets(
  context: ViewerContext,
  placeId: string,
  cursor: Cursor,
): Promise<List<Meet>> {
  return listComing(context, meetIsAtPlace(context, placeId), cursor);
}

export async function listOwnMeets(
  context: ViewerContext,
  { when, cursor }: z.output<typeof ownMeets.query>,
): Promise<List<Meet>> {
  const { db, now, viewer } = context;
  const seated = (where?: SQL) =>
    inArray(
      meets.id,
      db
        .select({ id: meetMembers.meetId })
        .from(meetMembers)
        .where(and(eq(meetMembers.userId, viewer.id), where)),
    );
  const wished = db
    .select({ id: seatWishes.meetId })
    .from(seatWishes)
    .where(eq(seatWishes.userId, viewer.id));
  const periods = {
    coming: and(seated(), meetIsStillOn(now)),
    past: and(seated(), not(meetIsStillOn(now))),
    waiting: and(inArray(meets.id, wished), gt(meets.startsAt, now)),
    afterwards: and(
      seated(not(meetMembers.afterwardsDismissed)),
      eq(meets.state, "done"),
      gt(meets.startsAt, addMs(now, -AFTERWARDS_MS)),
    ),
  };
  const rows = await db
    .select({ id: meets.id })
    .from(meets)
    .where(and(periods[when], meetVisibleTo(viewer.id)))
    .orderBy((when === "coming" || when === "waiting" ? asc : desc)(meets.startsAt), meets.id)
    .offset(offsetOf(cursor))
    .limit(PAGE_LIMIT);
  return pageFrom(context, rows, cursor);
}
