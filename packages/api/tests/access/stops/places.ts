import { near, stop } from "./stop";

export function placeStops({ proposal, atHerPlace }) {
  const id = atHerPlace.placeId;
  return {
    public: [stop("GET /shared-dishes/{id}", 200, { id: atHerPlace.dishId })],
    moderator: [
      stop("GET /moderation/places", 403),
      stop("PATCH /moderation/places/{id}", 403, { id, body: { name: "Renamed" } }),
      stop("POST /moderation/places/{id}/merge", 403, {
        id: proposal.placeId,
        body: { intoId: id },
      }),
      stop("POST /moderation/places/{id}/close", 403, { id, body: { reason: "Closed" } }),
      stop("POST /moderation/places/{id}/reopen", 403, { id }),
    ],
    member: [
      stop("PATCH /places/{id}/details", 403, { id, body: { wheelchair: "yes" } }),
      stop("GET /dishes/{id}/share-photo", 200, { id: atHerPlace.dishId }),
      stop("GET /places", 200, { query: { ...near, q: "kitchen" } }),
      stop("GET /places/{id}", 200, { id: atHerPlace.placeId }),
      stop("GET /places/{id}", 404, { id: proposal.placeId }),
    ],
  };
}
