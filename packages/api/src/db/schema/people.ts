import { sql } from "drizzle-orm";
import { check, index, pgTable, primaryKey, uuid } from "drizzle-orm/pg-core";
import { instant } from "../columns";
import { users } from "./users";

const person = () =>
  uuid()
    .notNull()
    .references(() => users.id);

export const blocks = pgTable(
  "blocks",
  { blockerId: person(), blockedId: person(), createdAt: instant().notNull() },
  (table) => [
    primaryKey({ columns: [table.blockerId, table.blockedId] }),
    index("blocks_received").on(table.blockedId, table.blockerId),
    check("blocks_not_self", sql`${table.blockerId} <> ${table.blockedId}`),
  ],
);

export const friendships = pgTable(
  "friendships",
  { userA: person(), userB: person(), createdAt: instant().notNull() },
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
