import { stop } from "./stop";

export function businessStops({ atHerPlace: { id, placeId, dishId }, pendingClaim, unattachedId }) {
  return {
    account: [stop("GET /business", 200), stop("POST /business/subscription/cancel", 404)],
    member: [
      stop("POST /claims", 409, { body: { placeId, mediaId: unattachedId } }),
      stop("GET /account/claims", 200),
      stop("DELETE /claims/{id}", 404, { id: pendingClaim.id }),
      stop("GET /business/places/{id}/reviews", 403, { id: placeId }),
      stop("GET /business/places/{id}/dishes", 403, { id: placeId }),
      stop("GET /business/dishes/{id}/statistics", 403, { id: dishId }),
      stop("PUT /dishes/{id}/highlight", 403, { id: dishId, body: { highlighted: true } }),
      stop("PUT /reviews/{id}/reply", 403, { id, body: { text: "Thanks" } }),
      stop("DELETE /reviews/{id}/reply", 403, { id }),
      stop("POST /business/subscription", 403, {
        body: { productId: "owner-monthly", receipt: "a" },
      }),
    ],
  };
}
