import { addMs, HOUR_MS } from "./durations";

/** Days are `YYYY-MM-DD`, so comparing the strings compares the days. */
export function utcDay(instant: Date): string {
  return instant.toISOString().slice(0, 10);
}

/** The day on this device's own calendar. */
export function deviceDay(instant: Date): string {
  return utcDay(new Date(Date.UTC(instant.getFullYear(), instant.getMonth(), instant.getDate())));
}

export function latestDayOnEarth(now: Date): string {
  return utcDay(addMs(now, 14 * HOUR_MS));
}

export function isTodaySomewhere(day: string, now: Date): boolean {
  return day >= utcDay(addMs(now, -12 * HOUR_MS)) && day <= latestDayOnEarth(now);
}
