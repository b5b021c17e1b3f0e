import { project } from "@dish/domain/geo/mercator";
import type { Position } from "@dish/domain/geo/position";
import { PIN_SIZE } from "./pin-layout";
import type { Dot } from "./surroundings";

/** In points: the square that a dot can be tapped in. */
export const DOT_SIZE = 32;

const LETTER_WIDTH = 6.8;
const WIDEST_NAME = 140;
/** Names keep this much clear above and below, so that a street of restaurants stays calm. */
const NAME_GAP = 76;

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

function areaAt(position: Position, zoom: number, size: Pick<Area, "width" | "height">): Area {
  const { x, y } = project(position);
  return { x: x * 256 * 2 ** zoom, y: y * 256 * 2 ** zoom, ...size };
}

export function pinsOverlap(one: Position, other: Position, zoom: number): boolean {
  return overlap(areaAt(one, zoom, PIN_SIZE), areaAt(other, zoom, PIN_SIZE));
}

/** Earlier dots win. One under a pin or another dot is left out, and a name covers nothing. */
export function layOutDots(dots: Dot[], pins: Position[], zoom: number): LaidDot[] {
  const taken = pins.map((pin) => areaAt(pin, zoom, PIN_SIZE));
  const shown = dots.flatMap((dot) => {
    const area = areaAt(dot, zoom, { width: DOT_SIZE, height: DOT_SIZE });
    if (taken.some((other) => overlap(other, area))) return [];
    taken.push(area);
    return [{ dot, area }];
  });
  const names: Area[] = [];
  return shown.map(({ dot, area }) => {
    const width = Math.min(WIDEST_NAME, Math.ceil(dot.name.length * LETTER_WIDTH) + 8);
    const name = { ...area, x: area.x + (DOT_SIZE + width) / 2, width };
    const isClear =
      !taken.some((other) => other !== area && overlap(other, name)) &&
      !names.some((other) => overlap({ ...other, height: NAME_GAP }, name));
    if (isClear) names.push(name);
    return { ...dot, nameWidth: isClear ? width : 0 };
  });
}
