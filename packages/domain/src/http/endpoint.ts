import type { z } from "zod";
import type { Topic } from "./topics";

/** `account` also admits a suspended person, who must still see why, export and leave. */
export type Access = "public" | "account" | "member" | "moderator";

export interface RateLimit {
  allowed: number;
  per: "minute" | "hour" | "day";
}

interface Read extends Exchange {
  method: "get";
  shows: readonly Topic[];
}

export interface Write extends Exchange {
  method: "post" | "put" | "patch" | "delete";
  /** In what its caller can read. Other people learn of it through events. */
  changes: readonly Topic[];
}

/** One route of the HTTP contract. The server, its OpenAPI document and the client all read it. */
export type Endpoint = Read | Write;

interface Exchange {
  /** With `:name` for each key of `params`. */
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The request is multipart, with a picture in the field `file`. */
  upload?: true;
  /** Left out for a 204. */
  response?: z.ZodType;
  /** Answers 201. */
  creates?: true;
  /** For this route alone, by person, or by address if it is public. Refused calls count too. */
  limit?: RateLimit;
  /** A read that can be slow: it waits its turn, and one person has one under way at a time. */
  costly?: true;
}

export function endpoint<const Definition extends Endpoint>(definition: Definition): Definition {
  return definition;
}

type Part = "params" | "query" | "body";

/** What a client passes to a call. */
export type EndpointInput<E extends Endpoint> = {
  [P in Part & keyof E]: z.input<E[P]>;
};

/** What the server's handler receives, once checked. */
export type EndpointRequest<E extends Endpoint> = {
  [P in Part & keyof E]: z.output<E[P]>;
} & (E extends { upload: true } ? { file: Uint8Array } : unknown);

export type EndpointResponse<E extends Endpoint> = E extends { response: z.ZodType }
  ? z.output<E["response"]>
  : undefined;
