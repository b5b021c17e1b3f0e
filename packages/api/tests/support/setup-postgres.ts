import { openPostgresDatabase } from "@dish/api/db/postgres";
import type { TestProject } from "vitest/node";
import { startCluster } from "./postgres-cluster";

export default async function setup(project: TestProject) {
  const cluster = await startCluster({ settings: { fsync: "off", max_connections: 300 } });
  try {
    await (await openPostgresDatabase(await cluster.createDatabase("migrated"))).close();
  } catch (error) {
    await cluster.stop();
    throw error;
  }
  project.provide("template", { clusterUrl: cluster.urlOf("postgres"), name: "migrated" });
  return cluster.stop;
}
