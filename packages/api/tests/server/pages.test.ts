import { createHash } from "node:crypto";
import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import { startServer } from "@dish/api/server/start-server";
import { afterAll, expect, it } from "vitest";
import { precompress } from "../../../../scripts/precompress.mjs";
import { startTestServer } from "../support/server";
import { tempPaths } from "../support/temp-folder";

const INLINE_SCRIPT = "self.pieces.push(1)";
const BUNDLE = "console.log('the app');".repeat(100);
const FINGERPRINT = Array(32).fill("AB").join(":");

const tempPath = tempPaths();
for (const [file, content] of Object.entries({
  secret: "not a page",
  "app/index.html": "the app",
  "app/assets/entry-1a2b.js": BUNDLE,
  "website/index.html": `home<script>${INLINE_SCRIPT}</script>${" ".repeat(2000)}`,
  "website/office.html": "the office",
  "website/office/data.txt": "a folder with a page's name",
  "website/dish.html": "a dish",
  "website/meet.html": "a meet",
  "website/friend.html": "a friend",
  "website/account.html": "a page with a route's name",
  "website/404.html": "no such page",
})) {
  mkdirSync(path.dirname(tempPath(file)), { recursive: true });
  writeFileSync(tempPath(file), content);
}
await precompress(tempPath());

const { platform } = await startTestServer();
platform.site.mapStyleUrl = "https://maps.test/style.json?key=1";
const server = await startServer(platform, {
  sweepEveryMs: null,
  folders: { app: tempPath("app"), website: tempPath("website") },
  settings: {
    EXTRA_ORIGINS: ["https://tiles.test"],
    APPLE_APP_ID: "TEAM123456.test.app",
    ANDROID_PACKAGE: "test.app",
    ANDROID_FINGERPRINTS: [FINGERPRINT],
  },
});
afterAll(server.stop);

const visit = (address: string, headers = {}) =>
  fetch(server.origin + address, { headers: { Accept: "text/html", ...headers } });

it.each([
  ["/app", 200, "the app"],
  ["/app/dish/12?from=map", 200, "the app"],
  ["/office", 200, "the office"],
  ["/office/", 200, "the office"],
  ["/dish/12", 200, "a dish"],
  ["/meet/12", 200, "a meet"],
  ["/friend/a-token", 200, "a friend"],
  ["/dish/12/more", 404, "no such page"],
  ["/app/assets/entry-gone.js", 404, "no such page"],
  ["/app/..%2Fsecret", 404, '"not_found"'],
  ["/account", 401, '"unauthenticated"'],
])("answers %s with %i", async (address, status, text) => {
  const response = await visit(address);
  expect([response.status, await response.text()]).toEqual([status, expect.stringContaining(text)]);
});

it("answers an API client's unknown address with a problem", async () => {
  for (const method of ["GET", "POST"]) {
    const response = await fetch(`${server.origin}/nowhere`, { method });
    expect(await response.json()).toMatchObject({ status: 404, code: "not_found" });
  }
});

it("lets a page run only its own scripts, and call only the origins it needs", async () => {
  const policy = (await visit("/")).headers.get("Content-Security-Policy")?.split("; ");
  const hash = createHash("sha256").update(INLINE_SCRIPT).digest("base64");
  const own = `${server.origin} ${server.origin.replace("http", "ws")}`;
  expect(policy).toEqual(
    expect.arrayContaining([
      `script-src 'self' 'sha256-${hash}'`,
      `connect-src 'self' blob: data: ${own} https://issuer.test https://maps.test https://tiles.test`,
      "frame-ancestors 'none'",
    ]),
  );
});

it("gives no other origin leave to call the API", async () => {
  const { headers } = await visit("/health", { Origin: "https://other.test" });
  expect(headers.get("Access-Control-Allow-Origin")).toBeNull();
});

it.each(["br", "gzip"])("sends a bundle as %s, to be kept for good", async (encoding) => {
  const response = await visit("/app/assets/entry-1a2b.js", {
    "Accept-Encoding": encoding,
  });
  expect(Object.fromEntries(response.headers)).toMatchObject({
    "content-encoding": encoding,
    "cache-control": expect.stringContaining("immutable"),
  });
  expect(await response.text()).toBe(BUNDLE);
});

it("has a page checked at every visit, and sends it again only if it changed", async () => {
  const { headers } = await visit("/office");
  expect(headers.get("Cache-Control")).toBe("no-cache");
  expect((await visit("/office", { "If-None-Match": headers.get("ETag") })).status).toBe(304);
});

it("tells iOS and Android that shared links belong to the app", async () => {
  const apple = await (await visit("/.well-known/apple-app-site-association")).json();
  expect(apple.applinks.details).toEqual([
    {
      appIDs: ["TEAM123456.test.app"],
      components: [{ "/": "/dish/*" }, { "/": "/meet/*" }, { "/": "/friend/*" }],
    },
  ]);
  expect(await (await visit("/.well-known/assetlinks.json")).json()).toMatchObject([
    { target: { package_name: "test.app", sha256_cert_fingerprints: [FINGERPRINT] } },
  ]);
});
