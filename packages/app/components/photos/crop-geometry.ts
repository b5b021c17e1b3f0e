import type { Crop, Size } from "./local-photo";

export const PHOTO_ASPECT = 4 / 3;
const MAX_ZOOM = 4;

const clamp = (value: number, min: number, max: number) => Math.min(max, Math.max(min, value));

const widestCrop = (photo: Size, aspect = PHOTO_ASPECT) =>
  Math.min(photo.width, photo.height * aspect);

/** The largest frame that fits, in the middle. */
export function fullCrop(photo: Size, aspect = PHOTO_ASPECT): Crop {
  const width = widestCrop(photo, aspect);
  const height = width / aspect;
  return { x: (photo.width - width) / 2, y: (photo.height - height) / 2, width, height };
}

/** By a fraction of the frame's own width, never past the photo's edge. */
export function moved(photo: Size, crop: Crop, right: number, down: number): Crop {
  return {
    ...crop,
    x: clamp(crop.x + right * crop.width, 0, photo.width - crop.width),
    y: clamp(crop.y + down * crop.width, 0, photo.height - crop.height),
  };
}

/** About the frame's centre. Above 1 zooms in. */
export function zoomed(photo: Size, crop: Crop, factor: number): Crop {
  const width = clamp(crop.width / factor, widestCrop(photo) / MAX_ZOOM, widestCrop(photo));
  const height = width / PHOTO_ASPECT;
  const x = crop.x + (crop.width - width) / 2;
  const y = crop.y + (crop.height - height) / 2;
  return moved(photo, { x, y, width, height }, 0, 0);
}

/** Phones refuse a crop that ends even a fraction of a pixel outside the photo. */
export function inWholePixels({ x, y, width, height }: Crop): Crop {
  const whole = (value: number, least: number) => Math.max(least, Math.floor(value));
  return { x: whole(x, 0), y: whole(y, 0), width: whole(width, 1), height: whole(height, 1) };
}
