import { withoutDust } from "@dish/domain/http/fields";
import { z } from "zod";
import { EARTH_RADIUS_METRES, type Position, RADIANS } from "./position";

/** In degrees. `west` is greater than `east` where the box crosses the antimeridian. */
export const boxSchema = z.object({
  west: z.number(),
  south: z.number(),
  east: z.number(),
  north: z.number(),
});

export type Box = z.output<typeof boxSchema>;

export const WHOLE_WORLD: Box = { west: -180, south: -90, east: 180, north: 90 };

export function formatBox({ west, south, east, north }: Box): string {
  return [west, south, east, north].join();
}

export function wrapLongitude(lng: number): number {
  return Math.abs(lng) <= 180 ? lng : ((((lng + 180) % 360) + 360) % 360) - 180;
}

/** Brings a box that is wider than the world, or reaches past a pole, back onto it. */
export function clampBox({ west, south, east, north }: Box): Box {
  const wholeWorld = east - west >= 360;
  return {
    west: wholeWorld ? -180 : wrapLongitude(west),
    south: Math.min(90, Math.max(-90, south)),
    east: wholeWorld ? 180 : wrapLongitude(east),
    north: Math.min(90, Math.max(-90, north)),
  };
}

/** `west,south,east,north` in a query string. */
export const boxParam = z
  .string()
  .transform((text) =>
    text.split(",").map((part) => (part.trim() ? withoutDust(Number(part)) : Number.NaN)),
  )
  .pipe(z.tuple([z.number(), z.number(), z.number(), z.number()]))
  .refine(([, south, , north]) => south <= north, "South must not be greater than north.")
  .transform(([west, south, east, north]) => clampBox({ west, south, east, north }));

export function widthInDegrees({ west, east }: Box): number {
  return east - west + (west > east ? 360 : 0);
}

export function centreOf(box: Box): Position {
  const lng = wrapLongitude(box.west + widthInDegrees(box) / 2);
  return { lat: (box.south + box.north) / 2, lng };
}

/** One box, or one on each side of the antimeridian. */
export function splitBox(box: Box): Box[] {
  if (box.west <= box.east) return [box];
  return [
    { ...box, east: 180 },
    { ...box, west: -180 },
  ];
}

export function boxHolds(box: Box, { lat, lng }: Position): boolean {
  const withinWidth =
    box.west <= box.east ? lng >= box.west && lng <= box.east : lng >= box.west || lng <= box.east;
  return withinWidth && lat >= box.south && lat <= box.north;
}

/** The smallest box that holds every point within `metres` of the centre, on the sphere. */
export function boxAround({ lat, lng }: Position, metres: number): Box {
  const angle = metres / EARTH_RADIUS_METRES;
  const halfHeight = angle / RADIANS;
  const holdsPole = Math.abs(lat) + halfHeight >= 90;
  const halfWidth = holdsPole
    ? 360
    : Math.asin(Math.sin(angle) / Math.cos(lat * RADIANS)) / RADIANS;
  return clampBox({
    west: lng - halfWidth,
    south: lat - halfHeight,
    east: lng + halfWidth,
    north: lat + halfHeight,
  });
}

/** For positions within half the world of the first, on either side of the antimeridian. */
export function boxOfAll(positions: Position[]): Box | null {
  const [first] = positions;
  if (!first) return null;
  const lngs = positions.map(({ lng }) => first.lng + wrapLongitude(lng - first.lng));
  const lats = positions.map(({ lat }) => lat);
  return clampBox({
    west: Math.min(...lngs),
    south: Math.min(...lats),
    east: Math.max(...lngs),
    north: Math.max(...lats),
  });
}
