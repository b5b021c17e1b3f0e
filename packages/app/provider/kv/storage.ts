import { createMMKV } from "react-native-mmkv";

const storage = createMMKV({ id: "dish" });

export function readStored<Value>(key: string): Value | undefined {
  const text = storage.getString(key);
  return text === undefined ? undefined : JSON.parse(text);
}

export function writeStored(key: string, value: unknown): void {
  if (value === undefined) storage.remove(key);
  else storage.set(key, JSON.stringify(value));
}

export function removeStoredUnder(prefix: string): void {
  for (const key of storage.getAllKeys()) {
    if (key.startsWith(prefix)) storage.remove(key);
  }
}
