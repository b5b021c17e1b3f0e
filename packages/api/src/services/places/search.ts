import { metresApart } from "@dish/api/db/geo";
import { nearestFirst } from "@dish/api/db/nearest";
import { places } from "@dish/api/db/schema/places";
import { cityAtEndOf } from "@dish/api/services/base-map/cities";
import type { ViewerContext } from "@dish/api/services/core/context";
import { placeVisibleTo } from "@dish/api/services/core/visibility";
import { matchPlaces } from "@dish/api/services/search/match-places";
import type { Position } from "@dish/domain/geo/position";
import { PAGE_SIZE } from "@dish/domain/http/fields";
import type { Place } from "@dish/domain/places/place";
import { isExact } from "@dish/domain/search/match";
import { isInCity } from "@dish/domain/search/reach";
import { type SQL, sql } from "drizzle-orm";
import { readPlaces } from "./read";

/**
 * The ids of the places that best match a text, among those that meet `where`. With an origin they
 * are in its city, unless the text ends with the name of another.
 */
export async function findPlaces(
  { db }: ViewerContext,
  text: string,
  where: SQL,
  origin?: Position,
): Promise<string[]> {
  const here = await matchPlaces(db, text, { where, origin });
  const named = here.some(isExact) ? undefined : await cityAtEndOf(text);
  const from = named && origin && isInCity(origin, named.city) ? origin : named?.city;
  const there = named ? await matchPlaces(db, named.rest, { where, origin: from }) : [];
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
