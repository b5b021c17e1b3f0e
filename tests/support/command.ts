import { spawn } from "node:child_process";
import { once } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import { fileURLToPath } from "node:url";
import { SETTING_NAMES } from "@dish/api/platform/settings";
import { freePort } from "@dish/api/tests/support/free-port";

/** A first start of the full demo draws all of its photos. */
const START_WITHIN_MS = 300_000;
const BUILT = fileURLToPath(new URL("../../dist/api/src/cli/main.js", import.meta.url));

export type Env = Record<string, string>;
export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

const settingNames = new Set<string>(SETTING_NAMES);
const running = new Set<() => Promise<unknown>>();

/** Ends every process that this module started and that is still running. */
export function killLeftovers() {
  return Promise.all([...running].map((kill) => kill()));
}

/** Settings in the caller's own environment are left out, so that a test cannot reach real data. */
function launch(args: string[], env: Env, program: string) {
  const inherited = Object.entries(process.env).filter(([name]) => !settingNames.has(name));
  const child = spawn(process.execPath, [program, ...args], {
    env: { ...Object.fromEntries(inherited), ...env },
  });
  let output = "";
  for (const stream of [child.stdout, child.stderr]) {
    stream.on("data", (chunk) => {
      output += chunk;
    });
  }
  const ended = once(child, "close").then(([code]) => ({ code, output }));
  function signal(name: NodeJS.Signals) {
    child.kill(name);
    return ended;
  }
  const kill = () => signal("SIGKILL");
  running.add(kill);
  ended.then(() => running.delete(kill));
  return { child, ended, kill, stop: () => signal("SIGTERM"), output: () => output };
}

/** Runs the command to its end. */
export function runCommand(args: string[], env: Env, program = BUILT) {
  return launch(args, env, program).ended;
}

/** Runs `serve` or `demo` until it answers, on a free port unless `env` names one. */
export async function startServerProcess(args: string[], env: Env, program = BUILT) {
  const PORT = env.PORT ?? String(await freePort());
  const url = `http://127.0.0.1:${PORT}`;
  const { child, ...server } = launch(args, { ...env, PORT }, program);
  const answers = () =>
    fetch(`${url}/health`).then(
      ({ ok }) => ok,
      () => false,
    );

  for (const deadline = Date.now() + START_WITHIN_MS; !(await answers()); await sleep(50)) {
    if (child.exitCode === null && Date.now() < deadline) continue;
    throw new Error(`The server did not start:\n${(await server.kill()).output}`);
  }
  return { ...server, url, pid: child.pid };
}
