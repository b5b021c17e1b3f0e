import { instant, primaryId, sequence } from "@dish/api/db/columns";
import type {
  ContentFlag,
  ContentKind,
  ReportTargetType,
  reportStates,
} from "@dish/domain/moderation/kinds";
import { sql } from "drizzle-orm";
import { index, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { users } from "./users";

/** One row per submitted version. */
export const queueEntries = pgTable(
  "queue_entries",
  {
    id: primaryId(),
    seq: sequence(),
    kind: text().$type<ContentKind>().notNull(),
    targetId: uuid().notNull(),
    authorId: uuid()
      .notNull()
      .references(() => users.id),
    state: text().$type<"waiting" | "decided" | "superseded">().notNull(),
    flags: text().array().$type<ContentFlag[]>().notNull(),
    /** When a decision would come too late, which orders the queue. */
    dueAt: instant(),
    /** Set while what this version published can be taken down. */
    approvedAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex("queue_entries_one_waiting")
      .on(table.kind, table.targetId)
      .where(sql`${table.state} = 'waiting'`),
    index("queue_entries_order").on(table.dueAt, table.seq).where(sql`${table.state} = 'waiting'`),
    index("queue_entries_author").on(table.authorId, table.state),
  ],
);

export const reports = pgTable(
  "reports",
  {
    id: primaryId(),
    reporterId: uuid()
      .notNull()
      .references(() => users.id),
    targetType: text().$type<ReportTargetType>().notNull(),
    targetId: uuid().notNull(),
    /** Whoever is behind the target, if anyone. */
    personId: uuid().references(() => users.id),
    reason: text().notNull(),
    state: text().$type<(typeof reportStates)[number]>().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex("reports_one_open")
      .on(table.targetType, table.targetId, table.reporterId)
      .where(sql`${table.state} = 'open'`),
    index("reports_reporter").on(table.reporterId),
    index("reports_person").on(table.personId),
  ],
);

export const moderationLog = pgTable("moderation_log", {
  id: primaryId(),
  seq: sequence().unique(),
  moderatorId: uuid()
    .notNull()
    .references(() => users.id),
  action: text().notNull(),
  targetType: text().notNull(),
  targetId: uuid().notNull(),
  /** Whom it concerned. The name is not copied, so that closing the account erases it here too. */
  personId: uuid().references(() => users.id),
  /** The dish or the place, as it was named then: the log outlives its targets. */
  subject: text(),
  reason: text(),
  createdAt: instant().notNull(),
});
