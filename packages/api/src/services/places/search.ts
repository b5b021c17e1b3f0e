import { metresApart } from "@dish/api/db/geo";
import { nearestFirst } from "@dish/api/db/nearest";
import { places } from "@dish/api/db/schema/places";
import { anyOf } from "@dish/api/db/tokens";
import { CITY_METRES, cityAtEndOf, isInCity } from "@dish/api/services/base-map/cities";
import type { ViewerContext } from "@dish/api/services/core/context";
import { placeVisibleTo } from "@dish/api/services/core/visibility";
import {
  type Nets,
  netsForAllTokens,
  netsForMostTokens,
} from "@dish/api/services/search/place-candidates";
import { searchableOf, searchedFields } from "@dish/api/services/search/place-index";
import type { Position } from "@dish/domain/geo/position";
import { PAGE_SIZE } from "@dish/domain/http/fields";
import type { Place } from "@dish/domain/places/place";
import { glossary } from "@dish/domain/search/glossary";
import { type Match, rankMatches } from "@dish/domain/search/match";
import { parseQuery } from "@dish/domain/search/query";
import { tokensOf } from "@dish/domain/search/tokens";
import { and, type SQL, sql } from "drizzle-orm";
import { readPlaces } from "./read";

const MOST_CANDIDATES = 150;

/** Next door counts for nothing, and the edge of the city for almost as much as a slip. */
const handicapAt = (metres: number) => Math.log2(1 + metres / 100) / 10;

const caughtBy = (net: string) => sql`${places.tokens} @@ ${net}::tsquery`;
const hasExact = (matches: Match[]) => matches.some(({ kind }) => kind === "exact");

async function gather({ db }: ViewerContext, nets: Nets, where: SQL, origin?: Position) {
  if (nets.length === 0) return [];
  const metres = origin ? metresApart(places, origin) : sql<number>`0::float8`;
  const likelihood = nets.slice(0, -1).map((net, at) => sql`when ${caughtBy(net)} then ${at}::int`);
  const order = likelihood.length > 0 ? [sql`case ${sql.join(likelihood, sql` `)} end`] : [];
  return db
    .select({ ...searchedFields, metres })
    .from(places)
    .where(and(caughtBy(anyOf(nets)), where, origin && sql`${metres} <= ${CITY_METRES}`))
    .orderBy(...order, metres, sql`length(${places.nameKey})`, places.nameKey)
    .limit(MOST_CANDIDATES);
}

async function matchesAround(context: ViewerContext, text: string, where: SQL, origin?: Position) {
  const query = parseQuery(text, glossary);
  const rank = (rows: Awaited<ReturnType<typeof gather>>) =>
    rankMatches(query, rows, (row) => ({ ...searchableOf(row), handicap: handicapAt(row.metres) }));
  const likely = await gather(context, netsForAllTokens(query), where, origin);
  const matches = rank(likely);
  if (hasExact(matches)) return matches;
  const more = await gather(context, netsForMostTokens(query), where, origin);
  return rank([...likely, ...more.filter(({ id }) => !likely.some((row) => row.id === id))]);
}

/**
 * The ids of the places that best match a text, among those that meet `where`. With an origin they
 * are in its city, unless the text ends with the name of another.
 */
export async function findPlaces(
  context: ViewerContext,
  text: string,
  where: SQL,
  origin?: Position,
): Promise<string[]> {
  if (tokensOf(text).length === 0) return [];
  const here = await matchesAround(context, text, where, origin);
  const named = hasExact(here) ? undefined : await cityAtEndOf(text);
  const from = named && origin && isInCity(origin, named.city) ? origin : named?.city;
  const there = named ? await matchesAround(context, named.rest, where, from) : [];
  // "Pizza Roma" with a slip is still the place round the corner.
  const isMeant = there.length > 0 && here.every(({ kind }) => kind === "partial");
  return (isMeant ? there : here).map(({ item }) => item.id);
}

export async function searchPlaces(
  context: ViewerContext,
  { q = "", lat, lng }: { q?: string } & Partial<Position>,
): Promise<Place[]> {
  const origin = lat === undefined || lng === undefined ? undefined : { lat, lng };
  const visible = placeVisibleTo(context.viewer.id);
  if (origin && !q.trim()) {
    const nearest = sql`
      select ${places.id} from ${places}
      where ${visible}
      order by ${nearestFirst(places, origin)} limit ${PAGE_SIZE}`;
    const found = await readPlaces(
      context,
      sql`${places.id} in (${nearest})`,
      metresApart(places, origin),
    );
    return found.filter((place) => isInCity(place, origin));
  }
  const ids = (await findPlaces(context, q, visible, origin)).slice(0, PAGE_SIZE);
  if (ids.length === 0) return [];
  const list = sql`${sql.param(ids)}::uuid[]`;
  return readPlaces(
    context,
    sql`${places.id} = any(${list})`,
    sql`array_position(${list}, ${places.id})`,
  );
}
