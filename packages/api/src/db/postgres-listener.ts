import pg from "pg";
import type { Listener, OnBackgroundError } from "./database";

const RETRY_MS = 500;

/** Listens on a connection of its own, and connects again whenever it is lost. Returns its stop. */
export async function keepListening(
  config: pg.ClientConfig,
  channel: string,
  listener: Listener,
  onError?: OnBackgroundError,
): Promise<() => Promise<void>> {
  let current: pg.Client | undefined;
  let retry: NodeJS.Timeout | undefined;
  let stopped = false;

  async function connect(): Promise<void> {
    const client = new pg.Client(config);
    current = client;
    client.on("error", (error) => onError?.(error));
    client.on("notification", ({ payload }) => listener.onMessage(payload ?? ""));
    try {
      await client.connect();
      await client.query(`listen ${client.escapeIdentifier(channel)}`);
    } catch (error) {
      await client.end();
      throw error;
    }
    client.once("end", reconnectSoon);
  }

  function reconnectSoon(): void {
    if (stopped) return;
    retry = setTimeout(() => connect().then(listener.onResume, reconnectSoon), RETRY_MS);
  }

  await connect();
  return async () => {
    stopped = true;
    clearTimeout(retry);
    await current?.end();
  };
}
