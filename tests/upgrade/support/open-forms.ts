import { once } from "node:events";
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { tmpdir } from "node:os";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { extract } from "tar";
import type { TestProject } from "vitest/node";
import { createClient } from "../../../packages/api/tests/support/client";
import { createIssuer } from "../../../packages/api/tests/support/issuer";
import {
  type Cluster,
  runSql,
  startCluster,
} from "../../../packages/api/tests/support/postgres-cluster";
import { type Env, killLeftovers, runCommand, startServerProcess } from "../../support/command";
import { fixturePath, ISSUER, PUBLIC_URL, readRecording, unpacked } from "./fixture";
import { forms } from "./forms";

declare module "vitest" {
  interface ProvidedContext {
    form: string;
    serverUrls: Record<string, string>;
    providerUrl: string;
    scratch: string;
  }
}

const COMMAND = fileURLToPath(new URL("../../../packages/api/src/cli/main.ts", import.meta.url));

/** It signs in anyone, at /token/<subject>. */
async function startProvider() {
  const { jwks, idToken, provider } = await createIssuer(ISSUER);
  const server = createServer(async ({ url: address = "" }, response) => {
    const [, route, sub] = address.split("/");
    if (route === "token") response.end(await idToken({ sub }));
    else response.end(JSON.stringify(route === "keys" ? jwks : { jwks_uri: `${url}/keys` }));
  });
  await once(server.listen(0, "127.0.0.1").unref(), "listening");
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const { keys: _, ...listed } = provider;
  return { url, listed };
}

/** Starts today's `serve` on each form of the release's data, as an operator would. */
export default async function openForms(project: TestProject) {
  const { now, secret } = readRecording();
  const scratch = mkdtempSync(path.join(tmpdir(), "dish-upgrade-"));
  const archive = path.join(scratch, "data-folder.tar");
  writeFileSync(archive, unpacked("data-folder.tar.br"));
  const provider = await startProvider();
  let cluster: Cluster | undefined;

  /** Each puts the data in place, and gives any further settings. */
  const prepare: Record<string, (env: Env) => Promise<Env>> = {
    async folder({ DATA_DIR }) {
      await extract({ file: archive, cwd: DATA_DIR });
      return {};
    },
    async postgres({ DATA_DIR }) {
      await extract({ file: archive, cwd: DATA_DIR }, ["./photos"]);
      cluster = await startCluster({ settings: { fsync: "off" } });
      const DATABASE_URL = await cluster.createDatabase("released");
      await runSql(DATABASE_URL, unpacked("postgres.sql.br").toString());
      return { DATABASE_URL, SECRET: secret };
    },
    async backup(env) {
      const restore = ["restore", fixturePath("backup.tar.gz")];
      const { code, output } = await runCommand(restore, env, COMMAND);
      if (code !== 0) throw new Error(`The backup was not restored:\n${output}`);
      return {};
    },
  };

  async function open(form: string) {
    const env = {
      DATA_DIR: path.join(scratch, form),
      PUBLIC_URL,
      OIDC_PROVIDERS: JSON.stringify([provider.listed]),
      LOG_LEVEL: "error",
      NODE_OPTIONS: `--import tsx --import ${new URL("preload.mjs", import.meta.url)}`,
      CLOCK_HELD_AT: now,
      PROVIDER_URL: provider.url,
    };
    mkdirSync(env.DATA_DIR);
    const settings = { ...env, ...(await prepare[form](env)) };
    const server = await startServerProcess(["serve"], settings, COMMAND);
    // Opening the app pays what an upgrade owes. Done first, it cannot fall between two reads.
    await createClient(server.url, readRecording().people.ana.token).ok(
      "GET",
      "/account/achievements",
    );
    return { form, ...server };
  }

  async function close() {
    await killLeftovers();
    await cluster?.stop();
    rmSync(scratch, { recursive: true });
  }

  const opening = forms.map(open);
  await Promise.allSettled(opening);
  const servers = await Promise.all(opening).catch(async (error) => {
    await close();
    throw error;
  });
  project.provide("serverUrls", Object.fromEntries(servers.map(({ form, url }) => [form, url])));
  project.provide("scratch", scratch);
  project.provide("providerUrl", provider.url);

  return async () => {
    await close();
    for (const { form, output } of servers) {
      if (!/"level":(50|60|"error"|"fatal")/.test(output())) continue;
      console.error(`The server on the ${form} logged errors:\n${output()}`);
      process.exitCode = 1;
    }
  };
}
