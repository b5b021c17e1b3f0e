import { instant, primaryId } from "@dish/api/db/columns";
import { onPlane } from "@dish/api/db/nearest";
import { tokenList } from "@dish/api/db/tokens";
import type { Cuisine } from "@dish/domain/dishes/cuisines";
import type { Diet, PlaceFacts, WheelchairAccess } from "@dish/domain/places/details";
import type { OwnersWords } from "@dish/domain/places/place";
import { sql } from "drizzle-orm";
import {
  type AnyPgColumn,
  doublePrecision,
  index,
  jsonb,
  pgTable,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { users } from "./users";

export const places = pgTable(
  "places",
  {
    id: primaryId(),
    /** Where the row came from, since each source has its own licence. */
    source: text().notNull(),
    /** The source's own id, such as `node/123`. */
    providerId: text().unique(),
    name: text().notNull(),
    nameKey: text().notNull(),
    /** From `placeTokens` or `indexPlaces`. No search finds a place without them. */
    tokens: tokenList("name_words"),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    address: text().notNull().default(""),
    /** In OpenStreetMap's `opening_hours` syntax. */
    openingHours: text(),
    phone: text(),
    website: text(),
    cuisine: text().$type<Cuisine>(),
    /** The source's own words for its food, in lower case: "japanese", "ramen", "steak house". */
    serves: text().array().notNull().default([]),
    diets: text().array().$type<Diet[]>().notNull().default([]),
    wheelchair: text().$type<WheelchairAccess>(),
    otherNames: text().array().notNull().default([]),
    /** What the source says of each fact that an owner or a moderator corrected. Imports write here. */
    overruled: jsonb().$type<Partial<PlaceFacts>>().notNull().default({}),
    beingChecked: jsonb().$type<OwnersWords>(),
    /** Also set by a merge, so that this alone keeps a place out of lists. */
    closedAt: instant(),
    /** The row stays, so that its links and its source's id still lead somewhere. */
    mergedInto: uuid().references((): AnyPgColumn => places.id),
    /** The diner who added it, until a review there is approved. Only they see it meanwhile. */
    proposedBy: uuid().references(() => users.id),
    ownerId: uuid().references(() => users.id),
  },
  (table) => [
    index("places_words").using("gin", table.tokens),
    index("places_nearest").using("gist", onPlane(table)),
    index("places_owner").on(table.ownerId).where(sql`${table.ownerId} is not null`),
    index("places_closed").on(table.closedAt).where(sql`${table.closedAt} is not null`),
    index("places_merged").on(table.mergedInto).where(sql`${table.mergedInto} is not null`),
    index("places_proposer").on(table.proposedBy).where(sql`${table.proposedBy} is not null`),
  ],
);
