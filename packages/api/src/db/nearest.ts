import { EARTH_RADIUS_METRES, type Position, RADIANS } from "@dish/domain/geo/position";
import { type SQL, sql } from "drizzle-orm";
import { type Located, metresApart } from "./geo";

/**
 * The stereographic projection: index this with `using("gist", onPlane(table))`. Unlike plain
 * degrees, it scales north and east alike around any point, and has no seam at the antimeridian.
 */
export function onPlane({ lat, lng }: Located | Position): SQL {
  const radius = sql`tan(radians(45 - ${lat}::float8 / 2))`;
  return sql`point(${radius} * cosd(${lng}), ${radius} * sind(${lng}))`;
}

/** An order that the index yields row by row. Across a city, it is the order on the ground. */
export function nearestFirst(row: Located, origin: Located | Position): SQL {
  return sql`${onPlane(row)} <-> ${onPlane(origin)}`;
}

/** Exact on the sphere, and tells a nearest-first scan where to stop. */
export function withinReach(row: Located, origin: Located | Position, metres: number): SQL {
  // The plane stretches toward the south pole, so the circle reaches farthest on that side.
  const lat = sql`${origin.lat}::float8`;
  const southmost = sql`greatest(${lat} - ${metres / EARTH_RADIUS_METRES / RADIANS}::float8, -90)`;
  const radius = sql`tan(radians(45 - ${southmost} / 2)) - tan(radians(45 - ${lat} / 2))`;
  return sql`(${onPlane(row)} <@ circle(${onPlane(origin)}, ${radius})
    and ${metresApart(row, origin)} <= ${metres})`;
}
