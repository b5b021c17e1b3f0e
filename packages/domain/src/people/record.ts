import { daySchema } from "@dish/domain/http/fields";
import { z } from "zod";

export const NEWCOMER_DAYS = 7;

/** How long someone has been here, and what they have done. */
export const personRecordSchema = z.object({
  /** The first day of the month in which they signed up. */
  memberSince: daySchema,
  /** Signed up in the last seven days. */
  newcomer: z.boolean(),
  reviewCount: z.int(),
  /** Meals that they came to, and that had company. */
  meals: z.int(),
});

export type PersonRecord = z.output<typeof personRecordSchema>;
