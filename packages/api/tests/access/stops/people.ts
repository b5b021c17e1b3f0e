import { stop } from "./stop";

export function peopleStops({ ana: { id }, link: { token } }) {
  const blocked = 404;
  return {
    member: [
      stop("GET /users/{id}", 200, { id, blocked }),
      stop("GET /users/{id}/dish-ideas", 200, { id, blocked }),
      stop("GET /account/taste-matches", 200),
      stop("GET /friends/meals", 200),
      stop("POST /interests", 201, { body: { toId: id }, blocked }),
      stop("GET /interests/received", 200),
      stop("GET /interests/mutual", 200),
      stop("DELETE /interests/{id}", 204, { id, blocked }),
      stop("POST /friend-links", 201),
      stop("GET /account/friend-link", 200),
      stop("GET /friend-links/{token}", 200, { token, blocked }),
      stop("GET /friends", 200),
      // This tie is undone at once, so that the walker stays a stranger.
      stop("POST /friend-links/{token}/accept", 201, { token, blocked }),
      stop("DELETE /friends/{id}", 204, { id }),
    ],
  };
}
