import { createHash } from "node:crypto";
import { readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";
import { brotliDecompressSync } from "node:zlib";

/** The release whose data is opened. */
const RELEASE = process.env.UPGRADE_FROM ?? "0.1.0";

/** Neither is ever called: one only begins addresses, and the other is served on loopback. */
export const PUBLIC_URL = "https://dishes.example";
export const ISSUER = "https://id.example";

export interface Answer {
  status: number;
  body;
}

export interface Write {
  as: string;
  path: string;
  sent?: object;
  key: string;
}

export interface Recording {
  commit: string;
  /** When the answers were given. Today's server is held at this instant. */
  now: string;
  secret: string;
  /** By file name, the SHA-256 of its bytes. */
  migrations: Record<string, string>;
  people: Record<string, { id: string; token: string }>;
  /** What the story made, by its name there. */
  ids: Record<"places" | "dishes" | "reviews" | "meets" | "others", Record<string, string>>;
  reads: ({ area: string; as: string; path: string } & Answer)[];
  /** Writes that were sent with an Idempotency-Key, and what a repeat was answered. */
  writes: (Write & Answer)[];
  /** By address, the SHA-256 of its bytes. */
  photos: Record<string, string>;
}

export const fixturePath = (name: string, release = RELEASE) =>
  fileURLToPath(new URL(`../fixtures/${release}/${name}`, import.meta.url));

export const unpacked = (name: string) => brotliDecompressSync(readFileSync(fixturePath(name)));

export const readRecording = (): Recording => JSON.parse(unpacked("recording.json.br").toString());

export const sha256 = (bytes: Uint8Array) => createHash("sha256").update(bytes).digest("hex");

/** A refusal's words are free to change. */
const promisedIn = ({ status, body }: Answer) => ({
  status,
  body: status >= 400 ? { code: body.code } : body,
});

/** The answer to a GET, with all of a list's pages in one, and no cursor. */
export async function readWhole(client, path: string): Promise<Answer> {
  const { status, body } = await client.get(path);
  while (body.nextCursor) {
    const cursor = `${path.includes("?") ? "&" : "?"}cursor=${encodeURIComponent(body.nextCursor)}`;
    const page = await client.ok("GET", path + cursor);
    Object.assign(body, { items: [...body.items, ...page.items], nextCursor: page.nextCursor });
  }
  const { nextCursor: _, ...whole } = body;
  return promisedIn({ status, body: whole });
}

export async function repeat(client, { path, sent, key }: Write): Promise<Answer> {
  return promisedIn(await client.post(path, sent, { "Idempotency-Key": key }));
}
