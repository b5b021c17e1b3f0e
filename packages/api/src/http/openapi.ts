import type { Endpoint } from "@dish/domain/http/endpoint";
import { problemSchema } from "@dish/domain/http/problems";
import { OpenAPIHono, type RouteConfig } from "@hono/zod-openapi";
import { z } from "zod";

const uploadSchema = z.object({ file: z.string().meta({ format: "binary" }) });
const problem = problemSchema.meta({ id: "Problem" });

function requestBodyOf({ body, upload }: Endpoint): NonNullable<RouteConfig["request"]>["body"] {
  if (upload)
    return { required: true, content: { "multipart/form-data": { schema: uploadSchema } } };
  return body && { content: { "application/json": { schema: body } } };
}

function describe(endpoint: Endpoint): RouteConfig {
  const { method, path, summary, access, params, query, response, creates } = endpoint;
  const success: RouteConfig["responses"] = response
    ? {
        [creates ? 201 : 200]: {
          description: "Done",
          content: { "application/json": { schema: response } },
        },
      }
    : { 204: { description: "Done" } };
  return {
    method,
    path: path.replace(/:(\w+)/g, "{$1}"),
    summary,
    tags: path.split("/").slice(1, 2),
    security: access === "public" ? [] : [{ session: [] }],
    "x-access": access,
    request: { params, query, body: requestBodyOf(endpoint) },
    responses: {
      ...success,
      default: {
        description: "Refused",
        content: { "application/problem+json": { schema: problem } },
      },
    },
  };
}

export function openApiDocument(endpoints: Endpoint[]): object {
  const documented = new OpenAPIHono();
  const { openAPIRegistry: registry } = documented;
  registry.registerComponent("securitySchemes", "session", { type: "http", scheme: "bearer" });
  for (const endpoint of endpoints) registry.registerPath(describe(endpoint));
  return documented.getOpenAPI31Document({
    openapi: "3.1.0",
    info: {
      title: "Dish Rating Social",
      version: "1",
      description:
        "Besides these routes, `/photos/…` serves the pictures that answers link to, and `/events` is a WebSocket whose first message must be `{ token }`.",
    },
  });
}
