import { z } from "zod";
import { idSchema } from "../http/fields";

export const peopleEventSchemas = [
  z.object({ type: z.literal("interest.mutual"), userId: idSchema, displayName: z.string() }),
] as const;
