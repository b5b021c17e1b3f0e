import {
  clipped,
  distinct,
  isFiller,
  type Squashed,
  spelledOut,
  squash,
  tellingAmong,
  tokensOf,
} from "./tokens";

const MOST_TOKENS = 8;

/** The foods that a typed token asks for. Each phrase is met by having all of its tokens. */
export interface Foods {
  phrases: string[][];
  /** Whether the token is a food's name, starts one, or is a slip away from one. */
  how: "named" | "begun" | "guessed";
}

export type Glossary = (token: string) => Foods | undefined;

export interface TypedToken {
  text: string;
  /** Made of two that were typed apart. It is not corrected besides. */
  isJoined: boolean;
  foods?: Foods;
}

/** One way to read a query, met by whatever has all of its tokens. */
export type Reading = TypedToken[];

export interface Query extends Squashed {
  /** The first is as typed. There is none for a blank text. */
  readings: Reading[];
  tokenCount: number;
  /** It, squashed, without its first token and without its last. */
  shortened: string[];
}

/** Each list with one pair of neighbours made one: "char tier", "mc donald's", "ice cream". */
function joinings(tokens: string[]): { tokens: string[]; joined: string; ofFiller: boolean }[] {
  return tokens.slice(1).map((second, at) => {
    const first = tokens[at] ?? "";
    const joined = clipped(first + second);
    const rest = [...tokens.slice(0, at), joined, ...tokens.slice(at + 2)];
    return { tokens: tellingAmong(rest), joined, ofFiller: isFiller(first) || isFiller(second) };
  });
}

/** The glossary is large, so whoever has loaded it hands it in. */
export function parseQuery(text: string, glossary: Glossary = () => undefined): Query {
  const tokens = tokensOf(text).slice(0, 2 * MOST_TOKENS);
  const telling = tellingAmong(tokens);
  const readings = new Map<string, Reading>();

  function read(texts: string[], joined?: string, ofFiller = false): void {
    const kept = distinct(texts).slice(0, MOST_TOKENS);
    if (kept.length === 0 || readings.has(kept.join(" "))) return;
    const reading = kept.map((each) => {
      const [isJoined, foods] = [each === joined, glossary(each)];
      // "l'oeuf" is no slip for "boeuf".
      const isFarFetched = isJoined && ofFiller && foods?.how === "guessed";
      return { text: each, isJoined, foods: isFarFetched ? undefined : foods };
    });
    readings.set(kept.join(" "), reading);
  }

  read(telling);
  read(telling.map(spelledOut));
  for (const each of [...joinings(tokens), ...joinings(telling)].slice(0, 2 * MOST_TOKENS)) {
    read(each.tokens, each.joined, each.ofFiller);
  }
  const shorter = tokens.length > 1 ? [tokens.slice(1), tokens.slice(0, -1)] : [];
  const shortened = shorter.map((each) => squash(each).full);
  return {
    ...squash(tokens),
    shortened,
    readings: [...readings.values()],
    tokenCount: tokens.length,
  };
}

/** It asks for foods alone, and so for no place that merely has one in its name. */
export function isCraving({ readings }: Query): boolean {
  return readings.some((reading) => reading.every(({ foods }) => foods && foods.how !== "begun"));
}
