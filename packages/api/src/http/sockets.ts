import type { Platform } from "@dish/api/platform/platform";
import { contextOf } from "@dish/api/services/core/context";
import { BROADCAST_CHANNEL, type Broadcast } from "@dish/api/services/core/notify";
import { findSession, liveSessionsAmong } from "@dish/api/services/core/sessions";
import {
  HEARTBEAT_INTERVAL_MS,
  SOCKET_UNAUTHENTICATED,
  type SocketMessage,
} from "@dish/domain/notifications/events";
import { upgradeWebSocket } from "@hono/node-server";
import type { MiddlewareHandler } from "hono";
import type { WebSocket } from "ws";
import { z } from "zod";

const GREETING_TIMEOUT_MS = 5000;
const MAX_UNREAD_BYTES = 256 * 1024;
const MOST_SOCKETS_EACH = 20;
const GOING_AWAY = 1001;
const TRY_AGAIN_LATER = 1013;
const greetingSchema = z.object({ token: z.string() });

interface Client {
  socket: WebSocket;
  sessionHash: string;
  answeredPing: boolean;
}

function send({ socket }: Client, message: SocketMessage): void {
  if (socket.bufferedAmount > MAX_UNREAD_BYTES) socket.terminate();
  else socket.send(JSON.stringify(message));
}

function tokenIn(greeting: string): string | undefined {
  try {
    return greetingSchema.parse(JSON.parse(greeting)).token;
  } catch {
    return undefined;
  }
}

/** Pushes what any server broadcasts to the sockets that are open on this one. */
export async function openSockets(
  platform: Platform,
): Promise<{ upgrade: MiddlewareHandler; stop(): void }> {
  const clientsOf = new Map<string, Set<Client>>();
  const everyClient = () => [...clientsOf.values()].flatMap((clients) => [...clients]);

  async function greet(socket: WebSocket, greeting: string): Promise<void> {
    const token = tokenIn(greeting);
    const session = token && (await findSession(contextOf(platform), token));
    if (!session) return socket.close(SOCKET_UNAUTHENTICATED);
    if (socket.readyState !== socket.OPEN) return;
    const client = { socket, sessionHash: session.sessionHash, answeredPing: true };
    const clients = clientsOf.get(session.viewer.id) ?? new Set();
    clientsOf.set(session.viewer.id, clients.add(client));
    // The oldest goes, since it is the likeliest to be dead already.
    for (const oldest of [...clients].slice(0, -MOST_SOCKETS_EACH)) {
      clients.delete(oldest);
      oldest.socket.terminate();
    }
    socket.on("pong", () => {
      client.answeredPing = true;
    });
    socket.once("close", () => {
      if (clients.delete(client) && clients.size === 0) clientsOf.delete(session.viewer.id);
    });
    send(client, { type: "ready" });
  }

  function accept(socket: WebSocket): void {
    // Not the code for an ended session, since a slow network must not sign anyone out.
    const deadline = setTimeout(() => socket.close(TRY_AGAIN_LATER), GREETING_TIMEOUT_MS);
    socket.once("close", () => clearTimeout(deadline));
    socket.once("message", (greeting) => {
      clearTimeout(deadline);
      greet(socket, String(greeting)).catch(() => socket.close(TRY_AGAIN_LATER));
    });
  }

  function deliver(broadcast: Broadcast): void {
    for (const client of clientsOf.get(broadcast.userId) ?? []) {
      if ("event" in broadcast) send(client, broadcast.event);
      else if (["all", client.sessionHash].includes(broadcast.endedSession)) {
        client.socket.close(SOCKET_UNAUTHENTICATED);
      }
    }
  }

  async function catchUp(clients: Client[]): Promise<void> {
    const hashes = clients.map(({ sessionHash }) => sessionHash);
    const live = await liveSessionsAmong(contextOf(platform), hashes).catch(() => undefined);
    for (const client of clients) {
      if (live?.has(client.sessionHash)) send(client, { type: "refresh" });
      else client.socket.close(live ? SOCKET_UNAUTHENTICATED : TRY_AGAIN_LATER);
    }
  }

  await platform.database.listen(BROADCAST_CHANNEL, {
    onMessage: (payload) => deliver(JSON.parse(payload)),
    onResume: () => catchUp(everyClient()),
  });

  const heartbeat = setInterval(() => {
    for (const client of everyClient()) {
      if (!client.answeredPing) client.socket.terminate();
      client.answeredPing = false;
      client.socket.ping();
      // An app cannot see pings, so it gets a message too.
      send(client, { type: "heartbeat" });
    }
  }, HEARTBEAT_INTERVAL_MS).unref();

  return {
    upgrade: upgradeWebSocket(() => ({ onOpen: (_event, { raw }) => accept(raw as WebSocket) })),
    stop() {
      clearInterval(heartbeat);
      for (const { socket } of everyClient()) socket.close(GOING_AWAY);
    },
  };
}
