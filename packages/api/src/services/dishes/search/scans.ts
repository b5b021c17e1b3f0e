import type { Db } from "@dish/api/db/database";
import { rowsOf } from "@dish/api/db/rows";
import { listings } from "@dish/api/db/schema/discovery";
import type { PlacedSpot } from "@dish/domain/dishes/clusters";
import { type Box, splitBox } from "@dish/domain/geo/box";
import { type SQL, sql } from "drizzle-orm";
import { every, isListed, type Term } from "./term";

export interface Match extends PlacedSpot {
  /** The search is in the dish's names or cuisine, and not just in its place's name. */
  byName: boolean;
}

/**
 * PostgreSQL takes any box for a thousandth of the table, and would sort a whole city to get its
 * first rows. A limit that it cannot read makes it plan to stop early.
 */
export function firstRows(count: number): SQL {
  return sql`(select ${sql.raw(String(Math.ceil(count)))})`;
}

/** Unlike `withinBox`, this leaves the spatial index alone. */
export function betweenEdges(box: Box): SQL {
  const across = splitBox(box).map(({ west, east }) => sql`lng between ${west} and ${east}`);
  return sql`lat between ${box.south} and ${box.north} and (${sql.join(across, sql` or `)})`;
}

export const byStanding: SQL = sql`standing desc`;

export function hasTerms(terms: Term[], where: "anywhere" | "inFood" = "anywhere"): SQL {
  if (terms.length === 0) return sql`true`;
  const all = every(terms);
  if (!isListed(all)) return sql`false`;
  return sql`(${sql.identifier(listings.tokens.name)} @@ ${all[where]}::tsquery)`;
}

export interface Scan {
  /** What `listings` are read from: the table, or a subquery on it. */
  from?: SQL;
  where: SQL;
  /** Left out to keep the order of `from`. */
  order?: SQL;
  limit: number;
}

export function scanListings(db: Db, scan: Scan, terms: Term[] = []): Promise<Match[]> {
  const byName = hasTerms(terms, "inFood");
  return rowsOf<Match>(
    db,
    sql`select dish_id as "dishId", place_id as "placeId", lat, lng, standing, ${byName} as "byName"
      from (
        select * from ${scan.from ?? listings} as listings where ${scan.where}
        ${scan.order && sql`order by ${scan.order}`} limit ${firstRows(scan.limit)}
      ) as listings`,
  );
}
