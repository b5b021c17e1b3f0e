import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";
import { withPlatform } from "@dish/api/cli/with-platform";
import type { Platform } from "@dish/api/platform/platform";
import { readSettings } from "@dish/api/platform/settings";
import { createClient } from "@dish/api/tests/support/client";
import { createIssuer } from "@dish/api/tests/support/issuer";
import { type Cluster, startCluster } from "@dish/api/tests/support/postgres-cluster";
import { tempPaths } from "@dish/api/tests/support/temp-folder";
import { afterAll, expect } from "vitest";
import { canRun, findPostgres } from "../../scripts/programs.mjs";
import { type Env, killLeftovers, runCommand, startServerProcess } from "./command";

export const hasPostgres = canRun("The fault tests on PostgreSQL", "PostgreSQL", findPostgres());
export const databaseKinds = hasPostgres ? ["embedded", "postgres"] : ["embedded"];

const SECRET = "the secret that the test servers share";

export type Site = Awaited<ReturnType<typeof createSite>>;
export type Person = Awaited<ReturnType<typeof signUp>>;

export const tempPath = tempPaths();

let cluster: Promise<Cluster> | undefined;
afterAll(async () => {
  await killLeftovers();
  await (await cluster)?.stop();
});

/** This test file's own PostgreSQL, started when it is first wanted. */
export function ownCluster() {
  cluster ??= startCluster();
  return cluster;
}

export async function listenOnLoopback(handler: RequestListener, port = 0) {
  const server = createServer(handler).listen(port, "127.0.0.1").unref();
  await once(server, "listening");
  return { server, url: `http://127.0.0.1:${(server.address() as AddressInfo).port}` };
}

const provider = await listenOnLoopback(({ url }, response) =>
  response.end(
    JSON.stringify(url === "/keys" ? issuer.jwks : { jwks_uri: `${provider.url}/keys` }),
  ),
);
const issuer = await createIssuer(provider.url);
const { keys: _, ...listedProvider } = issuer.provider;

export async function signUp(url: string, subject: string = randomUUID()) {
  const { token, user } = await createClient(url).ok("POST", "/auth/session", {
    idToken: await issuer.idToken({ sub: subject }),
    signUp: { birthDate: "1990-05-17", displayName: "Test diner" },
  });
  return {
    id: user.id,
    token,
    ...createClient(url, token),
    at: (other: string) => createClient(other, token),
  };
}

/**
 * An operator's set-up: an empty database and folder, a sign-in provider, and the real command.
 * By default it is on PostgreSQL if there is one, where a new database is ready sooner.
 */
export async function createSite(kind = databaseKinds.at(-1), settings: Env = {}) {
  const name = `site_${randomUUID().slice(0, 8)}`;
  const env: Env = {
    DATA_DIR: tempPath(name),
    LOG_LEVEL: "info",
    OIDC_PROVIDERS: JSON.stringify([listedProvider]),
    ...(kind === "postgres" && {
      DATABASE_URL: await (await ownCluster()).createDatabase(name),
      SECRET,
    }),
    ...settings,
  };
  const run = (...args: string[]) => runCommand(args, env);

  /** Runs a command that must succeed, and gives what it printed. */
  async function succeed(...args: string[]) {
    const { code, output } = await run(...args);
    expect(code, output).toBe(0);
    return output;
  }

  return {
    env,
    run,
    succeed,
    start: (args = ["serve"], more: Env = {}) => startServerProcess(args, { ...env, ...more }),
    /** On the embedded database, stop the server first. */
    inspect: <Result>(work: (platform: Platform) => Promise<Result>) =>
      withPlatform({ settings: readSettings(env) }, work),
  };
}

/** Starts a server on a port that it keeps over restarts, with a moderator signed in. */
export async function openSite(site: Site, args = ["serve"]) {
  const first = await site.start(args);
  const moderator = await signUp(first.url);
  const start = () => site.start(args, { PORT: new URL(first.url).port });
  await site.succeed("moderator", "add", moderator.id);
  return { server: first, start, moderator };
}
