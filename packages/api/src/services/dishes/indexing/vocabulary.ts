import type { Db } from "@dish/api/db/database";
import { rowsOf } from "@dish/api/db/rows";
import { listings } from "@dish/api/db/schema/discovery";
import { postingKey, postings, vocabulary } from "@dish/api/db/schema/search";
import { type KnownToken, spellingKeys } from "@dish/domain/search/spelling";
import { distinct } from "@dish/domain/search/tokens";
import { inArray, type SQL, sql } from "drizzle-orm";

const BATCH = 5000;

/** What `updateSearch` needs to know of a listing. */
export const tokenFields = {
  tokens: sql<string[]>`tsvector_to_array(${listings.tokens})`,
  foodTokens: sql<string[]>`tsvector_to_array(ts_filter(${listings.tokens}, '{a,b}'))`,
};

type Tokens = Record<keyof typeof tokenFields, string[]>;

const isFood = sql`(weights && '{A,B}')`;
const withKeys = (row: KnownToken) => ({ ...row, spellingKeys: spellingKeys(row.token) });

/** Postings are read by beginnings, so "pad" needs none beside that of "padthai". */
function insertPostings(which: SQL): SQL {
  return sql`
    insert into ${postings} (key, dish_id, lat, lng, standing)
    select key, dish_id, lat, lng, standing from ${listings}, lateral (
      select distinct ${postingKey(sql`lexeme`, isFood, "first")} as key from (
        select lexeme, weights,
          lead(lexeme, 1, '') over (partition by ${isFood} order by lexeme collate "C") as next
        from unnest(${listings.tokens})
      ) as tokens where not starts_with(next, lexeme)
    ) as keys where ${which} order by key`;
}

/** Counts the tokens that some listings gained, and discounts those that they lost. */
async function updateVocabulary(db: Db, before: Tokens[], after: Tokens[]): Promise<void> {
  const gain = (list: keyof Tokens, token: string) => {
    const hasToken = (listing: Tokens) => listing[list].includes(token);
    return after.filter(hasToken).length - before.filter(hasToken).length;
  };
  const changes = distinct([...before, ...after].flatMap(({ tokens }) => tokens))
    .map((token) => ({
      token,
      listingCount: gain("tokens", token),
      foodCount: gain("foodTokens", token),
    }))
    .filter(({ listingCount, foodCount }) => listingCount !== 0 || foodCount !== 0);
  if (changes.length === 0) return;

  const counted = await db
    .insert(vocabulary)
    .values(changes.map(withKeys))
    .onConflictDoUpdate({
      target: vocabulary.token,
      set: {
        listingCount: sql`${vocabulary.listingCount} + excluded.listing_count`,
        foodCount: sql`${vocabulary.foodCount} + excluded.food_count`,
      },
    })
    .returning({ token: vocabulary.token, listingCount: vocabulary.listingCount });
  const unused = counted.filter(({ listingCount }) => listingCount === 0).map(({ token }) => token);
  if (unused.length > 0) await db.delete(vocabulary).where(inArray(vocabulary.token, unused));
}

/** Follows the listings of these dishes, once they have been written anew. */
export async function updateSearch(
  db: Db,
  dishIds: string[],
  { before, after }: Record<"before" | "after", Tokens[]>,
): Promise<void> {
  await db.execute(sql`
    with old as (delete from ${postings} where ${inArray(postings.dishId, dishIds)})
    ${insertPostings(inArray(listings.dishId, dishIds))}`);
  await updateVocabulary(db, before, after);
}

/** The same as `updateSearch`, in bulk and for all listings. */
export async function rebuildSearch(db: Db): Promise<void> {
  for (const table of [postings, vocabulary]) await db.delete(table);
  await db.execute(insertPostings(sql`true`));
  const tokens = await rowsOf<KnownToken>(
    db,
    sql`select lexeme as token, count(*)::int as "listingCount",
        (count(*) filter (where ${isFood}))::int as "foodCount"
      from ${listings}, unnest(${listings.tokens}) group by lexeme`,
  );
  for (let start = 0; start < tokens.length; start += BATCH) {
    await db.insert(vocabulary).values(tokens.slice(start, start + BATCH).map(withKeys));
  }
}
