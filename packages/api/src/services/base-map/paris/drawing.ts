/**
 * A name and its points. Each point is in ten-thousandths of a degree past 48° N and 2° E, so
 * "8738,2950" is 48.8738, 2.2950. They were drawn from memory, and may be a block or two off.
 */
export type Drawing = [name: string, points: string];

/** Metres east and north of 48° N, 2° E: Paris is small enough to be drawn flat. */
export type Point = [x: number, y: number];

const METRES_PER_DEGREE = { east: 73_200, north: 111_200 };

export function readPoints(points: string): Point[] {
  return points.split(" ").map((point) => {
    const [north = 0, east = 0] = point.split(",").map((part) => Number(part) / 10_000);
    return [east * METRES_PER_DEGREE.east, north * METRES_PER_DEGREE.north];
  });
}

export function toCoordinates([x, y]: Point): number[] {
  const degrees = [2 + x / METRES_PER_DEGREE.east, 48 + y / METRES_PER_DEGREE.north];
  return degrees.map((value) => Number(value.toFixed(5)));
}

export function segmentsOf(line: Point[]): [Point, Point][] {
  return line.slice(1).map((end, index) => [line[index] ?? end, end]);
}

export function lengthOf([from, to]: [Point, Point]): number {
  return Math.hypot(to[0] - from[0], to[1] - from[1]);
}

export function headingOf([from, to]: [Point, Point]): number {
  return Math.atan2(to[1] - from[1], to[0] - from[0]);
}

export function advance([x, y]: Point, heading: number, metres: number): Point {
  return [x + Math.cos(heading) * metres, y + Math.sin(heading) * metres];
}

export function closed(line: Point[]): Point[] {
  return [...line, ...line.slice(0, 1)];
}

/** Chaikin's corner cutting, keeping both ends, and cutting at most `radius` metres at a time. */
export function rounded(line: Point[], radius: number, passes = 3): Point[] {
  if (passes === 0 || line.length < 3) return line;
  const cuts = segmentsOf(line).flatMap((segment) => {
    const cut = Math.min(radius, lengthOf(segment) / 4);
    const heading = headingOf(segment);
    return [advance(segment[0], heading, cut), advance(segment[1], heading, -cut)];
  });
  return rounded(
    [...line.slice(0, 1), ...cuts.slice(1, -1), ...line.slice(-1)],
    radius,
    passes - 1,
  );
}

/** A closed outline with every corner rounded, the first one included. */
export function roundedOutline(corners: Point[], radius: number): Point[] {
  const [side] = segmentsOf(corners);
  if (!side) return corners;
  const start = advance(side[0], headingOf(side), lengthOf(side) / 2);
  return rounded([start, ...closed(corners).slice(1), start], radius, 2);
}

/** The line that runs beside another, on its left for a positive distance. */
export function beside(line: Point[], metres: number): Point[] {
  return line.map((point, index) => {
    const heading = headingOf([line[index - 1] ?? point, line[index + 1] ?? point]);
    return advance(point, heading + Math.PI / 2, metres);
  });
}
