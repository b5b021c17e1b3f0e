import { instant } from "@dish/api/db/columns";
import { index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { reviews } from "./reviews";
import { users } from "./users";

/** A closed account that still answers for something. No column names it, or its sign-in. */
export const closedAccounts = pgTable(
  "closed_accounts",
  {
    accountHash: text().primaryKey(),
    subjectHash: text().notNull(),
    /** The open account with the same sign-in, if there is one. */
    successorId: uuid().references(() => users.id),
    expiresAt: instant().notNull(),
  },
  (table) => [
    index("closed_accounts_subject").on(table.subjectHash),
    index("closed_accounts_expiry").on(table.expiresAt),
  ],
);

/** Hashed with its dish, so no two rows share a key and a sign-in looks up no list. */
export const formerVoices = pgTable(
  "former_voices",
  {
    voiceHash: text().primaryKey(),
    reviewId: uuid()
      .notNull()
      .references(() => reviews.id, { onDelete: "cascade" }),
    expiresAt: instant().notNull(),
  },
  (table) => [
    index("former_voices_review").on(table.reviewId),
    index("former_voices_expiry").on(table.expiresAt),
  ],
);

/** People whose published reviews are all being removed, a few at a time. */
export const reviewRemovals = pgTable("review_removals", {
  authorId: uuid()
    .primaryKey()
    .references(() => users.id),
});

/** Closed accounts that some photos or dishes still name. */
export const disownings = pgTable("disownings", {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
});
