import { stop } from "./stop";

export function baseMapStops() {
  return {
    public: [
      stop("GET /base-map/{sheet}", 200, { params: { sheet: "world" } }),
      stop("GET /cities", 200, { query: { q: "Lyon" } }),
    ],
  };
}
