import { nameKey } from "@dish/domain/text/name-key";
import type { Cuisine } from "./cuisines";

const WORD_OR_SYMBOL = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*|[^\s\p{M}]/gu;
// Thai, Lao, Burmese, Khmer, kana, Chinese characters and Hangul.
const UNSPACED_SCRIPT = /[\u0E00-\u0EFF\u1000-\u109F\u1780-\u17FF\u3040-\u9FFF\uAC00-\uD7AF]/;

/** A symbol is a word of its own, so that "%" finds "Chocolat 70%" and nothing else. */
function wordsOf(text: string): string[] {
  return [...new Set(nameKey(text).match(WORD_OR_SYMBOL))];
}

const FILLERS = new Set(
  `a al all alla and au aux avec con d de des di du en et l la le les of s with
  cuisine dish food plat restaurant resto`.split(/\s+/),
);
const MOST_WORDS = 8;
const MOST_LETTERS = 32;

/** A name key can be many times longer than its name, and an index takes only so much. */
const clipped = (word: string) => [...word].slice(0, MOST_LETTERS).join("");

/** The words of a search that say something: fillers and symbols count only where nothing else does. */
export function tellingWordsOf(text: string): string[] {
  const all = wordsOf(text);
  const spelt = all.filter((word) => /[\p{L}\p{N}]/u.test(word));
  const telling = spelt.filter((word) => !FILLERS.has(word));
  return ([telling, spelt].find((words) => words.length > 0) ?? all)
    .slice(0, MOST_WORDS)
    .map(clipped);
}

/** People type "bo bun" and "pad thai" as one word too. */
function shortPairsOf(words: string[]): string[] {
  const isShort = (word = "") => /^[a-z]{2,4}$/.test(word) && !FILLERS.has(word);
  return words.flatMap((word, at) =>
    isShort(word) && isShort(words[at + 1]) ? word + words[at + 1] : [],
  );
}

/** Searches match the start of a word, so a script written without spaces gives every ending. */
export function indexedWordsOf(name: string): string[] {
  const words = wordsOf(name);
  return [...words, ...shortPairsOf(words)].flatMap((word) => {
    if (!UNSPACED_SCRIPT.test(word)) return [clipped(word)];
    const letters = [...word];
    return letters.map((_, start) => clipped(letters.slice(start).join("")));
  });
}

/** Besides its code, which is its English name. */
const cuisineNames: Record<Exclude<Cuisine, "other">, string> = {
  french: "française",
  italian: "italienne",
  japanese: "japonaise",
  chinese: "chinoise",
  vietnamese: "vietnamienne",
  indian: "indienne",
  thai: "thaïlandaise",
  korean: "coréenne",
  lebanese: "libanaise",
  moroccan: "marocaine",
  mexican: "mexicaine",
  american: "américaine",
  spanish: "espagnole",
  greek: "grecque",
  turkish: "turque turc",
  portuguese: "portugaise",
  african: "africaine",
  ethiopian: "éthiopienne",
  peruvian: "péruvienne",
  brazilian: "brésilienne",
  caribbean: "antillaise caribéenne",
  german: "allemande",
  british: "britannique anglaise",
  ukrainian: "ukrainienne",
};

/** The French feminine starts with the masculine, and so is found by either. */
export function cuisineWords(cuisine: Cuisine): string[] {
  return cuisine === "other" ? [] : [cuisine, ...wordsOf(cuisineNames[cuisine])];
}

/** A word that nobody can type, so that a cuisine chip filters through the same index. */
export function cuisineTag(cuisine: Cuisine): string {
  return ` ${cuisine}`;
}
