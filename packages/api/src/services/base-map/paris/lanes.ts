import { advance, headingOf, lengthOf, type Point, readPoints, segmentsOf } from "./drawing";

const CELL_METRES = 12;
const GRID_SIDE = 2000;
const [CENTRE = [0, 0]] = readPoints("8590,3400");
const REACH = { east: 9500, north: 7000 };
const GENERATIONS = 4;

/** Which squares of the city a road or a bank already crosses. */
class Ground {
  private readonly cells = new Uint8Array(GRID_SIDE * GRID_SIDE);

  private indexOf([x, y]: Point): number {
    const column = Math.round((x - CENTRE[0]) / CELL_METRES) + GRID_SIDE / 2;
    const row = Math.round((y - CENTRE[1]) / CELL_METRES) + GRID_SIDE / 2;
    return column >= 0 && column < GRID_SIDE ? row * GRID_SIDE + column : -1;
  }

  mark(segment: [Point, Point]): void {
    const [heading, length] = [headingOf(segment), lengthOf(segment)];
    for (let metres = 0; metres <= length; metres += CELL_METRES / 3) {
      const index = this.indexOf(advance(segment[0], heading, metres));
      // Two squares wide, so that a diagonal ray cannot slip between them.
      this.cells[index] = this.cells[index + 1] = 1;
    }
  }

  /** How far one can go before meeting something, up to `limit`. */
  clearance(from: Point, heading: number, limit: number, skip = 0): number {
    for (let metres = skip; metres < limit; metres += CELL_METRES / 2) {
      if (this.cells[this.indexOf(advance(from, heading, metres))] !== 0) return metres;
    }
    return limit;
  }
}

/** 0 at the centre, 1 where the drawing ends. */
function remoteness([x, y]: Point): number {
  return Math.hypot((x - CENTRE[0]) / REACH.east, (y - CENTRE[1]) / REACH.north);
}

/** Between 0 and 1, and always the same for one point, so that the drawing never changes. */
function noise([x, y]: Point): number {
  return Math.abs(Math.sin(x * 12.9898 + y * 78.233) * 43_758.5453) % 1;
}

function blockMetres(point: Point): number {
  return 58 + 150 * remoteness(point) ** 2;
}

function growLane(ground: Ground, start: Point, heading: number): [Point, Point] | null {
  const block = blockMetres(start);
  const limit = block * 12;
  const length = ground.clearance(start, heading, limit, CELL_METRES * 2.5);
  if (length < block || remoteness(start) > 1) return null;
  const isCrowded = [0.3, 0.5, 0.75].some((share) =>
    [1, -1].some((side) => {
      const from = advance(start, heading, length * share);
      return ground.clearance(from, heading + (side * Math.PI) / 2, block) < block * 0.8;
    }),
  );
  return isCrowded ? null : [start, advance(start, heading, length + CELL_METRES * 0.8)];
}

function branchFrom(ground: Ground, road: [Point, Point], spacing: number): [Point, Point][] {
  const lanes: [Point, Point][] = [];
  const heading = headingOf(road);
  for (let metres = noise(road[0]) * spacing * 70; metres < lengthOf(road); ) {
    const start = advance(road[0], heading, metres);
    const slant = (noise(start) - 0.5) * 0.3;
    for (const side of [1, -1]) {
      const lane = growLane(ground, start, heading + (side * Math.PI) / 2 + slant);
      if (!lane) continue;
      ground.mark(lane);
      lanes.push(lane);
    }
    metres += blockMetres(start) * spacing * (1 + noise([start[1], start[0]]));
  }
  return lanes;
}

/**
 * Texture between the drawn streets: nameless lanes that leave a road at about a right angle and
 * stop at the next one, then lanes off those. None of them is a real street.
 */
export function growLanes(roads: Point[][], barriers: Point[][]): Point[][] {
  const ground = new Ground();
  for (const segment of [...roads, ...barriers].flatMap(segmentsOf)) ground.mark(segment);
  const all = roads.flatMap(segmentsOf);
  const drawn = all.length;
  for (let generation = GENERATIONS; generation > 0; generation--) {
    all.push(...all.flatMap((road) => branchFrom(ground, road, 0.4 + generation * 0.6)));
  }
  return all.slice(drawn);
}
