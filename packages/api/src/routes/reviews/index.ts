import { type Route, route } from "@dish/api/http/route";
import { getDiarySummary, getVisit, listVisits } from "@dish/api/services/reviews/diary";
import { fileReview } from "@dish/api/services/reviews/file-under";
import { listDishReviews } from "@dish/api/services/reviews/of-dish";
import { getReview, listOwnReviews } from "@dish/api/services/reviews/own";
import { listPersonReviews } from "@dish/api/services/reviews/read";
import { deleteReview, deleteVisit, withdrawCorrection } from "@dish/api/services/reviews/remove";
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
  route(endpoints.listVisits, (context, { query }) => listVisits(context, query)),
  route(endpoints.getDiarySummary, (context) => getDiarySummary(context)),
  route(endpoints.getVisit, (context, { params }) => getVisit(context, params.id)),
  route(endpoints.deleteVisit, (context, { params }) => deleteVisit(context, params.id)),
  route(endpoints.withdrawCorrection, (context, { params }) =>
    withdrawCorrection(context, params.id),
  ),
  route(endpoints.fileReview, (context, { params, body }) =>
    fileReview(context, params.id, body.dishId),
  ),
];
