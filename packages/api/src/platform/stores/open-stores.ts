import { X509Certificate } from "node:crypto";
import { readFile } from "node:fs/promises";
import { blame, CommandError } from "@dish/api/platform/command-error";
import type { ReceiptVerifier } from "@dish/api/platform/receipts";
import type { Settings } from "@dish/api/platform/settings";
import { appStore } from "./app-store";
import { googlePlay } from "./google-play";
import { serviceAccountSchema } from "./play-client";
import { type Store, storeVerifier } from "./store";

async function openAppStore(settings: Settings): Promise<Store | undefined> {
  const { APP_STORE_BUNDLE_ID: bundleId, ALLOW_SANDBOX_RECEIPTS: allowSandbox } = settings;
  if (!bundleId) return undefined;
  const roots = await Promise.all(
    settings.APP_STORE_ROOTS.map(async (file) => new X509Certificate(await readFile(file))),
  ).catch(blame("Check APP_STORE_ROOTS"));
  return appStore({ bundleId, roots, allowSandbox });
}

async function openGooglePlay(settings: Settings): Promise<Store | undefined> {
  const { PLAY_PACKAGE: packageName, PLAY_KEY_FILE: keyFile } = settings;
  if (!packageName || !keyFile) return undefined;
  const text = await readFile(keyFile, "utf8").catch(blame("Check PLAY_KEY_FILE"));
  try {
    const serviceAccount = serviceAccountSchema.parse(JSON.parse(text));
    return googlePlay({
      packageName,
      serviceAccount,
      allowSandbox: settings.ALLOW_SANDBOX_RECEIPTS,
    });
  } catch {
    // The parser's own message would quote the key.
    throw new CommandError("Check PLAY_KEY_FILE: it is not a service account's JSON key.");
  }
}

/** Null if no store is set up, and nothing is then for sale. */
export async function openStores(settings: Settings): Promise<ReceiptVerifier | null> {
  const [apple, google] = [await openAppStore(settings), await openGooglePlay(settings)];
  return apple || google ? storeVerifier({ apple, google }) : null;
}
