import { searchWords } from "@dish/api/db/schema/discovery";
import type { Context } from "@dish/api/services/core/context";
import { spellingKeys } from "@dish/domain/dishes/spelling";
import { inArray, sql } from "drizzle-orm";

interface Worded {
  words: string[];
  foodWords: string[];
}

/** Counts the words that some listings gained, and discounts those that they lost. */
export async function updateVocabulary(
  { db }: Context,
  before: Worded[],
  after: Worded[],
): Promise<void> {
  const gain = (list: keyof Worded, word: string) => {
    const hasWord = (listing: Worded) => listing[list].includes(word);
    return after.filter(hasWord).length - before.filter(hasWord).length;
  };
  const changes = [...new Set([...before, ...after].flatMap(({ words }) => words))]
    .map((word) => ({
      word,
      listingCount: gain("words", word),
      foodCount: gain("foodWords", word),
    }))
    .filter(({ listingCount, foodCount }) => listingCount !== 0 || foodCount !== 0);
  if (changes.length === 0) return;

  const counted = await db
    .insert(searchWords)
    .values(changes.map((change) => ({ ...change, spellingKeys: spellingKeys(change.word) })))
    .onConflictDoUpdate({
      target: searchWords.word,
      set: {
        listingCount: sql`${searchWords.listingCount} + excluded.listing_count`,
        foodCount: sql`${searchWords.foodCount} + excluded.food_count`,
      },
    })
    .returning({ word: searchWords.word, listingCount: searchWords.listingCount });
  const unused = counted.filter(({ listingCount }) => listingCount === 0).map(({ word }) => word);
  if (unused.length > 0) await db.delete(searchWords).where(inArray(searchWords.word, unused));
}
