import { stop } from "./stop";

export function reviewStops({ ana, review, edit, atHerPlace, unattachedId }) {
  return {
    member: [
      stop("GET /dishes/{id}/reviews", 200, { id: review.dishId }),
      stop("GET /dishes/{id}/reviews", 200, { id: atHerPlace.dishId }),
      stop("POST /reviews", 409, {
        body: { dishId: review.dishId, rating: 5, mediaId: unattachedId },
      }),
      stop("GET /reviews/{id}", 200, { id: review.id, blocked: 404 }),
      stop("GET /reviews/{id}", 404, { id: edit.id }),
      stop("POST /reviews/{id}/versions", 404, { id: review.id, body: { rating: 1 } }),
      stop("GET /users/{id}/reviews", 200, { id: ana.id, blocked: 404 }),
    ],
    account: [
      stop("GET /account/reviews", 200),
      stop("DELETE /reviews/{id}", 404, { id: review.id }),
      stop("GET /account/visits", 200),
      stop("GET /account/diary", 200),
      stop("GET /account/visits/{id}", 404, { id: review.id }),
      stop("DELETE /account/visits/{id}", 404, { id: review.id }),
      stop("DELETE /account/visits/{id}/correction", 404, { id: review.id }),
    ],
    moderator: [
      stop("PUT /moderation/reviews/{id}/dish", 403, {
        id: edit.id,
        body: { dishId: review.dishId },
      }),
    ],
  };
}
