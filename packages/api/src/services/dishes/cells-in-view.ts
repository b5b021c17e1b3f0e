import type { Db } from "@dish/api/db/database";
import { pointOf } from "@dish/api/db/geo";
import { fixedLimit, prepared } from "@dish/api/db/prepared";
import {
  ALL_CUISINES,
  highestFirst,
  listings,
  mapCells,
  ofCuisine,
} from "@dish/api/db/schema/discovery";
import type { Cuisine } from "@dish/domain/dishes/cuisines";
import { type Candidate, levelAtZoom, withPinMargin } from "@dish/domain/dishes/pin-layout";
import { type Box, boxHolds } from "@dish/domain/geo/box";
import { cellsOver } from "@dish/domain/geo/mercator";
import { and, type SQL, sql } from "drizzle-orm";
import { clusterFields } from "./spots";

const given = sql.placeholder;
const edge = (name: keyof Box) => sql`${given(name)}::float8`;

/** Takes a cuisine, a level and a `CellRange`. */
export const inCellRange: SQL = sql`${mapCells.cuisine} = ${given("cuisine")}
  and ${mapCells.level} = ${given("level")} and ${mapCells.x} = any(${given("xs")}::int[])
  and ${mapCells.y} between ${given("top")} and ${given("bottom")}`;

const reachesIntoView = sql`${mapCells.west} <= ${edge("east")} and ${mapCells.east} >= ${edge("west")}
  and ${mapCells.south} <= ${edge("north")} and ${mapCells.north} >= ${edge("south")}`;

const bestIsOutOfView = sql`not (${mapCells.lng} between ${edge("west")} and ${edge("east")}
  and ${mapCells.lat} between ${edge("south")} and ${edge("north")})`;

const partInView = sql`box(
  point(greatest(${mapCells.west}, ${edge("west")}), greatest(${mapCells.south}, ${edge("south")})),
  point(least(${mapCells.east}, ${edge("east")}), least(${mapCells.north}, ${edge("north")}))
)`;

function cellsStatement(name: string, cuisineFits?: SQL) {
  return prepared(name, (db) => {
    const { dishId, standing, lat, lng } = listings;
    const standIn = db
      .select({ dishId, standing, lat, lng })
      .from(listings)
      .where(
        and(
          bestIsOutOfView,
          reachesIntoView,
          sql`${pointOf(listings)} <@ ${partInView}`,
          cuisineFits,
        ),
      )
      .orderBy(sql`${highestFirst(standing)} ${fixedLimit(1)}`)
      .as("stand_in");
    return db
      .select({
        cell: clusterFields,
        standIn: {
          dishId: standIn.dishId,
          standing: standIn.standing,
          lat: standIn.lat,
          lng: standIn.lng,
        },
      })
      .from(mapCells)
      .leftJoinLateral(standIn, sql`true`)
      .where(inCellRange);
  });
}

const readCells = cellsStatement("read_cells");
const readCuisineCells = cellsStatement("read_cuisine_cells", ofCuisine(given("cuisine")));

/**
 * The best dish of each cell in and around the box, which must not cross the antimeridian. A cell
 * on the edge keeps its whole count, which so stays the same while the map moves.
 */
export async function cellsInView(
  db: Db,
  box: Box,
  zoom: number,
  cuisine: Cuisine | undefined,
): Promise<Candidate[]> {
  const read = cuisine ? readCuisineCells : readCells;
  const level = levelAtZoom(zoom);
  const rows = await read(db, {
    cuisine: cuisine ?? ALL_CUISINES,
    level,
    ...cellsOver(withPinMargin(box, zoom), level),
    ...box,
  });
  return rows.flatMap(({ cell, standIn }): Candidate[] => {
    if (boxHolds(box, cell)) return [cell];
    const best: Candidate = { role: "outOfView", ...cell };
    return standIn ? [best, { role: "standIn", ...cell, ...standIn }] : [best];
  });
}
