import { near, stop } from "./stop";

export function dishStops({ review: { dishId: id, placeId } }) {
  const bbox = "2.2,48.8,2.5,48.9";
  const queries = [{ bbox }, { bbox, q: "ramen" }, { bbox, by: "friends", open: "true" }];
  return {
    member: [
      ...queries.map((query) => stop("GET /dishes", 200, { query })),
      ...queries.map((query) => stop("GET /dishes/list", 200, { query })),
      stop("GET /dishes/trending", 200, { query: near }),
      stop("GET /map/dots", 200, { query: { bbox } }),
      stop("GET /map/surroundings", 200, { query: near }),
      stop("GET /map/waiting", 200),
      stop("GET /dishes/{id}", 200, { id }),
      stop("GET /dishes/{id}/photos", 200, { id }),
      stop("GET /dishes/{id}/related", 200, { id }),
      stop("PUT /account/saved-dishes/{id}", 204, { id }),
      stop("GET /account/saved-dishes", 200),
      stop("DELETE /account/saved-dishes/{id}", 204, { id }),
      stop("GET /places/{id}/dishes", 200, { id: placeId }),
      stop("GET /places/{id}/dish-suggestions", 200, { id: placeId, query: { name: "ramen" } }),
    ],
  };
}
