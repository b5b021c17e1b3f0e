import type { Db } from "@dish/api/db/database";
import { cityAtEndOf } from "@dish/api/services/base-map/cities";
import type { ViewerContext } from "@dish/api/services/core/context";
import type { ViewQuery } from "@dish/domain/dishes/endpoints";
import { type Box, boxHolds, centreOf } from "@dish/domain/geo/box";
import { glossary } from "@dish/domain/search/glossary";
import { isCraving, parseQuery } from "@dish/domain/search/query";
import { isInCity } from "@dish/domain/search/reach";
import { type Filter, findBest, namedFirst } from "./find";
import type { Match } from "./scans";
import { termsOfSearch } from "./terms";

/** How many of its best matches a search answers with, as pins or as a list. */
export const MOST_MATCHES = 200;

/** The city that a text ends with is no part of a dish's name, if it follows "in" or is the view's. */
async function filterOfText(db: Db, text: string, box: Box): Promise<Filter> {
  const named = await cityAtEndOf(text);
  const isHere = named && (boxHolds(box, named.city) || isInCity(centreOf(box), named.city));
  const isCity = named && (named.isCertain || isInCity(centreOf(box), named.city));
  const rest = isCity ? named.rest : text;
  return {
    terms: await termsOfSearch(db, rest),
    isCraving: isCraving(parseQuery(rest, glossary)),
    elsewhere: isCity && !isHere ? named.city : undefined,
  };
}

export async function filterOf({ db }: ViewerContext, query: ViewQuery): Promise<Filter> {
  const { q, bbox, cuisine } = query;
  return q ? { cuisine, ...(await filterOfText(db, q, bbox)) } : { cuisine, terms: [] };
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
