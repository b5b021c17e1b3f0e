import { type Route, route, stagedRoute } from "@dish/api/http/route";
import { createClaim, deleteClaim, listOwnClaims } from "@dish/api/services/business/claims";
import { listBusinessDishes, putHighlight } from "@dish/api/services/business/highlights";
import { getBusiness } from "@dish/api/services/business/overview";
import { deleteReply, listBusinessReviews, putReply } from "@dish/api/services/business/replies";
import { getDishStatistics } from "@dish/api/services/business/statistics";
import { cancelSubscription, subscribe } from "@dish/api/services/business/subscription";
import { verifyReceipt } from "@dish/api/services/core/redeem-receipt";
import * as claimEndpoints from "@dish/domain/business/claims";
import * as endpoints from "@dish/domain/business/endpoints";

export const businessRoutes: Route[] = [
  route(claimEndpoints.createClaim, (context, { body }) => createClaim(context, body)),
  route(claimEndpoints.listOwnClaims, (context, { query }) => listOwnClaims(context, query.cursor)),
  route(claimEndpoints.deleteClaim, (context, { params }) => deleteClaim(context, params.id)),
  route(endpoints.getBusiness, getBusiness),
  route(endpoints.listBusinessReviews, (context, { params, query }) =>
    listBusinessReviews(context, params.id, query.cursor),
  ),
  route(endpoints.putReply, (context, { params, body }) => putReply(context, params.id, body.text)),
  route(endpoints.deleteReply, (context, { params }) => deleteReply(context, params.id)),
  route(endpoints.listBusinessDishes, (context, { params, query }) =>
    listBusinessDishes(context, params.id, query.cursor),
  ),
  route(endpoints.putHighlight, (context, { params, body }) =>
    putHighlight(context, params.id, body.highlighted),
  ),
  route(endpoints.getDishStatistics, (context, { params }) =>
    getDishStatistics(context, params.id),
  ),
  stagedRoute(endpoints.subscribe, async (context, { body }, commit) => {
    const payment = await verifyReceipt(context, body);
    return commit((transaction) => subscribe(transaction, payment));
  }),
  route(endpoints.cancelSubscription, cancelSubscription),
];
