import { frenchCuisineNames } from "./cuisine-names";
import { KINDS_OF_FOOD, SAME_FOOD } from "./foods";
import type { Foods } from "./query";
import { lookupKeys, slipsBetween, spellingKeys } from "./spelling";
import { distinct, singularOf, tokensOf, withPlurals } from "./tokens";

/** A shorter token starts too many foods. */
const SHORTEST_COMPLETED = 4;

const groupsOf = (text: string) =>
  text
    .trim()
    .split("|")
    .map((group) => group.trim().split(/\s+/));

function add(lists: Map<string, string[]>, key: string, values: string[]): void {
  lists.set(key, [...(lists.get(key) ?? []), ...values]);
}

const synonyms = new Map<string, string[]>();
const cuisineGroups = Object.entries(frenchCuisineNames).map(([code, names]) => [
  code,
  ...tokensOf(names),
]);
for (const group of [...groupsOf(SAME_FOOD), ...cuisineGroups]) {
  for (const food of group) add(synonyms, food, group);
}

const members = new Map(groupsOf(KINDS_OF_FOOD).map(([kind = "", ...foods]) => [kind, foods]));
const foods = distinct([...synonyms.keys(), ...[...members].flat(2)]);

/** A food as it is typed, in one token: "icecream", "noodles". A singular outranks a plural. */
const spellings = new Map([
  ...foods.flatMap((food) =>
    withPlurals(food).map((form) => [form.replaceAll("-", ""), food] as const),
  ),
  ...foods.map((food) => [food.replaceAll("-", ""), food] as const),
]);

const byKey = new Map<string, string[]>();

/** Filled at the first slip, to keep it out of every start. */
function spellingsWithKey(key: string): string[] {
  if (byKey.size === 0) {
    for (const spelling of spellings.keys()) {
      for (const each of spellingKeys(spelling)) add(byKey, each, [spelling]);
    }
  }
  return byKey.get(key) ?? [];
}

/** The food under all its names, and likewise every food of its kind. */
function satisfying(food: string): string[] {
  const names = synonyms.get(food) ?? [food];
  return [...names, ...names.flatMap((name) => members.get(name) ?? []).flatMap(satisfying)];
}

function nearestSpellings(token: string): string[] {
  const near = distinct(lookupKeys(token).flatMap(spellingsWithKey));
  const slips = near.map((spelling) => slipsBetween(token, spelling) ?? Number.POSITIVE_INFINITY);
  const fewest = Math.min(...slips);
  return near.filter((_, at) => Number.isFinite(fewest) && slips[at] === fewest);
}

function foodsSpelt(found: string[], how: Foods["how"]): Foods | undefined {
  const wanted = distinct(found.flatMap((spelling) => spellings.get(spelling) ?? []));
  if (wanted.length === 0) return undefined;
  return { phrases: distinct(wanted.flatMap(satisfying)).map((food) => food.split("-")), how };
}

export const isFood = (token: string): boolean => spellings.has(token);

/** What would meet the craving that a token names, in either language. */
export function glossary(token: string): Foods | undefined {
  const named = [token, singularOf(token)].find(isFood);
  if (named) return foodsSpelt([named], "named");
  if (token.length < SHORTEST_COMPLETED) return undefined;
  // "paris" is not the start of "paris-brest", nor "sweet" of "sweet-potato".
  const begun = foods.filter((food) => !food.includes("-") && food.startsWith(token));
  return foodsSpelt(begun, "begun") ?? foodsSpelt(nearestSpellings(token), "guessed");
}
