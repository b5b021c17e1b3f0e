import { isOneOf } from "@dish/api/db/columns";
import { boolean, check, integer, pgTable, text } from "drizzle-orm/pg-core";

export const purposes = ["demo", "serve"] as const;
export type Purpose = (typeof purposes)[number];

/** At most one row, written by the command that first ran on this database. */
export const installation = pgTable(
  "installation",
  {
    id: boolean().primaryKey().default(true),
    purpose: text().$type<Purpose>().notNull(),
    /** The `DISCOVERY_VERSION` that the derived tables were filled by. */
    discoveryVersion: integer().notNull().default(1),
  },
  (table) => [
    check("installation_one_row", table.id.getSQL()),
    check("installation_purpose", isOneOf(table.purpose, purposes)),
  ],
);
