import { type Box, formatBox } from "@dish/domain/geo/box";
import { project, unproject } from "@dish/domain/geo/mercator";
import type { Position } from "@dish/domain/geo/position";

/** What a phone shows around a position. */
export function phoneView(centre: Position, zoom: number): Box {
  const { x, y } = project(centre);
  const worldPoints = 256 * 2 ** zoom;
  const [across, down] = [195 / worldPoints, 422 / worldPoints];
  const { lat: north, lng: west } = unproject({ x: x - across, y: y - down });
  const { lat: south, lng: east } = unproject({ x: x + across, y: y + down });
  return { west, south, east, north };
}

export function viewPath(path: string, box: Box, more: object = {}) {
  return `${path}?${new URLSearchParams({ bbox: formatBox(box), ...more })}`;
}

export const namesOf = (items: { name: string }[]) => items.map(({ name }) => name);
