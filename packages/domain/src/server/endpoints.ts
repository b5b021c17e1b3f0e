import { boxSchema } from "@dish/domain/geo/box";
import { endpoint } from "@dish/domain/http/endpoint";
import { z } from "zod";

/** The app sends its version in this header, and gets `update_required` if it is too old. */
export const APP_VERSION_HEADER = "X-App-Version";

export const getHealth = endpoint({
  method: "get",
  path: "/health",
  summary: "Answers once the database does",
  access: "public",
  shows: [],
  response: z.object({ status: z.literal("ok") }),
});

/** Its vector tiles are at `/base-map/streets/{z}/{x}/{y}`. `edition` changes with the file. */
const streetMapSchema = z.object({ bounds: boxSchema, maxZoom: z.int(), edition: z.string() });

export type StreetMapInfo = z.output<typeof streetMapSchema>;

const serverInfoSchema = z.object({
  providers: z.array(
    z.object({ name: z.string(), issuer: z.string(), clientIds: z.array(z.string()) }),
  ),
  operator: z.object({
    name: z.string().nullable(),
    contact: z.string().nullable(),
    /** The country or state whose law governs the terms. */
    governingLaw: z.string().optional(),
    /** The longest that the operator lets a review wait for its check. */
    reviewCheckDays: z.int().optional(),
  }),
  streetMap: streetMapSchema.optional(),
  mapStyleUrl: z.string().nullable(),
  /** `local` approves at once and exists only in the demo; `none` sells nothing. */
  billing: z.enum(["local", "store", "none"]),
  /** The made-up people that the demo's provider signs in, given `subject` as `login_hint`. */
  demo: z
    .object({
      people: z.array(z.object({ subject: z.string(), displayName: z.string(), part: z.string() })),
    })
    .nullable(),
});

export type ServerInfo = z.output<typeof serverInfoSchema>;

export const getServerInfo = endpoint({
  method: "get",
  path: "/server-info",
  summary: "What a client needs to know before signing in",
  access: "public",
  shows: [],
  response: serverInfoSchema,
});
