import { near, stop } from "./stop";

export function achievementStops({ review: { dishId } }) {
  return {
    member: [
      stop("GET /account/achievements/{code}/evidence", 200, { code: "reviews-1" }),
      stop("POST /account/achievements/{code}/celebration", 404, { code: "reviews-1" }),
      stop("PUT /account/badges", 400, { body: { codes: ["reviews-1"] } }),
      stop("GET /account/passport", 200),
      stop("POST /account/celebration", 200),
      stop("GET /account/challenges", 200, { query: near }),
      stop("GET /account/credit", 200),
      stop("PUT /account/credit", 204, { body: { credited: true } }),
      stop("GET /dishes/{id}/first-rater", 200, { id: dishId }),
      stop("GET /account/next-dishes", 200, { query: near }),
    ],
    account: [stop("GET /account/achievements", 200)],
  };
}
