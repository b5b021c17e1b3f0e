import { places } from "@dish/api/db/schema/places";
import type { Context } from "@dish/api/services/core/context";
import { refreshPlaceListings } from "@dish/api/services/dishes/totals";
import { moveMeetsToPlace } from "@dish/api/services/meets/follow-place";
import type { PlaceRow } from "@dish/api/services/places/facts";
import { indexPlaces } from "@dish/api/services/search/place-index";
import { sql } from "drizzle-orm";

/** Brings what is derived from places in line with a change to their facts. */
export async function followPlaces(
  context: Context,
  before: PlaceRow[],
  after: PlaceRow[],
): Promise<void> {
  const former = new Map(before.map((place) => [place.id, place]));
  const changedIn = (...facts: (keyof PlaceRow)[]) =>
    after
      .filter((place) => facts.some((fact) => place[fact] !== former.get(place.id)?.[fact]))
      .map(({ id }) => id);

  const ids = sql.param(after.map(({ id }) => id));
  await indexPlaces(context.db, sql`${places.id} = any(${ids}::uuid[])`);
  await refreshPlaceListings(context, changedIn("name", "lat", "lng"));
  for (const id of changedIn("lat", "lng")) await moveMeetsToPlace(context, id);
}
