import { cuisineSchema } from "@dish/domain/dishes/cuisines";
import { daySchema, idSchema, instantSchema } from "@dish/domain/http/fields";
import { photoFields } from "@dish/domain/media/photos";
import { moderationStatusSchema } from "@dish/domain/moderation/kinds";
import { personSchema } from "@dish/domain/people/person";
import { z } from "zod";

export const reviewSchema = z.object({
  id: idSchema,
  /** Null until the first review of a new dish is approved. */
  dishId: idSchema.nullable(),
  dishName: z.string(),
  cuisine: cuisineSchema,
  placeId: idSchema,
  placeName: z.string(),
  /** Both null for a closed or suspended account. */
  authorId: idSchema.nullable(),
  author: personSchema.nullable(),
  rating: z.int(),
  text: z.string().nullable(),
  ...photoFields,
  status: moderationStatusSchema,
  rejectionReason: z.string().nullable(),
  eatenOn: daySchema,
  /** Set only while the boost runs. Like `createdAt`, others get it cut to midnight UTC. */
  boostedUntil: instantSchema.nullable(),
  ownerReply: z.string().nullable(),
  createdAt: instantSchema,
  editedOn: daySchema.nullable(),
});

export type Review = z.output<typeof reviewSchema>;
