import { z } from "zod";

/** The longest side of each size that the server keeps, in pixels. */
export const photoSizes = { small: 320, medium: 800, large: 1440 } as const;
export type PhotoSize = keyof typeof photoSizes;

export const MAX_PHOTO_BYTES = 25 * 1024 * 1024;

/** A photo's sizes share one address but for the file name, and one signature covers them all. */
export function photoAtSize(url: string, size: PhotoSize): string {
  return url.replace(/\/(small|medium|large)\.webp/, `/${size}.webp`);
}

/** Both are null where no photo is left to show. `thumbhash` is base64, for a placeholder. */
export const photoFields = { photoUrl: z.string().nullable(), thumbhash: z.string().nullable() };
