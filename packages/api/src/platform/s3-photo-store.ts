import { AwsClient } from "aws4fetch";
import type { PhotoStore } from "./photo-store";

const TIMEOUT_MS = 10_000;
const PROBE_KEY = "read-probe";

class AccessDenied extends Error {}

export interface S3Options {
  endpoint: string;
  bucket: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export function s3PhotoStore({ endpoint, bucket, ...credentials }: S3Options): PhotoStore {
  const client = new AwsClient({ ...credentials, service: "s3", retries: 1 });

  /** Null for an absent key. */
  async function send(method: string, key: string, body?: Uint8Array) {
    const address = `${endpoint.replace(/\/$/, "")}/${bucket}/${encodeURIComponent(key)}`;
    const signal = AbortSignal.timeout(TIMEOUT_MS);
    const response = await client.fetch(address, { method, body, signal });
    if (response.ok) return new Uint8Array(await response.arrayBuffer());
    const code = /<Code>(\w+)</.exec(await response.text())?.[1];
    if (code === "NoSuchKey") return null;
    const Failure = code === "AccessDenied" ? AccessDenied : Error;
    throw new Failure(`The photo store answered ${response.status} (${code ?? "no code"}).`);
  }

  /** Without `s3:ListBucket` an absent key is "denied" too. A key known to be there tells which. */
  async function absentIfDenied(error: unknown): Promise<null> {
    if (!(error instanceof AccessDenied)) throw error;
    await send("GET", PROBE_KEY).catch(async () => {
      await send("PUT", PROBE_KEY, new Uint8Array(1));
      await send("GET", PROBE_KEY);
    });
    return null;
  }

  return {
    put: async (key, bytes) => void (await send("PUT", key, bytes)),
    get: (key) => send("GET", key).catch(absentIfDenied),
    remove: async (key) => void (await send("DELETE", key)),
  };
}
