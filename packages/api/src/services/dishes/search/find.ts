import type { Db } from "@dish/api/db/database";
import { metresApart, withinBox } from "@dish/api/db/geo";
import { nearestFirst } from "@dish/api/db/nearest";
import { highestFirst, listings, ofCuisine } from "@dish/api/db/schema/discovery";
import { bestFirst } from "@dish/domain/dishes/clusters";
import type { Cuisine } from "@dish/domain/dishes/cuisines";
import { type Box, centreOf, splitBox } from "@dish/domain/geo/box";
import { metresBetween, type Position } from "@dish/domain/geo/position";
import { isInCity } from "@dish/domain/search/reach";
import { and, eq, type SQL, sql } from "drizzle-orm";
import { betweenEdges, byStanding, hasTerms, type Match, scanListings } from "./scans";
import { asFood, type Term } from "./term";
import { exactTerms } from "./terms";
import { walkPostings } from "./walk";

export interface Filter {
  terms: Term[];
  /** The terms are all foods, so the sushi of a place named Ramen is no answer while there is ramen. */
  isCraving?: boolean;
  /** The search names a city out of view, and the matches nearest to that are wanted. */
  elsewhere?: Position;
  cuisine?: Cuisine;
  /** A subquery for the `dish_id`s of a small set, such as one person's saved dishes. */
  among?: SQL;
  /** A further condition on the columns of `listings`. */
  also?: SQL;
}

/** The dishes of one place are equally near, so more than the nearest few are read and then sorted. */
const NEAREST_SURPLUS = 2;

/** Someone who craves pizza gets the pizzas before the tiramisu of Pizza Roma. */
export function namedFirst(one: Match, other: Match): number {
  return Number(other.byName) - Number(one.byName);
}

function conditionOf({ cuisine, also }: Filter): SQL {
  return and(cuisine && eq(listings.cuisine, cuisine), also) ?? sql`true`;
}

/** A small set is read whole. */
function scanAmong(filter: Filter, among: SQL, where: SQL) {
  const from = sql`(select * from ${listings} where dish_id in (${among}) offset 0)`;
  return { from, where: sql`${where} and ${hasTerms(filter.terms)} and ${conditionOf(filter)}` };
}

async function termsOf(db: Db, { terms, cuisine }: Filter): Promise<Term[]> {
  return cuisine ? [...terms, ...(await exactTerms(db, [cuisine], "cuisine"))] : terms;
}

async function findByTerms(db: Db, filter: Filter, box: Box, limit: number): Promise<Match[]> {
  const terms = await termsOf(db, filter);
  const matches = await walkPostings(db, { terms, around: { box }, also: filter.also, limit });
  if (!filter.isCraving || matches.length === 0 || matches.some(({ byName }) => byName))
    return matches;
  const craved = await cravedInCity(db, filter, centreOf(box), 1);
  return craved.length > 0 ? [] : matches;
}

/** The nearest dishes that are themselves the food asked for, as far as the city goes. */
async function cravedInCity(
  db: Db,
  filter: Filter,
  origin: Position,
  limit: number,
): Promise<Match[]> {
  const found = await scanNearest(
    db,
    { ...filter, terms: filter.terms.map(asFood) },
    origin,
    limit,
  );
  return found.filter((match) => isInCity(match, origin));
}

export async function findBest(db: Db, filter: Filter, box: Box, limit: number): Promise<Match[]> {
  if (filter.elsewhere) return [];
  const { among } = filter;
  if (among) {
    const scan = scanAmong(filter, among, betweenEdges(box));
    return scanListings(db, { ...scan, order: byStanding, limit }, filter.terms);
  }
  if (filter.terms.length > 0) return findByTerms(db, filter, box, limit);
  const cuisineFits = filter.cuisine ? ofCuisine(filter.cuisine) : sql`true`;
  const halves = splitBox(box).map((half) => {
    const where = sql`${withinBox(listings, half)} and ${cuisineFits} and ${filter.also ?? sql`true`}`;
    return scanListings(db, { where, order: highestFirst(listings.standing), limit });
  });
  return (await Promise.all(halves)).flat().sort(bestFirst).slice(0, limit);
}

async function scanNearest(
  db: Db,
  filter: Filter,
  origin: Position,
  limit: number,
): Promise<Match[]> {
  const { among } = filter;
  if (among) {
    const scan = scanAmong(filter, among, sql`true`);
    return scanListings(db, { ...scan, order: metresApart(listings, origin), limit }, filter.terms);
  }
  const terms = await termsOf(db, filter);
  if (terms.length > 0)
    return walkPostings(db, { terms, around: { origin }, also: filter.also, limit });
  const order = nearestFirst(listings, origin);
  return scanListings(db, { where: conditionOf(filter), order, limit });
}

export async function findNearest(
  db: Db,
  filter: Filter,
  from: Position,
  limit: number,
): Promise<Match[]> {
  const origin = filter.elsewhere ?? from;
  const away = (match: Match) => metresBetween(origin, match);
  const inOrder = (matches: Match[]) =>
    matches.sort(
      (one, other) => away(one) - away(other) || namedFirst(one, other) || bestFirst(one, other),
    );
  const wanted = limit * NEAREST_SURPLUS;
  const craved = filter.isCraving ? inOrder(await cravedInCity(db, filter, origin, wanted)) : [];
  const found = craved.length < limit ? inOrder(await scanNearest(db, filter, origin, wanted)) : [];
  const others = found.filter((match) => !craved.some(({ dishId }) => dishId === match.dishId));
  return [...craved, ...others].slice(0, limit);
}
