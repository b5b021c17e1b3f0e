import { del, get, keys, set } from "idb-keyval";

// A `blob:` address dies with the page, so the bytes are kept, and given one address per page.
const addresses = new Map<string, string>();

export async function savePhotoFile(name: string, uri: string): Promise<void> {
  // Bytes and not a Blob, which Safari cannot store in a private window.
  await set(name, await (await fetch(uri)).arrayBuffer());
  addresses.set(name, uri);
}

export async function photoFileUri(name: string): Promise<string | null> {
  const bytes = addresses.has(name) ? undefined : await get<ArrayBuffer>(name);
  if (bytes) addresses.set(name, URL.createObjectURL(new Blob([bytes], { type: "image/jpeg" })));
  return addresses.get(name) ?? null;
}

export function listPhotoFiles(): Promise<string[]> {
  return keys<string>();
}

export function deletePhotoFile(name: string): Promise<void> {
  URL.revokeObjectURL(addresses.get(name) ?? "");
  addresses.delete(name);
  return del(name);
}
