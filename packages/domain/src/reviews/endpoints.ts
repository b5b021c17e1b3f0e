import { endpoint } from "@dish/domain/http/endpoint";
import { idParams, listOf, pageQuery } from "@dish/domain/http/fields";
import { reviewSchema } from "./review";
import { reviewEditSchema, reviewSubmissionSchema } from "./submission";

export const createReview = endpoint({
  method: "post",
  path: "/reviews",
  summary: "Review a dish. Rating the same dish again is an edit",
  access: "member",
  changes: ["achievements", "meets", "moderation", "places", "reviews"],
  body: reviewSubmissionSchema,
  response: reviewSchema,
  creates: true,
});

export const editReview = endpoint({
  method: "post",
  path: "/reviews/:id/versions",
  summary: "Send a new version of one's review, or mend a rejected one",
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

export const deleteReview = endpoint({
  method: "delete",
  path: "/reviews/:id",
  summary: "Delete one's review. Deleting an edit that waits leaves the approved version",
  access: "account",
  changes: [
    "achievements",
    "business",
    "dishes",
    "meets",
    "moderation",
    "people",
    "places",
    "reviews",
  ],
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
    "A dish's reviews, newest first. The first page leads with one's pending and the boosted",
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
