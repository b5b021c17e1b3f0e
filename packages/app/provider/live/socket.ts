import {
  type AppEvent,
  HEARTBEAT_INTERVAL_MS,
  SOCKET_UNAUTHENTICATED,
  type SocketMessage,
} from "@dish/domain/notifications/events";
import { SECOND_MS } from "@dish/domain/time/durations";

const FIRST_DELAY_MS = SECOND_MS;
const LONGEST_DELAY_MS = 30 * SECOND_MS;
const SILENCE_LIMIT_MS = 2 * HEARTBEAT_INTERVAL_MS + 5 * SECOND_MS;

interface SocketOptions {
  url: string;
  token: string;
  onReady: () => void;
  onEvent: (event: AppEvent) => void;
  onSessionEnded: () => void;
}

/** Spread out, so that a restarted server does not get every phone back at once. */
function delayAfter(failures: number): number {
  return Math.min(FIRST_DELAY_MS * 2 ** failures, LONGEST_DELAY_MS) * (0.5 + Math.random() / 2);
}

/** Keeps one socket open, with backoff, until the returned function is called. */
export function keepSocketOpen(options: SocketOptions): () => void {
  let socket: WebSocket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  function schedule(action: () => void, delay: number) {
    clearTimeout(timer);
    timer = setTimeout(action, delay);
  }

  function close() {
    clearTimeout(timer);
    if (!socket) return;
    const closing = socket;
    closing.onmessage = closing.onclose = null;
    // Browsers log an error for a socket that is closed before it opens.
    if (closing.readyState === WebSocket.CONNECTING) closing.onopen = () => closing.close();
    else closing.close();
    socket = undefined;
  }

  function reconnectLater() {
    close();
    schedule(connect, delayAfter(failures++));
  }

  function receive(message: SocketMessage) {
    schedule(reconnectLater, SILENCE_LIMIT_MS);
    if (message.type === "heartbeat") return;
    if (message.type !== "ready") return options.onEvent(message);
    failures = 0;
    options.onReady();
  }

  function connect() {
    socket = new WebSocket(options.url);
    socket.onopen = () => socket?.send(JSON.stringify({ token: options.token }));
    socket.onmessage = ({ data }) => receive(JSON.parse(data));
    socket.onclose = ({ code }) => {
      if (code === SOCKET_UNAUTHENTICATED) options.onSessionEnded();
      if (socket) reconnectLater();
    };
    schedule(reconnectLater, SILENCE_LIMIT_MS);
  }

  connect();
  return close;
}
