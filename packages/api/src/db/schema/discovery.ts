import { instant } from "@dish/api/db/columns";
import { pointOf } from "@dish/api/db/geo";
import { onPlane } from "@dish/api/db/nearest";
import { tokenList } from "@dish/api/db/tokens";
import type { Cuisine } from "@dish/domain/dishes/cuisines";
import { type Diet, diets } from "@dish/domain/places/details";
import { type SQL, type SQLWrapper, sql } from "drizzle-orm";
import {
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { dishes } from "./catalogue";

// Every table here is derived from dishes, places and reviews, by services/dishes/totals.ts.

const position = () => ({ lat: doublePrecision().notNull(), lng: doublePrecision().notNull() });

/**
 * A score as a further column of a spatial index. Each index page then knows its highest score,
 * and a nearest-neighbour scan from above yields the rows of a box best first.
 */
export function scorePoint(score: SQLWrapper): SQL {
  return sql`point(${score}, 0)`;
}

export function highestFirst(score: SQLWrapper): SQL {
  return sql`${scorePoint(score)} <-> point(${sql.raw(String(2 ** 53))}, 0)`;
}

/** Without an extension, a spatial index takes text only as a point. */
function textPoint(value: SQLWrapper | string): SQL {
  return sql`point(hashtext(${value}), hashtext(${value}))`;
}

/**
 * True of every row. As an index's condition, it keeps that index from the queries that do not name
 * its first column, which PostgreSQL would take it for as readily, and then read nearly whole.
 */
function askedBy(column: SQLWrapper): SQL {
  return sql`length(${column}) >= 0`;
}

/** Written as a literal, so that the diet's own index serves it. */
export function suitsDiet(diet: Diet): SQL {
  return sql.raw(`'${diet}' = any(diets)`);
}

/** The dishes that are on the map: those with an approved review, unless retired. */
export const listings = pgTable(
  "listings",
  {
    dishId: uuid()
      .primaryKey()
      .references(() => dishes.id),
    placeId: uuid().notNull(),
    ...position(),
    standing: doublePrecision().notNull(),
    cuisine: text().$type<Cuisine>().notNull(),
    nameKey: text().notNull(),
    diets: text().array().$type<Diet[]>().notNull().default([]),
    usualPrice: doublePrecision(),
    /** Weight A for the dish's names, B for its cuisine's, D for its place's. */
    tokens: tokenList("words").notNull(),
  },
  (table) => [
    index("listings_best").using("gist", pointOf(table), scorePoint(table.standing)),
    index("listings_best_of_cuisine")
      .using("gist", textPoint(table.cuisine), pointOf(table), scorePoint(table.standing))
      .where(askedBy(table.cuisine)),
    index("listings_best_of_name")
      .using("gist", textPoint(table.nameKey), pointOf(table), scorePoint(table.standing))
      .where(askedBy(table.nameKey)),
    index("listings_of_place").on(table.placeId, table.standing),
    ...diets.map((diet) =>
      index(`listings_ranked_${diet}`)
        .on(table.standing, table.lat, table.lng)
        .where(suitsDiet(diet)),
    ),
    index("listings_ranked_priced")
      .on(table.standing, table.lat, table.lng, table.usualPrice)
      .where(sql`${table.usualPrice} is not null`),
    index("listings_nearest").using("gist", onPlane(table)),
    index("listings_ranked").on(table.standing, table.lat, table.lng),
  ],
);

export function ofCuisine(cuisine: SQLWrapper | Cuisine): SQL {
  return sql`(${textPoint(listings.cuisine)} ~= ${textPoint(cuisine)} and ${askedBy(listings.cuisine)})`;
}

/** Names are many, so two can share a hash. */
export function ofName(key: string): SQL {
  return sql`(${textPoint(listings.nameKey)} ~= ${textPoint(key)} and ${askedBy(listings.nameKey)}
    and ${listings.nameKey} = ${key})`;
}

export const ALL_CUISINES = "";

/** For each square of the map that holds a dish: the best one, how many, and the box around them. */
export const mapCells = pgTable(
  "map_cells",
  {
    cuisine: text().$type<Cuisine | typeof ALL_CUISINES>().notNull(),
    level: smallint().notNull(),
    x: integer().notNull(),
    y: integer().notNull(),
    dishId: uuid().notNull(),
    ...position(),
    standing: doublePrecision().notNull(),
    dishCount: integer().notNull(),
    placeCount: integer().notNull(),
    west: doublePrecision().notNull(),
    south: doublePrecision().notNull(),
    east: doublePrecision().notNull(),
    north: doublePrecision().notNull(),
  },
  (table) => [primaryKey({ columns: [table.cuisine, table.level, table.x, table.y] })],
);

/** The listed dishes that had reviews in the 168 hours before their row was written. */
export const trends = pgTable(
  "trends",
  {
    dishId: uuid()
      .primaryKey()
      .references(() => dishes.id),
    ...position(),
    stars: integer().notNull(),
    reviewCount: integer().notNull(),
    /** Orders by stars, then by the dish's mean. */
    weight: doublePrecision().notNull(),
    newestAt: instant().notNull(),
    /** When its oldest review stops counting. */
    staleAt: instant().notNull(),
  },
  (table) => [
    index("trends_best").using("gist", pointOf(table), scorePoint(table.weight)),
    index("trends_stale").on(table.staleAt),
  ],
);
