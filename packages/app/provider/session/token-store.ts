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
  // iOS may start the app ahead of time on a locked phone, where the default cannot be read.
  const keychainAccessible = SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
  SecureStore.setItem(key, token, { keychainAccessible });
}

export function deleteToken(key: string): Promise<void> {
  return SecureStore.deleteItemAsync(key);
}
