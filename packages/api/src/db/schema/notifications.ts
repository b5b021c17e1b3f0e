import { instant, primaryId, sequence } from "@dish/api/db/columns";
import type { AppEvent } from "@dish/domain/notifications/events";
import { sql } from "drizzle-orm";
import { boolean, index, jsonb, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { users } from "./users";

export const notifications = pgTable(
  "notifications",
  {
    id: primaryId(),
    seq: sequence(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    /** The other person that it speaks of, so that a block or a closing takes it away. */
    aboutUserId: uuid().references(() => users.id),
    event: jsonb().$type<AppEvent>().notNull(),
    /** A later notice with the same key takes this one's place. */
    repeatKey: text(),
    read: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    index("notifications_of_user").on(table.userId, table.seq),
    uniqueIndex("notifications_one_of_repeats")
      .on(table.userId, table.repeatKey)
      .where(sql`${table.repeatKey} is not null`),
    index("notifications_unread").on(table.userId).where(sql`not ${table.read}`),
    index("notifications_about").on(table.aboutUserId).where(sql`${table.aboutUserId} is not null`),
  ],
);
