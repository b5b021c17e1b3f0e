import { instant, primaryId } from "@dish/api/db/columns";
import { onPlane } from "@dish/api/db/nearest";
import type { Cuisine } from "@dish/domain/dishes/cuisines";
import type { MeetType } from "@dish/domain/meets/types";
import { sql } from "drizzle-orm";
import {
  boolean,
  check,
  date,
  doublePrecision,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { media } from "./media";

/** A closed account keeps its row, emptied, so that what it leaves behind has an author. */
export const users = pgTable(
  "users",
  {
    id: primaryId(),
    authSubject: text().unique(),
    displayName: text().notNull(),
    /** A new name, which waits for a moderator unless a rejection is set. */
    submittedName: text(),
    nameRejection: text(),
    birthDate: date(),
    /** The approved bio and photo. */
    bio: text(),
    photoId: uuid().references(() => media.id, { onDelete: "set null" }),
    /** Their replacements, which wait for a moderator unless a rejection is set. */
    submittedBio: text(),
    bioRejection: text(),
    submittedPhotoId: uuid().references(() => media.id, { onDelete: "set null" }),
    photoRejection: text(),
    coins: integer().notNull().default(0),
    premiumUntil: instant(),
    usageStats: boolean().notNull().default(false),
    /** Whether they are listed among people with someone's taste. Null until they have answered. */
    discoverable: boolean(),
    participations: integer().notNull().default(0),
    moderator: boolean().notNull().default(false),
    homeLat: doublePrecision(),
    homeLng: doublePrecision(),
    cuisineLikes: text().array().$type<Cuisine[]>().notNull().default([]),
    meetTypes: text().array().$type<MeetType[]>().notNull().default([]),
    /** Set on reaching the day's limit of automatic invitations: when there is room again. */
    invitableFrom: instant(),
    suspensionReason: text(),
    suspendedAt: instant(),
    createdAt: instant().notNull(),
    closedAt: instant(),
  },
  (table) => [
    check("users_coins_not_negative", sql`${table.coins} >= 0`),
    index("users_photo").on(table.photoId),
    index("users_submitted_photo").on(table.submittedPhotoId),
    index("users_invitable")
      .using(
        "gist",
        onPlane({ lat: table.homeLat, lng: table.homeLng }),
        sql`tstzrange(${table.invitableFrom}, null)`,
      )
      .where(sql`${table.homeLat} is not null`),
    index("users_moderators").on(table.id).where(sql`${table.moderator}`),
    index("users_suspended").on(table.suspendedAt).where(sql`${table.suspendedAt} is not null`),
  ],
);
