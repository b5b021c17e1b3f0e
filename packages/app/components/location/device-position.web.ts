import { FIX_MAX_AGE_MS, FIX_TIMEOUT_MS, found, type PositionReading } from "./reading";

export async function readPosition(mayAsk: boolean): Promise<PositionReading> {
  const { state } = await navigator.permissions.query({ name: "geolocation" });
  if (state === "prompt" && !mayAsk) return { status: "unasked", position: null };
  return new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve(found(coords)),
      ({ code, PERMISSION_DENIED }) =>
        resolve({ status: code === PERMISSION_DENIED ? "blocked" : "failed", position: null }),
      { timeout: FIX_TIMEOUT_MS, maximumAge: FIX_MAX_AGE_MS },
    ),
  );
}

/** A page cannot open the browser's settings. */
export const openLocationSettings: (() => void) | undefined = undefined;
