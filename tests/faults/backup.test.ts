import { execFileSync } from "node:child_process";
import { existsSync, mkdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import { rowsOf } from "@dish/api/db/rows";
import { tableNames } from "@dish/api/db/tables";
import { sql } from "drizzle-orm";
import { beforeAll, describe, expect, it } from "vitest";
import { auditAfter } from "../support/audit";
import { PARIS_VIEW, publishReview } from "../support/content";
import {
  createSite,
  hasPostgres,
  openSite,
  type Person,
  type Site,
  signUp,
  tempPath,
} from "../support/site";
import { startTraffic, type Traffic } from "../support/traffic";

const DEMO = ["demo", "--empty"];

const archive = tempPath("backup.tar.gz");
let original: Site;
let url: string;
let moderator: Person;
let traffic: Traffic;
let pins: unknown[];
let saved: Awaited<ReturnType<typeof contentsOf>>;

beforeAll(async () => {
  original = await createSite("embedded");
  const opened = await openSite(original, DEMO);
  ({ moderator } = opened);
  ({ url } = opened.server);
  traffic = await startTraffic(url, moderator);
  await traffic.progress(200);
  await traffic.stop();
  pins = await moderator.items(`/dishes?${PARIS_VIEW}`);
  await opened.server.stop();
  await original.succeed("backup", archive);
  saved = await contentsOf(original);
});

/** Every row of every table, and the secret. */
function contentsOf(site: Site) {
  return site.inspect(async ({ database: { db }, secret }) => {
    const rows: Record<string, string[]> = {};
    for (const table of await tableNames(db)) {
      const query = sql`select to_json(t)::text as row from ${sql.identifier(table)} as t`;
      rows[table] = (await rowsOf<{ row: string }>(db, query)).map(({ row }) => row).sort();
    }
    return { rows, secret };
  });
}

async function expectSameService(site: Site) {
  expect(await contentsOf(site)).toEqual(saved);
  await auditAfter(traffic, site);
}

/** The archive after `change` has been made to its unpacked files. */
function repacked(name: string, change: (folder: string) => void) {
  const folder = tempPath(name);
  mkdirSync(folder);
  execFileSync("tar", ["-xzf", archive, "-C", folder]);
  change(folder);
  execFileSync("tar", ["-czf", `${folder}.tar.gz`, "-C", folder, "."]);
  return `${folder}.tar.gz`;
}

it("restores rows, photos and the secret into a new folder, where life goes on", async () => {
  const site = await createSite("embedded");
  await site.succeed("restore", archive);
  await expectSameService(site);

  await site.start(DEMO, { PORT: new URL(url).port });
  expect(await moderator.items(`/dishes?${PARIS_VIEW}`)).toEqual(pins);
  const { id } = await publishReview(await signUp(url), moderator);
  expect((await moderator.items("/moderation/log"))[0].targetId).toBe(id);
});

it("makes an archive that only its owner can read, and never overwrites one", async () => {
  expect(statSync(archive).mode & 0o077).toBe(0);
  expect(await original.run("backup", archive)).toEqual({
    code: 1,
    output: expect.stringContaining("already exists"),
  });
});

it("refuses a database that is not empty", async () => {
  expect(await original.run("restore", archive)).toEqual({
    code: 1,
    output: expect.stringContaining("not empty"),
  });
  expect(await contentsOf(original)).toEqual(saved);
});

it.each<[string, (bytes: Buffer) => Uint8Array]>([
  ["cut short", (bytes) => bytes.subarray(0, -20)],
  [
    "changed in one bit",
    (bytes) => bytes.map((byte, at) => (at === bytes.length >> 1 ? byte ^ 1 : byte)),
  ],
  ["empty", () => Buffer.alloc(0)],
  ["not an archive", () => Buffer.from("name,lat,lng")],
])("changes nothing with a file that is %s", async (name, damage) => {
  const site = await createSite("embedded");
  writeFileSync(tempPath(name), damage(readFileSync(archive)));
  expect(await site.run("restore", tempPath(name))).toEqual({
    code: 1,
    output: expect.stringContaining("not a whole backup"),
  });
  expect(existsSync(site.env.DATA_DIR)).toBe(false);
});

it("leaves the database empty when rows turn out to be missing", async () => {
  const site = await createSite("embedded");
  const lacking = repacked("lacking", (folder) =>
    writeFileSync(`${folder}/tables/users.jsonl`, ""),
  );
  expect(await site.run("restore", lacking)).toEqual({
    code: 1,
    output: expect.stringContaining("Nothing was restored"),
  });
  await site.succeed("restore", archive);
  await expectSameService(site);
});

it("names the version that can restore a backup from a later release", async () => {
  const newer = repacked("newer", (folder) => {
    const manifest = JSON.parse(readFileSync(`${folder}/manifest.json`, "utf8"));
    writeFileSync(
      `${folder}/manifest.json`,
      JSON.stringify({ ...manifest, schema: manifest.schema + 1, version: "9.0.0" }),
    );
  });
  expect((await (await createSite("embedded")).run("restore", newer)).output).toContain(
    "with version 9.0.0",
  );
});

describe.runIf(hasPostgres)("with PostgreSQL", () => {
  it("moves there from the embedded database, and back", async () => {
    const postgres = await createSite("postgres", { SECRET: saved.secret });
    await postgres.succeed("restore", archive);
    await expectSameService(postgres);

    await postgres.succeed("backup", tempPath("postgres.tar.gz"));
    const embedded = await createSite("embedded", { SECRET: saved.secret });
    await embedded.succeed("restore", tempPath("postgres.tar.gz"));
    await expectSameService(embedded);
  });

  it("refuses another secret, and says where the right one is", async () => {
    const { code, output } = await (await createSite("postgres")).run("restore", archive);
    expect([code, output]).toEqual([1, expect.stringContaining(`tar -xOf ${archive} secret`)]);
    expect(execFileSync("tar", ["-xOf", archive, "secret"], { encoding: "utf8" })).toBe(
      saved.secret,
    );
  });
});
