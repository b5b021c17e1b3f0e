import { instant, isOneOf, primaryId, sequence } from "@dish/api/db/columns";
import type { Cuisine } from "@dish/domain/dishes/cuisines";
import { type ModerationStatus, moderationStatuses } from "@dish/domain/moderation/kinds";
import type { ReviewTag } from "@dish/domain/reviews/tags";
import { sql } from "drizzle-orm";
import {
  check,
  date,
  index,
  numeric,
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

const versionColumns = () => ({
  id: primaryId(),
  seq: sequence(),
  authorId: uuid()
    .notNull()
    .references(() => users.id),
  rating: smallint().notNull(),
  text: text(),
  /** In the place's currency. */
  price: numeric({ precision: 10, scale: 2, mode: "number" }),
  tags: text().array().$type<ReviewTag[]>().notNull().default(sql`'{}'`),
  mediaId: uuid().references(() => media.id, { onDelete: "set null" }),
  status: text().$type<ModerationStatus>().notNull(),
  rejectionReason: text(),
  eatenOn: date().notNull(),
  createdAt: instant().notNull(),
  editedOn: date(),
});

/**
 * One row per person and dish, whose id never changes. It holds a copy of its leading version: the
 * latest approved visit, or until there is one the latest sent. `reviews/settle.ts` keeps that copy.
 */
export const reviews = pgTable(
  "reviews",
  {
    ...versionColumns(),
    dishId: uuid().references(() => dishes.id),
    /** The dish as the author named it, which stands in for `dishId` until approval. */
    placeId: uuid()
      .notNull()
      .references(() => places.id),
    dishName: text().notNull(),
    nameKey: text().notNull(),
    cuisine: text().$type<Cuisine>().notNull(),
    leadingVersionId: uuid(),
    boostedUntil: instant(),
    /** The approved reply. */
    ownerReply: text(),
    /** When the leading visit was sent, if not at `createdAt`, which Trending goes by. */
    revisitedAt: instant(),
    /** The square of the map that its place stood in when it was first approved. */
    neighbourhood: text(),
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
    index("reviews_ratings")
      .on(table.authorId, table.dishId, table.rating)
      .where(sql`${table.status} = 'approved'`),
    index("reviews_cuisines")
      .on(table.authorId, table.cuisine, table.createdAt)
      .where(sql`${table.status} = 'approved'`),
    index("reviews_neighbourhoods")
      .on(table.authorId, table.neighbourhood)
      .where(sql`${table.status} = 'approved'`),
    index("reviews_own_at_place")
      .on(table.authorId, table.placeId)
      .where(sql`${table.status} = 'approved'`),
    index("reviews_at_place").on(table.placeId, table.seq),
    index("reviews_media").on(table.mediaId),
    index("reviews_boosted").on(table.dishId).where(sql`${table.boostedUntil} is not null`),
  ],
);

/** Every visit of a review. A visit has an approved version, an unpublished one, or one of each. */
export const reviewVersions = pgTable(
  "review_versions",
  {
    ...versionColumns(),
    reviewId: uuid()
      .notNull()
      .references(() => reviews.id, { onDelete: "cascade" }),
    visitId: uuid().notNull(),
  },
  (table) => [
    check("review_versions_rating", sql`${table.rating} between 1 and 5`),
    check("review_versions_status", isOneOf(table.status, moderationStatuses)),
    uniqueIndex("review_versions_of_visit").on(table.visitId, sql`(${table.status} = 'approved')`),
    index("review_versions_of_review").on(table.reviewId),
    index("review_versions_diary").on(table.authorId, table.eatenOn, table.seq),
    index("review_versions_unpublished")
      .on(table.authorId)
      .where(sql`${table.status} <> 'approved'`),
    index("review_versions_media").on(table.mediaId),
  ],
);
