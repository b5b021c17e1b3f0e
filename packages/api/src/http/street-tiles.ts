import type { Platform } from "@dish/api/platform/platform";
import { orNotFound } from "@dish/api/problem";
import type { Handler } from "hono";

export const STREET_TILE_PATH = "/base-map/streets/:z{\\d{1,2}}/:x{\\d{1,8}}/:y{\\d{1,8}}";

export function serveStreetTiles({ streetMap }: Platform): Handler {
  return async (http) => {
    const map = orNotFound(streetMap, "street map");
    const [z = 0, x = 0, y = 0] = ["z", "x", "y"].map((name) => Number(http.req.param(name)));
    const exists = z <= map.maxZoom && Math.max(x, y) < 2 ** z;
    const tile = exists ? await map.tile(z, x, y) : undefined;
    if (!tile) return http.body(null, 204);
    if (map.gzipped) http.header("Content-Encoding", "gzip");
    return http.body(tile, 200, { "Content-Type": "application/vnd.mapbox-vector-tile" });
  };
}
