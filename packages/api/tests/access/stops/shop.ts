import { randomUUID } from "node:crypto";
import { stop } from "./stop";

export function shopStops({ ana, review }) {
  return {
    public: [stop("POST /coins/app-store-notices", 400, { body: { signedPayload: "unsigned" } })],
    member: [
      stop("POST /coins/spend", 403, { body: { kind: "boost", refId: review.id }, blocked: 404 }),
      stop("POST /coins/spend", 402, { body: { kind: "unlock", refId: ana.id }, blocked: 404 }),
      stop("POST /coins/purchases", 201, {
        body: { productId: "coins-20", receipt: randomUUID() },
        blocked: 409,
      }),
    ],
    account: [stop("GET /account/coin-transactions", 200)],
  };
}
