import type { Box } from "@dish/domain/geo/box";
import { cellAt, cellKey } from "@dish/domain/geo/mercator";
import type { Position } from "@dish/domain/geo/position";

/** The levels of cells that the server keeps. At the finest, a cell is 100 m wide in Paris. */
export const COARSEST_LEVEL = 2;
export const FINEST_LEVEL = 18;

export interface Spot extends Position {
  dishId: string;
  /** Higher is better, and no two dishes have the same. */
  standing: number;
}

export interface PlacedSpot extends Spot {
  placeId: string;
}

/** Some dishes, told by the best of them and by the box that holds them all. */
export interface Cluster extends Spot, Box {
  dishCount: number;
  placeCount: number;
}

export function bestFirst(one: Spot, other: Spot): number {
  return other.standing - one.standing;
}

/** For clusters that share no place. */
export function joinClusters(one: Cluster, other: Cluster): Cluster {
  const { dishId, standing, lat, lng } = one.standing > other.standing ? one : other;
  return {
    dishId,
    standing,
    lat,
    lng,
    dishCount: one.dishCount + other.dishCount,
    placeCount: one.placeCount + other.placeCount,
    west: Math.min(one.west, other.west),
    south: Math.min(one.south, other.south),
    east: Math.max(one.east, other.east),
    north: Math.max(one.north, other.north),
  };
}

function clusterBy(spots: PlacedSpot[], keyOf: (at: Position) => string): Map<string, Cluster> {
  const clusters = new Map<string, Cluster>();
  const seenPlaces = new Set<string>();
  for (const { placeId, dishId, standing, lat, lng } of spots) {
    const placeCount = seenPlaces.has(placeId) ? 0 : 1;
    seenPlaces.add(placeId);
    const box = { west: lng, south: lat, east: lng, north: lat };
    const alone = { dishId, standing, lat, lng, dishCount: 1, placeCount, ...box };
    const key = keyOf(alone);
    const others = clusters.get(key);
    clusters.set(key, others ? joinClusters(others, alone) : alone);
  }
  return clusters;
}

/** One cluster for each cell of this level that holds a dish, by the cell's key. */
export function clusterByCell(spots: PlacedSpot[], level: number): Map<string, Cluster> {
  return clusterBy(spots, (at) => cellKey(cellAt(at, level)));
}

export function clusterByPosition(spots: PlacedSpot[]): Cluster[] {
  return [...clusterBy(spots, ({ lat, lng }) => `${lat} ${lng}`).values()];
}
