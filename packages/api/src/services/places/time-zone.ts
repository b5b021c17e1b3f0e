import type { Position } from "@dish/domain/geo/position";
import lookUpTimeZone from "@photostructure/tz-lookup";

export function timeZoneAt({ lat, lng }: Position): string {
  return lookUpTimeZone(lat, lng);
}
