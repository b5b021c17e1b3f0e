import { instant } from "@dish/api/db/columns";
import { index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { users } from "./users";

export const sessions = pgTable(
  "sessions",
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    lastUsedAt: instant().notNull(),
  },
  (table) => [index("sessions_user").on(table.userId), index("sessions_idle").on(table.lastUsedAt)],
);

/** Kept until they expire, since each opens one session only. */
export const spentIdTokens = pgTable("spent_id_tokens", {
  tokenHash: text().primaryKey(),
  expiresAt: instant().notNull(),
});
