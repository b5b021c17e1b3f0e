import { expect, test, vi } from "vitest";
import { picture } from "../support/pictures";
import { startTestServer } from "../support/server";

const server = await startTestServer();

test("a long answer is compressed for whoever accepts that, and a short one never", async () => {
  const person = await server.signUp();
  for (let count = 0; count < 12; count++) await server.addPlace({ name: `Kitchen ${count}` });
  const search = (encoding: string) =>
    person.send("GET", "/places?q=kitchen&lat=48.85&lng=2.35", undefined, {
      "Accept-Encoding": encoding,
    });
  const plain = await search("identity");
  expect(plain.headers.get("Content-Encoding")).toBeNull();

  // Setting up kept the server busy, and a busy one does not compress.
  await vi.waitFor(
    async () => {
      const { headers, body } = await search("gzip");
      expect([headers.get("Content-Encoding"), body]).toEqual(["gzip", plain.body]);
    },
    { interval: 500, timeout: 20_000 },
  );
  expect((await person.get("/health")).headers.get("Content-Encoding")).toBeNull();
});

test("a photo is not sent twice, and its tag opens nothing", async () => {
  const { url } = (await (await server.signUp()).sendFile(await picture())).body;
  const headers = { "If-None-Match": (await fetch(url)).headers.get("ETag") };
  const again = await fetch(url, { headers });
  expect([again.status, again.headers.get("Cache-Control")]).toEqual([
    304,
    expect.stringContaining("private"),
  ]);
  expect((await fetch(url.split("?")[0], { headers })).status).toBe(404);
});
