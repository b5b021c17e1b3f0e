import { startTestCluster } from "@dish/api/tests/support/test-cluster";
import { findPostgres } from "../../scripts/programs.mjs";

/** Each file's server runs on PostgreSQL where it is installed, since that takes less work. */
export default async function globalSetup() {
  if (!findPostgres()) return undefined;
  const { clusterUrl, stop } = await startTestCluster();
  process.env.E2E_CLUSTER_URL = clusterUrl;
  return stop;
}
