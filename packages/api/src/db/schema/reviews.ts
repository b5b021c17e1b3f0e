import { instant, isOneOf, primaryId, sequence } from "@dish/api/db/columns";
import type { Cuisine } from "@dish/domain/dishes/cuisines";
import { type ModerationStatus, moderationStatuses } from "@dish/domain/moderation/kinds";
import { sql } from "drizzle-orm";
import {
  check,
  date,
  index,
  pgTable,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { dishes } from "./catalogue";
import { media } from "./media";
import { places } from "./places";
import { users } from "./users";

/**
 * One row per version. An approved edit is copied, id included, over the row that it replaces,
 * which so keeps its date, boost and reply: references to a review must cascade on update.
 */
export const reviews = pgTable(
  "reviews",
  {
    id: primaryId(),
    seq: sequence(),
    authorId: uuid()
      .notNull()
      .references(() => users.id),
    dishId: uuid().references(() => dishes.id),
    /** The dish as the author named it, which stands in for `dishId` until approval. */
    placeId: uuid()
      .notNull()
      .references(() => places.id),
    dishName: text().notNull(),
    nameKey: text().notNull(),
    cuisine: text().$type<Cuisine>().notNull(),
    rating: smallint().notNull(),
    text: text(),
    mediaId: uuid().references(() => media.id, { onDelete: "set null" }),
    status: text().$type<ModerationStatus>().notNull(),
    rejectionReason: text(),
    eatenOn: date().notNull(),
    boostedUntil: instant(),
    /** The approved reply. */
    ownerReply: text(),
    createdAt: instant().notNull(),
    editedOn: date(),
  },
  (table) => [
    check("reviews_rating", sql`${table.rating} between 1 and 5`),
    check("reviews_status", isOneOf(table.status, moderationStatuses)),
    check(
      "reviews_approved_is_whole",
      sql`${table.status} <> 'approved' or (${table.dishId} is not null and ${table.mediaId} is not null)`,
    ),
    uniqueIndex("reviews_one_live")
      .on(table.authorId, table.dishId)
      .where(sql`${table.status} = 'approved'`),
    uniqueIndex("reviews_one_unpublished")
      .on(table.authorId, table.placeId, table.nameKey)
      .where(sql`${table.status} <> 'approved'`),
    index("reviews_of_dish").on(table.dishId, table.seq),
    index("reviews_of_author").on(table.authorId, table.seq),
    index("reviews_at_place").on(table.placeId, table.seq),
    index("reviews_media").on(table.mediaId),
    index("reviews_boosted").on(table.dishId).where(sql`${table.boostedUntil} is not null`),
  ],
);
