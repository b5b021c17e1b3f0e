import { type Box, WHOLE_WORLD } from "@dish/domain/geo/box";
import { type SQL, sql } from "drizzle-orm";
import type { Db } from "../../../db/database";
import { withinBox } from "../../../db/geo";
import { listings } from "../../../db/schema/discovery";
import { countListingsAround } from "./density";
import { areaQuery } from "./lexemes";
import { betweenEdges, firstRows, hasTerms, type Match, type Scan, scanListings } from "./scans";
import type { Term } from "./terms";

/** Reading an index entry, against reading a row. */
const ENTRY_COST = 0.15;
/** A walk gives up after this many times the rows that it was expected to need. */
const PATIENCE = 3;

export interface WordSearch {
  typed: Term[];
  /** Terms that a match must have without their being in its name. */
  tags: Term[];
  box: Box;
  /** The wanted order as an index yields it row by row, and as it is exactly. */
  walkOrder: SQL;
  sortOrder: SQL;
  limit: number;
}

/** `offset 0` keeps PostgreSQL from mixing in the other conditions, and with them other indexes. */
const rowsWhere = (condition: SQL) => sql`(select * from ${listings} where ${condition} offset 0)`;

/**
 * Takes the cheapest of three ways, from counts that PostgreSQL's planner does not have: walk an
 * index in the wanted order until enough rows match, read the whole box, or read all that have
 * the words around the box.
 */
export async function searchByWords(db: Db, search: WordSearch): Promise<Match[]> {
  const { box, limit, typed, sortOrder: order } = search;
  const terms = [...typed, ...search.tags];
  const [inBox, total] = await Promise.all([
    countListingsAround(db, box),
    countListingsAround(db, WHOLE_WORLD),
  ]);
  const share = terms.reduce((part, term) => part * Math.min(1, term.listingCount / total), 1);
  const expected = inBox * share;
  if (!(expected > 0)) return [];

  const entries = terms.reduce((sum, term) => sum + term.listingCount, 0);
  const walkCost = (limit / expected) * (total * ENTRY_COST + inBox);
  const rarest = Math.min(...terms.map((term) => term.listingCount));
  const narrowingCost = inBox * ENTRY_COST + expected;
  const wordsCost = entries * ENTRY_COST + Math.min(rarest, narrowingCost);
  const scan = (way: Omit<Scan, "limit">) => scanListings(db, { ...way, limit }, typed);

  if (walkCost < Math.min(inBox, wordsCost)) {
    const from = sql`(
      select * from ${listings} where ${betweenEdges(box)}
      order by ${search.walkOrder} limit ${firstRows((PATIENCE * limit) / share)}
    )`;
    const walked = await scan({ from, where: hasTerms(terms) });
    if (walked.length === limit) return walked;
  }
  if (inBox < wordsCost) {
    return scan({ from: rowsWhere(withinBox(listings, box)), where: hasTerms(terms), order });
  }
  const area = narrowingCost < rarest && areaQuery(box);
  const inArea = area ? sql`words @@ ${area}::tsquery` : sql`true`;
  const from = rowsWhere(sql`${hasTerms(terms)} and ${inArea}`);
  return scan({ from, where: betweenEdges(box), order });
}
