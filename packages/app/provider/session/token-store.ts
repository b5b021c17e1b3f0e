import * as SecureStore from "expo-secure-store";

export function readToken(key: string): string | null {
  try {
    return SecureStore.getItem(key);
  } catch {
    // Android cannot decrypt a value restored from another phone's backup.
    return null;
  }
}

export function writeToken(key: string, token: string): void {
  SecureStore.setItem(key, token);
}

export function deleteToken(key: string): Promise<void> {
  return SecureStore.deleteItemAsync(key);
}
