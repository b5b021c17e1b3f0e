import { primaryId } from "@dish/api/db/columns";
import { onPlane } from "@dish/api/db/nearest";
import { wordList, wordsOf } from "@dish/api/db/words";
import { sql } from "drizzle-orm";
import { doublePrecision, index, pgTable, text, uuid } from "drizzle-orm/pg-core";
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
    nameWords: wordList().generatedAlwaysAs(wordsOf(sql`name_key`)),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    address: text().notNull().default(""),
    /** The diner who added it, until a review there is approved. Only they see it meanwhile. */
    proposedBy: uuid().references(() => users.id),
    ownerId: uuid().references(() => users.id),
  },
  (table) => [
    index("places_words").using("gin", table.nameWords),
    index("places_nearest").using("gist", onPlane(table)),
    index("places_owner").on(table.ownerId).where(sql`${table.ownerId} is not null`),
    index("places_proposer").on(table.proposedBy).where(sql`${table.proposedBy} is not null`),
  ],
);
