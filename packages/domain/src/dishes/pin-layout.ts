import { type Box, clampBox } from "@dish/domain/geo/box";
import { type MapPoint, project, projectedSize, unproject } from "@dish/domain/geo/mercator";
import { bestFirst, type Cluster, COARSEST_LEVEL, joinClusters } from "./clusters";

/** The room that the server leaves for each pin, in points, its badge and label included. */
export const PIN_SIZE = { width: 84, height: 88 } as const;

/** How far the map zooms in. There, places 15 m apart have a pin each at any latitude. */
export const MAX_ZOOM = 20;

const TILE_POINTS = 256;
const PHONE_SCREEN = { width: 390, height: 844 };
const LARGEST_SCREEN = { width: 3840, height: 3840 };
const CLOSEST_ZOOM = 24;
/** In pins. A dish that may soon give way gets a pin of its own only this far from any other. */
const WIDE_GAP = 2.5;

function zoomToFit(box: Box, screen: typeof PHONE_SCREEN): number {
  const { width, height } = projectedSize(box);
  const worldPoints = Math.min(screen.width / width, screen.height / height);
  return Math.min(CLOSEST_ZOOM, Math.log2(worldPoints / TILE_POINTS));
}

/** With no zoom, the box fills a phone. No zoom can ask for more pins than a wall could show. */
export function zoomOfView(box: Box, zoom = zoomToFit(box, PHONE_SCREEN)): number {
  return Math.min(zoom, zoomToFit(box, LARGEST_SCREEN));
}

/** The level whose cells are 108 to 215 points wide, which is about two pins. */
export function levelAtZoom(zoom: number): number {
  return Math.max(COARSEST_LEVEL, Math.round(zoom + 0.75));
}

/** The box and all that could overlap a pin inside it, as far as the antimeridian. */
export function withPinMargin(box: Box, zoom: number): Box {
  const margin = Math.max(PIN_SIZE.width, PIN_SIZE.height) / (TILE_POINTS * 2 ** zoom);
  const shifted = (lat: number, by: number) =>
    unproject({ x: 0, y: project({ lat, lng: 0 }).y + by }).lat;
  return {
    west: Math.max(-180, box.west - 360 * margin),
    south: Math.min(box.south, shifted(box.south, margin)),
    east: Math.min(180, box.east + 360 * margin),
    north: Math.max(box.north, shifted(box.north, -margin)),
  };
}

export interface Candidate extends Cluster {
  /** One out of view gets no pin. A stand-in is the best in view of a cell whose best is not. */
  role?: "outOfView" | "standIn";
}

interface Placed {
  point: MapPoint;
  cluster: Candidate;
}

function foldInto(pin: Cluster, other: Cluster): Cluster {
  const turn = Math.round((pin.lng - other.lng) / 360) * 360;
  const beside = { ...other, west: other.west + turn, east: other.east + turn };
  return joinClusters(pin, { ...beside, standing: Number.NEGATIVE_INFINITY });
}

/**
 * A cluster gets a pin if it would cover no better one, whether that one has a pin, is folded or is
 * out of view. So the view plays no part, and panning moves no such pin. The rest fold into the
 * nearest.
 */
export function layOutPins(candidates: Candidate[], zoom: number): Cluster[] {
  const worldPoints = TILE_POINTS * 2 ** zoom;
  const pinsApart = ({ point: one }: Placed, { point: other }: Placed) => {
    const across = Math.min(Math.abs(one.x - other.x), 1 - Math.abs(one.x - other.x));
    const down = Math.abs(one.y - other.y);
    return worldPoints * Math.max(across / PIN_SIZE.width, down / PIN_SIZE.height);
  };
  const all = [...candidates]
    .sort(bestFirst)
    .map((cluster) => ({ cluster, point: project(cluster) }));
  const rivals = all.filter(({ cluster }) => cluster.role !== "standIn");
  const pins = rivals.filter(
    (each) => !each.cluster.role && rivals.find((rival) => pinsApart(rival, each) < 1) === each,
  );
  for (const each of all) {
    if (each.cluster.role === "outOfView" || pins.includes(each)) continue;
    const gaps = pins.map((pin) => pinsApart(pin, each));
    const gap = Math.min(...gaps);
    const nearest = gap < WIDE_GAP && pins[gaps.indexOf(gap)];
    if (nearest) nearest.cluster = foldInto(nearest.cluster, each.cluster);
    else pins.push(each);
  }
  return pins.map(({ cluster }) => ({ ...cluster, ...clampBox(cluster) })).sort(bestFirst);
}
