import type { Db } from "@dish/api/db/database";
import { oncePerDatabase } from "@dish/api/db/prepared";
import { searchWords } from "@dish/api/db/schema/discovery";
import { lexeme } from "@dish/api/db/words";
import { otherWordsFor } from "@dish/domain/dishes/glossary";
import { tellingWordsOf } from "@dish/domain/dishes/search-words";
import { correctionsOf, type KnownWord, lookupKeys } from "@dish/domain/dishes/spelling";
import { sql } from "drizzle-orm";

/** One thing that a listing must have among its words. */
export interface Term {
  /** A `tsquery`, and the same limited to the dish's own names. */
  anywhere: string;
  inName: string;
  /** About how many listings have it. */
  listingCount: number;
  /** It asks for any word with a beginning, so the index must gather all that have one. */
  isOpenEnded: boolean;
}

/** Whole words let the index skip ahead, so a beginning is spelt out where it has few endings. */
const MOST_COMPLETIONS = 24;

const knownFields = {
  word: searchWords.word,
  listingCount: searchWords.listingCount,
  foodCount: searchWords.foodCount,
};

const countBeginnings = oncePerDatabase((db) =>
  db
    .select({
      word: sql<string>`typed`,
      listingCount: sql<number>`coalesce(listing_count, 0)::int`,
      foodCount: sql<number>`coalesce(food_count, 0)::int`,
      completions: sql<string[] | null>`completions`,
    })
    .from(
      sql`unnest(${sql.placeholder("words")}::text[]) typed, lateral (
        select sum(listing_count) as listing_count, sum(food_count) as food_count,
          case when count(*) <= ${sql.raw(String(MOST_COMPLETIONS))} then array_agg(word) end as completions
        from ${searchWords} where word between typed and typed || chr(1114111)
      ) counts`,
    )
    .prepare("count_beginnings"),
);

const findKnownWords = oncePerDatabase((db) =>
  db
    .select(knownFields)
    .from(searchWords)
    .where(
      sql`${searchWords.word} = any(${sql.placeholder("words")}::text[])
        or ${searchWords.spellingKeys} && ${sql.placeholder("keys")}::text[]`,
    )
    .prepare("find_known_words"),
);

function termOf(typed: KnownWord & { completions: string[] | null }, known: KnownWord[]): Term {
  const translations = otherWordsFor(typed.word).filter((other) =>
    known.some(({ word }) => word === other),
  );
  const meant = translations.length > 0 ? translations : correctionsOf(typed, known);
  const others = known.filter(({ word }) => meant.includes(word));
  const whole = [...(typed.completions ?? []), ...others.map(({ word }) => word)];
  const query = (weight: string) =>
    [
      ...(typed.completions ? [] : [`${lexeme(typed.word)}:*${weight}`]),
      ...whole.map((word) => lexeme(word) + (weight && `:${weight}`)),
    ].join(" | ");
  const listingCount = others.reduce((sum, other) => sum + other.listingCount, typed.listingCount);
  const isOpenEnded = !typed.completions && typed.listingCount > 0;
  return { anywhere: query(""), inName: query("A"), listingCount, isOpenEnded };
}

/** Each word may be unfinished, misspelt, or in the other language. */
export async function termsOfSearch(db: Db, text: string): Promise<Term[]> {
  const words = tellingWordsOf(text);
  if (words.length === 0) return [];
  const [typed, known] = await Promise.all([
    countBeginnings(db).execute({ words }),
    findKnownWords(db).execute({
      words: words.flatMap(otherWordsFor),
      keys: words.flatMap(lookupKeys),
    }),
  ]);
  return typed.map((word) => termOf(word, known));
}

/** Each word as it stands, among those of one weight: A for a dish's names, B for its cuisine's. */
export async function exactTerms(db: Db, words: string[], weight: "A" | "B"): Promise<Term[]> {
  const known = await findKnownWords(db).execute({ words, keys: [] });
  return words.map((word) => ({
    anywhere: `${lexeme(word)}:${weight}`,
    inName: `${lexeme(word)}:A`,
    listingCount: known.find((each) => each.word === word)?.foodCount ?? 0,
    isOpenEnded: false,
  }));
}

export function allOf(queries: string[]): string {
  return queries.map((query) => `(${query})`).join(" & ");
}
