import { once } from "node:events";
import { vi } from "vitest";
import { WebSocket } from "ws";
import { picture } from "./pictures";

/** Calls the API over HTTP, as nobody or with a session token. */
export function createClient(url: string, token?: string) {
  async function send(method: string, path: string, body?: unknown, headers = {}) {
    const isForm = body instanceof FormData;
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(body !== undefined && !isForm && { "Content-Type": "application/json" }),
        ...headers,
      },
      body: isForm || body === undefined ? body : JSON.stringify(body),
    });
    const text = await response.text();
    const isJson = response.headers.get("Content-Type")?.includes("json");
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(text) : text,
    };
  }

  /** The body of a call that must succeed. */
  async function ok(method: string, path: string, body?: unknown) {
    const answer = await send(method, path, body);
    if (answer.status >= 300) throw new Error(`${method} ${path}: ${JSON.stringify(answer.body)}`);
    return answer.body;
  }

  function sendFile(bytes: Uint8Array, name = "photo.jpg", headers = {}) {
    const form = new FormData();
    form.set("file", new Blob([bytes]), name);
    return send("POST", "/media", form, headers);
  }

  return {
    send,
    ok,
    sendFile,
    get: (path: string) => send("GET", path),
    post: (path: string, body?: unknown, headers = {}) => send("POST", path, body, headers),
    put: (path: string, body?: unknown) => send("PUT", path, body),
    patch: (path: string, body?: unknown) => send("PATCH", path, body),
    delete: (path: string, body?: unknown) => send("DELETE", path, body),
    /** The `items` of a list that must load. */
    items: async (path: string) => (await ok("GET", path)).items,

    /** Uploads a picture, by default a new one, and gives its id. */
    async upload(bytes?: Uint8Array): Promise<string> {
      const { status, body } = await sendFile(bytes ?? (await picture()));
      if (status !== 201) throw new Error(`upload: ${JSON.stringify(body)}`);
      return body.id;
    },

    /** Opens `/events` and collects what arrives. */
    async listen() {
      const socket = new WebSocket(`${url.replace("http", "ws")}/events`);
      const events = [];
      const closed = once(socket, "close").then(([code]) => code);
      socket.on("message", (data) => events.push(JSON.parse(String(data))));
      await once(socket, "open");
      socket.send(JSON.stringify({ token }));
      const waitFor = (type: string) =>
        vi.waitUntil(() => events.find((event) => event.type === type), {
          timeout: 10_000,
          interval: 10,
        });
      await waitFor("ready");
      return { events, waitFor, closed, close: () => socket.close() };
    },
  };
}
