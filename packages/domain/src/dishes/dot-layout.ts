import { wrapLongitude } from "@dish/domain/geo/box";
import { project } from "@dish/domain/geo/mercator";
import type { Position } from "@dish/domain/geo/position";
import { PIN_SIZE } from "./pin-layout";
import type { Dot } from "./surroundings";

/** In points: the square that a dot can be tapped in. */
export const DOT_SIZE = 32;

const LETTER_WIDTH = 6.8;
const WIDEST_NAME = 140;
const NAME_HEIGHT = 12;
/** Names keep this far from each other, so that a street of restaurants stays calm. */
const NAME_GAP = { across: 40, down: 90 };

export interface LaidDot extends Dot {
  /** Of the name on its right, or 0 where there is no room for one. */
  nameWidth: number;
}

interface Area {
  x: number;
  y: number;
  width: number;
  height: number;
}

function overlap(one: Area, other: Area): boolean {
  return (
    Math.abs(one.x - other.x) < (one.width + other.width) / 2 &&
    Math.abs(one.y - other.y) < (one.height + other.height) / 2
  );
}

const worldPoints = (zoom: number) => 256 * 2 ** zoom;

function areaAt(position: Position, zoom: number, size: Pick<Area, "width" | "height">): Area {
  const { x, y } = project(position);
  return { x: x * worldPoints(zoom), y: y * worldPoints(zoom), ...size };
}

export function pinsOverlap(one: Position, other: Position, zoom: number): boolean {
  return overlap(areaAt(one, zoom, PIN_SIZE), areaAt(other, zoom, PIN_SIZE));
}

interface Surroundings {
  zoom: number;
  /** The view's right edge, which a name must not cross. */
  east: number;
  pins: Position[];
  device: Position | null;
}

/** Earlier dots win: one that would lie under a pin, the device, a dot or a name is left out. */
export function layOutDots(dots: Dot[], { zoom, east, pins, device }: Surroundings): LaidDot[] {
  const dotAt = (at: Position) => areaAt(at, zoom, { width: DOT_SIZE, height: DOT_SIZE });
  const taken = [
    ...pins.map((pin) => areaAt(pin, zoom, PIN_SIZE)),
    ...(device ? [dotAt(device)] : []),
  ];
  const isFree = (area: Area) => !taken.some((other) => overlap(other, area));
  const nameZones: Area[] = [];
  return dots.flatMap((dot) => {
    const area = dotAt(dot);
    if (!isFree(area)) return [];
    const width = Math.min(WIDEST_NAME, Math.ceil(dot.name.length * LETTER_WIDTH) + 8);
    const name = { ...area, x: area.x + (DOT_SIZE + width) / 2, width, height: NAME_HEIGHT };
    const zone = { ...name, width: width + NAME_GAP.across, height: NAME_GAP.down };
    const roomOnTheRight = (wrapLongitude(east - dot.lng) / 360) * worldPoints(zoom);
    const isNamed =
      roomOnTheRight >= DOT_SIZE / 2 + width &&
      isFree(name) &&
      !nameZones.some((other) => overlap(other, zone));
    taken.push(area);
    if (!isNamed) return { ...dot, nameWidth: 0 };
    taken.push(name);
    nameZones.push(zone);
    return { ...dot, nameWidth: width };
  });
}
