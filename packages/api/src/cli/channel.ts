import { once } from "node:events";
import { chmod, mkdir, rm } from "node:fs/promises";
import { createServer } from "node:http";
import { connect } from "node:net";
import path from "node:path";
import { deserialize, serialize } from "node:v8";
import { errorCodeOf } from "@dish/api/db/errors";
import { CommandError, reasonOf } from "@dish/api/platform/command-error";
import { VERSION } from "@dish/api/platform/version";
import { createWebSocketStream, WebSocket, WebSocketServer } from "ws";
import type { News, Order, Tell } from "./jobs";

// The embedded database takes one process, so commands hand their jobs to the server that has it.
// They meet on a Unix socket, in a folder that only its owner can enter. WebSocket frames the messages.

/** Systems cut a longer one short, without a word. */
const MAX_SOCKET_PATH_BYTES = 103;
const NO_SIZE_LIMIT = { maxPayload: 0 };

type Reply = { news: News } | { result: unknown } | { refusal: string };
type CarryOut = (order: Order, tell: Tell) => Promise<unknown>;

const socketIn = (dataFolder: string) => path.join(dataFolder, "commands", "socket");

async function answer(socket: WebSocket, carryOut: CarryOut): Promise<void> {
  const messages = createWebSocketStream(socket, { readableObjectMode: true })[
    Symbol.asyncIterator
  ]();
  const reply = (message: Reply) => socket.send(serialize(message));
  async function nextMessage(): Promise<Buffer> {
    const { done, value } = await messages.next();
    if (done) throw new Error("The command has gone.");
    return value;
  }
  const tell: Tell = async (news, withinMs) => {
    const stalled = withinMs ? setTimeout(() => socket.terminate(), withinMs) : undefined;
    reply({ news });
    await nextMessage().finally(() => clearTimeout(stalled));
  };

  try {
    const { version, order } = deserialize(await nextMessage());
    if (version !== VERSION) {
      throw new Error(`The running server is version ${VERSION}. Restart it on ${version} first.`);
    }
    reply({ result: await carryOut(order, tell) });
  } catch (error) {
    reply({ refusal: reasonOf(error) });
  }
}

/** Call while holding the folder's lock. Returns the channel's close. */
export async function openChannel(dataFolder: string, carryOut: CarryOut): Promise<() => void> {
  const address = socketIn(dataFolder);
  if (Buffer.byteLength(address) > MAX_SOCKET_PATH_BYTES) {
    throw new Error(`${address} is too long for a socket. Give DATA_DIR a shorter path.`);
  }
  await mkdir(path.dirname(address), { recursive: true });
  await chmod(path.dirname(address), 0o700);
  await rm(address, { force: true });
  const server = createServer();
  await once(server.listen(address), "listening");
  const sockets = new WebSocketServer({ server, ...NO_SIZE_LIMIT });
  sockets.on("connection", (socket) =>
    answer(
      socket.on("error", () => {}),
      carryOut,
    ),
  );
  return () => {
    server.close();
    for (const socket of sockets.clients) socket.terminate();
  };
}

async function reachServer(dataFolder: string): Promise<WebSocket | undefined> {
  const createConnection = () => connect(socketIn(dataFolder));
  const socket = new WebSocket("ws://localhost", { createConnection, ...NO_SIZE_LIMIT });
  try {
    await once(socket, "open");
    return socket;
  } catch (error) {
    if (errorCodeOf(error) !== "EACCES") return undefined;
    throw new CommandError(`Run this as the user who owns ${dataFolder}.`);
  }
}

/** Undefined if no server is running on the folder. */
export async function handToServer(
  dataFolder: string,
  order: Order,
  hear: Tell,
): Promise<{ result: unknown } | undefined> {
  const socket = await reachServer(dataFolder);
  if (!socket) return undefined;
  const replies = createWebSocketStream(socket, { readableObjectMode: true });
  socket.send(serialize({ version: VERSION, order }));
  for await (const bytes of replies) {
    const reply: Reply = deserialize(bytes);
    if ("result" in reply) return reply;
    if ("refusal" in reply) throw new CommandError(reply.refusal);
    await hear(reply.news);
    socket.send("done");
  }
  throw new CommandError("The server stopped before it answered. It is safe to run this again.");
}
