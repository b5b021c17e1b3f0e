import { allOf, anyOf, lexeme } from "@dish/api/db/tokens";
import type { KnownToken } from "@dish/domain/search/spelling";

/** The postings of the tokens with one beginning, either of foods or of places' names. */
export interface Lead {
  start: string;
  isFood: boolean;
}

/** Something that a listing must have among its tokens. */
export interface Term {
  /** A `tsquery`, and the same without the place's name. */
  anywhere: string;
  inFood: string;
  /** Every listing that has it is in one of these. None means that no listing has it. */
  leads: Lead[];
  /** About how many listings the leads hold. */
  listingCount: number;
}

/** The weights of `listings.tokens` in which a token is looked for. */
const WEIGHTS = { anywhere: "ABD", food: "AB", name: "A", cuisine: "B" };
export type Scope = keyof typeof WEIGHTS;

export function tokenTerm(known: KnownToken, scope: Scope, isBeginning = false): Term {
  const { token, foodCount } = known;
  const listingCount = scope === "anywhere" ? known.listingCount : foodCount;
  const within = (each: Scope) => `${lexeme(token)}:${isBeginning ? "*" : ""}${WEIGHTS[each]}`;
  return {
    anywhere: within(scope),
    inFood: within(scope === "anywhere" ? "food" : scope),
    leads: [
      ...(foodCount > 0 ? [{ start: token, isFood: true }] : []),
      ...(listingCount > foodCount ? [{ start: token, isFood: false }] : []),
    ],
    listingCount,
  };
}

export const isListed = (term: Term): boolean => term.leads.length > 0;

/** The same, but never by a place's name. */
export function asFood(term: Term): Term {
  return { ...term, anywhere: term.inFood, leads: term.leads.filter(({ isFood }) => isFood) };
}

export function either(terms: Term[]): Term {
  const listed = terms.filter(isListed);
  const leads = listed.flatMap((term) => term.leads);
  const covers = (one: Lead, other: Lead) =>
    one.isFood === other.isFood && other.start.startsWith(one.start);
  return {
    anywhere: anyOf(listed.map((term) => term.anywhere)),
    inFood: anyOf(listed.map((term) => term.inFood)),
    leads: leads.filter(
      (lead, at) =>
        !leads.some((other, index) => covers(other, lead) && (index < at || !covers(lead, other))),
    ),
    listingCount: listed.reduce((sum, term) => sum + term.listingCount, 0),
  };
}

/** Whatever has them all is among the listings of the rarest. */
export function every(terms: Term[]): Term {
  const [rarest] = terms.toSorted((one, other) => one.listingCount - other.listingCount);
  if (!rarest || !terms.every(isListed)) return either([]);
  return {
    ...rarest,
    anywhere: allOf(terms.map((term) => term.anywhere)),
    inFood: allOf(terms.map((term) => term.inFood)),
  };
}
