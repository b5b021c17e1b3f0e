import {
  createReview,
  deleteReview,
  editReview,
  getReview,
  listDishReviews,
  listOwnReviews,
  listPersonReviews,
} from "@dish/domain/reviews/endpoints";
import { type Route, route } from "../../http/route";
import { reviewsOfDish } from "../../services/reviews/of-dish";
import { readReview, reviewsByPerson, reviewsOfViewer } from "../../services/reviews/read";
import { deleteOwnReview } from "../../services/reviews/remove";
import { submitEdit, submitReview } from "../../services/reviews/submit";

export const reviewRoutes: Route[] = [
  route(createReview, (context, { body }) => submitReview(context, body)),
  route(editReview, (context, { params, body }) => submitEdit(context, params.id, body)),
  route(getReview, (context, { params }) => readReview(context, params.id)),
  route(deleteReview, (context, { params }) => deleteOwnReview(context, params.id)),
  route(listOwnReviews, (context, { query }) => reviewsOfViewer(context, query.cursor)),
  route(listDishReviews, (context, { params, query }) =>
    reviewsOfDish(context, params.id, query.cursor),
  ),
  route(listPersonReviews, (context, { params, query }) =>
    reviewsByPerson(context, params.id, query.cursor),
  ),
];
