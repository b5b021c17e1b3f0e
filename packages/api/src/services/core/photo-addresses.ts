import type { MediaAccess } from "@dish/api/db/schema/media";
import type { PhotoSize } from "@dish/domain/media/photos";
import { MINUTE_MS } from "@dish/domain/time/durations";
import type { Context } from "./context";
import { keyedHashOf } from "./secrets";

const SIGNED_FOR_MINUTES = 10;

export type PhotoVariant = PhotoSize | "blur";

export function photoFileName(key: string, variant: PhotoVariant): string {
  return `${key}-${variant}.webp`;
}

export function photoSignature({ platform }: Context, key: string, expires: string): string {
  return keyedHashOf(platform.secret, "photo", `${key} ${expires}`);
}

/** For an approved review's photo. */
export function publicPhotoUrl({ origin }: Context, key: string, size: PhotoSize): string {
  return `${origin}/photos/${key}/${size}.webp`;
}

export function blurredPhotoUrl({ origin }: Context, blurKey: string): string {
  return `${origin}/photos/${blurKey}/blur.webp`;
}

/** Give it only to someone who may see the photo. */
export function signedPhotoUrl(context: Context, key: string, size: PhotoSize): string {
  // On a whole minute, so that a refetch gives the same address and the picture does not reload.
  const minute = Math.floor(context.now.getTime() / MINUTE_MS);
  const expires = String((minute + SIGNED_FOR_MINUTES) * 60);
  const signature = photoSignature(context, key, expires);
  return `${publicPhotoUrl(context, key, size)}?expires=${expires}&signature=${signature}`;
}

/** Whichever address the photo has now, for someone who may see it. */
export function photoUrlOf(
  context: Context,
  photo: { key: string; access: MediaAccess } | null,
  size: PhotoSize,
): string | null {
  if (!photo || photo.access === "withheld" || photo.access === "discarded") return null;
  return (photo.access === "public" ? publicPhotoUrl : signedPhotoUrl)(context, photo.key, size);
}
