import { metresApart } from "@dish/api/db/geo";
import { nearestFirst } from "@dish/api/db/nearest";
import { places } from "@dish/api/db/schema/places";
import { wordQuery } from "@dish/api/db/words";
import type { ViewerContext } from "@dish/api/services/core/context";
import { placeVisibleTo } from "@dish/api/services/core/visibility";
import type { Position } from "@dish/domain/geo/position";
import { PAGE_SIZE } from "@dish/domain/http/fields";
import type { Place } from "@dish/domain/places/place";
import { nameKey } from "@dish/domain/text/name-key";
import { type SQL, sql } from "drizzle-orm";
import { readPlaces } from "./read";

/** How many of the nearest places are tried before turning to the index of words. */
const NEIGHBOURHOOD = 2000;

export async function searchPlaces(
  context: ViewerContext,
  { q = "", lat, lng }: { q?: string } & Partial<Position>,
): Promise<Place[]> {
  const key = nameKey(q);
  const matches = key ? sql`${places.nameWords} @@ ${wordQuery(key)}` : sql`true`;
  const wanted = sql`${matches} and ${placeVisibleTo(context.viewer.id)}`;
  if (lat === undefined || lng === undefined) {
    return key ? firstBy(context, wanted, sql`length(${places.nameKey}), ${places.nameKey}`) : [];
  }

  // A common word fills the page from close by, and a rare one has few matches to sort. Choosing
  // here keeps the planner from walking every place, nearest first, for a word common only far away.
  const nearby = await inNeighbourhood(context, wanted, { lat, lng });
  if (!key || nearby.length === PAGE_SIZE) return nearby;
  return firstBy(context, wanted, metresApart(places, { lat, lng }));
}

function firstBy(context: ViewerContext, wanted: SQL, order: SQL): Promise<Place[]> {
  const ids = sql`select ${places.id} from ${places} where ${wanted} order by ${order} limit ${PAGE_SIZE}`;
  return readPlaces(context, sql`${places.id} in (${ids})`, order);
}

function inNeighbourhood(context: ViewerContext, wanted: SQL, origin: Position): Promise<Place[]> {
  const ids = sql`
    select ${places.id} from (
      select *, ${nearestFirst(places, origin)} as apart from ${places}
      order by apart limit ${NEIGHBOURHOOD}
    ) as ${places}
    where ${wanted} order by apart limit ${PAGE_SIZE}`;
  return readPlaces(context, sql`${places.id} in (${ids})`, metresApart(places, origin));
}
