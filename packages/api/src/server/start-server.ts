import { once } from "node:events";
import type { Server } from "node:http";
import { type AddressInfo, isIPv6 } from "node:net";
import { createApi } from "@dish/api/app";
import { blame } from "@dish/api/platform/command-error";
import type { Platform } from "@dish/api/platform/platform";
import { repeat } from "@dish/api/repeat";
import { sweep } from "@dish/api/services/upkeep/sweep";
import { createAdaptorServer, type HttpBindings } from "@hono/node-server";
import { WebSocketServer } from "ws";
import { type DemoOptions, dispatcher } from "./dispatch";
import { type PageOptions, pages } from "./pages";

const SWEEP_EVERY_MS = 15_000;
/** A client sends only its token and heartbeats. */
const MAX_SOCKET_MESSAGE_BYTES = 1024;
/** Longer than a proxy's usual minute, so that it never reuses a connection as this end closes it. */
const KEEP_ALIVE_MS = 65_000;
const STOP_GRACE_MS = 5000;
const IDLE_CHECK_MS = 20;
const GOING_AWAY = 1001;

export interface ServerOptions extends PageOptions {
  host?: string;
  /** A free one by default. */
  port?: number;
  demo?: DemoOptions;
  /** Null leaves sweeping to the caller, as tests that move the clock want. */
  sweepEveryMs?: number | null;
}

export interface RunningServer {
  origin: string;
  /** Lets the requests under way finish. The platform's database stays open. */
  stop(): Promise<void>;
}

async function drain(server: Server, sockets: WebSocketServer): Promise<void> {
  for (const socket of sockets.clients) socket.close(GOING_AWAY);
  const closeIdle = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_MS);
  const deadline = setTimeout(() => {
    server.closeAllConnections();
    for (const socket of sockets.clients) socket.terminate();
  }, STOP_GRACE_MS);
  await once(server.close(), "close");
  clearInterval(closeIdle);
  clearTimeout(deadline);
}

/** Serves the API, its WebSocket, the browser build and the website, and sweeps on a timer. */
export async function startServer(
  platform: Platform,
  options: ServerOptions = {},
): Promise<RunningServer> {
  const { host = "127.0.0.1", port = 0, sweepEveryMs = SWEEP_EVERY_MS } = options;
  const api = await createApi(platform);
  const dispatch = dispatcher(api.app, pages(platform, options), options.demo);
  const sockets = new WebSocketServer({ noServer: true, maxPayload: MAX_SOCKET_MESSAGE_BYTES });
  const server = createAdaptorServer({
    fetch: (request, env) => dispatch(request, env as HttpBindings),
    websocket: { server: sockets },
    serverOptions: { keepAliveTimeout: KEEP_ALIVE_MS },
  }) as Server;

  await once(server.listen(port, host), "listening").catch(async (error: unknown) => {
    await api.stop();
    blame("Check HOST and PORT")(error);
  });

  const onError = (err: unknown) => platform.logger.error({ err }, "the sweep failed");
  const stopSweeping =
    sweepEveryMs === null
      ? undefined
      : repeat((stopping) => sweep(platform, stopping), {
          everyMs: sweepEveryMs,
          startNow: true,
          onError,
        });

  return {
    origin: `http://${isIPv6(host) ? `[${host}]` : host}:${(server.address() as AddressInfo).port}`,
    async stop() {
      await Promise.all([drain(server, sockets), stopSweeping?.()]);
      await api.stop();
    },
  };
}
