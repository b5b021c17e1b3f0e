import { idSchema } from "@dish/domain/http/fields";
import { z } from "zod";

/** How someone appears beside what they wrote, or in a list of people. */
export const personSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  photoUrl: z.string().nullable(),
  photoBlurred: z.boolean(),
});

export type Person = z.output<typeof personSchema>;
