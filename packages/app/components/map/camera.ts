import { MAX_ZOOM } from "@dish/domain/dishes/pin-layout";
import { type Box, clampBox, widthInDegrees, wrapLongitude } from "@dish/domain/geo/box";
import { project, unproject } from "@dish/domain/geo/mercator";
import type { Position } from "@dish/domain/geo/position";

/** At zoom z the world is 256 × 2^z points wide. */
export interface Camera extends Position {
  zoom: number;
}

export interface Size {
  width: number;
  height: number;
}

export const MIN_ZOOM = 2;
export const CITY_ZOOM = 13;
export const DISTRICT_ZOOM = 14.5;
export const STREET_ZOOM = 17;

const TILE_POINTS = 256;

export function worldWidth(zoom: number): number {
  return TILE_POINTS * 2 ** zoom;
}

/** The zoom at which a share of the world's width or height takes this many points. */
export function zoomToSpan(share: number, points: number): number {
  return Math.log2(points / TILE_POINTS / share);
}

/** Within a couple of points: a map never comes to rest exactly where it was sent. */
export function isSameCamera(one: Camera, other: Camera): boolean {
  const [from, to] = [project(one), project(other)];
  const apart = Math.hypot(from.x - to.x, from.y - to.y) * worldWidth(one.zoom);
  return apart < 2 && Math.abs(one.zoom - other.zoom) < 0.01;
}

/** In points, from each edge of a map. */
export interface Insets {
  top: number;
  right: number;
  bottom: number;
}

/** The position that lies some points to the right of a camera's centre, and below it. */
function positionAt(camera: Camera, right: number, down: number): Position {
  const world = worldWidth(camera.zoom);
  const { x, y } = project(camera);
  return unproject({ x: x + right / world, y: y + down / world });
}

/** The reverse of `positionAt`. */
export function pointsFrom(camera: Camera, position: Position): { x: number; y: number } {
  const world = worldWidth(camera.zoom);
  const across = wrapLongitude(position.lng - camera.lng) / 360;
  return { x: across * world, y: (project(position).y - project(camera).y) * world };
}

/** What a map of this size shows within its insets. */
export function boxInView(camera: Camera, { width, height }: Size, insets: Insets): Box {
  const corner = (right: number, down: number) => {
    const { lat, lng } = positionAt(camera, right, down);
    return [Number(lat.toFixed(6)), Number(lng.toFixed(6))] as const;
  };
  const top = insets.top - height / 2;
  const [north, west] = corner(-width / 2, top);
  const [south, east] = corner(width / 2 - insets.right, Math.max(top, height / 2 - insets.bottom));
  return clampBox({ west, south, east, north });
}

/** The camera that puts a position in the middle of what the insets leave. */
export function aimWithin(aim: Camera, { top, right, bottom }: Insets): Camera {
  const { lat, lng } = positionAt(aim, right / 2, (bottom - top) / 2);
  return { lat, lng: wrapLongitude(lng), zoom: aim.zoom };
}

export function cameraAround(box: Box, size: Size): Camera {
  const top = project({ lat: box.north, lng: box.west });
  const bottom = project({ lat: box.south, lng: box.west });
  const width = widthInDegrees(box) / 360;
  const { lat, lng } = unproject({ x: top.x + width / 2, y: (top.y + bottom.y) / 2 });
  const zoom = Math.min(zoomToSpan(width, size.width), zoomToSpan(bottom.y - top.y, size.height));
  return { lat, lng: wrapLongitude(lng), zoom: Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, zoom)) };
}
