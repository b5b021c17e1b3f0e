import type { Position } from "@dish/domain/geo/position";

/**
 * `searching`: the first fix is too slow for screens to wait. `blocked`: the system will not ask
 * again. `failed`: allowed, but no fix came in time.
 */
export type PositionReading =
  | { status: "found"; position: Position }
  | { status: "checking" | "searching" | "unasked" | "blocked" | "failed"; position: null };

export const FIX_PATIENCE_MS = 1_000;
export const FIX_TIMEOUT_MS = 10_000;
export const FIX_MAX_AGE_MS = 60_000;

export function found(coords: { latitude: number; longitude: number }): PositionReading {
  return { status: "found", position: { lat: coords.latitude, lng: coords.longitude } };
}
