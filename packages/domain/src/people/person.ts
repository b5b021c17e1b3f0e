import { z } from "zod";
import { idSchema } from "../http/fields";

/** How someone appears beside what they wrote, or in a list of people. */
export const personSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  photoUrl: z.string().nullable(),
  photoBlurred: z.boolean(),
});

export type Person = z.output<typeof personSchema>;
