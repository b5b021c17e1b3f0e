// Has a release make the fixtures: npx tsx tests/upgrade/make/main.ts <its installed checkout>
import { execFileSync } from "node:child_process";
import * as fs from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { brotliCompressSync, constants } from "node:zlib";
import { createIssuer } from "../../../packages/api/tests/support/issuer";
import { startCluster } from "../../../packages/api/tests/support/postgres-cluster";
import { findPostgres } from "../../../scripts/programs.mjs";
import { fixturePath, ISSUER, PUBLIC_URL, sha256 } from "../support/fixture";
import { record } from "./record";
import { createStage } from "./stage";
import { tellStory } from "./story";

const WAL_SEGMENT = 16 * 1024 * 1024;
const WAL_PAGE = 8192;

const checkout = path.resolve(process.argv[2]);
const { version } = JSON.parse(fs.readFileSync(path.join(checkout, "package.json"), "utf8"));
const scratch = fs.mkdtempSync(path.join(tmpdir(), "dish-fixtures-"));
const DATA_DIR = path.join(scratch, "data");

const released = (file: string) => import(path.join(checkout, "packages/api/src", `${file}.ts`));

const run = (program: string, args: string[], env = {}) =>
  execFileSync(program, args, {
    cwd: checkout,
    env: { PATH: process.env.PATH, ...env },
    maxBuffer: 2 ** 30,
  });

const command = (args: string[], env: object) =>
  run(process.execPath, ["--import", "tsx", "packages/api/src/cli/main.ts", ...args], env);

function keep(name: string, bytes: Buffer | string) {
  const params = { [constants.BROTLI_PARAM_LGWIN]: 24, [constants.BROTLI_PARAM_QUALITY]: 10 };
  fs.writeFileSync(fixturePath(`${name}.br`, version), brotliCompressSync(bytes, { params }));
}

/** Blanks the part of the log that a start does not read, which is most of the folder's size. */
function trimLog(database: string) {
  const control = fs.readFileSync(path.join(database, "global/pg_control"));
  const [checkpoint, redo] = [32, 40].map((at) => Number(control.readBigUInt64LE(at)));
  for (const name of fs.readdirSync(path.join(database, "pg_wal"))) {
    const file = path.join(database, "pg_wal", name);
    if (!/^[0-9A-F]{24}$/.test(name)) continue;
    const start = Number.parseInt(name.slice(16), 16) * WAL_SEGMENT;
    if (start + WAL_SEGMENT <= redo || start > checkpoint + WAL_PAGE) {
      fs.rmSync(file);
      continue;
    }
    const bytes = fs.readFileSync(file);
    bytes.fill(0, WAL_PAGE, Math.max(WAL_PAGE, redo - (redo % WAL_PAGE) - start));
    bytes.fill(0, Math.min(WAL_SEGMENT, checkpoint + 2 * WAL_PAGE - start));
    fs.writeFileSync(file, bytes);
  }
}

/** The release's `serve`, with a clock that the story moves and a store that honours any receipt. */
async function serve<Result>(work: (origin: string, sweep) => Promise<Result>): Promise<Result> {
  const { withPlatform } = await released("cli/with-platform");
  const { claimDatabase } = await released("cli/purpose");
  const { readSettings } = await released("platform/settings");
  const { openIdIdentity } = await released("platform/identity");
  const { approveAtOnce } = await released("platform/receipts");
  const { startServer } = await released("server/start-server");
  const { sweep } = await released("services/sweep");
  const settings = readSettings({ DATA_DIR, PUBLIC_URL, LOG_LEVEL: "error" });
  return withPlatform({ settings }, async (opened) => {
    const identity = openIdIdentity([issuer.provider]);
    const platform = { ...opened, clock: stage.clock, identity, receiptVerifier: approveAtOnce };
    await claimDatabase(platform.database.db, "serve");
    const { origin, stop } = await startServer(platform, { sweepEveryMs: null });
    return work(origin, () => sweep(platform)).finally(stop);
  });
}

const issuer = await createIssuer(ISSUER);
const stage = createStage(issuer);

const places = path.join(import.meta.dirname, "places.csv");
command(["import-places", places], { DATA_DIR });
const moderator = await serve((origin) => stage.at(origin).signUp("Morgan"));
command(["moderator", "add", moderator.id], { DATA_DIR });
const recorded = await serve(async (origin, sweep) => {
  await tellStory(stage.at(origin), sweep);
  await sweep();
  return record(stage.at(origin));
});

const secret = fs.readFileSync(path.join(DATA_DIR, "secret"), "utf8");
const migrations = path.join(checkout, "packages/api/migrations");
fs.mkdirSync(fixturePath("", version), { recursive: true });
keep(
  "recording.json",
  JSON.stringify({
    commit: run("git", ["rev-parse", "HEAD"]).toString().trim(),
    secret,
    migrations: Object.fromEntries(
      fs
        .readdirSync(migrations)
        .filter((name) => name.endsWith(".sql"))
        .map((name) => [name, sha256(fs.readFileSync(path.join(migrations, name)))]),
    ),
    ...recorded,
  }),
);

const backup = fixturePath("backup.tar.gz", version);
fs.rmSync(backup, { force: true });
command(["backup", backup], { DATA_DIR });

const cluster = await startCluster();
try {
  const DATABASE_URL = await cluster.createDatabase("released");
  command(["restore", backup], { DATABASE_URL, SECRET: secret, DATA_DIR: `${DATA_DIR}-photos` });
  const pgDump = path.join(path.dirname(fs.realpathSync(findPostgres())), "pg_dump");
  const dump = run(pgDump, ["--inserts", "--no-owner", DATABASE_URL]).toString();
  // Lines that only psql understands.
  keep("postgres.sql", dump.replace(/^\\(un)?restrict .*$/gm, ""));
} finally {
  await cluster.stop();
}

trimLog(path.join(DATA_DIR, "database"));
keep("data-folder.tar", run("tar", ["-c", "--sort=name", "-C", DATA_DIR, "."]));
fs.rmSync(scratch, { recursive: true });
