import { metresApart } from "@dish/api/db/geo";
import { nearestFirst, withinReach } from "@dish/api/db/nearest";
import { offsetOf, offsetPageOf, PAGE_LIMIT } from "@dish/api/db/paging";
import { meetMembers, meets } from "@dish/api/db/schema/meets";
import type { ViewerContext } from "@dish/api/services/core/context";
import { currentDishId } from "@dish/api/services/dishes/identity";
import type { Position } from "@dish/domain/geo/position";
import type { List } from "@dish/domain/http/fields";
import { type Choices, choicesSchema } from "@dish/domain/meets/choices";
import type { Meet } from "@dish/domain/meets/meet";
import type { MeetType } from "@dish/domain/meets/types";
import { addMs, DAY_MS } from "@dish/domain/time/durations";
import { and, asc, desc, eq, getTableColumns, gt, ne, not, type SQL, sql } from "drizzle-orm";
import { meetIsComingFor, meetIsOpen, meetIsStillOn, meetVisibleTo } from "./conditions";
import { meetIsAtPlace } from "./follow-place";
import type { MeetRow } from "./lock";
import { presentMeets } from "./present";

const NEARBY_METRES = 25_000;
const NEARBY_LIMIT = 60;
const AFTERWARDS_MS = 7 * DAY_MS;

type Cursor = string | undefined;

async function pageFrom(context: ViewerContext, rows: MeetRow[], cursor: Cursor) {
  const { items, nextCursor } = offsetPageOf(rows, cursor);
  return { items: await presentMeets(context, items), nextCursor };
}

type NearbyQuery = Position & Choices & { type?: MeetType; cursor?: string };

/** Taking a fixed number of the nearest keeps the cost flat, and narrows "nearby" in a busy city. */
export async function listOpenMeets(
  context: ViewerContext,
  query: NearbyQuery,
): Promise<List<Meet>> {
  const { db, now, viewer } = context;
  const nearest = await db
    .select({ ...getTableColumns(meets), metres: metresApart(meets, query) })
    .from(meets)
    .where(
      and(
        meetIsOpen,
        withinReach(meets, query, NEARBY_METRES),
        // As one subquery, these leave the planner nothing to prefer to the nearest-first scan.
        sql`(select ${and(
          gt(meets.startsAt, now),
          ne(meets.audience, "unlisted"),
          query.type && eq(meets.type, query.type),
          sql`${meets.choices} @> ${JSON.stringify(choicesSchema.parse(query))}::text::jsonb`,
          meetVisibleTo(viewer.id),
        )})`,
      ),
    )
    .orderBy(nearestFirst(meets, query))
    .limit(NEARBY_LIMIT);
  nearest.sort(
    (one, other) =>
      one.startsAt.getTime() - other.startsAt.getTime() ||
      one.metres - other.metres ||
      one.id.localeCompare(other.id),
  );
  return pageFrom(context, nearest.slice(offsetOf(query.cursor)), query.cursor);
}

async function listComing(context: ViewerContext, where: SQL, cursor: Cursor) {
  const rows = await context.db
    .select()
    .from(meets)
    .where(and(where, meetIsComingFor(context.viewer.id, context.now)))
    .orderBy(meets.startsAt, meets.id)
    .offset(offsetOf(cursor))
    .limit(PAGE_LIMIT);
  return pageFrom(context, rows, cursor);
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
  { when, cursor }: { when: "coming" | "past" | "afterwards"; cursor?: string },
): Promise<List<Meet>> {
  const { db, now, viewer } = context;
  const periods = {
    coming: meetIsStillOn(now),
    past: not(meetIsStillOn(now)),
    afterwards: and(
      eq(meets.state, "done"),
      gt(meets.startsAt, addMs(now, -AFTERWARDS_MS)),
      not(meetMembers.afterwardsDismissed),
    ),
  };
  const rows = await db
    .select(getTableColumns(meets))
    .from(meetMembers)
    .innerJoin(meets, eq(meets.id, meetMembers.meetId))
    .where(and(eq(meetMembers.userId, viewer.id), periods[when], meetVisibleTo(viewer.id)))
    .orderBy((when === "coming" ? asc : desc)(meets.startsAt), meets.id)
    .offset(offsetOf(cursor))
    .limit(PAGE_LIMIT);
  return pageFrom(context, rows, cursor);
}
