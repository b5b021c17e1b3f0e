import { stop } from "./stop";

export function serverStops() {
  return {
    public: [stop("GET /health", 200), stop("GET /server-info", 200)],
  };
}
