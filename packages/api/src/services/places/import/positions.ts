import { centreOf } from "@dish/domain/geo/box";
import type { Position } from "@dish/domain/geo/position";
import type { Fields } from "./columns";

const DECIMAL = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d+)?$/i;
const PAIR = /^[([]?\s*([+-]?\d+[.,]\d+)\s*[,;\s]\s*([+-]?\d+[.,]\d+)\s*[)\]]?$/;
const WELL_KNOWN_POINT = /^point\s*\(\s*(\S+)\s+(\S+)\s*\)$/i;

/** No angle reaches a thousand, so a comma can only be a decimal one. */
export function degrees(text = ""): number {
  const plain = text.replace("−", "-").replace(/\s*°$/, "");
  return DECIMAL.test(plain) ? Number(plain.replace(",", ".")) : Number.NaN;
}

/** "48.86,2.35", latitude first, or "POINT (2.35 48.86)". */
export function pairIn(text: string): Position {
  const point = WELL_KNOWN_POINT.exec(text);
  const [, lat, lng] = point ? [text, point[2], point[1]] : (PAIR.exec(text) ?? []);
  return { lat: degrees(lat), lng: degrees(lng) };
}

/** What cannot be read comes back as NaN, which `isOnEarth` refuses. */
export function positionIn({ lat, lng, position }: Fields): Position | undefined {
  if (lat || lng) return { lat: degrees(lat), lng: degrees(lng) };
  return position ? pairIn(position) : undefined;
}

/** Exports write 0, 0 for a position that they do not know. */
export function isOnEarth({ lat, lng }: Position): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat !== 0 || lng !== 0);
}

/** The middle of an outline's bounding box, as Overpass's own `out center` gives it. */
export function middleOf(outline: Position[]): Position | undefined {
  if (outline.length <= 1) return outline[0];
  const box = outline.reduce(
    ({ west, south, east, north }, { lat, lng }) => ({
      west: Math.min(west, lng),
      south: Math.min(south, lat),
      east: Math.max(east, lng),
      north: Math.max(north, lat),
    }),
    { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity },
  );
  const { lat, lng } = centreOf(box);
  return { lat: Number(lat.toFixed(7)), lng: Number(lng.toFixed(7)) };
}
