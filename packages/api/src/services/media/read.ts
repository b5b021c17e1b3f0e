import { timingSafeEqual } from "node:crypto";
import { prepared } from "@dish/api/db/prepared";
import { media } from "@dish/api/db/schema/media";
import { orNotFound } from "@dish/api/problem";
import type { Context } from "@dish/api/services/core/context";
import {
  type PhotoVariant,
  photoFileName,
  photoSignature,
} from "@dish/api/services/core/photo-addresses";
import { photoSizes } from "@dish/domain/media/photos";
import { eq, sql } from "drizzle-orm";
import { storeFailed } from "./store-failure";

const DAY_SECONDS = 24 * 60 * 60;

interface PhotoAddress {
  key: string;
  variant: string;
  expires?: string;
  signature?: string;
}

function lookupBy(column: "key" | "blurKey") {
  return prepared(`photo_by_${column}`, (db) =>
    db
      .select({ key: media.key, access: media.access })
      .from(media)
      .where(eq(media[column], sql.placeholder("key"))),
  );
}

const byKey = lookupBy("key");
const byBlurKey = lookupBy("blurKey");

function secondsStillSigned(context: Context, { key, expires = "", signature = "" }: PhotoAddress) {
  const expected = Buffer.from(photoSignature(context, key, expires));
  const given = Buffer.from(signature);
  if (given.length !== expected.length || !timingSafeEqual(given, expected)) return 0;
  return Math.ceil(Number(expires) - context.now.getTime() / 1000);
}

async function findServable(context: Context, address: PhotoAddress) {
  const blurred = address.variant === "blur";
  if (!/^[\w-]+$/.test(address.key)) return undefined;
  if (!blurred && !Object.hasOwn(photoSizes, address.variant)) return undefined;
  const [photo] = await (blurred ? byBlurKey : byKey)(context.db, { key: address.key });
  if (!photo || photo.access === "withheld" || photo.access === "discarded") return undefined;
  const maxAgeSeconds =
    blurred || photo.access === "public" ? DAY_SECONDS : secondsStillSigned(context, address);
  const fileName = photoFileName(photo.key, address.variant as PhotoVariant);
  return maxAgeSeconds > 0 ? { fileName, maxAgeSeconds } : undefined;
}

export async function readPhoto(
  context: Context,
  address: PhotoAddress,
): Promise<{ bytes: Uint8Array<ArrayBuffer>; maxAgeSeconds: number }> {
  const { fileName, maxAgeSeconds } = orNotFound(await findServable(context, address), "photo");
  const bytes = await context.platform.photoStore.get(fileName).catch(storeFailed);
  return { bytes: orNotFound(bytes, "photo"), maxAgeSeconds };
}
