import { randomUUID } from "node:crypto";
import { openPostgresDatabase } from "@dish/api/db/postgres";
import { runSql, startCluster } from "./postgres-cluster";

const TEMPLATE = "migrated";

/** PostgreSQL's usual folder. A query costs less through a socket there than over TCP. */
const SOCKETS = process.platform === "win32" ? undefined : "/tmp";

/** Nothing in it has to outlive a crash. */
const SETTINGS = {
  fsync: "off",
  full_page_writes: "off",
  wal_level: "minimal",
  max_wal_senders: 0,
  max_connections: 300,
  ...(SOCKETS && { unix_socket_directories: SOCKETS }),
};

/** A cluster for one run of a suite, with a migrated database for each file to copy. */
export async function startTestCluster() {
  const cluster = await startCluster({ settings: SETTINGS });
  try {
    await (await openPostgresDatabase(await cluster.createDatabase(TEMPLATE))).close();
  } catch (error) {
    await cluster.stop();
    throw error;
  }
  const url = new URL(cluster.urlOf("postgres"));
  if (SOCKETS) url.hostname = encodeURIComponent(SOCKETS);
  return { clusterUrl: url.href, stop: cluster.stop };
}

/** Returns the new, empty database's address. */
export async function createDatabaseIn(clusterUrl: string, { migrated = true } = {}) {
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  await runSql(clusterUrl, `create database ${name} template ${migrated ? TEMPLATE : "template0"}`);
  return new URL(name, clusterUrl).href;
}
