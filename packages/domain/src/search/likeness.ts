import { slipsBetween } from "./spelling";
import { indexedTokensOf, tellingAmong, tokensOf } from "./tokens";

const SUGGESTED_FROM = 0.5;

function shareFound(tokens: string[], among: string[]): number {
  const found = tokens.filter((token) =>
    among.some((other) => other.startsWith(token) || slipsBetween(token, other) !== undefined),
  );
  return found.length / Math.max(1, tokens.length);
}

/** How much a listed name looks like one being typed, from 0 to 2. */
export function likeness(typed: string, listed: string): number {
  const [typedTokens, listedTokens] = [
    tellingAmong(tokensOf(typed)),
    tellingAmong(tokensOf(listed)),
  ];
  // "Cheese burger" and "Cheeseburger" share no token.
  if (slipsBetween(typedTokens.join(""), listedTokens.join("")) !== undefined) return 2;
  const ofTyped = shareFound(typedTokens, indexedTokensOf(listed));
  const ofListed = shareFound(listedTokens, indexedTokensOf(typed));
  return Math.max(ofTyped, ofListed) >= SUGGESTED_FROM ? ofTyped + ofListed : 0;
}
