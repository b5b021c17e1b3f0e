import type { Query, Reading, TypedToken } from "./query";
import { slipsBetween } from "./spelling";
import {
  indexedTokensOf,
  runsOf,
  singularOf,
  squash,
  tellingAmong,
  tokensOf,
  withPlurals,
} from "./tokens";

/** What each departure from a whole name, typed right, counts against a match. */
const COST = {
  otherFillers: 0.3,
  startOfName: 0.5,
  partOfName: 0.7,
  unfinished: 0.15,
  translated: 0.4,
  slip: 1,
  extraToken: 1.2,
};

/** So many places are called this that it alone does not tell which one is meant. */
const COMMON_IN_NAMES = new Set(
  `auberge bakery bar bistro bistrot boulangerie brasserie cafe cantine chez comptoir grand grande
  grill house kitchen maison patisserie petit petite pizzeria pub saint table trattoria`.split(
    /\s+/,
  ),
);

export interface Searchable {
  names: string[];
  /** What else it may be found by, such as the foods that a place serves. */
  details?: string[];
}

export interface Match {
  /** 0 is the whole name, typed right. */
  cost: number;
  /** Whether it took a correction, or leaving out a token that was typed. */
  kind: "exact" | "corrected" | "partial";
}

export const isExact = ({ kind }: Match): boolean => kind === "exact";

interface Tokens {
  name: string[];
  runs: string[];
  details: string[];
}

const cheapest = (matches: (Match | undefined)[]): Match | undefined =>
  matches.reduce(
    (best, each) => (each && (!best || each.cost < best.cost) ? each : best),
    undefined,
  );

function hasFood({ foods }: TypedToken, tokens: string[]): boolean {
  const has = (token: string) => withPlurals(token).some((form) => tokens.includes(form));
  return tokens.length > 0 && Boolean(foods?.phrases.some((phrase) => phrase.every(has)));
}

function matchToken(typed: TypedToken, { name, runs, details }: Tokens): Match | undefined {
  const { text, foods } = typed;
  const own = [...name, ...details];
  if (own.includes(text)) return { cost: 0, kind: "exact" };
  const isBegun = (token: string) => token.startsWith(text) || token === singularOf(text);
  if (own.some(isBegun)) return { cost: COST.unfinished, kind: "exact" };
  if (runs.some(isBegun)) return { cost: 2 * COST.unfinished, kind: "exact" };

  const foodCost = hasFood(typed, details) ? 0 : hasFood(typed, name) ? COST.translated : undefined;
  if (foodCost !== undefined && foods?.how !== "guessed") return { cost: foodCost, kind: "exact" };
  const slips = typed.isJoined ? [] : own.flatMap((token) => slipsBetween(text, token) ?? []);
  const costs = slips.map((count) => count * COST.slip);
  if (foodCost !== undefined) costs.push(COST.slip + foodCost);
  return costs.length > 0 ? { cost: Math.min(...costs), kind: "corrected" } : undefined;
}

export function isDistinctive({ text }: TypedToken): boolean {
  return text.length > 2 && !COMMON_IN_NAMES.has(text);
}

function matchReading(reading: Reading, tokens: Tokens, bareName: string): Match | undefined {
  const matches = reading.map((typed) => matchToken(typed, tokens));
  const found = reading.filter((_, at) => matches[at]);
  const cost = matches.reduce((sum, match) => sum + (match?.cost ?? COST.extraToken), 0);
  if (found.length === reading.length) {
    const isAsTyped = matches.every((match) => match && isExact(match));
    return { cost: cost + COST.partOfName, kind: isAsTyped ? "exact" : "corrected" };
  }
  if (found.length === 0 || found.length < reading.length - 1) return undefined;
  if (found.map(({ text }) => text).join("") === bareName) {
    return { cost: cost + COST.otherFillers, kind: "partial" };
  }
  return found.some(isDistinctive) ? { cost: cost + COST.partOfName, kind: "partial" } : undefined;
}

function matchWhole(typed: string, name: string, base: number): Match | undefined {
  const slips = slipsBetween(typed, name);
  if (slips === undefined) return undefined;
  return { cost: base + slips * COST.slip, kind: slips === 0 ? "exact" : "corrected" };
}

function matchName(query: Query, name: string, details: string[]): Match | undefined {
  const inOrder = tokensOf(name);
  const { full, bare } = squash(inOrder);
  const tokens = { name: indexedTokensOf(name), runs: runsOf(inOrder), details };
  const byTokens = query.readings.map((reading) => matchReading(reading, tokens, bare));
  // Someone who types "ramen" wants it close by, and not the one place called just that.
  if (query.tokenCount === 1 && query.readings[0]?.[0]?.foods?.how === "named") {
    return cheapest(byTokens);
  }
  const isStart = query.tokenCount > 1 && full.startsWith(query.full);
  const isWithin = query.shortened.includes(full);
  return cheapest([
    ...byTokens,
    isWithin ? { cost: COST.extraToken, kind: "partial" } : undefined,
    matchWhole(query.full, full, 0),
    matchWhole(query.bare, bare, COST.otherFillers),
    isStart ? { cost: COST.startOfName, kind: "exact" } : undefined,
  ]);
}

/**
 * The best matches first. `handicap` weighs in what the text cannot tell, such as distance, on the
 * scale where a slip is 1. A typed token is left out only if nothing has them all as typed.
 */
export function rankMatches<Item>(
  query: Query,
  items: Item[],
  describe: (item: Item) => Searchable & { handicap?: number },
): (Match & { item: Item })[] {
  if (query.readings.length === 0) return [];
  const matches = items.flatMap((item) => {
    const { names, details = [], handicap = 0 } = describe(item);
    const detailTokens = details.flatMap((detail) => tellingAmong(tokensOf(detail)));
    const match = cheapest(names.map((name) => matchName(query, name, detailTokens)));
    return match ? { item, kind: match.kind, cost: match.cost + handicap } : [];
  });
  const hasExact = matches.some(isExact);
  return matches
    .filter(({ kind }) => !hasExact || kind !== "partial")
    .sort((one, other) => one.cost - other.cost);
}
