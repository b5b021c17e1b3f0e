import { allOf, anyOf, lexeme } from "@dish/api/db/tokens";
import { isDistinctive } from "@dish/domain/search/match";
import { nameEnding, nearSpelling, wholeName } from "@dish/domain/search/place-tokens";
import type { Query, Reading, TypedToken } from "@dish/domain/search/query";
import { halvesOf, lookupKeys, spellingKeys } from "@dish/domain/search/spelling";
import { singularOf, spelledOut, withPlurals } from "@dish/domain/search/tokens";

/** Each `tsquery` here gathers places for `rankMatches` to judge, the likelier sort first. */
export type Nets = string[];

const startingWith = (token: string) => `${lexeme(token)}:*`;

function foodsOf({ foods }: TypedToken): string[] {
  const inAnyForm = (token: string) => anyOf(withPlurals(token).map(lexeme));
  return (foods?.phrases ?? []).map((phrase) => allOf(phrase.map(inAnyForm)));
}

function asTyped(typed: TypedToken): string {
  const foods = typed.foods?.how === "guessed" ? [] : foodsOf(typed);
  return anyOf([startingWith(typed.text), lexeme(singularOf(typed.text)), ...foods]);
}

function withSlips(typed: TypedToken): string {
  const keys = typed.isJoined ? [] : lookupKeys(typed.text).map(nearSpelling).map(lexeme);
  return anyOf([
    asTyped(typed),
    ...keys,
    ...(typed.foods?.how === "guessed" ? foodsOf(typed) : []),
  ]);
}

const anyReading = (readings: Reading[], way: (typed: TypedToken) => string) =>
  anyOf(readings.map((reading) => allOf(reading.map(way))));

export function netsForAllTokens({ full, bare, readings, tokenCount }: Query): Nets {
  const begun = tokenCount > 1 ? [startingWith(wholeName(full))] : [];
  return [
    anyOf([full, bare].map(wholeName).map(lexeme)),
    anyOf(tokenCount > 1 ? spellingKeys(full).map(nearSpelling).map(lexeme) : []),
    anyOf([...begun, anyReading(readings, asTyped)]),
    anyReading(readings, withSlips),
  ].filter(Boolean);
}

/** For one token too many, or a slip in a token too short to have spelling keys. */
export function netsForMostTokens({ full, shortened, readings: [typed = []] }: Query): Nets {
  const shorter = typed.length > 1 ? typed.map((out) => typed.filter((each) => each !== out)) : [];
  const nameOf = (reading: Reading) => reading.map(({ text }) => spelledOut(text)).join("");
  const halves = halvesOf(full);
  return [
    anyOf([...shortened, ...shorter.map(nameOf)].map(wholeName).map(lexeme)),
    anyReading(
      shorter.filter((reading) => reading.some(isDistinctive)),
      withSlips,
    ),
    halves ? anyOf([wholeName(halves.head), nameEnding(halves.tail)].map(startingWith)) : "",
  ].filter(Boolean);
}
