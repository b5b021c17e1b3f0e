import { z } from "zod";

/** Whether a place is open at some instant. */
export const openingSchema = z.object({
  open: z.boolean(),
  /** When that next changes. Null where it is not within a week, or not known. */
  until: z.iso.datetime().nullable(),
  timeZone: z.string(),
});

export type Opening = z.output<typeof openingSchema>;
