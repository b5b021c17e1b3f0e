import { formatTime } from "@dish/app/utils/format";
import { addMs, MINUTE_MS } from "@dish/domain/time/durations";

const DAY_MINUTES = 24 * 60;

export function minuteOfDay(instant: Date, timeZone: string): number {
  const [hours = 0, minutes = 0] = formatTime(instant, timeZone).split(":").map(Number);
  return hours * 60 + minutes;
}

/** The instant nearest to `near` at which the zone's clocks read this minute. */
export function atMinuteOfDay(near: Date, minute: number, timeZone: string): Date {
  const ahead = (minute - minuteOfDay(near, timeZone) + DAY_MINUTES * 1.5) % DAY_MINUTES;
  return addMs(near, (ahead - DAY_MINUTES / 2) * MINUTE_MS);
}
