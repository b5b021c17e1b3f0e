import { existsSync, readdirSync } from "node:fs";
import sharp from "sharp";
import { expect, test } from "vitest";
import { matcherOf } from "./fingerprint";
import { processPicture } from "./process";

const folder = `${process.env.SAMPLE_DATA_DIR}/dish-photos`;
const fingerprintOf = async (image) => (await processPicture(await image.toBuffer())).fingerprint;

test.skipIf(!existsSync(folder))(
  "copies of real dish photos are recognised, and no two different ones are confused",
  { timeout: 180_000 },
  async () => {
    const names = readdirSync(folder).filter((name) => !name.endsWith(".csv"));
    const photos = await Promise.all(
      names.map(async (name) => {
        const open = () => sharp(`${folder}/${name}`, { autoOrient: true });
        const copies = [
          open().resize(480).jpeg({ quality: 30 }),
          open().resize(160).webp({ quality: 50 }),
        ];
        const [original, ...ofCopies] = await Promise.all(
          [open().resize(900).jpeg({ quality: 95 }), ...copies].map(fingerprintOf),
        );
        return { name, original, ofCopies };
      }),
    );
    const missed = photos.filter(
      ({ original, ofCopies }) => !ofCopies.every((copy) => matcherOf(copy)(original)),
    );
    const confused = photos.filter((photo) =>
      photos.some((other) => other !== photo && matcherOf(photo.original)(other.original)),
    );
    expect({
      missed: missed.map(({ name }) => name),
      confused: confused.map(({ name }) => name),
    }).toEqual({ missed: [], confused: [] });
  },
);
