import { cuisineSchema } from "@dish/domain/dishes/cuisines";
import { endpoint } from "@dish/domain/http/endpoint";
import {
  daySchema,
  idParams,
  idSchema,
  instantSchema,
  listOf,
  pageQuery,
} from "@dish/domain/http/fields";
import { allTopics } from "@dish/domain/http/topics";
import { reviewTagSchema } from "@dish/domain/reviews/tags";
import { proseText } from "@dish/domain/text/user-text";
import { z } from "zod";
import {
  contentFlags,
  contentKinds,
  reportActions,
  reportStates,
  reportTargetTypes,
} from "./kinds";

export const reasonSchema = proseText(1, 500);

/** What a moderator sees of any content. Each kind fills in the parts that it has. */
const contentCardSchema = z.object({
  text: z.string().nullable(),
  photoUrl: z.string().nullable(),
  rating: z.int().optional(),
  eatenOn: daySchema.optional(),
  dish: z
    .object({
      id: idSchema.nullable(),
      name: z.string(),
      cuisine: cuisineSchema,
      isNew: z.boolean(),
    })
    .optional(),
  place: z
    .object({
      id: idSchema,
      name: z.string(),
      address: z.string(),
      lat: z.number(),
      lng: z.number(),
      isNew: z.boolean(),
      /** For a new place: the listed ones nearby that it may be. */
      namesakes: z
        .array(z.object({ id: idSchema, name: z.string(), address: z.string(), metres: z.int() }))
        .optional(),
    })
    .optional(),
  /** The review that a reply answers, or the approved text that an edit would replace. */
  earlierText: z.string().optional(),
  price: z.number().optional(),
  currency: z.string().nullish(),
  tags: z.array(reviewTagSchema).optional(),
  /** For a new dish, the listed ones that its name may mean. */
  similarDishes: z.array(z.object({ id: idSchema, name: z.string() })).optional(),
  /** Where its author used the same picture before. No dish means a profile photo or a proof. */
  earlierPicture: z
    .object({ photoUrl: z.string().nullable(), dishName: z.string().nullable() })
    .optional(),
  startsAt: instantSchema.optional(),
});

export type ContentCard = z.output<typeof contentCardSchema>;

const personSchema = z.object({ id: idSchema, displayName: z.string() });

const queueEntrySchema = contentCardSchema.extend({
  id: idSchema,
  kind: z.enum(contentKinds),
  targetId: idSchema,
  author: personSchema,
  flags: z.array(z.enum(contentFlags)),
  createdAt: instantSchema,
});

export type QueueEntry = z.output<typeof queueEntrySchema>;

export const listQueue = endpoint({
  method: "get",
  path: "/moderation/queue",
  summary:
    "Content that waits for a decision: the first due first, after a day or at a meet’s start",
  access: "moderator",
  shows: ["moderation"],
  query: pageQuery.extend({ kind: z.enum(contentKinds).optional() }),
  response: listOf(queueEntrySchema),
});

const decisionSchema = z.discriminatedUnion("status", [
  z.object({ status: z.literal("approved") }),
  z.object({ status: z.literal("rejected"), reason: reasonSchema }),
]);

export type Decision = z.output<typeof decisionSchema>;

export const decideQueueEntry = endpoint({
  method: "post",
  path: "/moderation/queue/:id/decision",
  summary: "Approve or reject one submitted version",
  access: "moderator",
  changes: allTopics,
  params: idParams,
  body: decisionSchema,
  response: z.object({ id: idSchema, status: z.enum(["approved", "rejected"]) }),
});

export const takeDownQueueEntry = endpoint({
  method: "post",
  path: "/moderation/queue/:id/take-down",
  summary: "Take down what an approval published, with a reason for its author",
  access: "moderator",
  changes: allTopics,
  params: idParams,
  body: z.object({ reason: reasonSchema }),
});

const reportTargetSchema = z.object({ targetType: z.enum(reportTargetTypes), targetId: idSchema });

export const createReport = endpoint({
  method: "post",
  path: "/reports",
  summary:
    "Report a review, an owner’s reply to it, a person, a meet, a place, or a dish that is no longer served",
  access: "member",
  changes: ["moderation"],
  body: reportTargetSchema.extend({ reason: reasonSchema }),
  response: reportTargetSchema.extend({
    id: idSchema,
    reporterId: idSchema,
    reason: z.string(),
    state: z.enum(reportStates),
  }),
  creates: true,
});

const reportGroupSchema = reportTargetSchema.extend({
  /** Null once the target is gone. */
  target: contentCardSchema.extend({ author: personSchema.nullable() }).nullable(),
  reportCount: z.int(),
  /** The latest few. */
  reasons: z.array(z.string()),
  firstReportedAt: instantSchema,
});

export type ReportGroup = z.output<typeof reportGroupSchema>;

export const listReportGroups = endpoint({
  method: "get",
  path: "/moderation/reports",
  summary: "Open reports, grouped by target, with each reporter’s oldest first",
  access: "moderator",
  shows: ["moderation"],
  query: pageQuery,
  response: listOf(reportGroupSchema),
});

export const resolveReports = endpoint({
  method: "post",
  path: "/moderation/reports/resolution",
  summary: "Dismiss a target's open reports, or act on the target with a reason",
  access: "moderator",
  changes: allTopics,
  body: z.discriminatedUnion("action", [
    reportTargetSchema.extend({ action: z.literal("dismiss") }),
    reportTargetSchema.extend({
      action: z.enum(Object.values(reportActions).flat()),
      reason: reasonSchema,
    }),
  ]),
});

const logEntrySchema = z.object({
  id: idSchema,
  moderator: personSchema,
  action: z.string(),
  targetType: z.string(),
  targetId: idSchema,
  /** Whom it concerned, unless their account is closed. */
  person: personSchema.nullable(),
  /** The dish or the place that it was about, as named at the time. */
  subject: z.string().nullable(),
  reason: z.string().nullable(),
  createdAt: instantSchema,
});

export type LogEntry = z.output<typeof logEntrySchema>;

export const listModerationLog = endpoint({
  method: "get",
  path: "/moderation/log",
  summary: "Every decision, with who took it and why, newest first",
  access: "moderator",
  shows: ["moderation"],
  query: pageQuery,
  response: listOf(logEntrySchema),
});
