import type { Cuisine } from "@dish/domain/dishes/cuisines";
import { cuisineTag, cuisineWords, indexedWordsOf } from "@dish/domain/dishes/search-words";

/** A word as PostgreSQL reads it inside a `tsvector` or a `tsquery`, with no parser in between. */
export function lexeme(word: string): string {
  return `'${word.replace(/['\\]/g, "$&$&")}'`;
}

/** The text of `listings.words`. */
export function listingWords(dishNames: string[], cuisine: Cuisine, placeName: string): string {
  const weighted = (words: string[], place: string) =>
    words.map((word) => `${lexeme(word)}:${place}`);
  return [
    ...weighted(dishNames.flatMap(indexedWordsOf), "1A"),
    ...weighted([cuisineTag(cuisine), ...cuisineWords(cuisine)], "2B"),
    ...weighted(indexedWordsOf(placeName), "3"),
  ].join(" ");
}
