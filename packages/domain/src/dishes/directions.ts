import type { Position } from "@dish/domain/geo/position";

const travelModes = ["walk", "cycle", "drive", "transit"] as const;
export type TravelMode = (typeof travelModes)[number];

/** Apple changed its addresses in iOS 18.4. Everything that is not an iPhone opens Google's. */
export type MapsApp = "apple" | "apple-before-18.4" | "google";

const PARIS_REGION = { west: 1.446, south: 48.12, east: 3.559, north: 49.242 };

function isInParisRegion({ lat, lng }: Position): boolean {
  const { west, south, east, north } = PARIS_REGION;
  return lng >= west && lng <= east && lat >= south && lat <= north;
}

/** `from` is the device's own position: a map's centre says nothing of where a journey starts. */
export function travelModesBetween(from: Position | null, to: Position): TravelMode[] {
  const hasTransit = from !== null && isInParisRegion(from) && isInParisRegion(to);
  return travelModes.filter((mode) => mode !== "transit" || hasTransit);
}

export function mapsAppOn(system: string, version: string | number): MapsApp {
  if (system !== "ios") return "google";
  const [major = 0, minor = 0] = String(version).split(".").map(Number);
  return major > 18 || (major === 18 && minor >= 4) ? "apple" : "apple-before-18.4";
}

const modeWords = {
  walk: { apple: "walking", olderApple: "w", google: "walking" },
  cycle: { apple: "cycling", olderApple: null, google: "bicycling" },
  drive: { apple: "driving", olderApple: "d", google: "driving" },
  transit: { apple: "transit", olderApple: "r", google: "transit" },
} as const;

/** No address names a start, so the maps app uses the current position and ours is never sent. */
export function directionsUrl(app: MapsApp, mode: TravelMode, to: Position): string {
  const { apple, olderApple, google } = modeWords[mode];
  const point = `${to.lat.toFixed(6)},${to.lng.toFixed(6)}`;
  if (app === "apple") {
    return `https://maps.apple.com/directions?destination=${point}&mode=${apple}`;
  }
  if (app === "apple-before-18.4" && olderApple) {
    return `https://maps.apple.com/?daddr=${point}&dirflg=${olderApple}`;
  }
  return `https://www.google.com/maps/dir/?api=1&destination=${encodeURIComponent(point)}&travelmode=${google}`;
}
