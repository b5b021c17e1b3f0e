import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { existsSync } from "node:fs";
import { get } from "node:http";
import { freePort } from "@dish/api/tests/support/free-port";
import { picture } from "@dish/api/tests/support/pictures";
import { describe, expect, it } from "vitest";
import { runCommand } from "../support/command";
import { createSite, databaseKinds, listenOnLoopback, signUp, tempPath } from "../support/site";

const DEMO = ["demo", "--empty"];

/** One or two plain lines, with no stack. */
const refusal = (words: string) => ({
  code: 1,
  output: expect.stringMatching(new RegExp(`^(?![^]*\\n +at )[^]*${words}`)),
});

async function statusFor(url: string, Host: string) {
  const [response] = await once(get(`${url}/health`, { headers: { Host } }), "response");
  return response.resume().statusCode;
}

describe.each(databaseKinds)("on %s", (kind) => {
  it("keeps the demo, and its --reset, off the real service's data", async () => {
    const site = await createSite(kind);
    const server = await site.start();
    const person = await signUp(server.url);
    expect(await person.ok("GET", "/server-info")).toMatchObject({
      demo: null,
      billing: "none",
      providers: [{ name: "Test" }],
    });
    expect((await person.get("/demo-provider/.well-known/openid-configuration")).status).toBe(404);
    await server.stop();

    expect(await site.run("demo", "--reset")).toEqual(refusal("belongs to the real service"));
    expect(await site.succeed("moderator", "add", person.id)).toBe(
      "Test diner is now a moderator.\n",
    );
  });

  it("keeps `serve` off the demo's data, which --reset empties", async () => {
    const site = await createSite(kind);
    const server = await site.start(DEMO);
    const person = await signUp(server.url);
    const { url } = (await person.sendFile(await picture())).body;
    await server.stop();
    expect(await site.run("serve")).toEqual(refusal("belongs to the demo"));

    const again = await site.start([...DEMO, "--reset"], { PORT: new URL(server.url).port });
    expect((await person.get("/account")).status).toBe(401);
    expect((await fetch(url)).status).toBe(404);
    await again.stop();
    expect(await site.run("serve")).toEqual(refusal("belongs to the demo"));
  });
});

it("refuses a second server or a reset on a folder in use, until its user is killed", async () => {
  const site = await createSite("embedded");
  const server = await site.start();
  const { id } = await signUp(server.url);
  for (const args of [["serve"], ["demo", "--reset"]]) {
    expect(await site.run(...args)).toEqual(refusal("Another process is using"));
  }
  expect(await site.run("moderator", "add", "--demo", id)).toEqual(refusal("belongs to the real"));
  await server.kill();
  await site.succeed("moderator", "add", id);
  expect(await site.succeed("moderator", "remove", id)).toContain("no longer a moderator");
  expect(await site.run("moderator", "add", randomUUID())).toEqual(refusal("No open account"));
});

it("answers as a demo only to a loopback Host, unless --lan is given", async () => {
  const site = await createSite();
  const hosts = ["localhost:3000", "127.0.0.1", "192.168.1.20:3000", "rebound.example"];
  for (const [flags, statuses] of [
    [[], [200, 200, 403, 403]],
    [["--lan"], [200, 200, 200, 403]],
  ]) {
    const server = await site.start([...DEMO, ...flags], { HOST: "127.0.0.1" });
    expect(await Promise.all(hosts.map((host) => statusFor(server.url, host)))).toEqual(statuses);
    await server.stop();
  }
});

it("names the setting that stops it, before it makes anything", async () => {
  const { env } = await createSite("embedded");
  const nowhere = `postgres://me:private-password@127.0.0.1:${await freePort()}/dishes`;
  const cases = [
    [["serve"], { OIDC_PROVIDERS: "" }, "OIDC_PROVIDERS"],
    [["serve"], { PORT: "eighty" }, "PORT: must be a whole number"],
    [
      ["serve"],
      { DATABASE_URL: nowhere, SECRET: randomUUID() },
      "Check DATABASE_URL: connect ECONNREFUSED [\\d.:]+\\n$",
    ],
    [["demo"], { HOST: "0.0.0.0" }, "HOST must be a loopback address"],
    [["moderator", "add", "maya"], {}, "not an account id"],
    [["backup", tempPath("none.tar.gz")], {}, "There is no data in"],
  ];
  for (const [args, settings, words] of cases) {
    expect(await runCommand(args, { ...env, ...settings })).toEqual(refusal(words));
  }
  expect(existsSync(env.DATA_DIR)).toBe(false);
});

it("says when its port is taken", async () => {
  const { url } = await listenOnLoopback(() => {});
  const site = await createSite(undefined, { PORT: new URL(url).port });
  expect(await site.run("serve")).toEqual(refusal("Check HOST and PORT: listen EADDRINUSE"));
});
