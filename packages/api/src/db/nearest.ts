import { EARTH_RADIUS_METRES, type Position, RADIANS } from "@dish/domain/geo/position";
import { type SQL, type SQLWrapper, sql } from "drizzle-orm";

const LAST_LATITUDE = 89.9;

/**
 * A position on Mercator's plane, for a GiST index. The projection stretches both axes alike, so
 * over a few kilometres the index's nearest-first order is the order on the ground.
 */
export function planePoint(lat: SQLWrapper, lng: SQLWrapper): SQL {
  return sql`point(${lng}, degrees(asinh(tan(radians(${lat})))))`;
}

interface NearestSearch {
  point: SQL;
  centre: Position;
  metres: number;
  limit: number;
}

interface NearestScan {
  /** A square that holds the whole circle. */
  inReach: SQL;
  nearestFirst: SQL;
}

/** One index scan outward from the centre, and a second where the circle crosses 180°. */
function scansAround({ point, centre, metres }: NearestSearch): NearestScan[] {
  const degrees = metres / EARTH_RADIUS_METRES / RADIANS;
  const stretch = 1 / Math.cos(Math.min(Math.abs(centre.lat) + degrees, LAST_LATITUDE) * RADIANS);
  const reach = Math.min(degrees * stretch, 179);
  const y = Math.asinh(Math.tan(centre.lat * RADIANS)) / RADIANS;
  return [centre.lng, centre.lng - 360, centre.lng + 360]
    .filter((x) => Math.abs(x) - reach <= 180)
    .map((x) => ({
      inReach: sql`${point} <@ box(point(${x - reach}, ${y - reach}), point(${x + reach}, ${y + reach}))`,
      nearestFirst: sql`${point} <-> point(${x}, ${y})`,
    }));
}

/** The nearest rows within reach. `read` must apply the scan and the limit, and select `metres`. */
export async function nearestRows<Row extends { metres: number }>(
  search: NearestSearch,
  read: (scan: NearestScan) => PromiseLike<Row[]>,
): Promise<Row[]> {
  const rows: Row[] = [];
  for (const scan of scansAround(search)) rows.push(...(await read(scan)));
  return rows
    .filter((row) => row.metres <= search.metres)
    .sort((one, other) => one.metres - other.metres)
    .slice(0, search.limit);
}
