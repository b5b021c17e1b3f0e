import { createHash } from "node:crypto";

/** From 0 to 1, and the same for the same text. */
export const luck = (text: string) =>
  createHash("md5").update(text).digest().readUInt32BE() / 2 ** 32;
const oneOf = (items, seed: string) => items[Math.floor(luck(seed) * items.length)];

/** Changes a name at any two letters that stand side by side, the first of a word included. */
function atLetters(change: (one: string, next: string, stray: string) => string) {
  return ({ name }) => {
    if ((name.match(/\p{L}/gu) ?? []).length < 5) return undefined;
    const spots = [...name.matchAll(/(?=\p{L}\p{L})/gu)].map(({ index }) => index);
    const at = oneOf(spots, `spot ${name}`);
    if (at === undefined) return undefined;
    const stray = oneOf([..."abcdefghijklmnopqrstuvwxyz"], `stray ${name}`);
    return name.slice(0, at) + change(name[at], name[at + 1], stray) + name.slice(at + 2);
  };
}

const replacing =
  (pattern: RegExp, by: string) =>
  ({ name }) =>
    pattern.test(name) ? name.replace(pattern, by) : undefined;

/** Each gives what someone might type for a place, or nothing where it does not apply. */
export const mistypings = {
  "as written": ({ name }) => name,
  "et for &": replacing(/\s*&\s*/, " et "),
  "& for et": replacing(/ (et|and) /, " & "),
  "St for Saint": replacing(/\bSaint(e?)[- ]/, "St$1 "),
  "Saint for St": replacing(/\bSt(e?)\.?[- ]/, "Saint$1 "),
  "another name": ({ otherNames = [] }) => otherNames[0],
  "no apostrophe": replacing(/['’]/, ""),
  "an added apostrophe": replacing(/(\p{L}{3})s\b/u, "$1's"),
  "no space": replacing(/(\p{L}) (\p{L})/u, "$1$2"),
  "an added space": atLetters((one, next) => `${one} ${next}`),
  "a letter dropped": atLetters((_, next) => next),
  "a letter added": atLetters((one, next, stray) => one + stray + next),
  "a letter changed": atLetters((_, next, stray) => stray + next),
  "letters swapped": atLetters((one, next) => next + one),
  "a word before": ({ name }) =>
    `${oneOf(["restaurant", "café", "bistrot", "chez", "le", "brasserie"], name)} ${name}`,
  "a word after": ({ name }) =>
    `${name} ${oneOf(["restaurant", "paris", "menu", "terrasse", "bar"], name)}`,
};

/** Up to `each` queries of every kind, from places drawn at random. */
export function queriesFor(places, each: number) {
  return Object.entries(mistypings).flatMap(([kind, mistype]) =>
    places
      .map((place) => ({ kind, place, q: mistype(place), turn: luck(kind + place.name) }))
      .filter(({ q }) => q && q.length <= 100)
      .sort((one, other) => one.turn - other.turn)
      .slice(0, each),
  );
}
