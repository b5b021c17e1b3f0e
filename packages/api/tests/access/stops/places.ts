import { near, stop } from "./stop";

export function placeStops({ proposal, atHerPlace }) {
  return {
    member: [
      stop("GET /places", 200, { query: { ...near, q: "kitchen" } }),
      stop("GET /places/{id}", 200, { id: atHerPlace.placeId }),
      stop("GET /places/{id}", 404, { id: proposal.placeId }),
    ],
  };
}
