import type { Db } from "@dish/api/db/database";
import type { ViewerContext } from "@dish/api/services/core/context";
import type { ViewQuery } from "@dish/domain/dishes/endpoints";
import type { Box } from "@dish/domain/geo/box";
import { type Filter, findBest, namedFirst } from "./find";
import type { Match } from "./scans";
import { termsOfSearch } from "./terms";

/** How many of its best matches a search answers with, as pins or as a list. */
export const MOST_MATCHES = 200;

export async function filterOf({ db, viewer }: ViewerContext, query: ViewQuery): Promise<Filter> {
  return {
    terms: await termsOfSearch(db, query.q ?? ""),
    cuisine: query.cuisine,
    savedBy: query.saved === "true" ? viewer.id : undefined,
  };
}

export async function bestMatches(
  db: Db,
  filter: Filter,
  box: Box,
  limit: number,
): Promise<Match[]> {
  const matches = await findBest(db, filter, box, limit);
  return matches.sort(namedFirst);
}
