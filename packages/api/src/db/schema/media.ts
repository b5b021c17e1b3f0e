import { instant, primaryId } from "@dish/api/db/columns";
import { sql } from "drizzle-orm";
import { index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";

export type MediaAccess =
  /** Uploaded and not yet attached. Served by signed address. */
  | "loose"
  /** Attached. Served by signed address. */
  | "private"
  /** An approved review's. Served to whoever knows its key. */
  | "public"
  /** A rejected review's: not served, but kept a while so that its author can mend the review. */
  | "withheld"
  /** Not served, and waiting for its files to be removed. */
  | "discarded";

export const media = pgTable(
  "media",
  {
    id: primaryId(),
    /** Not a foreign key, since `users` refers to this table. */
    ownerId: uuid(),
    /** The unguessable part of its addresses and file names. */
    key: text().notNull().unique(),
    /** Unrelated to `key`, so that the blurred address does not lead to the clear one. */
    blurKey: text().notNull().unique(),
    access: text().$type<MediaAccess>().notNull(),
    thumbhash: text().notNull(),
    /** A perceptual hash, to recognise a picture that its owner has sent before. */
    fingerprint: text().notNull(),
    /** The sum of the fingerprint's values, by which likely copies are found. */
    brightness: integer().notNull().default(0),
    /** Shared by one owner's copies of the same picture. */
    pictureId: uuid().notNull(),
    expiresAt: instant(),
  },
  (table) => [
    index("media_owner_brightness").on(table.ownerId, table.brightness),
    index("media_picture").on(table.pictureId),
    index("media_expiry").on(table.expiresAt).where(sql`${table.expiresAt} is not null`),
  ],
);
