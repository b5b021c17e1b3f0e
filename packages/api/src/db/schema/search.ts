import { pointOf } from "@dish/api/db/geo";
import { onPlane } from "@dish/api/db/nearest";
import { type SQL, type SQLWrapper, sql } from "drizzle-orm";
import {
  customType,
  doublePrecision,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { scorePoint } from "./discovery";

// Both tables are derived from `listings.tokens`, by services/dishes/indexing.

/** Sorts by bytes, so that the tokens with one beginning are a range of its index. */
const byteOrderedText = customType<{ data: string }>({ dataType: () => 'text COLLATE "C"' });

/** The tokens of all listings, to correct typos and to tell which of a search's is the rarest. */
export const vocabulary = pgTable(
  "search_words",
  {
    token: byteOrderedText("word").primaryKey(),
    listingCount: integer().notNull(),
    /** Leaves out the listings that have the token only from their place's name. */
    foodCount: integer().notNull(),
    spellingKeys: text().array().notNull(),
  },
  (table) => [
    index("search_words_spelling").using("gin", table.spellingKeys).with({ fastupdate: false }),
  ],
);

/**
 * A token's first six bytes as a number, which a spatial index takes without an extension. Tokens
 * with one beginning are then a range. Those from places' names come after those of foods.
 */
export function postingKey(token: SQLWrapper, isFood: SQLWrapper, end: "first" | "last"): SQL {
  const padding = sql.raw(end === "first" ? "'0'" : "'f'");
  const bytes = sql`rpad(encode(convert_to(${token}, 'UTF8'), 'hex'), 12, ${padding})`;
  return sql`((case when ${isFood} then 'x0' else 'x1' end || ${bytes})::bit(52)::bigint::float8)`;
}

export const keyPoint = (key: SQLWrapper): SQL => sql`point(${key}, ${key})`;

/** A row for each token of each listing. Its index yields one token's listings best or nearest first. */
export const postings = pgTable(
  "search_postings",
  {
    key: doublePrecision().notNull(),
    dishId: uuid().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    standing: doublePrecision().notNull(),
  },
  (table) => [
    index("search_postings_walk").using(
      "gist",
      keyPoint(table.key),
      pointOf(table),
      scorePoint(table.standing),
      onPlane(table),
    ),
    index("search_postings_dish").on(table.dishId),
  ],
);
