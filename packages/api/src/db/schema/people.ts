import { instant, sequence } from "@dish/api/db/columns";
import { sql } from "drizzle-orm";
import { boolean, check, index, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { users } from "./users";

const person = () =>
  uuid()
    .notNull()
    .references(() => users.id);

export const blocks = pgTable(
  "blocks",
  {
    blockerId: person(),
    blockedId: person(),
    /** As the blocker last saw it, so that a block does not follow someone's changes of name. */
    blockedName: text().notNull().default(""),
    /** Carried from a closed account. It is not listed, which would give the new account away. */
    inherited: boolean().notNull().default(false),
    seq: sequence(),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.blockerId, table.blockedId] }),
    index("blocks_received").on(table.blockedId, table.blockerId),
    check("blocks_not_self", sql`${table.blockerId} <> ${table.blockedId}`),
  ],
);

export const friendships = pgTable(
  "friendships",
  { userA: person(), userB: person(), seq: sequence(), createdAt: instant().notNull() },
  (table) => [
    primaryKey({ columns: [table.userA, table.userB] }),
    index("friendships_reverse").on(table.userB, table.userA),
    check("friendships_ordered", sql`${table.userA} < ${table.userB}`),
  ],
);

export const photoUnlocks = pgTable(
  "photo_unlocks",
  { viewerId: person(), targetId: person() },
  (table) => [
    primaryKey({ columns: [table.viewerId, table.targetId] }),
    index("photo_unlocks_target").on(table.targetId),
  ],
);

export const interests = pgTable(
  "interests",
  { fromId: person(), toId: person(), seq: sequence(), createdAt: instant().notNull() },
  (table) => [
    primaryKey({ columns: [table.fromId, table.toId] }),
    index("interests_received").on(table.toId, table.seq),
    check("interests_not_self", sql`${table.fromId} <> ${table.toId}`),
  ],
);

/** One per person, so a new link replaces the old. */
export const friendLinks = pgTable(
  "friend_links",
  {
    ownerId: person().primaryKey(),
    token: text().notNull().unique(),
    expiresAt: instant().notNull(),
  },
  (table) => [index("friend_links_expiry").on(table.expiresAt)],
);

/** Whom a link no longer works for, as a keyed hash of the link and their sign-in, which outlasts closing. */
export const friendLinkBars = pgTable(
  "friend_link_bars",
  {
    ownerId: uuid()
      .notNull()
      .references(() => friendLinks.ownerId, { onDelete: "cascade" }),
    barHash: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.barHash] })],
);

/** A closed account's suspension, under a keyed hash of its sign-in subject. */
export const carriedSuspensions = pgTable("carried_suspensions", {
  subjectHash: text().primaryKey(),
  reason: text().notNull(),
});

/** The blocks that a closed account had received, under the same hash. */
export const carriedBlocks = pgTable(
  "carried_blocks",
  { subjectHash: text().notNull(), blockerId: person() },
  (table) => [
    primaryKey({ columns: [table.subjectHash, table.blockerId] }),
    index("carried_blocks_blocker").on(table.blockerId),
  ],
);
