import { Problem } from "@dish/api/problem";
import type { PhotoVariant } from "@dish/api/services/core/photo-addresses";
import { photoSizes } from "@dish/domain/media/photos";
import pLimit from "p-limit";
import sharp, { type Sharp } from "sharp";
import { rgbaToThumbHash } from "thumbhash";
import { FINGERPRINT_SIDE } from "./fingerprint";
import { heicToJpeg } from "./heic";

/** A phone's "50 MP" is a little over fifty. */
const MAX_MEGAPIXELS = 52;
const MAX_HEIC_MEGAPIXELS = 25;
/** An interlaced picture is held whole, and 16 bits a channel double it. */
const MAX_DECODED_MEGABYTES = 210;
/** Over what a 12-megapixel photo takes. */
const HEAVY_FROM_MEGABYTES = 40;
const BLUR_SOURCE_SIDE = 4;
const BLUR_SIDE = 96;
const THUMBHASH_SOURCE_SIDE = 32;

/** sharp would also read SVG, PDF and more. `heif` covers HEIC and AVIF. */
const ACCEPTED_FORMATS = ["jpeg", "png", "webp", "heif"];

// Apart, so that an ordinary photo never waits for a huge one.
const ordinaryPictures = pLimit(2);
const heavyPictures = pLimit(1);
// Each upload is read once, so libvips' cache would only hold memory.
sharp.cache(false);

export interface ProcessedPicture {
  files: Record<PhotoVariant, Buffer>;
  thumbhash: string;
  fingerprint: string;
}

const damaged = () => new Problem("photo_damaged", "The picture is empty, damaged or cut off.");
const notAPicture = () =>
  new Problem("not_a_picture", "Send a JPEG, PNG, WebP, HEIC or AVIF picture.");

/** Reads only the header, so that a refusal is quick. */
async function inspect(
  bytes: Uint8Array,
): Promise<{ heic: boolean; heavy: boolean; profile?: Buffer }> {
  if (bytes.length === 0) throw damaged();
  const { format, compression, width, height, channels, depth, icc } = await sharp(bytes, {
    limitInputPixels: false,
  })
    .metadata()
    .catch((error: Error) => {
      throw error.message.includes("unsupported image format") ? notAPicture() : damaged();
    });
  if (!ACCEPTED_FORMATS.includes(format)) throw notAPicture();
  const heic = compression === "hevc";
  const limit = heic ? MAX_HEIC_MEGAPIXELS : MAX_MEGAPIXELS;
  if (width * height > limit * 1_000_000) {
    throw new Problem("too_large", `This kind of picture can be at most ${limit} megapixels.`);
  }
  const megabytes = (width * height * channels * (depth === "uchar" ? 1 : 2)) / 1_000_000;
  if (megabytes > MAX_DECODED_MEGABYTES) {
    throw new Problem(
      "too_large",
      `A picture can take at most ${MAX_DECODED_MEGABYTES} MB once decoded. Save it with 8 bits a channel.`,
    );
  }
  return { heic, heavy: heic || megabytes > HEAVY_FROM_MEGABYTES, profile: icc };
}

function within(picture: Sharp, side: number): Sharp {
  return picture.resize(side, side, { fit: "inside", withoutEnlargement: true });
}

/** Going through raw pixels leaves all metadata behind, and decodes once for several outputs. */
async function toPixels(picture: Sharp): Promise<() => Sharp> {
  const { data, info } = await picture.raw().toBuffer({ resolveWithObject: true });
  return () =>
    sharp(data, { raw: { width: info.width, height: info.height, channels: info.channels } });
}

function toWebp(picture: Sharp): Promise<Buffer> {
  return picture.webp({ quality: 78, effort: 2 }).toBuffer();
}

async function thumbhashOf(picture: Sharp): Promise<string> {
  const { data, info } = await within(picture, THUMBHASH_SOURCE_SIDE)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString("base64");
}

async function blurOf(picture: Sharp): Promise<Buffer> {
  const fewPixels = await toPixels(picture.resize(BLUR_SOURCE_SIDE, BLUR_SOURCE_SIDE));
  return toWebp(
    fewPixels()
      .resize(BLUR_SIDE, BLUR_SIDE)
      .blur(BLUR_SIDE / 12),
  );
}

async function render(bytes: Uint8Array): Promise<ProcessedPicture> {
  const upright = sharp(bytes, { autoOrient: true, failOn: "error" });
  const largest = await toPixels(
    within(upright, photoSizes.large).flatten({ background: "white" }).toColourspace("srgb"),
  );
  const { width, height } = await largest().metadata();
  const fitsMedium = Math.max(width, height) <= photoSizes.medium;
  // Each thread that libvips starts keeps the memory that it has used, so a crowd gets few.
  const isAlone = ordinaryPictures.activeCount + heavyPictures.activeCount === 1;
  const encode = pLimit(isAlone ? 2 : 1);
  const [large, medium = large, smallest] = await Promise.all([
    encode(toWebp, largest()),
    fitsMedium ? undefined : encode(toWebp, within(largest(), photoSizes.medium)),
    encode(toPixels, within(largest(), photoSizes.small)),
  ]);
  const outline = smallest().resize(FINGERPRINT_SIDE, FINGERPRINT_SIDE, { fit: "fill" });
  return {
    files: { large, medium, small: await toWebp(smallest()), blur: await blurOf(smallest()) },
    thumbhash: await thumbhashOf(smallest()),
    fingerprint: (await outline.raw().toBuffer()).toString("base64"),
  };
}

/** Judges by content, never by name or declared type. */
export async function processPicture(bytes: Uint8Array): Promise<ProcessedPicture> {
  const { heic, heavy, profile } = await inspect(bytes);
  const inTurn = heavy ? heavyPictures : ordinaryPictures;
  return inTurn(async () => render(heic ? await heicToJpeg(bytes, profile) : bytes)).catch(() => {
    throw damaged();
  });
}
