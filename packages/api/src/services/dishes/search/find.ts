import type { Db } from "@dish/api/db/database";
import { metresApart, withinBox } from "@dish/api/db/geo";
import { nearestFirst } from "@dish/api/db/nearest";
import { savedDishes } from "@dish/api/db/schema/catalogue";
import { highestFirst, listings, ofCuisine } from "@dish/api/db/schema/discovery";
import { bestFirst } from "@dish/domain/dishes/clusters";
import type { Cuisine } from "@dish/domain/dishes/cuisines";
import { cuisineTag } from "@dish/domain/dishes/search-words";
import { type Box, splitBox, WHOLE_WORLD } from "@dish/domain/geo/box";
import { metresBetween, type Position } from "@dish/domain/geo/position";
import { and, eq, type SQL, sql } from "drizzle-orm";
import { searchByWords } from "./by-words";
import { betweenEdges, byStanding, hasTerms, type Match, scanListings } from "./scans";
import { exactTerms, type Term } from "./terms";

export interface Filter {
  terms: Term[];
  cuisine?: Cuisine;
  savedBy?: string;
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

function smallSetOf({ among, savedBy }: Filter): SQL | undefined {
  if (!savedBy) return among;
  return sql`select dish_id from ${savedDishes} where ${savedDishes.userId} = ${savedBy}`;
}

/** A small set is read whole. */
function scanAmong(filter: Filter, among: SQL, where: SQL) {
  const from = sql`(select * from ${listings} where dish_id in (${among}) offset 0)`;
  return { from, where: sql`${where} and ${hasTerms(filter.terms)} and ${conditionOf(filter)}` };
}

async function wordsOf(db: Db, { terms, cuisine, also }: Filter) {
  return {
    also,
    typed: terms,
    tags: cuisine ? await exactTerms(db, [cuisineTag(cuisine)], "B") : [],
  };
}

export async function findBest(db: Db, filter: Filter, box: Box, limit: number): Promise<Match[]> {
  const among = smallSetOf(filter);
  if (among) {
    const saved = scanAmong(filter, among, betweenEdges(box));
    return scanListings(db, { ...saved, order: byStanding, limit }, filter.terms);
  }
  if (filter.terms.length > 0) {
    return searchByWords(db, { ...(await wordsOf(db, filter)), box, limit });
  }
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
  const sortOrder = metresApart(listings, origin);
  const walkOrder = nearestFirst(listings, origin);
  const among = smallSetOf(filter);
  if (among) {
    const saved = scanAmong(filter, among, sql`true`);
    return scanListings(db, { ...saved, order: sortOrder, limit }, filter.terms);
  }
  const words = await wordsOf(db, filter);
  return searchByWords(db, { ...words, box: WHOLE_WORLD, walkOrder, sortOrder, limit });
}

export async function findNearest(
  db: Db,
  filter: Filter,
  origin: Position,
  limit: number,
): Promise<Match[]> {
  const found = await scanNearest(db, filter, origin, limit * NEAREST_SURPLUS);
  const away = (match: Match) => metresBetween(origin, match);
  return found
    .sort(
      (one, other) => away(one) - away(other) || namedFirst(one, other) || bestFirst(one, other),
    )
    .slice(0, limit);
}
