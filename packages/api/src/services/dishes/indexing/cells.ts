import { isDeepStrictEqual } from "node:util";
import { withinBox } from "@dish/api/db/geo";
import { ALL_CUISINES, listings, mapCells } from "@dish/api/db/schema/discovery";
import type { Context } from "@dish/api/services/core/context";
import { clusterFields, placedSpotFields } from "@dish/api/services/dishes/spots";
import {
  type Cluster,
  COARSEST_LEVEL,
  clusterByCell,
  FINEST_LEVEL,
  joinClusters,
} from "@dish/domain/dishes/clusters";
import type { Cuisine } from "@dish/domain/dishes/cuisines";
import { boxAroundCell, type CellAddress, cellAt, cellKey } from "@dish/domain/geo/mercator";
import type { Position } from "@dish/domain/geo/position";
import { or, type SQL, sql } from "drizzle-orm";

type Layer = typeof mapCells.$inferSelect.cuisine;
type CellId = CellAddress & { cuisine: Layer };

const idFields = { level: mapCells.level, x: mapCells.x, y: mapCells.y, cuisine: mapCells.cuisine };
const keyOf = (id: CellId) => cellKey(id) + id.cuisine;

function isAmong(ids: CellId[]): SQL {
  const column = (name: keyof CellId) => sql.param(ids.map((id) => id[name]));
  return sql`(${sql.join(Object.values(idFields), sql`, `)}) in (select * from unnest(
    ${column("level")}::int[], ${column("x")}::int[], ${column("y")}::int[],
    ${column("cuisine")}::text[]
  ))`;
}

/** The cell and its ancestors, finest first. */
function pathFrom({ level, x, y, cuisine }: CellId): CellId[] {
  return Array.from({ length: level - COARSEST_LEVEL + 1 }, (_, up) => ({
    cuisine,
    level: level - up,
    x: x >> up,
    y: y >> up,
  }));
}

/** The four children of this cell's parent. */
function familyOf(id: CellId): CellId[] {
  return [0, 1, 2, 3].map((n) => ({ ...id, x: id.x ^ (n & 1), y: id.y ^ (n >> 1) }));
}

/** Sets the leaf in `cells`, then each parent from its children, stopping where nothing changes. */
function propagate(cells: Map<string, Cluster>, leaf: CellId, content?: Cluster): CellId[] {
  const changed: CellId[] = [];
  let cluster = content;
  for (const id of pathFrom(leaf)) {
    if (isDeepStrictEqual(cells.get(keyOf(id)), cluster)) break;
    changed.push(id);
    if (cluster) cells.set(keyOf(id), cluster);
    else cells.delete(keyOf(id));
    const family = familyOf(id).flatMap((member) => cells.get(keyOf(member)) ?? []);
    cluster = family.length > 0 ? family.reduce(joinClusters) : undefined;
  }
  return changed;
}

const distinct = (ids: CellId[]) => [...new Map(ids.map((id) => [keyOf(id), id])).values()];

/** Recomputes the cells where these dishes are or were, for their cuisines and for all together. */
export async function refreshCells(
  { db }: Context,
  touched: (Position & { cuisine: Cuisine })[],
): Promise<void> {
  if (touched.length === 0) return;
  const leaves = distinct(
    touched.flatMap((at) =>
      ([ALL_CUISINES, at.cuisine] as const).map((cuisine) => ({
        ...cellAt(at, FINEST_LEVEL),
        cuisine,
      })),
    ),
  );
  const boxes = leaves.filter(({ cuisine }) => cuisine === ALL_CUISINES).map(boxAroundCell);
  const spots = await db
    .select({ ...placedSpotFields, cuisine: listings.cuisine })
    .from(listings)
    .where(or(...boxes.map((box) => withinBox(listings, box))));
  const stored = await db
    .select({ id: idFields, cluster: clusterFields })
    .from(mapCells)
    .where(isAmong(distinct(leaves.flatMap(pathFrom).flatMap(familyOf))));

  const cells = new Map(stored.map(({ id, cluster }) => [keyOf(id), cluster]));
  const changed = distinct(
    [...new Set(leaves.map(({ cuisine }) => cuisine))].flatMap((layer) => {
      const inLayer = spots.filter(({ cuisine }) => layer === ALL_CUISINES || layer === cuisine);
      const contents = clusterByCell(inLayer, FINEST_LEVEL);
      return leaves
        .filter(({ cuisine }) => cuisine === layer)
        .flatMap((leaf) => propagate(cells, leaf, contents.get(cellKey(leaf))));
    }),
  );
  if (changed.length === 0) return;

  await db.delete(mapCells).where(isAmong(changed));
  const rows = changed.flatMap((id) => {
    const cluster = cells.get(keyOf(id));
    return cluster ? { ...id, ...cluster } : [];
  });
  if (rows.length > 0) await db.insert(mapCells).values(rows);
}
