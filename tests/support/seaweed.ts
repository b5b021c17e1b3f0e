import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdirSync } from "node:fs";
import { freePort } from "@dish/api/tests/support/free-port";
import { AwsClient } from "aws4fetch";
import { vi } from "vitest";
import { canRun, findSeaweed } from "../../scripts/programs.mjs";

export const hasSeaweed = canRun("The tests on an S3 store", "SeaweedFS (weed)", findSeaweed());

const SERVICES = ["master", "volume", "filer", "s3"];
const credentials = { accessKeyId: "tests", secretAccessKey: "a key for the tests alone" };

/** A real S3-compatible store on loopback, which checks signatures, with one empty bucket. */
export async function startSeaweed(folder: string) {
  mkdirSync(folder);
  const ports = new Set<number>();
  while (ports.size < SERVICES.length * 2) ports.add(await freePort());
  const portFlags = SERVICES.flatMap((service) => [`-${service}.port`, `-${service}.port.grpc`]);
  const [...numbers] = ports;
  const S3_ENDPOINT = `http://127.0.0.1:${numbers[portFlags.indexOf("-s3.port")]}`;

  const child = spawn(
    findSeaweed(),
    [
      ...[
        "server",
        "-s3",
        "-dir=.",
        "-ip=127.0.0.1",
        "-ip.bind=127.0.0.1",
        "-s3.ip.bind=127.0.0.1",
      ],
      ...["-master.telemetry=false", "-s3.port.iceberg=0", "-s3.localSocket=s3.sock"],
      ...["-filer.localSocket=filer.sock", "-master.volumeSizeLimitMB=32", "-volume.max=20"],
      ...["-volume.minFreeSpace=0", ...portFlags.map((flag, index) => `${flag}=${numbers[index]}`)],
    ],
    {
      cwd: folder,
      stdio: "ignore",
      env: {
        AWS_ACCESS_KEY_ID: credentials.accessKeyId,
        AWS_SECRET_ACCESS_KEY: credentials.secretAccessKey,
      },
    },
  );
  const ended = once(child, "close");
  function stop() {
    child.kill("SIGKILL");
    return ended;
  }

  const client = new AwsClient({ ...credentials, service: "s3", region: "us-east-1", retries: 0 });
  const create = (path: string, body?: string) =>
    vi.waitUntil(
      () =>
        client.fetch(S3_ENDPOINT + path, { method: "PUT", body }).then(
          ({ ok }) => ok,
          () => false,
        ),
      { timeout: 60_000, interval: 250 },
    );
  try {
    await create("/photos");
    await create("/photos/ready", "It takes writes a little after it takes buckets.");
    // Its first writes side by side can stall for 20 s, which is longer than the server waits.
    await Promise.all(
      [1, 2, 3, 4].map((count) => create(`/photos/ready-${count}`, "x".repeat(900))),
    );
  } catch (error) {
    await stop();
    throw error;
  }

  return {
    stop,
    settings: {
      S3_ENDPOINT,
      S3_BUCKET: "photos",
      S3_ACCESS_KEY_ID: credentials.accessKeyId,
      S3_SECRET_ACCESS_KEY: credentials.secretAccessKey,
    },
  };
}
