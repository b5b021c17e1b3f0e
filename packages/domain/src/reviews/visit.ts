import { cuisineSchema } from "@dish/domain/dishes/cuisines";
import { daySchema, idSchema, queryNumber } from "@dish/domain/http/fields";
import { lineOfText } from "@dish/domain/text/user-text";
import { z } from "zod";
import { reviewSchema } from "./review";

/** One time that someone ate a dish. Only its author sees it, unless it is their public review. */
export const visitSchema = reviewSchema.extend({
  visitId: idSchema,
  reviewId: idSchema,
  /** 1 for the first time that its author ate this dish. */
  time: z.int(),
  isPublic: z.boolean(),
  /** Whether another approved visit is, or would become, the public review in its place. */
  hasStandIn: z.boolean(),
  /** What waits, or was rejected, while the approved version stays. */
  correction: reviewSchema.nullable(),
  /** The place of the version sent last, while that is the author's own proposal. */
  proposedPlace: z
    .object({ name: z.string(), lat: z.number(), lng: z.number(), address: z.string() })
    .nullable(),
});

export type Visit = z.output<typeof visitSchema>;

export const diaryQuery = z.object({
  /** Words of the dish's name, the place's name or the review. */
  q: lineOfText(0, 100).optional(),
  rating: queryNumber(z.int().min(1).max(5)).optional(),
  cuisine: cuisineSchema.optional(),
  /** Only the visits that are rejected, or whose correction is. */
  rejected: z.literal("true").optional(),
  cursor: z
    .string()
    .regex(/^2\d{3}-\d\d-\d\d_\d{1,15}$/)
    .refine((cursor) => daySchema.safeParse(cursor.slice(0, 10)).success)
    .optional(),
});

export type DiaryQuery = z.output<typeof diaryQuery>;

export const diarySummarySchema = z.object({
  /** Latest first. A month is `YYYY-MM`. */
  months: z.array(z.object({ month: z.string(), visits: z.int(), newCuisines: z.int() })),
  /** Most eaten first. */
  cuisines: z.array(cuisineSchema),
  rejected: z.int(),
});

export type DiarySummary = z.output<typeof diarySummarySchema>;
