import type { Db } from "@dish/api/db/database";
import { oncePerDatabase } from "@dish/api/db/prepared";
import { ALL_CUISINES, mapCells } from "@dish/api/db/schema/discovery";
import { inCellRange } from "@dish/api/services/dishes/cells-in-view";
import { FINEST_LEVEL } from "@dish/domain/dishes/clusters";
import { levelAtZoom, zoomOfView } from "@dish/domain/dishes/pin-layout";
import { type Box, splitBox } from "@dish/domain/geo/box";
import { cellsOver } from "@dish/domain/geo/mercator";
import { sql } from "drizzle-orm";

const countInCells = oncePerDatabase((db) =>
  db
    .select({ count: sql<number>`coalesce(sum(${mapCells.dishCount}), 0)::int` })
    .from(mapCells)
    .where(inCellRange)
    .prepare("count_in_cells"),
);

/** How many listings the cells under a box hold, which is at least as many as the box does. */
export async function countListingsAround(db: Db, box: Box): Promise<number> {
  const level = Math.min(FINEST_LEVEL, levelAtZoom(zoomOfView(box)));
  const halves = await Promise.all(
    splitBox(box).map((half) =>
      countInCells(db).execute({ cuisine: ALL_CUISINES, level, ...cellsOver(half, level) }),
    ),
  );
  return halves.flat().reduce((sum, { count }) => sum + count, 0);
}
