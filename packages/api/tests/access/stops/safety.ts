import { stop } from "./stop";

export function safetyStops({ ana, review }) {
  const resolution = { targetType: "user", targetId: ana.id, action: "dismiss" };
  return {
    member: [
      stop("POST /reports", 201, {
        body: { targetType: "review", targetId: review.id, reason: "Odd" },
        blocked: 404,
      }),
      stop("POST /reports", 201, {
        body: { targetType: "user", targetId: ana.id, reason: "Odd" },
        blocked: 404,
      }),
      // The block is lifted at once, so that the walker stays a stranger.
      stop("POST /blocks", 201, { body: { blockedId: ana.id } }),
      stop("DELETE /blocks/{id}", 204, { id: ana.id }),
      stop("GET /blocks", 200),
    ],
    moderator: [
      stop("GET /moderation/reports", 403),
      stop("POST /moderation/reports/resolution", 403, { body: resolution }),
      stop("GET /moderation/suspensions", 403),
      stop("POST /moderation/suspensions/{id}/lift", 403, { id: ana.id, body: { reason: "Mine" } }),
    ],
  };
}
