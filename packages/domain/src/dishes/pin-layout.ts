import { type Box, clampBox } from "../geo/box";
import { type MapPoint, project, projectedSize } from "../geo/mercator";
import { bestFirst, type Cluster, COARSEST_LEVEL, joinClusters } from "./clusters";

/** The room that the server leaves for each pin, in points, its badge and label included. */
export const PIN_SIZE = { width: 84, height: 88 } as const;

/** How far the map zooms in. There, places 15 m apart have a pin each at any latitude. */
export const MAX_ZOOM = 20;

const TILE_POINTS = 256;
const PHONE_SCREEN = { width: 390, height: 844 };
const LARGEST_SCREEN = { width: 3840, height: 3840 };
const CLOSEST_ZOOM = 24;
const CROWDED_FROM = 5;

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

export interface Candidate extends Cluster {
  /** Its cell's best dish is out of view, and this one stands in for it. */
  standIn?: boolean;
}

interface Placed {
  point: MapPoint;
  /** Its own pin, or the one that it folded into. */
  pin: { cluster: Cluster };
}

/** A crowded cell's stand-in changes with every move of the map, so it shows only in a wide gap. */
function isRestless({ standIn, dishCount }: Candidate): boolean {
  return standIn === true && dishCount >= CROWDED_FROM;
}

function foldInto(pin: Cluster, other: Cluster): Cluster {
  const turn = Math.round((pin.lng - other.lng) / 360) * 360;
  const beside = { ...other, west: other.west + turn, east: other.east + turn };
  return joinClusters(pin, { ...beside, standing: Number.NEGATIVE_INFINITY });
}

/**
 * Folds each cluster that would cover a better one into that one's pin. Whether the better one was
 * itself folded plays no part, and stand-ins come last, so panning changes pins only at the edges.
 */
export function layOutPins(candidates: Candidate[], zoom: number): Cluster[] {
  const worldPoints = TILE_POINTS * 2 ** zoom;
  const pinsApart = (one: MapPoint, other: MapPoint) => {
    const across = Math.min(Math.abs(one.x - other.x), 1 - Math.abs(one.x - other.x));
    const down = Math.abs(one.y - other.y);
    return worldPoints * Math.max(across / PIN_SIZE.width, down / PIN_SIZE.height);
  };
  const inTurn = [...candidates].sort(
    (one, other) => Number(!!one.standIn) - Number(!!other.standIn) || bestFirst(one, other),
  );
  const placed: Placed[] = [];
  for (const cluster of inTurn) {
    const point = project(cluster);
    const within = (pins: number) => placed.find((other) => pinsApart(other.point, point) < pins);
    const covered = (within(1) ?? (isRestless(cluster) ? within(2) : undefined))?.pin;
    if (covered) covered.cluster = foldInto(covered.cluster, cluster);
    placed.push({ point, pin: covered ?? { cluster } });
  }
  return [...new Set(placed.map(({ pin }) => pin))]
    .map(({ cluster }) => ({ ...cluster, ...clampBox(cluster) }))
    .sort(bestFirst);
}
