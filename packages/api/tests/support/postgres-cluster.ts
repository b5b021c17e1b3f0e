import { execFile, execFileSync } from "node:child_process";
import { chownSync, existsSync, mkdirSync, mkdtempSync } from "node:fs";
import { rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";
import pg from "pg";
import { findPostgres } from "../../../../scripts/programs.mjs";
import { freePort } from "./free-port";

/** PostgreSQL refuses to run as root. */
function clusterOwner() {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string) => Number(execFileSync("id", [flag, "nobody"], { encoding: "utf8" }));
  return { uid: id("-u"), gid: id("-g") };
}

export async function runSql(url: string, statement: string) {
  const client = new pg.Client(url);
  await client.connect();
  try {
    return (await client.query(statement)).rows;
  } finally {
    await client.end();
  }
}

export interface ClusterOptions {
  /** Kept after `stop`, and reused. Without it the cluster lives in a temporary folder. */
  folder?: string;
  /** Server settings, such as `{ fsync: "off" }`. */
  settings?: Record<string, string | number>;
}

export type Cluster = Awaited<ReturnType<typeof startCluster>>;

/** A PostgreSQL server of the caller's own, on a free loopback port. */
export async function startCluster({ folder, settings }: ClusterOptions = {}) {
  const pgCtl = findPostgres();
  if (!pgCtl) throw new Error("PostgreSQL is not installed.");
  const owner = clusterOwner();
  const home = folder ?? mkdtempSync(path.join(tmpdir(), "dish-postgres-"));
  mkdirSync(home, { recursive: true });
  if (owner) chownSync(home, owner.uid, owner.gid);
  const data = path.join(home, "data");
  const port = await freePort();
  const options = Object.entries({
    port,
    listen_addresses: "127.0.0.1",
    unix_socket_directories: "''",
    ...settings,
  })
    .map(([name, value]) => `-c ${name}=${value}`)
    .join(" ");

  async function control(...args: string[]) {
    await promisify(execFile)(pgCtl as string, ["-D", data, ...args], { ...owner, cwd: home });
  }
  const resume = () => control("start", "-l", path.join(home, "log"), "-o", options);
  const halt = (mode: "fast" | "immediate" = "fast") => control("stop", "-m", mode);
  const urlOf = (database: string) => `postgres://postgres@127.0.0.1:${port}/${database}`;

  if (!existsSync(data)) {
    await control("initdb", "-o", "-U postgres -A trust -E UTF8 --locale=C.UTF-8 --no-sync");
  }
  await resume();

  return {
    urlOf,
    halt,
    resume,
    /** Returns the new, empty database's address. */
    async createDatabase(name: string) {
      await runSql(urlOf("postgres"), `create database ${name}`);
      return urlOf(name);
    },
    async stop() {
      await halt(folder ? "fast" : "immediate");
      if (!folder) await rm(home, { recursive: true });
    },
  };
}
