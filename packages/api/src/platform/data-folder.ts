/// <reference path="./fs-native-extensions.d.ts" />
import { randomBytes } from "node:crypto";
import { closeSync, mkdirSync, openSync } from "node:fs";
import path from "node:path";
import { tryLock } from "fs-native-extensions";
import { CommandError } from "./command-error";
import { readIfPresent, writeDurably } from "./durable-files";

/** The system holds the lock, and so frees it however the process ends. Returns the unlock. */
export function lockDataFolder(folder: string): () => void {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  const descriptor = openSync(path.join(folder, "lock"), "a");
  if (tryLock(descriptor)) return () => closeSync(descriptor);
  closeSync(descriptor);
  throw new CommandError(
    `Another process is using ${folder}. Stop it first: the embedded database takes one at a time.`,
  );
}

export function keepSecret(folder: string, secret: string): Promise<void> {
  return writeDurably(path.join(folder, "secret"), secret);
}

/** Made at the first start. */
export async function generatedSecret(folder: string): Promise<string> {
  const kept = await readIfPresent(path.join(folder, "secret"));
  if (kept) return kept.toString().trim();
  const secret = randomBytes(32).toString("base64url");
  await keepSecret(folder, secret);
  return secret;
}
