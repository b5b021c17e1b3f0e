import { spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { fileURLToPath } from "node:url";

export const root = fileURLToPath(new URL("..", import.meta.url));

const environment = {
  ...process.env,
  PATH: [path.join(root, "node_modules", ".bin"), process.env.PATH].join(path.delimiter),
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  NEXT_TELEMETRY_DISABLED: "1",
};

/**
 * Runs a shell command at the project's root, and resolves to whether it succeeded.
 * @param {string} command
 * @param {{ quiet?: boolean, env?: Record<string, string> }} options A quiet one prints only if it fails.
 */
export async function run(command, { quiet = false, env = {} } = {}) {
  const child = spawn(command, {
    cwd: root,
    shell: true,
    env: { ...environment, ...env },
    stdio: quiet ? ["ignore", "pipe", "pipe"] : "inherit",
  });
  const output = [];
  child.stdout?.on("data", (chunk) => output.push(chunk));
  child.stderr?.on("data", (chunk) => output.push(chunk));
  const [code] = await once(child, "close");
  if (code !== 0) process.stderr.write(Buffer.concat(output));
  return code === 0;
}

/**
 * Runs a command quietly, then prints one line with its outcome and its time.
 * @param {string} label
 * @param {string} command
 */
export async function step(label, command) {
  const started = Date.now();
  const succeeded = await run(command, { quiet: true });
  console.log(`${succeeded ? "✓" : "✗"} ${label} (${Math.round((Date.now() - started) / 1000)} s)`);
  return succeeded;
}
