import { restoreSession } from "@dish/app/provider/session/session";
import { currentSessionAtom } from "@dish/app/provider/session/state";
import * as server from "@dish/app/utils/api/server";
import * as SecureStore from "expo-secure-store";
import { getDefaultStore } from "jotai";
import { createMMKV } from "react-native-mmkv";
import device from "../../../../tests/upgrade/fixtures/0.1.0/device.json";
import { disk } from "./fake-photos";

interface StoredDraft {
  key: string;
  values: { text?: string; photo?: { name: string } | null };
  attempt?: { idempotencyKey: string; request: string };
}

const stored: Record<string, string> = device.mmkv.dish;

export const releasedAccount = JSON.parse(stored["app/account"] ?? "");
export const releasedDrafts = Object.values<StoredDraft>(
  JSON.parse(stored[`app/${releasedAccount.id}/outbox`] ?? ""),
);

/** The clock runs on from the moment that the phone was filled, so that its drafts never age. */
export function setClockToRelease() {
  const RealDate = Date;
  const shiftMs = Date.parse(device.now) - Date.now();
  const now = () => RealDate.now() + shiftMs;
  globalThis.Date = new Proxy(RealDate, {
    construct: (_, parts, kind) =>
      Reflect.construct(RealDate, parts.length ? parts : [now()], kind),
    get: (_, name) => (name === "now" ? now : Reflect.get(RealDate, name)),
  });
}

/** Puts back what the release left on a phone, and starts its session as a later version would. */
export function installOverRelease() {
  jest.spyOn(server, "buildName").mockReturnValue("a later version");
  for (const [id, values] of Object.entries(device.mmkv)) {
    for (const [key, value] of Object.entries(values)) createMMKV({ id }).set(key, value);
  }
  for (const [key, value] of Object.entries(device.secureStore)) SecureStore.setItem(key, value);
  disk.files = new Set(device.documents.map((file) => disk.documents + file));
  getDefaultStore().set(currentSessionAtom, undefined);
  restoreSession("app");
}
