import { instant } from "@dish/api/db/columns";
import { index, integer, json, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { users } from "./users";

export const idempotentRequests = pgTable(
  "idempotent_requests",
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    path: text().notNull(),
    key: text().notNull(),
    bodyHash: text().notNull(),
    answer: json(),
    expiresAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.path, table.key] }),
    index("idempotent_requests_expiry").on(table.expiresAt),
  ],
);

/** In the database, so that a limit holds across servers. */
export const rateWindows = pgTable("rate_windows", {
  key: text().primaryKey(),
  used: integer().notNull(),
  endsAt: instant().notNull(),
});
