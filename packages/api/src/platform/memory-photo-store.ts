import type { PhotoStore } from "./photo-store";

export interface MemoryPhotoStore extends PhotoStore {
  files: Map<string, Uint8Array<ArrayBuffer>>;
}

export function memoryPhotoStore(): MemoryPhotoStore {
  const files: MemoryPhotoStore["files"] = new Map();
  return {
    files,
    put: async (key, bytes) => void files.set(key, new Uint8Array(bytes)),
    get: async (key) => files.get(key) ?? null,
    remove: async (key) => void files.delete(key),
  };
}
