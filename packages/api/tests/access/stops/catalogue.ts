import { stop } from "./stop";

export function catalogueStops({ review, atHerPlace }) {
  return {
    moderator: [
      stop("GET /moderation/dishes", 403),
      stop("PATCH /moderation/dishes/{id}", 403, { id: review.dishId, body: { name: "Renamed" } }),
      stop("POST /moderation/dishes/{id}/merge", 403, {
        id: review.dishId,
        body: { intoId: atHerPlace.dishId },
      }),
      stop("POST /moderation/dishes/{id}/restore", 403, { id: review.dishId }),
    ],
  };
}
