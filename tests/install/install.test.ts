import { execFile } from "node:child_process";
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { pathToFileURL } from "node:url";
import { promisify } from "node:util";
import { createClient } from "@dish/api/tests/support/client";
import { demoIdToken } from "@dish/api/tests/support/demo-sign-in";
import { expect, it } from "vitest";
import { root } from "../../scripts/run.mjs";
import { startServerProcess } from "../support/command";
import { HEIC_PHOTO, PARIS_VIEW } from "../support/content";
import { tempPath } from "../support/site";

const TIMEOUT_MS = 900_000;
const BUILD_TOOLS = [
  "typescript",
  "tsx",
  "tsdown",
  "esbuild",
  "expo",
  "metro",
  "next",
  "react",
  "vitest",
  "drizzle-kit",
];

/** As from a shell of its own: what this npm and this test runner have set must not reach it. */
async function npm(folder: string, ...args: string[]) {
  const own = /^(npm_(package|lifecycle|config_local_prefix)|NODE_ENV|VITEST|TEST$)/;
  const env = Object.fromEntries(Object.entries(process.env).filter(([name]) => !own.test(name)));
  await promisify(execFile)("npm", args, { cwd: folder, env, maxBuffer: 2 ** 26 });
}

/** Installs outside the checkout, and gives the command's path. */
async function install(name: string, source: string) {
  const folder = tempPath(name);
  mkdirSync(folder);
  writeFileSync(path.join(folder, "package.json"), "{}");
  await npm(folder, "install", "--no-audit", "--no-fund", "--prefer-offline", source);
  const installed = readdirSync(path.join(folder, "node_modules"));
  expect(installed.filter((name) => BUILD_TOOLS.includes(name))).toEqual([]);
  return path.join(folder, "node_modules", ".bin", "dish-rating-social");
}

async function expectPages(url: string) {
  for (const page of ["/", "/office", "/dish/1", "/meet/1", "/friend/1", "/app/", "/app/meets"]) {
    const response = await fetch(url + page);
    expect([page, response.status]).toEqual([page, 200]);
    const [, script] = /<script[^>]* src="([^"]+)"/.exec(await response.text()) ?? [];
    expect((await fetch(url + script)).headers.get("Content-Type")).toContain("javascript");
  }
  expect((await fetch(`${url}/app/maplibre-gl-worker.mjs`)).status).toBe(200);
}

it("lists at the root all that the server needs", () => {
  const needsOf = (folder: string) =>
    JSON.parse(readFileSync(path.join(root, folder, "package.json"), "utf8")).dependencies;
  const { "@dish/domain": _, ...needed } = {
    ...needsOf("packages/domain"),
    ...needsOf("packages/api"),
  };
  expect(needsOf(".")).toEqual(needed);
});

it.concurrent(
  "runs the whole demo from the tarball",
  async () => {
    mkdirSync(tempPath("packed"));
    await npm(root, "pack", "--pack-destination", tempPath("packed"));
    const command = await install(
      "from-tarball",
      tempPath("packed", ...readdirSync(tempPath("packed"))),
    );

    const { url, stop } = await startServerProcess(
      ["demo"],
      { DATA_DIR: tempPath("full") },
      command,
    );
    await expectPages(url);
    const { token } = await createClient(url).ok(
      "POST",
      "/auth/session",
      await demoIdToken(url, "camille"),
    );
    const camille = createClient(url, token);
    const [pin] = await camille.items(`/dishes?${PARIS_VIEW}`);
    expect((await fetch(pin.photoUrl)).status).toBe(200);
    expect((await camille.ok("GET", "/base-map/world")).features.length).toBeGreaterThan(0);
    expect((await camille.items("/cities?q=lyon"))[0].name).toBe("Lyon");
    if (HEIC_PHOTO) expect((await camille.sendFile(readFileSync(HEIC_PHOTO))).status).toBe(201);
    expect((await stop()).code).toBe(0);
  },
  TIMEOUT_MS,
);

it.concurrent(
  "serves the app and the website from a git URL",
  async () => {
    const command = await install("from-git", `git+${pathToFileURL(root).href.replace(/\/$/, "")}`);
    const { url, stop } = await startServerProcess(
      ["demo", "--empty"],
      { DATA_DIR: tempPath("empty") },
      command,
    );
    await expectPages(url);
    expect((await stop()).code).toBe(0);
  },
  TIMEOUT_MS,
);
