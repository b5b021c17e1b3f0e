import { prepared } from "@dish/api/db/prepared";
import { places } from "@dish/api/db/schema/places";
import type { Context } from "@dish/api/services/core/context";
import { findNearest } from "@dish/api/services/dishes/search/find";
import { bestMatches } from "@dish/api/services/dishes/search/in-view";
import type { Match } from "@dish/api/services/dishes/search/scans";
import { openingAt } from "@dish/api/services/places/opening";
import type { Box } from "@dish/domain/geo/box";
import type { Position } from "@dish/domain/geo/position";
import { PAGE_SIZE } from "@dish/domain/http/fields";
import { sql } from "drizzle-orm";
import type { ViewFilter } from "./filter";
import { bestPassing, nearestPassing } from "./ranked";

/** How many matches Open now looks through: first, and again if nearly all were closed. */
const OPEN_NOW_DEPTHS = [200, 2000];

const hoursByIds = prepared("hours_of_places", (db) =>
  db
    .select({ id: places.id, lat: places.lat, lng: places.lng, openingHours: places.openingHours })
    .from(places)
    .where(sql`${places.id} = any(array(select unnest(${sql.placeholder("ids")}::uuid[])))
      and ${places.openingHours} is not null`),
);

async function withoutClosed({ db, now }: Context, matches: Match[]): Promise<Match[]> {
  const withHours = await hoursByIds(db, { ids: matches.map(({ placeId }) => placeId) });
  const closed = new Set(
    withHours.filter((each) => openingAt(each, now)?.open === false).map(({ id }) => id),
  );
  return matches.filter(({ placeId }) => !closed.has(placeId));
}

async function firstOpen(
  context: Context,
  find: (limit: number) => Promise<Match[]>,
  limit: number,
): Promise<Match[]> {
  let open: Match[] = [];
  for (const least of OPEN_NOW_DEPTHS) {
    const depth = Math.max(least, limit);
    const found = await find(depth);
    open = await withoutClosed(context, found);
    if (open.length > PAGE_SIZE || found.length < depth) break;
  }
  return open.slice(0, limit);
}

const isPlain = ({ terms, among }: ViewFilter) => terms.length === 0 && !among;

export function bestInView(
  context: Context,
  filter: ViewFilter,
  box: Box,
  limit: number,
): Promise<Match[]> {
  const { also, cuisine, openOnly } = filter;
  // A cuisine alone has a spatial index of its own, as has the first page of everything.
  const scan = isPlain(filter) && (also || (openOnly && !cuisine)) ? bestPassing : bestMatches;
  const find = (most: number) => scan(context.db, filter, box, most);
  return openOnly ? firstOpen(context, find, limit) : find(limit);
}

export function nearestTo(
  context: Context,
  filter: ViewFilter,
  origin: Position,
  limit: number,
): Promise<Match[]> {
  const scan = isPlain(filter) && filter.also ? nearestPassing : findNearest;
  const find = (most: number) => scan(context.db, filter, origin, most);
  return filter.openOnly ? firstOpen(context, find, limit) : find(limit);
}
