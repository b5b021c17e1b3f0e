import type { Db } from "@dish/api/db/database";
import { withinBox } from "@dish/api/db/geo";
import { prepared } from "@dish/api/db/prepared";
import { ALL_CUISINES, listings, mapCells } from "@dish/api/db/schema/discovery";
import { inCellRange } from "@dish/api/services/dishes/cells-in-view";
import type { Filter } from "@dish/api/services/dishes/search/find";
import { betweenEdges, type Match, scanListings } from "@dish/api/services/dishes/search/scans";
import { FINEST_LEVEL } from "@dish/domain/dishes/clusters";
import { levelAtZoom, zoomOfView } from "@dish/domain/dishes/pin-layout";
import { type Box, boxAround, splitBox } from "@dish/domain/geo/box";
import { cellsOver } from "@dish/domain/geo/mercator";
import { EARTH_RADIUS_METRES, metresBetween, type Position } from "@dish/domain/geo/position";
import { and, eq, sql } from "drizzle-orm";

/** A box with more dishes than this is met often enough on a walk down the ranks of all. */
const READ_WHOLE_UP_TO = 4000;
const FIRST_REACH_METRES = 250;
const MOST_IN_REACH = 1000;

const countInCells = prepared("count_under_box", (db) =>
  db
    .select({ count: sql<number>`coalesce(sum(${mapCells.dishCount}), 0)::int` })
    .from(mapCells)
    .where(inCellRange),
);

/** How many listings the cells under a box hold, which is at least as many as the box does. */
async function countAround(db: Db, box: Box): Promise<number> {
  const level = Math.min(FINEST_LEVEL, levelAtZoom(zoomOfView(box)));
  const halves = await Promise.all(
    splitBox(box).map((half) =>
      countInCells(db, { cuisine: ALL_CUISINES, level, ...cellsOver(half, level) }),
    ),
  );
  return halves.flat().reduce((sum, { count }) => sum + count, 0);
}

/**
 * The best dishes of a box that pass a filter with no text. PostgreSQL takes any box for a
 * thousandth of the table, so the way is chosen here, from the cells' counts.
 */
export async function bestPassing(
  db: Db,
  { cuisine, also }: Filter,
  box: Box,
  limit: number,
): Promise<Match[]> {
  const count = await countAround(db, box);
  if (count === 0) return [];
  const from =
    count <= READ_WHOLE_UP_TO
      ? sql`(select * from ${listings} where ${withinBox(listings, box)} offset 0)`
      : undefined;
  const where = sql`${and(betweenEdges(box), cuisine && eq(listings.cuisine, cuisine), also)}`;
  return scanListings(db, { from, where, order: sql`standing desc`, limit });
}

/** In ever wider circles, since a walk outward would read every dish for a diet that none has. */
export async function nearestPassing(
  db: Db,
  filter: Filter,
  origin: Position,
  limit: number,
): Promise<Match[]> {
  const away = (match: Match) => metresBetween(origin, match);
  for (let reach = FIRST_REACH_METRES; ; reach *= 3) {
    const found = await bestPassing(db, filter, boxAround(origin, reach), MOST_IN_REACH);
    const within = found.filter((match) => away(match) <= reach);
    if (within.length >= limit || reach > Math.PI * EARTH_RADIUS_METRES) {
      return within.sort((one, other) => away(one) - away(other)).slice(0, limit);
    }
  }
}
