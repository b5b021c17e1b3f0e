import { instant, isOneOf, primaryId, sequence } from "@dish/api/db/columns";
import { onPlane } from "@dish/api/db/nearest";
import type { Choices, Payer, TableLanguage, WorkAim, WorkField } from "@dish/domain/meets/choices";
import type { AgeStep, Gender } from "@dish/domain/meets/dating";
import {
  type Attendance,
  type Audience,
  audiences,
  type CancelCause,
  type InvitationReason,
  type invitationStates,
  type MeetState,
  type MeetTerm,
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
  integer,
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
    /** What the meet is, or what follows it. It is moderated with the description. */
    title: text(),
    /** From the start to what follows the meal. */
    outingMinutes: smallint(),
    description: text(),
    descStatus: text().$type<ModerationStatus>(),
    descRejectionReason: text(),
    audience: text().$type<Audience>().notNull(),
    state: text().$type<MeetState>().notNull(),
    cancelReason: text(),
    cancelCause: text().$type<CancelCause>(),
    tableWord: text().notNull(),
    booked: boolean().notNull().default(false),
    askedToBook: boolean().notNull().default(false),
    askedToConfirm: boolean().notNull().default(false),
    /** Rises with each change, so that a calendar replaces its older copy. */
    revision: integer().notNull().default(0),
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
    index("meets_nearby")
      .using("gist", onPlane(table))
      .where(sql`${table.state} in ('open', 'full')`),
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
    /** What the host changed since this person last agreed. Leaving then gives the join back. */
    changedTerms: text().array().$type<MeetTerm[]>().notNull().default([]),
    field: text().$type<WorkField>(),
    aim: text().$type<WorkAim>(),
    staysOn: boolean(),
    /** This person's private answer to "Who came?". Null until it is given. */
    absentIds: uuid().array(),
    /** By the table's answers, this person did not come, or ate alone. */
    missedMeal: boolean().notNull().default(false),
    staysInTouchWith: uuid().array().notNull().default([]),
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

const joinColumns = () => ({
  /** Only `counted` uses up a join. `barred` is a guest whom the host removed. */
  state: text("standing").$type<"counted" | "given_back" | "barred">().notNull(),
  /** The host turned down their request, so the meet looks full to them. */
  declined: boolean().notNull().default(false),
  joinedAt: instant().notNull(),
});

/** Every seat taken or refused as a guest, kept after leaving, for the join limit. */
export const meetJoins = pgTable(
  "meet_joins",
  {
    meetId: meetId(),
    userId: userId().notNull(),
    ...joinColumns(),
  },
  (table) => [
    primaryKey({ columns: [table.meetId, table.userId] }),
    index("meet_joins_of_user").on(table.userId, table.joinedAt),
  ],
);

/** A closed account's bars and used joins, until they lapse or the person signs up again. */
export const carriedJoins = pgTable(
  "carried_joins",
  {
    subjectHash: text().notNull(),
    meetId: meetId(),
    ...joinColumns(),
    lapsesAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.subjectHash, table.meetId] }),
    index("carried_joins_lapsing").on(table.lapsesAt),
  ],
);

/** Who wants a seat: in line for one, offered one for a while, or asking the host of a date. */
export const seatWishes = pgTable(
  "seat_wishes",
  {
    meetId: meetId(),
    userId: userId().notNull(),
    seq: sequence(),
    state: text().$type<"waiting" | "held" | "asking">().notNull(),
    heldUntil: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.meetId, table.userId] }),
    check("seat_wishes_held", sql`(${table.state} = 'held') = (${table.heldUntil} is not null)`),
    index("seat_wishes_of_user").on(table.userId),
    index("seat_wishes_lapsing").on(table.heldUntil).where(sql`${table.heldUntil} is not null`),
  ],
);

/** Kept only while the person is open to romantic meets. */
export const datingAnswers = pgTable("dating_answers", {
  userId: userId().primaryKey(),
  gender: text().$type<Gender>(),
  seeks: text().array().$type<Gender[]>().notNull(),
  fromAge: smallint().$type<AgeStep>(),
  underAge: smallint().$type<AgeStep>(),
  showsDecade: boolean().notNull(),
});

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
    /** `held` waits for a draft to open, and `withdrawn` for the meet to suit the person again. */
    state: text().$type<(typeof invitationStates)[number] | "held" | "withdrawn">().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    unique("invitations_one_each").on(table.meetId, table.toUserId),
    check("invitations_sender", sql`(${table.reason} = 'nearby') = (${table.fromUserId} is null)`),
    index("invitations_co_host").on(table.meetId).where(sql`${table.reason} = 'co_host'`),
    index("invitations_received").on(table.toUserId, table.createdAt),
    index("invitations_waiting").on(table.toUserId, table.seq).where(sql`${table.state} = 'sent'`),
    index("invitations_sent_by").on(table.fromUserId).where(sql`${table.fromUserId} is not null`),
  ],
);
