import { receiptSchema, subscriptionProductIds } from "@dish/domain/coins/products";
import { dishSchema } from "@dish/domain/dishes/dish";
import { endpoint } from "@dish/domain/http/endpoint";
import { daySchema, idParams, idSchema, listOf, pageQuery } from "@dish/domain/http/fields";
import { moderationStatusSchema } from "@dish/domain/moderation/kinds";
import { reviewSchema } from "@dish/domain/reviews/review";
import { proseText } from "@dish/domain/text/user-text";
import { z } from "zod";
import { planSchema } from "./plans";

const ownedPlaceSchema = z.object({
  id: idSchema,
  name: z.string(),
  address: z.string(),
  highlightCount: z.int(),
});

export type OwnedPlace = z.output<typeof ownedPlaceSchema>;

const businessSchema = planSchema.extend({ places: z.array(ownedPlaceSchema) });

export type Business = z.output<typeof businessSchema>;

export const getBusiness = endpoint({
  method: "get",
  path: "/business",
  summary: "The places that one owns, and what one's plan allows",
  access: "account",
  shows: ["business"],
  response: businessSchema,
});

export const REPLY_LIMIT = 1000;

export const replySubmissionSchema = z.object({ text: proseText(1, REPLY_LIMIT) });

const replySchema = z.object({
  id: idSchema,
  text: z.string(),
  status: moderationStatusSchema,
  rejectionReason: z.string().nullable(),
});

export type Reply = z.output<typeof replySchema>;

/** `reply` is the latest one sent, and `ownerReply` the approved one that diners see. */
const answeredReviewSchema = reviewSchema.extend({ reply: replySchema.nullable() });

export type AnsweredReview = z.output<typeof answeredReviewSchema>;

export const listBusinessReviews = endpoint({
  method: "get",
  path: "/business/places/:id/reviews",
  summary: "The approved reviews at one's place with one's replies, newest first",
  access: "member",
  shows: ["business", "reviews"],
  params: idParams,
  query: pageQuery,
  response: listOf(answeredReviewSchema),
});

export const putReply = endpoint({
  method: "put",
  path: "/reviews/:id/reply",
  summary:
    "Reply to a review at one's place. An approved reply stays while its replacement waits, and sending its words again drops the replacement",
  access: "member",
  changes: ["business", "moderation", "reviews"],
  params: idParams,
  body: replySubmissionSchema,
  response: replySchema,
});

export const deleteReply = endpoint({
  method: "delete",
  path: "/reviews/:id/reply",
  summary: "Delete one's reply, in every version",
  access: "member",
  changes: ["business", "moderation", "reviews"],
  params: idParams,
});

export const listBusinessDishes = endpoint({
  method: "get",
  path: "/business/places/:id/dishes",
  summary: "The dishes at one's place, the most reviewed first, with any retired highlight",
  access: "member",
  shows: ["business", "dishes"],
  params: idParams,
  query: pageQuery,
  response: listOf(dishSchema),
});

export const putHighlight = endpoint({
  method: "put",
  path: "/dishes/:id/highlight",
  summary: "Give or take away the Highlighted badge of a dish at one's place",
  access: "member",
  changes: ["business", "dishes"],
  params: idParams,
  body: z.object({ highlighted: z.boolean() }),
});

const statisticsWeekSchema = z.object({
  /** A Monday, or in the first week the first day that the plan covers. */
  startsOn: daySchema,
  reviewCount: z.int(),
  avgRating: z.number().nullable(),
});

export type StatisticsWeek = z.output<typeof statisticsWeekSchema>;

const statisticsSchema = statisticsWeekSchema.extend({ weeks: z.array(statisticsWeekSchema) });

export type DishStatistics = z.output<typeof statisticsSchema>;

export const getDishStatistics = endpoint({
  method: "get",
  path: "/business/dishes/:id/statistics",
  summary: "One dish's approved reviews week by week, as far back as one's plan allows",
  access: "member",
  shows: ["business", "dishes"],
  params: idParams,
  costly: true,
  response: statisticsSchema,
});

export const subscribe = endpoint({
  method: "post",
  path: "/business/subscription",
  summary: "Start or renew an owner's subscription with a store's receipt",
  access: "member",
  changes: ["business", "dishes"],
  body: z.object({ productId: z.enum(subscriptionProductIds), receipt: receiptSchema }),
  response: planSchema,
  creates: true,
});

export const cancelSubscription = endpoint({
  method: "post",
  path: "/business/subscription/cancel",
  summary: "Cancel one's subscription, which runs to the end of its paid period",
  access: "account",
  changes: ["business"],
  response: planSchema,
});
