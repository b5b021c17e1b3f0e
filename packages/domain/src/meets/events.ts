import { idSchema, instantSchema } from "@dish/domain/http/fields";
import { z } from "zod";

const meetChanges = [
  "joined",
  "left",
  "co_host_joined",
  "cancelled",
  "seat_lost",
  "blocked_guest",
  "place_moved",
  "changed",
  "plan_declined",
  "asked",
  "accepted",
  /** For a request that was declined, and for one that another came before. */
  "seat_gone",
  "seat_held",
  "hold_lapsed",
  "book_table",
  "booked",
  "confirm_seat",
] as const;

export type MeetChange = (typeof meetChanges)[number];

/** Notices stored before these were kept have none. */
const whoAndWhen = z
  .object({ personName: z.string(), startsAt: instantSchema, timeZone: z.string() })
  .partial().shape;

/** Notifications show on a locked screen, so none of them names the meet's type. */
export const meetEventSchemas = [
  z.object({
    type: z.literal("invitation.sent"),
    invitationId: idSchema,
    meetId: idSchema,
    dishName: z.string(),
    ...whoAndWhen,
  }),
  /** Without a `change`, it only asks open screens to refetch. */
  z.object({
    type: z.literal("meet.updated"),
    meetId: idSchema,
    change: z.enum(meetChanges).optional(),
    dishName: z.string().optional(),
    reason: z.string().optional(),
    ...whoAndWhen,
  }),
] as const;
