import type { Db } from "@dish/api/db/database";
import { withinBox } from "@dish/api/db/geo";
import { nearestFirst } from "@dish/api/db/nearest";
import { highestFirst, listings } from "@dish/api/db/schema/discovery";
import { keyPoint, postingKey, postings } from "@dish/api/db/schema/search";
import type { Box } from "@dish/domain/geo/box";
import type { Position } from "@dish/domain/geo/position";
import { type SQL, sql } from "drizzle-orm";
import { byStanding, firstRows, hasTerms, type Match, scanListings } from "./scans";
import { every, type Term } from "./term";

export interface Walk {
  terms: Term[];
  /** The best in a box, or the nearest to a position. */
  around: { box: Box } | { origin: Position };
  /** A further condition on the columns of `listings`. */
  also?: SQL;
  limit: number;
}

/**
 * The one way in which tokens are searched: follow the postings of the rarest term in the wanted
 * order, until enough of their listings have the other terms too. Its cost follows the number of
 * matches asked for, and not the size of the catalogue.
 */
export async function walkPostings(db: Db, { terms, around, also, limit }: Walk): Promise<Match[]> {
  const { leads } = every(terms);
  if (leads.length === 0) return [];
  const keyAt = (end: "first" | "last") => keyPoint(postingKey(sql`start`, sql`is_food`, end));
  const foodFirst = sql`${hasTerms(terms, "inFood")}::int desc, ${byStanding}`;
  const [inBox, walkOrder, order] =
    "box" in around
      ? [withinBox(postings, around.box), highestFirst(postings.standing), foodFirst]
      : [
          sql`true`,
          nearestFirst(postings, around.origin),
          nearestFirst({ lat: sql`lat`, lng: sql`lng` }, around.origin),
        ];
  // `offset 0` keeps the listings from being joined in any other order than the walk's.
  const from = sql`(
    select distinct on (dish_id) found.* from unnest(
      ${sql.param(leads.map(({ start }) => start))}::text[],
      ${sql.param(leads.map(({ isFood }) => isFood))}::boolean[]
    ) as leads (start, is_food), lateral (
      select matching.* from (
        select dish_id as walked_id from ${postings}
        where ${keyPoint(postings.key)} <@ box(${keyAt("first")}, ${keyAt("last")}) and ${inBox}
        order by ${walkOrder} limit ${firstRows(Number.MAX_SAFE_INTEGER)}
      ) as walked, lateral (
        select * from ${listings}
        where dish_id = walked_id and ${hasTerms(terms)} and ${also ?? sql`true`} offset 0
      ) as matching
      limit ${firstRows(limit)}
    ) as found
  )`;
  return scanListings(db, { from, where: sql`true`, order, limit }, terms);
}
