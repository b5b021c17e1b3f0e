import { nameKey } from "@dish/domain/text/name-key";

const TOKEN = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*|[^\s\p{M}]/gu;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;
// Thai, Lao, Burmese, Khmer, kana, Chinese characters and Hangul.
const UNSPACED_SCRIPT = /[\u0E00-\u0EFF\u1000-\u109F\u1780-\u17FF\u3040-\u9FFF\uAC00-\uD7AF]/;
const MOST_LETTERS = 32;

const FILLERS = new Set(
  `a al all alla and at au aux avec con d dans de des di du en et in l la le les n of s the with
  cuisine dish food plat restaurant restaurants resto
  best bon bonne good me meilleur meilleure meilleures meilleurs moi near nearby pres`.split(/\s+/),
);

const ABBREVIATIONS = new Map([
  ["st", "saint"],
  ["ste", "sainte"],
  ["mt", "mont"],
  ["mme", "madame"],
]);

export const distinct = <Item>(items: Item[]): Item[] => [...new Set(items)];

/** A name key can be many times longer than its name, and an index takes only so much. */
export function clipped(token: string): string {
  return token.length > MOST_LETTERS ? [...token].slice(0, MOST_LETTERS).join("") : token;
}

export const isFiller = (token: string): boolean => FILLERS.has(token);

export const spelledOut = (token: string): string => ABBREVIATIONS.get(token) ?? token;

/** A symbol is a token of its own, so that "%" finds "Chocolat 70%" and nothing else. */
function tokensAndSymbolsOf(text: string): string[] {
  return nameKey(text).match(TOKEN) ?? [];
}

const orElse = (some: string[], all: string[]) => (some.length > 0 ? some : all);

/** In their order. Symbols count only in a text that has nothing else. */
export function tokensOf(text: string): string[] {
  const all = tokensAndSymbolsOf(text);
  const spelt = all.filter((token) => LETTER_OR_DIGIT.test(token));
  return orElse(spelt, all).map(clipped);
}

/** Those that say something. Fillers count only where nothing else does. */
export function tellingAmong(tokens: string[]): string[] {
  const telling = tokens.filter((token) => !isFiller(token));
  const spoken = tokens.filter((token) => token !== "et" && token !== "and");
  return orElse(telling, orElse(spoken, tokens));
}

/** People type "bo bun" and "pad thai" as one word too. */
function shortPairsOf(tokens: string[]): string[] {
  const isShort = (token = "") => /^[a-z]{2,4}$/.test(token) && !isFiller(token);
  return tokens.flatMap((token, at) =>
    isShort(token) && isShort(tokens[at + 1]) ? token + tokens[at + 1] : [],
  );
}

/** Searches match the start of a token, so a script written without spaces gives every ending. */
export function indexedTokensOf(name: string): string[] {
  const tokens = tokensAndSymbolsOf(name);
  const all = distinct([...tokens, ...tokens.map(spelledOut), ...shortPairsOf(tokens)]);
  return all.flatMap((token) => {
    if (!UNSPACED_SCRIPT.test(token)) return [clipped(token)];
    const letters = [...token];
    return letters.map((_, start) => clipped(letters.slice(start).join("")));
  });
}

/** A whole name without its spaces and signs, with and without its fillers. */
export interface Squashed {
  full: string;
  bare: string;
}

export function squash(tokens: string[]): Squashed {
  const long = tokens.map(spelledOut);
  return { full: long.join(""), bare: tellingAmong(long).join("") };
}

/** A name from each of its tokens on, as typed by someone who leaves out spaces and apostrophes. */
export function runsOf(tokens: string[]): string[] {
  return tokens.slice(0, -1).map((_, start) => clipped(tokens.slice(start).join("")));
}

export function singularOf(token: string): string {
  return token.replace(/^(.{3,})[sx]$/, "$1");
}

export function withPlurals(token: string): string[] {
  if (/[^aeiou]y$/.test(token)) return [token, `${token.slice(0, -1)}ies`];
  if (/(o|ch|sh)$/.test(token)) return [token, `${token}s`, `${token}es`];
  return [token, /[aeo]u$/.test(token) ? `${token}x` : `${token}s`];
}
