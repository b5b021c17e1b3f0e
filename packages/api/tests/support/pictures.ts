import { createHash, randomUUID } from "node:crypto";
import sharp from "sharp";

/** A small JPEG of soft coloured patches. The same seed gives the same picture. */
export function picture(seed: string = randomUUID(), side = 48) {
  const pixels = createHash("sha512").update(seed).digest().subarray(0, 48);
  return sharp(pixels, { raw: { width: 4, height: 4, channels: 3 } })
    .resize(side, side)
    .jpeg()
    .toBuffer();
}
