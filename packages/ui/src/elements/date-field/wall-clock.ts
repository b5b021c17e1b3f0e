import { tzOffset } from "@date-fns/tz/tzOffset";

function offsetMs(timeZone: string, instant: number): number {
  return tzOffset(timeZone, new Date(instant)) * 60_000;
}

/** What the zone's clocks show, as `YYYY-MM-DDTHH:mm`. */
export function wallClockOf(instant: Date, timeZone: string): string {
  const time = instant.getTime();
  return new Date(time + offsetMs(timeZone, time)).toISOString().slice(0, 16);
}

export function instantAt(wallClock: string, timeZone: string): Date {
  const asUtc = Date.parse(`${wallClock}Z`);
  // The first guess can fall on the other side of a change of clocks.
  const guess = asUtc - offsetMs(timeZone, asUtc);
  return new Date(asUtc - offsetMs(timeZone, guess));
}
