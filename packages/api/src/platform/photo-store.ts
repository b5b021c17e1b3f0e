/** Keys are flat file names. Any method may reject when the store is down or full. */
export interface PhotoStore {
  put(key: string, bytes: Uint8Array): Promise<void>;
  get(key: string): Promise<Uint8Array<ArrayBuffer> | null>;
  /** Removing an absent key succeeds. */
  remove(key: string): Promise<void>;
}
