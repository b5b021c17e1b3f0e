import type { TestProject } from "vitest/node";
import { startTestCluster } from "./test-cluster";

export default async function setup(project: TestProject) {
  const { clusterUrl, stop } = await startTestCluster();
  project.provide("template", { clusterUrl });
  return stop;
}
