import type { Position } from "@dish/domain/geo/position";
import { Temporal } from "temporal-polyfill";
import { timeZoneAt } from "./time-zone";

/** The calendar day that it is at a place, at an instant. */
export function dayAt(position: Position, instant: Date): string {
  return Temporal.Instant.fromEpochMilliseconds(instant.getTime())
    .toZonedDateTimeISO(timeZoneAt(position))
    .toPlainDate()
    .toString();
}
