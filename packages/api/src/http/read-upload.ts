/// <reference lib="es2024.arraybuffer" />
import { Readable } from "node:stream";
import { pipeline } from "node:stream/promises";
import type { ReadableStream } from "node:stream/web";
import { fieldProblem, Problem } from "@dish/api/problem";
import { MAX_PHOTO_BYTES } from "@dish/domain/media/photos";
import Busboy from "@fastify/busboy";
import type { HttpBindings } from "@hono/node-server";
import type { Context as HonoContext } from "hono";

const SILENCE_MS = 15_000;
const MULTIPART_OVERHEAD_BYTES = 16 * 1024;
export const MAX_UPLOAD_BYTES = MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES;

const photoTooLarge = () => new Problem("too_large", "A photo can be at most 25 MB.");

/** So that a dead connection gives up its turn. Returns its stop. */
function cutOffIfSilent(http: HonoContext): () => void {
  const incoming = (http.env as Partial<HttpBindings> | undefined)?.incoming;
  if (!incoming) return () => {};
  const { socket } = incoming;
  let heard = socket.bytesRead;
  function check(): void {
    if (!incoming?.complete && socket.bytesRead === heard) socket.destroy();
    heard = socket.bytesRead;
  }
  // Only after a look at the network, since the silence may have been this server's own.
  const timer = setInterval(() => setImmediate(check), SILENCE_MS);
  return () => clearInterval(timer);
}

async function* chunksOf({ body }: Request, limit: number): AsyncGenerator<Uint8Array> {
  let length = 0;
  // Cancelling would close the connection before the refusal is sent.
  for await (const chunk of (body as ReadableStream<Uint8Array>).values({ preventCancel: true })) {
    length += chunk.length;
    if (length > limit) throw photoTooLarge();
    yield chunk;
  }
}

/** Straight into one buffer, where `formData()` would hold several copies. */
async function parseFile(http: HonoContext, limit: number): Promise<Uint8Array | undefined> {
  const form = new Busboy({ headers: { "content-type": http.req.header("Content-Type") ?? "" } });
  let file: Buffer | undefined;
  let length = 0;
  form.on("file", (field, content) => {
    content.on("error", (error) => form.destroy(error)).resume();
    if (field !== "file" || file) return;
    // Resizable, so that it takes memory only as it is filled, and can give it back.
    const room = Buffer.from(new ArrayBuffer(limit, { maxByteLength: limit }));
    content.on("data", (chunk: Buffer) => {
      length += chunk.copy(room, length);
    });
    file = room;
  });
  await pipeline(Readable.from(chunksOf(http.req.raw, limit)), form);
  return file?.subarray(0, length);
}

/** The collector would let a dozen pile up first. Nothing may be reading it any more. */
export function freeUpload(file: Uint8Array | undefined): void {
  if (file?.buffer instanceof ArrayBuffer) file.buffer.resize(0);
}

export function declaredBytes(http: HonoContext): number {
  return Number(http.req.header("Content-Length") ?? MAX_UPLOAD_BYTES);
}

export async function readUpload(http: HonoContext): Promise<Uint8Array> {
  const declared = declaredBytes(http);
  if (declared > MAX_UPLOAD_BYTES) throw photoTooLarge();
  const stopWatching = cutOffIfSilent(http);
  const file = await parseFile(http, declared).finally(stopWatching);
  if (!file) throw fieldProblem("file", "Send the picture in the field `file`.");
  if (file.length > MAX_PHOTO_BYTES) throw photoTooLarge();
  return file;
}
