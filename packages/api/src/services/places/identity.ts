import { places } from "@dish/api/db/schema/places";
import { orNotFound } from "@dish/api/problem";
import type { Context } from "@dish/api/services/core/context";
import { eq, type SQL, sql } from "drizzle-orm";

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
