import { instant, isOneOf, primaryId, sequence } from "@dish/api/db/columns";
import { onPlane } from "@dish/api/db/nearest";
import type { Choices, Payer, TableLanguage } from "@dish/domain/meets/choices";
import {
  type Attendance,
  type Audience,
  audiences,
  type InvitationReason,
  type invitationStates,
  type MeetState,
  type MemberRole,
  meetStates,
} from "@dish/domain/meets/meet";
import type { MeetType } from "@dish/domain/meets/types";
import type { ModerationStatus } from "@dish/domain/moderation/kinds";
import { sql } from "drizzle-orm";
import {
  boolean,
  check,
  date,
  doublePrecision,
  index,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  unique,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { dishes } from "./catalogue";
import { users } from "./users";

const userId = () => uuid().references(() => users.id);

export const meets = pgTable(
  "meets",
  {
    id: primaryId(),
    hostId: userId().notNull(),
    /** Set once the friend has accepted. */
    coHostId: userId(),
    dishId: uuid()
      .notNull()
      .references(() => dishes.id),
    /** The place's position, copied so that one index finds the open meets nearby. */
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    startsAt: instant().notNull(),
    timeZone: text().notNull(),
    /** The day of the start at the place. */
    localDay: date().notNull(),
    type: text().$type<MeetType>().notNull(),
    choices: jsonb().$type<Choices>().notNull(),
    payer: text().$type<Payer>().notNull(),
    language: text().$type<TableLanguage>().notNull(),
    seats: smallint().notNull(),
    /** The number of its `meet_members`, kept here so that a check can refuse overbooking. */
    seatsTaken: smallint().notNull(),
    description: text(),
    descStatus: text().$type<ModerationStatus>(),
    descRejectionReason: text(),
    audience: text().$type<Audience>().notNull(),
    state: text().$type<MeetState>().notNull(),
    cancelReason: text(),
    tableWord: text().notNull(),
    /** When more automatic invitations are due. Null where none will be. */
    nextBatchAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    check("meets_state", isOneOf(table.state, meetStates)),
    check("meets_audience", isOneOf(table.audience, audiences)),
    check("meets_not_overbooked", sql`${table.seatsTaken} between 1 and ${table.seats}`),
    check("meets_co_host_private", sql`${table.coHostId} is null or ${table.audience} = 'private'`),
    index("meets_host").on(table.hostId),
    index("meets_co_host").on(table.coHostId).where(sql`${table.coHostId} is not null`),
    index("meets_of_dish").on(table.dishId, table.startsAt),
    index("meets_open_nearby").using("gist", onPlane(table)).where(sql`${table.state} = 'open'`),
    index("meets_unfinished")
      .on(table.startsAt)
      .where(sql`${table.state} in ('draft', 'open', 'full')`),
    index("meets_batch_due").on(table.nextBatchAt).where(sql`${table.state} = 'open'`),
  ],
);

const meetId = () =>
  uuid()
    .notNull()
    .references(() => meets.id);

/** Who has a seat now, or had one when the meet ended or was cancelled. */
export const meetMembers = pgTable(
  "meet_members",
  {
    meetId: meetId(),
    userId: userId().notNull(),
    role: text().$type<MemberRole>().notNull(),
    attendance: text().$type<Attendance>(),
    afterwardsDismissed: boolean().notNull().default(false),
    joinedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.meetId, table.userId] }),
    index("meet_members_of_user").on(table.userId, table.role),
    uniqueIndex("meet_members_one_of_each_host")
      .on(table.meetId, table.role)
      .where(sql`${table.role} <> 'guest'`),
  ],
);

/** Every seat taken as a guest, kept after leaving, for the join limit. */
export const meetJoins = pgTable(
  "meet_joins",
  {
    meetId: meetId(),
    userId: userId().notNull(),
    /** Only `counted` uses up a join. `barred` is a guest whom the host removed. */
    state: text("standing").$type<"counted" | "given_back" | "barred">().notNull(),
    joinedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.meetId, table.userId] }),
    index("meet_joins_of_user").on(table.userId, table.joinedAt),
  ],
);

export const invitations = pgTable(
  "invitations",
  {
    id: primaryId(),
    seq: sequence(),
    meetId: meetId(),
    toUserId: userId().notNull(),
    /** Null for an automatic invitation. Whoever sends a `personal` one has paid for it. */
    fromUserId: userId(),
    reason: text().$type<InvitationReason>().notNull(),
    /** `held` waits for a draft to open, unseen. */
    state: text().$type<(typeof invitationStates)[number] | "held">().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    unique("invitations_one_each").on(table.meetId, table.toUserId),
    check("invitations_sender", sql`(${table.reason} = 'nearby') = (${table.fromUserId} is null)`),
    index("invitations_received").on(table.toUserId, table.createdAt),
    index("invitations_waiting").on(table.toUserId, table.seq).where(sql`${table.state} = 'sent'`),
    index("invitations_sent_by").on(table.fromUserId).where(sql`${table.fromUserId} is not null`),
  ],
);
