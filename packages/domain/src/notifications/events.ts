import { achievementEventSchemas } from "@dish/domain/achievements/events";
import { idSchema, instantSchema } from "@dish/domain/http/fields";
import { meetEventSchemas } from "@dish/domain/meets/events";
import { contentKinds, reportTargetTypes } from "@dish/domain/moderation/kinds";
import { peopleEventSchemas } from "@dish/domain/people/events";
import { placeMendedSchema } from "@dish/domain/places/events";
import { z } from "zod";

const eventSchema = z.discriminatedUnion("type", [
  z.object({
    type: z.literal("moderation.result"),
    kind: z.enum(contentKinds),
    targetId: idSchema,
    status: z.enum(["approved", "rejected"]),
    reason: z.string().optional(),
    /** The dish or place that the content was about. */
    subject: z.string().optional(),
    dishId: idSchema.optional(),
    placeId: idSchema.optional(),
  }),
  /** For moderators: content or reports wait in the back office. */
  z.object({ type: z.literal("office.waiting") }),
  z.object({
    type: z.literal("report.resolved"),
    targetType: z.enum(reportTargetTypes),
    outcome: z.enum(["actioned", "dismissed"]),
  }),
  /** Something that this person may be looking at has changed. It is never shown or stored. */
  z.object({ type: z.literal("refresh") }),
  placeMendedSchema,
  ...achievementEventSchemas,
  ...meetEventSchemas,
  ...peopleEventSchemas,
]);

export type AppEvent = z.output<typeof eventSchema>;

export const notificationSchema = z.intersection(
  z.object({ id: idSchema, createdAt: instantSchema, read: z.boolean() }),
  eventSchema,
);

export type Notification = z.output<typeof notificationSchema>;

/**
 * What the server sends on `/events`, once the client has sent `{ token }`. An event with an `id`
 * is also in the notifications list; one without only asks open screens to refetch.
 */
export type SocketMessage = { type: "ready" } | { type: "heartbeat" } | AppEvent | Notification;

export const HEARTBEAT_INTERVAL_MS = 25_000;

/** The close code of a socket whose session is missing or has ended. */
export const SOCKET_UNAUTHENTICATED = 4401;
