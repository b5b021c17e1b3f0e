import { instant } from "@dish/api/db/columns";
import { sql } from "drizzle-orm";
import { index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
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
  /** Lets the device that spent it ask again after a lost answer. */
  retryHash: text(),
  expiresAt: instant().notNull(),
});

/** What revokes a sign-in at a provider that asks for that when the account closes. */
export const providerGrants = pgTable(
  "provider_grants",
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id),
    sealed: text().notNull(),
    revokeAt: instant(),
    tries: integer().notNull().default(0),
  },
  (table) => [
    index("provider_grants_due").on(table.revokeAt).where(sql`${table.revokeAt} is not null`),
  ],
);
