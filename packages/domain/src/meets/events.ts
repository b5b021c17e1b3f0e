import { idSchema } from "@dish/domain/http/fields";
import { z } from "zod";

const meetChanges = [
  "joined",
  "left",
  "co_host_joined",
  "cancelled",
  "seat_lost",
  "blocked_guest",
  "place_moved",
] as const;

export type MeetChange = (typeof meetChanges)[number];

/** Notifications show on a locked screen, so none of them names the meet's type. */
export const meetEventSchemas = [
  z.object({
    type: z.literal("invitation.sent"),
    invitationId: idSchema,
    meetId: idSchema,
    dishName: z.string(),
  }),
  /** Without a `change`, it only asks open screens to refetch. */
  z.object({
    type: z.literal("meet.updated"),
    meetId: idSchema,
    change: z.enum(meetChanges).optional(),
    dishName: z.string().optional(),
    reason: z.string().optional(),
  }),
] as const;
