/** A fingerprint is the picture squeezed into a square of this many RGB pixels a side. */
export const FINGERPRINT_SIDE = 10;

/** What rounding alone moves a pixel by, on a scale of 255. */
const NOISE_FLOOR = 1;
/** The share of a picture's own contrast by which a resized or recompressed copy may differ. */
const TOLERANCE = 0.14;

function rootMeanSquare(length: number, valueAt: (index: number) => number): number {
  let sum = 0;
  for (let index = 0; index < length; index++) sum += valueAt(index) ** 2;
  return Math.sqrt(sum / length);
}

/** Hardly moved by resizing or recompressing, so a copy sorts next to its original. */
export function brightnessOf(fingerprint: string): number {
  return Buffer.from(fingerprint, "base64").reduce((sum, value) => sum + value, 0);
}

/** Measured against the picture's contrast, so that two pale plates are not alike for being pale. */
export function matcherOf(fingerprint: string): (other: string) => boolean {
  const pixels = Buffer.from(fingerprint, "base64");
  const channelMeans = [0, 1, 2].map(
    (channel) =>
      pixels.reduce((sum, value, at) => (at % 3 === channel ? sum + value : sum), 0) /
      FINGERPRINT_SIDE ** 2,
  );
  const contrast = rootMeanSquare(
    pixels.length,
    (at) => (pixels[at] ?? 0) - (channelMeans[at % 3] ?? 0),
  );
  return (other) => {
    const theirs = Buffer.from(other, "base64");
    const distance = rootMeanSquare(pixels.length, (at) => (pixels[at] ?? 0) - (theirs[at] ?? 0));
    return distance <= NOISE_FLOOR + TOLERANCE * contrast;
  };
}
