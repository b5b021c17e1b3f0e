import { createClaim, deleteClaim, listOwnClaims } from "@dish/domain/business/claims";
import {
  cancelSubscription,
  deleteReply,
  getBusiness,
  getDishStatistics,
  listBusinessDishes,
  listBusinessReviews,
  putHighlight,
  putReply,
  subscribe,
} from "@dish/domain/business/endpoints";
import { type Route, route } from "../../http/route";
import { claimsOfViewer, submitClaim, withdrawClaim } from "../../services/business/claims";
import { dishesOfOwnPlace, setHighlight } from "../../services/business/highlights";
import { businessOfViewer } from "../../services/business/overview";
import { reviewsToAnswer, submitReply, withdrawReply } from "../../services/business/replies";
import { statisticsOfDish } from "../../services/business/statistics";
import { paySubscription, stopSubscription } from "../../services/business/subscription";

export const businessRoutes: Route[] = [
  route(createClaim, (context, { body }) => submitClaim(context, body)),
  route(listOwnClaims, (context, { query }) => claimsOfViewer(context, query.cursor)),
  route(deleteClaim, (context, { params }) => withdrawClaim(context, params.id)),
  route(getBusiness, businessOfViewer),
  route(listBusinessReviews, (context, { params, query }) =>
    reviewsToAnswer(context, params.id, query.cursor),
  ),
  route(putReply, (context, { params, body }) => submitReply(context, params.id, body.text)),
  route(deleteReply, (context, { params }) => withdrawReply(context, params.id)),
  route(listBusinessDishes, (context, { params, query }) =>
    dishesOfOwnPlace(context, params.id, query.cursor),
  ),
  route(putHighlight, (context, { params, body }) =>
    setHighlight(context, params.id, body.highlighted),
  ),
  route(getDishStatistics, (context, { params }) => statisticsOfDish(context, params.id)),
  route(subscribe, (context, { body }) => paySubscription(context, body)),
  route(cancelSubscription, stopSubscription),
];
