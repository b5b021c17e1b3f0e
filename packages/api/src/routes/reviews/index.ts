import { type Route, route } from "@dish/api/http/route";
import { listDishReviews } from "@dish/api/services/reviews/of-dish";
import { getReview, listOwnReviews, listPersonReviews } from "@dish/api/services/reviews/read";
import { deleteReview } from "@dish/api/services/reviews/remove";
import { createReview, editReview } from "@dish/api/services/reviews/submit";
import * as endpoints from "@dish/domain/reviews/endpoints";

export const reviewRoutes: Route[] = [
  route(endpoints.createReview, (context, { body }) => createReview(context, body)),
  route(endpoints.editReview, (context, { params, body }) => editReview(context, params.id, body)),
  route(endpoints.getReview, (context, { params }) => getReview(context, params.id)),
  route(endpoints.deleteReview, (context, { params }) => deleteReview(context, params.id)),
  route(endpoints.listOwnReviews, (context, { query }) => listOwnReviews(context, query.cursor)),
  route(endpoints.listDishReviews, (context, { params, query }) =>
    listDishReviews(context, params.id, query.cursor),
  ),
  route(endpoints.listPersonReviews, (context, { params, query }) =>
    listPersonReviews(context, params.id, query.cursor),
  ),
];
