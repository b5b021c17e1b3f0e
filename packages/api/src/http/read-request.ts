import { fieldProblem, Problem } from "@dish/api/problem";
import type { Endpoint } from "@dish/domain/http/endpoint";
import { brokenRule, fieldRules } from "@dish/domain/http/field-rules";
import { MAX_PHOTO_BYTES } from "@dish/domain/media/photos";
import type { HttpBindings } from "@hono/node-server";
import type { Context as HonoContext, MiddlewareHandler } from "hono";
import { bodyLimit } from "hono/body-limit";
import type { z } from "zod";

const MAX_JSON_BYTES = 64 * 1024;
const SILENCE_MS = 15_000;
const MULTIPART_OVERHEAD_BYTES = 16 * 1024;
export const MAX_UPLOAD_BYTES = MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES;

const photoTooLarge = () => new Problem("too_large", "A photo can be at most 25 MB.");

function limitTo(maxSize: number, problem: () => Problem): MiddlewareHandler {
  return bodyLimit({
    maxSize,
    onError: () => {
      throw problem();
    },
  });
}

const limitJson = limitTo(
  MAX_JSON_BYTES,
  () => new Problem("too_large", "A request body can be at most 64 KB."),
);
const limitUpload = limitTo(MAX_UPLOAD_BYTES, photoTooLarge);

async function readBody<Body>(
  http: HonoContext,
  limit: MiddlewareHandler,
  read: () => Promise<Body>,
): Promise<Body> {
  try {
    await limit(http, async () => {});
    return await read();
  } catch (error) {
    if (error instanceof Problem) throw error;
    throw new Problem("invalid", "The request body is malformed or was cut off.");
  }
}

function readJson(http: HonoContext): Promise<unknown> {
  return readBody(http, limitJson, async () => JSON.parse((await http.req.text()) || "{}"));
}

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

async function readFile(http: HonoContext): Promise<Uint8Array> {
  const stopWatching = cutOffIfSilent(http);
  // Hono's own parsers keep two more copies of the body.
  const form = await readBody(http, limitUpload, () => http.req.raw.formData()).finally(
    stopWatching,
  );
  const file = form.get("file");
  if (!(file instanceof File)) throw fieldProblem("file", "Send the picture in the field `file`.");
  if (file.size > MAX_PHOTO_BYTES) throw photoTooLarge();
  return new Uint8Array(await file.arrayBuffer());
}

function ruleWords(issue: z.core.$ZodRawIssue): string | undefined {
  const rule = brokenRule(issue);
  return rule && fieldRules[rule];
}

function checked<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const { success, data, error } = schema.safeParse(input, { error: ruleWords });
  if (success) return data;
  const fields = Object.fromEntries(
    error.issues.toReversed().map(({ path, message }) => [path.join(".") || "body", message]),
  );
  throw new Problem("invalid", `Check ${Object.keys(fields).join(", ")}.`, { fields });
}

export interface CheckedRequest {
  params: unknown;
  query: unknown;
  body: unknown;
  file?: Uint8Array;
}

export async function readRequest(http: HonoContext, endpoint: Endpoint): Promise<CheckedRequest> {
  const params = endpoint.params?.safeParse(http.req.param());
  if (params && !params.success) throw new Problem("not_found", "Nothing has this address.");
  return {
    params: params?.data,
    query: endpoint.query && checked(endpoint.query, http.req.query()),
    body: endpoint.body && checked(endpoint.body, await readJson(http)),
    file: endpoint.upload && (await readFile(http)),
  };
}
