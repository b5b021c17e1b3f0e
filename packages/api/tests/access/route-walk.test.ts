import { startSession } from "@dish/api/services/core/sessions";
import { describe, expect, test } from "vitest";
import { peopleOn } from "../people/support";
import { startTestServer } from "../support/server";
import { stopsIn } from "./stops";
import { visit } from "./visit";
import { buildWorld } from "./world";

const server = await startTestServer();
const { signUp, sanction } = peopleOn(server);
const world = await buildWorld(server);
const stops = stopsIn(world);

/** Each walker's right answer at a stop. */
const expectedStatus = {
  nobody: ({ access, stranger }) => (access === "public" ? stranger : 401),
  stranger: ({ stranger }) => stranger,
  blocked: ({ blocked, stranger }) => blocked ?? stranger,
  suspended: ({ access, stranger }) => (["public", "account"].includes(access) ? stranger : 403),
};

async function enter(part) {
  if (part === "nobody") return undefined;
  const walker = await signUp();
  // Her own doings must reach the walker's socket and notifications, to be searched too.
  await world.ana.ok("POST", "/interests", { toId: walker.id });
  if (part === "blocked") {
    await walker.ok("POST", "/interests", { toId: world.ana.id });
    await world.ana.ok("POST", "/blocks", { blockedId: walker.id });
  }
  if (part === "suspended") await sanction(walker, "suspend");
  return walker;
}

test("the walk knows every route of the OpenAPI document, and who may call it", async () => {
  const { paths } = await server.nobody.ok("GET", "/openapi.json");
  const documented = Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(
      ([method, operation]) => `${method.toUpperCase()} ${path} ${operation["x-access"]}`,
    ),
  );
  const walked = new Set(stops.map(({ route, access }) => `${route} ${access}`));
  expect([...walked].sort(), "add a new route to its area's file in stops/").toEqual(
    documented.sort(),
  );
});

test("the secrets are ones that the search would find, as Ana's own answers show", async () => {
  const own = JSON.stringify([
    await world.ana.ok("GET", "/account/export"),
    await world.ana.ok("GET", `/users/${world.ana.id}`),
  ]);
  const found = world.secrets.filter((secret) => own.includes(secret));
  expect(found).toEqual(expect.arrayContaining(["Unchecked", "1971-11-23", ":48.83,"]));
  expect(found.filter((secret) => /^[0-9a-f]{32}$/.test(secret)).length).toBeGreaterThan(2);
});

describe.each(Object.keys(expectedStatus))("as %s", (part) => {
  test("every route answers as it should, and gives nothing away", async () => {
    const walker = await enter(part);
    const live = await walker?.listen();
    const hidden = [...world.secrets, ...(part === "stranger" ? [] : world.traces)];
    const faults = [];

    for (const stop of stops) {
      // A session for each stop, since one of them signs out.
      const token = walker && (await startSession(server.context(), walker.id));
      const { status, body } = await visit(server, token, stop);
      const sent = JSON.stringify([stop.params, stop.query, stop.body]);
      const answer = JSON.stringify(body);
      // An answer may repeat what the request itself said.
      const leaks = hidden.filter((text) => answer.includes(text) && !sent.includes(text));
      if (leaks.length > 0 || status !== expectedStatus[part](stop)) {
        faults.push({ route: stop.route, sent, status, code: body.code, leaks });
      }
    }
    expect(faults).toEqual([]);

    // The last stop closes the account, so every event has arrived once the socket closes.
    await live?.closed;
    const events = JSON.stringify(live?.events ?? []);
    expect(hidden.filter((text) => events.includes(text))).toEqual([]);
  }, 60_000);
});
