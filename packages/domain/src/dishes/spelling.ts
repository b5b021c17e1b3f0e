/** Shorter words have too many neighbours to guess from. */
const SHORTEST_CORRECTED = 4;
const LONGEST_CORRECTED = 24;
/** From this length on, a word may hold two slips. */
const LONG_WORD = 8;

const withoutDoubles = (word: string) => word.replace(/(.)\1+/g, "$1");

function withOneLetterLess(word: string): string[] {
  return [...word].map((_, at) => word.slice(0, at) + word.slice(at + 1));
}

/**
 * Two words share a key if one slip (a letter added, dropped, changed or swapped) parts them,
 * doubled letters aside. Only words in Latin, Greek or Cyrillic letters have keys.
 */
export function spellingKeys(word: string): string[] {
  const correctable = /^[a-z\u0370-\u04FF]+$/.test(word) && word.length <= LONGEST_CORRECTED;
  if (!correctable || word.length < SHORTEST_CORRECTED) return [];
  const plain = withoutDoubles(word);
  return [...new Set([plain, ...[word, plain].flatMap(withOneLetterLess).map(withoutDoubles)])];
}

/** The keys under which to look for what a typed word may have meant. */
export function lookupKeys(typed: string): string[] {
  const keys = spellingKeys(typed);
  return typed.length < LONG_WORD
    ? keys
    : [...new Set([...keys, ...keys.flatMap(withOneLetterLess)])];
}

/** Edit distance, with a swap of neighbours as one slip, which no installed library offers. */
function editsBetween(one: string, other: string, allowed: number): number {
  let same = 0;
  while (same < one.length && one[same] === other[same]) same++;
  const [a, b] = [one.slice(same), other.slice(same)];
  if (!a || !b) return a.length + b.length;
  if (allowed === 0) return Number.POSITIVE_INFINITY;
  const after = (skipA: number, skipB: number) =>
    1 + editsBetween(a.slice(skipA), b.slice(skipB), allowed - 1);
  const swapped = a[0] === b[1] && a[1] === b[0];
  return Math.min(after(1, 0), after(0, 1), after(1, 1), swapped ? after(2, 2) : allowed + 1);
}

/** How many slips lead from `typed` to `word`, if few enough. Doubled letters add only a half. */
export function slipsBetween(typed: string, word: string): number | undefined {
  const allowed = typed.length < SHORTEST_CORRECTED ? 0 : typed.length < LONG_WORD ? 1 : 2;
  const slips = Math.min(
    editsBetween(typed, word, allowed),
    editsBetween(withoutDoubles(typed), withoutDoubles(word), allowed) + 0.5,
  );
  return slips < allowed + 1 ? slips : undefined;
}

export interface KnownWord {
  word: string;
  /** How many listed dishes have it, in their own, their cuisine's or their place's name. */
  listingCount: number;
  /** The same, without the names of places. */
  foodCount: number;
}

/** One diner's "piza" must not stop everybody's from finding pizza. */
const COMMONER_BY = 50;
/** So many listings, even by their places' names, show that "chez" is no slip for "chef". */
const ESTABLISHED_FROM = 50;
const MOST_CORRECTIONS = 3;

/** What a typed word may have meant. Its counts are those of the words that start with it. */
export function correctionsOf(typed: KnownWord, known: KnownWord[]): string[] {
  const outnumbers = ({ foodCount }: KnownWord) =>
    foodCount > COMMONER_BY * typed.foodCount &&
    typed.listingCount < Math.max(ESTABLISHED_FROM, foodCount);
  const near = known
    .filter(({ word }) => !word.startsWith(typed.word))
    .filter((candidate) => typed.listingCount === 0 || outnumbers(candidate))
    .flatMap((candidate) => {
      const slips = slipsBetween(typed.word, candidate.word);
      return slips === undefined ? [] : { ...candidate, slips };
    });
  const food = near.filter(({ foodCount }) => foodCount > 0);
  const likely = food.length > 0 ? food : near;
  const fewest = Math.min(...likely.map(({ slips }) => slips));
  return likely
    .filter(({ slips }) => slips === fewest)
    .sort((one, other) => other.listingCount - one.listingCount)
    .slice(0, MOST_CORRECTIONS)
    .map(({ word }) => word);
}
