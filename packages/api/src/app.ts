import { Hono } from "hono";
import { compress } from "hono/compress";
import { etag } from "hono/etag";
import { answerErrors, problemResponse } from "./http/errors";
import { openApiDocument } from "./http/openapi";
import { servePhotos } from "./http/photos";
import { logRequests } from "./http/request-log";
import { serveRoute } from "./http/serve-route";
import { signInRelay } from "./http/sign-in-relay";
import { openSockets } from "./http/sockets";
import { STREET_TILE_PATH, serveStreetTiles } from "./http/street-tiles";
import type { Platform } from "./platform/platform";
import { Problem } from "./problem";
import { routes } from "./routes";

export interface Api {
  app: Hono;
  stop(): Promise<void>;
}

export async function createApi(platform: Platform): Promise<Api> {
  const sockets = await openSockets(platform);
  const app = new Hono();
  app.use(logRequests(platform.logger));
  app.use("/base-map/*", compress(), async (http, next) => {
    await next();
    if (http.res.ok) http.header("Cache-Control", "public, max-age=86400");
  });
  app.onError(answerErrors(platform.logger));
  app.notFound(() => problemResponse(new Problem("not_found", "Nothing has this address.")));

  // Fixed paths first, so that `/dishes/trending` is not read as a dish's id.
  const parameterCount = (path: string) => path.split(":").length;
  for (const route of routes.toSorted(
    (one, other) => parameterCount(one.endpoint.path) - parameterCount(other.endpoint.path),
  )) {
    app.on(route.endpoint.method, route.endpoint.path, serveRoute(platform, route));
  }

  let document: object | undefined;
  app.get("/openapi.json", compress(), (http) => {
    document ??= openApiDocument(routes.map(({ endpoint }) => endpoint));
    return http.json(document);
  });
  app.get(STREET_TILE_PATH, serveStreetTiles(platform));
  app.get("/photos/:key/:file", etag(), servePhotos(platform));
  app.route("/", signInRelay(platform));
  app.get("/events", sockets.upgrade);

  return { app, stop: async () => sockets.stop() };
}
