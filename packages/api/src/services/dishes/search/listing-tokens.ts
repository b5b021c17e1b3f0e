import { lexeme } from "@dish/api/db/tokens";
import type { Cuisine } from "@dish/domain/dishes/cuisines";
import { indexedTokensOf } from "@dish/domain/search/tokens";

/** The text of `listings.tokens`. A cuisine's other names come from the glossary, when searching. */
export function listingTokens(cuisine: Cuisine, names: string[], placeName: string): string {
  const weighted = (tokens: string[], weight: string) =>
    tokens.map((token) => `${lexeme(token)}:${weight}`);
  return [
    ...weighted(names.flatMap(indexedTokensOf), "1A"),
    ...weighted([cuisine], "2B"),
    ...weighted(indexedTokensOf(placeName), "3"),
  ].join(" ");
}
