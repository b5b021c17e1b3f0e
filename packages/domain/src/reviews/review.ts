import { cuisineSchema } from "@dish/domain/dishes/cuisines";
import { daySchema, idSchema, instantSchema } from "@dish/domain/http/fields";
import { photoFields } from "@dish/domain/media/photos";
import { moderationStatusSchema } from "@dish/domain/moderation/kinds";
import { personSchema } from "@dish/domain/people/person";
import { z } from "zod";
import { reviewTagSchema } from "./tags";

export const reviewSchema = z.object({
  /** A published review keeps its id for life. What waits beside it, or came before, has its own. */
  id: idSchema,
  /** Null until the first review of a new dish is approved. */
  dishId: idSchema.nullable(),
  dishName: z.string(),
  cuisine: cuisineSchema,
  placeId: idSchema,
  placeName: z.string(),
  /** Both null for a closed account. */
  authorId: idSchema.nullable(),
  author: personSchema.nullable(),
  rating: z.int(),
  text: z.string().nullable(),
  price: z.number().nullable(),
  /** The place's, as an ISO 4217 code. Null without a price, or at sea. */
  currency: z.string().nullable(),
  tags: z.array(reviewTagSchema),
  ...photoFields,
  status: moderationStatusSchema,
  rejectionReason: z.string().nullable(),
  eatenOn: daySchema,
  /** Set only while the boost runs. Like `createdAt`, others get only the place's day, at midnight UTC. */
  boostedUntil: instantSchema.nullable(),
  ownerReply: z.string().nullable(),
  createdAt: instantSchema,
  /** The place's day on which this visit was sent. */
  publishedOn: daySchema,
  editedOn: daySchema.nullable(),
});

export type Review = z.output<typeof reviewSchema>;
