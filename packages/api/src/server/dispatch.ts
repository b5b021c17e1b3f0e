import type { DemoProvider } from "@dish/api/demo/provider/index";
import { problemResponse } from "@dish/api/http/errors";
import { Problem } from "@dish/api/problem";
import type { HttpBindings } from "@hono/node-server";
import { RESPONSE_ALREADY_SENT } from "@hono/node-server/utils/response";
import type { Hono } from "hono";
import { DEMO_REFUSALS, type DemoReach, isWithinReach } from "./demo-guard";

export interface DemoOptions {
  reach: DemoReach;
  provider: Pick<DemoProvider, "handle">;
}

type Dispatch = (request: Request, env: HttpBindings) => Response | Promise<Response>;

const firstSegment = (path: string) => path.split("/", 2)[1];

/** The API owns every path that starts as one of its routes does, so no page can shadow one. */
export function dispatcher(
  api: Pick<Hono, "routes" | "fetch">,
  pages: Hono,
  demo?: DemoOptions,
): Dispatch {
  const apiSegments = new Set(api.routes.map(({ path }) => firstSegment(path)));
  pages.notFound((c) => api.fetch(c.req.raw, c.env));

  return (request, env) => {
    const { hostname, pathname } = new URL(request.url);
    if (demo && !isWithinReach(demo.reach, env.incoming.socket.remoteAddress ?? "", hostname)) {
      return problemResponse(new Problem("forbidden", DEMO_REFUSALS[demo.reach]));
    }
    // A WebSocket handshake has no `outgoing`.
    if (env.outgoing && demo?.provider.handle(env.incoming, env.outgoing)) {
      return RESPONSE_ALREADY_SENT;
    }
    return (apiSegments.has(firstSegment(pathname)) ? api : pages).fetch(request, env);
  };
}
