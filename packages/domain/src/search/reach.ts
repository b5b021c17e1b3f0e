import { metresBetween, type Position } from "@dish/domain/geo/position";

/** How far from its centre a city and its suburbs are taken to reach. */
export const CITY_METRES = 50_000;

export function isInCity(spot: Position, centre: Position): boolean {
  return metresBetween(spot, centre) <= CITY_METRES;
}
