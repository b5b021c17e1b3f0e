import type { Db } from "@dish/api/db/database";
import { places } from "@dish/api/db/schema/places";
import { lexeme } from "@dish/api/db/tokens";
import type { Searchable } from "@dish/domain/search/match";
import { placeTokensOf } from "@dish/domain/search/place-tokens";
import { and, gt, type SQL, sql } from "drizzle-orm";

const BATCH = 2000;

type PlaceRow = typeof places.$inferSelect;
export type Described = Pick<PlaceRow, "name"> &
  Partial<Pick<PlaceRow, "otherNames" | "serves" | "cuisine" | "diets">>;

export const searchedFields = {
  id: places.id,
  name: places.name,
  otherNames: places.otherNames,
  serves: places.serves,
  cuisine: places.cuisine,
  diets: places.diets,
};

export function searchableOf({
  name,
  otherNames = [],
  serves = [],
  diets = [],
  cuisine,
}: Described): Searchable {
  const details = [...(cuisine && cuisine !== "other" ? [cuisine] : []), ...serves, ...diets];
  return { names: [name, ...otherNames], details };
}

/** The value of `places.tokens`, for a write that has the whole place at hand. */
export function placeTokens(place: Described): string {
  return placeTokensOf(searchableOf(place)).map(lexeme).join(" ");
}

/** Brings the tokens of these places, or of all, in line with their names and what they serve. */
export async function indexPlaces(db: Db, which?: SQL): Promise<void> {
  for (let after: string | undefined; ; ) {
    const rows = await db
      .select(searchedFields)
      .from(places)
      .where(and(which, after ? gt(places.id, after) : undefined))
      .orderBy(places.id)
      .limit(BATCH);
    if (rows.length === 0) return;
    const json = JSON.stringify(rows.map((row) => ({ id: row.id, tokens: placeTokens(row) })));
    await db.execute(sql`
      update ${places} set ${sql.identifier(places.tokens.name)} = fresh.tokens
      from json_to_recordset(${json}::text::json) as fresh (id uuid, tokens tsvector)
      where ${places.id} = fresh.id and ${places.tokens} is distinct from fresh.tokens`);
    if (rows.length < BATCH) return;
    after = rows.at(-1)?.id;
  }
}
