import { instant, isOneOf, primaryId, sequence } from "@dish/api/db/columns";
import { type SubscriptionProductId, subscriptionProductIds } from "@dish/domain/coins/products";
import { type ModerationStatus, moderationStatuses } from "@dish/domain/moderation/kinds";
import { sql } from "drizzle-orm";
import {
  boolean,
  check,
  index,
  pgTable,
  text,
  unique,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { media } from "./media";
import { places } from "./places";
import { reviews } from "./reviews";
import { users } from "./users";

/** A person's latest claim to a place. */
export const claims = pgTable(
  "claims",
  {
    id: primaryId(),
    seq: sequence(),
    claimantId: uuid()
      .notNull()
      .references(() => users.id),
    placeId: uuid()
      .notNull()
      .references(() => places.id),
    /** The proof and the note are kept only until the decision. */
    proofId: uuid().references(() => media.id, { onDelete: "set null" }),
    note: text(),
    status: text().$type<ModerationStatus>().notNull(),
    rejectionReason: text(),
    createdAt: instant().notNull(),
  },
  (table) => [
    check("claims_status", isOneOf(table.status, moderationStatuses)),
    unique("claims_one_each").on(table.claimantId, table.placeId),
    uniqueIndex("claims_one_owner").on(table.placeId).where(sql`${table.status} = 'approved'`),
    index("claims_place").on(table.placeId),
    index("claims_proof").on(table.proofId),
  ],
);

/** The latest reply sent to a review. */
export const replies = pgTable(
  "replies",
  {
    id: primaryId(),
    reviewId: uuid()
      .notNull()
      .unique()
      .references(() => reviews.id, { onUpdate: "cascade", onDelete: "cascade" }),
    authorId: uuid()
      .notNull()
      .references(() => users.id),
    text: text().notNull(),
    /** The approved version, which the review shows unless its author is suspended. */
    publishedText: text(),
    status: text().$type<ModerationStatus>().notNull(),
    rejectionReason: text(),
    createdAt: instant().notNull(),
  },
  (table) => [
    check("replies_status", isOneOf(table.status, moderationStatuses)),
    index("replies_author").on(table.authorId),
  ],
);

/** One subscription covers all of its owner's places. */
export const subscriptions = pgTable(
  "subscriptions",
  {
    ownerId: uuid()
      .primaryKey()
      .references(() => users.id),
    plan: text().$type<SubscriptionProductId>().notNull(),
    /** The end of the period that is paid for. */
    renewsAt: instant().notNull(),
    cancelled: boolean().notNull().default(false),
    /** The sweep has taken back the highlights that the subscription allowed. */
    lapsed: boolean().notNull().default(false),
  },
  (table) => [
    check("subscriptions_plan", isOneOf(table.plan, subscriptionProductIds)),
    index("subscriptions_running").on(table.renewsAt).where(sql`not ${table.lapsed}`),
  ],
);
