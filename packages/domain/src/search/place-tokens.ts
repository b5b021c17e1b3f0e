import type { Searchable } from "./match";
import { spellingKeys } from "./spelling";
import { clipped, distinct, indexedTokensOf, runsOf, squash, tokensOf } from "./tokens";

// Nobody can type a token that starts with a space, so these never meet an ordinary one.
export const wholeName = (squashed: string): string => ` =${clipped(squashed)}`;
export const nameEnding = (tail: string): string => ` <${clipped([...tail].reverse().join(""))}`;
export const nearSpelling = (key: string): string => ` ~${key}`;

/** A name this short may have no token long enough for spelling keys, so it has keys as a whole. */
const SHORT_NAME = 9;

function tokensOfName(name: string): string[] {
  const inOrder = tokensOf(name);
  const { full, bare } = squash(inOrder);
  return [
    ...indexedTokensOf(name),
    ...runsOf(inOrder),
    ...[...inOrder, ...(full.length <= SHORT_NAME ? [full] : [])]
      .flatMap(spellingKeys)
      .map(nearSpelling),
    wholeName(full),
    wholeName(bare),
    nameEnding(full),
  ];
}

/** What an index must hold to find every place that `rankMatches` would. */
export function placeTokensOf({ names, details = [] }: Searchable): string[] {
  return distinct([...names.flatMap(tokensOfName), ...details.flatMap(tokensOf)]);
}
