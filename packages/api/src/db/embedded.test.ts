import { once } from "node:events";
import fs from "node:fs";
import net from "node:net";
import { tempPaths } from "@dish/api/tests/support/temp-folder";
import { sql } from "drizzle-orm";
import { afterAll, beforeAll, expect, it, vi } from "vitest";
import type { Database } from "./database";
import { openEmbeddedDatabase } from "./embedded";
import { onlyRow, rowsOf } from "./rows";

const tempPath = tempPaths();
const fsync = vi.spyOn(fs, "fsyncSync");
let database: Database;

const run = (statement: string) => database.db.execute(sql.raw(statement));
const numberFrom = async (expression: string) =>
  onlyRow(await rowsOf<{ value: number }>(database.db, sql.raw(`select ${expression} as value`)))
    .value;

beforeAll(async () => {
  // What a first start that was killed leaves behind.
  fs.mkdirSync(tempPath("database.new"));
  fs.writeFileSync(tempPath("database.new", "PG_VERSION"), "half made");
  database = await openEmbeddedDatabase({ folder: tempPath("database"), upkeepEveryMs: 100 });
}, 60_000);
afterAll(async () => {
  await database.close();
  fsync.mockRestore();
});

it("syncs every file of a new folder before using it", () => {
  const files = fs.readdirSync(tempPath("database", "base"), { recursive: true });
  expect(fsync.mock.calls.length).toBeGreaterThan(files.length / 2);
  expect(fs.readdirSync(tempPath())).toEqual(["database"]);
});

it("syncs the log to disk before a commit returns", async () => {
  await run("create table notes (body text)");
  const logFolder = tempPath("database", "pg_wal");
  const logFiles = fs.readdirSync(logFolder).map((name) => fs.statSync(`${logFolder}/${name}`).ino);
  const synced: number[] = [];

  await database.db.transaction(async (tx) => {
    await tx.execute(sql`insert into notes values ('kept')`);
    fsync.mockImplementationOnce((descriptor) => void synced.push(fs.fstatSync(descriptor).ino));
  });

  expect(synced).toHaveLength(1);
  expect(logFiles).toContain(synced[0]);
});

it("vacuums, so a table that is rewritten again and again stops growing", async () => {
  await run(
    "create table churn as select n, repeat('x', 200) as body from generate_series(1, 2000) n",
  );
  const firstSize = await numberFrom("pg_relation_size('churn')");
  const vacuums = () => numberFrom("pg_stat_get_vacuum_count('churn'::regclass)");

  for (let round = 0; round < 8; round++) {
    const before = await vacuums();
    await run("update churn set n = n + 1");
    await vi.waitFor(async () => expect(await vacuums()).toBeGreaterThan(before), 10_000);
  }

  expect(await numberFrom("pg_relation_size('churn')")).toBeLessThan(firstSize * 3);
});

it("checkpoints, so that its log can be reused", async () => {
  await run("create table later as select 1 as n");
  const written = await numberFrom("(pg_current_wal_lsn() - '0/0')::int8");
  await vi.waitFor(async () => {
    const checkpoint = await numberFrom("((pg_control_checkpoint()).redo_lsn - '0/0')::int8");
    expect(checkpoint).toBeGreaterThanOrEqual(written);
  }, 10_000);
});

it("lets a crowd of new connections in between two slow queries", async () => {
  let queries = 0;
  const acceptedAt = new Set<number>();
  const server = net.createServer((socket) => {
    acceptedAt.add(queries);
    socket.destroy();
  });
  await once(server.listen(tempPath("socket")), "listening");
  let isOver = false;
  const crowd = Array.from({ length: 12 }, () => once(net.connect(tempPath("socket")), "close"));
  Promise.all(crowd).then(() => {
    isOver = true;
  });
  for (; !isOver; queries++) await run("select pg_sleep(0.02)");
  server.close();
  expect(acceptedAt.size).toBeLessThan(3);
});
