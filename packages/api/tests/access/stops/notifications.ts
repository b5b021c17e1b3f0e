import { randomUUID } from "node:crypto";
import { stop } from "./stop";

export function notificationStops() {
  return {
    account: [
      stop("GET /account/notifications", 200),
      stop("POST /account/notifications/read", 204, { body: { upToId: randomUUID() } }),
    ],
  };
}
