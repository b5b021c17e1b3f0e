import type { Db } from "@dish/api/db/database";
import { metresApart } from "@dish/api/db/geo";
import { nearestFirst } from "@dish/api/db/nearest";
import { rowsOf } from "@dish/api/db/rows";
import { places } from "@dish/api/db/schema/places";
import { anyOf } from "@dish/api/db/tokens";
import type { Position } from "@dish/domain/geo/position";
import { PAGE_SIZE } from "@dish/domain/http/fields";
import { glossary } from "@dish/domain/search/glossary";
import { isDistinctive, isExact, type Match, rankMatches } from "@dish/domain/search/match";
import { parseQuery } from "@dish/domain/search/query";
import { CITY_METRES } from "@dish/domain/search/reach";
import { type SQL, sql } from "drizzle-orm";
import { type Nets, netsForAllTokens, netsForMostTokens } from "./place-candidates";
import { type Described, searchableOf, searchedFields } from "./place-index";

const MOST_CANDIDATES = 100;
/** How many of the nearest places are tried first for a text that thousands would match. */
const NEIGHBOURHOOD = 2000;

type Candidate = Described & { id: string; metres: number };

export interface PlaceScope {
  where: SQL;
  /** Only places in its city are found, and the near ones count for more. */
  origin?: Position;
}

/** Next door counts for nothing, and the edge of the city for almost as much as a slip. */
const handicapAt = (metres: number) => Math.log2(1 + metres / 100) / 10;

/** Hidden in a subquery: a planner that sees a long net reads a whole city rather than the index. */
const caughtBy = (net: string) => sql`${places.tokens} @@ (select ${net}::tsquery)`;

const COLUMNS = sql.join(
  Object.entries(searchedFields).map(([key, column]) => sql`${column} as ${sql.identifier(key)}`),
  sql`, `,
);

async function gather(
  db: Db,
  nets: Nets,
  { where, origin }: PlaceScope,
  from: SQL = sql`${places}`,
): Promise<Candidate[]> {
  if (nets.length === 0) return [];
  const metres = origin ? metresApart(places, origin) : sql`0::float8`;
  const firstNet = nets.map((net, at) => sql`when ${caughtBy(net)} then ${at}::int`);
  return rowsOf<Candidate>(
    db,
    sql`select ${COLUMNS}, ${metres} as metres from ${from} as ${places}
      where ${caughtBy(anyOf(nets))} and ${where} and ${metres} <= ${CITY_METRES}
      order by case ${sql.join(firstNet, sql` `)} end, metres, length(${places.nameKey}), ${places.nameKey}
      limit ${MOST_CANDIDATES}`,
  );
}

/** The index gathers the places that may match, and the matcher judges them. */
export async function matchPlaces(
  db: Db,
  text: string,
  scope: PlaceScope,
): Promise<(Match & { item: { id: string } })[]> {
  const query = parseQuery(text, glossary);
  const [typed] = query.readings;
  if (!typed) return [];
  const rank = (...gathered: Candidate[][]) =>
    rankMatches(
      query,
      [...new Map(gathered.flat().map((row) => [row.id, row])).values()],
      (row) => ({
        ...searchableOf(row),
        handicap: handicapAt(row.metres),
      }),
    );
  const nets = netsForAllTokens(query);

  if (scope.origin && !typed.some(isDistinctive)) {
    const neighbourhood = sql`(
      select * from ${places} order by ${nearestFirst(places, scope.origin)} limit ${NEIGHBOURHOOD}
    )`;
    const namesakes = await gather(db, nets.slice(0, 1), scope);
    const close = rank(namesakes, await gather(db, nets, scope, neighbourhood));
    if (close.filter(isExact).length >= PAGE_SIZE) return close;
  }
  const likely = await gather(db, nets, scope);
  const matches = rank(likely);
  if (matches.some(isExact)) return matches;
  return rank(likely, await gather(db, netsForMostTokens(query), scope));
}
