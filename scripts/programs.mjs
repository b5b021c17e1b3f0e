import { existsSync, readdirSync } from "node:fs";
import path from "node:path";

const DEBIAN_POSTGRES = "/usr/lib/postgresql";

/**
 * @param {string[]} names
 * @param {string[]} otherFolders Searched after PATH.
 */
function findProgram(names, otherFolders = []) {
  const suffix = process.platform === "win32" ? ".exe" : "";
  return [...(process.env.PATH ?? "").split(path.delimiter), ...otherFolders]
    .flatMap((folder) => names.map((name) => path.join(folder, name + suffix)))
    .find((file) => existsSync(file));
}

/** The path of `pg_ctl`, which Debian keeps off PATH. */
export function findPostgres() {
  const versions = existsSync(DEBIAN_POSTGRES) ? readdirSync(DEBIAN_POSTGRES) : [];
  return findProgram(
    ["pg_ctl"],
    versions.reverse().map((version) => path.join(DEBIAN_POSTGRES, version, "bin")),
  );
}

/** The headless shell first, since it builds no browser window for each page. */
export function findChromium() {
  const names = ["chromium-headless-shell", "chromium", "chromium-browser", "google-chrome"];
  return process.env.CHROMIUM ?? findProgram(names);
}

/** SeaweedFS, which is the S3-compatible store of the tests. */
export function findSeaweed() {
  return findProgram(["weed"]);
}

export function findCaddy() {
  return findProgram(["caddy"]);
}

/**
 * Whether a suite can run. One whose program is missing is named as skipped, and fails under CI.
 * @param {string} suite
 * @param {string} program
 * @param {string | undefined} found
 */
export function canRun(suite, program, found) {
  if (found) return true;
  if (process.env.CI) throw new Error(`${suite} need ${program}, which is not installed.`);
  console.warn(`Skipped: ${suite} need ${program}, which is not installed.`);
  return false;
}
