import { execFileSync } from "node:child_process";
import { createRequire } from "node:module";
import { fileURLToPath } from "node:url";

export const appFolder = fileURLToPath(new URL("..", import.meta.url));
export const resolvePackage = createRequire(import.meta.url).resolve;

/** Runs Expo's command line without letting it call any outside host. */
export function expo(args, env = {}) {
  execFileSync(process.execPath, [resolvePackage("expo/bin/cli"), ...args], {
    cwd: appFolder,
    stdio: "inherit",
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...env },
  });
}
