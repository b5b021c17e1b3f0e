import { Problem } from "@dish/api/problem";
import type { Endpoint } from "@dish/domain/http/endpoint";
import { brokenRule, fieldRules } from "@dish/domain/http/field-rules";
import type { Context as HonoContext } from "hono";
import { bodyLimit } from "hono/body-limit";
import type { z } from "zod";
import { readUpload } from "./read-upload";

const limitJson = bodyLimit({
  maxSize: 64 * 1024,
  onError: () => {
    throw new Problem("too_large", "A request body can be at most 64 KB.");
  },
});

function refuseBody(error: unknown): never {
  if (error instanceof Problem) throw error;
  throw new Problem("invalid", "The request body is malformed or was cut off.");
}

async function readJson(http: HonoContext): Promise<unknown> {
  await limitJson(http, async () => {});
  return JSON.parse((await http.req.text()) || "{}");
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
    body: endpoint.body && checked(endpoint.body, await readJson(http).catch(refuseBody)),
    file: endpoint.upload && (await readUpload(http).catch(refuseBody)),
  };
}
