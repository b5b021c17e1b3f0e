import { readdirSync } from "node:fs";
import path from "node:path";
import type { Endpoint } from "@dish/domain/http/endpoint";
import { addMs, DAY_MS } from "@dish/domain/time/durations";
import { z } from "zod";
import { api } from "./fake-api";
import { camille } from "./render";

type Schema = z.core.JSONSchema.JSONSchema;

/** `full` fills every field and list. `bare` is null, false, 0 or empty wherever it may be. */
export type Filling = "full" | "bare";

const DOMAIN = path.join(__dirname, "../../../../packages/domain/src");
const LIST_LENGTH = 3;

/** The fields whose type alone does not say what the server puts in them. */
const BY_NAME: Record<string, unknown> = {
  authorId: camille.id,
  lat: 48.86,
  lng: 2.35,
  timeZone: "Europe/Paris",
  thumbhash: "1QcSHQRnh493V4dIh4eXh1h4kJUI",
  nextCursor: undefined,
  demo: null,
  providers: [],
  currency: "EUR",
  month: "2027-01",
  celebrated: true,
  closed: false,
};

const idOf = (serial: number) => `00000000-0000-4000-8000-${String(serial).padStart(12, "0")}`;
let serial = 1000;

/** The id of whatever is asked for by itself, and not in a list. */
export const SAMPLE_ID = idOf(serial);

function sampleText({ format, pattern }: Schema, name: string, index: number): string {
  const instant = addMs(new Date(), (index + 2) * DAY_MS).toISOString();
  if (format === "uuid" || format === "guid") return idOf(++serial);
  if (format === "date-time") return instant;
  if (format === "date") return instant.slice(0, 10);
  if (pattern && new RegExp(pattern).test("12:00")) return "12:00";
  if (/url$/i.test(name)) return `https://server.example/photos/${++serial}/large.webp`;
  return `Sample ${name} ${index + 1}`;
}

/** `index` is the place in the nearest list, so that its items differ. */
function sample(schema: Schema, filling: Filling, name: string, index: number): unknown {
  const isFull = filling === "full";
  const inner = (part: unknown, at = index) => sample(part as Schema, filling, name, at);
  const types = Array.isArray(schema.type) ? schema.type : undefined;
  const choices = schema.anyOf ?? schema.oneOf ?? types?.map((type) => ({ ...schema, type }));
  if (choices) {
    const filled = choices.filter(({ type }) => type !== "null");
    return !isFull && filled.length < choices.length ? null : inner(filled[index % filled.length]);
  }
  if (schema.allOf) return Object.assign({}, ...schema.allOf.map((part) => inner(part)));
  if ("const" in schema) return schema.const;
  if (schema.enum) return schema.enum[index % schema.enum.length];
  if (schema.type === "boolean") return isFull && index % 2 === 0;
  if (schema.type === "string") return sampleText(schema, name, index);
  if (schema.type === "array") {
    const length = schema.minItems ?? (isFull ? LIST_LENGTH : 0);
    return Array.from({ length }, (_, at) => inner(schema.prefixItems?.[at] ?? schema.items, at));
  }
  if (schema.type === "object") {
    const fields = Object.entries(schema.properties ?? {}).map(([key, field]) => [
      key,
      key in BY_NAME ? BY_NAME[key] : sample(field as Schema, filling, key, index),
    ]);
    return Object.fromEntries(fields);
  }
  return Math.max(schema.minimum ?? 0, isFull ? index + 2 : 0);
}

type Read = Endpoint & { response: z.ZodType };

const reads = readdirSync(DOMAIN, { recursive: true, encoding: "utf8" })
  .filter((file) => /(?<!\.test)\.ts$/.test(file))
  .flatMap((file) => Object.values<Read>(require(path.join(DOMAIN, file))))
  .filter((exported) => exported?.method === "get" && exported.response);

/** Answers every GET of the contract with data made from its schema, and checked against it. */
export function answerEveryRead(filling: Filling) {
  for (const endpoint of reads) {
    const { response } = endpoint;
    let answer: unknown;
    api.answer(endpoint, () => {
      answer ??= response.parse(
        Object.assign({}, sample(z.toJSONSchema(response), filling, "", 0), { id: SAMPLE_ID }),
      );
      return answer;
    });
  }
}
