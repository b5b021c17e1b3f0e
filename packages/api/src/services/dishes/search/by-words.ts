import type { Db } from "@dish/api/db/database";
import { withinBox } from "@dish/api/db/geo";
import { listings } from "@dish/api/db/schema/discovery";
import { type Box, WHOLE_WORLD } from "@dish/domain/geo/box";
import { type SQL, sql } from "drizzle-orm";
import { countListingsAround } from "./density";
import { areaQuery } from "./lexemes";
import {
  betweenEdges,
  byStanding,
  firstRows,
  hasTerms,
  type Match,
  type Scan,
  scanListings,
} from "./scans";
import type { Term } from "./terms";

/** Passing an index entry, and gathering one for a word's beginning, against reading a row. */
const ENTRY_COST = 0.02;
const GATHERING_COST = 0.15;
/** A walk stops after this many times the rows that it was expected to need. */
const PATIENCE = 3;
/** The part of a lookup's cost that is first spent on learning whether its words come together. */
const SAMPLE = 1 / 3;

export interface WordSearch {
  typed: Term[];
  /** Terms that a match must have without their being in its name. */
  tags?: Term[];
  box: Box;
  /** A further condition, which few listings fail. */
  also?: SQL;
  /** The wanted order as an index yields it row by row, and as it is exactly. Best first by default. */
  walkOrder?: SQL;
  sortOrder?: SQL;
  limit: number;
}

/** `offset 0` keeps PostgreSQL from mixing in the other conditions, and with them other indexes. */
const rowsWhere = (condition: SQL) => sql`(select * from ${listings} where ${condition} offset 0)`;

const lookupCost = ({ listingCount, isOpenEnded }: Term) =>
  listingCount * (isOpenEnded ? GATHERING_COST : ENTRY_COST);

/**
 * Takes the cheapest of three ways, from counts that PostgreSQL's planner does not have: walk an
 * index in the wanted order until enough rows match, read the whole box, or read all that have
 * the words around the box. A walk's cost does not grow with the catalogue, and so bounds the rest.
 */
export async function searchByWords(db: Db, search: WordSearch): Promise<Match[]> {
  const {
    box,
    limit,
    typed,
    tags = [],
    walkOrder = byStanding,
    sortOrder: order = byStanding,
  } = search;
  const terms = [...typed, ...tags];
  const rarest = Math.min(...terms.map((term) => term.listingCount));
  if (rarest === 0) return [];
  const [inBox, total] = await Promise.all([
    countListingsAround(db, box),
    countListingsAround(db, WHOLE_WORLD),
  ]);
  if (inBox === 0) return [];

  const walkCost = (share: number) => (limit / share) * (1 + (total / inBox) * ENTRY_COST);
  const lookup = terms.reduce((sum, term) => sum + lookupCost(term), 0);
  const wordsCost = (share: number) => lookup + inBox * share;
  const scan = (way: Omit<Scan, "limit">) => scanListings(db, { ...way, limit }, typed);
  const wanted = sql`${hasTerms(terms)} and ${search.also ?? sql`true`}`;

  // The share that matches starts as high as it can be, and each walk that falls short corrects it.
  let share = Math.min(1, rarest / total);
  let rows = terms.length > 1 ? lookup * SAMPLE : (PATIENCE * limit) / share;
  while (walkCost(share) < Math.min(inBox, wordsCost(share))) {
    const from = sql`(
      select * from ${listings} where ${betweenEdges(box)}
      order by ${walkOrder} limit ${firstRows(rows)}
    )`;
    const walked = await scan({ from, where: wanted });
    if (walked.length === limit) return walked;
    // One match may be luck.
    share = Math.max(0, walked.length - 1) / rows;
    rows = (PATIENCE * limit) / share;
  }
  if (inBox < wordsCost(share)) {
    return scan({ from: rowsWhere(withinBox(listings, box)), where: wanted, order });
  }
  const area = areaQuery(box);
  const inArea = area ? sql`words @@ ${area}::tsquery` : sql`true`;
  const from = rowsWhere(sql`${wanted} and ${inArea}`);
  return scan({ from, where: betweenEdges(box), order });
}
