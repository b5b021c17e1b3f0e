import type { MiddlewareHandler } from "hono";
import { routePath } from "hono/route";
import type { Logger } from "pino";

/** Logs the route's pattern and never the address, which can hold a position, a token or a signature. */
export function logRequests(logger: Logger): MiddlewareHandler {
  return async (http, next) => {
    const startedAt = performance.now();
    await next();
    const ms = Math.round(performance.now() - startedAt);
    logger.info({ method: http.req.method, route: routePath(http), status: http.res.status, ms });
  };
}
