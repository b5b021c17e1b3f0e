import { type Box, boxAround, splitBox } from "@dish/domain/geo/box";
import { EARTH_RADIUS_METRES, type Position } from "@dish/domain/geo/position";
import { type SQL, type SQLWrapper, sql } from "drizzle-orm";

/** A table with `lat` and `lng` columns, or a pair of expressions. */
export interface Located {
  lat: SQLWrapper;
  lng: SQLWrapper;
}

export function metresApart(row: Located, { lat, lng }: Position | Located): SQL<number> {
  return sql`(${sql.raw(String(2 * EARTH_RADIUS_METRES))} * asin(least(1, sqrt(
    sind((${row.lat} - ${lat}::float8) / 2) ^ 2
    + cosd(${row.lat}) * cosd(${lat}::float8) * sind((${row.lng} - ${lng}::float8) / 2) ^ 2
  ))))`;
}

/** Index this with `using("gist", pointOf(table))`. PostgreSQL's own `point` needs no extension. */
export function pointOf(row: Located): SQL {
  return sql`point(${row.lng}, ${row.lat})`;
}

export function withinBox(row: Located, box: Box): SQL {
  const halves = splitBox(box).map(
    ({ west, south, east, north }) =>
      sql`${pointOf(row)} <@ box(point(${west}, ${south}), point(${east}, ${north}))`,
  );
  return sql`(${sql.join(halves, sql` or `)})`;
}

export function withinMetres(row: Located, centre: Position, metres: number): SQL {
  const box = boxAround(centre, metres);
  return sql`(${withinBox(row, box)} and ${metresApart(row, centre)} <= ${metres})`;
}
