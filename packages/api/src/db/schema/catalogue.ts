import { instant, primaryId, sequence } from "@dish/api/db/columns";
import type { Cuisine } from "@dish/domain/dishes/cuisines";
import type { ReviewTag } from "@dish/domain/reviews/tags";
import { sql } from "drizzle-orm";
import {
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from "drizzle-orm/pg-core";
import { places } from "./places";
import { users } from "./users";

export const dishes = pgTable(
  "dishes",
  {
    id: primaryId(),
    seq: sequence().unique(),
    placeId: uuid()
      .notNull()
      .references(() => places.id),
    name: text().notNull(),
    nameKey: text().notNull(),
    cuisine: text().$type<Cuisine>().notNull(),
    ratingSum: integer().notNull().default(0),
    reviewCount: integer().notNull().default(0),
    /** How many reviews gave one star, two stars, and so on to five. */
    spread: integer().array().notNull().default([0, 0, 0, 0, 0]),
    usualPrice: doublePrecision(),
    /** What its diners agree on. */
    tags: text().array().$type<ReviewTag[]>().notNull().default([]),
    highlighted: boolean().notNull().default(false),
    /** When a moderator confirmed that it is no longer served. */
    retiredAt: instant(),
    createdBy: uuid().references(() => users.id),
    createdAt: instant().notNull(),
  },
  (table) => [
    unique("dishes_identity").on(table.placeId, table.nameKey),
    index("dishes_retired").on(table.retiredAt).where(sql`${table.retiredAt} is not null`),
    index("dishes_creator").on(table.createdBy),
    index("dishes_followed").on(table.createdBy).where(sql`${table.reviewCount} > 1`),
    check(
      "dishes_mean",
      sql`${table.ratingSum} between ${table.reviewCount} and 5 * ${table.reviewCount}`,
    ),
  ],
);

const dishReference = () =>
  uuid()
    .notNull()
    .references(() => dishes.id, { onDelete: "cascade" });

/** Names that a dish had before it was renamed or merged. */
export const dishAliases = pgTable(
  "dish_aliases",
  {
    placeId: uuid()
      .notNull()
      .references(() => places.id),
    nameKey: text().notNull(),
    dishId: dishReference(),
  },
  (table) => [
    primaryKey({ columns: [table.placeId, table.nameKey] }),
    index("dish_aliases_dish").on(table.dishId),
  ],
);

/** Keeps shared links and unsent reviews working after a merge. */
export const mergedDishes = pgTable(
  "merged_dishes",
  { formerId: uuid().primaryKey(), dishId: dishReference() },
  (table) => [index("merged_dishes_dish").on(table.dishId)],
);

export const savedDishes = pgTable(
  "saved_dishes",
  {
    seq: sequence(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    dishId: dishReference(),
  },
  (table) => [
    primaryKey({ columns: [table.dishId, table.userId] }),
    index("saved_dishes_of_user").on(table.userId, table.seq),
  ],
);
