import { stop } from "./stop";

export function moderationStops({ entry }) {
  return {
    moderator: [
      stop("GET /moderation/queue", 403),
      stop("POST /moderation/queue/{id}/decision", 403, {
        id: entry.id,
        body: { status: "approved" },
      }),
      stop("POST /moderation/queue/{id}/take-down", 403, {
        id: entry.id,
        body: { reason: "Mine" },
      }),
      stop("GET /moderation/log", 403),
      stop("GET /moderation/backlog", 403),
      stop("GET /moderation/activity", 403),
    ],
  };
}
