import { endpoint } from "@dish/domain/http/endpoint";
import { idParams, idSchema, listOf, pageQuery } from "@dish/domain/http/fields";
import type { Topic } from "@dish/domain/http/topics";
import { z } from "zod";
import { reviewSchema } from "./review";
import { reviewEditSchema, reviewSubmissionSchema } from "./submission";
import { diaryQuery, diarySummarySchema, visitSchema } from "./visit";

export const createReview = endpoint({
  method: "post",
  path: "/reviews",
  summary: "Review a dish. Rating the same dish again adds a visit",
  access: "member",
  changes: ["achievements", "meets", "moderation", "places", "reviews"],
  body: reviewSubmissionSchema,
  response: reviewSchema,
  creates: true,
});

export const editReview = endpoint({
  method: "post",
  path: "/reviews/:id/versions",
  summary: "Correct a visit, named by its own id, a version's or its review's",
  access: "member",
  changes: ["achievements", "moderation", "places", "reviews"],
  params: idParams,
  body: reviewEditSchema,
  response: reviewSchema,
  creates: true,
});

export const getReview = endpoint({
  method: "get",
  path: "/reviews/:id",
  summary: "An approved review, or one's own",
  access: "member",
  shows: ["reviews"],
  params: idParams,
  response: reviewSchema,
});

const afterDeleting: Topic[] = [
  "achievements",
  "business",
  "dishes",
  "meets",
  "moderation",
  "people",
  "places",
  "reviews",
];

export const deleteReview = endpoint({
  method: "delete",
  path: "/reviews/:id",
  summary: "Delete one's review with all its visits. An unpublished version's id deletes only that",
  access: "account",
  changes: afterDeleting,
  params: idParams,
});

export const listOwnReviews = endpoint({
  method: "get",
  path: "/account/reviews",
  summary: "One's own reviews in every status, newest first",
  access: "account",
  shows: ["reviews"],
  query: pageQuery,
  response: listOf(reviewSchema),
});

export const listDishReviews = endpoint({
  method: "get",
  path: "/dishes/:id/reviews",
  summary:
    "A dish's reviews, newest first. The first page leads with one's pending, then the boosted, latest first",
  access: "member",
  shows: ["reviews"],
  params: idParams,
  query: pageQuery,
  response: listOf(reviewSchema),
});

export const listPersonReviews = endpoint({
  method: "get",
  path: "/users/:id/reviews",
  summary: "Someone's approved reviews, newest first",
  access: "member",
  shows: ["reviews"],
  params: idParams,
  query: pageQuery,
  response: listOf(reviewSchema),
});

export const listVisits = endpoint({
  method: "get",
  path: "/account/visits",
  summary: "The diary: every visit of one's own, latest meal first",
  access: "account",
  shows: ["reviews"],
  query: diaryQuery,
  response: listOf(visitSchema),
});

export const getDiarySummary = endpoint({
  method: "get",
  path: "/account/diary",
  summary: "How many visits each month of the diary holds, and its cuisines",
  access: "account",
  shows: ["reviews"],
  response: diarySummarySchema,
});

export const getVisit = endpoint({
  method: "get",
  path: "/account/visits/:id",
  summary: "One's own visit, by its id, a version's or its review's",
  access: "account",
  shows: ["reviews"],
  params: idParams,
  response: visitSchema,
});

export const deleteVisit = endpoint({
  method: "delete",
  path: "/account/visits/:id",
  summary: "Delete one visit. The latest approved one that is left becomes the public review",
  access: "account",
  changes: afterDeleting,
  params: idParams,
});

export const withdrawCorrection = endpoint({
  method: "delete",
  path: "/account/visits/:id/correction",
  summary: "Withdraw a visit's waiting or rejected correction",
  access: "account",
  changes: ["achievements", "moderation", "places", "reviews"],
  params: idParams,
});

export const fileReview = endpoint({
  method: "put",
  path: "/moderation/reviews/:id/dish",
  summary: "File a waiting review of a new dish under one that its place already lists",
  access: "moderator",
  changes: ["achievements", "moderation", "reviews"],
  params: idParams,
  body: z.object({ dishId: idSchema }),
});
