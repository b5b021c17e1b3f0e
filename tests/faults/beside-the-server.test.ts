import { randomUUID } from "node:crypto";
import { readFileSync, statSync, writeFileSync } from "node:fs";
import { rowsOf } from "@dish/api/db/rows";
import { sql } from "drizzle-orm";
import { beforeAll, expect, it } from "vitest";
import { expectSound } from "../support/audit";
import { addOverdueMeets } from "../support/backlog";
import type { ServerProcess } from "../support/command";
import { meetAt, PARIS_VIEW, publishReview } from "../support/content";
import { createSite, type Person, type Site, signUp, tempPath } from "../support/site";
import { startTraffic } from "../support/traffic";

let site: Site;
let server: ServerProcess;
let moderator: Person;
beforeAll(async () => {
  site = await createSite("embedded");
  // The demo, since the traffic buys coins.
  server = await site.start(["demo", "--empty"]);
  moderator = await signUp(server.url);
  await site.succeed("moderator", "add", moderator.id);
});

it("takes jobs only from whoever owns the folder", () => {
  expect(statSync(`${site.env.DATA_DIR}/commands`).mode & 0o777).toBe(0o700);
});

it("imports places, releases one and reindexes, while the server runs", async () => {
  const file = tempPath("places.csv");
  writeFileSync(file, "name,lat,lng\nChez Odile,48.86,2.35\n");
  expect(await site.succeed("import-places", file)).toContain("Added 1");
  const [place] = await moderator.items("/places?q=odile&lat=48.86&lng=2.35");

  const owner = await signUp(server.url);
  await owner.ok("POST", "/claims", { placeId: place.id, mediaId: await owner.upload() });
  const [entry] = await moderator.items("/moderation/queue");
  await moderator.ok("POST", `/moderation/queue/${entry.id}/decision`, { status: "approved" });
  expect(await site.succeed("release-place", place.id)).toContain("Chez Odile has no owner now");
  expect((await site.run("release-place", randomUUID())).code).toBe(1);

  await site.succeed("reindex");
  expect(server.output()).toContain('"job":"reindex"');
});

it("makes a backup under load that restores whole", async () => {
  const archive = tempPath("live.tar.gz");
  const traffic = await startTraffic(server.url, moderator);
  await traffic.progress(80);
  const before = [...traffic.acknowledged.reviews];
  expect(await site.succeed("backup", archive)).not.toContain("not in the store");
  await traffic.stop();
  expect([...traffic.statuses].filter((status) => status >= 500)).toEqual([]);

  const copy = await createSite();
  copy.env.SECRET = readFileSync(`${site.env.DATA_DIR}/secret`, "utf8");
  await copy.succeed("restore", archive);
  await copy.inspect(async (platform) => {
    const reviews = await rowsOf(platform.database.db, sql`select id from reviews`);
    expect(reviews.map(({ id }) => id)).toEqual(expect.arrayContaining(before));
    await expectSound(platform);
  });
});

it("answers, and stops when asked, with 10,000 overdue meets still to sweep", async () => {
  const { dishId } = await publishReview(moderator, moderator);
  const meet = await moderator.ok("POST", "/meets", meetAt(dishId));
  await server.stop();
  await site.inspect(({ database }) => addOverdueMeets(database.db, meet.id, 10_000));

  const again = await site.start(["demo", "--empty"], { PORT: new URL(server.url).port });
  expect((await moderator.get(`/dishes?${PARIS_VIEW}`)).status).toBe(200);
  expect(await again.stop()).toEqual({ code: 0, output: expect.not.stringContaining("under way") });
  const [{ left }] = await site.inspect(({ database }) =>
    rowsOf(database.db, sql`select count(*) as left from meets where state = 'open'`),
  );
  expect(left).toBeGreaterThan(5000);
});
