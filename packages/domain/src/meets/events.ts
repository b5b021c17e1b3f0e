import { z } from "zod";
import { idSchema } from "../http/fields";

export const meetEventSchemas = [
  z.object({ type: z.literal("invitation.sent"), invitationId: idSchema, meetId: idSchema }),
  z.object({ type: z.literal("meet.updated"), meetId: idSchema }),
] as const;
