import { type Box, widthInDegrees } from "./box";
import { type Position, RADIANS } from "./position";

/** From 0 to 1, eastward and southward. */
export interface MapPoint {
  x: number;
  y: number;
}

/** One of the 2^level × 2^level squares of the web-mercator map. */
export interface CellAddress {
  level: number;
  x: number;
  y: number;
}

/** The poles are drawn on the map's top and bottom edges. */
export function project({ lat, lng }: Position): MapPoint {
  const y = 0.5 - Math.asinh(Math.tan(lat * RADIANS)) / (2 * Math.PI);
  return { x: (lng + 180) / 360, y: Math.min(1, Math.max(0, y)) };
}

export function unproject({ x, y }: MapPoint): Position {
  return { lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS, lng: x * 360 - 180 };
}

export function cellAt(position: Position, level: number): CellAddress {
  const side = 2 ** level;
  const { x, y } = project(position);
  const index = (fraction: number) => Math.min(side - 1, Math.floor(fraction * side));
  return { level, x: index(x), y: index(y) };
}

/** A hair larger than the cell, so that rounding leaves out none of its points. */
export function boxAroundCell({ level, x, y }: CellAddress): Box {
  const side = 2 ** level;
  const hair = 1e-9;
  const topLeft = unproject({ x: x / side, y: y / side });
  const bottomRight = unproject({ x: (x + 1) / side, y: (y + 1) / side });
  return {
    west: topLeft.lng - hair,
    south: y === side - 1 ? -90 : bottomRight.lat - hair,
    east: bottomRight.lng + hair,
    north: y === 0 ? 90 : topLeft.lat + hair,
  };
}

export function cellKey({ level, x, y }: CellAddress): string {
  return `${level}/${x}/${y}`;
}

export interface CellRange {
  xs: number[];
  top: number;
  bottom: number;
}

/** The cells that a box touches. It must not cross the antimeridian. */
export function cellsOver(box: Box, level: number): CellRange {
  const first = cellAt({ lat: box.north, lng: box.west }, level);
  const last = cellAt({ lat: box.south, lng: box.east }, level);
  const xs = Array.from({ length: last.x - first.x + 1 }, (_, step) => first.x + step);
  return { xs, top: first.y, bottom: last.y };
}

/** As fractions of the map's side. */
export function projectedSize(box: Box): { width: number; height: number } {
  const top = project({ lat: box.north, lng: 0 }).y;
  return { width: widthInDegrees(box) / 360, height: project({ lat: box.south, lng: 0 }).y - top };
}
