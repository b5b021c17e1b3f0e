import { once } from "node:events";
import { createRequire } from "node:module";
import { Worker } from "node:worker_threads";
import sharp from "sharp";

// sharp cannot decode HEIC, and heic-decode takes a second and 400 MB. A thread of its own keeps
// the server answering, and gives the memory back when it ends.
const DECODER = `
  const { parentPort, workerData } = require("node:worker_threads");
  require(workerData.library)({ buffer: workerData.bytes })
    .then((image) => parentPort.postMessage(image, [image.data.buffer]));
`;

interface Pixels {
  width: number;
  height: number;
  data: Uint8ClampedArray;
}

async function decodeInThread(bytes: Uint8Array): Promise<Pixels> {
  const library = createRequire(import.meta.url).resolve("heic-decode");
  const worker = new Worker(DECODER, {
    eval: true,
    execArgv: [],
    stdout: true,
    workerData: { library, bytes },
  });
  try {
    const [pixels] = await once(worker, "message", { signal: AbortSignal.timeout(60_000) });
    return pixels;
  } finally {
    await worker.terminate();
  }
}

/** sharp can convert from a colour profile that a file carries, but cannot give raw pixels one. */
function withColourProfile(jpeg: Buffer, profile: Buffer): Buffer {
  const header = Buffer.from("\xFF\xE2\0\0ICC_PROFILE\0\x01\x01", "latin1");
  header.writeUInt16BE(header.length - 2 + profile.length, 2);
  return Buffer.concat([jpeg.subarray(0, 2), header, profile, jpeg.subarray(2)]);
}

/** The result is upright, and keeps the colour profile, which on an iPhone is Display P3. */
export async function heicToJpeg(bytes: Uint8Array, profile: Buffer | undefined): Promise<Buffer> {
  const { data, width, height } = await decodeInThread(bytes);
  const jpeg = await sharp(data, { raw: { width, height, channels: 4 } })
    .flatten({ background: "white" })
    .jpeg({ quality: 95, optimiseCoding: false })
    .toBuffer();
  return profile && profile.length < 65_000 ? withColourProfile(jpeg, profile) : jpeg;
}
