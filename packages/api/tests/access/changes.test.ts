import { routes } from "@dish/api/routes/index";
import { startSession } from "@dish/api/services/core/sessions";
import { shareTopic } from "@dish/domain/http/topics";
import { expect, test } from "vitest";
import { peopleOn } from "../people/support";
import { onPostgres } from "../support/database";
import { startTestServer } from "../support/server";
import { stopsIn } from "./stops";
import { visit } from "./visit";
import { buildWorld } from "./world";

const server = await startTestServer();
const world = await buildWorld(server);

const endpointOf = (stop) =>
  routes
    .map(({ endpoint }) => endpoint)
    .find(
      ({ method, path }) =>
        `${method.toUpperCase()} ${path.replace(/:(\w+)/g, "{$1}")}` === stop.route,
    );

const stops = stopsIn(world)
  .filter(({ access, route }) => access !== "moderator" && route !== "DELETE /account")
  .map((stop) => ({ ...stop, endpoint: endpointOf(stop) }));
const reads = stops.filter(({ endpoint }) => endpoint.shows?.length > 0);
const writes = stops.filter(({ endpoint }) => endpoint.changes);

// Thousands of reads, of declarations that are the same on both databases: the quicker one serves.
test.runIf(onPostgres).each([
  ["a stranger", () => peopleOn(server).signUp({ coins: 1000 })],
  ["someone with something of every kind", () => world.ana],
])(
  "a write by %s changes only the reads that share one of its topics",
  async (_, enter) => {
    const walker = await enter();
    const token = await startSession(server.context(), walker.id);
    const readAll = () =>
      Promise.all(
        reads.map(async (read) => JSON.stringify((await visit(server, token, read)).body)),
      );

    const stale = [];
    let changedCount = 0;
    let before = await readAll();
    for (const write of writes) {
      const { status } = await visit(
        server,
        await startSession(server.context(), walker.id),
        write,
      );
      if (status >= 300) continue;
      const after = await readAll();
      const changed = reads.filter((_, index) => before[index] !== after[index]);
      const missed = changed.filter(
        ({ endpoint }) => !shareTopic(endpoint.shows, write.endpoint.changes),
      );
      stale.push(...missed.map((read) => `${write.route} changes ${read.route}`));
      changedCount += changed.length;
      before = after;
    }
    expect([...new Set(stale)]).toEqual([]);
    expect(changedCount).toBeGreaterThan(10);
  },
  180_000,
);
