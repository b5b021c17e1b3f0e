import { randomUUID } from "node:crypto";
import { users } from "@dish/api/db/schema/users";
import type { Platform } from "@dish/api/platform/platform";
import { approveAtOnce } from "@dish/api/platform/receipts";
import { startServer } from "@dish/api/server/start-server";
import { createClient } from "@dish/api/tests/support/client";
import { eq } from "drizzle-orm";
import fc from "fast-check";
import { expect, it } from "vitest";
import { meetAt, publishReview, reviewOfNewDish } from "../support/content";
import { type Hints, type JsonSchema, spoiled, validValuesOf } from "../support/json-schema";
import { createSite, databaseKinds, signUp } from "../support/site";

const SEED = Number(process.env.SEED ?? 1);
const VALID_EACH = Number(process.env.RUNS ?? 20);

interface Operation {
  parameters?: { name: string; in: "path" | "query"; required?: boolean; schema: JsonSchema }[];
  requestBody?: { content: Record<string, { schema: JsonSchema }> };
}

/** A moderator with coins and content, and another member with theirs, for one operation to spoil. */
async function setScene(url: string, { database: { db } }: Platform) {
  const [actor, other] = await Promise.all([signUp(url), signUp(url)]);
  await db.update(users).set({ moderator: true }).where(eq(users.id, actor.id));
  await actor.ok("POST", "/coins/purchases", { productId: "coins-5000", receipt: randomUUID() });
  const own = await publishReview(actor, actor);
  const theirs = await publishReview(other, actor);
  await other.ok("POST", "/reviews", reviewOfNewDish(await other.upload()));
  const hosted = await actor.ok("POST", "/meets", meetAt(own.dishId));
  const open = await other.ok("POST", "/meets", meetAt(own.dishId));
  await other.ok("POST", `/meets/${hosted.id}/join`);
  const { token } = await other.ok("POST", "/friend-links");

  const idsByTopic: [RegExp, string[]][] = [
    [/media/i, [await actor.upload()]],
    [/dish/i, [own.dishId, theirs.dishId]],
    [/place/i, [hosted.place.id]],
    [/review/i, [own.id, theirs.id]],
    [/meet/i, [hosted.id, open.id]],
    [/queue/i, (await actor.items("/moderation/queue")).map(({ id }) => id)],
    [/user|toId|host|block|interest|friend|suspen/i, [other.id, other.id, actor.id]],
  ];
  const likely: Record<string, unknown[]> = {
    token: [token],
    bbox: ["2.2,48.8,2.5,48.9", "170,-25,-170,-10", "-900,-99,900,99"],
    lat: [48.8566],
    lng: [2.3522],
    date: ["1990-05-17", new Date().toISOString().slice(0, 10)],
    "date-time": [meetAt("").startsAt],
  };
  const hintsFor =
    (path: string): Hints =>
    (field, format) => {
      if (format !== "uuid") return likely[field] ?? likely[format ?? ""] ?? [];
      const topical = idsByTopic.filter(([topic]) => topic.test(field === "id" ? path : field));
      return (topical.length > 0 ? topical : idsByTopic).flatMap(([, ids]) => ids);
    };
  return { actor, hintsFor };
}

function requestsFor({ parameters = [], requestBody }: Operation, hints: Hints) {
  const objectOf = (place: string): JsonSchema => {
    const own = parameters.filter((parameter) => parameter.in === place);
    return {
      type: "object",
      properties: Object.fromEntries(own.map(({ name, schema }) => [name, schema])),
      required: own.filter(({ required }) => required).map(({ name }) => name),
    };
  };
  const parts = Object.entries({
    path: objectOf("path"),
    query: objectOf("query"),
    body: Object.values(requestBody?.content ?? {})[0]?.schema,
  }).filter(([name, schema]) =>
    name === "body" ? schema : parameters.some((one) => one.in === name),
  );
  if (parts.length === 0) return [{}];

  const valid = fc.record(
    Object.fromEntries(parts.map(([name, schema]) => [name, validValuesOf(schema, hints)])),
  );
  return [
    ...fc.sample(valid.chain(spoiled), { seed: SEED, numRuns: VALID_EACH * 2 }),
    ...fc.sample(valid, { seed: SEED, numRuns: VALID_EACH }),
  ];
}

function addressOf(template: string, { path, query }) {
  const asText = (value: unknown) =>
    (typeof value === "string" ? value : `${JSON.stringify(value)}`).toWellFormed();
  const filled = template.replace(/{(\w+)}/g, (_, name) =>
    encodeURIComponent(asText(path?.[name])),
  );
  const pairs = Object.entries(query ?? {})
    .slice(0, 20)
    .map(([name, value]) => [name, asText(value)]);
  return `${filled}?${new URLSearchParams(pairs)}`;
}

it.each(databaseKinds)(
  "answers no request made from the OpenAPI document with a 500, on %s",
  async (kind) => {
    const site = await createSite(kind, { LOG_LEVEL: "error" });
    const failures: string[] = [];
    const succeeded = new Map<string, boolean>();

    await site.inspect(async (base) => {
      // Each request takes a second on this clock, which keeps the rate limits out of the way.
      let now = Date.now();
      const platform = {
        ...base,
        receiptVerifier: approveAtOnce,
        clock: { now: () => new Date(now) },
      };
      const server = await startServer(platform, { sweepEveryMs: null });
      const { paths } = await createClient(server.origin).ok("GET", "/openapi.json");
      let scene = await setScene(server.origin, platform);

      for (const [template, operations] of Object.entries<Record<string, Operation>>(paths)) {
        for (const [method, operation] of Object.entries(operations)) {
          const name = `${method.toUpperCase()} ${template}`;
          succeeded.set(name, false);
          for (const request of requestsFor(operation, scene.hintsFor(template))) {
            now += 1000;
            const address = addressOf(template, request);
            const { status } = await scene.actor.send(method.toUpperCase(), address, request.body);
            if (status < 300) succeeded.set(name, true);
            if (status >= 500)
              failures.push(`${status} ${name} ${JSON.stringify(request).slice(0, 300)}`);
          }
          if (method !== "get" && succeeded.get(name))
            scene = await setScene(server.origin, platform);
        }
      }
      await server.stop();
    });

    expect(failures).toEqual([]);
    const neverSucceeded = [...succeeded].filter(([, did]) => !did).map(([name]) => name);
    expect(neverSucceeded.length, neverSucceeded.join(", ")).toBeLessThan(succeeded.size / 3);
  },
  600_000,
);
