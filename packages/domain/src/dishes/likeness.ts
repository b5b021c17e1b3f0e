import { indexedWordsOf, tellingWordsOf } from "./search-words";
import { slipsBetween } from "./spelling";

const SUGGESTED_FROM = 0.5;

function shareFound(words: string[], among: string[]): number {
  const found = words.filter((word) =>
    among.some((other) => other.startsWith(word) || slipsBetween(word, other) !== undefined),
  );
  return found.length / Math.max(1, words.length);
}

/** How much a listed name looks like one being typed, from 0 to 2. */
export function likeness(typed: string, listed: string): number {
  const [typedWords, listedWords] = [tellingWordsOf(typed), tellingWordsOf(listed)];
  // "Cheese burger" and "Cheeseburger" share no word.
  if (slipsBetween(typedWords.join(""), listedWords.join("")) !== undefined) return 2;
  const ofTyped = shareFound(typedWords, indexedWordsOf(listed));
  const ofListed = shareFound(listedWords, indexedWordsOf(typed));
  return Math.max(ofTyped, ofListed) >= SUGGESTED_FROM ? ofTyped + ofListed : 0;
}
