/** Shorter words have too many neighbours to guess from. */
const SHORTEST_CORRECTED = 4;
const LONGEST_CORRECTED = 24;
/** From this length on, a word may hold two slips. */
const LONG_TOKEN = 8;

const withoutDoubles = (token: string) => token.replace(/(.)\1+/g, "$1");

function withOneLetterLess(token: string): string[] {
  return [...token].map((_, at) => token.slice(0, at) + token.slice(at + 1));
}

/**
 * Two words share a key if one slip (a letter added, dropped, changed or swapped) parts them,
 * doubled letters aside. Only words in Latin, Greek or Cyrillic letters have keys.
 */
export function spellingKeys(token: string): string[] {
  const correctable = /^[a-z\u0370-\u04FF]+$/.test(token) && token.length <= LONGEST_CORRECTED;
  if (!correctable || token.length < SHORTEST_CORRECTED) return [];
  const plain = withoutDoubles(token);
  return [...new Set([plain, ...[token, plain].flatMap(withOneLetterLess).map(withoutDoubles)])];
}

/** The keys under which to look for what a typed word may have meant. */
export function lookupKeys(typed: string): string[] {
  const keys = spellingKeys(typed);
  return typed.length < LONG_TOKEN
    ? keys
    : [...new Set([...keys, ...keys.flatMap(withOneLetterLess)])];
}

/** Edit distance, with a swap of neighbours as one slip, which no installed library offers. */
function editsBetween(one: string, other: string, allowed: number): number {
  if (Math.abs(one.length - other.length) > allowed) return Number.POSITIVE_INFINITY;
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

/** How many slips lead from `typed` to `token`, if few enough. Doubled letters add only a half. */
export function slipsBetween(typed: string, token: string): number | undefined {
  const allowed = typed.length < SHORTEST_CORRECTED ? 0 : typed.length < LONG_TOKEN ? 1 : 2;
  if (typed === token) return 0;
  if (/\d/.test(typed)) return undefined;
  const slips = Math.min(
    editsBetween(typed, token, allowed),
    editsBetween(withoutDoubles(typed), withoutDoubles(token), allowed) + 0.5,
  );
  return slips < allowed + 1 ? slips : undefined;
}

export interface KnownToken {
  token: string;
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
export function correctionsOf(typed: KnownToken, known: KnownToken[]): string[] {
  const outnumbers = ({ foodCount }: KnownToken) =>
    foodCount > COMMONER_BY * typed.foodCount &&
    typed.listingCount < Math.max(ESTABLISHED_FROM, foodCount);
  const near = known
    .filter(({ token }) => !token.startsWith(typed.token))
    .filter((candidate) => typed.listingCount === 0 || outnumbers(candidate))
    .flatMap((candidate) => {
      const slips = slipsBetween(typed.token, candidate.token);
      return slips === undefined ? [] : { ...candidate, slips };
    });
  const food = near.filter(({ foodCount }) => foodCount > 0);
  const likely = food.length > 0 ? food : near;
  const fewest = Math.min(...likely.map(({ slips }) => slips));
  return likely
    .filter(({ slips }) => slips === fewest)
    .sort((one, other) => other.listingCount - one.listingCount)
    .slice(0, MOST_CORRECTIONS)
    .map(({ token }) => token);
}

/** One slip leaves the head or the tail of a text whole, since the letter between them is in neither. */
export function halvesOf(text: string): { head: string; tail: string } | undefined {
  const letters = [...text];
  if (letters.length < SHORTEST_CORRECTED) return undefined;
  const middle = Math.floor(letters.length / 2);
  return { head: letters.slice(0, middle).join(""), tail: letters.slice(middle + 1).join("") };
}
