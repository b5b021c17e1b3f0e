import { spawn, spawnSync } from "node:child_process";
import { once } from "node:events";
import { mkdirSync } from "node:fs";
import { tmpdir } from "node:os";

// A mount namespace of its own needs no privilege, and takes the disk with it when it ends.
const mountThen = (command: string, folder: string, megabytes: number) => [
  ...["--user", "--map-root-user", "--mount", "sh", "-c"],
  `mount -t tmpfs -o size=${megabytes}m tmpfs "$0" && ${command}`,
  folder,
];

export const canMount = spawnSync("unshare", mountThen("true", tmpdir(), 1)).status === 0;
if (!canMount) console.warn("Skipped: the tests on a full disk, as no tmpfs can be mounted here.");

/** Gives the path by which other processes reach it. */
export async function mountSmallDisk(folder: string, megabytes: number) {
  mkdirSync(folder);
  const holder = spawn("unshare", mountThen("echo mounted && exec cat", folder, megabytes));
  await once(holder.stdout, "data");
  return { path: `/proc/${holder.pid}/root${folder}`, unmount: () => void holder.stdin.end() };
}
