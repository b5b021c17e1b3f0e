import { expect, it, vi } from "vitest";
import { auditAfter } from "../support/audit";
import { publishReview } from "../support/content";
import {
  createSite,
  databaseKinds,
  hasPostgres,
  openSite,
  ownCluster,
  signUp,
} from "../support/site";
import { startTraffic } from "../support/traffic";

// The demo, since only it sells coins without a store.
const DEMO = ["demo", "--empty"];

it.each(databaseKinds)("loses and doubles nothing over five kill -9, on %s", async (kind) => {
  const site = await createSite(kind);
  let { server, start, moderator } = await openSite(site, DEMO);
  const traffic = await startTraffic(server.url, moderator);

  for (let kill = 0; kill < 5; kill++) {
    await traffic.progress(60);
    await server.kill();
    server = await start();
  }
  await traffic.progress(60);
  await traffic.stop();

  expect((await server.stop()).code).toBe(0);
  await auditAfter(traffic, site);
});

it.runIf(hasPostgres)(
  "answers 503 while PostgreSQL is down, then recovers, live events too",
  async () => {
    const site = await createSite("postgres");
    const cluster = await ownCluster();
    const { server, moderator } = await openSite(site, DEMO);
    const author = await signUp(server.url);
    const socket = await author.listen();
    const traffic = await startTraffic(server.url, moderator);

    for (const mode of ["fast", "immediate"] as const) {
      await traffic.progress(120);
      await cluster.halt(mode);
      const refusal = await author.get("/account");
      expect([refusal.status, refusal.body.code]).toEqual([503, "unavailable"]);
      expect(refusal.headers.get("Retry-After")).not.toBeNull();
      expect((await author.get("/health")).status).toBe(503);

      socket.events.length = 0;
      await cluster.resume();
      await vi.waitUntil(async () => (await author.get("/health")).status === 200, 20_000);
      // It may have missed events, so it is told to fetch again.
      await socket.waitFor("refresh");
    }
    await traffic.progress(60);
    await traffic.stop();
    expect([...traffic.statuses]).toContain(503);
    await auditAfter(traffic, site);

    await publishReview(author, moderator);
    expect(await socket.waitFor("moderation.result")).toMatchObject({ status: "approved" });
    expect((await server.stop()).code).toBe(0);
  },
);
