import type { Taken } from "./taken";

export type PhotoSource = "camera" | "gallery";

export interface Size {
  width: number;
  height: number;
}

/** A picture on this device. Its address may not outlive the app: see `kept-photos`. */
export interface LocalPhoto extends Size {
  uri: string;
  taken?: Taken;
}

/** In the photo's own pixels. */
export interface Crop extends Size {
  x: number;
  y: number;
}

export const MOST_PHOTOS_AT_ONCE = 10;

export const JPEG_QUALITY = 0.85;

/** Enough to crop into and still fill the largest size that the server keeps. */
const LONGEST_SIDE = 2048;

export function shrunk({ width, height }: Size): Size {
  const scale = Math.min(1, LONGEST_SIDE / Math.max(width, height));
  const scaled = (side: number) => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
}

export class CameraRefused extends Error {}
