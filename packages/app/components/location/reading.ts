import type { Position } from "@dish/domain/geo/position";

/**
 * `searching`: the first fix is too slow for screens to wait. `blocked`: the system will not ask
 * again. `failed`: allowed, but no fix came in time.
 */
export type PositionReading =
  | { status: "found"; position: Position; isCoarse: boolean }
  | { status: "checking" | "searching" | "unasked" | "blocked" | "failed"; position: null };

export const FIX_PATIENCE_MS = 1_000;
export const FIX_TIMEOUT_MS = 10_000;
export const FIX_MAX_AGE_MS = 60_000;

/** A system that is asked for an approximate position is off by a kilometre or more. */
const COARSE_FROM_METRES = 150;

interface Fix {
  latitude: number;
  longitude: number;
  accuracy: number | null;
}

export function found({ latitude: lat, longitude: lng, accuracy }: Fix): PositionReading {
  const isCoarse = (accuracy ?? 0) > COARSE_FROM_METRES;
  return { status: "found", position: { lat, lng }, isCoarse };
}
