import { places } from "@dish/api/db/schema/places";
import { fieldProblem, orNotFound } from "@dish/api/problem";
import type { Context, ViewerContext } from "@dish/api/services/core/context";
import { placeKnownTo } from "@dish/api/services/core/visibility";
import { and, eq, type SQL, sql } from "drizzle-orm";

export type PlaceRecord = typeof places.$inferSelect;

/** The place that an id stands for today: itself, or the one that it was merged into. */
export function currentPlaceId(id: string): SQL<string> {
  return sql`(select coalesce(named.merged_into, named.id) from ${places} as named where named.id = ${id})`;
}

/** Follows a merge. It finds closed and unapproved places too. */
export async function requirePlace({ db }: Context, id: string): Promise<PlaceRecord> {
  const [place] = await db
    .select()
    .from(places)
    .where(eq(places.id, currentPlaceId(id)));
  return orNotFound(place, "place");
}

/** For a review or a claim that names a `placeId`. It follows a merge, and waits for one under way. */
export async function requireOpenPlace(
  context: ViewerContext,
  placeId: string,
): Promise<PlaceRecord> {
  const [place] = await context.db
    .select()
    .from(places)
    .where(and(eq(places.id, placeId), placeKnownTo(context.viewer.id)))
    .for("key share");
  if (!place) throw fieldProblem("placeId", "No such place.", "not_found");
  if (place.mergedInto) return requireOpenPlace(context, place.mergedInto);
  if (place.closedAt) throw fieldProblem("placeId", "This place has closed.", "place_closed");
  return place;
}
