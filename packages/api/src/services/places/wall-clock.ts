import { MINUTE_MS } from "@dish/domain/time/durations";
import { Temporal } from "temporal-polyfill";
import { remembering } from "./remembering";

/** What a place's clocks show, as the milliseconds at which UTC's show the same. */
export type WallTime = number;

/** Clocks change only on a quarter of an hour. */
const QUARTER = 15 * MINUTE_MS;
const offsets = remembering<number>(20_000);

function offsetAt(timeZone: string, instant: number): number {
  return offsets(`${timeZone} ${Math.floor(instant / QUARTER)}`, () => {
    const zoned = Temporal.Instant.fromEpochMilliseconds(instant).toZonedDateTimeISO(timeZone);
    return zoned.offsetNanoseconds / 1e6;
  });
}

export function wallTimeAt(timeZone: string, instant: Date): WallTime {
  return instant.getTime() + offsetAt(timeZone, instant.getTime());
}

export function instantAt(timeZone: string, wall: WallTime): Date {
  return new Date(wall - offsetAt(timeZone, wall - offsetAt(timeZone, wall)));
}
