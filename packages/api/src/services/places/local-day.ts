import type { Position } from "@dish/domain/geo/position";
import { utcDay } from "@dish/domain/time/days";
import { timeZoneAt } from "./time-zone";
import { wallTimeAt } from "./wall-clock";

/** The calendar day that it is at a place, at an instant. */
export function dayAt(position: Position, instant: Date): string {
  return utcDay(new Date(wallTimeAt(timeZoneAt(position), instant)));
}
