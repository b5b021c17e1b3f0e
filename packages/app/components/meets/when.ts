import { formatDate, formatInstant, formatTime } from "@dish/app/utils/format";
import type { Meet } from "@dish/domain/meets/meet";
import { DAY_MS } from "@dish/domain/time/durations";
import { t } from "@lingui/core/macro";

type Timing = Pick<Meet, "startsAt" | "timeZone"> & Partial<Pick<Meet, "endsAt">>;

/** Within it, a weekday can mean only one day. */
const THIS_WEEK_MS = 6 * DAY_MS;

/** "Paris time", or nothing where the device's clock will read the same. */
export function zoneWords({ startsAt, timeZone }: Timing): string | null {
  if (formatTime(startsAt) === formatTime(startsAt, timeZone)) return null;
  const city = timeZone.slice(timeZone.lastIndexOf("/") + 1).replaceAll("_", " ");
  return t`${city} time`;
}

/** "12:30", or "12:30–13:30" where the end is promised. */
function hoursWords({ startsAt, endsAt, timeZone }: Timing): string {
  const start = formatTime(startsAt, timeZone);
  return endsAt ? `${start}–${formatTime(endsAt, timeZone)}` : start;
}

function weekdayOf({ startsAt, timeZone }: Timing): string {
  return formatInstant(startsAt, { weekday: "short", timeZone });
}

export function datedWords(timing: Timing): string {
  const date = formatDate(timing.startsAt, timing.timeZone);
  return `${weekdayOf(timing)} ${date}, ${hoursWords(timing)}`;
}

function withZone(words: string, timing: Timing): string {
  const zone = zoneWords(timing);
  return zone ? `${words} ${zone}` : words;
}

/** "Tue 12 Jan, 12:30". */
export function fullWhenWords(timing: Timing): string {
  return withZone(datedWords(timing), timing);
}

function nearDayOf(timing: Timing): string | undefined {
  const dayAt = (instant: string | Date) => formatDate(instant, timing.timeZone);
  if (dayAt(timing.startsAt) === dayAt(new Date())) return t`Today`;
  const ahead = Date.parse(timing.startsAt) - Date.now();
  return ahead > 0 && ahead < THIS_WEEK_MS ? weekdayOf(timing) : undefined;
}

/** "Thu 19:30". It gains its date when further off, and its zone when the device's clock differs. */
export function shortWhenWords(timing: Timing): string {
  const day = nearDayOf(timing);
  return withZone(day ? `${day} ${hoursWords(timing)}` : datedWords(timing), timing);
}

export function startsWithin({ startsAt }: Timing, ms: number): boolean {
  return Date.parse(startsAt) - Date.now() <= ms;
}

export function hasStarted({ startsAt }: Timing): boolean {
  return Date.parse(startsAt) <= Date.now();
}
