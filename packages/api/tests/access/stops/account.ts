import { stop } from "./stop";

export function accountStops() {
  return {
    public: [stop("POST /auth/session", 401, { body: { idToken: "not.a.token" } })],
    account: [
      stop("GET /account", 200),
      stop("PATCH /account", 200, { body: { usageStats: true } }),
      stop("GET /account/export", 200),
      stop("DELETE /auth/session", 204),
      stop("DELETE /account", 204),
    ],
  };
}
